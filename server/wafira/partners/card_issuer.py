"""The card issuer's SNAP calls. A card number or card PIN passes through here and is never kept."""

import base64
import hashlib
import json
import secrets
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic import AwareDatetime, Field

from wafira.context import get_config
from wafira.database import JsonObject
from wafira.errors import ApiError
from wafira.partners.outcome import PartnerOutcome
from wafira.partners.snap import SnapModel, SnapMoney, SnapReply, get_snap_client, to_snap_money

PAYMENT_SERVICE_CODE = "87"
NONCE_BYTE_COUNT = 12

IssuerId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
CardTransactionKind = Literal["purchase", "refund", "payment", "fee"]


class CardStateError(ApiError):
    code = "CARD_STATE_INVALID"
    status = 409


class CardStatus(StrEnum):
    ISSUED = "issued"
    ACTIVE = "active"
    BLOCKED = "blocked"


class IssuerTerms(SnapModel):
    annual_fee: SnapMoney
    monthly_fee_rate: Decimal = Field(ge=0, le=1)
    late_charge: SnapMoney
    min_payment_rate: Decimal = Field(ge=0, le=1)
    min_payment_floor: SnapMoney


class IssuerCard(SnapModel):
    """`version` grows with every change of the customer's card, including its replacement."""

    card_id: IssuerId
    version: int = Field(ge=0, lt=2**63)
    masked_number: str = Field(pattern=r"^\*{12}[0-9]{4}$")
    holder_name: str = Field(max_length=100)
    status: CardStatus
    is_frozen: bool
    limit: SnapMoney
    available: SnapMoney
    outstanding: SnapMoney
    bill_amount: SnapMoney
    min_payment: SnapMoney
    due_date: date
    terms: IssuerTerms


class CardReply(SnapModel):
    card: IssuerCard


class IssuerTransaction(SnapModel):
    id: IssuerId
    kind: CardTransactionKind
    description: str = Field(max_length=100)
    amount: SnapMoney
    posted_at: AwareDatetime


class TransactionsReply(SnapModel):
    items: list[IssuerTransaction]
    next_cursor: IssuerId | None = None


class IssuerStatement(SnapModel):
    id: IssuerId
    statement_date: date
    due_date: date
    bill_amount: SnapMoney
    min_payment: SnapMoney


class StatementsReply(SnapModel):
    items: list[IssuerStatement]
    next_cursor: IssuerId | None = None


def create_cipher(client_secret: str) -> AESGCM:
    return AESGCM(hashlib.sha256(client_secret.encode()).digest())


def encrypt_fields(**fields: str) -> str:
    cipher = create_cipher(get_config().card_issuer.client_secret.get_secret_value())
    nonce = secrets.token_bytes(NONCE_BYTE_COUNT)
    return base64.b64encode(
        nonce + cipher.encrypt(nonce, json.dumps(fields).encode(), None)
    ).decode()


def call_issuer(path: str, customer_id: UUID, fields: JsonObject) -> SnapReply:
    body = {"customerId": str(customer_id), **fields}
    return get_snap_client("card_issuer").call_service(f"/card/{path}", body)


def is_card_unknown(reply: SnapReply) -> bool:
    return (reply.http_status, reply.case) == (404, "11")


def fetch_card(customer_id: UUID) -> IssuerCard | None:
    reply = call_issuer("inquiry", customer_id, {})
    return None if is_card_unknown(reply) else reply.parse_as(CardReply).card


def find_matching_card(customer_id: UUID, card_number: str, expiry: str) -> IssuerCard | None:
    fields = {"encryptedData": encrypt_fields(cardNumber=card_number, expiry=expiry)}
    reply = call_issuer("verify", customer_id, fields)
    return None if is_card_unknown(reply) else reply.parse_as(CardReply).card


def change_card(path: str, customer_id: UUID, card_id: str, **fields: object) -> IssuerCard:
    reply = call_issuer(path, customer_id, {"cardId": card_id, **fields})
    if is_card_unknown(reply) or (reply.http_status, reply.case) == (403, "15"):
        raise CardStateError(f"The card's status does not allow {path}")
    return reply.parse_as(CardReply).card


def activate_card(customer_id: UUID, card_id: str, card_pin: str) -> IssuerCard:
    return change_card("activate", customer_id, card_id, encryptedData=encrypt_fields(pin=card_pin))


def set_card_pin(customer_id: UUID, card_id: str, card_pin: str) -> IssuerCard:
    return change_card("pin", customer_id, card_id, encryptedData=encrypt_fields(pin=card_pin))


def set_card_frozen(customer_id: UUID, card_id: str, is_frozen: bool) -> IssuerCard:
    return change_card("freeze", customer_id, card_id, isFrozen=is_frozen)


def fetch_transactions(
    customer_id: UUID, statement_id: str | None, cursor: str | None, limit: int
) -> TransactionsReply:
    """Without `statement_id`, list the transactions that are not billed yet."""
    fields = {"statementId": statement_id, "cursor": cursor, "pageSize": limit}
    return call_issuer("transactions", customer_id, fields).parse_as(TransactionsReply)


def fetch_statements(customer_id: UUID, cursor: str | None, limit: int) -> StatementsReply:
    fields = {"cursor": cursor, "pageSize": limit}
    return call_issuer("statements", customer_id, fields).parse_as(StatementsReply)


def send_payment(reference: str, customer_id: UUID, amount: int) -> PartnerOutcome:
    fields = {"partnerReferenceNo": reference, "amount": to_snap_money(amount)}
    return call_issuer("payment", customer_id, fields).to_payment_outcome()


def query_payment(reference: str, customer_id: UUID) -> PartnerOutcome:
    fields = {"originalPartnerReferenceNo": reference, "serviceCode": PAYMENT_SERVICE_CODE}
    return call_issuer("payment-status", customer_id, fields).to_query_outcome()
