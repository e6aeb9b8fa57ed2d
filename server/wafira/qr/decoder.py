"""Decodes merchant-presented QRIS codes.

A payload is a run of fields: a two-digit tag, a two-digit length and a value. Deviations from the
standard are accepted while the payee and the amount stay certain.
"""

import binascii
import re
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from wafira.api.schemas import is_storable_text
from wafira.qr.errors import UnsupportedQrCodeError, UnsupportedReason

MAX_PAYLOAD_LENGTH = 512
PAYLOAD_PREFIX = "000201"

INITIATION_TAG = "01"
PERSONAL_ACCOUNT_TAG = "40"
NATIONAL_TEMPLATE_TAG = "51"
CATEGORY_TAG = "52"
CURRENCY_TAG = "53"
AMOUNT_TAG = "54"
TIP_MODE_TAG = "55"
FIXED_FEE_TAG = "56"
FEE_PERCENTAGE_TAG = "57"
COUNTRY_TAG = "58"
NAME_TAG = "59"
CITY_TAG = "60"
ADDITIONAL_DATA_TAG = "62"
CRC_TAG = "63"
MERCHANT_TEMPLATE_TAGS = {str(tag) for tag in range(26, 52)}

TRANSFER_CATEGORY = "4829"
TRANSFER_PURPOSES = {"BOOK", "DMCT", "XBCT"}
CASH_PURPOSES = {"CWDL", "CDPT"}

Fields = dict[str, str]


class TipMode(StrEnum):
    NONE = "none"
    PROMPT = "prompt"
    FIXED = "fixed"
    PERCENTAGE = "percentage"


TIP_MODES = {
    None: TipMode.NONE,
    "01": TipMode.PROMPT,
    "02": TipMode.FIXED,
    "03": TipMode.PERCENTAGE,
}


@dataclass(frozen=True)
class QrisCode:
    merchant_name: str
    merchant_city: str
    nmid: str | None
    is_dynamic: bool
    amount: int | None
    tip_mode: TipMode
    fixed_fee: int | None
    fee_percentage: str | None
    terminal: str | None


def create_damaged_error(message: str) -> UnsupportedQrCodeError:
    return UnsupportedQrCodeError(UnsupportedReason.DAMAGED, message)


def calculate_crc(text: str) -> int:
    """Return CRC-16/CCITT-FALSE of the UTF-8 bytes."""
    return binascii.crc_hqx(text.encode(), 0xFFFF)


def split_fields(text: str) -> tuple[list[tuple[str, str]], bool]:
    """Return the leading well-formed fields, and whether they cover all of `text`."""
    fields = []
    offset = 0
    while re.fullmatch(r"[0-9]{4}", header := text[offset : offset + 4]):
        end_offset = offset + 4 + int(header[2:])
        if end_offset > len(text):
            break
        fields.append((header[:2], text[offset + 4 : end_offset]))
        offset = end_offset
    return fields, offset == len(text)


def parse_template(value: str) -> Fields:
    """Templates are informational, so whatever follows a malformed sub-field is ignored."""
    return dict(split_fields(value)[0])


def split_fields_by_bytes(payload: str) -> tuple[list[tuple[str, str]], bool]:
    """Some generators count lengths in UTF-8 bytes. Latin-1 makes each byte one character."""
    fields, is_complete = split_fields(payload.encode().decode("latin-1"))
    try:
        return [(tag, value.encode("latin-1").decode()) for tag, value in fields], is_complete
    except UnicodeDecodeError:
        return [], False


def parse_root_fields(payload: str) -> Fields:
    if not re.fullmatch(r"6304[0-9A-Fa-f]{4}", payload[-8:]):
        raise create_damaged_error("payload does not end with a four-digit CRC")
    if int(payload[-4:], 16) != calculate_crc(payload[:-4]):
        raise create_damaged_error("CRC does not match the payload")
    for split in (split_fields, split_fields_by_bytes):
        fields, is_complete = split(payload)
        if is_complete and fields[-1] == (CRC_TAG, payload[-4:]):
            if len(dict(fields)) != len(fields):
                raise create_damaged_error("payload repeats a tag")
            return dict(fields)
    raise create_damaged_error("field lengths do not match the payload")


