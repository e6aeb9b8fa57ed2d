from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId, Language
from wafira.database import Base, CreatedAt, PrimaryKey
from wafira.documents.evidence import IdentityEvidence

REVIEW_KIND = "recovery"
FREEZE_REVIEW_KIND = "freeze_link"


class RecoveryStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    # Another request for the same customer was approved first.
    CANCELLED = "cancelled"


class Recovery(IdentityEvidence, Base):
    """A request to replace a customer's contacts. The customer's lock guards a submitted one."""

    __tablename__ = "recoveries"

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId] = mapped_column(index=True)
    status: Mapped[RecoveryStatus] = mapped_column(default=RecoveryStatus.DRAFT)
    # Both were verified by OTP; either may equal the one on file.
    phone: Mapped[str]
    email: Mapped[str]
    language: Mapped[Language]
    has_matched_card: Mapped[bool]
    has_matched_pin: Mapped[bool] = mapped_column(default=False)
    approver_ids: Mapped[list[UUID]] = mapped_column(sa.ARRAY(sa.Uuid), default=list)
    reject_reason: Mapped[str | None]
    submitted_at: Mapped[datetime | None]


class FreezeLink(Base):
    __tablename__ = "freeze_links"

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    token_hash: Mapped[str] = mapped_column(unique=True)
    customer_id: Mapped[CustomerId] = mapped_column(index=True)
    # The contacts that the link was sent to.
    phone: Mapped[str]
    email: Mapped[str | None]
    used_at: Mapped[datetime | None]
    # What staff found when they followed up its use.
    resolution: Mapped[str | None]
