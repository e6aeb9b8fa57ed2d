from collections import Counter
from functools import partial

import pytest

from dev.simulator.core import FailureMode
from dev.simulator.partners.qris import create_refund_request
from dev.simulator.snap import PaymentBook
from tests.support.concurrency import run_concurrently
from tests.support.qr import quote_qr_payment
from tests.support.snap import call_bank_as
from tests.support.transfers import quote_interbank_transfer


@pytest.fixture
def send_refund(running_simulator):
    def send(body, **options):
        return call_bank_as(running_simulator, "qris", "/qr/qr-mpm-refund", body, **options)[
            "responseCode"
        ]

    return send


def pay_merchant(customer):
    return customer.pay_quote(quote_qr_payment(customer)).json


def test_refund_is_credited_and_linked_to_its_payment(customer, send_refund):
    payment = pay_merchant(customer)

    assert send_refund(create_refund_request(payment["reference"], 10_000)) == "2007800"

    refund, refunded_payment = customer.list_payments()
    assert refund["relatedTransactionId"] == payment["id"]
    assert refunded_payment["details"]["refundedAmount"] == 10_000
    assert customer.get_balance() == 85_000


def test_concurrent_repeats_are_credited_once(customer, send_refund):
    body = create_refund_request(pay_merchant(customer)["reference"], 10_000)

    assert Counter(run_concurrently([partial(send_refund, body)] * 5)) == {
        "2007800": 1,
        "4097801": 4,
    }
    assert customer.get_balance() == 85_000


def test_partial_refunds_cannot_exceed_the_payment(customer, send_refund):
    reference = pay_merchant(customer)["reference"]
    refunds = [partial(send_refund, create_refund_request(reference, 10_000)) for _ in range(4)]

    assert Counter(run_concurrently(refunds)) == {"2007800": 2, "4047813": 2}


def test_wrongly_signed_refund_posts_nothing(customer, send_refund):
    body = create_refund_request(pay_merchant(customer)["reference"], 10_000)

    assert send_refund(body, client_secret="another-secret") == "4017800"
    assert customer.get_balance() == 75_000


def test_failed_payment_is_not_refunded_again(customer, simulator, send_refund):
    simulator.set_failure_mode("qris", FailureMode.REFUSAL)

    assert send_refund(create_refund_request(pay_merchant(customer)["reference"], 1)) == "4047800"


def test_transfer_cannot_be_refunded(customer, send_refund):
    transfer = customer.pay_quote(quote_interbank_transfer(customer)).json

    assert send_refund(create_refund_request(transfer["reference"], 1)) == "4047801"


def test_refunded_pending_payment_is_returned_once(
    customer, simulator, send_refund, clock, run_jobs
):
    simulator.set_failure_mode("qris", FailureMode.TIMEOUT_AFTER_ACCEPTING)
    reference = pay_merchant(customer)["reference"]
    send_refund(create_refund_request(reference, 25_000))
    simulator.get_state(PaymentBook).payments[reference].status = "04"

    clock.advance(minutes=1)
    run_jobs("check_pending_payments")

    assert customer.get_balance() == 100_000
