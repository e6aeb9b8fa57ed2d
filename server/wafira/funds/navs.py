"""Net asset values (NAV), and the cut-off that decides which one an order gets."""

from datetime import date, time, timedelta
from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from wafira.clock import WIB, get_business_date, get_current_time
from wafira.database import db
from wafira.funds.models import Fund, FundNav
from wafira.investing.charts import ChartRange, ValueChart, build_chart
from wafira.investing.working_days import roll_to_working_day
from wafira.jobs import process_rows
from wafira.live.events import EVERYONE_ROOM, publish_change
from wafira.partners import market_data

CUT_OFF_TIME = time(13)
IMPORTED_HISTORY = timedelta(days=5 * 365)


def get_trade_date() -> date:
    now = get_current_time().astimezone(WIB)
    return roll_to_working_day(now.date() + timedelta(days=now.time() >= CUT_OFF_TIME))


def select_last_nav(
    fund_id: UUID | InstrumentedAttribute[UUID], day: date | sa.ColumnElement[date]
) -> sa.Select[Decimal]:
    return (
        sa.select(FundNav.nav)
        .where(FundNav.fund_id == fund_id, FundNav.nav_date <= day)
        .order_by(FundNav.nav_date.desc())
        .limit(1)
    )


def build_nav_chart(fund_id: UUID, chart_range: ChartRange) -> ValueChart:
    first_date = db.session.scalar(
        sa.select(sa.func.min(FundNav.nav_date)).where(FundNav.fund_id == fund_id)
    )
    return build_chart(chart_range, first_date, lambda day: select_last_nav(fund_id, day))


def import_navs(fund_id: UUID) -> None:
    fund = db.session.get_one(Fund, fund_id)
    last_date = db.session.scalar(
        sa.select(sa.func.max(FundNav.nav_date)).where(FundNav.fund_id == fund_id)
    )
    first_date = (
        last_date + timedelta(days=1) if last_date else get_business_date() - IMPORTED_HISTORY
    )
    db.session.commit()
    # A NAV that is stored before its day's cut-off would let customers trade at a known price.
    trade_date = get_trade_date()
    rows = [
        {"fund_id": fund_id, "nav_date": item.date, "nav": item.nav}
        for item in market_data.fetch_navs(fund.code, first_date)
        if item.date < trade_date and item.date <= get_business_date()
    ]
    if rows:
        db.session.execute(insert(FundNav).values(rows).on_conflict_do_nothing())
        publish_change(EVERYONE_ROOM, "/funds")


def refresh_fund_navs() -> None:
    process_rows(Fund.id, sa.true(), import_navs)
