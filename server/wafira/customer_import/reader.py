"""Finds the header and the delimiter of a CSV export, and streams its rows."""

import csv
import re
from collections.abc import Iterator
from itertools import islice
from typing import NamedTuple, TextIO

from wafira.text_input import collapse_whitespace

DELIMITERS = ",;\t|"
MAX_HEADER_ROW_NUMBER = 30

# Headers are compared in lower case, without spaces, punctuation and bracketed units.
HEADER_ALIASES = {
    "full_name": "fullname name customername nama namalengkap namanasabah",
    "nik": "nik nationalid noktp nomorktp",
    "birth_date": "birthdate dateofbirth dob tanggallahir tgllahir",
    "phone": "phone phonenumber mobile nohp nomorhp telepon notelepon nomortelepon",
    "email": "email emailaddress alamatemail surel",
    "address": "address alamat",
    "account_number": "accountnumber accountno norekening nomorrekening norek",
    "card_last_digits": "cardlastdigits cardlast6 cardlast6digits 6digitkartu 6digitterakhirkartu",
    "opening_balance": "openingbalance balance saldo saldoawal",
}
COLUMNS_BY_ALIAS = {
    alias: column for column, aliases in HEADER_ALIASES.items() for alias in aliases.split()
}
OPTIONAL_COLUMNS = {"email", "address"}


class UnreadableFileError(Exception):
    pass


class Header(NamedTuple):
    delimiter: str
    row_number: int
    # None for a column that the import does not use.
    columns: list[str | None]


class SourceRow(NamedTuple):
    number: int
    cells: dict[str, str]
    has_extra_cells: bool


def identify_columns(cells: list[str]) -> list[str | None]:
    return [COLUMNS_BY_ALIAS.get(re.sub(r"\(.*?\)|[^a-z0-9]", "", cell.lower())) for cell in cells]


def list_header_candidates(file: TextIO) -> Iterator[Header]:
    for delimiter in DELIMITERS:
        file.seek(0)
        rows = csv.reader(file, delimiter=delimiter, skipinitialspace=True)
        try:
            for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1):
                if any("\x00" in cell for cell in cells):
                    raise UnreadableFileError(
                        "File holds NUL bytes. Save it as CSV UTF-8, or pass --encoding utf-16."
                    )
                yield Header(delimiter, row_number, identify_columns(cells))
        except csv.Error:
            # Under the wrong delimiter, a quote can open a cell that never ends.
            continue


def find_header(file: TextIO) -> Header:
    header = max(
        list_header_candidates(file),
        key=lambda candidate: len(set(candidate.columns) - {None}),
        default=Header(",", 0, []),
    )
    missing_columns = [
        name for name in HEADER_ALIASES if name not in {*header.columns, *OPTIONAL_COLUMNS}
    ]
    if missing_columns:
        raise UnreadableFileError(
            f"No header in the first {MAX_HEADER_ROW_NUMBER} rows has the columns: "
            f"{', '.join(missing_columns)}."
        )
    for name in HEADER_ALIASES:
        if header.columns.count(name) > 1:
            raise UnreadableFileError(f"Row {header.row_number} has more than one {name} column.")
    return header


def read_rows(file: TextIO) -> Iterator[SourceRow]:
    """Yield the rows below the header, without empty rows and repeats of the header."""
    header = find_header(file)
    file.seek(0)
    rows = csv.reader(file, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(rows, start=1):
            if row_number <= header.row_number:
                continue
            cells = [collapse_whitespace(cell) for cell in raw_cells]
            if any(cells) and identify_columns(cells) != header.columns:
                values = {
                    name: cell for name, cell in zip(header.columns, cells, strict=False) if name
                }
                yield SourceRow(row_number, values, any(cells[len(header.columns) :]))
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number + 1} has a quote that is not closed, or is malformed: {error}."
        ) from None
