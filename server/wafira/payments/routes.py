from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.ledger.schemas import TransactionResponse
from wafira.payments import service
from wafira.payments.schemas import (
    PaymentHeader,
    PaymentOutcomeQuery,
    PaymentOutcomeResponse,
    PaymentRequest,
)

router = Router("payments", authenticate_customer)


@router.post("/payments")
def create_payment(header: PaymentHeader, body: PaymentRequest) -> TransactionResponse:
    """Pay a quote. A repeated `Idempotency-Key` returns the stored payment."""
    return service.pay_quote(get_customer_id(), header.idempotency_key, body)


@router.get("/payments/outcome")
def get_payment_outcome(query: PaymentOutcomeQuery) -> PaymentOutcomeResponse:
    """Find the payment of a request whose response was lost."""
    return service.get_payment_outcome(get_customer_id(), query.idempotency_key, query.quote_id)


@router.get("/payments/<id>")
def get_payment(path: IdPath) -> TransactionResponse:
    """Return any of the customer's transactions."""
    return TransactionResponse.model_validate(service.get_transaction(get_customer_id(), path.id))
