from datetime import date
from decimal import Decimal

import pytest
import sqlalchemy as sa

from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.investing import (
    create_series,
    list_payments_of_kind,
    run_on_two_workers,
    set_time,
)
from wafira.bonds.models import BondOrder, BondSeries
from wafira.database import db

BALANCE = 20_000_000


@pytest.fixture
def customer(create_customer):
    return create_customer(balance=BALANCE)


@pytest.fixture
def series(app):
    return create_series(app)


def order_units(customer, series, units):
    customer.pay_order("/bonds/quotes", seriesId=str(series.id), units=units)
    return customer.get("/bonds/orders").json["items"][0]


def get_order(customer, order):
    return customer.get(f"/bonds/orders/{order['id']}").json


def update_series(app, **values):
    with app.app_context():
        db.session.execute(sa.update(BondSeries).values(**values))
        db.session.commit()


@pytest.fixture
def allot_series(app, clock, customer, run_jobs):
    def allot(rate="1"):
        set_time(clock, customer, "2027-01-21T09:00")
        update_series(app, allotment_rate=Decimal(rate))
        run_on_two_workers(run_jobs, "allot_bond_orders")

    return allot


def test_one_unit_at_6_3_percent_nets_4725_a_month(customer, series):
    listed = customer.get("/bonds/series").json["items"][0]
    assert listed["unitCoupon"] == {"gross": 5_250, "tax": 525, "net": 4_725}


@pytest.mark.parametrize(
    ("offer_end", "expected"),
    [
        ("2027-01-09", "2027-02-10"),
        ("2027-01-10", "2027-03-10"),
        ("2027-01-31", "2027-03-10"),
        ("2027-02-20", "2027-04-12"),
    ],
)
def test_the_first_coupon_is_on_a_10th_or_the_next_working_day(offer_end, expected):
    assert (
        BondSeries(offer_end=date.fromisoformat(offer_end)).first_coupon_date.isoformat()
        == expected
    )


@pytest.mark.parametrize(
    ("wib_time", "status"),
    [
        ("2027-01-04T23:59", 422),
        ("2027-01-05T00:00", 200),
        ("2027-01-20T23:59", 200),
        ("2027-01-21T00:00", 422),
    ],
)
def test_the_offer_window_follows_wib_days(customer, series, clock, wib_time, status):
    set_time(clock, customer, wib_time)
    assert customer.post("/bonds/quotes", seriesId=str(series.id), units=1).status_code == status


def test_a_quote_cannot_be_paid_after_the_window_closes(customer, series, clock):
    set_time(clock, customer, "2027-01-20T23:59")
    quote = customer.create_quote("/bonds/quotes", seriesId=str(series.id), units=1)
    clock.advance(minutes=1)
    assert customer.pay_quote(quote).json["code"] == "BOND_OFFER_NOT_OPEN"


def test_a_quote_expires_when_the_terms_change(app, customer, series):
    quote = customer.create_quote("/bonds/quotes", seriesId=str(series.id), units=1)
    update_series(app, coupon_rate=Decimal("0.05"))
    assert customer.pay_quote(quote).json["code"] == "QUOTE_EXPIRED"


@pytest.mark.parametrize(
    ("units", "code"),
    [(1, "BOND_UNITS_BELOW_MINIMUM"), (2.5, "INVALID_REQUEST"), (11, "BOND_UNITS_ABOVE_CAP")],
)
def test_units_must_be_whole_and_within_the_limits(app, customer, units, code):
    series = create_series(app, min_units=2)
    assert customer.post("/bonds/quotes", seriesId=str(series.id), units=units).json["code"] == code


def test_concurrent_orders_share_the_cap(customer, series):
    quotes = [
        customer.create_quote("/bonds/quotes", seriesId=str(series.id), units=6) for _ in range(2)
    ]
    responses = run_concurrently(
        [lambda quote=quote: customer.pay_quote(quote) for quote in quotes]
    )
    assert count_outcomes(responses) == {"OK": 1, "BOND_UNITS_ABOVE_CAP": 1}


def test_a_cancellation_refunds_once(customer, series):
    path = f"/bonds/orders/{order_units(customer, series, 3)['id']}/cancellation-quotes"
    quotes = [customer.create_quote(path) for _ in range(2)]
    assert count_outcomes(map(customer.pay_quote, quotes)) == {
        "OK": 1,
        "BOND_ORDER_NOT_CANCELLABLE": 1,
    }
    assert customer.get_balance() == BALANCE


def test_an_order_cannot_be_cancelled_after_the_window(customer, series, clock):
    order = order_units(customer, series, 1)
    set_time(clock, customer, "2027-01-21T00:00")
    assert (
        customer.post(f"/bonds/orders/{order['id']}/cancellation-quotes").json["code"]
        == "BOND_ORDER_NOT_CANCELLABLE"
    )


def test_another_customers_order_is_not_found(customer, create_customer, series):
    path = f"/bonds/orders/{order_units(customer, series, 1)['id']}"
    other = create_customer()
    assert (
        other.get(path).status_code == other.post(f"{path}/cancellation-quotes").status_code == 404
    )


@pytest.mark.parametrize(
    ("rate", "units", "status"),
    [("1", 5, "allotted"), ("0.5", 2, "allotted"), ("0", 0, "cancelled")],
)
def test_units_not_allotted_are_refunded_once(customer, series, allot_series, rate, units, status):
    order = order_units(customer, series, 5)
    allot_series(rate)
    order = get_order(customer, order)
    assert (order["allottedUnits"], order["status"]) == (units, status)
    assert customer.get_balance() == BALANCE - units * 1_000_000


@pytest.mark.parametrize(
    ("wib_time", "amounts"), [("2027-03-09T23:59", []), ("2027-03-10T00:00", [4_725])]
)
def test_a_coupon_is_paid_once_on_its_day(
    customer, series, allot_series, clock, run_jobs, wib_time, amounts
):
    order_units(customer, series, 1)
    allot_series()
    set_time(clock, customer, wib_time)
    run_on_two_workers(run_jobs, "pay_bond_coupons")
    assert [item["total"] for item in list_payments_of_kind(customer, "bond_coupon")] == amounts


def test_a_late_job_pays_every_coupon_and_the_principal(
    customer, series, allot_series, clock, run_jobs
):
    order = order_units(customer, series, 2)
    allot_series()
    set_time(clock, customer, "2027-12-01T09:00")
    run_on_two_workers(run_jobs, "pay_bond_coupons")
    assert customer.get_balance() == BALANCE + 3 * 9_450
    assert get_order(customer, order)["status"] == "matured"


def test_a_bad_order_does_not_stop_the_others(app, customer, series, allot_series, clock, run_jobs):
    bad_order, order = order_units(customer, series, 1), order_units(customer, series, 2)
    allot_series()
    with app.app_context():
        db.session.get(BondOrder, bad_order["id"]).paid_coupon_count = 10**9
        db.session.commit()
    set_time(clock, customer, "2027-03-10T09:00")
    run_jobs("pay_bond_coupons")
    assert get_order(customer, order)["paidCouponCount"] == 1
