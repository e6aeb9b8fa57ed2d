from datetime import date, timedelta

import pytest

from tests.support.gold import give_gold, set_gold_price
from tests.support.investing import (
    create_fund,
    create_series,
    run_on_two_workers,
    set_time,
)
from wafira.database import db
from wafira.portfolio.models import PortfolioSnapshot


@pytest.fixture
def customer(app, create_customer):
    set_gold_price(app)
    return create_customer(balance=20_000_000)


def list_chart_values(customer, chart_range="all"):
    return [
        point["value"]
        for point in customer.get("/portfolio/chart", range=chart_range).json["points"]
    ]


def test_a_customer_without_holdings_has_no_chart(customer, run_jobs):
    run_jobs("snapshot_portfolios")
    assert customer.get("/portfolio").json["total"] == {"value": 0, "cost": 0, "gain": 0}
    assert list_chart_values(customer) == []


def test_the_total_sums_every_product(app, customer):
    give_gold(customer, 2, cost=3_500_000)
    customer.pay_order("/bonds/quotes", seriesId=str(create_series(app).id), units=3)
    customer.pay_order("/deposits/quotes", amount=2_000_000, tenorMonths=1, rollover=False)
    customer.put("/funds/risk-profile", answers=[2, 2, 2, 2])
    customer.pay_order("/funds/quotes", fundId=str(create_fund(app).id), amount=500_000)
    portfolio = customer.get("/portfolio").json
    assert {name: item["value"] for name, item in portfolio["products"].items()} == {
        "gold": 4_000_000,
        "bonds": 3_000_000,
        "deposits": 2_000_000,
        "funds": 500_000,
    }
    assert portfolio["total"] == {"value": 9_500_000, "cost": 9_000_000, "gain": 500_000}
    assert portfolio["openSeriesCount"] == 1


def test_the_first_holding_gives_one_point(customer):
    give_gold(customer, 1)
    assert list_chart_values(customer) == [2_000_000]


def test_missed_days_have_no_point(app, customer, clock, run_jobs):
    give_gold(customer, 1)
    run_on_two_workers(run_jobs, "snapshot_portfolios")
    clock.advance(days=3)
    set_gold_price(app, 2_050_000)
    assert list_chart_values(customer) == [2_000_000, 2_050_000]


def test_only_the_first_run_of_a_day_stores_snapshots(customer, clock, run_jobs):
    run_jobs("snapshot_portfolios")
    give_gold(customer, 1)
    run_jobs("snapshot_portfolios")
    clock.advance(days=1)
    assert list_chart_values(customer) == [2_000_000]


def test_the_chart_falls_to_zero_after_everything_is_sold(customer, clock, run_jobs):
    give_gold(customer, 1)
    run_jobs("snapshot_portfolios")
    customer.pay_order("/gold/quotes", side="sell", grams="1")
    clock.advance(days=1)
    run_jobs("snapshot_portfolios")
    clock.advance(days=1)
    assert list_chart_values(customer) == [2_000_000, 0, 0]


@pytest.mark.parametrize(
    ("chart_range", "first_date", "point_count"),
    [("1m", "2031-12-12", 32), ("1y", "2031-01-12", 60), ("all", "2027-01-12", 60)],
)
def test_five_years_give_at_most_60_points(
    app, customer, clock, chart_range, first_date, point_count
):
    with app.app_context():
        days = (date(2027, 1, 12) + timedelta(days=offset) for offset in range(1826))
        db.session.add_all(
            PortfolioSnapshot(customer_id=customer.customer_id, snapshot_date=day, value=1_000)
            for day in days
        )
        db.session.commit()
    set_time(clock, customer, "2032-01-12T10:00")
    points = customer.get("/portfolio/chart", range=chart_range).json["points"]
    assert (points[0]["date"], points[-1]["date"], len(points)) == (
        first_date,
        "2032-01-12",
        point_count,
    )
