"""The daily transfer limit, per customer and WIB day."""

from datetime import date
from typing import ClassVar
from uuid import UUID

import sqlalchemy as sa
from pydantic import Field
from sqlalchemy.dialects.postgresql import insert

from wafira.clock import get_business_date
from wafira.database import Base, db
from wafira.prepared_statement import PreparedStatement
from wafira.product_settings import ProductSettings
from wafira.transfers.models import DailyTransferTotal

totals = Base.metadata.tables[DailyTransferTotal.__tablename__]

SELECT_DAILY_TOTAL = PreparedStatement(
    sa.select(totals.c.amount).where(
        totals.c.customer_id == sa.bindparam("customer_id"),
        totals.c.business_date == sa.bindparam("business_date"),
    )
)
INSERT_DAILY_TOTAL = insert(totals)
UPSERT_DAILY_TOTAL = INSERT_DAILY_TOTAL.on_conflict_do_update(
    index_elements=totals.primary_key,
    set_={"amount": totals.c.amount + INSERT_DAILY_TOTAL.excluded.amount},
)


class TransferSettings(ProductSettings):
    key: ClassVar[str] = "transfers"
    title: ClassVar[str] = "Transfers"

    daily_limit: int = Field(default=50_000_000, gt=0, le=10**12, title="Daily limit (Rp)")
    interbank_fee: int = Field(default=2_500, ge=0, le=100_000, title="Fee to another bank (Rp)")


def get_remaining_limit(customer_id: UUID, daily_limit: int) -> int:
    result = SELECT_DAILY_TOTAL.execute(customer_id=customer_id, business_date=get_business_date())
    daily_total: int = result.scalar() or 0
    return max(daily_limit - daily_total, 0)


def restore_daily_limit(customer_id: UUID, business_date: date, amount: int) -> None:
    parameters = {"customer_id": customer_id, "business_date": business_date, "amount": -amount}
    db.session.execute(UPSERT_DAILY_TOTAL, parameters)
