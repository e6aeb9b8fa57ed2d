"""The SNAP route by which the issuer reports changes of a card."""

from typing import Literal
from uuid import UUID

from flask import Blueprint, Response
from sqlalchemy.dialects.postgresql import insert

from wafira.api.schemas import LocalizedText
from wafira.cards.messages import notify_bill, notify_card_issued, notify_card_transaction
from wafira.cards.models import Card, CardEvent
from wafira.cards.sync import store_card
from wafira.customers.models import Customer
from wafira.database import db
from wafira.partners.card_issuer import IssuerCard, IssuerId, IssuerTransaction
from wafira.partners.snap import SnapModel
from wafira.partners.snap_inbound import SnapRefusalError, create_snap_response, read_snap_request

SERVICE_CODE = "89"

blueprint = Blueprint("card_events", __name__)


class IssuerEvent(SnapModel):
    event_id: IssuerId
    type: Literal["issued", "transaction", "statement", "status"]
    customer_id: UUID
    card: IssuerCard
    transaction: IssuerTransaction | None = None


def notify_event(card: Card, event: IssuerEvent) -> None:
    if event.transaction:
        notify_card_transaction(card, event.transaction)
    elif event.type == "issued":
        notify_card_issued(card)
    elif event.type == "statement" and card.bill_amount:
        notify_bill(card, LocalizedText(en="New card bill", id="Tagihan kartu terbit"))


@blueprint.post("/v1.0/card/notify")
def receive_card_event() -> Response:
    event = read_snap_request("card_issuer", SERVICE_CODE, IssuerEvent)
    if db.session.get(Customer, event.customer_id) is None:
        raise SnapRefusalError(f"404{SERVICE_CODE}11", "Invalid Card/Account/Customer")
    card = store_card(event.customer_id, event.card)
    insertion = insert(CardEvent).values(id=event.event_id).on_conflict_do_nothing()
    if db.session.scalar(insertion.returning(CardEvent.id)):
        notify_event(card, event)
    db.session.commit()
    return create_snap_response(f"200{SERVICE_CODE}00")
