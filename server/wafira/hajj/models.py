from datetime import date
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base, CreatedAt, JsonObject, PrimaryKey
from wafira.ledger.models import AccountId, Transaction


class HajjRunStatus(StrEnum):
    SUCCESS = "success"
    RETRYING = "retrying"
    SKIPPED = "skipped"
    # The customer paused, stopped or rescheduled the plan between two attempts.
    CANCELLED = "cancelled"


class HajjRunFailure(StrEnum):
    INSUFFICIENT_FUNDS = "insufficient_funds"
    ACCOUNT_UNAVAILABLE = "account_unavailable"


class PilgrimageKind(StrEnum):
    HAJJ = "hajj"
    UMRAH = "umrah"


class HajjPlan(Base):
    """An account has one row for life, so that restarting a plan cannot pay a month twice."""

    __tablename__ = "hajj_plans"
    __table_args__ = (
        sa.CheckConstraint("day_of_month BETWEEN 1 AND 28", name="day_in_every_month"),
        sa.Index(None, "next_run", postgresql_where=sa.text("active")),
    )

    id: Mapped[PrimaryKey]
    customer_id: Mapped[CustomerId]
    account_id: Mapped[AccountId] = mapped_column(unique=True)
    source_account_id: Mapped[AccountId]
    monthly_amount: Mapped[int]
    day_of_month: Mapped[int]
    # False while paused or stopped.
    active: Mapped[bool]
    is_stopped: Mapped[bool] = mapped_column(default=False)
    # The scheduled date of the open period. `next_run` is later only during retries.
    due_date: Mapped[date]
    next_run: Mapped[date]


class HajjRun(Base):
    """The attempts to pay one due date."""

    __tablename__ = "hajj_runs"
    __table_args__ = (
        sa.UniqueConstraint("plan_id", "due_date"),
        sa.Index(
            None, "plan_id", "period", unique=True, postgresql_where=sa.text("status = 'success'")
        ),
        sa.Index(None, "customer_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    plan_id: Mapped[UUID] = mapped_column(sa.ForeignKey(HajjPlan.id))
    # The first day of `due_date`'s month.
    period: Mapped[date]
    due_date: Mapped[date]
    amount: Mapped[int]
    status: Mapped[HajjRunStatus]
    attempt_count: Mapped[int]
    failure: Mapped[HajjRunFailure | None]
    transaction_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(Transaction.id))


class PilgrimagePackage(Base):
    __tablename__ = "pilgrimage_packages"

    id: Mapped[PrimaryKey]
    kind: Mapped[PilgrimageKind]
    name: Mapped[JsonObject]
    description: Mapped[JsonObject]
    # One item a line.
    inclusions: Mapped[JsonObject]
    organizer: Mapped[str]
    contact_phone: Mapped[str]
    price: Mapped[int]
    day_count: Mapped[int]
    departure_city: Mapped[str]
    # None when departure follows a waiting list.
    departure_date: Mapped[date | None]
    is_active: Mapped[bool] = mapped_column(default=True)
