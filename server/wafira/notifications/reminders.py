"""When a customer is reminded of a bill, a card bill or an instalment."""

from datetime import date, timedelta

from wafira.clock import get_business_date

REMINDER_LEAD_TIME = timedelta(days=3)


def get_reminder_window() -> tuple[date, date]:
    """Return the first and the last due date to remind of today."""
    today = get_business_date()
    return today, today + REMINDER_LEAD_TIME
