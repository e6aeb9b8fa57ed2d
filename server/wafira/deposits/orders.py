"""What a customer does with a deposit: place it, change its rollover, withdraw it early."""

from uuid import UUID

from dateutil.relativedelta import relativedelta

from wafira.clock import get_business_date
from wafira.context import get_config
from wafira.customers.records import get_own_record
from wafira.database import db
from wafira.deposits.lifecycle import advance_deposit, close_deposit, draft_principal_move
from wafira.deposits.models import Deposit, DepositStatus
from wafira.deposits.profit import estimate_profit
from wafira.deposits.schemas import (
    DepositPlacementDetails,
    DepositQuoteRequest,
    DepositTerms,
    DepositWithdrawalDetails,
)
from wafira.deposits.settings import DepositSettings
from wafira.errors import ApiError
from wafira.ledger.accounts import check_account_active, get_account, open_account
from wafira.ledger.models import AccountType, Direction, TransactionType
from wafira.ledger.posting import INTERNAL_CLEARING, Posting
from wafira.payments.errors import AmountBelowMinimumError, QuoteExpiredError
from wafira.payments.handlers import Payment, PaymentEffect, PaymentHandler
from wafira.payments.limits import check_security_hold
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse


class DepositEndedError(ApiError):
    code = "DEPOSIT_ENDED"
    status = 409


def lock_active_deposit(customer_id: UUID, deposit_id: UUID) -> Deposit:
    """Complete the ended months first, so that a late job costs the customer no profit share."""
    deposit = get_own_record(Deposit, customer_id, deposit_id)
    advance_deposit(deposit.id)
    if deposit.status is not DepositStatus.ACTIVE:
        raise DepositEndedError(f"Deposit {deposit_id} is {deposit.status}")
    return deposit


def describe_terms(principal: int, tenor_months: int) -> DepositTerms:
    ratio = DepositSettings.load_current().ratios_by_tenor[tenor_months]
    return DepositTerms(
        tenor_months=tenor_months,
        ratio=ratio,
        maturity_date=get_business_date() + relativedelta(months=tenor_months),
        estimate=estimate_profit(principal, ratio),
    )


def quote_deposit_placement(customer_id: UUID, request: DepositQuoteRequest) -> QuoteResponse:
    min_principal = DepositSettings.load_current().min_principal
    if request.amount < min_principal:
        raise AmountBelowMinimumError(request.amount, min_principal)
    details = DepositPlacementDetails(
        terms=describe_terms(request.amount, request.tenor_months), rollover=request.rollover
    )
    return create_quote(
        customer_id,
        details,
        counterparty=get_config().bank_name,
        payee_key=str(request.tenor_months),
        amount=request.amount,
    )


def quote_deposit_withdrawal(customer_id: UUID, deposit_id: UUID) -> QuoteResponse:
    deposit = lock_active_deposit(customer_id, deposit_id)
    check_security_hold(customer_id)
    estimate = estimate_profit(deposit.principal, deposit.ratio)
    details = DepositWithdrawalDetails(
        deposit_id=deposit.id,
        maturity_date=deposit.maturity_date,
        forfeited_profit_date=deposit.calculate_anniversary(deposit.elapsed_month_count + 1),
        forfeited_profit=estimate.monthly_profit.net if estimate else None,
    )
    return create_quote(
        customer_id,
        details,
        counterparty=get_config().bank_name,
        payee_key=None,
        amount=deposit.principal,
    )


class DepositPlacementHandler(PaymentHandler[DepositPlacementDetails]):
    details_model = DepositPlacementDetails
    transaction_type = TransactionType.INVEST

    def apply_payment(self, payment: Payment[DepositPlacementDetails]) -> PaymentEffect:
        terms, today = payment.details.terms, get_business_date()
        if today + relativedelta(months=terms.tenor_months) != terms.maturity_date:
            raise QuoteExpiredError("The business date changed after the quote")
        deposit = Deposit(
            customer_id=payment.customer_id,
            account_id=open_account(payment.customer_id, AccountType.DEPOSIT).id,
            payout_account_id=payment.account_id,
            principal=payment.amount,
            tenor_months=terms.tenor_months,
            ratio=terms.ratio,
            placement_date=today,
            start_date=today,
            maturity_date=terms.maturity_date,
            rollover=payment.details.rollover,
        )
        deposit.next_profit_date = deposit.calculate_anniversary(1)
        db.session.add(deposit)
        return PaymentEffect(
            [Posting(INTERNAL_CLEARING, payment.amount)],
            [draft_principal_move(deposit, "placed", payment.transaction_id)],
            is_own_account_move=True,
        )


class DepositWithdrawalHandler(PaymentHandler[DepositWithdrawalDetails]):
    details_model = DepositWithdrawalDetails
    transaction_type = TransactionType.INVEST
    direction = Direction.CREDIT

    def apply_payment(self, payment: Payment[DepositWithdrawalDetails]) -> PaymentEffect:
        deposit = lock_active_deposit(payment.customer_id, payment.details.deposit_id)
        check_security_hold(payment.customer_id)
        if deposit.next_profit_date != payment.details.forfeited_profit_date:
            raise QuoteExpiredError("A month of the deposit ended after the quote")
        check_account_active(get_account(payment.customer_id, deposit.account_id).status)
        close_deposit(deposit, DepositStatus.WITHDRAWN)
        return PaymentEffect(
            [Posting(INTERNAL_CLEARING, -payment.amount)],
            [draft_principal_move(deposit, "withdrawn", payment.transaction_id)],
            is_own_account_move=True,
        )
