"""One reminder per bill, shortly before its due date."""

from contextlib import suppress
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.cards.messages import notify_bill
from wafira.cards.models import Card
from wafira.cards.sync import refresh_card
from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.errors import PartnerUnavailableError
from wafira.jobs import process_rows
from wafira.notifications.reminders import get_reminder_window


def is_reminder_due() -> sa.ColumnElement[bool]:
    return (
        (Card.bill_amount > 0)
        & Card.due_date.between(*get_reminder_window())
        & Card.reminded_due_date.is_distinct_from(Card.due_date)
    )


def send_card_reminder(card_id: UUID) -> None:
    """Refresh first, as the bill may be paid elsewhere. In an outage, use the stored bill."""
    customer_id = db.session.get_one(Card, card_id).customer_id
    with suppress(PartnerUnavailableError):
        refresh_card(customer_id)
    lock_customer(customer_id)
    card = db.session.scalar(sa.select(Card).where(Card.id == card_id, is_reminder_due()))
    if card:
        card.reminded_due_date = card.due_date
        notify_bill(
            card, LocalizedText(en="Card bill due soon", id="Tagihan kartu segera jatuh tempo")
        )


def send_card_reminders() -> None:
    process_rows(Card.id, is_reminder_due(), send_card_reminder, due_column=Card.due_date)
