from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base, CreatedAt, JsonObject, PrimaryKey


class NotificationCategory(StrEnum):
    SECURITY = "security"
    TRANSACTION = "transaction"
    REMINDER = "reminder"
    APPLICATION = "application"


class Channel(StrEnum):
    SMS = "sms"
    EMAIL = "email"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        sa.Index(None, "customer_id", "created_at", "id"),
        sa.Index(None, "customer_id", postgresql_where=sa.text("read_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    category: Mapped[NotificationCategory]
    title: Mapped[JsonObject]
    body: Mapped[JsonObject]
    link: Mapped[JsonObject | None]
    read_at: Mapped[datetime | None]


class MutedCategory(Base):
    """A category whose notifications are stored as read and are not pushed."""

    __tablename__ = "muted_notification_categories"
    __table_args__ = (sa.CheckConstraint("category <> 'security'", name="not_security"),)

    customer_id: Mapped[CustomerId] = mapped_column(primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)


class OutboundMessage(Base):
    """An SMS or e-mail, stored before it is sent and retried until its gateway accepts it."""

    __tablename__ = "outbound_messages"
    __table_args__ = (
        sa.Index(None, "next_attempt_at", postgresql_where=sa.text("sent_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    notification_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(Notification.id), index=True)
    channel: Mapped[Channel]
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreatedAt]
    sent_at: Mapped[datetime | None]
