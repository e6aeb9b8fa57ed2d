"""The funds as one customer sees them, and the customer's risk profile."""

from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa
from dateutil.relativedelta import relativedelta

from wafira.clock import get_business_date
from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.errors import NotFoundError
from wafira.funds.models import Fund, FundHolding, FundNav, RiskLevel, RiskProfile
from wafira.funds.navs import select_last_nav
from wafira.funds.schemas import FundPosition, FundResponse
from wafira.money import round_proceeds

# Four answers score 0 to 8, so each level spans three scores.
SCORES_PER_LEVEL = 3


def find_risk_level(customer_id: UUID) -> RiskLevel | None:
    profile = db.session.get(RiskProfile, customer_id)
    return profile.level if profile else None


def store_risk_profile(customer_id: UUID, answers: list[int]) -> RiskLevel:
    level = list(RiskLevel)[sum(answers) // SCORES_PER_LEVEL]
    lock_customer(customer_id)
    db.session.merge(RiskProfile(customer_id=customer_id, level=level))
    return level


def is_above_profile(fund: Fund, profile: RiskLevel | None) -> bool:
    levels = list(RiskLevel)
    return profile is not None and levels.index(fund.risk_level) > levels.index(profile)


def describe_position(holding: FundHolding | None, nav: Decimal) -> FundPosition | None:
    if holding is None or not (holding.units or holding.processing_amount):
        return None
    return FundPosition(
        units=holding.units,
        free_units=holding.free_units,
        cost=holding.cost,
        value=round_proceeds(holding.units * nav),
        free_value=round_proceeds(holding.free_units * nav),
        processing_amount=holding.processing_amount,
    )


def describe_funds(customer_id: UUID, condition: sa.ColumnElement[bool]) -> list[FundResponse]:
    """A fund appears once it has a NAV."""
    today, profile = get_business_date(), find_risk_level(customer_id)
    latest = select_last_nav(Fund.id, today).add_columns(FundNav.nav_date).correlate(Fund).lateral()
    year_old_nav = (
        select_last_nav(Fund.id, today - relativedelta(years=1)).correlate(Fund).scalar_subquery()
    )
    rows = db.session.execute(
        sa.select(Fund, FundHolding, latest.c.nav, latest.c.nav_date, year_old_nav)
        .select_from(Fund)
        .join(latest, sa.true())
        .outerjoin(
            FundHolding, (FundHolding.fund_id == Fund.id) & (FundHolding.customer_id == customer_id)
        )
        .where(condition)
        .order_by(Fund.created_at, Fund.id)
    )
    return [
        FundResponse(
            id=fund.id,
            name=fund.name,
            manager=fund.manager,
            type=fund.type,
            risk_level=fund.risk_level,
            is_above_profile=is_above_profile(fund, profile),
            is_on_sale=fund.is_on_sale,
            min_purchase=fund.min_purchase,
            nav=nav,
            nav_date=nav_date,
            year_return=round(nav / old_nav - 1, 4) if old_nav else None,
            position=describe_position(holding, nav),
        )
        for fund, holding, nav, nav_date, old_nav in rows
    ]


def describe_fund(customer_id: UUID, fund_id: UUID) -> FundResponse:
    funds = describe_funds(customer_id, Fund.id == fund_id)
    if not funds:
        raise NotFoundError(f"No fund {fund_id}")
    return funds[0]
