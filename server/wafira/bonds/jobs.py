"""Allotment, coupons and the principal at maturity."""

import math
from typing import Literal
from uuid import UUID

from wafira.api.schemas import LocalizedText
from wafira.bonds.models import BondCouponPayment, BondOrder, BondOrderStatus, BondSeries
from wafira.bonds.orders import SUKUK_SETTLEMENT
from wafira.bonds.schemas import BondCouponDetails, BondRepaymentDetails
from wafira.clock import get_business_date
from wafira.customers.records import lock_record
from wafira.database import db
from wafira.investing.income import create_income_postings
from wafira.investing.payouts import record_payout
from wafira.jobs import process_rows
from wafira.ledger.posting import Posting
from wafira.live.events import publish_change
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink, notify_customer


def repay_units(order: BondOrder, units: int, reason: Literal["not_allotted", "matured"]) -> None:
    code = order.series_code
    titles = {
        "not_allotted": LocalizedText(
            en=f"{code}: refund for units not allotted", id=f"{code}: dana unit yang tidak terjatah"
        ),
        "matured": LocalizedText(en=f"{code} has matured", id=f"{code} telah jatuh tempo"),
    }
    record_payout(
        order.customer_id,
        order.account_id,
        BondRepaymentDetails(series_code=code, units=units, reason=reason),
        [Posting(SUKUK_SETTLEMENT, -units * order.series.unit)],
        counterparty=code,
        title=titles[reason],
    )


def notify_allotment(order: BondOrder) -> None:
    code, principal, coupon = (
        order.series_code,
        format_rupiah(order.principal),
        format_rupiah(order.coupon.net),
    )
    notify_customer(
        order.customer_id,
        NotificationCategory.TRANSACTION,
        title=LocalizedText(en=f"{code} allotted", id=f"Penjatahan {code} selesai"),
        body=LocalizedText(
            en=f"You hold {principal}, which pays {coupon} a month after tax.",
            id=f"Anda memiliki {principal}, dengan imbalan {coupon} per bulan setelah pajak.",
        ),
        link=AppLink(screen="BondOrder", params={"orderId": str(order.id)}),
    )
    publish_change(order.customer_id, "/bonds")


def allot_bond_order(order_id: UUID) -> None:
    order = lock_record(BondOrder, order_id)
    if order.status is not BondOrderStatus.ORDERED or order.series.allotment_rate is None:
        return
    order.allotted_units = math.floor(order.units * order.series.allotment_rate)
    if order.allotted_units:
        order.status = BondOrderStatus.ALLOTTED
        order.next_coupon_date = order.series.first_coupon_date
        notify_allotment(order)
    else:
        order.status = BondOrderStatus.CANCELLED
    if refunded_units := order.units - order.allotted_units:
        repay_units(order, refunded_units, "not_allotted")


def allot_bond_orders() -> None:
    is_series_allotted = BondOrder.series.has(BondSeries.allotment_rate.is_not(None))
    is_ordered = BondOrder.status == BondOrderStatus.ORDERED
    process_rows(BondOrder.id, is_ordered & is_series_allotted, allot_bond_order)


def pay_coupon(order: BondOrder, number: int) -> None:
    code = order.series_code
    transaction_id = record_payout(
        order.customer_id,
        order.account_id,
        BondCouponDetails(
            series_code=code,
            number=number,
            due_date=order.series.calculate_coupon_date(number),
            coupon=order.coupon,
        ),
        create_income_postings(SUKUK_SETTLEMENT, order.coupon),
        counterparty=code,
        title=LocalizedText(en=f"{code} coupon paid", id=f"Imbalan {code} dibayarkan"),
    )
    db.session.add(
        BondCouponPayment(order_id=order.id, number=number, transaction_id=transaction_id)
    )


def pay_due_coupons(order_id: UUID) -> None:
    order = lock_record(BondOrder, order_id)
    while order.next_coupon_date and order.next_coupon_date <= get_business_date():
        order.paid_coupon_count += 1
        pay_coupon(order, order.paid_coupon_count)
        if order.paid_coupon_count < order.series.tenor_months:
            order.next_coupon_date = order.series.calculate_coupon_date(order.paid_coupon_count + 1)
        else:
            order.next_coupon_date = None
            order.status = BondOrderStatus.MATURED
            repay_units(order, order.effective_units, "matured")


def pay_bond_coupons() -> None:
    process_rows(
        BondOrder.id,
        BondOrder.next_coupon_date <= get_business_date(),
        pay_due_coupons,
        due_column=BondOrder.next_coupon_date,
    )
