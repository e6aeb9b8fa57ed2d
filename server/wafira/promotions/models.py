from datetime import date
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.database import Base, JsonObject, PrimaryKey


class PromotionDestination(StrEnum):
    """The app maps each member to a screen and an icon."""

    INVEST_TAB = "invest_tab"
    FINANCING_TAB = "financing_tab"
    WORSHIP_TAB = "worship_tab"
    TRANSFER = "transfer"
    QR_PAY = "qr_pay"
    BILLS = "bills"
    ADD_MONEY = "add_money"
    CREDIT_CARD = "credit_card"


class PromotionTheme(StrEnum):
    GOLD = "gold"
    BLUE = "blue"
    GREEN = "green"


class Promotion(Base):
    __tablename__ = "promotions"
    __table_args__ = (sa.Index(None, "position", "id", postgresql_where=sa.text("is_active")),)

    id: Mapped[PrimaryKey]
    title: Mapped[JsonObject]
    subtitle: Mapped[JsonObject]
    destination: Mapped[PromotionDestination]
    theme: Mapped[PromotionTheme]
    position: Mapped[int]
    # Business dates, both inclusive. None leaves that end open.
    starts_on: Mapped[date | None]
    ends_on: Mapped[date | None]
    is_active: Mapped[bool] = mapped_column(default=True)
