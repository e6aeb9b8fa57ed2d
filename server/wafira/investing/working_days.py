from calendar import SATURDAY
from datetime import date, timedelta


def roll_to_working_day(day: date) -> date:
    """Return `day`, or the following Monday for a weekend."""
    return day + timedelta(days=7 - day.weekday()) if day.weekday() >= SATURDAY else day
