from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import APPEND_ONLY, Base, CreatedAt, JsonObject, PrimaryKey


class AccountType(StrEnum):
    SAVINGS = "savings"
    HAJJ_SAVINGS = "hajj_savings"
    DEPOSIT = "deposit"


class AccountStatus(StrEnum):
    ACTIVE = "active"
    FROZEN = "frozen"
    CLOSED = "closed"


class TransactionType(StrEnum):
    TRANSFER = "transfer"
    QR = "qr"
    BILL = "bill"
    TOPUP = "topup"
    INVEST = "invest"
    FINANCING = "financing"
    DONATION = "donation"
    ZAKAT = "zakat"
    CARD_PAYMENT = "card_payment"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    SUCCESS = "success"
    # The partner refused it; the funds are back in the account.
    FAILED = "failed"
    # The partner refunded it or never received it; the funds are back in the account.
    REVERSED = "reversed"


class Direction(StrEnum):
    DEBIT = "debit"
    CREDIT = "credit"


class Account(Base):
    __tablename__ = "accounts"
    __table_args__ = (sa.CheckConstraint("balance >= 0", name="balance_not_negative"),)

    id: Mapped[PrimaryKey]
    customer_id: Mapped[CustomerId] = mapped_column(index=True)
    number: Mapped[str] = mapped_column(unique=True)
    type: Mapped[AccountType]
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.ACTIVE)
    balance: Mapped[int] = mapped_column(default=0)
    opened_at: Mapped[CreatedAt]
    card_last_digits: Mapped[str | None]


AccountId = Annotated[UUID, mapped_column(sa.ForeignKey(Account.id))]


# What History searches. A query must repeat this expression exactly to use its index.
# The parentheses are those that PostgreSQL stores, which Alembic compares.
TRANSACTION_SEARCH_TEXT = "(((' ' || counterparty) || ' ') || coalesce(meta ->> 'note', ''))"


class Transaction(Base):
    """One movement on one customer account. A payment is a transaction that has a quote."""

    __tablename__ = "transactions"
    __table_args__ = (
        sa.CheckConstraint("amount >= 0 AND fee >= 0", name="amounts_not_negative"),
        sa.UniqueConstraint("customer_id", "idempotency_key"),
        sa.Index(None, "customer_id", "created_at", "id"),
        sa.Index(None, "customer_id", "type", "created_at", "id"),
        sa.Index(None, "account_id", "created_at", "id"),
        sa.Index(
            "ix_transactions_search",
            "customer_id",
            sa.literal_column(TRANSACTION_SEARCH_TEXT).label("search_text"),
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_using="gin",
            # Every search reads the whole pending list; this is the smallest size, in kB.
            postgresql_with={"gin_pending_list_limit": 64},
        ),
        sa.Index(
            "ix_transactions_pending",
            "created_at",
            "id",
            postgresql_where=sa.text("status = 'pending'"),
        ),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    account_id: Mapped[AccountId]
    type: Mapped[TransactionType]
    direction: Mapped[Direction]
    status: Mapped[TransactionStatus]
    amount: Mapped[int]
    fee: Mapped[int]
    counterparty: Mapped[str]
    reference: Mapped[str] = mapped_column(unique=True)
    details: Mapped[JsonObject] = mapped_column("meta")
    related_transaction_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("transactions.id", deferrable=True, initially="DEFERRED")
    )
    quote_id: Mapped[UUID | None] = mapped_column(unique=True)
    idempotency_key: Mapped[str | None]
    # False for a credit and for a move between the customer's own accounts.
    is_outgoing: Mapped[bool] = mapped_column(default=False)
    partner_reference: Mapped[str | None]
    next_check_at: Mapped[datetime | None]
    check_count: Mapped[int] = mapped_column(default=0)
    not_found_since: Mapped[datetime | None]

    @property
    def total(self) -> int:
        return calculate_total(self.direction, self.amount, self.fee)


# Deferred, so that a payment handler can refer to the transaction before it is inserted.
TransactionId = Annotated[
    UUID, mapped_column(sa.ForeignKey(Transaction.id, deferrable=True, initially="DEFERRED"))
]


def calculate_total(direction: Direction, amount: int, fee: int) -> int:
    """Return what leaves or reaches the customer's account."""
    return amount + fee if direction is Direction.DEBIT else amount - fee


class LedgerEntry(Base):
    """A signed change of one account. A trigger refuses a transaction whose sum is not zero."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        sa.CheckConstraint("(account_id IS NULL) <> (bank_account IS NULL)", name="one_account"),
        sa.CheckConstraint("(transaction_id IS NULL) <> (journal_id IS NULL)", name="one_cause"),
        sa.Index(
            None, "account_id", "created_at", postgresql_where=sa.text("account_id IS NOT NULL")
        ),
        {"info": APPEND_ONLY},
    )

    id: Mapped[int] = mapped_column(sa.Identity(), primary_key=True)
    created_at: Mapped[datetime]
    transaction_id: Mapped[TransactionId | None] = mapped_column(index=True)
    # For a move between two of the bank's own accounts: the id of the record that caused it.
    journal_id: Mapped[UUID | None]
    account_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(Account.id))
    # One of the bank's own accounts, such as "settlement:qris". It has no row to contend for.
    bank_account: Mapped[str | None]
    amount: Mapped[int]
