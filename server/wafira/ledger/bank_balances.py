"""Balances of the bank's own accounts: the latest snapshot plus the entries since."""

import time
from collections import Counter

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from wafira.database import Base, CreatedAt, JsonObject, db
from wafira.ledger.models import LedgerEntry

# Stands for all customers' accounts together, so that the balances sum to zero.
CUSTOMER_ACCOUNTS = "customer_accounts"
WRITER_TIMEOUT_SECONDS = 1
# An INSERT takes this lock before it draws an id, and holds it until its transaction ends.
SELECT_LEDGER_WRITERS = sa.text("""
    SELECT virtualtransaction FROM pg_locks
    WHERE database = (SELECT oid FROM pg_database WHERE datname = current_database())
    AND relation = 'ledger_entries'::regclass AND mode = 'RowExclusiveLock'
""")


class BalanceSnapshot(Base):
    __tablename__ = "balance_snapshots"

    last_entry_id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    created_at: Mapped[CreatedAt]
    balances: Mapped[JsonObject]


def calculate_balances(last_entry_id: int | None = None) -> dict[str, int]:
    """Return the trial balance by account name, up to `last_entry_id` if given."""
    snapshot = db.session.scalar(
        sa.select(BalanceSnapshot).order_by(BalanceSnapshot.last_entry_id.desc()).limit(1)
    )
    statement = (
        sa.select(LedgerEntry.bank_account, sa.func.sum(LedgerEntry.amount))
        .where(LedgerEntry.id > (snapshot.last_entry_id if snapshot else 0))
        .group_by(LedgerEntry.bank_account)
    )
    if last_entry_id:
        statement = statement.where(LedgerEntry.id <= last_entry_id)
    balances: Counter[str] = Counter(snapshot.balances if snapshot else {})
    for name, change in db.session.execute(statement):
        balances[name or CUSTOMER_ACCOUNTS] += int(change)
    return dict(sorted(balances.items()))


def wait_for_ledger_writers() -> bool:
    """Return whether every transaction that is inserting entries now ends within the timeout."""
    writer_ids = set(db.session.scalars(SELECT_LEDGER_WRITERS))
    if writer_ids:
        time.sleep(WRITER_TIMEOUT_SECONDS)
        writer_ids &= set(db.session.scalars(SELECT_LEDGER_WRITERS))
    return not writer_ids


def store_balance_snapshot() -> None:
    """Replace the snapshot, unless a long transaction, such as an import, is inserting entries.

    Such a transaction can still commit an id below `last_entry_id`, which the sum would miss.
    """
    last_entry_id = db.session.scalar(sa.select(sa.func.max(LedgerEntry.id)))
    if last_entry_id is None or not wait_for_ledger_writers():
        return
    # The first snapshot after an import sums all of its entries.
    db.session.execute(sa.text("SET LOCAL statement_timeout = 0"))
    db.session.execute(
        insert(BalanceSnapshot)
        .values(last_entry_id=last_entry_id, balances=calculate_balances(last_entry_id))
        .on_conflict_do_nothing()
    )
    db.session.execute(
        sa.delete(BalanceSnapshot).where(BalanceSnapshot.last_entry_id < last_entry_id)
    )
