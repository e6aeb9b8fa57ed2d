import pytest

from dev.simulator.core import FailureMode

pytestmark = pytest.mark.usefixtures("billed_account")


@pytest.fixture
def pay_during_failure(customer, simulator):
    def pay(mode):
        quote = customer.create_quote("/card/quotes", option="full")
        simulator.set_failure_mode("card_issuer", mode)
        payment = customer.pay_quote(quote).json
        simulator.set_failure_mode("card_issuer", FailureMode.NONE)
        return payment

    return pay


@pytest.mark.parametrize(
    ("order", "expected_amount"),
    [
        ({"option": "full"}, 2_000_000),
        ({"option": "minimum"}, 100_000),
        ({"option": "other", "amount": 2_300_000}, 2_300_000),
    ],
)
def test_payment_debits_savings_and_raises_the_stored_available_amount(
    customer, order, expected_amount
):
    customer.pay_quote(customer.create_quote("/card/quotes", **order))

    assert customer.get_balance() == 5_000_000 - expected_amount
    assert customer.get("/card").json["card"]["available"] == 17_700_000 + expected_amount


def test_quote_states_what_remains_due(customer):
    details = customer.create_quote("/card/quotes", option="other", amount=60_000)["details"]

    assert (details["remainingBill"], details["remainingMinPayment"]) == (1_940_000, 40_000)


@pytest.mark.parametrize(
    ("order", "expected_code"),
    [
        ({"option": "other", "amount": 2_300_001}, "AMOUNT_ABOVE_MAXIMUM"),
        ({"option": "other"}, "INVALID_REQUEST"),
        ({"option": "full", "amount": 1}, "INVALID_REQUEST"),
    ],
)
def test_invalid_order_is_refused(customer, order, expected_code):
    assert customer.post("/card/quotes", **order).json["code"] == expected_code


def test_paid_bill_cannot_be_quoted_again(customer):
    customer.pay_quote(customer.create_quote("/card/quotes", option="full"))

    assert customer.post("/card/quotes", option="full").json["code"] == "CARD_NOTHING_DUE"


def test_quote_from_before_another_payment_expires(customer):
    quotes = [customer.create_quote("/card/quotes", option="minimum") for _ in range(2)]

    customer.pay_quote(quotes[0])

    assert customer.pay_quote(quotes[1]).json["code"] == "QUOTE_EXPIRED"


def test_frozen_card_can_be_paid(customer):
    customer.post("/card/freeze")

    assert (
        customer.pay_quote(customer.create_quote("/card/quotes", option="full")).json["status"]
        == "success"
    )


@pytest.mark.parametrize(
    "mode", [FailureMode.TIMEOUT_AFTER_ACCEPTING, FailureMode.TIMEOUT_BEFORE_ACCEPTING]
)
def test_timeout_stays_pending_and_settles_once(
    customer, pay_during_failure, clock, run_jobs, mode
):
    payment = pay_during_failure(mode)
    assert payment["status"] == "pending"

    for _ in range(2):
        clock.advance(minutes=1)
        run_jobs("check_pending_payments", "sync_due_cards")

    assert customer.get_payment(payment)["status"] == "success"
    assert customer.get_balance() == 3_000_000
    assert customer.get("/card").json["card"]["available"] == 19_700_000


def test_pending_payment_blocks_another(customer, pay_during_failure):
    payment = pay_during_failure(FailureMode.TIMEOUT_BEFORE_ACCEPTING)

    assert customer.get("/card/dashboard").json["pendingPaymentId"] == payment["id"]
    assert customer.post("/card/quotes", option="full").json["code"] == "CARD_PAYMENT_PENDING"


def test_refusal_refunds_once(customer, pay_during_failure, get_card, clock, run_jobs):
    payment = pay_during_failure(FailureMode.REFUSAL)

    clock.advance(minutes=1)
    run_jobs("check_pending_payments")

    assert payment["status"] == "failed"
    assert customer.get_balance() == 5_000_000
    assert get_card()["available"] == 17_700_000
