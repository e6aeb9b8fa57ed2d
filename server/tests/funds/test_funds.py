import pytest

from dev.simulator.core import FailureMode
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.investing import (
    create_fund,
    publish_nav,
    run_on_two_workers,
    set_time,
)
from wafira.funds.models import FundType

BALANCE = 5_000_000


@pytest.fixture
def customer(create_customer):
    customer = create_customer(balance=BALANCE)
    customer.put("/funds/risk-profile", answers=[1, 1, 1, 1])
    return customer


@pytest.fixture
def fund(app):
    return create_fund(app)


@pytest.fixture
def settle_at_nav(app, fund, clock, customer, run_jobs):
    def settle(day, nav):
        set_time(clock, customer, f"{day}T20:00")
        publish_nav(app, fund, day, nav)
        run_on_two_workers(run_jobs, "settle_fund_orders")

    return settle


@pytest.fixture
def holder(customer, fund, settle_at_nav):
    buy_fund(customer, fund)
    settle_at_nav("2027-01-12", 1_000)
    return customer


def buy_fund(customer, fund, amount=1_000_000):
    return customer.pay_order("/funds/quotes", fundId=str(fund.id), amount=amount)


def get_fund(customer):
    return customer.get("/funds").json["items"][0]


def estimate_redemption(customer, fund, amount=None):
    return customer.post(f"/funds/{fund.id}/redemption-estimates", amount=amount).json


def redeem_units(customer, fund, estimate, pin=None):
    return customer.post(f"/funds/{fund.id}/redemptions", **estimate, pin=pin or customer.pin)


@pytest.mark.parametrize(
    ("answers", "level"),
    [
        ([0, 0, 0, 2], "conservative"),
        ([0, 0, 1, 2], "moderate"),
        ([1, 1, 1, 2], "moderate"),
        ([1, 1, 2, 2], "aggressive"),
        ([2, 2, 2, 2], "aggressive"),
    ],
)
def test_the_questionnaire_gives_a_level(customer, answers, level):
    assert customer.put("/funds/risk-profile", answers=answers).json == {"level": level}


def test_the_questionnaire_comes_before_a_purchase(create_customer, fund):
    response = create_customer().post("/funds/quotes", fundId=str(fund.id), amount=100_000)
    assert response.json["code"] == "RISK_PROFILE_REQUIRED"


@pytest.mark.parametrize(
    ("fund_type", "expected"), [(FundType.EQUITY, True), (FundType.MIXED, False)]
)
def test_a_fund_above_the_profile_is_flagged(app, customer, fund_type, expected):
    assert (
        buy_fund(customer, create_fund(app, type=fund_type))["details"]["isAboveProfile"]
        is expected
    )


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"is_on_sale": False}, "FUND_NOT_ON_SALE"),
        ({"min_purchase": 100_001}, "AMOUNT_BELOW_MINIMUM"),
    ],
)
def test_a_purchase_follows_the_funds_rules(app, customer, fields, code):
    fund = create_fund(app, **fields)
    assert customer.post("/funds/quotes", fundId=str(fund.id), amount=100_000).json["code"] == code


@pytest.mark.parametrize(
    ("wib_time", "trade_date"),
    [
        ("2027-01-12T12:59:59", "2027-01-12"),
        ("2027-01-12T13:00", "2027-01-13"),
        ("2027-01-15T13:00", "2027-01-18"),
        ("2027-01-16T09:00", "2027-01-18"),
    ],
)
def test_the_cut_off_sets_the_trade_date(customer, fund, clock, wib_time, trade_date):
    set_time(clock, customer, wib_time)
    assert buy_fund(customer, fund)["details"]["tradeDate"] == trade_date


def test_a_quote_expires_at_the_cut_off(customer, fund, clock):
    set_time(clock, customer, "2027-01-12T12:59")
    quote = customer.create_quote("/funds/quotes", fundId=str(fund.id), amount=100_000)
    clock.advance(minutes=1)
    assert customer.pay_quote(quote).json["code"] == "QUOTE_EXPIRED"


