import pytest
import sqlalchemy as sa

from tests.support.qr import quote_qr_payment
from tests.support.transfers import quote_interbank_transfer
from wafira.database import db
from wafira.ledger.accounts import open_account
from wafira.ledger.models import AccountType, Transaction
from wafira.transactions.filters import create_search_condition


@pytest.fixture
def payments(customer, clock):
    """A QR payment at 23:59:59 WIB on 12 January, and a transfer one second later."""
    clock.advance(hours=13, minutes=59, seconds=59)
    qr_payment = customer.pay_quote(quote_qr_payment(customer)).json
    clock.advance(seconds=1)
    return qr_payment, customer.pay_quote(
        quote_interbank_transfer(customer, note="Arisan 100%")
    ).json


def list_counterparties(customer, **query):
    return [item["counterparty"] for item in customer.get("/transactions", **query).json["items"]]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({"type": "qr"}, ["Kedai Ranum"]),
        ({"fromDate": "2027-01-13"}, ["Budi Santoso"]),
        ({"toDate": "2027-01-12"}, ["Kedai Ranum", "Wafira"]),
        ({"search": "  RANUM  ked "}, ["Kedai Ranum"]),
        ({"search": "anto"}, ["Budi Santoso"]),
        ({"search": "ra"}, ["Kedai Ranum"]),
        ({"search": "arisan 100%"}, ["Budi Santoso"]),
        ({"search": "ked%num"}, []),
        ({"search": "ked_i"}, []),
        ({"search": "%"}, []),
        ({"search": "ranum\\"}, []),
        ({"search": "ranum", "type": "transfer"}, []),
    ],
    ids=str,
)
def test_filter_selects_its_transactions(customer, payments, query, expected):
    assert list_counterparties(customer, **query) == expected


def test_reference_is_found_in_any_case(customer, payments):
    assert list_counterparties(customer, search=payments[0]["reference"].lower()) == ["Kedai Ranum"]


def test_another_customers_reference_is_not_found(create_customer, payments):
    assert list_counterparties(create_customer(), search=payments[0]["reference"]) == []


def test_account_filter_leaves_out_other_accounts(app, customer, payments):
    with app.app_context():
        account = open_account(customer.customer_id, AccountType.HAJJ_SAVINGS)
        db.session.commit()

    assert list_counterparties(customer, accountId=account.id) == []


def test_next_page_keeps_the_filter(customer, payments):
    cursor = customer.get("/transactions", type="transfer", limit=1).json["nextCursor"]

    assert list_counterparties(customer, type="transfer", cursor=cursor) == ["Wafira"]


def test_query_count_does_not_grow_with_the_page(app, customer, payments):
    with app.app_context():
        engine = db.engine
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    def count_queries(row_count):
        statements.clear()
        assert len(customer.get("/transactions", limit=row_count).json["items"]) == row_count
        return len(statements)

    sa.event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        assert count_queries(1) == count_queries(3) > 0
    finally:
        sa.event.remove(engine, "before_cursor_execute", record_statement)


def test_search_can_use_the_trigram_index(app):
    statement = sa.select(Transaction.id).where(create_search_condition("ranum"))
    with app.app_context():
        connection = db.session.connection()
        compiled = statement.compile(connection)
        connection.exec_driver_sql("SET LOCAL enable_seqscan = off")
        plan = connection.exec_driver_sql(f"EXPLAIN {compiled}", compiled.params).scalars().all()

    assert "ix_transactions_search" in "".join(plan)
