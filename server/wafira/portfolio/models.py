from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base


class PortfolioSnapshot(Base):
    __tablename__ = "portfolio_snapshots"

    customer_id: Mapped[CustomerId] = mapped_column(primary_key=True)
    snapshot_date: Mapped[date] = mapped_column(primary_key=True)
    value: Mapped[int]
