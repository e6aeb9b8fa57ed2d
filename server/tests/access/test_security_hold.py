"""During the security cap, nothing is signed, sold or ended early."""

import pytest

from tests.financing.helpers import (
    GOLD_INSTALMENT_ORDER,
    MULTIPURPOSE_ORDER,
    PAWN_ORDER,
    create_vehicle_order,
    submit_and_approve,
)
from tests.support.gold import give_gold, set_gold_price

ACCEPTANCE_PATH = "/financing/acceptances/quotes"


@pytest.fixture
def customer(app, create_customer):
    set_gold_price(app)
    customer = create_customer(balance=50_000_000)
    give_gold(customer, 10)
    return customer


def prepare_acceptance(customer, order):
    return ACCEPTANCE_PATH, {"applicationId": submit_and_approve(customer, order)}


def prepare_deposit_withdrawal(customer):
    customer.pay_order("/deposits/quotes", amount=2_000_000, tenorMonths=1, rollover=False)
    [deposit] = customer.get("/deposits").json["items"]
    return f"/deposits/{deposit['id']}/withdrawal-quotes", {}


# Each returns the path and body of a quote request.
HELD_ORDERS = {
    "gold_instalment": lambda customer: prepare_acceptance(customer, GOLD_INSTALMENT_ORDER),
    "multipurpose": lambda customer: prepare_acceptance(customer, MULTIPURPOSE_ORDER),
    "vehicle": lambda customer: prepare_acceptance(customer, create_vehicle_order(customer.app)),
    "pawn": lambda customer: prepare_acceptance(customer, PAWN_ORDER),
    "gold_sale": lambda _: ("/gold/quotes", {"side": "sell", "grams": "1"}),
    "deposit_withdrawal": prepare_deposit_withdrawal,
}


@pytest.mark.parametrize("order_name", HELD_ORDERS)
def test_order_is_refused_before_the_pin(customer, change_email, order_name):
    path, body = HELD_ORDERS[order_name](customer)
    change_email()

    assert customer.post(path, **body).json["code"] == "SECURITY_HOLD"


@pytest.mark.parametrize("order_name", HELD_ORDERS)
def test_quote_from_before_the_change_cannot_be_paid(customer, change_email, order_name):
    path, body = HELD_ORDERS[order_name](customer)
    quote = customer.create_quote(path, **body)
    change_email()

    assert customer.pay_quote(quote).json["code"] == "SECURITY_HOLD"


def test_hold_ends_after_24_hours(customer, change_email, clock):
    path, body = prepare_acceptance(customer, MULTIPURPOSE_ORDER)
    change_email()
    clock.advance(hours=24)

    assert customer.pay_order(path, **body)["status"] == "success"
