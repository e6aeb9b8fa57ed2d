from datetime import UTC, datetime
from typing import Annotated, Self

from pydantic import AwareDatetime, ConfigDict, Field, model_validator

from wafira.api.schemas import ApiModel, RequestModel
from wafira.worship.models import PrayerMethod

AYAH_COUNTS = (
    7, 286, 200, 176, 120, 165, 206, 75, 129, 109, 123, 111, 43, 52, 99, 128, 111, 110, 98,
    135, 112, 78, 118, 64, 77, 227, 93, 88, 69, 60, 34, 30, 73, 54, 45, 83, 182, 88, 75, 85,
    54, 53, 89, 59, 37, 35, 38, 29, 18, 45, 60, 49, 62, 55, 78, 96, 29, 22, 24, 13, 14, 11, 11,
    18, 12, 12, 30, 52, 52, 44, 28, 28, 20, 56, 40, 31, 50, 40, 46, 42, 29, 19, 36, 25, 22, 17,
    19, 26, 30, 20, 15, 21, 11, 8, 8, 19, 5, 8, 8, 11, 11, 8, 3, 9, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6,
)  # fmt: skip


class SynchronizedData(RequestModel):
    model_config = ConfigDict(from_attributes=True)

    updated_at: Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC))]


class PrayerReminders(RequestModel):
    fajr: bool
    dhuhr: bool
    asr: bool
    maghrib: bool
    isha: bool


class PrayerSettingData(SynchronizedData):
    """`city` is a chosen regency's code; `lat` and `lng` are the device's last position."""

    method: PrayerMethod
    city: Annotated[str, Field(pattern=r"^[0-9]{2}\.[0-9]{2}$")] | None
    lat: Annotated[float, Field(ge=-90, le=90)] | None
    lng: Annotated[float, Field(ge=-180, le=180)] | None
    reminders: PrayerReminders
    hijri_offset_days: Annotated[int, Field(ge=-1, le=1)]

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must both be set or both be null")
        return self


class QuranBookmarkData(SynchronizedData):
    surah: Annotated[int, Field(ge=1, le=len(AYAH_COUNTS))]
    ayah: Annotated[int, Field(ge=1)]

    @model_validator(mode="after")
    def check_ayah(self) -> Self:
        ayah_count = AYAH_COUNTS[self.surah - 1]
        if self.ayah > ayah_count:
            raise ValueError(f"ayah must be at most {ayah_count} in surah {self.surah}")
        return self


class WorshipSyncRequest(RequestModel):
    """The records that changed on the device since its last synchronisation."""

    prayer_setting: PrayerSettingData | None = None
    quran_bookmark: QuranBookmarkData | None = None


class WorshipSyncResponse(ApiModel):
    prayer_setting: PrayerSettingData | None
    quran_bookmark: QuranBookmarkData | None
