"""Rupiah are integers. Costs round up; proceeds round down."""

import math
import re
from decimal import Decimal

MAX_AMOUNT = 1_000_000_000_000

RUPIAH_PATTERN = re.compile(
    r"(?:rp\.?|idr)?"
    r"(?P<digits>[0-9]{1,18}|[1-9][0-9]{0,2}(?P<separator>[.,])[0-9]{3}(?:(?P=separator)[0-9]{3}){0,4})"
    r"(?:[.,](?:00?|-))?",
    re.IGNORECASE,
)


def round_cost(amount: Decimal) -> int:
    return math.ceil(amount)


def round_proceeds(amount: Decimal) -> int:
    return math.floor(amount)


def format_rupiah(amount: int) -> str:
    sign = "-" if amount < 0 else ""
    return f"{sign}Rp{abs(amount):,}".replace(",", ".")


def parse_rupiah(text: str) -> int:
    """Read "1250000", "Rp 1.250.000,00" or "1,250,000"; raise ValueError for a fraction or sign."""
    match = RUPIAH_PATTERN.fullmatch("".join(text.split()))
    if match is None:
        raise ValueError("must be a whole, non-negative amount such as 1.250.000")
    return int(re.sub(r"[.,]", "", match["digits"]))
