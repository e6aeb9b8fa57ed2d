"""Placing purchases and redemptions, whose NAV is not known yet."""

from decimal import ROUND_DOWN, Decimal
from uuid import UUID, uuid4

import sqlalchemy as sa

from wafira.auth.pin import keep_pin_reset_on_refusal, verify_pin
from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.funds.catalog import describe_fund, find_risk_level
from wafira.funds.errors import (
    FundNotOnSaleError,
    FundTradeDateChangedError,
    InsufficientFundUnitsError,
    RiskProfileRequiredError,
)
from wafira.funds.models import UNIT_STEP, Fund, FundHolding, FundOrder, FundOrderSide
from wafira.funds.navs import get_trade_date
from wafira.funds.schemas import (
    FundPurchaseDetails,
    FundQuoteRequest,
    FundRedemptionEstimate,
    FundRedemptionRequest,
)
from wafira.ledger.accounts import check_account_active, get_account
from wafira.ledger.models import TransactionType
from wafira.ledger.posting import Posting
from wafira.money import round_proceeds
from wafira.payments.errors import (
    AmountBelowMinimumError,
    IdempotencyKeyReusedError,
    QuoteExpiredError,
)
from wafira.payments.handlers import Payment, PaymentEffect, PaymentHandler
from wafira.payments.limits import check_security_hold
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse

FUND_SETTLEMENT = "settlement:funds"


def calculate_units(amount: int, nav: Decimal) -> Decimal:
    return (amount / nav).quantize(UNIT_STEP, ROUND_DOWN)


def quote_fund_purchase(customer_id: UUID, request: FundQuoteRequest) -> QuoteResponse:
    fund = describe_fund(customer_id, request.fund_id)
    if find_risk_level(customer_id) is None:
        raise RiskProfileRequiredError("The risk questionnaire comes before a purchase")
    if not fund.is_on_sale:
        raise FundNotOnSaleError(f"Fund {fund.id} is not on sale")
    if request.amount < fund.min_purchase:
        raise AmountBelowMinimumError(request.amount, fund.min_purchase)
    details = FundPurchaseDetails(
        fund_id=fund.id,
        manager=fund.manager,
        trade_date=get_trade_date(),
        risk_level=fund.risk_level,
        is_above_profile=fund.is_above_profile,
    )
    return create_quote(
        customer_id, details, counterparty=fund.name, payee_key=str(fund.id), amount=request.amount
    )


class FundPurchaseHandler(PaymentHandler[FundPurchaseDetails]):
    details_model = FundPurchaseDetails
    transaction_type = TransactionType.INVEST

    def apply_payment(self, payment: Payment[FundPurchaseDetails]) -> PaymentEffect:
        details = payment.details
        if details.trade_date != get_trade_date():
            raise QuoteExpiredError("The cut-off passed after the quote")
        if not db.session.get_one(Fund, details.fund_id).is_on_sale:
            raise FundNotOnSaleError(f"Fund {details.fund_id} is not on sale")
        holding = db.session.get(
            FundHolding, (payment.customer_id, details.fund_id)
        ) or FundHolding(
            customer_id=payment.customer_id, fund_id=details.fund_id, processing_amount=0
        )
        holding.account_id = payment.account_id
        holding.processing_amount += payment.amount
        order = FundOrder(
            customer_id=payment.customer_id,
            fund_id=details.fund_id,
            side=FundOrderSide.PURCHASE,
            trade_date=details.trade_date,
            amount=payment.amount,
            transaction_id=payment.transaction_id,
        )
        db.session.add_all([holding, order])
        return PaymentEffect([Posting(FUND_SETTLEMENT, payment.amount)])


def estimate_redemption(
    customer_id: UUID, fund_id: UUID, amount: int | None
) -> FundRedemptionEstimate:
    fund = describe_fund(customer_id, fund_id)
    check_security_hold(customer_id)
    position = fund.position
    if position is None or not position.free_units or (amount or 0) > position.free_value:
        raise InsufficientFundUnitsError(f"amount {amount} exceeds the value of the free units")
    if amount is None or amount == position.free_value:
        units = position.free_units
    else:
        units = max(calculate_units(amount, fund.nav), UNIT_STEP)
    return FundRedemptionEstimate(
        units=units,
        estimated_amount=round_proceeds(units * fund.nav),
        nav=fund.nav,
        trade_date=get_trade_date(),
        request_key=uuid4(),
    )


def add_redemption(customer_id: UUID, fund_id: UUID, request: FundRedemptionRequest) -> FundOrder:
    holding = db.session.get(FundHolding, (customer_id, fund_id))
    if holding is None or request.units > holding.free_units:
        raise InsufficientFundUnitsError(f"units {request.units} exceeds the free units")
    if request.trade_date != get_trade_date():
        raise FundTradeDateChangedError(f"tradeDate {request.trade_date} is not the current one")
    check_security_hold(customer_id)
    check_account_active(get_account(customer_id, holding.account_id).status)
    holding.redeeming_units += request.units
    order = FundOrder(
        customer_id=customer_id,
        fund_id=fund_id,
        side=FundOrderSide.REDEMPTION,
        trade_date=request.trade_date,
        units=request.units,
        request_key=request.request_key,
    )
    db.session.add(order)
    db.session.flush()
    return order


def redeem_units(customer_id: UUID, fund_id: UUID, request: FundRedemptionRequest) -> FundOrder:
    """A redemption has no price yet, so it takes the PIN itself instead of paying a quote."""
    customer = lock_customer(customer_id)
    stored_order = db.session.scalar(
        sa.select(FundOrder).filter_by(customer_id=customer_id, request_key=request.request_key)
    )
    if stored_order:
        if (stored_order.fund_id, stored_order.units) != (fund_id, request.units):
            raise IdempotencyKeyReusedError("requestKey was used for another redemption")
        return stored_order
    verify_pin(customer, request.pin)
    with keep_pin_reset_on_refusal(customer):
        return add_redemption(customer_id, fund_id, request)
