from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.database import Base, CreatedAt, PrimaryKey


class KycStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"


class IncomeBand(StrEnum):
    """Monthly income in rupiah."""

    UNDER_3_MILLION = "under_3_million"
    FROM_3_TO_10_MILLION = "from_3_to_10_million"
    FROM_10_TO_25_MILLION = "from_10_to_25_million"
    OVER_25_MILLION = "over_25_million"


class Language(StrEnum):
    INDONESIAN = "id"
    ENGLISH = "en"


class Customer(Base):
    """A customer or, until `kyc_status` is approved, an applicant with incomplete personal data."""

    __tablename__ = "customers"
    __table_args__ = (
        sa.Index(
            None, "national_id", unique=True, postgresql_where=sa.text("kyc_status = 'approved'")
        ),
        sa.Index(
            None, "full_name", postgresql_using="gin", postgresql_ops={"full_name": "gin_trgm_ops"}
        ),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    full_name: Mapped[str] = mapped_column(default="")
    national_id: Mapped[str | None]
    birth_date: Mapped[date | None]
    phone: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str | None]
    address: Mapped[str | None]
    occupation: Mapped[str | None]
    income_band: Mapped[IncomeBand | None]
    account_purpose: Mapped[str | None]
    kyc_status: Mapped[KycStatus]
    reject_reason: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.INDONESIAN)
    pin_hash: Mapped[str | None]
    pin_fail_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    known_device_hash: Mapped[str | None]
    # Set by a PIN reset or a change of phone or e-mail; caps outgoing money for 24 hours.
    credentials_changed_at: Mapped[datetime | None]
    # The first of a series of changes under 24 hours apart, which share one allowance.
    security_cap_started_at: Mapped[datetime | None]


CustomerId = Annotated[UUID, mapped_column(sa.ForeignKey(Customer.id))]
