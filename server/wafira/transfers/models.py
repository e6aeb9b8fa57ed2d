from datetime import date, datetime

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import APPEND_ONLY, Base, PrimaryKey
from wafira.ledger.models import TransactionId


class Beneficiary(Base):
    """An account whose holder the customer has checked. Only saved and paid ones are listed."""

    __tablename__ = "beneficiaries"
    __table_args__ = (
        sa.UniqueConstraint("customer_id", "bank_code", "account_number"),
        sa.Index(None, "customer_id", postgresql_where=sa.text("is_saved")),
        sa.Index(None, "customer_id", "last_paid_at"),
    )

    id: Mapped[PrimaryKey]
    customer_id: Mapped[CustomerId]
    bank_code: Mapped[str]
    account_number: Mapped[str]
    name: Mapped[str]
    nickname: Mapped[str | None]
    is_saved: Mapped[bool] = mapped_column(default=False)
    last_paid_at: Mapped[datetime | None]


class DailyTransferTotal(Base):
    """A running total, so that the limit check does not read the day's transactions."""

    __tablename__ = "daily_transfer_totals"

    customer_id: Mapped[CustomerId] = mapped_column(primary_key=True)
    business_date: Mapped[date] = mapped_column(primary_key=True)
    amount: Mapped[int]


class IncomingTransfer(Base):
    """A credit from another bank. The primary key makes the sender's request idempotent."""

    __tablename__ = "incoming_transfers"
    __table_args__ = ({"info": APPEND_ONLY},)

    partner_reference: Mapped[str] = mapped_column(primary_key=True)
    transaction_id: Mapped[TransactionId]
    account_number: Mapped[str]
    amount: Mapped[int]
