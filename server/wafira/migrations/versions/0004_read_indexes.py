"""Index delayed payments and overdue pawns in their lists' order, and drop an unused index."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.drop_index("ix_ledger_entries_bank_account_created_at")
    op.drop_index("ix_transactions_next_check_at")
    op.create_index(
        "ix_transactions_pending",
        "transactions",
        ["created_at", "id"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index("ix_pawns_due_date")
    op.create_index(
        "ix_pawns_due_date_id",
        "pawns",
        ["due_date", "id"],
        postgresql_where=sa.text("status = 'active'"),
    )
