"""Moves between the bank's own accounts, which no customer's transaction shows."""

from uuid import UUID

import sqlalchemy as sa

from wafira.clock import get_current_time
from wafira.database import db
from wafira.ledger.models import LedgerEntry


def post_journal(journal_id: UUID, amount: int, *, source: str, destination: str) -> None:
    row = {"journal_id": journal_id, "created_at": get_current_time()}
    # One statement inserts both entries, since the trigger checks each statement's sum.
    db.session.execute(
        sa.insert(LedgerEntry).values(
            [
                {**row, "bank_account": source, "amount": -amount},
                {**row, "bank_account": destination, "amount": amount},
            ]
        )
    )
