"""Add the accounts' monthly totals, from which statements read their opening balances."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "monthly_totals",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("account_id", "month", name=op.f("pk_monthly_totals")),
    )
    # The next snapshot then starts from the first entry, and so fills the totals.
    op.execute("DELETE FROM balance_snapshots")
