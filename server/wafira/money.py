"""Rupiah are integers. Costs round up; proceeds round down."""

import math
from decimal import Decimal

MAX_AMOUNT = 1_000_000_000_000


def round_cost(amount: Decimal) -> int:
    return math.ceil(amount)


def round_proceeds(amount: Decimal) -> int:
    return math.floor(amount)


def format_rupiah(amount: int) -> str:
    sign = "-" if amount < 0 else ""
    return f"{sign}Rp{abs(amount):,}".replace(",", ".")
