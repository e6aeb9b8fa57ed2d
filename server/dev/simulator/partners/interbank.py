"""The interbank switch. Every account exists at every bank; its last digits select a refusal."""

import secrets

from flask import Blueprint, request

from dev.simulator.snap import (
    SnapReply,
    answer_status_query,
    call_bank,
    create_reply,
    create_snap_blueprint,
    receive_payment,
)
from wafira.database import JsonObject
from wafira.partners.snap import to_snap_money

blueprint = create_snap_blueprint("interbank")
control = Blueprint("interbank_control", __name__, url_prefix="/control/interbank")
BLUEPRINTS = [blueprint, control]

REFUSALS_BY_LAST_DIGITS = {"0404": ("404", "11"), "0403": ("403", "18")}
# By the account number's last digit.
HOLDER_NAMES = [
    "Budi Santoso",
    "Nur Aisyah",
    "Hendra Wijaya",
    "Fitri Handayani",
    "Rizky Maulana",
    "Sri Wahyuni",
    "Yusuf Hidayat",
    "Maya Anggraini",
    "Agus Salim",
    "Raden Roro Dyah Ayu Kusumaningrum Prawirodirjo",
]


def find_refusal(service_code: str) -> SnapReply | None:
    refusal = REFUSALS_BY_LAST_DIGITS.get(request.get_json()["beneficiaryAccountNo"][-4:])
    return create_reply(service_code.join(refusal)) if refusal else None


@blueprint.post("/account-inquiry-external")
def answer_account_inquiry() -> SnapReply:
    account_number = request.get_json()["beneficiaryAccountNo"]
    return find_refusal("16") or create_reply(
        "2001600",
        beneficiaryAccountNo=account_number,
        beneficiaryAccountName=HOLDER_NAMES[int(account_number[-1])],
    )


@blueprint.post("/transfer-interbank")
def receive_transfer() -> SnapReply:
    reference = request.get_json()["partnerReferenceNo"]
    return receive_payment(
        "interbank", "18", reference, lambda: find_refusal("18") or create_reply("2001800")
    )


@blueprint.post("/transfer/status")
def query_transfer() -> SnapReply:
    return answer_status_query("36")


def create_credit_request(account_number: str, amount: int) -> JsonObject:
    return {
        "partnerReferenceNo": secrets.token_hex(8),
        "beneficiaryAccountNo": account_number,
        "amount": to_snap_money(amount),
        "remark": "Arisan keluarga",
        "originatorInfos": [
            {
                "originatorCustomerNo": "5270318840",
                "originatorCustomerName": "Budi Santoso",
                "originatorBankCode": "014",
            }
        ],
    }


@control.post("/credits")
def send_credit() -> JsonObject:
    body = request.get_json()
    return call_bank(
        "interbank",
        "/transfer-intrabank",
        create_credit_request(body["accountNumber"], body["amount"]),
    )
