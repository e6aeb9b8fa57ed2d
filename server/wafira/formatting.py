"""Dates and decimal numbers in Indonesian notation, for notifications and messages."""

from datetime import date
from decimal import Decimal


def format_date(day: date) -> str:
    return f"{day:%d/%m/%Y}"


def format_decimal(number: Decimal) -> str:
    return f"{number.normalize():f}".replace(".", ",")


def format_grams(grams: Decimal) -> str:
    return f"{format_decimal(grams)} gram"
