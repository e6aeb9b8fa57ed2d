"""Cell parsers. Each raises ValueError with the rest of a sentence that starts with the value."""

import re
from functools import partial

from wafira.api.schemas import normalize_phone_number
from wafira.money import MAX_AMOUNT, parse_rupiah

EXPORT_AS_TEXT = "export the column as text from the source system"
# How a spreadsheet is told to keep digits as text: '0812 or ="0812".
TEXT_MARKER = re.compile(r"""'(.*)|="(.*)\"""")
SCIENTIFIC_NOTATION = re.compile(r"[0-9]([.,][0-9]+)?e\+?[0-9]+", re.IGNORECASE)
ZERO_DECIMALS = re.compile(r"([0-9]+|[0-9]{1,3}(?:[.,][0-9]{3})+)[.,]00?")
EMPTY_PLACEHOLDERS = {"", "-", "n/a", "null", "\\n"}


def is_empty(text: str) -> bool:
    return text.lower() in EMPTY_PLACEHOLDERS


def is_marked_as_text(text: str) -> bool:
    return TEXT_MARKER.fullmatch(text) is not None


def remove_number_formatting(text: str) -> str:
    if match := TEXT_MARKER.fullmatch(text):
        text = match[1] or match[2] or ""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise ValueError(f"was rounded by a spreadsheet; {EXPORT_AS_TEXT}")
    if match := ZERO_DECIMALS.fullmatch(text):
        text = match[1]
    return re.sub(r"[ .,()-]", "", text)


def parse_digits(text: str, digit_count: int) -> str:
    digits = remove_number_formatting(text)
    if not re.fullmatch(r"[0-9]+", digits) or len(digits) > digit_count:
        raise ValueError(f"must be {digit_count} digits")
    if len(digits) < digit_count:
        raise ValueError(
            f"has {len(digits)} of {digit_count} digits; "
            f"if leading zeros were lost, {EXPORT_AS_TEXT}"
        )
    return digits


def parse_national_id(text: str) -> str:
    digits = parse_digits(text, 16)
    if digits.endswith("0000"):
        raise ValueError(f"ends in 0000, so a spreadsheet rounded it; {EXPORT_AS_TEXT}")
    return digits


def parse_phone(text: str) -> str:
    digits = remove_number_formatting(text)
    if not re.fullmatch(r"\+?[0-9]+", digits):
        raise ValueError("must be one phone number")
    return normalize_phone_number(digits)


def parse_balance(text: str) -> int:
    amount = parse_rupiah(text)
    if amount > MAX_AMOUNT:
        raise ValueError(f"must be at most {MAX_AMOUNT}")
    return amount


def parse_text(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise ValueError(f"must have at most {max_length} characters")
    if "\ufffd" in text or not text.isprintable():
        raise ValueError("has an unreadable character; check the file's encoding")
    return text


parse_account_number = partial(parse_digits, digit_count=10)
parse_card_digits = partial(parse_digits, digit_count=6)
parse_name = partial(parse_text, max_length=100)
parse_address = partial(parse_text, max_length=300)
