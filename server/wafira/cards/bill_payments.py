"""Paying the card's bill from a savings account."""

from uuid import UUID

import sqlalchemy as sa

from wafira.cards.errors import CardNothingDueError, CardPaymentPendingError
from wafira.cards.models import Card
from wafira.cards.schemas import CardPaymentDetails, CardQuoteRequest
from wafira.cards.sync import load_card, refresh_card, sync_card
from wafira.clock import get_current_time
from wafira.context import get_config
from wafira.database import db
from wafira.jobs import enqueue_after_commit
from wafira.ledger.models import Transaction, TransactionStatus, TransactionType
from wafira.ledger.posting import Posting
from wafira.partners import card_issuer
from wafira.partners.outcome import PartnerOutcome
from wafira.payments.errors import AmountAboveMaximumError, QuoteExpiredError
from wafira.payments.handlers import PartnerPaymentHandler, Payment, PaymentEffect
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse

CARD_SETTLEMENT = "settlement:card_issuer"


def find_pending_payment_id(card: Card) -> UUID | None:
    return db.session.scalar(
        sa.select(Transaction.id).filter_by(
            id=card.last_payment_id, status=TransactionStatus.PENDING
        )
    )


def quote_card_payment(customer_id: UUID, request: CardQuoteRequest) -> QuoteResponse:
    """Refuse while a payment is pending, since the issuer's bill may not include it yet."""
    card = load_card(customer_id)
    previous_payment_id = card.last_payment_id
    if find_pending_payment_id(card):
        raise CardPaymentPendingError("An earlier card payment is pending")
    card = refresh_card(customer_id) or card
    amount = request.amount or (card.bill_amount if request.option == "full" else card.min_payment)
    if not amount or not card.outstanding:
        raise CardNothingDueError(f'Nothing is due for option "{request.option}"')
    if amount > card.outstanding:
        raise AmountAboveMaximumError(amount, card.outstanding)
    details = CardPaymentDetails(
        masked_number=card.masked_number,
        option=request.option,
        due_date=card.due_date,
        remaining_bill=max(card.bill_amount - amount, 0),
        remaining_min_payment=max(card.min_payment - amount, 0),
        previous_payment_id=previous_payment_id,
    )
    counterparty = f"{get_config().bank_name} Card {card.masked_number[-4:]}"
    return create_quote(
        customer_id, details, counterparty=counterparty, payee_key=str(card.id), amount=amount
    )


class CardPaymentHandler(PartnerPaymentHandler[CardPaymentDetails]):
    details_model = CardPaymentDetails
    transaction_type = TransactionType.CARD_PAYMENT

    def apply_payment(self, payment: Payment[CardPaymentDetails]) -> PaymentEffect:
        card = load_card(payment.customer_id)
        if card.last_payment_id != payment.details.previous_payment_id:
            raise QuoteExpiredError("Another card payment was made after this quote")
        card.last_payment_id = payment.transaction_id
        return PaymentEffect([Posting(CARD_SETTLEMENT, payment.amount)])

    def send_payment(self, payment: Payment[CardPaymentDetails]) -> PartnerOutcome:
        return card_issuer.send_payment(payment.reference, payment.customer_id, payment.amount)

    def query_payment(self, payment: Payment[CardPaymentDetails]) -> PartnerOutcome:
        return card_issuer.query_payment(payment.reference, payment.customer_id)

    def complete_payment(self, payment: Payment[CardPaymentDetails]) -> None:
        card = load_card(payment.customer_id)
        card.sync_due_at = get_current_time()
        enqueue_after_commit(sync_card, card.id)
