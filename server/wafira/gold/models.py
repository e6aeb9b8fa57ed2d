from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import APPEND_ONLY, Base, CreatedAt, PrimaryKey

GRAM_STEP = Decimal("0.0001")
NO_GRAMS = Decimal("0.0000")

GramColumn = Annotated[Decimal, mapped_column(sa.Numeric(18, 4), default=NO_GRAMS)]


class GoldBucket(StrEnum):
    FREE = "free"
    # Held for a pawn application that awaits its decision.
    RESERVED = "reserved"
    PLEDGED = "pledged"


class GoldPrice(Base):
    """Named from the customer's side: `sell_per_gram` is the lower, buyback price."""

    __tablename__ = "gold_prices"
    __table_args__ = (
        sa.CheckConstraint("sell_per_gram BETWEEN 1 AND buy_per_gram", name="spread_not_negative"),
        sa.Index(None, "at", postgresql_where=sa.text("is_plausible")),
    )

    at: Mapped[datetime] = mapped_column(primary_key=True)
    buy_per_gram: Mapped[int]
    sell_per_gram: Mapped[int]
    is_plausible: Mapped[bool] = mapped_column(default=True)


class GoldHolding(Base):
    """The sums of a customer's movements. Only `wafira.gold.holdings` changes it."""

    __tablename__ = "gold_holdings"
    __table_args__ = (
        sa.CheckConstraint(
            "least(free_grams, reserved_grams, pledged_grams, cost) >= 0", name="not_negative"
        ),
    )

    id: Mapped[PrimaryKey]
    customer_id: Mapped[CustomerId] = mapped_column(unique=True)
    free_grams: Mapped[GramColumn]
    reserved_grams: Mapped[GramColumn]
    pledged_grams: Mapped[GramColumn]
    # What was paid for the grams still held.
    cost: Mapped[int] = mapped_column(default=0)

    @property
    def grams(self) -> Decimal:
        return self.free_grams + self.reserved_grams + self.pledged_grams

    @property
    def avg_cost(self) -> int:
        return round(self.cost / self.grams) if self.grams else 0


class GoldMovement(Base):
    """Grams that went from one bucket to another. No bucket means the bank's own stock."""

    __tablename__ = "gold_movements"
    __table_args__ = (
        sa.CheckConstraint("grams > 0", name="grams_positive"),
        sa.CheckConstraint("source IS DISTINCT FROM destination", name="buckets_differ"),
        sa.Index(None, "customer_id", "created_at", "id"),
        {"info": APPEND_ONLY},
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    source: Mapped[GoldBucket | None]
    destination: Mapped[GoldBucket | None]
    grams: Mapped[GramColumn]
    # The price paid for a purchase or received for a sale; 0 for a move between buckets.
    amount: Mapped[int]
    # The transaction, plan or pawn that caused it.
    cause_id: Mapped[UUID | None]
