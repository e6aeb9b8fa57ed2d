from io import BytesIO

import pytest
from PIL import Image, ImageOps

from dev.qr_images import draw_qr_code, draw_qr_codes
from dev.qris_codes import create_qris_payload

PAYLOAD = create_qris_payload(amount=25_000)


def upload_image(customer, content):
    return customer.send_request(
        "POST", "/qr/images", data={"file": (BytesIO(content), "image")}
    ).json


def encode_png(image):
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def draw_transparent_code():
    code = draw_qr_code(PAYLOAD)
    return Image.merge("LA", [Image.new("L", code.size), ImageOps.invert(code)])


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(draw_qr_codes(PAYLOAD), id="png"),
        pytest.param(draw_qr_codes(PAYLOAD, image_format="JPEG"), id="jpeg"),
        pytest.param(draw_qr_codes(PAYLOAD, image_format="WEBP"), id="webp"),
        pytest.param(encode_png(draw_qr_code(PAYLOAD).rotate(90)), id="cropped_and_rotated"),
        pytest.param(encode_png(ImageOps.invert(draw_qr_code(PAYLOAD))), id="dark_mode"),
        pytest.param(encode_png(draw_transparent_code()), id="transparent"),
        pytest.param(draw_qr_codes(PAYLOAD, PAYLOAD), id="same_code_twice"),
        pytest.param(draw_qr_codes("https://example.com/menu", PAYLOAD), id="beside_a_link"),
    ],
)
def test_payment_code_is_read(customer, content):
    assert upload_image(customer, content) == {"payload": PAYLOAD}


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(draw_qr_codes(), "QR_IMAGE_HAS_NO_CODE", id="blank"),
        pytest.param(
            draw_qr_codes(PAYLOAD, create_qris_payload("Toko Lain")),
            "QR_IMAGE_HAS_SEVERAL_CODES",
            id="two_merchants",
        ),
        pytest.param(b"%PDF-1.7", "DOCUMENT_FORMAT_UNSUPPORTED", id="pdf"),
        pytest.param(draw_qr_codes(PAYLOAD)[:400], "DOCUMENT_UNREADABLE", id="truncated"),
        pytest.param(encode_png(Image.new("1", (8000, 8000))), "IMAGE_TOO_LARGE", id="too_large"),
    ],
)
def test_unusable_image_names_its_cause(customer, content, expected_code):
    assert upload_image(customer, content)["code"] == expected_code


def test_request_without_a_file_is_refused(customer):
    response = customer.send_request("POST", "/qr/images", data={"file": "text"})

    assert response.json["code"] == "INVALID_REQUEST"
