from functools import partial

import pytest

from dev.simulator.core import FailureMode
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.transfers import quote_interbank_transfer, quote_internal_transfer
from wafira.ledger.models import AccountType


@pytest.fixture
def payer(create_customer):
    return create_customer(balance=200_000_000)


def get_remaining_limit(customer):
    return customer.get("/transfers/limit").json["remainingAmount"]


def test_quote_above_the_limit_names_what_is_left(payer, recipient):
    payer.pay_quote(quote_internal_transfer(payer, recipient, 49_000_000))

    error = payer.post(
        "/transfers/quotes", accountNumber=recipient.account_number, amount=1_000_001
    ).json

    assert (error["code"], error["details"]) == (
        "DAILY_LIMIT_EXCEEDED",
        {"remainingAmount": 1_000_000},
    )


def test_payment_one_rupiah_above_the_limit_is_refused(payer, recipient):
    earlier_quote = quote_internal_transfer(payer, recipient, 1_000_001)
    payer.pay_quote(quote_internal_transfer(payer, recipient, 49_000_000))

    error = payer.pay_quote(earlier_quote).json

    assert (error["code"], error["details"]) == (
        "DAILY_LIMIT_EXCEEDED",
        {"remainingAmount": 1_000_000},
    )


def test_parallel_transfers_cannot_pass_the_limit(payer, recipient):
    quotes = [quote_internal_transfer(payer, recipient, 10_000_000) for _ in range(4)]
    quotes += [quote_interbank_transfer(payer, 10_000_000) for _ in range(4)]

    responses = run_concurrently([partial(payer.pay_quote, quote) for quote in quotes])

    assert count_outcomes(responses) == {"OK": 5, "DAILY_LIMIT_EXCEEDED": 3}


def test_limit_resets_at_midnight_wib(payer, recipient, clock):
    payer.pay_quote(quote_internal_transfer(payer, recipient, 50_000_000))

    clock.advance(hours=13, minutes=59, seconds=59)
    assert get_remaining_limit(payer) == 0
    clock.advance(seconds=1)
    assert payer.pay_quote(quote_internal_transfer(payer, recipient, 50_000_000)).status_code == 200


def test_pending_transfer_counts_without_its_fee(payer, simulator):
    simulator.set_failure_mode("interbank", FailureMode.TIMEOUT_AFTER_ACCEPTING)

    assert payer.pay_quote(quote_interbank_transfer(payer, 10_000_000)).json["status"] == "pending"
    assert get_remaining_limit(payer) == 40_000_000


def test_failed_transfer_does_not_count(payer, simulator):
    simulator.set_failure_mode("interbank", FailureMode.REFUSAL)

    assert payer.pay_quote(quote_interbank_transfer(payer, 10_000_000)).json["status"] == "failed"
    assert get_remaining_limit(payer) == 50_000_000


def test_refused_payment_does_not_count(customer, recipient):
    response = customer.pay_quote(quote_internal_transfer(customer, recipient, 100_001))

    assert response.json["code"] == "INSUFFICIENT_FUNDS"
    assert get_remaining_limit(customer) == 50_000_000


def test_own_account_move_is_not_limited(payer, add_account):
    account = add_account(payer, AccountType.HAJJ_SAVINGS)

    payer.pay_quote(
        payer.create_quote("/transfers/quotes", accountNumber=account.number, amount=60_000_000)
    )

    assert (payer.get_balance(), get_remaining_limit(payer)) == (140_000_000, 50_000_000)
