from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wafira.customers.models import CustomerId
from wafira.database import APPEND_ONLY, Base, CreatedAt, PrimaryKey
from wafira.giving.models import Institution, InstitutionId
from wafira.ledger.models import TransactionId


class ZakatBasis(StrEnum):
    WEALTH = "wealth"
    INCOME = "income"


class ZakatRecord(Base):
    __tablename__ = "zakat_records"
    __table_args__ = (
        sa.Index(None, "customer_id", "year", "created_at", "id"),
        {"info": APPEND_ONLY},
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    institution_id: Mapped[InstitutionId]
    # The calendar year in WIB, which is the tax year.
    year: Mapped[int]
    basis: Mapped[ZakatBasis]
    # Net assets, or one month's income.
    assets: Mapped[int]
    nisab: Mapped[int]
    amount: Mapped[int]
    paid_tx_id: Mapped[TransactionId] = mapped_column(unique=True)

    institution: Mapped[Institution] = relationship(lazy="selectin")
