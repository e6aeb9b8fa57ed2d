"""Placing and cancelling an order inside the offer window."""

from uuid import UUID

import sqlalchemy as sa

from wafira.bonds.errors import (
    BondOfferNotOpenError,
    BondOrderNotCancellableError,
    BondUnitsAboveCapError,
    BondUnitsBelowMinimumError,
)
from wafira.bonds.models import (
    IS_ORDER_OUTSTANDING,
    BondOfferStatus,
    BondOrder,
    BondOrderStatus,
    BondSeries,
)
from wafira.bonds.schemas import BondCancellationDetails, BondOrderDetails, BondTerms
from wafira.customers.records import get_own_record
from wafira.database import db
from wafira.errors import NotFoundError
from wafira.ledger.models import Direction, TransactionType
from wafira.ledger.posting import Posting
from wafira.payments.errors import QuoteExpiredError
from wafira.payments.handlers import Payment, PaymentEffect, PaymentHandler
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse

SUKUK_SETTLEMENT = "settlement:sukuk"


def get_series(series_id: UUID) -> BondSeries:
    series = db.session.get(BondSeries, series_id)
    if series is None:
        raise NotFoundError(f"No bond series {series_id}")
    return series


def check_order(customer_id: UUID, series: BondSeries, units: int) -> None:
    if series.status is not BondOfferStatus.OPEN:
        raise BondOfferNotOpenError(
            f"The offer of {series.code} is {series.status}",
            offer_start=series.offer_start,
            offer_end=series.offer_end,
        )
    if units < series.min_units:
        raise BondUnitsBelowMinimumError(
            f"units {units} is below {series.min_units}", min_units=series.min_units
        )
    ordered_units = db.session.scalar(
        sa.select(sa.func.sum(BondOrder.units)).where(
            BondOrder.customer_id == customer_id,
            BondOrder.series_code == series.code,
            IS_ORDER_OUTSTANDING,
        )
    )
    remaining_units = series.max_units - int(ordered_units or 0)
    if units > remaining_units:
        raise BondUnitsAboveCapError(
            f"units {units} exceeds the remaining {remaining_units}",
            remaining_units=remaining_units,
        )


def quote_bond_order(customer_id: UUID, series_id: UUID, units: int) -> QuoteResponse:
    series = get_series(series_id)
    check_order(customer_id, series, units)
    details = BondOrderDetails(
        series_id=series.id,
        series=BondTerms.model_validate(series),
        units=units,
        coupon=series.calculate_coupon(units),
    )
    return create_quote(
        customer_id,
        details,
        counterparty=series.code,
        payee_key=series.code,
        amount=units * series.unit,
    )


def get_cancellable_order(customer_id: UUID, order_id: UUID) -> BondOrder:
    order = get_own_record(BondOrder, customer_id, order_id)
    if not order.is_cancellable:
        raise BondOrderNotCancellableError(
            f"Order {order_id} is {order.status}, and its offer is {order.series.status}"
        )
    return order


def quote_bond_cancellation(customer_id: UUID, order_id: UUID) -> QuoteResponse:
    order = get_cancellable_order(customer_id, order_id)
    details = BondCancellationDetails(
        order_id=order.id, series_code=order.series_code, units=order.units
    )
    return create_quote(
        customer_id, details, counterparty=order.series_code, payee_key=None, amount=order.principal
    )


class BondOrderHandler(PaymentHandler[BondOrderDetails]):
    details_model = BondOrderDetails
    transaction_type = TransactionType.INVEST

    def apply_payment(self, payment: Payment[BondOrderDetails]) -> PaymentEffect:
        details = payment.details
        # The shared lock holds off an edit of the series until this order is visible to it.
        series = db.session.get_one(BondSeries, details.series_id, with_for_update={"read": True})
        if BondTerms.model_validate(series) != details.series:
            raise QuoteExpiredError(f"The terms of {series.code} changed after the quote")
        check_order(payment.customer_id, series, details.units)
        db.session.add(
            BondOrder(
                customer_id=payment.customer_id,
                account_id=payment.account_id,
                series_code=series.code,
                units=details.units,
            )
        )
        return PaymentEffect([Posting(SUKUK_SETTLEMENT, payment.amount)])


class BondCancellationHandler(PaymentHandler[BondCancellationDetails]):
    details_model = BondCancellationDetails
    transaction_type = TransactionType.INVEST
    direction = Direction.CREDIT

    def apply_payment(self, payment: Payment[BondCancellationDetails]) -> PaymentEffect:
        order = get_cancellable_order(payment.customer_id, payment.details.order_id)
        order.status = BondOrderStatus.CANCELLED
        return PaymentEffect([Posting(SUKUK_SETTLEMENT, -payment.amount)])
