import pytest
import sqlalchemy as sa

from wafira.database import Base, db
from wafira.ledger.accounts import create_opening_balance
from wafira.ledger.posting import record_transactions

APPEND_ONLY_TABLES = [
    table.name for table in Base.metadata.tables.values() if table.info.get("append_only")
]


@pytest.mark.parametrize("table_name", APPEND_ONLY_TABLES)
def test_append_only_table_refuses_deletion(app, table_name):
    with app.app_context(), pytest.raises(sa.exc.DBAPIError, match="append-only"):
        db.session.execute(sa.text(f"DELETE FROM {table_name}"))


def test_entries_cannot_be_updated(app):
    with app.app_context(), pytest.raises(sa.exc.DBAPIError, match="append-only"):
        db.session.execute(sa.text("UPDATE ledger_entries SET amount = 0"))


def test_unbalanced_transaction_is_refused(app, customer):
    with app.app_context():
        draft = create_opening_balance(customer.customer_id, customer.account_id, 1_000)
        draft.postings = []

        with pytest.raises(sa.exc.DBAPIError, match="sum to zero"):
            record_transactions(draft)


def test_balance_cannot_be_negative(app, customer):
    with app.app_context(), pytest.raises(sa.exc.IntegrityError, match="balance_not_negative"):
        db.session.execute(sa.text("UPDATE accounts SET balance = -1"))
