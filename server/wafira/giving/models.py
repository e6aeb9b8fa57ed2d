from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wafira.database import APPEND_ONLY, Base, CreatedAt, JsonObject, PrimaryKey


class GivingFund(StrEnum):
    """An institution must keep these apart. Charity (sedekah) belongs to the infaq fund."""

    ZAKAT = "zakat"
    INFAQ = "infaq"
    DONATION = "donation"


class CampaignKind(StrEnum):
    DONATION = "donation"
    INFAQ = "infaq"


class CampaignCause(StrEnum):
    EDUCATION = "education"
    HEALTH = "health"
    DISASTER_RELIEF = "disaster_relief"
    MOSQUE = "mosque"
    FOOD = "food"
    WATER = "water"
    OTHER = "other"


class Institution(Base):
    __tablename__ = "institutions"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    description: Mapped[JsonObject]
    # Only a licensed zakat institution has one, and only such an institution may receive zakat.
    zakat_licence_number: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)


InstitutionId = Annotated[UUID, mapped_column(sa.ForeignKey(Institution.id))]


class Campaign(Base):
    __tablename__ = "campaigns"
    __table_args__ = (sa.Index(None, "created_at", "id", postgresql_where=sa.text("is_active")),)

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    institution_id: Mapped[InstitutionId]
    kind: Mapped[CampaignKind]
    cause: Mapped[CampaignCause]
    title: Mapped[JsonObject]
    description: Mapped[JsonObject]
    target: Mapped[int]
    collected: Mapped[int] = mapped_column(default=0)
    donation_count: Mapped[int] = mapped_column(default=0)
    # The last day on which it accepts money.
    ends_on: Mapped[date | None]
    is_active: Mapped[bool] = mapped_column(default=True)

    institution: Mapped[Institution] = relationship(lazy="selectin")


class InstitutionBalance(Base):
    """`owed` equals the sum of the fund's ledger account, without having to add it up."""

    __tablename__ = "institution_balances"
    __table_args__ = (
        sa.CheckConstraint("paid_out <= collected", name="paid_out_within_collected"),
    )

    institution_id: Mapped[InstitutionId] = mapped_column(primary_key=True)
    fund: Mapped[GivingFund] = mapped_column(primary_key=True)
    collected: Mapped[int]
    paid_out: Mapped[int] = mapped_column(default=0)

    institution: Mapped[Institution] = relationship(lazy="selectin")

    @property
    def owed(self) -> int:
        return self.collected - self.paid_out


class InstitutionPayout(Base):
    """A remittance that the bank made outside this system, as staff recorded it."""

    __tablename__ = "institution_payouts"
    __table_args__ = (
        sa.UniqueConstraint("institution_id", "fund", "reference"),
        sa.Index(None, "institution_id", "fund", "created_at", "id"),
        {"info": APPEND_ONLY},
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    institution_id: Mapped[InstitutionId]
    fund: Mapped[GivingFund]
    amount: Mapped[int]
    reference: Mapped[str]
