"""The card issuer: its SNAP routes, and `/control/cards` for what happens outside the bank."""

import base64
import json
from collections.abc import Callable
from datetime import datetime, timedelta

from flask import Blueprint, request

from dev.config import get_client_secret
from dev.simulator.card_accounts import (
    PAYMENT_PERIOD,
    STATEMENT_PERIOD,
    CardAccount,
    CardBook,
    generate_issuer_id,
)
from dev.simulator.core import get_simulator
from dev.simulator.snap import (
    SnapReply,
    answer_status_query,
    call_bank,
    create_reply,
    create_snap_blueprint,
    receive_payment,
)
from wafira.clock import get_business_date, get_current_time
from wafira.database import JsonObject
from wafira.partners.card_issuer import NONCE_BYTE_COUNT, create_cipher
from wafira.partners.snap import SnapMoney

SAMPLE_CARD_NUMBER = "4000001234564417"
SAMPLE_EXPIRY = "12/35"

blueprint = create_snap_blueprint("card_issuer")
control = Blueprint("card_control", __name__, url_prefix="/control/cards")
BLUEPRINTS = [blueprint, control]


def get_accounts() -> dict[str, CardAccount]:
    return get_simulator().get_state(CardBook).accounts_by_customer_id


def find_account() -> CardAccount | None:
    return get_accounts().get(request.get_json()["customerId"])


def get_account() -> CardAccount:
    return get_accounts()[request.get_json()["customerId"]]


def decrypt_fields() -> JsonObject:
    data = base64.b64decode(request.get_json()["encryptedData"])
    cipher = create_cipher(get_client_secret("card_issuer"))
    fields: JsonObject = json.loads(
        cipher.decrypt(data[:NONCE_BYTE_COUNT], data[NONCE_BYTE_COUNT:], None)
    )
    return fields


def create_card_reply(service_code: str, account: CardAccount | None) -> SnapReply:
    if account is None:
        return create_reply(f"404{service_code}11")
    return create_reply(f"200{service_code}00", card=account.describe_card())


def create_page_reply(service_code: str, items: list[JsonObject]) -> SnapReply:
    body = request.get_json()
    item_ids = [item["id"] for item in items]
    start = item_ids.index(body["cursor"]) + 1 if body["cursor"] in item_ids else 0
    end = start + body["pageSize"]
    next_cursor = item_ids[end - 1] if end < len(items) else None
    return create_reply(f"200{service_code}00", items=items[start:end], nextCursor=next_cursor)


def change_card(
    service_code: str,
    is_allowed: Callable[[CardAccount], bool],
    apply_change: Callable[[CardAccount], None],
) -> SnapReply:
    account = find_account()
    if account is None or account.card_id != request.get_json()["cardId"]:
        return create_card_reply(service_code, None)
    if not is_allowed(account):
        return create_reply(f"403{service_code}15")
    apply_change(account)
    return create_card_reply(service_code, account)


def is_activated(account: CardAccount) -> bool:
    return account.status == "active" or account.is_frozen


def store_pin(account: CardAccount) -> None:
    account.pin = decrypt_fields()["pin"]


@blueprint.post("/card/inquiry")
def inquire_card() -> SnapReply:
    return create_card_reply("80", find_account())


@blueprint.post("/card/verify")
def verify_card() -> SnapReply:
    account = find_account()
    is_match = account and decrypt_fields() == {
        "cardNumber": account.card_number,
        "expiry": account.expiry,
    }
    return create_card_reply("81", account if is_match else None)


@blueprint.post("/card/activate")
def activate_card() -> SnapReply:
    def apply_activation(account: CardAccount) -> None:
        store_pin(account)
        account.set_status("active")

    return change_card("82", lambda account: account.status != "blocked", apply_activation)


@blueprint.post("/card/pin")
def change_pin() -> SnapReply:
    return change_card("83", is_activated, store_pin)


@blueprint.post("/card/freeze")
def freeze_card() -> SnapReply:
    is_frozen = request.get_json()["isFrozen"]
    status = "blocked" if is_frozen else "active"
    return change_card(
        "84", is_activated, lambda account: account.set_status(status, is_frozen=is_frozen)
    )


@blueprint.post("/card/transactions")
def list_transactions() -> SnapReply:
    return create_page_reply(
        "85", get_account().transactions.get(request.get_json()["statementId"], [])
    )


@blueprint.post("/card/statements")
def list_statements() -> SnapReply:
    return create_page_reply("86", get_account().statements)


@blueprint.post("/card/payment")
def receive_bill_payment() -> SnapReply:
    body = request.get_json()

    def accept_payment() -> SnapReply:
        account, amount = find_account(), SnapMoney.model_validate(body["amount"]).rupiah
        if account is None:
            return create_reply("4048711")
        if amount > account.balance:
            return create_reply("4048713")
        account.post_transaction("payment", "Payment", amount, get_current_time())
        return create_reply("2008700")

    return receive_payment("card_issuer", "87", body["partnerReferenceNo"], accept_payment)


@blueprint.post("/card/payment-status")
def query_bill_payment() -> SnapReply:
    return answer_status_query("88")


def get_event_time() -> datetime:
    return get_current_time() - timedelta(days=request.get_json().get("ageDays", 0))


def send_event(event_type: str, transaction: JsonObject | None = None) -> JsonObject:
    """Return the event. A backdated one (`ageDays`) is seed data, and is not sent."""
    body = request.get_json()
    event = {
        "eventId": generate_issuer_id(),
        "type": event_type,
        "customerId": body["customerId"],
        "card": get_account().describe_card(),
        "transaction": transaction,
    }
    if "ageDays" not in body:
        call_bank("card_issuer", "/card/notify", event)
    return event


@control.post("/issue")
def issue_card() -> JsonObject:
    """Issue a card, or a replacement that keeps the account's balance."""
    body = request.get_json()
    new_account = CardAccount(
        body["holderName"].upper(), get_business_date() + STATEMENT_PERIOD + PAYMENT_PERIOD
    )
    account = get_accounts().setdefault(body["customerId"], new_account)
    account.issue_card(body.get("cardNumber", SAMPLE_CARD_NUMBER), SAMPLE_EXPIRY)
    return send_event("issued")


@control.post("/status")
def set_card_status() -> JsonObject:
    get_account().set_status(request.get_json()["status"])
    return send_event("status")


@control.post("/transaction")
def post_card_transaction() -> JsonObject:
    body, account = request.get_json(), get_account()
    is_purchase_allowed = (
        account.status == "active" and account.balance + body["amount"] <= account.limit
    )
    if body["kind"] == "purchase" and not is_purchase_allowed:
        return {"isDeclined": True}
    transaction = account.post_transaction(
        body["kind"], body["description"], body["amount"], get_event_time()
    )
    return send_event("transaction", transaction)


@control.post("/statement")
def close_card_statement() -> JsonObject:
    get_account().close_statement(get_event_time())
    return send_event("statement")
