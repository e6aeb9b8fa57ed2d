"""Step one of every payment: a domain prices an order, and the quote fixes that price."""

from datetime import datetime, timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.clock import get_current_time
from wafira.database import db
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import Transaction, TransactionStatus, calculate_total
from wafira.money import MAX_AMOUNT
from wafira.payments.errors import AmountAboveMaximumError
from wafira.payments.handlers import get_payment_handler
from wafira.payments.models import Quote
from wafira.payments.schemas import QuoteResponse
from wafira.prepared_statement import PreparedStatement

QUOTE_LIFETIME = timedelta(minutes=5)
DUPLICATE_WINDOW = timedelta(minutes=5)

SELECT_DUPLICATE_TIME = PreparedStatement(
    sa.select(sa.func.max(Transaction.created_at).label("paid_at"))
    .join(Quote, Quote.id == Transaction.quote_id)
    .where(
        Transaction.customer_id == sa.bindparam("customer_id"),
        Transaction.created_at > sa.bindparam("window_start"),
        (Transaction.status == TransactionStatus.PENDING)
        | (Transaction.status == TransactionStatus.SUCCESS),
        Transaction.amount == sa.bindparam("amount"),
        Quote.payee_key == sa.bindparam("payee_key"),
    )
)


def find_duplicate_time(quote: Quote) -> datetime | None:
    if quote.payee_key is None:
        return None
    return SELECT_DUPLICATE_TIME.execute(
        customer_id=quote.customer_id,
        window_start=quote.created_at - DUPLICATE_WINDOW,
        amount=quote.amount,
        payee_key=quote.payee_key,
    ).scalar()


def create_quote(
    customer_id: UUID,
    details: TransactionDetails,
    *,
    counterparty: str,
    payee_key: str | None,
    amount: int,
    fee: int = 0,
    expires_at: datetime | None = None,
) -> QuoteResponse:
    """Store a quote for the handler of `details.kind`.

    `fee` is the bank's income. `payee_key` identifies the payee within that kind, for the
    duplicate warning; pass None where the same order cannot be paid twice.
    """
    if amount > MAX_AMOUNT:
        raise AmountAboveMaximumError(amount, MAX_AMOUNT)
    handler = get_payment_handler(details.kind)
    now = get_current_time()
    quote = Quote(
        created_at=now,
        customer_id=customer_id,
        counterparty=counterparty,
        payee_key=payee_key and f"{details.kind}:{payee_key}",
        amount=amount,
        fee=fee,
        details=details.model_dump(mode="json"),
        expires_at=expires_at or now + QUOTE_LIFETIME,
    )
    db.session.add(quote)
    db.session.flush()
    return QuoteResponse(
        id=quote.id,
        type=handler.transaction_type,
        direction=handler.direction,
        counterparty=counterparty,
        amount=amount,
        fee=fee,
        total=calculate_total(handler.direction, amount, fee),
        expires_at=quote.expires_at,
        account_types=sorted(handler.account_types),
        duplicate_paid_at=find_duplicate_time(quote),
        details=details,
    )
