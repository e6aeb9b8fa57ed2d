"""Imports existing customers in one database transaction and in flat memory."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import TextIO

import sqlalchemy as sa

from wafira.clock import get_business_date
from wafira.customer_import import staging
from wafira.customer_import.fields import is_marked_as_text
from wafira.customer_import.reader import SourceRow, read_rows
from wafira.customer_import.validation import RowError, parse_row
from wafira.customers.models import Customer, KycStatus
from wafira.database import db, generate_id
from wafira.ledger.accounts import create_opening_balance
from wafira.ledger.models import Account, AccountType
from wafira.ledger.posting import record_transactions

PROGRESS_INTERVAL = 10_000
LOCK_IMPORTS = sa.select(sa.func.pg_advisory_xact_lock(sa.func.hashtext("customer_import")))


@dataclass
class ImportResult:
    row_count: int = 0
    error_count: int = 0
    skipped_row_count: int = 0
    customer_count: int = 0
    account_count: int = 0
    total_balance: int = 0


def split_into_batches(rows: Iterator[SourceRow]) -> Iterator[list[SourceRow]]:
    while batch := list(islice(rows, staging.BATCH_SIZE)):
        yield batch


def is_new_customer(row: staging.AnyRow) -> bool:
    return bool(row.customer_id == row.new_customer_id)


def store_accounts(rows: Sequence[staging.AnyRow]) -> None:
    customers = [
        {
            "id": row.customer_id,
            "full_name": row.full_name,
            "national_id": row.nik,
            "birth_date": row.birth_date,
            "phone": row.phone,
            "email": row.email,
            "address": row.address,
            "kyc_status": KycStatus.APPROVED,
        }
        for row in filter(is_new_customer, rows)
    ]
    if customers:
        db.session.connection().execute(sa.insert(Customer), customers)
    accounts = [
        {
            "id": generate_id(),
            "customer_id": row.customer_id,
            "number": row.account_number,
            "type": AccountType.SAVINGS,
            "card_last_digits": row.card_last_digits,
        }
        for row in rows
    ]
    db.session.connection().execute(sa.insert(Account), accounts)
    opening_balances = [
        create_opening_balance(row.customer_id, account["id"], row.opening_balance)
        for row, account in zip(rows, accounts, strict=True)
        if row.opening_balance
    ]
    if opening_balances:
        record_transactions(*opening_balances)


class CustomerImporter:
    """`report` receives each error and progress line as it arises."""

    def __init__(self, report: Callable[[str], None], date_order: str | None = None) -> None:
        self.report = report
        self.date_order = date_order
        self.result = ImportResult()

    def report_errors(self, errors: Iterable[RowError]) -> None:
        for error in errors:
            self.result.error_count += 1
            self.report(str(error))

    def report_progress(self, verb: str, row_count: int) -> None:
        if row_count % PROGRESS_INTERVAL == 0:
            self.report(f"{verb} {row_count} rows")

    def stage_file(self, file: TextIO) -> None:
        today = get_business_date()
        for batch in split_into_batches(read_rows(file)):
            valid_rows = []
            for row in batch:
                values, errors = parse_row(row, self.date_order, today)
                self.report_errors(errors)
                if not errors:
                    values.update(
                        row_number=row.number,
                        new_customer_id=generate_id(),
                        is_nik_marked_as_text=is_marked_as_text(row.cells["nik"]),
                    )
                    valid_rows.append(values)
            staging.stage_rows(valid_rows)
            self.result.row_count += len(batch)
            self.report_progress("Read", self.result.row_count)

    def import_staged_rows(self, *, is_dry_run: bool) -> None:
        for rows in staging.stream_new_accounts():
            self.result.customer_count += sum(map(is_new_customer, rows))
            self.result.account_count += len(rows)
            self.result.total_balance += sum(row.opening_balance for row in rows)
            if not is_dry_run:
                store_accounts(rows)
                self.report_progress("Wrote", self.result.account_count)

    def import_file(self, file: TextIO, *, is_dry_run: bool = False) -> ImportResult:
        """Write nothing if any row has an error. The caller commits."""
        db.session.execute(LOCK_IMPORTS)
        # Deferred checks would pile up in PostgreSQL's memory until the commit.
        db.session.execute(sa.text("SET CONSTRAINTS ALL IMMEDIATE"))
        staging.create_staging_table()
        self.stage_file(file)
        self.report_errors(staging.find_errors_within_file())
        self.result.skipped_row_count = staging.remove_imported_rows()
        self.report_errors(staging.find_conflicts_with_database())
        if not self.result.error_count:
            self.import_staged_rows(is_dry_run=is_dry_run)
        return self.result
