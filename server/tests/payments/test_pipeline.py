from functools import partial

import pytest

from dev.simulator.core import FailureMode
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.qr import quote_qr_payment
from wafira.customers.models import Customer
from wafira.database import db
from wafira.ledger import posting
from wafira.ledger.models import Account, AccountStatus


@pytest.fixture
def capped_customer(app, create_customer, clock):
    customer = create_customer(balance=5_000_000)
    with app.app_context():
        db.session.get_one(Customer, customer.customer_id).credentials_changed_at = clock.now
        db.session.commit()
    return customer


def test_20_concurrent_requests_with_one_key_debit_once(customer):
    quote = quote_qr_payment(customer)

    responses = run_concurrently([partial(customer.pay_quote, quote, key="one-key")] * 20)

    assert len({response.json["id"] for response in responses}) == 1
    assert customer.get_balance() == 75_000


def test_one_quote_under_20_keys_is_paid_once(customer):
    responses = run_concurrently([partial(customer.pay_quote, quote_qr_payment(customer))] * 20)

    assert count_outcomes(responses) == {"OK": 1, "QUOTE_ALREADY_PAID": 19}


def test_concurrent_payments_never_overdraw(customer):
    quotes = [quote_qr_payment(customer, 30_000) for _ in range(10)]

    responses = run_concurrently([partial(customer.pay_quote, quote) for quote in quotes])

    assert count_outcomes(responses) == {"OK": 3, "INSUFFICIENT_FUNDS": 7}
    assert customer.get_balance() == 10_000


def test_same_key_for_another_quote_is_refused(customer):
    customer.pay_quote(quote_qr_payment(customer), key="one-key")

    response = customer.pay_quote(quote_qr_payment(customer), key="one-key")

    assert (response.status_code, response.json["code"]) == (409, "IDEMPOTENCY_KEY_REUSED")
    assert customer.get_balance() == 75_000


def test_two_customers_may_use_the_same_key(create_customer):
    customers = [create_customer(balance=25_000) for _ in range(2)]

    responses = [payer.pay_quote(quote_qr_payment(payer), key="one-key") for payer in customers]

    assert [payer.get_balance() for payer in customers] == [0, 0]
    assert responses[0].json["id"] != responses[1].json["id"]


def test_retry_after_the_quote_expires_returns_the_original_payment(customer, clock):
    quote = quote_qr_payment(customer)
    original = customer.pay_quote(quote, key="one-key").json
    clock.advance(hours=1)

    assert customer.pay_quote(quote, key="one-key").json == original


def test_refusal_leaves_the_key_unused(customer):
    customer.pay_quote(quote_qr_payment(customer, 100_001), key="one-key")

    assert customer.pay_quote(quote_qr_payment(customer), key="one-key").status_code == 200


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(299, "OK"), (300, "QUOTE_EXPIRED")])
def test_quote_lasts_five_minutes(customer, clock, elapsed_seconds, expected):
    quote = quote_qr_payment(customer)
    clock.advance(seconds=elapsed_seconds)

    assert count_outcomes([customer.pay_quote(quote)]) == {expected: 1}


def test_another_customers_quote_is_not_found(customer, create_customer):
    other_customer = create_customer(balance=100_000)

    assert other_customer.pay_quote(quote_qr_payment(customer)).status_code == 404


def test_another_customers_account_is_not_found(customer, create_customer):
    account_id = create_customer(balance=100_000).account_id

    assert customer.pay_quote(quote_qr_payment(customer), account_id=account_id).status_code == 404


def test_frozen_account_cannot_pay(app, customer):
    with app.app_context():
        db.session.get_one(Account, customer.account_id).status = AccountStatus.FROZEN
        db.session.commit()

    assert customer.pay_quote(quote_qr_payment(customer)).json["code"] == "ACCOUNT_FROZEN"


def test_exception_while_posting_stores_nothing(customer, monkeypatch):
    quote = quote_qr_payment(customer)
    monkeypatch.setattr(posting, "CHANGE_BALANCES", None)

    assert customer.pay_quote(quote).status_code == 500
    assert customer.list_payments() == []


@pytest.mark.parametrize(("elapsed_minutes", "is_warned"), [(4, True), (5, False)])
def test_repeat_within_five_minutes_is_flagged(customer, clock, elapsed_minutes, is_warned):
    customer.pay_quote(quote_qr_payment(customer))
    clock.advance(minutes=elapsed_minutes)

    assert bool(quote_qr_payment(customer)["duplicatePaidAt"]) is is_warned


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(23, "SECURITY_CAP_EXCEEDED"), (24, "OK")])
def test_outgoing_money_is_capped_for_a_day_after_a_credential_change(
    capped_customer, clock, elapsed_hours, expected
):
    customer = capped_customer
    customer.pay_quote(quote_qr_payment(customer, 1_000_000))
    clock.advance(hours=elapsed_hours)

    assert count_outcomes([customer.pay_quote(quote_qr_payment(customer, 1))]) == {expected: 1}


def test_returned_payment_does_not_use_the_capped_allowance(capped_customer, simulator):
    customer = capped_customer
    quotes = [quote_qr_payment(customer, 1_000_000) for _ in range(2)]
    simulator.set_failure_mode("qris", FailureMode.REFUSAL)
    assert customer.pay_quote(quotes[0]).json["status"] == "failed"
    simulator.set_failure_mode("qris", FailureMode.NONE)

    assert count_outcomes([customer.pay_quote(quotes[1])]) == {"OK": 1}


def test_outcome_finds_a_payment_by_its_key(customer):
    quote = quote_qr_payment(customer)
    payment = customer.pay_quote(quote, key="one-key").json

    outcome = customer.get("/payments/outcome", idempotencyKey="one-key", quoteId=quote["id"]).json

    assert outcome["payment"] == payment


@pytest.mark.parametrize(("elapsed_minutes", "is_payable"), [(4, True), (5, False)])
def test_outcome_is_final_only_once_the_quote_expires(customer, clock, elapsed_minutes, is_payable):
    quote = quote_qr_payment(customer)
    clock.advance(minutes=elapsed_minutes)

    outcome = customer.get("/payments/outcome", idempotencyKey="one-key", quoteId=quote["id"]).json

    assert outcome == {"payment": None, "isQuotePayable": is_payable}
