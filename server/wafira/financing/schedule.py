"""The arithmetic of a fixed-price instalment contract."""

from datetime import date
from decimal import Decimal

from dateutil.relativedelta import relativedelta

MIN_TENOR_MONTHS = 12
MAX_TENOR_MONTHS = 60
MIN_PAID_PERCENTAGE_FOR_PAWN = 80


def split_amount(amount: int, part_count: int) -> list[int]:
    """Round each part down; the last takes the remainder."""
    part, remainder = divmod(amount, part_count)
    return [part] * (part_count - 1) + [part + remainder]


def calculate_instalment_amounts(
    price: int, down_payment: int, annual_margin_rate: Decimal, tenor_months: int
) -> list[int]:
    """Split (price - down_payment) * (1 + annual_margin_rate * tenor_months / 12), rounded down."""
    principal = price - down_payment
    margin = int(principal * annual_margin_rate * tenor_months // 12)
    return split_amount(principal + margin, tenor_months)


def calculate_due_date(start_date: date, instalment_number: int) -> date:
    """Count from `start_date` each time, so that the 31st returns after a short month."""
    return start_date + relativedelta(months=instalment_number)


def count_elapsed_months(start_date: date, today: date) -> int:
    elapsed = relativedelta(today, start_date)
    return elapsed.years * 12 + elapsed.months


def calculate_unearned_margin(margin: int, tenor_months: int, elapsed_month_count: int) -> int:
    """Return the margin of the months not elapsed, which early settlement waives."""
    return margin * max(0, tenor_months - elapsed_month_count) // tenor_months


def count_instalments_before_pawn(paid_count: int, tenor_months: int) -> int:
    """Return how many more instalments make a gold plan pawnable; 0 once it is."""
    required_count = -(-tenor_months * MIN_PAID_PERCENTAGE_FOR_PAWN // 100)
    return max(0, required_count - paid_count)
