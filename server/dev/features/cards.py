from uuid import UUID

from flask import Blueprint, request

from dev.customers import SampleCustomer
from dev.feature import DevFeature, PanelAction, Sample
from dev.routes import call_simulator
from dev.simulator.partners.card_issuer import SAMPLE_CARD_NUMBER, SAMPLE_EXPIRY
from wafira.auth.sessions import authenticate_customer, get_customer, get_customer_id
from wafira.cards.sync import find_card, refresh_card
from wafira.database import JsonObject, db
from wafira.errors import NotFoundError

# Age in days, kind, description and amount. The kind "statement" closes one.
PAST_EVENTS = [
    (58, "purchase", "Toko Buku Lentera", 425_000),
    (49, "purchase", "Tiket Kereta Nusantara", 1_475_000),
    (42, "statement", "", 0),
    (31, "purchase", "Elektronik Jaya", 2_150_000),
    (24, "payment", "Payment", 1_900_000),
    (20, "purchase", "Resto Saung Asri", 690_000),
    (12, "statement", "", 0),
    (4, "purchase", "SPBU Cikini", 125_000),
    (2, "purchase", "Swalayan Sejahtera", 275_000),
]

ACTIONS: dict[str, tuple[str, JsonObject]] = {
    "purchase": (
        "transaction",
        {"kind": "purchase", "description": "Swalayan Sejahtera", "amount": 275_000},
    ),
    "refund": (
        "transaction",
        {"kind": "refund", "description": "Swalayan Sejahtera", "amount": 75_000},
    ),
    "statement": ("statement", {}),
    "block": ("status", {"status": "blocked"}),
}

blueprint = Blueprint("dev_cards", __name__)
blueprint.before_request(authenticate_customer)


def control_issuer(path: str, customer_id: UUID, **fields: object) -> JsonObject:
    result: JsonObject = call_simulator(
        "POST", f"/cards/{path}", {"customerId": str(customer_id), **fields}
    )
    return result


def create_card_history(customer_id: UUID, holder_name: str) -> None:
    control_issuer("issue", customer_id, holderName=holder_name, ageDays=60)
    control_issuer("status", customer_id, status="active", ageDays=60)
    for age_days, kind, description, amount in PAST_EVENTS:
        path = "statement" if kind == "statement" else "transaction"
        control_issuer(
            path, customer_id, kind=kind, description=description, amount=amount, ageDays=age_days
        )
    refresh_card(customer_id)
    db.session.commit()


def seed_history(customer: SampleCustomer) -> None:
    create_card_history(customer.customer_id, customer.full_name)


@blueprint.post("/cards/issue")
def issue_sample_card() -> JsonObject:
    return control_issuer("issue", get_customer_id(), holderName=get_customer().full_name)


@blueprint.post("/cards/history")
def create_sample_card_history() -> JsonObject:
    create_card_history(get_customer_id(), get_customer().full_name)
    return {}


@blueprint.post("/cards/<action>")
def run_card_action(action: str) -> JsonObject:
    if find_card(get_customer_id()) is None:
        raise NotFoundError("Customer has no card; issue one first")
    path, fields = ACTIONS[action]
    return control_issuer(path, get_customer_id(), **(fields | request.get_json()))


DEV_FEATURE = DevFeature(
    seed_history=seed_history,
    blueprint=blueprint,
    list_samples=lambda: [
        Sample("Credit card", "Issued card's number", SAMPLE_CARD_NUMBER),
        Sample("Credit card", "Issued card's expiry", SAMPLE_EXPIRY),
    ],
    actions=[
        PanelAction("Card: issue", "/cards/issue"),
        PanelAction("Card: purchase", "/cards/purchase"),
        PanelAction("Card: refund", "/cards/refund"),
        PanelAction("Card: close statement", "/cards/statement"),
        PanelAction("Card: block", "/cards/block"),
    ],
)
