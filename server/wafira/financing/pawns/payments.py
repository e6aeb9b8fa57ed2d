"""Part-payment, redemption and renewal."""

from uuid import UUID

from wafira.clock import get_business_date, get_current_time
from wafira.context import get_config
from wafira.financing.errors import FinancingClosedError, PawnNotRenewableError
from wafira.financing.models import Pawn, PawnStatus
from wafira.financing.pawn_rules import (
    PAWN_TERM,
    RENEWAL_WINDOW,
    allocate_repayment,
    appraise_gold,
    get_first_sale_date,
    get_next_notice_date,
)
from wafira.financing.pawns.schemas import (
    PawnRenewalDetails,
    PawnRepaymentDetails,
    PawnRepaymentQuoteRequest,
)
from wafira.financing.pawns.service import (
    add_admin_fee_entries,
    calculate_debt,
    get_current_period_end,
    get_unpaid_pawn,
    repay_pawn,
)
from wafira.financing.settings import PawnSettings
from wafira.gold.holdings import move_gold
from wafira.gold.models import GoldBucket
from wafira.gold.prices import get_tradable_gold_price
from wafira.gold.trading import GOLD_QUOTE_LIFETIME
from wafira.ledger.models import TransactionType
from wafira.payments.errors import AmountAboveMaximumError, QuoteExpiredError
from wafira.payments.handlers import Payment, PaymentEffect, PaymentHandler
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse


def price_repayment(pawn: Pawn, amount: int) -> PawnRepaymentDetails:
    debt = calculate_debt(pawn)
    fee_part, principal_part = allocate_repayment(amount, debt.storage_fee)
    is_redemption = amount == debt.total and pawn.status is PawnStatus.ACTIVE
    return PawnRepaymentDetails(
        pawn_id=pawn.id,
        fee_part=fee_part,
        principal_part=principal_part,
        remaining_debt=debt.total - amount,
        returned_grams=pawn.grams if is_redemption else None,
    )


def quote_pawn_repayment(customer_id: UUID, request: PawnRepaymentQuoteRequest) -> QuoteResponse:
    pawn = get_unpaid_pawn(customer_id, request.pawn_id)
    total_debt = calculate_debt(pawn).total
    amount = request.amount or total_debt
    if amount > total_debt:
        raise AmountAboveMaximumError(amount, total_debt)
    return create_quote(
        customer_id,
        price_repayment(pawn, amount),
        counterparty=get_config().bank_name,
        payee_key=str(pawn.id),
        amount=amount,
    )


class PawnRepaymentHandler(PaymentHandler[PawnRepaymentDetails]):
    details_model = PawnRepaymentDetails
    transaction_type = TransactionType.FINANCING

    def apply_payment(self, payment: Payment[PawnRepaymentDetails]) -> PaymentEffect:
        details = payment.details
        pawn = get_unpaid_pawn(payment.customer_id, details.pawn_id)
        if price_repayment(pawn, payment.amount).model_dump() != details.model_dump():
            raise QuoteExpiredError(f"The debt of pawn {pawn.id} has changed")
        postings = repay_pawn(
            pawn, details.fee_part, details.principal_part, payment.transaction_id
        )
        if details.returned_grams:
            move_gold(
                pawn.customer_id, pawn.grams, GoldBucket.PLEDGED, GoldBucket.FREE, cause_id=pawn.id
            )
        if not details.remaining_debt:
            pawn.status = PawnStatus.REDEEMED if details.returned_grams else PawnStatus.SOLD
            pawn.next_notice_date = None
        return PaymentEffect(postings)


def price_renewal(pawn: Pawn, sell_per_gram: int) -> PawnRenewalDetails:
    """The new term starts where the current fee period ends, so no day is charged twice."""
    if pawn.status is not PawnStatus.ACTIVE:
        raise FinancingClosedError(f"Pawn {pawn.id} is {pawn.status}")
    renewable_from = pawn.due_date - RENEWAL_WINDOW
    if get_business_date() < renewable_from:
        raise PawnNotRenewableError(
            f"Pawn {pawn.id} is renewable from {renewable_from}", renewable_from=renewable_from
        )
    settings = PawnSettings.load_current()
    appraisal = appraise_gold(
        pawn.grams, sell_per_gram, settings.loan_to_value_rate, settings.storage_fee_rate
    )
    loan = min(pawn.principal, appraisal.max_loan)
    due_date = get_current_period_end(pawn) + PAWN_TERM
    return PawnRenewalDetails(
        pawn_id=pawn.id,
        grams=pawn.grams,
        price_per_gram=sell_per_gram,
        appraised_value=appraisal.value,
        fee_part=calculate_debt(pawn).storage_fee,
        principal_part=pawn.principal - loan,
        admin_fee=settings.admin_fee,
        loan=loan,
        storage_fee_rate=settings.storage_fee_rate,
        storage_fee=appraisal.storage_fee,
        due_date=due_date,
        first_sale_date=get_first_sale_date(due_date),
    )


def quote_pawn_renewal(customer_id: UUID, pawn_id: UUID) -> QuoteResponse:
    pawn = get_unpaid_pawn(customer_id, pawn_id)
    details = price_renewal(pawn, get_tradable_gold_price().sell_per_gram)
    return create_quote(
        customer_id,
        details,
        counterparty=get_config().bank_name,
        payee_key=None,
        amount=details.fee_part + details.principal_part,
        fee=details.admin_fee,
        expires_at=get_current_time() + GOLD_QUOTE_LIFETIME,
    )


class PawnRenewalHandler(PaymentHandler[PawnRenewalDetails]):
    details_model = PawnRenewalDetails
    transaction_type = TransactionType.FINANCING

    def apply_payment(self, payment: Payment[PawnRenewalDetails]) -> PaymentEffect:
        details = payment.details
        pawn = get_unpaid_pawn(payment.customer_id, details.pawn_id)
        if price_renewal(pawn, details.price_per_gram).model_dump() != details.model_dump():
            raise QuoteExpiredError(f"The renewal terms of pawn {pawn.id} have changed")
        postings = repay_pawn(
            pawn, details.fee_part, details.principal_part, payment.transaction_id
        )
        add_admin_fee_entries(pawn, details.admin_fee, payment.transaction_id)
        pawn.appraised_value = details.appraised_value
        pawn.storage_fee_rate = details.storage_fee_rate
        pawn.storage_fee = details.storage_fee
        pawn.due_date = details.due_date
        pawn.next_notice_date = get_next_notice_date(details.due_date, get_business_date())
        pawn.sale_notice_id = None
        return PaymentEffect(postings)
