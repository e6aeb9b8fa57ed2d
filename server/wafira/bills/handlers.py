from dataclasses import replace
from typing import TypeVar

from wafira.bills.catalog import get_enabled_biller
from wafira.bills.models import BillerCategory, BillPayment, OrderKind
from wafira.bills.pending import release_bills, reserve_bills
from wafira.bills.saved_numbers import deduct_from_known_bills
from wafira.bills.schemas import (
    BillerOrderDetails,
    BillPaymentDetails,
    ElectricityToken,
    WalletTopUpDetails,
)
from wafira.bills.service import is_inquiry_used
from wafira.database import db
from wafira.ledger.models import TransactionType
from wafira.ledger.posting import Posting
from wafira.partners import billers, billers_wallets
from wafira.partners.outcome import PartnerOutcome, PartnerStatus
from wafira.payments.errors import QuoteExpiredError
from wafira.payments.handlers import PartnerPaymentHandler, Payment, PaymentEffect

BILLER_SETTLEMENT = "settlement:billers"

# By the case of the biller's response code.
REFUSAL_REASONS = {"13": "amount_changed", "14": "already_paid", "19": "period_closed"}

OrderDetails = TypeVar("OrderDetails", bound=BillerOrderDetails)


def record_order(payment: Payment[OrderDetails]) -> PaymentEffect:
    """The quote expires with its inquiry, so the pipeline has already refused an expired one."""
    order = payment.details
    get_enabled_biller(order.biller.id)
    if is_inquiry_used(order.inquiry_id):
        raise QuoteExpiredError(f"Inquiry {order.inquiry_id} already has a payment")
    db.session.add(
        BillPayment(
            id=payment.transaction_id,
            customer_id=payment.customer_id,
            biller_id=order.biller.id,
            customer_number=order.customer_number,
            inquiry_id=order.inquiry_id,
        )
    )
    return PaymentEffect([Posting(BILLER_SETTLEMENT, payment.amount)])


def get_virtual_account(order: BillPaymentDetails) -> billers.VirtualAccount:
    return billers.VirtualAccount(order.biller.code, order.customer_number)


def to_partner_outcome(
    order: BillPaymentDetails, result: billers.BillPaymentResult
) -> PartnerOutcome:
    """A token purchase is complete only with its token; until then the status job asks again."""
    outcome = result.outcome
    if outcome.status is PartnerStatus.REFUSED:
        return replace(
            outcome,
            detail_changes={"refusal_reason": REFUSAL_REASONS.get(result.refusal_case or "")},
        )
    if (
        outcome.status is not PartnerStatus.SUCCEEDED
        or order.biller.category is not BillerCategory.ELECTRICITY_TOKEN
    ):
        return outcome
    if result.token is None:
        return PartnerOutcome(PartnerStatus.UNKNOWN)
    token = ElectricityToken(
        number=result.token.number,
        kwh=result.token.kwh,
        energy_amount=result.token.energy_amount.rupiah,
        tax_amount=result.token.tax_amount.rupiah,
    )
    return replace(outcome, detail_changes={"token": token})


class BillPaymentHandler(PartnerPaymentHandler[BillPaymentDetails]):
    details_model = BillPaymentDetails
    transaction_type = TransactionType.BILL

    def apply_payment(self, payment: Payment[BillPaymentDetails]) -> PaymentEffect:
        order = payment.details
        if order.biller.order_kind is OrderKind.BILLS:
            reserve_bills(
                payment.transaction_id,
                order.biller.id,
                order.customer_number,
                [item.id for item in order.items],
            )
        return record_order(payment)

    def send_payment(self, payment: Payment[BillPaymentDetails]) -> PartnerOutcome:
        order = payment.details
        result = billers.send_payment(
            get_virtual_account(order),
            str(order.inquiry_id),
            payment.reference,
            {item.id: item.amount for item in order.items},
        )
        return to_partner_outcome(order, result)

    def query_payment(self, payment: Payment[BillPaymentDetails]) -> PartnerOutcome:
        order = payment.details
        return to_partner_outcome(
            order, billers.query_payment(get_virtual_account(order), str(order.inquiry_id))
        )

    def complete_payment(self, payment: Payment[BillPaymentDetails]) -> None:
        release_bills(payment.transaction_id)
        deduct_from_known_bills(payment.customer_id, payment.details)

    def undo_payment(self, payment: Payment[BillPaymentDetails]) -> None:
        release_bills(payment.transaction_id)


class WalletTopUpHandler(PartnerPaymentHandler[WalletTopUpDetails]):
    details_model = WalletTopUpDetails
    transaction_type = TransactionType.TOPUP

    def apply_payment(self, payment: Payment[WalletTopUpDetails]) -> PaymentEffect:
        return record_order(payment)

    def send_payment(self, payment: Payment[WalletTopUpDetails]) -> PartnerOutcome:
        order = payment.details
        return billers_wallets.send_top_up(
            order.biller.code, order.customer_number, payment.reference, payment.amount
        )

    def query_payment(self, payment: Payment[WalletTopUpDetails]) -> PartnerOutcome:
        return billers_wallets.query_top_up(payment.reference)
