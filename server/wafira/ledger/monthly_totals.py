"""Past balances of customer accounts: monthly totals up to the snapshot, plus the entries since."""

from datetime import date
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from wafira.clock import WIB, get_day_start
from wafira.database import Base, db
from wafira.ledger.bank_balances import SELECT_SNAPSHOT_ENTRY_ID
from wafira.ledger.models import LedgerEntry


class MonthlyTotal(Base):
    """The sum of one account's entries in one month, up to the snapshot's `last_entry_id`."""

    __tablename__ = "monthly_totals"

    # No foreign key, whose check would lock the account's row.
    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The month's first day, in WIB.
    month: Mapped[date] = mapped_column(primary_key=True)
    amount: Mapped[int]


def add_to_monthly_totals(first_entry_id: int, last_entry_id: int) -> None:
    business_time = sa.func.timezone(WIB.utcoffset(None), LedgerEntry.created_at)
    month = sa.cast(sa.func.date_trunc("month", business_time), sa.Date).label("month")
    totals = (
        sa.select(LedgerEntry.account_id, month, sa.func.sum(LedgerEntry.amount))
        .where(
            LedgerEntry.id.between(first_entry_id, last_entry_id),
            LedgerEntry.account_id.is_not(None),
        )
        .group_by(LedgerEntry.account_id, month)
    )
    statement = insert(MonthlyTotal).from_select(["account_id", "month", "amount"], totals)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[MonthlyTotal.account_id, MonthlyTotal.month],
            set_={"amount": MonthlyTotal.amount + statement.excluded.amount},
        )
    )


def calculate_opening_balance(account_id: UUID, month: date) -> int:
    """One query reads the totals and their last entry id, so a new snapshot cannot skew them."""
    snapshot_total, snapshot_entry_id = db.session.execute(
        sa.select(
            sa.func.sum(MonthlyTotal.amount), SELECT_SNAPSHOT_ENTRY_ID.scalar_subquery()
        ).where(MonthlyTotal.account_id == account_id, MonthlyTotal.month < month)
    ).one()
    later_total = db.session.scalar(
        sa.select(sa.func.sum(LedgerEntry.amount)).where(
            LedgerEntry.id > snapshot_entry_id,
            LedgerEntry.account_id == account_id,
            LedgerEntry.created_at < get_day_start(month),
        )
    )
    return int(snapshot_total or 0) + int(later_total or 0)
