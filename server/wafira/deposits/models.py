from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from dateutil.relativedelta import relativedelta
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base, CreatedAt, PrimaryKey
from wafira.investing.income import RateColumn
from wafira.ledger.models import AccountId, TransactionId


class DepositStatus(StrEnum):
    ACTIVE = "active"
    MATURED = "matured"
    WITHDRAWN = "withdrawn"


class Deposit(Base):
    """A mudharabah deposit. `ratio`, `start_date` and `maturity_date` are the current term's."""

    __tablename__ = "deposits"
    __table_args__ = (
        sa.Index(None, "customer_id", "created_at", "id"),
        sa.Index(
            None, "next_profit_date", postgresql_where=sa.text("next_profit_date IS NOT NULL")
        ),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    # The account of type `deposit` that holds the principal.
    account_id: Mapped[AccountId] = mapped_column(unique=True)
    payout_account_id: Mapped[AccountId]
    principal: Mapped[int]
    tenor_months: Mapped[int]
    # The customer's share (nisbah).
    ratio: Mapped[RateColumn]
    placement_date: Mapped[date]
    start_date: Mapped[date]
    maturity_date: Mapped[date]
    rollover: Mapped[bool]
    status: Mapped[DepositStatus] = mapped_column(default=DepositStatus.ACTIVE)
    elapsed_month_count: Mapped[int] = mapped_column(default=0)
    next_profit_date: Mapped[date | None]
    profit_received: Mapped[int] = mapped_column(default=0)

    def calculate_anniversary(self, month_count: int) -> date:
        """Count from the placement, so that a short month does not shift the later dates."""
        return self.placement_date + relativedelta(months=month_count)


class PoolIncome(Base):
    """A calendar month's income per Rp1,000 of pooled funds (HI-1000)."""

    __tablename__ = "deposit_pool_incomes"
    __table_args__ = (sa.CheckConstraint("extract(day FROM month) = 1", name="first_of_month"),)

    id: Mapped[PrimaryKey]
    month: Mapped[date] = mapped_column(unique=True)
    income_per_thousand: Mapped[Decimal] = mapped_column(sa.Numeric(8, 4))


class DepositProfitShare(Base):
    """One completed month. It is paid once the pool income of `income_month` has been entered."""

    __tablename__ = "deposit_profit_shares"
    __table_args__ = (
        sa.UniqueConstraint("deposit_id", "due_date"),
        sa.Index(None, "id", postgresql_where=sa.text("net_amount IS NULL")),
        sa.Index(None, "income_month", "net_amount"),
    )

    id: Mapped[PrimaryKey]
    customer_id: Mapped[CustomerId]
    deposit_id: Mapped[UUID] = mapped_column(sa.ForeignKey(Deposit.id))
    due_date: Mapped[date]
    income_month: Mapped[date]
    ratio: Mapped[RateColumn]
    net_amount: Mapped[int | None]
    transaction_id: Mapped[TransactionId | None]
