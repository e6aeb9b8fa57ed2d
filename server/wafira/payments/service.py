"""Paying a quote: the one path of every money movement that a customer starts."""

from typing import Any
from uuid import UUID

import sqlalchemy as sa

from wafira.auth.pin import keep_pin_reset_on_refusal, verify_pin
from wafira.clock import get_current_time
from wafira.customers.locking import LockedCustomer, lock_customer
from wafira.customers.records import get_own_record
from wafira.database import db, generate_id
from wafira.errors import NotFoundError
from wafira.ledger.accounts import check_account_active
from wafira.ledger.models import Account, Direction, Transaction, TransactionStatus
from wafira.ledger.posting import TransactionDraft, generate_reference, record_transactions
from wafira.ledger.schemas import TransactionResponse
from wafira.payments.errors import (
    AccountNotAllowedError,
    IdempotencyKeyReusedError,
    QuoteAlreadyPaidError,
    QuoteExpiredError,
)
from wafira.payments.handlers import PartnerPaymentHandler, Payment, get_payment_handler
from wafira.payments.limits import check_security_cap
from wafira.payments.models import Quote
from wafira.payments.schemas import PaymentOutcomeResponse, PaymentRequest
from wafira.payments.settlement import get_first_check_time, send_to_partner
from wafira.prepared_statement import PreparedStatement

quotes, accounts, transactions = Quote.__table__, Account.__table__, Transaction.__table__

# The quote and the account, if both are the customer's, and whether the key or quote is used.
SELECT_ORDER = PreparedStatement(
    sa.select(
        quotes,
        accounts.c.type.label("account_type"),
        accounts.c.status.label("account_status"),
        sa.exists().where(transactions.c.quote_id == sa.bindparam("quote_id")).label("is_paid"),
        sa.exists()
        .where(
            transactions.c.customer_id == sa.bindparam("customer_id"),
            transactions.c.idempotency_key == sa.bindparam("idempotency_key"),
        )
        .label("is_key_used"),
    )
    .join(accounts, accounts.c.customer_id == quotes.c.customer_id)
    .where(
        quotes.c.customer_id == sa.bindparam("customer_id"),
        quotes.c.id == sa.bindparam("quote_id"),
        accounts.c.id == sa.bindparam("account_id"),
    )
)

Order = sa.Row[*tuple[Any, ...]]


def get_transaction(customer_id: UUID, transaction_id: UUID) -> Transaction:
    return get_own_record(Transaction, customer_id, transaction_id)


def find_stored_payment(
    customer_id: UUID, idempotency_key: str, request: PaymentRequest
) -> Transaction | None:
    payment = db.session.scalar(
        sa.select(Transaction).where(
            Transaction.customer_id == customer_id, Transaction.idempotency_key == idempotency_key
        )
    )
    if payment and (payment.quote_id, payment.account_id) != (request.quote_id, request.account_id):
        raise IdempotencyKeyReusedError("Idempotency-Key was used for another quote or account")
    return payment


def check_quote_payable(quote: Order) -> None:
    if quote.is_paid:
        raise QuoteAlreadyPaidError(f"Quote {quote.id} was paid under another idempotency key")
    if get_current_time() >= quote.expires_at:
        raise QuoteExpiredError(f"Quote {quote.id} expired at {quote.expires_at}")
    check_account_active(quote.account_status)


def record_payment(
    customer: LockedCustomer, idempotency_key: str, account_id: UUID, quote: Order
) -> TransactionDraft:
    check_quote_payable(quote)
    handler = get_payment_handler(quote.details["kind"])
    if quote.account_type not in handler.account_types:
        raise AccountNotAllowedError(f"A {quote.account_type} account cannot pay this quote")
    payment = Payment(
        transaction_id=generate_id(),
        reference=generate_reference(),
        customer_id=customer.id,
        account_id=account_id,
        counterparty=quote.counterparty,
        amount=quote.amount,
        fee=quote.fee,
        details=handler.details_model.model_validate(quote.details),
    )
    effect = handler.apply_payment(payment)
    is_outgoing = handler.direction is Direction.DEBIT and not effect.is_own_account_move
    if is_outgoing:
        check_security_cap(customer, quote.amount)
    needs_partner = isinstance(handler, PartnerPaymentHandler)
    draft = TransactionDraft(
        id=payment.transaction_id,
        reference=payment.reference,
        customer_id=customer.id,
        account_id=account_id,
        type=handler.transaction_type,
        direction=handler.direction,
        status=TransactionStatus.PENDING if needs_partner else TransactionStatus.SUCCESS,
        amount=quote.amount,
        fee=quote.fee,
        counterparty=quote.counterparty,
        details=payment.details,
        postings=effect.postings,
        quote_id=quote.id,
        idempotency_key=idempotency_key,
        is_outgoing=is_outgoing,
        next_check_at=get_first_check_time() if needs_partner else None,
    )
    record_transactions(draft, *effect.related_transactions)
    return draft


def pay_quote(
    customer_id: UUID, idempotency_key: str, request: PaymentRequest
) -> TransactionResponse:
    customer = lock_customer(customer_id)
    quote = SELECT_ORDER.execute(
        customer_id=customer_id,
        idempotency_key=idempotency_key,
        quote_id=request.quote_id,
        account_id=request.account_id,
    ).one_or_none()
    # An old quote is deleted, but a replay of its payment must still be answered.
    if quote is None or quote.is_key_used:
        payment = find_stored_payment(customer_id, idempotency_key, request)
        if payment is None:
            raise NotFoundError(f"No quote {request.quote_id} or no account {request.account_id}")
        return TransactionResponse.model_validate(payment)

    verify_pin(customer, request.pin)
    with keep_pin_reset_on_refusal(customer):
        draft = record_payment(customer, idempotency_key, request.account_id, quote)
    db.session.commit()
    if draft.status is TransactionStatus.SUCCESS:
        return TransactionResponse.model_validate(draft)
    send_to_partner(draft.id)
    return TransactionResponse.model_validate(get_transaction(customer_id, draft.id))


def get_payment_outcome(
    customer_id: UUID, idempotency_key: str, quote_id: UUID
) -> PaymentOutcomeResponse:
    """The lock waits out a payment in progress, so "none, and not payable" is final."""
    lock_customer(customer_id)
    payment = db.session.scalars(
        sa.select(Transaction)
        .where(Transaction.customer_id == customer_id)
        .where(
            (Transaction.idempotency_key == idempotency_key) | (Transaction.quote_id == quote_id)
        )
    ).first()
    if payment:
        return PaymentOutcomeResponse(
            payment=TransactionResponse.model_validate(payment), is_quote_payable=False
        )
    expires_at = db.session.scalar(
        sa.select(Quote.expires_at).where(Quote.id == quote_id, Quote.customer_id == customer_id)
    )
    is_quote_payable = expires_at is not None and get_current_time() < expires_at
    return PaymentOutcomeResponse(payment=None, is_quote_payable=is_quote_payable)
