"""Accepting the final terms with the PIN, which signs the contract and disburses it."""

from uuid import UUID

from wafira.clock import get_current_time
from wafira.context import get_config
from wafira.customers.models import Customer
from wafira.customers.records import get_own_record
from wafira.database import db
from wafira.financing.applications.schemas import (
    DealerPaymentDetails,
    DownPaymentDetails,
    FinancingDisbursementDetails,
    PawnDisbursementDetails,
)
from wafira.financing.applications.service import price_order, store_terms
from wafira.financing.bank_accounts import FINANCING_RECEIVABLE, PAWN_RECEIVABLE
from wafira.financing.contracts.service import get_active_contract, open_contract, settle_contract
from wafira.financing.dealers import get_active_dealer
from wafira.financing.errors import ApplicationStatusError
from wafira.financing.models import (
    FinancingApplication,
    FinancingApplicationStatus,
    InstalmentContractStatus,
)
from wafira.financing.pawns.service import open_pawn
from wafira.financing.terms import ORDER_ADAPTER, FinancingTerms, PawnTerms, VehicleOrder
from wafira.financing.transitions import change_status
from wafira.gold.trading import GOLD_QUOTE_LIFETIME, GOLD_TRADING
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import Direction, TransactionType
from wafira.ledger.posting import INTERNAL_CLEARING, Posting, TransactionDraft
from wafira.payments.errors import QuoteExpiredError
from wafira.payments.handlers import Payment, PaymentEffect, PaymentHandler
from wafira.payments.limits import check_security_hold
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse


def get_acceptable_application(customer_id: UUID, application_id: UUID) -> FinancingApplication:
    application = get_own_record(FinancingApplication, customer_id, application_id)
    is_in_time = application.accept_by and get_current_time() < application.accept_by
    if application.status is not FinancingApplicationStatus.APPROVED or not is_in_time:
        raise ApplicationStatusError(f"Application {application_id} has no valid approval")
    check_security_hold(customer_id)
    return application


def price_final_terms(
    application: FinancingApplication, price_per_gram: int | None = None
) -> FinancingTerms:
    order = ORDER_ADAPTER.validate_python(application.order)
    return price_order(application.customer_id, order, is_final=True, price_per_gram=price_per_gram)


def quote_acceptance(customer_id: UUID, application_id: UUID) -> QuoteResponse:
    application = get_acceptable_application(customer_id, application_id)
    terms = price_final_terms(application)
    details: TransactionDetails
    if isinstance(terms, PawnTerms):
        details = PawnDisbursementDetails(application_id=application.id, terms=terms)
        amount, fee = terms.net_cash + terms.admin_fee, terms.admin_fee
    elif terms.down_payment:
        details = DownPaymentDetails(
            application_id=application.id,
            terms=terms,
            is_down_payment_raised=terms.down_payment > application.down_payment,
        )
        amount, fee = terms.down_payment, 0
    else:
        details = FinancingDisbursementDetails(application_id=application.id, terms=terms)
        amount, fee = terms.principal, 0
    return create_quote(
        customer_id,
        details,
        counterparty=get_config().bank_name,
        payee_key=None,
        amount=amount,
        fee=fee,
        expires_at=get_current_time() + GOLD_QUOTE_LIFETIME if terms.grams else None,
    )


def sign_application(
    customer_id: UUID, application_id: UUID, terms: FinancingTerms
) -> FinancingApplication:
    """The quoted gold price holds; everything else must still be as quoted."""
    application = get_acceptable_application(customer_id, application_id)
    if price_final_terms(application, terms.price_per_gram) != terms:
        raise QuoteExpiredError(f"The terms of application {application_id} have changed")
    store_terms(application, terms)
    change_status(application, FinancingApplicationStatus.DISBURSED)
    return application


def create_dealer_payment(
    payment: Payment[DownPaymentDetails], dealer_id: UUID
) -> TransactionDraft:
    account = get_active_dealer(dealer_id).account
    price = payment.details.terms.price
    return TransactionDraft(
        customer_id=account.customer_id,
        account_id=account.id,
        type=TransactionType.FINANCING,
        direction=Direction.CREDIT,
        amount=price,
        counterparty=get_config().bank_name,
        details=DealerPaymentDetails(
            buyer_name=db.session.get_one(Customer, payment.customer_id).full_name
        ),
        postings=[Posting(INTERNAL_CLEARING, -price)],
        related_transaction_id=payment.transaction_id,
    )


class DownPaymentHandler(PaymentHandler[DownPaymentDetails]):
    """The down payment and the bank's part together buy the gold or pay the dealer."""

    details_model = DownPaymentDetails
    transaction_type = TransactionType.FINANCING

    def apply_payment(self, payment: Payment[DownPaymentDetails]) -> PaymentEffect:
        terms = payment.details.terms
        application = sign_application(payment.customer_id, payment.details.application_id, terms)
        open_contract(application, terms)
        receivable = Posting(FINANCING_RECEIVABLE, -terms.principal)
        order = ORDER_ADAPTER.validate_python(application.order)
        if isinstance(order, VehicleOrder) and order.dealer_id:
            return PaymentEffect(
                [receivable, Posting(INTERNAL_CLEARING, terms.price)],
                [create_dealer_payment(payment, order.dealer_id)],
            )
        return PaymentEffect([receivable, Posting(GOLD_TRADING, terms.price)])


class FinancingDisbursementHandler(PaymentHandler[FinancingDisbursementDetails]):
    details_model = FinancingDisbursementDetails
    transaction_type = TransactionType.FINANCING
    direction = Direction.CREDIT

    def apply_payment(self, payment: Payment[FinancingDisbursementDetails]) -> PaymentEffect:
        terms = payment.details.terms
        application = sign_application(payment.customer_id, payment.details.application_id, terms)
        open_contract(application, terms)
        return PaymentEffect([Posting(FINANCING_RECEIVABLE, -terms.principal)])


class PawnDisbursementHandler(PaymentHandler[PawnDisbursementDetails]):
    """For a plan, one transaction settles it, pledges its gold and pays out the rest."""

    details_model = PawnDisbursementDetails
    transaction_type = TransactionType.FINANCING
    direction = Direction.CREDIT

    def apply_payment(self, payment: Payment[PawnDisbursementDetails]) -> PaymentEffect:
        terms = payment.details.terms
        application = sign_application(payment.customer_id, payment.details.application_id, terms)
        postings = [Posting(PAWN_RECEIVABLE, -terms.loan)]
        if application.collateral_ref:
            plan = get_active_contract(payment.customer_id, application.collateral_ref)
            postings += settle_contract(
                plan, InstalmentContractStatus.PAWNED, payment.transaction_id
            )
        open_pawn(application, terms, payment.account_id, payment.transaction_id)
        return PaymentEffect(postings)
