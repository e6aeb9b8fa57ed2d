from collections import Counter
from functools import partial

import pytest

from dev.simulator.partners.interbank import create_credit_request
from tests.support.concurrency import run_concurrently
from tests.support.snap import call_bank_as
from wafira.ledger.models import AccountStatus
from wafira.partners.snap import to_snap_money


@pytest.fixture
def call_bank(running_simulator):
    return partial(call_bank_as, running_simulator, "interbank")


@pytest.fixture
def send_credit(call_bank):
    return lambda body, **options: call_bank("/transfer-intrabank", body, **options)["responseCode"]


@pytest.fixture
def credit(customer):
    return create_credit_request(customer.account_number, 50_000)


def test_inquiry_names_the_holder(customer, call_bank):
    reply = call_bank(
        "/account-inquiry-internal", {"beneficiaryAccountNo": customer.account_number}
    )

    assert reply["beneficiaryAccountName"] == "Siti Rahmawati"


def test_credit_reaches_the_account_and_names_the_sender(customer, send_credit, credit):
    assert send_credit(credit) == "2001700"

    [transaction] = customer.list_payments()
    assert (transaction["counterparty"], transaction["details"]["bankName"]) == (
        "Budi Santoso",
        "BCA",
    )
    assert customer.get_balance() == 150_000


def test_credit_notifies_the_customer(customer, send_credit, credit):
    send_credit(credit)

    assert "Rp50.000" in customer.get("/notifications").text


def test_concurrent_repeats_post_once(customer, send_credit, credit):
    response_codes = run_concurrently([partial(send_credit, credit)] * 6)

    assert Counter(response_codes) == {"2001700": 1, "4091701": 5}
    assert customer.get_balance() == 150_000


def test_reused_reference_with_another_amount_posts_nothing(customer, send_credit, credit):
    send_credit(credit)

    assert send_credit({**credit, "amount": to_snap_money(1)}) == "4041718"
    assert customer.get_balance() == 150_000


def test_repeat_is_a_duplicate_even_after_a_freeze(
    customer, send_credit, credit, set_account_status
):
    send_credit(credit)
    set_account_status(customer, AccountStatus.FROZEN)

    assert send_credit(credit) == "4091701"


def test_wrongly_signed_credit_posts_nothing(customer, send_credit, credit):
    assert send_credit(credit, client_secret="another-secret") == "4011700"
    assert customer.list_payments() == []


def test_another_partner_cannot_credit(customer, running_simulator, credit):
    reply = call_bank_as(running_simulator, "qris", "/transfer-intrabank", credit)

    assert (reply["responseCode"], customer.list_payments()) == ("4011701", [])


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [
        ({"beneficiaryAccountNo": "1234567890"}, "4041711"),
        ({"amount": to_snap_money(0)}, "4041713"),
        ({"amount": {"value": "10.50", "currency": "IDR"}}, "4001701"),
    ],
)
def test_invalid_credit_is_refused(send_credit, credit, change, expected_code):
    assert send_credit(credit | change) == expected_code


def test_frozen_account_refuses_a_credit(customer, send_credit, credit, set_account_status):
    set_account_status(customer, AccountStatus.FROZEN)

    assert send_credit(credit) == "4031718"


def test_status_query_finds_only_a_posted_credit(call_bank, send_credit, credit):
    query = {"originalPartnerReferenceNo": credit["partnerReferenceNo"]}
    assert call_bank("/transfer/status", query)["responseCode"] == "4043601"

    send_credit(credit)

    assert call_bank("/transfer/status", query)["latestTransactionStatus"] == "00"
