import pytest

from dev.simulator.core import FailureMode
from dev.simulator.snap import PaymentBook
from tests.support.concurrency import run_concurrently
from tests.support.qr import quote_qr_payment
from wafira.partners import qris
from wafira.partners.outcome import PartnerOutcome, PartnerStatus
from wafira.payments import service, settlement


@pytest.fixture
def pay_during_failure(customer, simulator):
    def pay(mode):
        quote = quote_qr_payment(customer)
        simulator.set_failure_mode("qris", mode)
        payment = customer.pay_quote(quote).json
        simulator.set_failure_mode("qris", FailureMode.NONE)
        return payment

    return pay


@pytest.fixture
def check_payments_after(clock, run_jobs):
    def check(**duration):
        clock.advance(**duration)
        run_jobs("check_pending_payments")

    return check


def test_partner_that_accepts_then_times_out_ends_in_one_success(
    customer, simulator, pay_during_failure, check_payments_after
):
    payment = pay_during_failure(FailureMode.TIMEOUT_AFTER_ACCEPTING)
    assert payment["status"] == "pending"

    check_payments_after(seconds=30)

    assert customer.get_payment(payment)["status"] == "success"
    assert list(simulator.get_state(PaymentBook).payments) == [payment["reference"]]
    assert customer.get_balance() == 75_000


def test_socket_timeout_leaves_the_payment_pending(app, simulator, customer, monkeypatch):
    quote = quote_qr_payment(customer)
    simulator.set_failure_mode("qris", FailureMode.TIMEOUT_AFTER_ACCEPTING)
    monkeypatch.setattr(simulator, "hold_seconds", 5)
    monkeypatch.setattr(app.extensions["config"], "partner_timeout_seconds", 0.2)

    assert customer.pay_quote(quote).json["status"] == "pending"


@pytest.mark.parametrize("mode", [FailureMode.SERVER_ERROR, FailureMode.MALFORMED])
def test_unclear_replies_never_release_the_funds(
    customer, simulator, pay_during_failure, check_payments_after, mode
):
    payment = pay_during_failure(mode)
    simulator.set_failure_mode("qris", mode)

    for _ in range(3):
        check_payments_after(hours=1)

    assert customer.get_payment(payment)["status"] == "pending"
    assert customer.get_balance() == 75_000


def test_crash_before_the_partner_call_is_resent(customer, check_payments_after, monkeypatch):
    monkeypatch.setattr(service, "send_to_partner", lambda _: None)
    payment = customer.pay_quote(quote_qr_payment(customer)).json

    check_payments_after(seconds=30)

    assert customer.get_payment(payment)["status"] == "success"


def test_crash_after_the_partner_call_is_settled_without_a_resend(
    customer, check_payments_after, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(settlement, "settle_payment", lambda *_: None)
        payment = customer.pay_quote(quote_qr_payment(customer)).json
    monkeypatch.delattr(qris, "send_payment")

    check_payments_after(seconds=30)

    assert (payment["status"], customer.get_payment(payment)["status"]) == ("pending", "success")
    assert customer.get_balance() == 75_000


def test_refusal_refunds_once(customer, pay_during_failure, check_payments_after):
    payment = pay_during_failure(FailureMode.REFUSAL)

    check_payments_after(hours=1)

    assert payment["status"] == "failed"
    assert customer.get_balance() == 100_000


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(14, "pending"), (15, "reversed")])
def test_payment_is_reversed_once_not_found_has_held_for_15_minutes(
    customer, pay_during_failure, check_payments_after, elapsed_minutes, expected
):
    payment = pay_during_failure(FailureMode.TIMEOUT_BEFORE_ACCEPTING)
    check_payments_after(minutes=5)

    check_payments_after(minutes=elapsed_minutes)

    assert customer.get_payment(payment)["status"] == expected


def test_concurrent_status_jobs_refund_once(
    customer, simulator, clock, pay_during_failure, run_jobs
):
    payment = pay_during_failure(FailureMode.TIMEOUT_AFTER_ACCEPTING)
    simulator.get_state(PaymentBook).payments[payment["reference"]].status = "06"
    clock.advance(seconds=30)

    run_concurrently([lambda: run_jobs("check_pending_payments")] * 5)

    assert customer.get_balance() == 100_000


def test_status_job_racing_the_request_settles_once(
    customer, simulator, check_payments_after, monkeypatch
):
    send_payment = qris.send_payment

    def send_then_run_job(*arguments, **options):
        send_payment(*arguments, **options)
        (accepted_payment,) = simulator.get_state(PaymentBook).payments.values()
        accepted_payment.status = "06"
        check_payments_after(seconds=30)
        return PartnerOutcome(PartnerStatus.REFUSED)

    monkeypatch.setattr(qris, "send_payment", send_then_run_job)

    assert customer.pay_quote(quote_qr_payment(customer)).json["status"] == "failed"
    assert customer.get_balance() == 100_000


def test_late_refusal_does_not_refund_a_payment_settled_as_paid(
    customer, check_payments_after, monkeypatch
):
    send_payment = qris.send_payment

    def send_then_run_job(*arguments, **options):
        send_payment(*arguments, **options)
        check_payments_after(seconds=30)
        return PartnerOutcome(PartnerStatus.REFUSED)

    monkeypatch.setattr(qris, "send_payment", send_then_run_job)

    assert customer.pay_quote(quote_qr_payment(customer)).json["status"] == "success"
    assert customer.get_balance() == 75_000
