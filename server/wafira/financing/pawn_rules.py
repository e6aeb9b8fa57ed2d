"""The arithmetic of a gold pawn. The storage fee never depends on the loan."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import ROUND_UP, Decimal

from wafira.gold.models import GRAM_STEP
from wafira.money import round_cost, round_proceeds

ONE_DAY = timedelta(days=1)
FEE_PERIOD = timedelta(days=15)
PAWN_TERM = timedelta(days=120)
GRACE_PERIOD = timedelta(days=14)
RENEWAL_WINDOW = timedelta(days=30)
REMINDER_LEAD_TIMES = (timedelta(days=14), timedelta(days=7), timedelta(days=1))


@dataclass(frozen=True)
class Appraisal:
    value: int
    max_loan: int
    storage_fee: int


@dataclass(frozen=True)
class FeePeriod:
    first_day: date
    last_day: date


def appraise_gold(
    grams: Decimal, sell_per_gram: int, loan_to_value_rate: Decimal, storage_fee_rate: Decimal
) -> Appraisal:
    value = round_proceeds(grams * sell_per_gram)
    return Appraisal(
        value=value,
        max_loan=round_proceeds(value * loan_to_value_rate),
        storage_fee=round_cost(value * storage_fee_rate),
    )


def get_first_period(start_date: date) -> FeePeriod:
    """The signing day is day 0, so the first fee covers days 0 to 15 and day 16 starts the next."""
    return FeePeriod(start_date, start_date + FEE_PERIOD)


def list_started_periods(charged_through: date, today: date) -> list[FeePeriod]:
    """List the fee periods that started after `charged_through`, up to `today`."""
    period_count = -((charged_through - today) // FEE_PERIOD)
    previous_ends = (charged_through + index * FEE_PERIOD for index in range(period_count))
    return [FeePeriod(end + ONE_DAY, end + FEE_PERIOD) for end in previous_ends]


def get_first_sale_date(due_date: date) -> date:
    return due_date + GRACE_PERIOD + ONE_DAY


def get_next_notice_date(due_date: date, today: date) -> date:
    """Return the next reminder's date or, after the last, the sale notice's."""
    reminder_dates = (due_date - lead_time for lead_time in REMINDER_LEAD_TIMES)
    return next((day for day in reminder_dates if day > today), due_date + ONE_DAY)


def allocate_repayment(amount: int, unpaid_fee: int) -> tuple[int, int]:
    """Return the parts of `amount` that pay the storage fee, which comes first, and the loan."""
    fee_part = min(amount, unpaid_fee)
    return fee_part, amount - fee_part


def calculate_grams_to_sell(debt: int, pledged_grams: Decimal, sell_per_gram: int) -> Decimal:
    """Return the fewest grams whose proceeds cover `debt`, and at most `pledged_grams`."""
    return min(pledged_grams, (Decimal(debt) / sell_per_gram).quantize(GRAM_STEP, ROUND_UP))
