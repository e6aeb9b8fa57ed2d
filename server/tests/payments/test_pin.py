from functools import partial

import pytest

from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.qr import quote_qr_payment
from wafira.auth import pin

WRONG_PIN = "000000"


def enter_wrong_pin(customer, attempt_count):
    quote = quote_qr_payment(customer)
    return [customer.pay_quote(quote, pin=WRONG_PIN) for _ in range(attempt_count)][-1]


def test_of_50_concurrent_wrong_pins_exactly_3_are_checked(customer, monkeypatch):
    checked_pins = []
    monkeypatch.setattr(pin, "verify_secret", lambda _, secret, __: checked_pins.append(secret))
    quote = quote_qr_payment(customer)

    responses = run_concurrently([partial(customer.pay_quote, quote, pin=WRONG_PIN)] * 50)

    assert len(checked_pins) == 3
    assert count_outcomes(responses) == {"PIN_INCORRECT": 2, "PIN_LOCKED": 48}


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(1799, "PIN_LOCKED"), (1800, "OK")])
def test_lock_lasts_30_minutes(customer, clock, elapsed_seconds, expected):
    enter_wrong_pin(customer, 3)
    clock.advance(seconds=elapsed_seconds)

    assert count_outcomes([customer.pay_quote(quote_qr_payment(customer))]) == {expected: 1}


@pytest.mark.parametrize(("attempt_count", "notice_count"), [(2, 0), (3, 1), (5, 1)])
def test_lock_sends_one_notice(customer, list_messages, attempt_count, notice_count):
    enter_wrong_pin(customer, attempt_count)

    for recipient in (customer.phone, customer.email):
        notices = [text for text in list_messages(recipient) if "dikunci 30 menit" in text]
        assert len(notices) == notice_count


def test_counter_restarts_when_the_lock_ends(customer, clock):
    enter_wrong_pin(customer, 3)
    clock.advance(minutes=30)

    assert enter_wrong_pin(customer, 1).json["details"] == {"remainingAttemptCount": 2}


@pytest.mark.parametrize("amount", [25_000, 100_001], ids=["paid", "refused_for_funds"])
def test_correct_pin_resets_the_counter(customer, amount):
    enter_wrong_pin(customer, 2)
    customer.pay_quote(quote_qr_payment(customer, amount))

    assert enter_wrong_pin(customer, 1).json["details"] == {"remainingAttemptCount": 2}


def test_locked_customer_still_reads_balances(customer):
    enter_wrong_pin(customer, 3)

    assert customer.get_balance() == 100_000
