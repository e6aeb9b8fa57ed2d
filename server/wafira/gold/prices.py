"""Gold prices: stored by a job, and read without calling the partner."""

import logging
from datetime import date, datetime, timedelta
from decimal import Decimal

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from wafira.clock import get_current_time, to_business_date
from wafira.database import db
from wafira.errors import PartnerUnavailableError
from wafira.gold.errors import GoldPauseReason, GoldTradingPausedError
from wafira.gold.models import GoldPrice
from wafira.gold.settings import GoldSettings
from wafira.investing.charts import ChartRange, ValueChart, build_chart
from wafira.live.events import EVERYONE_ROOM, publish_change
from wafira.money import round_cost, round_proceeds
from wafira.partners import market_data

logger = logging.getLogger(__name__)

REFRESH_INTERVAL = timedelta(minutes=1)
MAX_CLOCK_SKEW = timedelta(minutes=1)

SELECT_LAST_PRICE = (
    sa.select(GoldPrice)
    .order_by(GoldPrice.at.desc())
    .limit(1)
    .execution_options(populate_existing=True)
)


def find_last_received_price() -> GoldPrice | None:
    return db.session.scalar(SELECT_LAST_PRICE)


def find_latest_gold_price() -> GoldPrice | None:
    return db.session.scalar(SELECT_LAST_PRICE.where(GoldPrice.is_plausible))


def get_latest_gold_price() -> GoldPrice:
    """Return the last plausible price, however old, for valuation. Raise if there is none."""
    price = find_latest_gold_price()
    if price is None:
        raise GoldTradingPausedError(GoldPauseReason.STALE)
    return price


def find_pause_reason(price: GoldPrice) -> GoldPauseReason | None:
    if not price.is_plausible:
        return GoldPauseReason.IMPLAUSIBLE
    max_age = timedelta(seconds=GoldSettings.load_current().max_price_age_seconds)
    return GoldPauseReason.STALE if get_current_time() - price.at > max_age else None


def get_tradable_gold_price() -> GoldPrice:
    """Return the price for a purchase, sale or appraisal. Raise when stale or implausible."""
    price = find_last_received_price()
    if price is None:
        raise GoldTradingPausedError(GoldPauseReason.STALE)
    if reason := find_pause_reason(price):
        raise GoldTradingPausedError(reason)
    return price


def calculate_buy_cost(grams: Decimal, price: GoldPrice) -> int:
    return round_cost(grams * price.buy_per_gram)


def calculate_sell_value(grams: Decimal, price: GoldPrice) -> int:
    return round_proceeds(grams * price.sell_per_gram)


def store_gold_price(at: datetime, sell_per_gram: int, *, is_plausible: bool = True) -> None:
    spread_percent = GoldSettings.load_current().spread_percent
    values = {
        "sell_per_gram": sell_per_gram,
        "buy_per_gram": round_cost(sell_per_gram * (100 + spread_percent) / 100),
        "is_plausible": is_plausible,
    }
    db.session.execute(
        insert(GoldPrice)
        .values(at=at, **values)
        .on_conflict_do_update(index_elements=[GoldPrice.at], set_=values)
    )
    publish_change(EVERYONE_ROOM, "/gold/price")


def is_plausible_price(sell_per_gram: int) -> bool:
    """Compare with the last plausible price, so a wrong level stays refused until staff accept."""
    previous = find_latest_gold_price()
    if previous is None:
        return True
    max_jump = previous.sell_per_gram * GoldSettings.load_current().max_price_jump_percent / 100
    return abs(sell_per_gram - previous.sell_per_gram) <= max_jump


def refresh_gold_price() -> None:
    db.session.commit()
    try:
        tick = market_data.fetch_gold_tick()
    except PartnerUnavailableError as error:
        logger.warning(error.message)
        return
    now = get_current_time()
    if tick.at > now + MAX_CLOCK_SKEW:
        logger.warning("Gold tick is dated in the future", extra={"at": tick.at.isoformat()})
        return
    is_plausible = is_plausible_price(tick.buyback_per_gram)
    if not is_plausible:
        logger.error("Gold tick is implausible", extra={"per_gram": tick.buyback_per_gram})
    store_gold_price(min(tick.at, now), tick.buyback_per_gram, is_plausible=is_plausible)


def build_price_chart(chart_range: ChartRange) -> ValueChart:
    def select_closing_price(day: sa.ColumnElement[date]) -> sa.Select[int]:
        day_end = sa.func.timezone("Asia/Jakarta", sa.cast(day + 1, sa.DateTime))
        return (
            sa.select(GoldPrice.sell_per_gram)
            .where(GoldPrice.is_plausible, GoldPrice.at < day_end)
            .order_by(GoldPrice.at.desc())
        )

    first_time = db.session.scalar(sa.select(sa.func.min(GoldPrice.at)))
    first_date = to_business_date(first_time) if first_time else None
    return build_chart(chart_range, first_date, select_closing_price)
