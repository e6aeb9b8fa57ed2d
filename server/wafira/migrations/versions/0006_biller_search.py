"""Index the console's search of billers."""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("""
        CREATE INDEX ix_billers_search ON billers
        USING gin ((name || ' ' || coalesce(city, '') || ' ' || code) gin_trgm_ops)
    """)
