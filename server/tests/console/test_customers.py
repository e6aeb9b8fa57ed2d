import pytest

from tests.support.console import list_audit_events


def get_account_status(customer):
    return customer.get("/accounts").json["items"][0]["status"]


@pytest.mark.parametrize("field", ["full_name", "phone", "national_id", "account_number"])
def test_look_up_finds_a_customer(reviewer, customer, field):
    response = reviewer.get("/console/customers", search=getattr(customer, field))

    assert f"/console/customers/{customer.customer_id}" in response.text


def test_opening_a_customer_is_audited(app, reviewer, customer):
    reviewer.get(f"/console/customers/{customer.customer_id}")

    [event] = list_audit_events(app, "customer.viewed")
    assert (event.staff_id, event.customer_id) == (reviewer.staff_id, customer.customer_id)


def test_freezing_notifies_the_customer_and_is_audited(app, reviewer, customer, list_messages):
    reviewer.post(f"/console/accounts/{customer.account_id}/freeze", reason="Reported stolen")

    [event] = list_audit_events(app, "account.frozen")
    assert get_account_status(customer) == "frozen"
    assert "dibekukan" in list_messages(customer.phone)[0]
    assert event.details["reason"] == "Reported stolen"


def test_unfreezing_restores_the_account(reviewer, customer):
    reviewer.post(f"/console/accounts/{customer.account_id}/freeze", reason="Reported stolen")

    reviewer.post(f"/console/accounts/{customer.account_id}/unfreeze", reason="Phone found")

    assert get_account_status(customer) == "active"


def test_repeated_freeze_notifies_once(reviewer, customer, list_messages):
    for _ in range(2):
        response = reviewer.post(f"/console/accounts/{customer.account_id}/freeze", reason="Stolen")

    assert "is already frozen" in response.text
    assert len(list_messages(customer.phone)) == 1


def test_freezing_needs_a_reason(reviewer, customer):
    reviewer.post(f"/console/accounts/{customer.account_id}/freeze", reason=" ")

    assert get_account_status(customer) == "active"
