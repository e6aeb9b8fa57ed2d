"""What a customer's holdings are worth now."""

from datetime import date
from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa
from pydantic import Field

from wafira.api.schemas import ApiModel
from wafira.bonds.models import IS_ORDER_OUTSTANDING, BondOrder
from wafira.clock import get_business_date
from wafira.database import db
from wafira.deposits.models import Deposit, DepositStatus
from wafira.funds.models import FundHolding
from wafira.funds.navs import select_last_nav
from wafira.gold.holdings import calculate_holding_value, get_gold_holding
from wafira.money import round_proceeds

IS_FUND_HELD = (FundHolding.units > 0) | (FundHolding.processing_amount > 0)


class ProductValuation(ApiModel):
    value: int
    cost: int
    gain: int = Field(description="Value less cost, plus the income that the holdings have paid")


class GoldValuation(ProductValuation):
    grams: Decimal


class DepositValuation(ProductValuation):
    next_maturity_date: date | None


class FundValuation(ProductValuation):
    fund_count: int


class HoldingsValuation(ApiModel):
    gold: GoldValuation
    bonds: ProductValuation
    deposits: DepositValuation
    funds: FundValuation

    @property
    def total(self) -> ProductValuation:
        products = [self.gold, self.bonds, self.deposits, self.funds]
        return ProductValuation(
            value=sum(product.value for product in products),
            cost=sum(product.cost for product in products),
            gain=sum(product.gain for product in products),
        )


def value_gold(customer_id: UUID) -> GoldValuation:
    holding = get_gold_holding(customer_id)
    value = calculate_holding_value(holding)
    return GoldValuation(
        value=value, cost=holding.cost, gain=value - holding.cost, grams=holding.grams
    )


def value_bonds(customer_id: UUID) -> ProductValuation:
    orders = db.session.scalars(
        sa.select(BondOrder).where(BondOrder.customer_id == customer_id, IS_ORDER_OUTSTANDING)
    ).all()
    principal = sum(order.principal for order in orders)
    return ProductValuation(
        value=principal, cost=principal, gain=sum(order.coupons_received for order in orders)
    )


def value_deposits(customer_id: UUID) -> DepositValuation:
    deposits = db.session.scalars(
        sa.select(Deposit).filter_by(customer_id=customer_id, status=DepositStatus.ACTIVE)
    ).all()
    principal = sum(deposit.principal for deposit in deposits)
    return DepositValuation(
        value=principal,
        cost=principal,
        gain=sum(deposit.profit_received for deposit in deposits),
        next_maturity_date=min((deposit.maturity_date for deposit in deposits), default=None),
    )


def value_funds(customer_id: UUID) -> FundValuation:
    latest_nav = select_last_nav(FundHolding.fund_id, get_business_date()).scalar_subquery()
    rows = db.session.execute(
        sa.select(FundHolding, latest_nav).where(
            FundHolding.customer_id == customer_id, IS_FUND_HELD
        )
    ).all()
    value = sum(
        round_proceeds(holding.units * nav) + holding.processing_amount for holding, nav in rows
    )
    cost = sum(holding.cost + holding.processing_amount for holding, _ in rows)
    return FundValuation(value=value, cost=cost, gain=value - cost, fund_count=len(rows))


def value_holdings(customer_id: UUID) -> HoldingsValuation:
    """Value gold (pledged grams too) at the sell price, sukuk at par and funds at the latest NAV.

    `deposits.value` is the same money as the balances of the accounts of type `deposit`.
    """
    return HoldingsValuation(
        gold=value_gold(customer_id),
        bonds=value_bonds(customer_id),
        deposits=value_deposits(customer_id),
        funds=value_funds(customer_id),
    )
