"""Business time. Instants are UTC; business dates are in Western Indonesia Time (WIB)."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta, timezone

from flask import current_app

WIB = timezone(timedelta(hours=7), "WIB")

Clock = Callable[[], datetime]


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_current_time() -> datetime:
    clock: Clock = current_app.extensions["clock"]
    return clock()


def to_business_date(instant: datetime) -> date:
    return instant.astimezone(WIB).date()


def get_business_date() -> date:
    return to_business_date(get_current_time())


def get_day_start(business_date: date) -> datetime:
    return datetime.combine(business_date, time.min, WIB).astimezone(UTC)
