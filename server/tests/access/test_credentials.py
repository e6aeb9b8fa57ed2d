import re

import pytest
import sqlalchemy as sa

from wafira.database import Base, db

NEW_PHONE = "+6281377770001"


@pytest.fixture
def change_contact(verifier):
    def change(customer, **contact):
        verification = customer.post("/contact-changes", pin=customer.pin, **contact).json
        token = verifier.verify_all_steps(verification)["token"]
        return customer.post("/contact-changes/complete", verificationToken=token)

    return change


@pytest.fixture
def freeze_path(change_contact, customer, list_messages):
    change_contact(customer, phone=NEW_PHONE)
    return re.search(r"/freeze/\S+", list_messages(customer.phone)[-1])[0]


def test_pin_change_replaces_the_pin_and_sends_a_notice(customer, list_messages):
    customer.put("/pin", pin=customer.pin, newPin="975310")

    assert customer.post("/pin/verify", pin="975310").status_code == 204
    assert "PIN Anda telah diubah" in list_messages(customer.email)[-1]


def test_every_pin_check_shares_one_counter(customer):
    responses = [
        customer.post("/pin/verify", pin="000001"),
        customer.put("/pin", pin="000001", newPin="975310"),
        customer.post("/contact-changes", pin="000001", phone=NEW_PHONE),
    ]

    assert [item.json["code"] for item in responses] == [
        "PIN_INCORRECT",
        "PIN_INCORRECT",
        "PIN_LOCKED",
    ]


@pytest.mark.parametrize(("field", "value"), [("phone", NEW_PHONE), ("email", "new@example.com")])
def test_contact_changes_after_its_code(change_contact, customer, field, value):
    change_contact(customer, **{field: value})

    assert customer.get("/profile").json[field] == value


def test_contact_does_not_change_without_its_code(customer):
    token = customer.post("/contact-changes", pin=customer.pin, phone=NEW_PHONE).json["token"]

    assert (
        customer.post("/contact-changes/complete", verificationToken=token).json["code"]
        == "VERIFICATION_STEP_INVALID"
    )


def test_unchanged_contact_is_refused(customer):
    assert (
        customer.post("/contact-changes", pin=customer.pin, phone=customer.phone).json["code"]
        == "CONTACT_UNCHANGED"
    )


def test_another_customers_number_is_refused(change_contact, customer, create_customer):
    assert change_contact(customer, phone=create_customer().phone).json["code"] == "PHONE_IN_USE"


def test_abandoned_application_releases_its_number(change_contact, customer, applicant):
    change_contact(customer, phone=applicant.phone)

    assert customer.get("/profile").json["phone"] == applicant.phone
    assert applicant.get_application()["code"] == "SESSION_ENDED"


def test_opening_the_freeze_link_changes_nothing(client, customer, freeze_path):
    assert "Bekukan rekening saya" in client.get(freeze_path).text
    assert customer.get("/accounts").json["items"][0]["status"] == "active"


def test_freeze_link_freezes_the_account_and_signs_out(client, customer, freeze_path, reviewer):
    client.post(freeze_path)

    assert customer.get("/accounts").json["code"] == "SESSION_ENDED"
    assert "Unfreeze" in reviewer.get(f"/console/customers/{customer.customer_id}").text


def test_freeze_link_works_once(client, customer, freeze_path, reviewer):
    client.post(freeze_path)
    reviewer.post(f"/console/accounts/{customer.account_id}/unfreeze", reason="Owner confirmed")

    client.post(freeze_path)

    assert "Unfreeze" not in reviewer.get(f"/console/customers/{customer.customer_id}").text


def test_freeze_link_expires_after_seven_days(client, clock, freeze_path):
    clock.advance(days=7)

    assert client.post(freeze_path).status_code == 404


def test_used_freeze_link_is_queued_until_staff_resolve_it(client, customer, freeze_path, reviewer):
    client.post(freeze_path)
    path = re.search(r"/console/freeze-links/[\w-]+", reviewer.get("/console/queue").text)[0]
    assert customer.phone in reviewer.get(path).text

    reviewer.post(path, resolution="The owner confirmed the change")

    assert path not in reviewer.get("/console/queue").text


def test_no_table_keeps_a_sent_freeze_link(app, freeze_path):
    with app.app_context():
        rows = [
            db.session.execute(sa.select(table)).all() for table in Base.metadata.tables.values()
        ]

    assert not any(freeze_path in str(tuple(row)) for table_rows in rows for row in table_rows)


def test_eleventh_change_in_an_hour_is_refused(customer):
    for index in range(5):
        customer.put("/pin", pin=customer.pin, newPin=customer.pin)
        customer.post("/contact-changes", pin=customer.pin, phone=f"+628137777100{index}")

    response = customer.post("/contact-changes", pin=customer.pin, phone=NEW_PHONE)

    assert response.json["code"] == "RATE_LIMITED"
