"""Balances of the bank's own accounts: the latest snapshot plus the entries since."""

from collections import Counter

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.database import Base, CreatedAt, JsonObject, db
from wafira.ledger.models import LedgerEntry

# Stands for all customers' accounts together, so that the balances sum to zero.
CUSTOMER_ACCOUNTS = "customer_accounts"


class BalanceSnapshot(Base):
    """The table holds at most one row."""

    __tablename__ = "balance_snapshots"

    last_entry_id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    created_at: Mapped[CreatedAt]
    balances: Mapped[JsonObject]


SELECT_SNAPSHOT_ENTRY_ID = sa.select(
    sa.func.coalesce(sa.func.max(BalanceSnapshot.last_entry_id), 0)
)


def calculate_balances(last_entry_id: int | None = None) -> dict[str, int]:
    """Return the trial balance by account name, up to `last_entry_id` if given."""
    snapshot = db.session.scalar(sa.select(BalanceSnapshot))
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
