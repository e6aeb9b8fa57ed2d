from datetime import date, datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base, CreatedAt, JsonObject, PrimaryKey
from wafira.ledger.models import Transaction
from wafira.partners.card_issuer import CardStatus


class Card(Base):
    """The last known state of a customer's card. The issuer holds the record."""

    __tablename__ = "cards"
    __table_args__ = (
        sa.Index(None, "sync_due_at", postgresql_where=sa.text("sync_due_at IS NOT NULL")),
        sa.Index(
            None,
            "due_date",
            postgresql_where=sa.text(
                "bill_amount > 0 AND reminded_due_date IS DISTINCT FROM due_date"
            ),
        ),
    )

    id: Mapped[PrimaryKey]
    customer_id: Mapped[CustomerId] = mapped_column(unique=True)
    issuer_card_id: Mapped[str]
    version: Mapped[int]
    masked_number: Mapped[str]
    holder_name: Mapped[str]
    status: Mapped[CardStatus]
    # True when the customer blocked the card, and so may unblock it.
    is_frozen: Mapped[bool]
    limit: Mapped[int]
    available: Mapped[int]
    outstanding: Mapped[int]
    bill_amount: Mapped[int]
    min_payment: Mapped[int]
    due_date: Mapped[date]
    terms: Mapped[JsonObject]
    synced_at: Mapped[datetime]
    sync_due_at: Mapped[datetime | None]
    is_freeze_pending: Mapped[bool] = mapped_column(default=False)
    reminded_due_date: Mapped[date | None]
    last_payment_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey(Transaction.id, deferrable=True, initially="DEFERRED")
    )


class CardEvent(Base):
    """An event that the issuer has delivered, so that a redelivery notifies nobody."""

    __tablename__ = "card_events"

    id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
