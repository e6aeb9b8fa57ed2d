"""Turns a row's cells into values, or into errors that name the row and the column."""

from collections.abc import Callable
from datetime import date
from functools import partial
from typing import NamedTuple

from wafira.customer_import import fields
from wafira.customer_import.dates import parse_birth_date
from wafira.customer_import.reader import OPTIONAL_COLUMNS, SourceRow
from wafira.database import JsonObject
from wafira.text_input import parse_email

MAX_QUOTED_LENGTH = 40

PARSERS: dict[str, Callable[[str], object]] = {
    "full_name": fields.parse_name,
    "nik": fields.parse_national_id,
    "phone": fields.parse_phone,
    "email": parse_email,
    "address": fields.parse_address,
    "account_number": fields.parse_account_number,
    "card_last_digits": fields.parse_card_digits,
    "opening_balance": fields.parse_balance,
}


class RowError(NamedTuple):
    row_number: int
    column: str | None
    message: str

    def __str__(self) -> str:
        location = f"Row {self.row_number}" + (f", {self.column}" if self.column else "")
        return f"{location}: {self.message}"


def parse_row(
    row: SourceRow, date_order: str | None, today: date
) -> tuple[JsonObject, list[RowError]]:
    if row.has_extra_cells:
        message = "has more cells than the header; quote each value that holds the delimiter"
        return {}, [RowError(row.number, None, message)]
    national_id = "".join(filter(str.isdecimal, row.cells.get("nik", "")))
    parse_date = partial(
        parse_birth_date, national_id=national_id, date_order=date_order, today=today
    )
    values: JsonObject = dict.fromkeys(OPTIONAL_COLUMNS)
    errors = []
    for column, parse_cell in (PARSERS | {"birth_date": parse_date}).items():
        text = row.cells.get(column, "")
        if fields.is_empty(text):
            if column not in OPTIONAL_COLUMNS:
                errors.append(RowError(row.number, column, "is empty"))
            continue
        try:
            values[column] = parse_cell(text)
        except ValueError as error:
            errors.append(RowError(row.number, column, f"{text[:MAX_QUOTED_LENGTH]!r} {error}"))
    return values, errors
