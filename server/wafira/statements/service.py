"""A month of one account, read from the ledger."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple

import sqlalchemy as sa
from dateutil.relativedelta import relativedelta

from wafira.clock import get_business_date, get_day_start, to_business_date
from wafira.database import db
from wafira.errors import ApiError, NotFoundError
from wafira.ledger.models import (
    Account,
    Direction,
    LedgerEntry,
    Transaction,
    TransactionStatus,
    TransactionType,
)
from wafira.ledger.monthly_totals import calculate_opening_balance

MAX_MONTH_COUNT = 24
MAX_ROW_COUNT = 5_000


class StatementTooLargeError(ApiError):
    code = "STATEMENT_TOO_LARGE"


class StatementRow(NamedTuple):
    posted_at: datetime
    change: int
    balance: int
    type: TransactionType
    counterparty: str
    reference: str
    note: str | None
    fee: int
    is_pending: bool
    is_reversal: bool


@dataclass(frozen=True)
class Statement:
    account: Account
    month: date
    last_date: date
    opening_balance: int
    rows: list[StatementRow]

    @property
    def closing_balance(self) -> int:
        return self.rows[-1].balance if self.rows else self.opening_balance


def list_months(account: Account) -> list[date]:
    """Return each available month's first day, newest first."""
    current_month = get_business_date().replace(day=1)
    opening_month = to_business_date(account.opened_at).replace(day=1)
    months = (current_month - relativedelta(months=index) for index in range(MAX_MONTH_COUNT))
    return [month for month in months if month >= opening_month]


def load_statement(account: Account, month: date) -> Statement:
    """Rows are ledger entries, so a returned payment has a second row, dated when it returned."""
    if month not in list_months(account):
        raise NotFoundError(f"No statement for month {month:%Y-%m}")
    next_month = month + relativedelta(months=1)
    entries = db.session.execute(
        sa.select(LedgerEntry.created_at, LedgerEntry.amount, Transaction)
        .join(Transaction, Transaction.id == LedgerEntry.transaction_id)
        .where(
            LedgerEntry.account_id == account.id,
            LedgerEntry.created_at >= get_day_start(month),
            LedgerEntry.created_at < get_day_start(next_month),
        )
        .order_by(LedgerEntry.created_at, LedgerEntry.id)
        .limit(MAX_ROW_COUNT + 1)
    ).all()
    if len(entries) > MAX_ROW_COUNT:
        raise StatementTooLargeError(f"month has over {MAX_ROW_COUNT} entries")
    opening_balance = balance = calculate_opening_balance(account.id, month)
    rows = []
    for posted_at, change, transaction in entries:
        balance += change
        rows.append(
            StatementRow(
                posted_at=posted_at,
                change=change,
                balance=balance,
                type=transaction.type,
                counterparty=transaction.counterparty,
                reference=transaction.reference,
                note=transaction.details.get("note"),
                fee=transaction.fee,
                is_pending=transaction.status is TransactionStatus.PENDING,
                is_reversal=(change > 0) == (transaction.direction is Direction.DEBIT),
            )
        )
    last_date = min(next_month - relativedelta(days=1), get_business_date())
    return Statement(account, month, last_date, opening_balance, rows)
