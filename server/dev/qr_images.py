"""Draws QR codes as a screenshot would show them, for samples and tests."""

from io import BytesIO

import zxingcpp
from PIL import Image

CELL_PIXELS = 480


def draw_qr_code(payload: str) -> Image.Image:
    bitmap = zxingcpp.create_barcode(payload, zxingcpp.BarcodeFormat.QRCode).to_image(scale=5)
    height, width = bitmap.shape
    return Image.frombytes("L", (width, height), memoryview(bitmap).tobytes())  # type: ignore[arg-type]


def draw_qr_codes(*payloads: str, image_format: str = "PNG") -> bytes:
    page = Image.new("L", (CELL_PIXELS, CELL_PIXELS * (len(payloads) + 1)), "white")
    for index, payload in enumerate(payloads):
        page.paste(draw_qr_code(payload), (20, 100 + index * CELL_PIXELS))
    output = BytesIO()
    page.save(output, image_format)
    return output.getvalue()
