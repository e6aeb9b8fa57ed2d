import pytest

from dev.simulator.core import FailureMode
from tests.support.gold import set_feed_price
from wafira.gold.errors import GoldTradingPausedError
from wafira.gold.prices import get_tradable_gold_price


def test_refresh_adds_the_spread_to_the_buyback_price(app, customer, clock, run_jobs):
    set_feed_price(app, 2_010_001)
    clock.advance(seconds=30)
    run_jobs("refresh_gold_price")
    price = customer.get("/gold/price").json
    assert (price["sellPerGram"], price["buyPerGram"]) == (2_010_001, 2_110_502)
    assert price["pauseReason"] is None


@pytest.mark.parametrize("mode", [FailureMode.SERVER_ERROR, FailureMode.MALFORMED])
def test_a_failing_feed_pauses_trading_after_five_minutes(
    app, customer, clock, run_jobs, simulator, mode
):
    simulator.set_failure_mode("market_data", mode)
    clock.advance(seconds=301)
    run_jobs("refresh_gold_price")
    assert customer.get("/gold/price").json["pauseReason"] == "stale"
    with app.app_context(), pytest.raises(GoldTradingPausedError):
        get_tradable_gold_price()


def test_a_jump_pauses_trading_and_keeps_the_last_plausible_price(app, customer, clock, run_jobs):
    set_feed_price(app, 200_000)
    for _ in range(2):
        clock.advance(seconds=30)
        run_jobs("refresh_gold_price")
    price = customer.get("/gold/price").json
    assert (price["sellPerGram"], price["pauseReason"]) == (2_000_000, "implausible")


def test_trading_resumes_when_the_feed_returns_to_range(app, customer, clock, run_jobs):
    for sell_per_gram in (200_000, 2_001_000):
        set_feed_price(app, sell_per_gram)
        clock.advance(seconds=30)
        run_jobs("refresh_gold_price")
    assert customer.get("/gold/price").json["pauseReason"] is None
