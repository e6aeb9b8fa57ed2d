"""The QRIS acquirer. It knows every valid code; a bill number (62.01) selects a refusal."""

import secrets

from flask import Blueprint, request

from dev.simulator.snap import (
    SnapReply,
    answer_status_query,
    call_bank,
    create_reply,
    create_snap_blueprint,
    get_accepted_payments,
    receive_payment,
)
from wafira.database import JsonObject
from wafira.partners.snap import to_snap_money
from wafira.qr.decoder import decode_qris, parse_root_fields, parse_template

blueprint = create_snap_blueprint("qris")
control = Blueprint("qris_control", __name__, url_prefix="/control/qris")
BLUEPRINTS = [blueprint, control]

REFUSALS_BY_BILL_NUMBER = {
    "EXPIRED": ("403", "00"),
    "PAID": ("404", "14"),
    "UNKNOWN": ("404", "08"),
}


def find_refusal(payload: str, service_code: str) -> SnapReply | None:
    bill_number = parse_template(parse_root_fields(payload).get("62", "")).get("01", "")
    if decode_qris(payload).is_dynamic and any(
        payment.request_body.get("additionalInfo", {}).get("qrContent") == payload
        for payment in list(get_accepted_payments().values())
    ):
        bill_number = "PAID"
    refusal = REFUSALS_BY_BILL_NUMBER.get(bill_number)
    return create_reply(service_code.join(refusal)) if refusal else None


def get_merchant_pan(payload: str) -> str:
    template = next(
        value for tag, value in parse_root_fields(payload).items() if "26" <= tag <= "51"
    )
    fields = parse_template(template)
    return fields.get("01") or fields.get("02", "")


@blueprint.post("/qr/qr-mpm-decode")
def decode_code() -> SnapReply:
    payload = request.get_json()["qrContent"]
    code = decode_qris(payload)
    return find_refusal(payload, "48") or create_reply(
        "2004800",
        merchantName=code.merchant_name,
        merchantLocation=code.merchant_city,
        merchantInfos=[{"merchantPAN": get_merchant_pan(payload), "acquirerName": "Bank Mitra"}],
        transactionAmount=to_snap_money(code.amount) if code.amount else None,
    )


@blueprint.post("/qr/qr-mpm-payment")
def receive_qr_payment() -> SnapReply:
    body = request.get_json()
    return receive_payment(
        "qris",
        "50",
        body["partnerReferenceNo"],
        lambda: find_refusal(body["additionalInfo"]["qrContent"], "50") or create_reply("2005000"),
    )


@blueprint.post("/qr/qr-mpm-query")
def query_qr_payment() -> SnapReply:
    return answer_status_query("51")


def create_refund_request(payment_reference: str, amount: int) -> JsonObject:
    return {
        "originalPartnerReferenceNo": payment_reference,
        "partnerRefundNo": secrets.token_hex(8),
        "refundAmount": to_snap_money(amount),
    }


@control.post("/refunds")
def send_refund() -> JsonObject:
    body = request.get_json()
    return call_bank(
        "qris", "/qr/qr-mpm-refund", create_refund_request(body["reference"], body["amount"])
    )
