"""An application becomes an instalment contract or a pawn, which shares its id."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wafira.customers.models import CustomerId
from wafira.database import APPEND_ONLY, Base, CreatedAt, JsonObject, PrimaryKey
from wafira.documents.models import KycDocument
from wafira.ledger.models import Account, AccountId, TransactionId
from wafira.notifications.models import Notification


class FinancingProduct(StrEnum):
    GOLD_INSTALMENT = "gold_instalment"
    GOLD_PAWN = "gold_pawn"
    MULTIPURPOSE = "multipurpose"
    VEHICLE = "vehicle"


class FinancingApplicationStatus(StrEnum):
    SUBMITTED = "submitted"
    REVIEWING = "reviewing"
    APPROVED = "approved"
    REJECTED = "rejected"
    DISBURSED = "disbursed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


UNDECIDED_STATUSES = (FinancingApplicationStatus.SUBMITTED, FinancingApplicationStatus.REVIEWING)
OPEN_STATUSES = (*UNDECIDED_STATUSES, FinancingApplicationStatus.APPROVED)


class InstalmentContractStatus(StrEnum):
    ACTIVE = "active"
    PAID_OFF = "paid_off"
    SETTLED_EARLY = "settled_early"
    PAWNED = "pawned"


class PawnStatus(StrEnum):
    ACTIVE = "active"
    REDEEMED = "redeemed"
    SOLD = "sold"
    # All the gold was sold and did not cover the debt. No further storage fee accrues.
    SHORTFALL = "shortfall"


UNPAID_PAWN_STATUSES = (PawnStatus.ACTIVE, PawnStatus.SHORTFALL)


class PawnEntryKind(StrEnum):
    LOAN = "loan"
    STORAGE_FEE = "storage_fee"
    ADMIN_FEE = "admin_fee"
    ADMIN_FEE_PAYMENT = "admin_fee_payment"
    STORAGE_FEE_PAYMENT = "storage_fee_payment"
    LOAN_PAYMENT = "loan_payment"
    SALE = "sale"
    SURPLUS = "surplus"


class VehicleType(StrEnum):
    NEW_CAR = "new_car"
    USED_CAR = "used_car"
    MOTORCYCLE = "motorcycle"


class Dealer(Base):
    """A vehicle dealer. It is paid into its savings account at this bank."""

    __tablename__ = "dealers"

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    name: Mapped[str]
    city: Mapped[str]
    # As staff entered them; `verify_dealer_account` checks both and sets `account_id`.
    account_number: Mapped[str]
    account_holder_name: Mapped[str]
    account_id: Mapped[AccountId] = mapped_column(unique=True)
    is_active: Mapped[bool] = mapped_column(default=True)

    account: Mapped[Account] = relationship()


class FinancingApplication(Base):
    __tablename__ = "financing_applications"
    __table_args__ = (
        sa.Index(None, "customer_id", "created_at", "id"),
        sa.Index(
            None,
            "customer_id",
            "product",
            unique=True,
            postgresql_where=sa.text("status IN ('submitted', 'reviewing', 'approved')"),
        ),
        sa.Index(
            None,
            "collateral_ref",
            unique=True,
            postgresql_where=sa.text(
                "status IN ('submitted', 'reviewing', 'approved', 'disbursed')"
            ),
        ),
        sa.Index(None, "accept_by", postgresql_where=sa.text("status = 'approved'")),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    product: Mapped[FinancingProduct]
    status: Mapped[FinancingApplicationStatus]
    # What the bank finances or lends.
    amount: Mapped[int]
    tenor_months: Mapped[int | None]
    down_payment: Mapped[int]
    # The gold instalment plan that a pawn pledges.
    collateral_ref: Mapped[UUID | None] = mapped_column(sa.ForeignKey("financing_applications.id"))
    income_document_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(KycDocument.id))
    reason: Mapped[str | None]
    accept_by: Mapped[datetime | None]
    # The customer's inputs: a `FinancingOrder`.
    order: Mapped[JsonObject]
    # `FinancingTerms` as submitted and, once disbursed, as signed.
    terms: Mapped[JsonObject]

    events: Mapped[list["FinancingApplicationEvent"]] = relationship(
        order_by="FinancingApplicationEvent.id"
    )
    contract: Mapped["InstalmentContract | None"] = relationship(back_populates="application")
    pawn: Mapped["Pawn | None"] = relationship(back_populates="application")


ApplicationId = Annotated[UUID, mapped_column(sa.ForeignKey(FinancingApplication.id))]


class FinancingApplicationEvent(Base):
    __tablename__ = "financing_application_events"
    __table_args__ = (sa.UniqueConstraint("application_id", "status"), {"info": APPEND_ONLY})

    id: Mapped[int] = mapped_column(sa.Identity(), primary_key=True)
    created_at: Mapped[CreatedAt]
    application_id: Mapped[ApplicationId]
    status: Mapped[FinancingApplicationStatus]


class InstalmentContract(Base):
    __tablename__ = "instalment_contracts"
    __table_args__ = (
        sa.Index(None, "next_debit_date", postgresql_where=sa.text("next_debit_date IS NOT NULL")),
        sa.Index(
            None, "next_notice_date", postgresql_where=sa.text("next_notice_date IS NOT NULL")
        ),
    )

    id: Mapped[ApplicationId] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId] = mapped_column(index=True)
    product: Mapped[FinancingProduct]
    status: Mapped[InstalmentContractStatus]
    start_date: Mapped[date]
    tenor_months: Mapped[int]
    monthly_amount: Mapped[int]
    margin: Mapped[int]
    grams: Mapped[Decimal | None] = mapped_column(sa.Numeric(18, 4))
    paid_count: Mapped[int]
    paid_amount: Mapped[int]
    remaining_amount: Mapped[int]
    remaining_principal: Mapped[int]
    waived_margin: Mapped[int]
    # The three dates are null once the contract is closed.
    next_due_date: Mapped[date | None]
    next_notice_date: Mapped[date | None]
    next_debit_date: Mapped[date | None]
    # Set while automatic debit is authorised.
    debit_account_id: Mapped[AccountId | None]

    application: Mapped[FinancingApplication] = relationship(back_populates="contract")


class FinancingSchedule(Base):
    """One instalment."""

    __tablename__ = "financing_schedules"
    __table_args__ = (sa.UniqueConstraint("application_id", "number"),)

    id: Mapped[PrimaryKey]
    application_id: Mapped[ApplicationId]
    number: Mapped[int]
    due_date: Mapped[date]
    amount: Mapped[int]
    # The part of `amount` that is not margin.
    principal: Mapped[int]
    paid: Mapped[bool] = mapped_column(default=False)
    transaction_id: Mapped[TransactionId | None]


class Pawn(Base):
    __tablename__ = "pawns"
    __table_args__ = (
        sa.CheckConstraint("principal >= 0 AND unpaid_fee >= 0", name="debt_not_negative"),
        sa.Index(
            None, "next_notice_date", postgresql_where=sa.text("next_notice_date IS NOT NULL")
        ),
        sa.Index(None, "due_date", "id", postgresql_where=sa.text("status = 'active'")),
    )

    id: Mapped[ApplicationId] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId] = mapped_column(index=True)
    # Received the loan, and receives a sale's surplus.
    account_id: Mapped[AccountId]
    status: Mapped[PawnStatus]
    grams: Mapped[Decimal] = mapped_column(sa.Numeric(18, 4))
    principal: Mapped[int]
    appraised_value: Mapped[int]
    storage_fee_rate: Mapped[Decimal] = mapped_column(sa.Numeric(7, 6))
    # Per fee period.
    storage_fee: Mapped[int]
    # `unpaid_fee` covers the periods up to this date; later ones are added on the next change.
    charged_through: Mapped[date]
    unpaid_fee: Mapped[int]
    due_date: Mapped[date]
    next_notice_date: Mapped[date | None]
    sale_notice_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(Notification.id))
    sold_grams: Mapped[Decimal | None] = mapped_column(sa.Numeric(18, 4))

    application: Mapped[FinancingApplication] = relationship(back_populates="pawn")


class PawnEntry(Base):
    """A line of a pawn's statement. Charges are positive, and the lines sum to the debt."""

    __tablename__ = "pawn_entries"
    __table_args__ = ({"info": APPEND_ONLY},)

    id: Mapped[int] = mapped_column(sa.Identity(), primary_key=True)
    pawn_id: Mapped[UUID] = mapped_column(sa.ForeignKey(Pawn.id), index=True)
    kind: Mapped[PawnEntryKind]
    entry_date: Mapped[date]
    amount: Mapped[int]
    transaction_id: Mapped[TransactionId | None]
    # The basis of a storage fee.
    period_end: Mapped[date | None]
    appraised_value: Mapped[int | None]
    storage_fee_rate: Mapped[Decimal | None] = mapped_column(sa.Numeric(7, 6))
