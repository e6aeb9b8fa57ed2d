"""Attach the triggers of the ledger and of live updates."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE TRIGGER ledger_entries_balance AFTER INSERT ON ledger_entries
        REFERENCING NEW TABLE AS new_entries
        FOR EACH STATEMENT EXECUTE FUNCTION check_entries_balance()
    """)
    op.execute("""
        CREATE TRIGGER transactions_publish AFTER INSERT OR UPDATE OF status, meta ON transactions
        FOR EACH ROW EXECUTE FUNCTION publish_row('transaction')
    """)
    op.execute("""
        CREATE TRIGGER notifications_publish AFTER INSERT ON notifications
        FOR EACH ROW WHEN (NEW.read_at IS NULL) EXECUTE FUNCTION publish_row('notification')
    """)
