"""Leave reminded bills out of the index that the card reminder job reads."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.drop_index("ix_cards_due_date")
    op.create_index(
        "ix_cards_due_date",
        "cards",
        ["due_date"],
        postgresql_where=sa.text("bill_amount > 0 AND reminded_due_date IS DISTINCT FROM due_date"),
    )
