"""Builds valid QRIS payloads for samples and tests."""

import zlib

from wafira.qr.decoder import calculate_crc


def encode_fields(fields: dict[str, str]) -> str:
    return "".join(f"{tag}{len(value):02d}{value}" for tag, value in sorted(fields.items()))


def append_crc(fields_text: str) -> str:
    return f"{fields_text}6304{calculate_crc(fields_text + '6304'):04X}"


def create_qris_payload(
    name: str = "Kedai Ranum",
    city: str = "Sukabumi",
    *,
    amount: int | None = None,
    bill_number: str | None = None,
    extra_fields: dict[str, str] | None = None,
) -> str:
    """A `bill_number` makes the code dynamic, so that it can be paid once."""
    serial = f"{zlib.crc32(name.encode()):010d}"
    fields = {
        "00": "01",
        "01": "12" if bill_number else "11",
        "26": encode_fields({"00": "ID.CO.EXAMPLE.WWW", "01": f"93600999{serial}", "03": "UMI"}),
        "51": encode_fields({"00": "ID.CO.QRIS.WWW", "02": f"ID109{serial}", "03": "UMI"}),
        "52": "5812",
        "53": "360",
        **({"54": str(amount)} if amount else {}),
        "58": "ID",
        "59": name,
        "60": city,
        "62": encode_fields({"07": "A01", **({"01": bill_number} if bill_number else {})}),
    }
    return append_crc(encode_fields(fields | (extra_fields or {})))
