"""Keeps the stored card in step with the issuer."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.cards.models import Card
from wafira.cards.schemas import CardTerms
from wafira.clock import get_current_time
from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.errors import NotFoundError, PartnerUnavailableError
from wafira.jobs import process_rows
from wafira.live.events import publish_change
from wafira.partners import card_issuer
from wafira.partners.card_issuer import CardStateError, IssuerCard, IssuerTerms

SYNC_RETRY_DELAY = timedelta(seconds=30)


def find_card(customer_id: UUID) -> Card | None:
    statement = sa.select(Card).filter_by(customer_id=customer_id)
    return db.session.scalar(statement.execution_options(populate_existing=True))


def load_card(customer_id: UUID) -> Card:
    card = find_card(customer_id)
    if card is None:
        raise NotFoundError("Customer has no card")
    return card


def convert_terms(terms: IssuerTerms) -> CardTerms:
    return CardTerms(
        annual_fee=terms.annual_fee.rupiah,
        monthly_fee_rate=terms.monthly_fee_rate,
        late_charge=terms.late_charge.rupiah,
        min_payment_rate=terms.min_payment_rate,
        min_payment_floor=terms.min_payment_floor.rupiah,
    )


def store_card(customer_id: UUID, issuer_card: IssuerCard) -> Card:
    """Take the customer lock and store `issuer_card`, unless a later version is stored."""
    lock_customer(customer_id)
    card = find_card(customer_id) or Card(customer_id=customer_id, version=-1)
    if issuer_card.version < card.version:
        return card
    if issuer_card.version > card.version:
        publish_change(customer_id, "/card")
    card.issuer_card_id = issuer_card.card_id
    card.version = issuer_card.version
    card.masked_number = issuer_card.masked_number
    card.holder_name = issuer_card.holder_name
    card.status = issuer_card.status
    card.is_frozen = issuer_card.is_frozen
    card.limit = issuer_card.limit.rupiah
    card.available = issuer_card.available.rupiah
    card.outstanding = issuer_card.outstanding.rupiah
    card.bill_amount = issuer_card.bill_amount.rupiah
    card.min_payment = issuer_card.min_payment.rupiah
    card.due_date = issuer_card.due_date
    card.terms = convert_terms(issuer_card.terms).model_dump(mode="json")
    card.synced_at = get_current_time()
    db.session.add(card)
    db.session.flush()
    return card


def refresh_card(customer_id: UUID) -> Card | None:
    """Commit, then fetch the card from the issuer and store it."""
    db.session.commit()
    issuer_card = card_issuer.fetch_card(customer_id)
    if issuer_card:
        return store_card(customer_id, issuer_card)
    if find_card(customer_id):
        raise PartnerUnavailableError("card_issuer did not return a card that it has issued")
    return None


def send_pending_freeze(card: Card) -> None:
    db.session.commit()
    try:
        issuer_card = card_issuer.set_card_frozen(card.customer_id, card.issuer_card_id, True)
    except CardStateError:
        # The issuer has blocked or replaced the card meanwhile, so it is unusable anyway.
        refresh_card(card.customer_id)
    else:
        store_card(card.customer_id, issuer_card)
    card.is_freeze_pending = False
    publish_change(card.customer_id, "/card")


def is_sync_due() -> sa.ColumnElement[bool]:
    return Card.sync_due_at <= get_current_time()


def sync_card(card_id: UUID) -> None:
    """Send a pending freeze, or else refresh. While the issuer is unavailable, stay due."""
    card = db.session.scalar(
        sa.select(Card).where(Card.id == card_id, is_sync_due()).with_for_update(skip_locked=True)
    )
    if card is None:
        return
    card.sync_due_at = retry_at = get_current_time() + SYNC_RETRY_DELAY
    try:
        if card.is_freeze_pending:
            send_pending_freeze(card)
        else:
            refresh_card(card.customer_id)
    except PartnerUnavailableError:
        return
    # A freeze or payment made during the call has set another time, and must still be synced.
    db.session.execute(
        sa.update(Card).filter_by(id=card_id, sync_due_at=retry_at).values(sync_due_at=None)
    )


def sync_due_cards() -> None:
    process_rows(Card.id, is_sync_due(), sync_card, due_column=Card.sync_due_at)
