"""Completing orders at the first NAV on or after their trade date, which covers holidays."""

from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.customers.records import lock_record
from wafira.database import db
from wafira.funds.models import FundHolding, FundNav, FundOrder, FundOrderSide
from wafira.funds.orders import FUND_SETTLEMENT, calculate_units
from wafira.funds.schemas import FundRedemptionDetails
from wafira.investing.payouts import record_payout
from wafira.jobs import process_rows
from wafira.ledger.posting import Posting
from wafira.live.events import publish_change
from wafira.money import format_rupiah, round_proceeds
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink, notify_customer


def settle_purchase(order: FundOrder, holding: FundHolding, nav: Decimal) -> None:
    assert order.amount
    order.units = calculate_units(order.amount, nav)
    holding.units += order.units
    holding.cost += order.amount
    holding.processing_amount -= order.amount
    amount, name = format_rupiah(order.amount), order.fund.name
    notify_customer(
        order.customer_id,
        NotificationCategory.TRANSACTION,
        title=LocalizedText(en="Fund purchase complete", id="Pembelian reksa dana selesai"),
        body=LocalizedText(
            en=f"Your units of {name} for {amount} are now in your portfolio.",
            id=f"Unit {name} senilai {amount} sudah masuk ke portofolio Anda.",
        ),
        link=AppLink(screen="Fund", params={"fundId": str(order.fund_id)}),
    )


def settle_redemption(order: FundOrder, holding: FundHolding, nav: Decimal) -> None:
    assert order.units
    order.amount = round_proceeds(order.units * nav)
    holding.cost = round_proceeds(holding.cost * (holding.units - order.units) / holding.units)
    holding.units -= order.units
    holding.redeeming_units -= order.units
    order.transaction_id = record_payout(
        order.customer_id,
        holding.account_id,
        FundRedemptionDetails(units=order.units, nav=nav, trade_date=order.trade_date),
        [Posting(FUND_SETTLEMENT, -order.amount)],
        counterparty=order.fund.name,
        title=LocalizedText(en="Fund redemption paid", id="Penjualan reksa dana selesai"),
    )


def settle_fund_order(order_id: UUID) -> None:
    order = lock_record(FundOrder, order_id)
    if order.nav is not None:
        return
    nav = db.session.scalars(
        sa.select(FundNav)
        .where(FundNav.fund_id == order.fund_id, FundNav.nav_date >= order.trade_date)
        .order_by(FundNav.nav_date)
        .limit(1)
    ).one()
    holding = db.session.get_one(FundHolding, (order.customer_id, order.fund_id))
    order.nav, order.trade_date = nav.nav, nav.nav_date
    settle = settle_purchase if order.side is FundOrderSide.PURCHASE else settle_redemption
    settle(order, holding, nav.nav)
    publish_change(order.customer_id, "/")


def settle_fund_orders() -> None:
    is_nav_known = sa.exists().where(
        FundNav.fund_id == FundOrder.fund_id, FundNav.nav_date >= FundOrder.trade_date
    )
    process_rows(FundOrder.id, FundOrder.nav.is_(None) & is_nav_known, settle_fund_order)
