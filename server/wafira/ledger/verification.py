"""Checks of the ledger's invariants. Each returns the ids that break one."""

from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa

from wafira.database import db
from wafira.ledger.models import Account, LedgerEntry


def find_unbalanced_transactions() -> Sequence[UUID]:
    """Find transactions and journals whose entries do not sum to zero."""
    cause_id = sa.func.coalesce(LedgerEntry.transaction_id, LedgerEntry.journal_id, type_=sa.Uuid)
    return db.session.scalars(
        sa.select(cause_id).group_by(cause_id).having(sa.func.sum(LedgerEntry.amount) != 0)
    ).all()


def find_mismatched_accounts() -> Sequence[UUID]:
    """Find accounts whose balance differs from the sum of their entries."""
    return db.session.scalars(
        sa.select(Account.id)
        .outerjoin(LedgerEntry, LedgerEntry.account_id == Account.id)
        .group_by(Account.id)
        .having(sa.func.coalesce(sa.func.sum(LedgerEntry.amount), 0) != Account.balance)
    ).all()
