from datetime import datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base, CreatedAt, PrimaryKey
from wafira.ledger.models import TransactionId


class SupportReason(StrEnum):
    NOT_RECEIVED = "not_received"
    WRONG_AMOUNT = "wrong_amount"
    CHARGED_TWICE = "charged_twice"
    NOT_RECOGNIZED = "not_recognized"
    OTHER = "other"


class SupportCase(Base):
    """A customer's report about one transaction. It is open until staff reply."""

    __tablename__ = "support_cases"
    __table_args__ = (sa.Index(None, "customer_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    transaction_id: Mapped[TransactionId] = mapped_column(index=True)
    reason: Mapped[SupportReason]
    message: Mapped[str]
    reply: Mapped[str | None]
    replied_at: Mapped[datetime | None]
