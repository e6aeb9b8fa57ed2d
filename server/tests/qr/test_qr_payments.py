import pytest

from dev.qris_codes import create_qris_payload
from dev.simulator.core import FailureMode


def test_fixed_amount_code_debits_that_amount(customer):
    quote = customer.create_quote("/qr/quotes", payload=create_qris_payload(amount=25_000))

    assert customer.pay_quote(quote).json["status"] == "success"
    assert customer.get_balance() == 75_000


def test_decode_returns_the_merchant(customer):
    merchant = customer.post("/qr/decode", payload=create_qris_payload()).json

    assert (merchant["merchantName"], merchant["merchantCity"]) == ("Kedai Ranum", "Sukabumi")


@pytest.mark.parametrize(
    ("extra_fields", "tip", "expected_total"),
    [
        ({"55": "01"}, 2_000, 12_001),
        ({"55": "02", "56": "500"}, None, 10_501),
        ({"55": "03", "57": "2.5"}, None, 10_252),
    ],
    ids=["tip", "fixed_fee", "percentage_rounded_up"],
)
def test_total_includes_tip_or_merchant_fee(customer, extra_fields, tip, expected_total):
    payload = create_qris_payload(extra_fields=extra_fields)

    quote = customer.create_quote("/qr/quotes", payload=payload, amount=10_001, tip=tip)

    assert quote["total"] == expected_total


@pytest.mark.parametrize(
    ("code_amount", "body"),
    [(None, {}), (25_000, {"amount": 1}), (25_000, {"tip": 1_000})],
    ids=["amount_missing", "fixed_amount_changed", "tip_not_prompted"],
)
def test_input_that_contradicts_the_code_is_refused(customer, code_amount, body):
    response = customer.post("/qr/quotes", payload=create_qris_payload(amount=code_amount), **body)

    assert response.json["code"] == "INVALID_REQUEST"


def test_limit_counts_the_tip(customer):
    payload = create_qris_payload(extra_fields={"55": "01"})
    customer.create_quote("/qr/quotes", payload=payload, amount=10_000_000)

    response = customer.post("/qr/quotes", payload=payload, amount=10_000_000, tip=1)

    assert response.json["code"] == "AMOUNT_ABOVE_MAXIMUM"


@pytest.mark.parametrize(
    ("bill_number", "expected_reason"), [("EXPIRED", "expired"), ("UNKNOWN", "unknown_merchant")]
)
def test_acquirer_refusal_names_its_reason(customer, bill_number, expected_reason):
    response = customer.post("/qr/decode", payload=create_qris_payload(bill_number=bill_number))

    assert response.json["details"] == {"reason": expected_reason}


def test_paid_dynamic_code_is_refused(customer):
    payload = create_qris_payload(amount=25_000, bill_number="INV1")
    customer.pay_quote(customer.create_quote("/qr/quotes", payload=payload))

    assert customer.post("/qr/decode", payload=payload).json["details"] == {
        "reason": "already_paid"
    }


@pytest.mark.parametrize("mode", [FailureMode.SERVER_ERROR, FailureMode.MALFORMED])
def test_acquirer_outage_is_reported(customer, simulator, mode):
    simulator.set_failure_mode("qris", mode)

    response = customer.post("/qr/decode", payload=create_qris_payload())

    assert response.json["code"] == "PARTNER_UNAVAILABLE"