def test_a_purchase_is_processing_until_its_nav_is_known(customer, fund, run_jobs):
    buy_fund(customer, fund)
    run_jobs("refresh_fund_navs", "settle_fund_orders")
    assert get_fund(customer)["position"]["processingAmount"] == 1_000_000
    assert customer.get(f"/funds/{fund.id}/orders").json["items"][0]["nav"] is None


def test_a_purchase_gets_its_units_once_rounded_down(customer, fund, settle_at_nav):
    buy_fund(customer, fund)
    settle_at_nav("2027-01-12", 1_500)
    position = get_fund(customer)["position"]
    assert (position["units"], position["processingAmount"]) == ("666.6666", 0)


def test_a_late_job_uses_the_first_nav_after_a_holiday(app, customer, fund, settle_at_nav):
    buy_fund(customer, fund)
    publish_nav(app, fund, "2027-01-13", 1_250)
    settle_at_nav("2027-01-14", 2_000)
    assert get_fund(customer)["position"]["units"] == "800.0000"


@pytest.mark.parametrize(
    ("mode", "nav_date"), [(FailureMode.NONE, "2027-01-15"), (FailureMode.MALFORMED, "2027-01-11")]
)
def test_the_refresh_imports_valid_navs_of_missed_days(
    customer, fund, clock, run_jobs, simulator, mode, nav_date
):
    simulator.set_failure_mode("market_data", mode)
    set_time(clock, customer, "2027-01-18T10:00")
    run_on_two_workers(run_jobs, "refresh_fund_navs")
    assert get_fund(customer)["navDate"] == nav_date


def test_a_redemption_pays_once_at_the_trade_dates_nav(holder, fund, settle_at_nav):
    redeem_units(holder, fund, estimate_redemption(holder, fund, 400_000))
    settle_at_nav("2027-01-13", "1100.0019")
    assert holder.get_balance() == BALANCE - 1_000_000 + 440_000
    position = get_fund(holder)["position"]
    assert (position["units"], position["cost"]) == ("600.0000", 600_000)


def test_a_repeated_redemption_request_creates_one_order(holder, fund):
    estimate = estimate_redemption(holder, fund, 400_000)
    assert len({redeem_units(holder, fund, estimate).json["id"] for _ in range(2)}) == 1


def test_concurrent_redemptions_cannot_sell_the_same_units(holder, fund):
    estimates = [estimate_redemption(holder, fund) for _ in range(2)]
    responses = run_concurrently(
        [lambda item=item: redeem_units(holder, fund, item) for item in estimates]
    )
    assert count_outcomes(responses) == {"OK": 1, "INSUFFICIENT_FUND_UNITS": 1}


def test_a_redemption_needs_the_pin(holder, fund):
    assert (
        redeem_units(holder, fund, estimate_redemption(holder, fund), pin="135791").json["code"]
        == "PIN_INCORRECT"
    )


def test_a_redemption_is_held_during_the_security_cap(holder, fund, change_email):
    earlier_estimate = estimate_redemption(holder, fund)
    change_email()
    assert estimate_redemption(holder, fund)["code"] == "SECURITY_HOLD"
    assert redeem_units(holder, fund, earlier_estimate).json["code"] == "SECURITY_HOLD"


def test_a_redemption_confirmed_after_the_cut_off_is_refused(holder, fund, clock):
    estimate = estimate_redemption(holder, fund)
    set_time(clock, holder, "2027-01-13T13:00")
    assert redeem_units(holder, fund, estimate).json["code"] == "FUND_TRADE_DATE_CHANGED"


def test_a_feed_outage_is_logged_as_a_warning(app, simulator, run_jobs, clock, caplog):
    create_fund(app, code="EQ9", name="Saham Barokah")
    simulator.set_failure_mode("market_data", FailureMode.SERVER_ERROR)
    clock.advance(days=1)

    run_jobs("refresh_fund_navs")

    assert {record.levelname for record in caplog.records if record.name == "wafira.jobs"} == {
        "WARNING"
    }
