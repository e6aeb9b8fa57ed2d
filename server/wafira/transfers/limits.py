"""The daily transfer limit, per customer and WIB day."""

from datetime import date
from typing import ClassVar
from uuid import UUID

import sqlalchemy as sa
from pydantic import Field
from sqlalchemy.dialects.postgresql import insert

from wafira.clock import get_business_date
from wafira.database import Base, execute_core
from wafira.product_settings import ProductSettings
from wafira.transfers.errors import DailyLimitExceededError
from wafira.transfers.models import DailyTransferTotal

totals = Base.metadata.tables[DailyTransferTotal.__tablename__]

SELECT_DAILY_TOTAL = sa.select(totals.c.amount).where(
    totals.c.customer_id == sa.bindparam("customer_id"),
    totals.c.business_date == sa.bindparam("business_date"),
)
INSERT_DAILY_TOTAL = insert(totals)
CHANGE_DAILY_TOTAL = INSERT_DAILY_TOTAL.on_conflict_do_update(
    index_elements=totals.primary_key,
    set_={"amount": totals.c.amount + INSERT_DAILY_TOTAL.excluded.amount},
).returning(totals.c.amount)


class TransferSettings(ProductSettings):
    key: ClassVar[str] = "transfers"
    title: ClassVar[str] = "Transfers"

    daily_limit: int = Field(default=50_000_000, gt=0, le=10**12, title="Daily limit (Rp)")
    interbank_fee: int = Field(default=2_500, ge=0, le=100_000, title="Fee to another bank (Rp)")


def get_remaining_limit(customer_id: UUID, daily_limit: int) -> int:
    parameters = {"customer_id": customer_id, "business_date": get_business_date()}
    daily_total: int = execute_core(SELECT_DAILY_TOTAL, parameters).scalar() or 0
    return max(daily_limit - daily_total, 0)


def change_daily_total(customer_id: UUID, business_date: date, change: int) -> int:
    parameters = {"customer_id": customer_id, "business_date": business_date, "amount": change}
    daily_total: int = execute_core(CHANGE_DAILY_TOTAL, parameters).scalar_one()
    return daily_total


def consume_daily_limit(
    customer_id: UUID, business_date: date, amount: int, daily_limit: int
) -> None:
    """Add `amount` to the day's total. After DailyLimitExceededError, roll back."""
    daily_total = change_daily_total(customer_id, business_date, amount)
    if daily_total > daily_limit:
        raise DailyLimitExceededError(amount, max(daily_limit - (daily_total - amount), 0))
