"""The only code that writes customers' transactions, their entries and balances."""

import secrets
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import sqlalchemy as sa
from pydantic_core import to_json

from wafira.clock import get_business_date, get_current_time
from wafira.database import JsonObject, db, generate_id
from wafira.errors import ApiError
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import (
    Direction,
    LedgerEntry,
    Transaction,
    TransactionStatus,
    TransactionType,
    calculate_total,
)
from wafira.prepared_statement import PreparedStatement

FEE_INCOME = "income:fees"
# Joins the two transactions of a move between accounts of this bank; its balance stays zero.
INTERNAL_CLEARING = "clearing:internal"
# Its length divides 256, so a random byte picks each character equally often.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"

TRANSACTION_COLUMNS = ", ".join(Transaction.__table__.c.keys())
# The rows arrive as JSON, so one prepared statement stores any number of them.
INSERT_ROWS = PreparedStatement(
    sa.text(f"""
        WITH new_transactions AS (
            INSERT INTO transactions ({TRANSACTION_COLUMNS})
            SELECT {TRANSACTION_COLUMNS}
            FROM json_populate_recordset(NULL::transactions, :transactions)
        )
        INSERT INTO ledger_entries (created_at, transaction_id, account_id, bank_account, amount)
        SELECT :created_at, transaction_id, account_id, bank_account, amount
        FROM json_populate_recordset(NULL::ledger_entries, :entries)
    """).columns()  # noqa: S608
)
# Locks the accounts in id order, which rules out deadlocks, and skips one that would overdraw.
CHANGE_BALANCES = PreparedStatement(
    sa.text("""
        UPDATE accounts SET balance = balance + locked.change
        FROM (
            SELECT id, change
            FROM unnest(CAST(:ids AS uuid[]), CAST(:changes AS bigint[])) changes (id, change)
            JOIN accounts USING (id) ORDER BY id FOR NO KEY UPDATE OF accounts
        ) AS locked
        WHERE accounts.id = locked.id AND balance + locked.change >= 0
    """).columns()
)


class InsufficientFundsError(ApiError):
    code = "INSUFFICIENT_FUNDS"


class Posting(NamedTuple):
    """A change of one of the bank's own accounts; positive when money reaches it."""

    bank_account: str
    amount: int


@dataclass
class EntryDraft:
    transaction_id: UUID
    account_id: UUID | None
    bank_account: str | None
    amount: int


def generate_reference() -> str:
    random_bytes = secrets.token_bytes(10)
    suffix = "".join(REFERENCE_ALPHABET[byte % len(REFERENCE_ALPHABET)] for byte in random_bytes)
    return f"WF{get_business_date():%y%m%d}{suffix}"


@dataclass(kw_only=True)
class TransactionDraft:
    """`postings` sum to `amount` for a debit and to `-amount` for a credit; the fee is added."""

    customer_id: UUID
    account_id: UUID
    type: TransactionType
    direction: Direction
    amount: int
    counterparty: str
    details: TransactionDetails
    postings: Sequence[Posting]
    fee: int = 0
    status: TransactionStatus = TransactionStatus.SUCCESS
    id: UUID = field(default_factory=generate_id)
    reference: str = field(default_factory=generate_reference)
    created_at: datetime = field(default_factory=get_current_time)
    related_transaction_id: UUID | None = None
    partner_reference: str | None = None
    quote_id: UUID | None = None
    idempotency_key: str | None = None
    is_outgoing: bool = False
    next_check_at: datetime | None = None

    @property
    def total(self) -> int:
        return calculate_total(self.direction, self.amount, self.fee)


def create_entries(draft: TransactionDraft) -> list[EntryDraft]:
    balance_change = -draft.total if draft.direction is Direction.DEBIT else draft.total
    postings = [*draft.postings, Posting(FEE_INCOME, draft.fee)]
    return [
        EntryDraft(draft.id, draft.account_id, None, balance_change),
        *(EntryDraft(draft.id, None, *posting) for posting in postings),
    ]


def create_transaction_row(draft: TransactionDraft) -> JsonObject:
    row = {
        name: value for name, value in vars(draft).items() if name not in {"postings", "details"}
    }
    return {**row, "meta": draft.details.model_dump(mode="json"), "check_count": 0}


def change_balances(entries: Sequence[EntryDraft]) -> None:
    changes: Counter[UUID] = Counter()
    for entry in entries:
        if entry.account_id:
            changes[entry.account_id] += entry.amount
    result = CHANGE_BALANCES.execute(ids=list(changes), changes=list(changes.values()))
    if result.rowcount < len(changes):
        raise InsufficientFundsError("Balance is below the total to debit")


def post_entries(
    entries: Sequence[EntryDraft], created_at: datetime, drafts: Sequence[TransactionDraft] = ()
) -> None:
    nonzero_entries = [entry for entry in entries if entry.amount]
    INSERT_ROWS.execute(
        transactions=to_json([create_transaction_row(draft) for draft in drafts]).decode(),
        entries=to_json(nonzero_entries).decode(),
        created_at=created_at,
    )
    # Balances go last, so that a busy account's lock is held as briefly as possible.
    change_balances(nonzero_entries)


def record_transactions(*drafts: TransactionDraft) -> None:
    """Store the transactions with their entries. After InsufficientFundsError, roll back."""
    entries = [entry for draft in drafts for entry in create_entries(draft)]
    post_entries(entries, drafts[0].created_at, drafts)


def reverse_entries(transaction: Transaction) -> None:
    """Post the opposite of each of the transaction's entries, even to a frozen account."""
    entries = db.session.scalars(
        sa.select(LedgerEntry).where(LedgerEntry.transaction_id == transaction.id)
    )
    post_entries(
        [
            EntryDraft(transaction.id, row.account_id, row.bank_account, -row.amount)
            for row in entries
        ],
        get_current_time(),
    )
