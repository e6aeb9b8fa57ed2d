"""The job that folds new entries into the trial balance's snapshot and the monthly totals."""

import time

import sqlalchemy as sa

from wafira.database import db
from wafira.ledger.bank_balances import (
    SELECT_SNAPSHOT_ENTRY_ID,
    BalanceSnapshot,
    calculate_balances,
)
from wafira.ledger.models import LedgerEntry
from wafira.ledger.monthly_totals import add_to_monthly_totals

WRITER_TIMEOUT_SECONDS = 1
# An INSERT takes this lock before it draws an id, and holds it until its transaction ends.
SELECT_LEDGER_WRITERS = sa.text("""
    SELECT virtualtransaction FROM pg_locks
    WHERE database = (SELECT oid FROM pg_database WHERE datname = current_database())
    AND relation = 'ledger_entries'::regclass AND mode = 'RowExclusiveLock'
""")
LOCK_SNAPSHOT = sa.select(sa.func.pg_try_advisory_xact_lock(sa.func.hashtext("balance_snapshot")))


def wait_for_ledger_writers() -> bool:
    """Return whether every transaction that is inserting entries now ends within the timeout."""
    writer_ids = set(db.session.scalars(SELECT_LEDGER_WRITERS))
    if writer_ids:
        time.sleep(WRITER_TIMEOUT_SECONDS)
        writer_ids &= set(db.session.scalars(SELECT_LEDGER_WRITERS))
    return not writer_ids


def store_balance_snapshot() -> None:
    """Replace the snapshot, unless a long transaction, such as an import, is inserting entries.

    Such a transaction can still commit an id below `last_entry_id`, which the sums would miss.
    """
    if not db.session.scalar(LOCK_SNAPSHOT):
        return
    previous_entry_id = db.session.scalars(SELECT_SNAPSHOT_ENTRY_ID).one()
    last_entry_id = db.session.scalar(sa.select(sa.func.max(LedgerEntry.id))) or 0
    if last_entry_id == previous_entry_id or not wait_for_ledger_writers():
        return
    # The first snapshot after an import sums all of its entries.
    db.session.execute(sa.text("SET LOCAL statement_timeout = 0"))
    add_to_monthly_totals(previous_entry_id + 1, last_entry_id)
    balances = calculate_balances(last_entry_id)
    db.session.execute(sa.delete(BalanceSnapshot))
    db.session.add(BalanceSnapshot(last_entry_id=last_entry_id, balances=balances))
