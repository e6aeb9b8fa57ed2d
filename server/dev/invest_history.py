"""The main login's investments, bought and paid out at past dates."""

from datetime import timedelta
from decimal import Decimal
from typing import Any

import sqlalchemy as sa

from dev.customers import SampleCustomer
from dev.features.gold import calculate_sample_price
from dev.payments import pay_sample_quote, rewind_clock
from dev.simulator.partners.market_data import calculate_nav
from wafira.bonds.jobs import allot_bond_orders, pay_bond_coupons
from wafira.bonds.models import BondOrder, BondSeries
from wafira.bonds.orders import quote_bond_order
from wafira.clock import get_business_date, get_current_time, to_business_date
from wafira.context import get_config
from wafira.database import db
from wafira.deposits.lifecycle import advance_deposits
from wafira.deposits.models import Deposit
from wafira.deposits.orders import quote_deposit_placement
from wafira.deposits.profit import pay_deposit_profit_shares
from wafira.deposits.schemas import DepositQuoteRequest
from wafira.funds.catalog import store_risk_profile
from wafira.funds.models import Fund, FundOrder
from wafira.funds.orders import quote_fund_purchase
from wafira.funds.schemas import FundQuoteRequest
from wafira.funds.settlement import settle_fund_orders
from wafira.gold.models import GoldMovement
from wafira.gold.schemas import GoldPurchaseDetails
from wafira.notifications.models import Notification
from wafira.payments.quotes import create_quote
from wafira.portfolio.models import PortfolioSnapshot

# By age in days.
GOLD_PURCHASES = {380: "1", 310: "0.5", 255: "0.5", 160: "0.5", 65: "0.5", 18: "0.25"}
FUND_PURCHASES = {340: ("MM01", 1_000_000), 130: ("MX01", 1_500_000), 40: ("MX01", 500_000)}
BOND_AGE_DAYS = 210
DEPOSIT_AGE_DAYS = 100


def buy_gold(customer: SampleCustomer, age_days: int, grams: Decimal) -> None:
    sell_per_gram = calculate_sample_price(age_days)
    details = GoldPurchaseDetails(
        grams=grams, buy_per_gram=sell_per_gram * 105 // 100, sell_per_gram=sell_per_gram
    )
    quote = create_quote(
        customer.customer_id,
        details,
        counterparty=get_config().bank_name,
        payee_key=None,
        amount=int(grams * details.buy_per_gram),
    )
    pay_sample_quote(customer, quote)


def buy_funds(customer: SampleCustomer) -> None:
    store_risk_profile(customer.customer_id, [1, 1, 1, 1])
    for age_days, (code, amount) in FUND_PURCHASES.items():
        fund_id = db.session.scalars(sa.select(Fund.id).filter_by(code=code)).one()
        with rewind_clock(timedelta(days=age_days)):
            request = FundQuoteRequest(fund_id=fund_id, amount=amount)
            pay_sample_quote(customer, quote_fund_purchase(customer.customer_id, request))
            settle_fund_orders()


def run_payout_jobs_on_due_dates(due_date_column: sa.SQLColumnExpression[Any]) -> None:
    today = get_business_date()
    while (due_date := db.session.scalars(sa.select(sa.func.min(due_date_column))).one()) <= today:
        with rewind_clock(today - due_date):
            pay_bond_coupons()
            advance_deposits()
            pay_deposit_profit_shares()


def buy_bond(customer: SampleCustomer) -> None:
    series_id = db.session.scalars(sa.select(BondSeries.id).order_by(BondSeries.offer_end)).first()
    assert series_id
    with rewind_clock(timedelta(days=BOND_AGE_DAYS)):
        pay_sample_quote(customer, quote_bond_order(customer.customer_id, series_id, 5))
        allot_bond_orders()
    run_payout_jobs_on_due_dates(BondOrder.next_coupon_date)


def place_deposit(customer: SampleCustomer) -> None:
    with rewind_clock(timedelta(days=DEPOSIT_AGE_DAYS)):
        request = DepositQuoteRequest(amount=5_000_000, tenor_months=6, rollover=True)
        pay_sample_quote(customer, quote_deposit_placement(customer.customer_id, request))
    run_payout_jobs_on_due_dates(Deposit.next_profit_date)


def seed_snapshots(customer: SampleCustomer) -> None:
    owner, today = {"customer_id": customer.customer_id}, get_business_date()
    purchases = db.session.scalars(sa.select(GoldMovement).filter_by(**owner, source=None)).all()
    orders = db.session.scalars(sa.select(FundOrder).filter_by(**owner)).all()

    def calculate_value(age_days: int) -> int:
        day = today - timedelta(days=age_days)
        grams = sum(item.grams for item in purchases if to_business_date(item.created_at) <= day)
        funds = sum(
            (order.units or 0) * calculate_nav(order.fund.code, day)
            for order in orders
            if order.trade_date <= day
        )
        principals = 5_000_000 * ((age_days <= BOND_AGE_DAYS) + (age_days <= DEPOSIT_AGE_DAYS))
        return int(grams * calculate_sample_price(age_days) + funds + principals)

    db.session.execute(
        sa.insert(PortfolioSnapshot),
        [
            {**owner, "snapshot_date": today - timedelta(days=age), "value": calculate_value(age)}
            for age in range(1, max(GOLD_PURCHASES) + 1)
        ],
    )


def seed_history(customer: SampleCustomer) -> None:
    earlier_ids = db.session.scalars(sa.select(Notification.id)).all()
    for age_days, grams in GOLD_PURCHASES.items():
        with rewind_clock(timedelta(days=age_days)):
            buy_gold(customer, age_days, Decimal(grams))
    buy_funds(customer)
    buy_bond(customer)
    place_deposit(customer)
    seed_snapshots(customer)
    db.session.execute(
        sa.update(Notification)
        .where(Notification.id.not_in(earlier_ids))
        .values(read_at=get_current_time())
    )
