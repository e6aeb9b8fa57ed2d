"""Balances of the bank's own accounts: the last daily snapshot plus the entries since."""

from collections import Counter
from datetime import timedelta

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from wafira.clock import get_current_time
from wafira.database import Base, CreatedAt, JsonObject, db
from wafira.ledger.models import LedgerEntry

# Stands for all customers' accounts together, so that the balances sum to zero.
CUSTOMER_ACCOUNTS = "customer_accounts"
# An entry this old is committed, and so is every entry with a lower id.
SNAPSHOT_DELAY = timedelta(hours=1)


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


def store_balance_snapshot() -> None:
    previous_entry_id = db.session.scalar(sa.select(sa.func.max(BalanceSnapshot.last_entry_id)))
    last_entry_id = db.session.scalar(
        sa.select(sa.func.max(LedgerEntry.id)).where(
            LedgerEntry.id > (previous_entry_id or 0),
            LedgerEntry.created_at <= get_current_time() - SNAPSHOT_DELAY,
        )
    )
    if last_entry_id:
        db.session.execute(
            insert(BalanceSnapshot)
            .values(last_entry_id=last_entry_id, balances=calculate_balances(last_entry_id))
            .on_conflict_do_nothing()
        )
