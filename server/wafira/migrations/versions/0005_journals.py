"""Let a ledger entry belong to a journal instead of a transaction."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("ledger_entries", sa.Column("journal_id", sa.Uuid(), nullable=True))
    op.alter_column("ledger_entries", "transaction_id", nullable=True)
    op.create_check_constraint(
        op.f("ck_ledger_entries_one_cause"),
        "ledger_entries",
        "(transaction_id IS NULL) <> (journal_id IS NULL)",
    )
