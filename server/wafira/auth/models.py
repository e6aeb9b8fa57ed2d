from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import Customer, CustomerId, Language
from wafira.database import Base, CreatedAt, JsonObject, PrimaryKey
from wafira.notifications.models import Channel


class SessionScope(StrEnum):
    BANKING = "banking"
    ONBOARDING = "onboarding"


class SessionEndReason(StrEnum):
    SIGNED_OUT = "signed_out"
    OTHER_DEVICE = "other_device"
    CREDENTIALS_CHANGED = "credentials_changed"
    EXPIRED = "expired"


class CustomerSession(Base):
    __tablename__ = "customer_sessions"

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId] = mapped_column(index=True)
    scope: Mapped[SessionScope]
    device_name: Mapped[str]
    last_used_at: Mapped[CreatedAt]
    end_reason: Mapped[SessionEndReason | None]


class Verification(Base):
    """An attempt to prove control of a phone number, an e-mail address or both, for one purpose."""

    __tablename__ = "verifications"

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    token_hash: Mapped[str] = mapped_column(unique=True)
    purpose: Mapped[str]
    customer_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(Customer.id))
    language: Mapped[Language]
    device_hash: Mapped[str | None]
    is_known_device: Mapped[bool] = mapped_column(default=False)
    # None when the purpose needs no SMS code.
    phone: Mapped[str | None]
    is_phone_verified: Mapped[bool] = mapped_column(default=False)
    requires_email: Mapped[bool] = mapped_column(default=False)
    # None while the customer has yet to give an address.
    email: Mapped[str | None]
    is_email_editable: Mapped[bool] = mapped_column(default=False)
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    # Whatever the purpose must remember until it completes.
    context: Mapped[JsonObject] = mapped_column(default=dict)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    is_consumed: Mapped[bool] = mapped_column(default=False)


class Otp(Base):
    __tablename__ = "otps"
    __table_args__ = (
        sa.Index(None, "next_delivery_at", postgresql_where=sa.text("NOT is_delivered")),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    verification_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey(Verification.id, ondelete="CASCADE"), index=True
    )
    channel: Mapped[Channel]
    recipient: Mapped[str]
    # None until the delivery task generates the code.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    next_delivery_at: Mapped[CreatedAt]
    is_delivered: Mapped[bool] = mapped_column(default=False)
