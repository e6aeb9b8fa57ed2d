import random
from decimal import Decimal

import pytest

from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.gold import give_gold, set_gold_price
from wafira.database import db
from wafira.gold.holdings import move_gold
from wafira.gold.models import GoldBucket
from wafira.gold.settings import GoldSettings

BALANCE = 50_000_000


@pytest.fixture
def customer(create_customer):
    return create_customer(balance=BALANCE)


def get_grams(customer):
    return Decimal(customer.get("/gold/holding").json["grams"])


def test_a_purchase_adds_the_grams_and_debits_the_quote(customer):
    customer.pay_order("/gold/quotes", side="buy", grams="0.5")
    assert (get_grams(customer), customer.get_balance()) == (Decimal("0.5"), BALANCE - 1_050_000)


def test_a_purchase_by_amount_charges_only_for_the_rounded_grams(customer):
    quote = customer.create_quote("/gold/quotes", side="buy", amount=100_000)
    assert (quote["details"]["grams"], quote["total"]) == ("0.0476", 99_960)


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ({"side": "buy", "grams": "0.0099"}, "GOLD_BELOW_MINIMUM"),
        ({"side": "buy", "amount": 20_999}, "GOLD_BELOW_MINIMUM"),
        ({"side": "sell", "amount": 1}, "GOLD_BELOW_MINIMUM"),
        ({"side": "buy", "grams": "1000.0001"}, "GOLD_ABOVE_MAXIMUM"),
        ({"side": "buy", "grams": "0.12345"}, "INVALID_REQUEST"),
        ({"side": "buy", "grams": "1", "amount": 50_000}, "INVALID_REQUEST"),
        ({"side": "buy"}, "INVALID_REQUEST"),
    ],
)
def test_a_quantity_outside_the_rules_is_refused(customer, body, code):
    assert customer.post("/gold/quotes", **body).json["code"] == code


def test_a_quote_holds_its_price_for_59_seconds(app, customer, clock):
    quote = customer.create_quote("/gold/quotes", side="buy", grams="0.01")
    clock.advance(seconds=59)
    set_gold_price(app, 2_100_000)
    assert customer.pay_quote(quote).json["total"] == 21_000


def test_a_quote_expires_after_60_seconds(customer, clock):
    quote = customer.create_quote("/gold/quotes", side="buy", grams="1")
    clock.advance(seconds=60)
    assert customer.pay_quote(quote).json["code"] == "QUOTE_EXPIRED"


def test_a_stale_price_gives_no_quote(customer, clock):
    clock.advance(minutes=6)
    assert (
        customer.post("/gold/quotes", side="buy", grams="1").json["code"] == "GOLD_TRADING_PAUSED"
    )


@pytest.mark.parametrize(("grams", "total"), [("5", 10_000_000), ("6", 11_970_000)])
def test_only_a_sale_above_ten_million_is_taxed(customer, grams, total):
    give_gold(customer, 6)
    customer.pay_order("/gold/quotes", side="sell", grams=grams)
    assert customer.get_balance() == BALANCE + total


def test_grams_pledged_after_the_quote_cannot_be_sold(app, customer):
    give_gold(customer, 1)
    quote = customer.create_quote("/gold/quotes", side="sell", grams="1")
    with app.app_context():
        move_gold(customer.customer_id, Decimal("0.5"), GoldBucket.FREE, GoldBucket.PLEDGED)
        db.session.commit()
    assert customer.pay_quote(quote).json["code"] == "INSUFFICIENT_GOLD"


def test_concurrent_sales_cannot_sell_the_same_grams(customer):
    give_gold(customer, 1)
    quotes = [customer.create_quote("/gold/quotes", side="sell", grams="1") for _ in range(4)]
    responses = run_concurrently(
        [lambda quote=quote: customer.pay_quote(quote) for quote in quotes]
    )
    assert count_outcomes(responses) == {"OK": 1, "INSUFFICIENT_GOLD": 3}
    assert (get_grams(customer), customer.get_balance()) == (0, BALANCE + 2_000_000)


@pytest.mark.parametrize("seed", range(5))
def test_no_sequence_of_trades_at_one_price_gains_through_rounding(app, customer, seed):
    generator = random.Random(seed)
    per_gram = generator.randrange(900_001, 3_000_000, 2)
    with app.app_context():
        # Without a spread, rounding is the only source of a gain.
        GoldSettings(spread_percent=0).save_as_current()
        db.session.commit()
    set_gold_price(app, per_gram)
    for _ in range(20):
        grams = get_grams(customer)
        side = generator.choice(["buy", "sell"]) if grams > Decimal("0.03") else "buy"
        step_count = generator.randint(102, 3_000 if side == "buy" else int(grams * 10_000))
        quantity = generator.choice(
            [
                {"grams": str(Decimal(step_count) / 10_000)},
                {"amount": step_count * per_gram // 10_000 - 7},
            ]
        )
        wealth = customer.get_balance() + grams * per_gram
        customer.pay_order("/gold/quotes", side=side, **quantity)
        assert 0 <= wealth - (customer.get_balance() + get_grams(customer) * per_gram) < 1


def test_the_chart_takes_each_days_last_price_in_wib(app, customer, clock):
    clock.advance(hours=13, minutes=59)
    set_gold_price(app, 2_010_000)
    clock.advance(minutes=1)
    set_gold_price(app, 2_020_000)
    assert customer.get("/gold/chart", range="1m").json["points"] == [
        {"date": "2027-01-12", "value": 2_010_000},
        {"date": "2027-01-13", "value": 2_020_000},
    ]
