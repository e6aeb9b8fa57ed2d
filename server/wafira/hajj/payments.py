"""Opening with a first deposit, later deposits, and closing."""

from uuid import UUID

from wafira.hajj.accounts import (
    PRODUCT_NAME,
    create_move_draft,
    find_hajj_account,
    get_hajj_account,
)
from wafira.hajj.plans import deactivate_plan, find_plan
from wafira.hajj.schemas import HajjClosingDetails, HajjDepositDetails
from wafira.hajj.settings import HajjSettings
from wafira.ledger.accounts import check_account_active, open_account
from wafira.ledger.models import AccountStatus, AccountType, Direction, TransactionType
from wafira.ledger.posting import INTERNAL_CLEARING, Posting
from wafira.payments.errors import AmountBelowMinimumError, QuoteExpiredError
from wafira.payments.handlers import Payment, PaymentEffect, PaymentHandler
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse


def quote_hajj_deposit(customer_id: UUID, amount: int) -> QuoteResponse:
    account, settings = find_hajj_account(customer_id), HajjSettings.load_current()
    min_amount = settings.min_deposit if account else settings.min_opening_deposit
    if amount < min_amount:
        raise AmountBelowMinimumError(amount, min_amount)
    if account:
        check_account_active(account.status)
    details = HajjDepositDetails(
        account_number=account.number if account else None, is_opening=account is None
    )
    return create_quote(
        customer_id, details, counterparty=PRODUCT_NAME, payee_key="own", amount=amount
    )


def quote_hajj_closing(customer_id: UUID) -> QuoteResponse:
    account = get_hajj_account(customer_id)
    check_account_active(account.status)
    details = HajjClosingDetails(account_number=account.number)
    return create_quote(
        customer_id, details, counterparty=PRODUCT_NAME, payee_key=None, amount=account.balance
    )


class HajjDepositHandler(PaymentHandler[HajjDepositDetails]):
    details_model = HajjDepositDetails
    transaction_type = TransactionType.TRANSFER

    def apply_payment(self, payment: Payment[HajjDepositDetails]) -> PaymentEffect:
        account = find_hajj_account(payment.customer_id)
        if (account.number if account else None) != payment.details.account_number:
            raise QuoteExpiredError("Hajj account was opened or closed after the quote")
        account = account or open_account(payment.customer_id, AccountType.HAJJ_SAVINGS)
        check_account_active(account.status)
        payment.details.account_number = account.number
        credit = create_move_draft(account, Direction.CREDIT, payment.amount, payment.details)
        credit.related_transaction_id = payment.transaction_id
        return PaymentEffect(
            [Posting(INTERNAL_CLEARING, payment.amount)], [credit], is_own_account_move=True
        )


class HajjClosingHandler(PaymentHandler[HajjClosingDetails]):
    """The payment is the credit to the savings account that the customer chooses."""

    details_model = HajjClosingDetails
    transaction_type = TransactionType.TRANSFER
    direction = Direction.CREDIT

    def apply_payment(self, payment: Payment[HajjClosingDetails]) -> PaymentEffect:
        account = get_hajj_account(payment.customer_id)
        check_account_active(account.status)
        if (account.number, account.balance) != (payment.details.account_number, payment.amount):
            raise QuoteExpiredError("Hajj account's balance changed after the quote")
        account.status = AccountStatus.CLOSED
        if plan := find_plan(account.id):
            deactivate_plan(plan, is_stopped=True)
        debit = create_move_draft(account, Direction.DEBIT, payment.amount, payment.details)
        debit.related_transaction_id = payment.transaction_id
        return PaymentEffect(
            [Posting(INTERNAL_CLEARING, -payment.amount)], [debit], is_own_account_move=True
        )
