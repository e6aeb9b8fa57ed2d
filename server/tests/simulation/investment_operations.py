"""Gold, sukuk, deposits and funds."""

from datetime import timedelta
from decimal import Decimal

import sqlalchemy as sa

from tests.support.investing import create_series
from wafira.bonds.models import BondSeries
from wafira.clock import WIB
from wafira.database import db


def choose_grams(simulation, maximum):
    return str(Decimal(simulation.choose_amount(1_000, maximum * 10_000)) / 10_000)


def buy_gold(simulation, customer):
    simulation.run_jobs("refresh_gold_price")
    simulation.pay(
        customer, "/gold/quotes", side="buy", amount=simulation.choose_amount(50_000, 20_000_000)
    )


def sell_gold(simulation, customer):
    simulation.run_jobs("refresh_gold_price")
    simulation.pay(customer, "/gold/quotes", side="sell", grams=choose_grams(simulation, 3))


def order_bond(simulation, customer):
    today = simulation.clock.now.astimezone(WIB).date()
    code = f"SIM{len(simulation.records['series'])}"
    series = create_series(
        simulation.app, code=code, name=code, offer_start=today, offer_end=today + timedelta(days=5)
    )
    simulation.records["series"].append(series)
    for buyer in (customer, simulation.choose_item(simulation.customers)):
        simulation.pay(
            buyer, "/bonds/quotes", seriesId=str(series.id), units=simulation.random.randint(1, 7)
        )


def cancel_bond_order(simulation, _customer):
    customer, order = simulation.find_record("/bonds/orders", lambda item: item["isCancellable"])
    simulation.pay(customer, f"/bonds/orders/{order['id']}/cancellation-quotes")


def allot_closed_series(simulation, _customer):
    today = simulation.clock.now.astimezone(WIB).date()
    with simulation.app.app_context():
        db.session.execute(
            sa.update(BondSeries)
            .where(BondSeries.offer_end < today, BondSeries.allotment_rate.is_(None))
            .values(allotment_rate=Decimal(simulation.choose_item(["1", "0.75", "0.4"])))
        )
        db.session.commit()


def place_deposit(simulation, customer):
    simulation.pay(
        customer,
        "/deposits/quotes",
        amount=simulation.choose_amount(2_000_000, 20_000_000),
        tenorMonths=simulation.choose_item([1, 1, 3, 6]),
        rollover=simulation.has_chance(0.3),
    )


def change_deposit(simulation, _customer):
    customer, deposit = simulation.find_record("/deposits", lambda item: item["status"] == "active")
    if simulation.has_chance(0.4):
        simulation.pay(customer, f"/deposits/{deposit['id']}/withdrawal-quotes")
    else:
        simulation.put(
            customer, f"/deposits/{deposit['id']}/rollover", rollover=not deposit["rollover"]
        )


def buy_fund(simulation, customer):
    simulation.put(customer, "/funds/risk-profile", answers=[simulation.random.randint(0, 2)] * 4)
    fund = simulation.choose_listed_item(customer, "/funds")
    simulation.pay(
        customer,
        "/funds/quotes",
        fundId=fund["id"],
        amount=simulation.choose_amount(100_000, 9_000_000),
    )


def redeem_fund(simulation, _customer):
    customer, fund = simulation.find_record(
        "/funds", lambda item: item["position"] and item["position"]["freeValue"]
    )
    amount = simulation.choose_item([None, fund["position"]["freeValue"] // 3 + 1])
    estimate = simulation.post(customer, f"/funds/{fund['id']}/redemption-estimates", amount=amount)
    body = {name: estimate[name] for name in ("units", "tradeDate", "requestKey")}
    order_ids = {
        simulation.post(customer, f"/funds/{fund['id']}/redemptions", **body, pin=customer.pin)[
            "id"
        ]
        for _ in range(simulation.random.randint(1, 2))
    }
    assert len(order_ids) == 1


OPERATIONS = [
    buy_gold,
    sell_gold,
    order_bond,
    cancel_bond_order,
    allot_closed_series,
    place_deposit,
    change_deposit,
    buy_fund,
    redeem_fund,
]
