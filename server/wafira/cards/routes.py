from wafira.api.router import Router
from wafira.auth.schemas import VerificationResponse
from wafira.auth.sessions import authenticate_customer, get_customer, get_customer_id
from wafira.cards import controls
from wafira.cards.bill_payments import find_pending_payment_id, quote_card_payment
from wafira.cards.schemas import (
    CardActivationCompletion,
    CardActivationRequest,
    CardDashboard,
    CardPageQuery,
    CardPinChangeRequest,
    CardQuoteRequest,
    CardResponse,
    CardStatement,
    CardStatementPage,
    CardTransaction,
    CardTransactionPage,
    CardTransactionQuery,
    CardUnfreezeRequest,
    StoredCardResponse,
)
from wafira.cards.sync import find_card, load_card, refresh_card
from wafira.clock import get_business_date
from wafira.errors import PartnerUnavailableError
from wafira.partners import card_issuer
from wafira.partners.lookup_limit import enforce_lookup_limit
from wafira.payments.schemas import QuoteResponse

router = Router("cards", authenticate_customer)


@router.get("/card")
def get_stored_card() -> StoredCardResponse:
    """Return the last known state, without a call to the issuer."""
    card = find_card(get_customer_id())
    return StoredCardResponse(card=CardResponse.model_validate(card) if card else None)


@router.get("/card/dashboard")
def get_card_dashboard() -> CardDashboard:
    enforce_lookup_limit(get_customer_id())
    try:
        card, is_issuer_available = refresh_card(get_customer_id()), True
    except PartnerUnavailableError:
        card, is_issuer_available = find_card(get_customer_id()), False
    return CardDashboard(
        card=CardResponse.model_validate(card) if card else None,
        is_issuer_available=is_issuer_available,
        is_overdue=bool(card and card.min_payment and card.due_date < get_business_date()),
        pending_payment_id=find_pending_payment_id(card) if card else None,
    )


@router.get("/card/transactions")
def list_card_transactions(query: CardTransactionQuery) -> CardTransactionPage:
    card = load_card(get_customer_id())
    enforce_lookup_limit(get_customer_id())
    page = card_issuer.fetch_transactions(
        card.customer_id, query.statement_id, query.cursor, query.limit
    )
    items = [
        CardTransaction(
            id=item.id,
            kind=item.kind,
            description=item.description,
            amount=item.amount.rupiah,
            posted_at=item.posted_at,
        )
        for item in page.items
    ]
    return CardTransactionPage(items=items, next_cursor=page.next_cursor)


@router.get("/card/statements")
def list_card_statements(query: CardPageQuery) -> CardStatementPage:
    card = load_card(get_customer_id())
    enforce_lookup_limit(get_customer_id())
    page = card_issuer.fetch_statements(card.customer_id, query.cursor, query.limit)
    items = [
        CardStatement(
            id=item.id,
            statement_date=item.statement_date,
            due_date=item.due_date,
            bill_amount=item.bill_amount.rupiah,
            min_payment=item.min_payment.rupiah,
        )
        for item in page.items
    ]
    return CardStatementPage(items=items, next_cursor=page.next_cursor)


@router.post("/card/activations")
def start_card_activation(body: CardActivationRequest) -> VerificationResponse:
    """Check the card's details with the issuer and send a code to the registered phone."""
    return controls.start_activation(get_customer(), body)


@router.post("/card/activations/complete")
def complete_card_activation(body: CardActivationCompletion) -> None:
    controls.complete_activation(get_customer(), body)


@router.post("/card/freeze")
def freeze_card() -> None:
    """If the issuer does not confirm, `isFreezePending` stays true and a job resends the freeze."""
    controls.freeze_card(get_customer_id())


@router.post("/card/unfreeze")
def unfreeze_card(body: CardUnfreezeRequest) -> None:
    controls.unfreeze_card(get_customer_id(), body.pin)


@router.put("/card/pin")
def change_card_pin(body: CardPinChangeRequest) -> None:
    controls.change_card_pin(get_customer(), body.pin, body.card_pin)


@router.post("/card/quotes")
def create_card_quote(body: CardQuoteRequest) -> QuoteResponse:
    enforce_lookup_limit(get_customer_id())
    return quote_card_payment(get_customer_id(), body)
