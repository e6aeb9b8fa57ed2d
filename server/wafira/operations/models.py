from datetime import date

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.database import Base, CreatedAt, PrimaryKey
from wafira.ledger.models import Transaction

# Serves the metrics' and reconciliation's scans of recent payments, at almost no cost per insert.
sa.Index(
    "ix_transactions_created_at",
    Transaction.created_at,
    postgresql_using="brin",
    postgresql_with={"autosummarize": "on"},
)


class Reconciliation(Base):
    __tablename__ = "reconciliations"
    __table_args__ = (sa.Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    business_date: Mapped[date] = mapped_column(index=True)
    mismatches: Mapped[list[str]]
