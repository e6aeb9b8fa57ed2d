from datetime import datetime
from decimal import Decimal
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base, JsonObject


class PrayerMethod(StrEnum):
    AUTOMATIC = "automatic"
    KEMENAG = "kemenag"
    UMM_AL_QURA = "umm_al_qura"
    MUSLIM_WORLD_LEAGUE = "muslim_world_league"
    SINGAPORE = "singapore"
    EGYPTIAN = "egyptian"
    NORTH_AMERICA = "north_america"


class SynchronizedRecord(Base):
    """One row per customer. `updated_at` is when the device changed it, not when it arrived."""

    __abstract__ = True

    customer_id: Mapped[CustomerId] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]


class PrayerSetting(SynchronizedRecord):
    __tablename__ = "prayer_settings"

    method: Mapped[PrayerMethod]
    city: Mapped[str | None]
    lat: Mapped[Decimal | None] = mapped_column(sa.Numeric(4, 2))
    lng: Mapped[Decimal | None] = mapped_column(sa.Numeric(5, 2))
    reminders: Mapped[JsonObject]
    hijri_offset_days: Mapped[int]


class QuranBookmark(SynchronizedRecord):
    __tablename__ = "quran_bookmarks"

    surah: Mapped[int]
    ayah: Mapped[int]
