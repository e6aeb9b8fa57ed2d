import re
from io import BytesIO

import pytest

from tests.support.console import StaffClient
from tests.support.documents import count_stored_documents, create_image
from tests.support.onboarding import PERSONAL_DATA

NEW_PHONE = "+6281377770001"
NEW_EMAIL = "new@example.com"


def describe_identity(customer):
    return {
        "registeredPhone": customer.phone,
        "nationalId": customer.national_id,
        "birthDate": str(customer.birth_date),
        "accountNumber": customer.account_number,
        "cardLastDigits": customer.card_last_digits,
    }


@pytest.fixture
def verification(verifier):
    return verifier.complete("/recoveries", phone=NEW_PHONE, email=NEW_EMAIL)


@pytest.fixture
def prepare_recovery(client, verifier):
    def prepare(customer, phone=NEW_PHONE):
        verification = verifier.complete("/recoveries", phone=phone, email=NEW_EMAIL)
        progress = verifier.post(
            "/recoveries/identity", verification, **describe_identity(customer)
        )
        for fields in [{}, *({"pose": pose} for pose in progress.json["poses"])]:
            file = (BytesIO(create_image()), "photo.jpg")
            client.post(
                "/recoveries/documents",
                data={"verificationToken": verification["token"], "file": file, **fields},
            )
        return verification

    return prepare


@pytest.fixture
def submit_recovery(prepare_recovery, verifier, reviewer):
    """Return the path of the request's review page."""

    def submit(customer, pin, phone=NEW_PHONE):
        response = verifier.post("/recoveries/submit", prepare_recovery(customer, phone), pin=pin)
        assert response.status_code == 204
        return re.findall(r"/console/recoveries/[\w-]+", reviewer.get("/console/queue").text)[-1]

    return submit


def test_request_changes_nothing_and_warns_the_customer(submit_recovery, customer, list_messages):
    submit_recovery(customer, customer.pin)

    assert customer.get("/profile").json["phone"] == customer.phone
    assert "permintaan mengganti" in list_messages(customer.phone)[-1]


def test_one_approval_suffices_with_the_pin(submit_recovery, customer, reviewer, verifier):
    reviewer.post(f"{submit_recovery(customer, customer.pin)}/approve")

    assert customer.get("/profile").json["details"] == {"reason": "credentials_changed"}
    sign_in = verifier.complete("/sign-ins", phone=NEW_PHONE)
    assert (
        verifier.post("/sessions", sign_in, pin=customer.pin, deviceName="Phone").status_code == 200
    )


def test_old_contacts_get_the_cap_notice_and_freeze_link(
    submit_recovery, customer, reviewer, list_messages
):
    reviewer.post(f"{submit_recovery(customer, customer.pin)}/approve")

    for recipient in (customer.phone, customer.email):
        assert re.search(r"24 jam.*/freeze/", list_messages(recipient)[-1], re.DOTALL)


def test_two_different_staff_members_must_approve_without_the_pin(
    app, submit_recovery, customer, reviewer
):
    path = f"{submit_recovery(customer, None)}/approve"

    assert "must approve too" in reviewer.post(path).text
    assert "another staff member" in reviewer.post(path).text
    assert customer.get("/profile").status_code == 200
    assert "contacts were replaced" in StaffClient(app).post(path).text


def test_pin_changed_since_the_request_no_longer_counts(submit_recovery, customer, reviewer):
    path = submit_recovery(customer, customer.pin)
    customer.put("/pin", pin=customer.pin, newPin="975310")

    assert "must approve too" in reviewer.post(f"{path}/approve").text


def test_approval_cancels_the_customers_other_requests(submit_recovery, customer, reviewer):
    other_path = submit_recovery(customer, customer.pin, "+6281377770002")
    reviewer.post(f"{submit_recovery(customer, customer.pin)}/approve")

    assert "already been decided" in reviewer.post(f"{other_path}/approve").text


def test_rejection_sends_its_reason_to_the_requester(
    submit_recovery, customer, reviewer, list_messages
):
    reviewer.post(submit_recovery(customer, None), reason="The selfie is dark")

    assert "The selfie is dark" in list_messages(NEW_PHONE)[-1]
    assert customer.get("/profile").json["phone"] == customer.phone


@pytest.mark.parametrize(
    "change",
    [
        {"nationalId": "1" * 16},
        {"birthDate": "1990-08-18"},
        {"registeredPhone": "081300000000"},
        {"cardLastDigits": "000000"},
        {"accountNumber": None, "cardLastDigits": None},
    ],
)
def test_every_mismatch_gets_the_same_answer(verifier, verification, customer, change):
    response = verifier.post(
        "/recoveries/identity", verification, **(describe_identity(customer) | change)
    )

    assert response.json["code"] == "DETAILS_MISMATCH"


def test_card_is_not_needed_with_an_id_photo_on_file(verifier, verification, applicant, reviewer):
    applicant.submit().approve(reviewer)

    response = verifier.post(
        "/recoveries/identity",
        verification,
        registeredPhone=applicant.phone,
        nationalId=PERSONAL_DATA["nationalId"],
        birthDate=PERSONAL_DATA["birthDate"],
    )

    assert response.status_code == 200


def test_unapproved_photos_are_not_on_file(submit_recovery, verifier, customer):
    submit_recovery(customer, None)
    verification = verifier.complete("/recoveries", phone=NEW_PHONE, email=NEW_EMAIL)

    response = verifier.post(
        "/recoveries/identity",
        verification,
        **(describe_identity(customer) | {"cardLastDigits": None}),
    )

    assert response.json["code"] == "DETAILS_MISMATCH"


def test_request_needs_every_photo(verifier, verification, customer):
    verifier.post("/recoveries/identity", verification, **describe_identity(customer))

    assert (
        verifier.post("/recoveries/submit", verification, pin=None).json["code"]
        == "VERIFICATION_STEP_INVALID"
    )


def test_requester_gets_three_pin_attempts_a_day(prepare_recovery, verifier, customer, clock):
    verification = prepare_recovery(customer)
    for _ in range(3):
        verifier.post("/recoveries/submit", verification, pin="000001")
    clock.advance(hours=1)

    response = verifier.post("/recoveries/submit", prepare_recovery(customer), pin="000001")

    assert response.json["code"] == "RATE_LIMITED"


def test_earlier_number_identifies_the_owner_after_a_takeover(verifier, verification, customer):
    change = customer.post("/contact-changes", pin=customer.pin, phone="+6281399990001").json
    token = verifier.verify_step(change)["token"]
    assert customer.post("/contact-changes/complete", verificationToken=token).status_code == 204

    response = verifier.post("/recoveries/identity", verification, **describe_identity(customer))

    assert response.status_code == 200


def test_only_a_submitted_request_keeps_its_photos(
    app, prepare_recovery, submit_recovery, customer, clock, run_jobs
):
    prepare_recovery(customer, "+6281377770002")
    submit_recovery(customer, None)
    assert count_stored_documents(app) == 8
    clock.advance(hours=25)

    run_jobs("delete_unused_documents")

    assert count_stored_documents(app) == 4
