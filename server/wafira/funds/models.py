from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wafira.customers.models import CustomerId
from wafira.database import APPEND_ONLY, Base, CreatedAt, PrimaryKey
from wafira.ledger.models import AccountId, TransactionId

UNIT_STEP = Decimal("0.0001")

FourDecimals = Annotated[Decimal, mapped_column(sa.Numeric(22, 4))]


class RiskLevel(StrEnum):
    """From lowest to highest."""

    CONSERVATIVE = "conservative"
    MODERATE = "moderate"
    AGGRESSIVE = "aggressive"


class FundType(StrEnum):
    MONEY_MARKET = "money_market"
    SUKUK = "sukuk"
    MIXED = "mixed"
    EQUITY = "equity"


RISK_LEVELS_BY_TYPE = {
    FundType.MONEY_MARKET: RiskLevel.CONSERVATIVE,
    FundType.SUKUK: RiskLevel.MODERATE,
    FundType.MIXED: RiskLevel.MODERATE,
    FundType.EQUITY: RiskLevel.AGGRESSIVE,
}


class FundOrderSide(StrEnum):
    PURCHASE = "purchase"
    REDEMPTION = "redemption"


class Fund(Base):
    __tablename__ = "funds"

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    # The fund's identifier at the market-data partner.
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    manager: Mapped[str]
    type: Mapped[FundType]
    min_purchase: Mapped[int]
    # Holders can always redeem.
    is_on_sale: Mapped[bool] = mapped_column(default=True)

    @property
    def risk_level(self) -> RiskLevel:
        return RISK_LEVELS_BY_TYPE[self.type]


FundId = Annotated[UUID, mapped_column(sa.ForeignKey(Fund.id))]


class FundNav(Base):
    """The net asset value per unit on one exchange day."""

    __tablename__ = "fund_navs"
    __table_args__ = (sa.CheckConstraint("nav > 0", name="nav_positive"), {"info": APPEND_ONLY})

    fund_id: Mapped[FundId] = mapped_column(primary_key=True)
    nav_date: Mapped[date] = mapped_column(primary_key=True)
    nav: Mapped[FourDecimals]


class RiskProfile(Base):
    __tablename__ = "risk_profiles"

    customer_id: Mapped[CustomerId] = mapped_column(primary_key=True)
    level: Mapped[RiskLevel]


class FundHolding(Base):
    __tablename__ = "fund_holdings"
    __table_args__ = (
        sa.CheckConstraint("redeeming_units BETWEEN 0 AND units", name="units_cover_redemptions"),
    )

    customer_id: Mapped[CustomerId] = mapped_column(primary_key=True)
    fund_id: Mapped[FundId] = mapped_column(primary_key=True)
    # Paid the latest purchase, and receives redemptions.
    account_id: Mapped[AccountId]
    units: Mapped[FourDecimals] = mapped_column(default=Decimal())
    # The part of `units` whose redemption awaits its NAV.
    redeeming_units: Mapped[FourDecimals] = mapped_column(default=Decimal())
    # What was paid for `units`.
    cost: Mapped[int] = mapped_column(default=0)
    # The purchases that await their NAV.
    processing_amount: Mapped[int] = mapped_column(default=0)

    @property
    def free_units(self) -> Decimal:
        return self.units - self.redeeming_units


class FundOrder(Base):
    """Processing until `nav` is set. A purchase then gets its units, a redemption its amount."""

    __tablename__ = "fund_orders"
    __table_args__ = (
        sa.UniqueConstraint("customer_id", "request_key"),
        sa.Index(None, "customer_id", "fund_id", "created_at", "id"),
        sa.Index(None, "id", postgresql_where=sa.text("nav IS NULL")),
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    fund_id: Mapped[FundId]
    side: Mapped[FundOrderSide]
    trade_date: Mapped[date]
    amount: Mapped[int | None]
    units: Mapped[FourDecimals | None]
    nav: Mapped[FourDecimals | None]
    transaction_id: Mapped[TransactionId | None]
    # Makes a repeated redemption request return the first order.
    request_key: Mapped[UUID | None]

    fund: Mapped[Fund] = relationship()
