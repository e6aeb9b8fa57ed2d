"""Jinja filters. The `value` macro shows any value through `format_value`."""

import re
from datetime import date, datetime
from decimal import Decimal
from enum import Enum
from typing import NamedTuple

from wafira.clock import WIB, get_current_time

IRREGULAR_NAMES = {"ewallet": "E-wallet", "topup": "Top-up"}
ACRONYM_PATTERN = re.compile(r"\b(bpjs|id|kyc|nav|nik|pin|qr|qris|sms)\b", re.IGNORECASE)
TONES = {
    "success": {"active", "approved", "success", "paid", "open", "verified", "settled"},
    "warning": {"pending", "submitted", "frozen", "paused", "overdue"},
    "error": {"rejected", "failed", "reversed", "declined"},
}


class Link(NamedTuple):
    label: str
    url: str


def humanize_name(name: str) -> str:
    text = IRREGULAR_NAMES.get(name) or re.sub(r"[_.]", " ", name).capitalize()
    return ACRONYM_PATTERN.sub(lambda match: match[0].upper(), text)


def format_value(value: object) -> object:
    match value:
        case None | "":
            return "—"
        case bool():
            return "Yes" if value else "No"
        case Enum():
            return humanize_name(str(value.value))
        case datetime():
            return f"{value.astimezone(WIB):%d %b %Y, %H:%M} WIB"
        case date():
            return f"{value:%d %b %Y}"
        case Decimal():
            return f"{value.normalize():f}"
        case {"en": text, "id": _}:
            return text
        case {"from": old_value, "to": new_value}:
            return f"{format_value(old_value)} → {format_value(new_value)}"
        case dict():
            items = (f"{humanize_name(name)}: {format_value(item)}" for name, item in value.items())
            return "; ".join(items) or "—"
        case list():
            return ", ".join(str(format_value(item)) for item in value) or "—"
    return value


def format_age(instant: datetime) -> str:
    minute_count = int((get_current_time() - instant).total_seconds()) // 60
    if minute_count < 60:
        return f"{max(minute_count, 0)} min"
    if minute_count < 48 * 60:
        return f"{minute_count // 60} h"
    return f"{minute_count // (24 * 60)} days"


def get_status_tone(status: str) -> str:
    return next((tone for tone, names in TONES.items() if status.lower() in names), "neutral")
