import pytest

from dev.simulator.core import FailureMode
from tests.support.console import list_audit_events
from tests.support.qr import quote_qr_payment


@pytest.fixture
def pending_payment(customer, simulator):
    quote = quote_qr_payment(customer)
    simulator.set_failure_mode("qris", FailureMode.TIMEOUT_AFTER_ACCEPTING)
    payment = customer.pay_quote(quote).json
    simulator.set_failure_mode("qris", FailureMode.SERVER_ERROR)
    return payment


def recheck_payment(reviewer, payment):
    return reviewer.post(f"/console/delayed-payments/{payment['id']}/recheck").text


def test_payment_is_listed_after_ten_minutes(reviewer, pending_payment, clock):
    clock.advance(minutes=9)
    assert pending_payment["reference"] not in reviewer.get("/console/delayed-payments").text
    clock.advance(minutes=1)
    assert pending_payment["reference"] in reviewer.get("/console/delayed-payments").text


def test_recheck_settles_before_the_next_scheduled_check(
    app, customer, reviewer, pending_payment, simulator, clock, run_jobs
):
    clock.advance(minutes=10)
    run_jobs("check_pending_payments")
    simulator.set_failure_mode("qris", FailureMode.NONE)

    assert "is settled" in recheck_payment(reviewer, pending_payment)
    assert customer.get_payment(pending_payment)["status"] == "success"
    assert len(list_audit_events(app, "payment.rechecked")) == 1


def test_recheck_without_an_answer_leaves_the_payment_pending(
    customer, reviewer, pending_payment, clock
):
    clock.advance(minutes=10)

    assert "is still pending" in recheck_payment(reviewer, pending_payment)
    assert customer.get_balance() == 75_000
