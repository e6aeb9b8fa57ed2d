from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from dateutil.relativedelta import relativedelta
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wafira.clock import get_business_date
from wafira.customers.models import CustomerId
from wafira.database import APPEND_ONLY, Base, CreatedAt, PrimaryKey
from wafira.investing.income import RateColumn, TaxedIncome, withhold_tax
from wafira.investing.working_days import roll_to_working_day
from wafira.ledger.models import AccountId, TransactionId

COUPON_DAY = 10


class BondOfferStatus(StrEnum):
    UPCOMING = "upcoming"
    OPEN = "open"
    CLOSED = "closed"


class BondOrderStatus(StrEnum):
    ORDERED = "ordered"
    ALLOTTED = "allotted"
    CANCELLED = "cancelled"
    MATURED = "matured"


class BondSeries(Base):
    """A fixed-coupon sukuk series. Its terms cannot change once it has an order."""

    __tablename__ = "bond_series"
    __table_args__ = (
        sa.CheckConstraint("offer_start <= offer_end", name="window_ordered"),
        sa.CheckConstraint("min_units BETWEEN 1 AND max_units", name="units_ordered"),
        sa.CheckConstraint("allotment_rate BETWEEN 0 AND 1", name="allotment_is_fraction"),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    coupon_rate: Mapped[RateColumn]
    tax_rate: Mapped[RateColumn] = mapped_column(default=Decimal("0.1"))
    tenor_months: Mapped[int]
    unit: Mapped[int]
    min_units: Mapped[int]
    # Per customer, over all orders.
    max_units: Mapped[int]
    offer_start: Mapped[date]
    offer_end: Mapped[date] = mapped_column(index=True)
    # The share of each order that the issuer granted; unset until staff enter it.
    allotment_rate: Mapped[RateColumn | None]

    @property
    def status(self) -> BondOfferStatus:
        today = get_business_date()
        if today < self.offer_start:
            return BondOfferStatus.UPCOMING
        return BondOfferStatus.OPEN if today <= self.offer_end else BondOfferStatus.CLOSED

    @property
    def first_coupon_date(self) -> date:
        return self.calculate_coupon_date(1)

    @property
    def maturity_date(self) -> date:
        return self.calculate_coupon_date(self.tenor_months)

    @property
    def unit_coupon(self) -> TaxedIncome:
        return self.calculate_coupon(1)

    def calculate_coupon_date(self, number: int) -> date:
        """A series is issued on the first 10th after its offer; coupon 1 is a month later."""
        month_count = number + (self.offer_end.day >= COUPON_DAY)
        return roll_to_working_day(
            self.offer_end + relativedelta(months=month_count, day=COUPON_DAY)
        )

    def calculate_coupon(self, units: int) -> TaxedIncome:
        return withhold_tax(units * self.unit * self.coupon_rate / 12, self.tax_rate)


class BondOrder(Base):
    __tablename__ = "bond_orders"
    __table_args__ = (
        sa.CheckConstraint("allotted_units BETWEEN 0 AND units", name="allotment_within_order"),
        sa.Index(None, "customer_id", "created_at", "id"),
        sa.Index(None, "series_code", "status"),
        sa.Index(
            None, "next_coupon_date", postgresql_where=sa.text("next_coupon_date IS NOT NULL")
        ),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    # Paid the order, and receives its coupons and principal.
    account_id: Mapped[AccountId]
    series_code: Mapped[str] = mapped_column(sa.ForeignKey(BondSeries.code))
    units: Mapped[int]
    allotted_units: Mapped[int | None]
    status: Mapped[BondOrderStatus] = mapped_column(default=BondOrderStatus.ORDERED)
    paid_coupon_count: Mapped[int] = mapped_column(default=0)
    next_coupon_date: Mapped[date | None]

    series: Mapped[BondSeries] = relationship(lazy="joined", innerjoin=True)

    @property
    def effective_units(self) -> int:
        return self.allotted_units or self.units

    @property
    def principal(self) -> int:
        return self.effective_units * self.series.unit

    @property
    def coupon(self) -> TaxedIncome:
        return self.series.calculate_coupon(self.effective_units)

    @property
    def coupons_received(self) -> int:
        return self.paid_coupon_count * self.coupon.net

    @property
    def is_cancellable(self) -> bool:
        return self.status is BondOrderStatus.ORDERED and self.series.status is BondOfferStatus.OPEN


IS_ORDER_OUTSTANDING = BondOrder.status.in_([BondOrderStatus.ORDERED, BondOrderStatus.ALLOTTED])


class BondCouponPayment(Base):
    """Its key makes a second payment of one coupon impossible."""

    __tablename__ = "bond_coupon_payments"
    __table_args__ = ({"info": APPEND_ONLY},)

    order_id: Mapped[UUID] = mapped_column(sa.ForeignKey(BondOrder.id), primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    transaction_id: Mapped[TransactionId]
