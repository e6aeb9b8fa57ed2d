import logging
from io import BytesIO

import pytest
import sqlalchemy as sa

from dev.qris_codes import create_qris_payload
from tests.support.qr import quote_qr_payment
from wafira.config import load_config
from wafira.database import db
from wafira.payments.models import Quote


@pytest.mark.parametrize("amount", [0, -1, 1.5, True, 2**63, "25000"])
def test_bad_amount_is_refused_and_stores_nothing(app, customer, amount):
    response = customer.post("/qr/quotes", payload=create_qris_payload(), amount=amount)

    assert (response.status_code, response.json["code"]) == (400, "INVALID_REQUEST")
    with app.app_context():
        assert db.session.scalar(sa.select(sa.func.count(Quote.id))) == 0


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (b'{"payload": ', "INVALID_REQUEST"),
        (b"\xff\xfe", "INVALID_REQUEST"),
        (b'{"payload": "a\\u0000b"}', "INVALID_REQUEST"),
        (b'{"payload": "\\ud800"}', "INVALID_REQUEST"),
        (b"[" * 10_000, "REQUEST_TOO_LARGE"),
        (b'{"payload": "' + b"x" * 100_000 + b'"}', "REQUEST_TOO_LARGE"),
    ],
    ids=["truncated", "not_text", "nul", "surrogate", "deep", "oversized"],
)
def test_bad_body_gets_a_code(customer, body, expected_code):
    response = customer.send_request(
        "POST", "/qr/quotes", data=body, content_type="application/json"
    )

    assert response.json["code"] == expected_code


@pytest.mark.parametrize(
    "content_type", ["multipart/form-data", "application/x-www-form-urlencoded"]
)
@pytest.mark.parametrize("value", ["[" * 5_000, "9" * 5_000], ids=["deep", "long_number"])
def test_long_form_field_is_refused(client, content_type, value):
    response = client.post("/recoveries/documents", data={"pose": value}, content_type=content_type)

    assert response.json["code"] == "REQUEST_TOO_LARGE"


def test_route_without_an_upload_refuses_a_large_file(client):
    response = client.post("/console/sign-in", data={"file": (BytesIO(bytes(100_000)), "a.jpg")})

    assert response.status_code == 413


def test_validation_error_does_not_echo_the_pin(customer):
    assert "9876543" not in customer.pay_quote(quote_qr_payment(customer), pin="9876543").text


def test_request_log_holds_no_pin_or_token(customer, caplog):
    with caplog.at_level(logging.INFO, "wafira"):
        customer.pay_quote(quote_qr_payment(customer))

    log_text = str([vars(record) for record in caplog.records])
    assert "'route': '/payments'" in log_text
    assert f"'{customer.pin}'" not in log_text
    assert customer.access_token not in log_text


def test_missing_settings_are_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match=r"DATABASE_URL.*SECRET_KEY"):
        load_config()


def test_short_pepper_is_refused(monkeypatch):
    monkeypatch.setenv("PEPPERS", '[""]')

    with pytest.raises(SystemExit, match="PEPPERS__0"):
        load_config()
