"""Daily snapshots of each investor's total, and the chart drawn from them."""

from datetime import date
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from wafira.bonds.models import IS_ORDER_OUTSTANDING, BondOrder
from wafira.clock import get_business_date
from wafira.customers.locking import lock_customer
from wafira.customers.models import Customer
from wafira.database import db
from wafira.deposits.models import Deposit, DepositStatus
from wafira.funds.models import FundHolding
from wafira.gold.models import GoldHolding
from wafira.investing.charts import ChartPoint, ChartRange, ValueChart, build_chart
from wafira.jobs import has_finished_today, process_rows
from wafira.portfolio.models import PortfolioSnapshot
from wafira.portfolio.valuation import IS_FUND_HELD, value_holdings


def select_last_value(
    customer_id: UUID | InstrumentedAttribute[UUID], day: date | sa.ColumnElement[date]
) -> sa.Select[int]:
    return (
        sa.select(PortfolioSnapshot.value)
        .where(PortfolioSnapshot.customer_id == customer_id, PortfolioSnapshot.snapshot_date <= day)
        .order_by(PortfolioSnapshot.snapshot_date.desc())
        .limit(1)
    )


def store_snapshot(customer_id: UUID) -> None:
    lock_customer(customer_id)
    db.session.execute(
        insert(PortfolioSnapshot)
        .values(
            customer_id=customer_id,
            snapshot_date=get_business_date(),
            value=value_holdings(customer_id).total.value,
        )
        .on_conflict_do_nothing()
    )


def snapshot_portfolios() -> None:
    """A customer who sold everything gets one last snapshot, of zero.

    The query reads every customer, so only the day's first complete run makes it.
    """
    today = get_business_date()
    if has_finished_today(snapshot_portfolios):
        return
    gold_grams = GoldHolding.free_grams + GoldHolding.reserved_grams + GoldHolding.pledged_grams
    is_investor = sa.or_(
        select_last_value(Customer.id, today).scalar_subquery() > 0,
        sa.exists().where(GoldHolding.customer_id == Customer.id, gold_grams > 0),
        sa.exists().where(BondOrder.customer_id == Customer.id, IS_ORDER_OUTSTANDING),
        sa.exists().where(
            Deposit.customer_id == Customer.id, Deposit.status == DepositStatus.ACTIVE
        ),
        sa.exists().where(FundHolding.customer_id == Customer.id, IS_FUND_HELD),
    )
    has_snapshot = sa.exists().where(
        PortfolioSnapshot.customer_id == Customer.id, PortfolioSnapshot.snapshot_date == today
    )
    process_rows(Customer.id, ~has_snapshot & is_investor, store_snapshot)


def select_value_on(customer_id: UUID, day: sa.ColumnElement[date]) -> sa.Select[int]:
    """Select NULL for a day that the job missed. A zero holds until the next snapshot."""
    is_known = (PortfolioSnapshot.snapshot_date == day) | (PortfolioSnapshot.value == 0)
    return select_last_value(customer_id, day).with_only_columns(
        sa.case((is_known, PortfolioSnapshot.value))
    )


def build_portfolio_chart(customer_id: UUID, chart_range: ChartRange) -> ValueChart:
    """Today's point is the current value."""
    first_date = db.session.scalar(
        sa.select(sa.func.min(PortfolioSnapshot.snapshot_date)).filter_by(customer_id=customer_id)
    )
    chart = build_chart(chart_range, first_date, lambda day: select_value_on(customer_id, day))
    today, value = get_business_date(), value_holdings(customer_id).total.value
    if first_date is None and not value:
        return chart
    earlier_points = [point for point in chart.points if point.date < today]
    return ValueChart(points=[*earlier_points, ChartPoint(date=today, value=value)])
