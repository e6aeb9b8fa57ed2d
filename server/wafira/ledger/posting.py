"""The only code that writes customers' transactions, their entries and balances."""

import secrets
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import sqlalchemy as sa

from wafira.clock import get_business_date, get_current_time
from wafira.database import Base, JsonObject, db, execute_core, generate_id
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

FEE_INCOME = "income:fees"
# Joins the two transactions of a move between accounts of this bank; its balance stays zero.
INTERNAL_CLEARING = "clearing:internal"
REFERENCE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"

INSERT_TRANSACTIONS = sa.insert(Base.metadata.tables["transactions"])
INSERT_ENTRIES = sa.insert(Base.metadata.tables["ledger_entries"])
# Locks the accounts in id order, which rules out deadlocks, and skips one that would overdraw.
CHANGE_BALANCES = sa.text("""
    UPDATE accounts SET balance = balance + locked.change
    FROM (
        SELECT id, change
        FROM unnest(CAST(:account_ids AS uuid[]), CAST(:changes AS bigint[])) changes (id, change)
        JOIN accounts USING (id) ORDER BY id FOR NO KEY UPDATE OF accounts
    ) AS locked
    WHERE accounts.id = locked.id AND balance + locked.change >= 0
""")


class InsufficientFundsError(ApiError):
    code = "INSUFFICIENT_FUNDS"


class Posting(NamedTuple):
    """A change of one of the bank's own accounts; positive when money reaches it."""

    bank_account: str
    amount: int


class EntryDraft(NamedTuple):
    transaction_id: UUID
    account_id: UUID | None
    bank_account: str | None
    amount: int


def generate_reference() -> str:
    suffix = "".join(secrets.SystemRandom().choices(REFERENCE_ALPHABET, k=10))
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
    return {**row, "meta": draft.details.model_dump(mode="json")}


def post_entries(entries: Sequence[EntryDraft], created_at: datetime) -> None:
    rows = [{**entry._asdict(), "created_at": created_at} for entry in entries if entry.amount]
    if rows:
        execute_core(INSERT_ENTRIES, rows)
    changes: Counter[UUID] = Counter()
    for entry in entries:
        if entry.account_id and entry.amount:
            changes[entry.account_id] += entry.amount
    # Balances go last, so that a busy account's lock is held as briefly as possible.
    parameters = {"account_ids": list(changes), "changes": list(changes.values())}
    if execute_core(CHANGE_BALANCES, parameters).rowcount < len(changes):
        raise InsufficientFundsError("Balance is below the total to debit")


def record_transactions(*drafts: TransactionDraft) -> None:
    """Store the transactions with their entries. After InsufficientFundsError, roll back."""
    execute_core(INSERT_TRANSACTIONS, [create_transaction_row(draft) for draft in drafts])
    entries = [entry for draft in drafts for entry in create_entries(draft)]
    post_entries(entries, drafts[0].created_at)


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