def check_merchant_payment(fields: Fields) -> None:
    currency, country = fields.get(CURRENCY_TAG), fields.get(COUNTRY_TAG)
    if not currency or not country:
        raise create_damaged_error("currency or country is missing")
    if (currency, country.upper()) != ("360", "ID"):
        raise UnsupportedQrCodeError(
            UnsupportedReason.FOREIGN, "currency is not 360 or country not ID"
        )
    purpose = parse_template(fields.get(ADDITIONAL_DATA_TAG, "")).get("08", "").upper()
    has_transfer_account = (
        PERSONAL_ACCOUNT_TAG in fields and fields.get(CATEGORY_TAG) == TRANSFER_CATEGORY
    )
    if purpose in CASH_PURPOSES:
        raise UnsupportedQrCodeError(UnsupportedReason.NOT_PAYMENT_CODE, "code is for cash")
    if purpose in TRANSFER_PURPOSES or (has_transfer_account and purpose != "POSP"):
        raise UnsupportedQrCodeError(UnsupportedReason.PERSONAL_TRANSFER, "code is for a transfer")
    if not any(fields.get(tag) for tag in MERCHANT_TEMPLATE_TAGS):
        raise create_damaged_error("no merchant template in tags 26-51")


def parse_amount_tag(fields: Fields, tag: str) -> int:
    """Three zeros after the point could be a thousands group, so at most two are accepted."""
    match = re.fullmatch(r"([0-9]+)(\.0{0,2})?", fields.get(tag, ""))
    if match is None or int(match[1]) == 0:
        raise create_damaged_error(f"tag {tag} is not a positive whole rupiah amount")
    return int(match[1])


def parse_fee_percentage(fields: Fields) -> str:
    percentage = fields.get(FEE_PERCENTAGE_TAG, "")
    is_number = re.fullmatch(r"[0-9]+\.?[0-9]*|\.[0-9]+", percentage)
    if not is_number or not Decimal("0.01") <= Decimal(percentage) <= Decimal("99.99"):
        raise create_damaged_error(f"tag {FEE_PERCENTAGE_TAG} is not between 0.01 and 99.99")
    return percentage


def parse_required_text(fields: Fields, tag: str) -> str:
    text = fields.get(tag, "").strip()
    if not text:
        raise create_damaged_error(f"tag {tag} is missing or blank")
    return text


def parse_nmid(fields: Fields) -> str | None:
    nmid = parse_template(fields.get(NATIONAL_TEMPLATE_TAG, "")).get("02", "").strip()
    return nmid if nmid.removeprefix("ID").strip("0") else None


def decode_qris(payload: str) -> QrisCode:
    payload = payload.strip()
    if len(payload) > MAX_PAYLOAD_LENGTH or not payload.startswith(PAYLOAD_PREFIX):
        raise UnsupportedQrCodeError(
            UnsupportedReason.NOT_PAYMENT_CODE,
            f"payload lacks the prefix {PAYLOAD_PREFIX} or exceeds {MAX_PAYLOAD_LENGTH} characters",
        )
    if not is_storable_text(payload):
        raise create_damaged_error("payload contains NUL or an unpaired surrogate")
    fields = parse_root_fields(payload)
    check_merchant_payment(fields)
    tip_mode = TIP_MODES.get(fields.get(TIP_MODE_TAG))
    if tip_mode is None:
        raise create_damaged_error(f"tag {TIP_MODE_TAG} is not 01, 02 or 03")
    terminal = parse_template(fields.get(ADDITIONAL_DATA_TAG, "")).get("07", "").strip(" *")
    return QrisCode(
        merchant_name=parse_required_text(fields, NAME_TAG),
        merchant_city=parse_required_text(fields, CITY_TAG),
        nmid=parse_nmid(fields),
        is_dynamic=fields.get(INITIATION_TAG) == "12",
        amount=parse_amount_tag(fields, AMOUNT_TAG) if AMOUNT_TAG in fields else None,
        tip_mode=tip_mode,
        fixed_fee=parse_amount_tag(fields, FIXED_FEE_TAG) if tip_mode is TipMode.FIXED else None,
        fee_percentage=parse_fee_percentage(fields) if tip_mode is TipMode.PERCENTAGE else None,
        terminal=terminal or None,
    )
