"""A temporary table of the parsed rows, so that PostgreSQL does the checks across rows."""

from collections.abc import Iterator, Sequence
from typing import Any

import sqlalchemy as sa

from wafira.customer_import.fields import EXPORT_AS_TEXT
from wafira.customer_import.validation import RowError
from wafira.customers.models import Customer, KycStatus
from wafira.database import JsonObject, db
from wafira.ledger.details import OpeningBalanceDetails
from wafira.ledger.models import Account, Transaction

BATCH_SIZE = 1_000
IDENTITY_COLUMNS = ("full_name", "birth_date", "phone", "email")

AnyRow = sa.Row[*tuple[Any, ...]]

staged_rows = sa.Table(
    "customer_import_rows",
    sa.MetaData(),
    sa.Column("row_number", sa.Integer),
    # Becomes the customer's id if this is the first row of a new customer.
    sa.Column("new_customer_id", sa.Uuid),
    sa.Column("birth_date", sa.Date),
    sa.Column("opening_balance", sa.BigInteger),
    sa.Column("is_nik_marked_as_text", sa.Boolean),
    *(
        sa.Column(name, sa.Text)
        for name in (
            "full_name",
            "nik",
            "phone",
            "email",
            "address",
            "account_number",
            "card_last_digits",
        )
    ),
    prefixes=["TEMPORARY"],
    postgresql_on_commit="DROP",
)
staged = staged_rows.c

IS_SAME_PERSON = (Customer.national_id == staged.nik) & (Customer.kyc_status == KycStatus.APPROVED)


def create_staging_table() -> None:
    staged_rows.create(db.session.connection())


def stage_rows(rows: Sequence[JsonObject]) -> None:
    if rows:
        db.session.execute(sa.insert(staged_rows), rows)


def stream_batches(statement: sa.Select[*tuple[Any, ...]]) -> Iterator[Sequence[AnyRow]]:
    return db.session.execute(statement.execution_options(yield_per=BATCH_SIZE)).partitions()


def stream_errors(
    statement: sa.Select[*tuple[Any, ...]], column: str, template: str
) -> Iterator[RowError]:
    """`statement` selects a row number, then the arguments of `template`."""
    for batch in stream_batches(statement.order_by(statement.selected_columns[0])):
        for row_number, *arguments in batch:
            yield RowError(row_number, column, template.format(*arguments))


def find_rounded_national_ids() -> Iterator[RowError]:
    """A spreadsheet keeps 15 digits of a number, so every NIK in a numeric column ends in 0."""
    is_suspect = staged.nik.endswith("0") & ~staged.is_nik_marked_as_text
    row_count, suspect_count = db.session.execute(
        sa.select(sa.func.count(), sa.func.count().filter(is_suspect)).select_from(staged_rows)
    ).one()
    if suspect_count * 2 > row_count:
        yield from stream_errors(
            sa.select(staged.row_number).where(is_suspect),
            "nik",
            f"ends in 0 like most NIKs in this file, so a spreadsheet rounded it; "
            f"{EXPORT_AS_TEXT}, or put an apostrophe before a NIK that really ends in 0",
        )


def find_inconsistent_rows(key: str, column: str, template: str) -> Iterator[RowError]:
    """Find each row whose `column` differs from that of the first row with the same `key`."""

    def get_first_value(name: str) -> sa.Over[Any]:
        return sa.func.first_value(staged[name]).over(
            partition_by=staged[key], order_by=staged.row_number
        )

    rows = sa.select(
        staged.row_number,
        get_first_value("row_number").label("first_row_number"),
        staged[column].is_distinct_from(get_first_value(column)).label("is_different"),
    ).subquery()
    statement = sa.select(rows.c.row_number, rows.c.first_row_number).where(rows.c.is_different)
    return stream_errors(statement, key, template)


def find_errors_within_file() -> Iterator[RowError]:
    db.session.execute(sa.text(f"ANALYZE {staged_rows.name}"))
    yield from find_rounded_national_ids()
    yield from find_inconsistent_rows("account_number", "row_number", "repeats row {}")
    yield from find_inconsistent_rows("phone", "nik", "belongs to another NIK in row {}")
    for column in IDENTITY_COLUMNS:
        yield from find_inconsistent_rows("nik", column, f"has another {column} in row {{}}")


def remove_imported_rows() -> int:
    """Drop the rows that an earlier run stored, and return their count."""
    stored_balance = sa.select(sa.func.coalesce(sa.func.sum(Transaction.amount), 0)).where(
        Transaction.account_id == Account.id,
        Transaction.details["kind"].as_string() == OpeningBalanceDetails().kind,
    )
    connection = db.session.connection()
    return connection.execute(
        sa.delete(staged_rows).where(
            Account.number == staged.account_number,
            Account.customer_id == Customer.id,
            IS_SAME_PERSON,
            staged.opening_balance == stored_balance.correlate(Account).scalar_subquery(),
        )
    ).rowcount


def find_conflicts_with_database() -> Iterator[RowError]:
    rows = sa.select(staged.row_number).select_from(staged_rows)
    yield from stream_errors(
        rows.join(Account, Account.number == staged.account_number),
        "account_number",
        "already exists with another NIK or opening balance",
    )
    yield from stream_errors(
        rows.join(Customer, Customer.phone == staged.phone).where(IS_SAME_PERSON.is_not(True)),
        "phone",
        "is registered to another customer or to an applicant",
    )
    yield from stream_errors(
        rows.join(Customer, IS_SAME_PERSON).where(
            (Customer.phone != staged.phone) | (Customer.birth_date != staged.birth_date)
        ),
        "nik",
        "belongs to a customer with another phone or birth date",
    )


def stream_new_accounts() -> Iterator[Sequence[AnyRow]]:
    """Yield the staged rows in file order, each with the `customer_id` of its holder."""
    first_id = sa.func.first_value(staged.new_customer_id).over(
        partition_by=staged.nik, order_by=staged.row_number
    )
    return stream_batches(
        sa.select(staged_rows, sa.func.coalesce(Customer.id, first_id).label("customer_id"))
        .outerjoin_from(staged_rows, Customer, IS_SAME_PERSON)
        .order_by(staged.row_number)
    )
