import pytest

from tests.support.transfers import (
    OTHER_BANK_ACCOUNT,
    quote_interbank_transfer,
    quote_internal_transfer,
)
from wafira.transfers import beneficiaries
from wafira.transfers.recipients import NEW_RECIPIENT_LIMIT


def list_names(customer, group):
    return [item["nickname"] or item["name"] for item in customer.get("/beneficiaries").json[group]]


def exhaust_name_checks(customer):
    for index in range(NEW_RECIPIENT_LIMIT.max_request_count):
        customer.post("/transfers/recipients", accountNumber=f"10000000{index:02d}")


def test_checked_account_is_not_listed(customer):
    customer.post("/transfers/recipients", **OTHER_BANK_ACCOUNT)

    assert customer.get("/beneficiaries").json == {"saved": [], "recent": []}


def test_paid_accounts_are_recent_newest_first(customer, recipient, clock):
    customer.pay_quote(quote_interbank_transfer(customer))
    clock.advance(minutes=1)
    customer.pay_quote(quote_internal_transfer(customer, recipient))

    assert list_names(customer, "recent") == ["Ahmad Fauzi", "Budi Santoso"]


def test_saving_twice_keeps_one_beneficiary_and_its_nickname(customer):
    customer.post("/beneficiaries", **OTHER_BANK_ACCOUNT, nickname="Pak Budi")
    customer.post("/beneficiaries", **OTHER_BANK_ACCOUNT)

    assert list_names(customer, "saved") == ["Pak Budi"]


def test_blank_nickname_clears_it(customer):
    saved = customer.post("/beneficiaries", **OTHER_BANK_ACCOUNT, nickname="Pak Budi").json

    customer.put(f"/beneficiaries/{saved['id']}", nickname="  ")

    assert list_names(customer, "saved") == ["Budi Santoso"]


def test_saved_beneficiaries_are_capped(customer, recipient, monkeypatch):
    monkeypatch.setattr(beneficiaries, "MAX_SAVED_COUNT", 1)
    customer.post("/beneficiaries", **OTHER_BANK_ACCOUNT)

    response = customer.post("/beneficiaries", accountNumber=recipient.account_number)

    assert response.json["code"] == "TOO_MANY_BENEFICIARIES"


@pytest.mark.parametrize("path", ["/transfers/recipients", "/transfers/quotes", "/beneficiaries"])
def test_name_checks_of_new_accounts_are_rate_limited(customer, recipient, path):
    exhaust_name_checks(customer)

    response = customer.post(path, accountNumber=recipient.account_number, amount=1)

    assert response.json["code"] == "RATE_LIMITED"


def test_known_account_can_be_paid_while_rate_limited(customer, recipient):
    quote_internal_transfer(customer, recipient)
    exhaust_name_checks(customer)

    assert customer.pay_quote(quote_internal_transfer(customer, recipient)).status_code == 200
