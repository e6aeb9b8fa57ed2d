"""Values as notifications and console pages write them."""

from datetime import date
from decimal import Decimal


def format_date(day: date) -> str:
    return f"{day:%d/%m/%Y}"


def format_grams(grams: Decimal) -> str:
    return f"{grams.normalize():f} gram".replace(".", ",")
