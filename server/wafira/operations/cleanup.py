"""Deletes short-lived rows once nothing can refer to them."""

from datetime import timedelta

import sqlalchemy as sa

from wafira.auth.models import Verification
from wafira.batch_deletion import delete_in_batches
from wafira.clock import get_current_time
from wafira.ledger.models import Transaction
from wafira.payments.models import Quote
from wafira.rate_limits import RateLimitCounter

RETENTION = timedelta(days=1)


def delete_expired_rows() -> None:
    """A paid quote goes too: its transaction keeps the terms, and its id stays unique there."""
    expired_before = get_current_time() - RETENTION
    is_pending = sa.exists().where(
        Transaction.quote_id == Quote.id, Transaction.next_check_at.is_not(None)
    )
    delete_in_batches(Quote.id, (Quote.expires_at < expired_before) & ~is_pending)
    # A verification's codes are deleted with it.
    delete_in_batches(Verification.id, Verification.expires_at < expired_before)
    delete_in_batches(RateLimitCounter.key, RateLimitCounter.resets_at < expired_before)
