"""Birth dates as spreadsheets spell them."""

import re
from collections.abc import Iterator
from contextlib import suppress
from datetime import date, timedelta

from wafira.customers.national_id import matches_birth_date

DATE_ORDERS = ("dmy", "mdy", "ymd")
EARLIEST_DATE = date(1900, 1, 1)
SPREADSHEET_EPOCH = date(1899, 12, 30)
# Below this age, a two-digit year may as well belong to a centenarian.
MIN_AGE_OF_SHORT_YEAR = 17
TIME_SUFFIX = re.compile(r"[ t,]+(00?[:.]00(?:[:.]00)?(?:\.0+)?z?|12:00(?::00)? ?am)$")
MONTH_PREFIXES = "jan feb|peb mar apr may|mei jun jul aug|agu|agt|ags sep oct|okt nov|nop dec|des"
MONTH_NUMBERS = {
    prefix: number
    for number, prefixes in enumerate(MONTH_PREFIXES.split(), start=1)
    for prefix in prefixes.split("|")
}


def create_date(fields: dict[str, str], today: date) -> date:
    """Raise ValueError unless the `d`, `m` and `y` fields form a date."""
    if len(fields["y"]) not in {2, 4} or len(fields["d"]) > 2:
        raise ValueError("Field lengths do not fit this order")
    year = int(fields["y"])
    if len(fields["y"]) == 2:
        year = today.year - (today.year - year) % 100
        if today.year - year < MIN_AGE_OF_SHORT_YEAR:
            raise ValueError("Century is ambiguous")
    month = MONTH_NUMBERS.get(fields["m"][:3]) or int(fields["m"])
    return date(year, month, int(fields["d"]))


def list_readings(text: str, date_order: str | None, today: date) -> Iterator[date]:
    tokens = re.findall(r"[a-z]+|[0-9]+", text)
    for order in DATE_ORDERS:
        parts = tokens
        if re.fullmatch(r"[0-9]{8}", text):
            lengths = (4, 6) if order == "ymd" else (2, 4)
            parts = [text[: lengths[0]], text[lengths[0] : lengths[1]], text[lengths[1] :]]
        is_iso_date = order == "ymd" and bool(parts) and len(parts[0]) == 4
        if date_order in {None, order} or is_iso_date:
            with suppress(ValueError, OverflowError):
                yield create_date(dict(zip(order, parts, strict=True)), today)


def parse_birth_date(text: str, *, national_id: str, date_order: str | None, today: date) -> date:
    """The NIK settles a spelling with several readings; nothing is guessed."""
    text = TIME_SUFFIX.sub("", text.lower())
    if re.fullmatch(r"[0-9]{5}", text):
        serial_date = SPREADSHEET_EPOCH + timedelta(days=int(text))
        if matches_birth_date(national_id, serial_date) and serial_date <= today:
            return serial_date
        raise ValueError("is a spreadsheet's day number; format the column as YYYY-MM-DD")
    readings = {
        item for item in list_readings(text, date_order, today) if EARLIEST_DATE <= item <= today
    }
    if not readings:
        raise ValueError("is not a past date with a clear year; write it as YYYY-MM-DD")
    confirmed_readings = {item for item in readings if matches_birth_date(national_id, item)}
    if len(confirmed_readings or readings) > 1:
        alternatives = " or ".join(map(str, sorted(readings)))
        raise ValueError(f"could be {alternatives}; pass --date-order")
    return (confirmed_readings or readings).pop()
