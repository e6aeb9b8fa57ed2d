"""Payments that have been pending for too long."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.clock import get_current_time
from wafira.database import db
from wafira.ledger.models import Transaction, TransactionStatus
from wafira.payments.settlement import check_pending_payment

MAX_NORMAL_DELAY_MINUTES = 10


def is_delayed() -> sa.ColumnElement[bool]:
    threshold = get_current_time() - timedelta(minutes=MAX_NORMAL_DELAY_MINUTES)
    return (Transaction.status == TransactionStatus.PENDING) & (Transaction.created_at <= threshold)


def recheck_payment(transaction_id: UUID) -> None:
    """Run a delayed payment's next status check now. Only the partner's answer can settle it."""
    db.session.execute(
        sa.update(Transaction)
        .where(Transaction.id == transaction_id, is_delayed())
        .values(next_check_at=get_current_time())
    )
    check_pending_payment(transaction_id)
