"""What every simulated SNAP partner shares: signature checks, payments and status queries."""

import json
import secrets
import time
from collections.abc import Callable
from dataclasses import dataclass, field

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.config import SNAP_CLIENT_ID, get_client_secret, get_private_key, get_public_key
from dev.simulator.core import FailureMode, get_failure_mode, get_simulator, simulate_outage
from wafira.clock import get_current_time
from wafira.database import JsonObject
from wafira.partners.snap import to_snap_time
from wafira.partners.snap_signatures import (
    sign_service_request,
    sign_token_request,
    verify_token_request,
)

SnapReply = tuple[JsonObject, int]

ACCESS_TOKEN = "simulated-access-token"


@dataclass
class AcceptedPayment:
    partner_name: str
    request_body: JsonObject
    reply_fields: JsonObject
    status: str = "00"


@dataclass
class PaymentBook:
    """Every payment that any partner has accepted, by the bank's reference."""

    payments: dict[str, AcceptedPayment] = field(default_factory=dict)


def get_accepted_payments() -> dict[str, AcceptedPayment]:
    return get_simulator().get_state(PaymentBook).payments


def create_reply(response_code: str, **fields: object) -> SnapReply:
    return {"responseCode": response_code, "responseMessage": "Simulated", **fields}, int(
        response_code[:3]
    )


def check_signature(partner_name: str) -> SnapReply | None:
    timestamp, signature = request.headers["X-TIMESTAMP"], request.headers["X-SIGNATURE"]
    if request.path.endswith("/access-token/b2b"):
        is_valid = verify_token_request(get_public_key(), SNAP_CLIENT_ID, timestamp, signature)
        return None if is_valid else create_reply("4017300")
    if request.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
        return create_reply("4010001")
    expected = sign_service_request(
        get_client_secret(partner_name), request.path, ACCESS_TOKEN, request.get_data(), timestamp
    )
    return None if signature == expected else create_reply("4010000")


def create_snap_blueprint(partner_name: str) -> Blueprint:
    blueprint = Blueprint(partner_name, __name__, url_prefix=f"/{partner_name}/v1.0")

    @blueprint.before_request
    def screen_request() -> ResponseReturnValue | None:
        return simulate_outage(partner_name) or check_signature(partner_name)

    @blueprint.post("/access-token/b2b")
    def issue_access_token() -> SnapReply:
        return create_reply(
            "2007300", accessToken=ACCESS_TOKEN, tokenType="Bearer", expiresIn="900"
        )

    return blueprint


def receive_payment(
    partner_name: str, service_code: str, reference: str, accept: Callable[[], SnapReply]
) -> SnapReply:
    """Run `accept` at most once per reference, under the partner's failure mode."""
    simulator, mode = get_simulator(), get_failure_mode(partner_name)
    with simulator.lock:
        if reference in get_accepted_payments():
            return create_reply(f"409{service_code}01")
        if mode is FailureMode.REFUSAL:
            return create_reply(f"403{service_code}15")
        if mode is not FailureMode.TIMEOUT_BEFORE_ACCEPTING:
            fields, status = accept()
            if status == 200:
                fields["referenceNo"] = f"{secrets.randbelow(10**12):012d}"
                payment = AcceptedPayment(partner_name, request.get_json(), fields)
                get_accepted_payments()[reference] = payment
            if mode is not FailureMode.TIMEOUT_AFTER_ACCEPTING:
                return fields, status
    time.sleep(simulator.hold_seconds)
    return create_reply(f"504{service_code}00")


def answer_status_query(service_code: str) -> SnapReply:
    payment = get_accepted_payments().get(request.get_json()["originalPartnerReferenceNo"])
    if payment is None:
        return create_reply(f"200{service_code}00", latestTransactionStatus="07")
    return create_reply(
        f"200{service_code}00",
        latestTransactionStatus=payment.status,
        originalReferenceNo=payment.reply_fields["referenceNo"],
    )


def call_bank(
    partner_name: str, path: str, body: JsonObject, client_secret: str = ""
) -> JsonObject:
    """Send a signed SNAP request to the bank. Another `client_secret` spoils the signature."""
    client, timestamp = get_simulator().bank_client, to_snap_time(get_current_time())
    access_token = client.post(
        "/v1.0/access-token/b2b",
        json={"grantType": "client_credentials"},
        headers={
            "X-CLIENT-KEY": partner_name,
            "X-TIMESTAMP": timestamp,
            "X-SIGNATURE": sign_token_request(get_private_key(), partner_name, timestamp),
        },
    ).json()["accessToken"]
    content = json.dumps(body, separators=(",", ":")).encode()
    signature = sign_service_request(
        client_secret or get_client_secret(partner_name),
        f"/v1.0{path}",
        access_token,
        content,
        timestamp,
    )
    headers = {
        "Content-Type": "application/json",
        "Authorization": f"Bearer {access_token}",
        "X-TIMESTAMP": timestamp,
        "X-SIGNATURE": signature,
    }
    reply: JsonObject = client.post(f"/v1.0{path}", content=content, headers=headers).json()
    return reply
