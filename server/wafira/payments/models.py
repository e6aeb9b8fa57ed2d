from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base, CreatedAt, JsonObject, PrimaryKey


class Quote(Base):
    """A priced order. The confirmation shows exactly this, and a payment charges exactly this."""

    __tablename__ = "quotes"
    __table_args__ = (sa.Index(None, "customer_id", "created_at"),)

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    counterparty: Mapped[str]
    payee_key: Mapped[str | None]
    amount: Mapped[int]
    fee: Mapped[int]
    details: Mapped[JsonObject]
    expires_at: Mapped[datetime] = mapped_column(index=True)
