"""Rates, fees and caps that the back office can change. A group's defaults live in its class."""

from typing import ClassVar, Self

from pydantic import BaseModel
from sqlalchemy.orm import Mapped, mapped_column

from wafira.database import Base, JsonObject, db


class ProductSettingsRecord(Base):
    __tablename__ = "product_settings"

    key: Mapped[str] = mapped_column(primary_key=True)
    values: Mapped[JsonObject]


class ProductSettings(BaseModel):
    """Give each field a default, bounds and a `title`; the console builds its form from them."""

    key: ClassVar[str]
    title: ClassVar[str]

    @classmethod
    def load_current(cls) -> Self:
        record = db.session.get(ProductSettingsRecord, cls.key)
        return cls.model_validate(record.values if record else {})

    def save_as_current(self) -> None:
        db.session.merge(ProductSettingsRecord(key=self.key, values=self.model_dump(mode="json")))
