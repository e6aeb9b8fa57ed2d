from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.customers.records import get_own_record
from wafira.financing.contracts.collection import start_automatic_debit, stop_automatic_debit
from wafira.financing.contracts.payments import quote_early_settlement, quote_instalment
from wafira.financing.contracts.schemas import (
    AutomaticDebitRequest,
    EarlySettlementQuoteRequest,
    InstalmentContractResponse,
    InstalmentQuoteRequest,
)
from wafira.financing.contracts.views import describe_contract
from wafira.financing.models import InstalmentContract
from wafira.payments.schemas import QuoteResponse

router = Router("financing_contracts", authenticate_customer)


@router.get("/financing/contracts/<id>")
def get_instalment_contract(path: IdPath) -> InstalmentContractResponse:
    """Get a contract with its signed terms, schedule and today's early settlement."""
    return describe_contract(get_own_record(InstalmentContract, get_customer_id(), path.id))


@router.post("/financing/instalments/quotes")
def create_instalment_quote(body: InstalmentQuoteRequest) -> QuoteResponse:
    """Price the payment of a contract's next instalment."""
    return quote_instalment(get_customer_id(), body)


@router.post("/financing/settlements/quotes")
def create_early_settlement_quote(body: EarlySettlementQuoteRequest) -> QuoteResponse:
    """Price an early settlement, which waives the margin of the months not elapsed."""
    return quote_early_settlement(get_customer_id(), body.contract_id)


@router.put("/financing/contracts/<id>/automatic-debit")
def authorize_instalment_debit(path: IdPath, body: AutomaticDebitRequest) -> None:
    """Authorise, with the PIN, the debit of each instalment on its due date."""
    start_automatic_debit(get_customer_id(), path.id, body)


@router.delete("/financing/contracts/<id>/automatic-debit")
def revoke_instalment_debit(path: IdPath) -> None:
    """Stop automatic debit."""
    stop_automatic_debit(get_customer_id(), path.id)
