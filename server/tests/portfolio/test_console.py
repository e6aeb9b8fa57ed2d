from decimal import Decimal

import pytest

from tests.support.console import StaffClient, list_audit_events
from tests.support.gold import set_feed_price, set_gold_price
from tests.support.investing import create_series, enter_pool_income, set_time

SERIES_FORM = {
    "code": "SR030",
    "name": "Sukuk Ritel SR030",
    "coupon_rate": "6,3%",
    "tax_rate": "10",
    "tenor_months": "36",
    "unit": "1.000.000",
    "min_units": "1",
    "max_units": "5.000",
    "offer_start": "2027-01-10",
    "offer_end": "2027-01-30",
}


@pytest.fixture
def customer(create_customer):
    return create_customer(balance=10_000_000)


@pytest.mark.parametrize("path", ["bond-series", "pool-income", "funds", "gold-price"])
def test_product_pages_are_for_administrators(app, administrator, path):
    assert administrator.get(f"/console/{path}").status_code == 200
    assert StaffClient(app, "reviewer").get(f"/console/{path}").status_code == 403


def test_a_new_series_is_offered_and_audited(app, administrator, customer):
    administrator.post("/console/bond-series/new", **SERIES_FORM)
    [series] = customer.get("/bonds/series").json["items"]
    assert (Decimal(series["couponRate"]), series["status"]) == (Decimal("0.063"), "open")
    assert len(list_audit_events(app, "bond_series.created")) == 1


@pytest.mark.parametrize(
    ("change", "message"),
    [
        ({"offer_start": "2027-02-01"}, "ends before it starts"),
        ({"offer_end": "2027-01-11"}, "today or later"),
        ({"min_units": "6000"}, "below the minimum"),
        ({"coupon_rate": "63"}, "from 0.1 to 30"),
    ],
)
def test_invalid_terms_name_their_fault(administrator, change, message):
    assert message in administrator.post("/console/bond-series/new", **SERIES_FORM | change).text


def test_a_series_with_an_order_keeps_its_terms(app, administrator, customer):
    series = create_series(app)
    customer.pay_order("/bonds/quotes", seriesId=str(series.id), units=1)
    assert (
        "keeps its terms"
        in administrator.post(f"/console/bond-series/{series.id}", **SERIES_FORM).text
    )


def test_a_series_is_allotted_once_and_only_after_its_offer(app, customer, clock, run_jobs):
    series = create_series(app)
    customer.pay_order("/bonds/quotes", seriesId=str(series.id), units=4)
    for wib_time, percent in (
        ("2027-01-20T23:00", "25"),
        ("2027-01-21T09:00", "50"),
        ("2027-01-21T09:01", "100"),
    ):
        set_time(clock, customer, wib_time)
        StaffClient(app).post(f"/console/bond-series/{series.id}/allotment", allotment_rate=percent)
    run_jobs("allot_bond_orders")
    assert customer.get("/bonds/orders").json["items"][0]["allottedUnits"] == 2
    assert len(list_audit_events(app, "bond_series.allotted")) == 1


@pytest.mark.parametrize(
    ("month", "message"),
    [("2026-12", "Pool income saved"), ("2027-01", "after the month has ended")],
)
def test_pool_income_is_for_an_ended_month(administrator, month, message):
    assert (
        message
        in administrator.post(
            "/console/pool-income/new", month=month, income_per_thousand="11,57"
        ).text
    )


def test_pool_income_that_was_paid_out_cannot_change(app, customer, clock, run_jobs):
    customer.pay_order("/deposits/quotes", amount=2_000_000, tenorMonths=1, rollover=False)
    income = enter_pool_income(app, "2027-01")
    clock.advance(days=31)
    run_jobs("advance_deposits", "pay_deposit_profit_shares")
    assert (
        "have been paid"
        in StaffClient(app).post(f"/console/pool-income/{income.id}", income_per_thousand="9").text
    )


def test_a_new_fund_appears_once_it_has_a_nav(administrator, customer, run_jobs):
    administrator.post(
        "/console/funds/new",
        code="MM9",
        name="Kas Amanah",
        manager="Nusa",
        type="money_market",
        min_purchase="10.000",
        is_on_sale="y",
    )
    assert customer.get("/funds").json["items"] == []
    run_jobs("refresh_fund_navs")
    assert [fund["name"] for fund in customer.get("/funds").json["items"]] == ["Kas Amanah"]


@pytest.mark.parametrize(
    ("seen_price", "pause_reason"), [(2_500_000, None), (2_400_000, "implausible")]
)
def test_staff_accept_only_the_jump_that_they_saw(
    app, administrator, customer, clock, run_jobs, seen_price, pause_reason
):
    set_gold_price(app)
    set_feed_price(app, 2_500_000)
    clock.advance(minutes=1)
    run_jobs("refresh_gold_price")
    assert "Accept this price" in administrator.get("/console/gold-price").text
    administrator.post("/console/gold-price/accept", sell_per_gram=seen_price)
    assert customer.get("/gold/price").json["pauseReason"] == pause_reason
