"""Sukuk series, pool income and funds. Their names and figures are invented."""

from datetime import timedelta
from decimal import Decimal

import sqlalchemy as sa
from dateutil.relativedelta import relativedelta
from flask import Blueprint
from sqlalchemy.dialects.postgresql import insert

from dev.feature import DevFeature, PanelAction
from dev.invest_history import BOND_AGE_DAYS, seed_history
from dev.simulator.partners.market_data import list_published_navs
from wafira.bonds.models import BondSeries
from wafira.clock import get_business_date
from wafira.database import JsonObject, db
from wafira.deposits.models import PoolIncome
from wafira.deposits.profit import pay_deposit_profit_shares
from wafira.funds.models import Fund, FundNav, FundType

# Code, coupon, tenor in months, cap in units, and days from today to the offer's start.
SERIES = [
    ("SR024T3", "0.0615", 36, 5_000, -BOND_AGE_DAYS - 10),
    ("SR026T3", "0.063", 36, 5_000, -6),
    ("SR026T5", "0.0645", 60, 10_000, -6),
    ("SR027T3", "0.062", 36, 5_000, 45),
]
OFFER_DURATION = timedelta(days=20)
FUNDS = [
    ("MM01", "Kas Amanah Syariah", "Nusa Asset Management", FundType.MONEY_MARKET, 10_000),
    ("SK01", "Sukuk Mapan Syariah", "Nusa Asset Management", FundType.SUKUK, 100_000),
    ("MX01", "Berimbang Barakah", "Lentera Investama", FundType.MIXED, 100_000),
    ("EQ01", "Saham Tumbuh Syariah", "Lentera Investama", FundType.EQUITY, 100_000),
]
POOL_INCOMES = ["8.12", "7.94", "8.31", "8.05"]

blueprint = Blueprint("dev_invest", __name__)


def seed_series() -> None:
    for code, coupon_rate, tenor_months, max_units, start_offset in SERIES:
        offer_start = get_business_date() + timedelta(days=start_offset)
        series = BondSeries(
            code=code,
            name=f"Sukuk Ritel {code}",
            coupon_rate=Decimal(coupon_rate),
            tenor_months=tenor_months,
            unit=1_000_000,
            min_units=1,
            max_units=max_units,
            offer_start=offer_start,
            offer_end=offer_start + OFFER_DURATION,
        )
        if series.offer_end < get_business_date():
            series.allotment_rate = Decimal(1)
        db.session.add(series)


def seed_funds() -> None:
    first_date = get_business_date() - timedelta(days=380)
    for code, name, manager, fund_type, min_purchase in FUNDS:
        fund = Fund(
            code=code, name=name, manager=manager, type=fund_type, min_purchase=min_purchase
        )
        db.session.add(fund)
        db.session.flush()
        navs = list_published_navs(code, first_date)
        rows = sa.select(
            sa.literal(fund.id), sa.func.unnest(list(navs)), sa.func.unnest(list(navs.values()))
        )
        db.session.execute(sa.insert(FundNav).from_select(["fund_id", "nav_date", "nav"], rows))


def seed_pool_income() -> None:
    months = (get_business_date() + relativedelta(months=-age, day=1) for age in range(1, 15))
    rows = [
        {"month": month, "income_per_thousand": POOL_INCOMES[month.month % len(POOL_INCOMES)]}
        for month in months
    ]
    db.session.execute(insert(PoolIncome).on_conflict_do_nothing(), rows)


def seed_catalog() -> None:
    seed_series()
    seed_funds()
    seed_pool_income()


@blueprint.post("/deposits/pool-income")
def enter_pool_income() -> JsonObject:
    """Enter the missing months' pool income, as staff would, and pay what waited for it."""
    seed_pool_income()
    db.session.commit()
    pay_deposit_profit_shares()
    return {}


DEV_FEATURE = DevFeature(
    seed_catalog=seed_catalog,
    seed_history=seed_history,
    blueprint=blueprint,
    actions=[PanelAction("Enter deposit pool income", "/dev/deposits/pool-income")],
)
