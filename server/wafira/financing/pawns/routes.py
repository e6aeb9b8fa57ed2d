from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.customers.records import get_own_record
from wafira.financing.models import Pawn
from wafira.financing.pawns.payments import quote_pawn_renewal, quote_pawn_repayment
from wafira.financing.pawns.schemas import (
    PawnRenewalQuoteRequest,
    PawnRepaymentQuoteRequest,
    PawnResponse,
)
from wafira.financing.pawns.views import describe_pawn
from wafira.payments.schemas import QuoteResponse

router = Router("financing_pawns", authenticate_customer)


@router.get("/financing/pawns/<id>")
def get_pawn(path: IdPath) -> PawnResponse:
    """Get a pawn with today's redemption amount and its statement."""
    return describe_pawn(get_own_record(Pawn, get_customer_id(), path.id))


@router.post("/financing/pawn-repayments/quotes")
def create_pawn_repayment_quote(body: PawnRepaymentQuoteRequest) -> QuoteResponse:
    """Price a part-payment or, without an amount, the redemption."""
    return quote_pawn_repayment(get_customer_id(), body)


@router.post("/financing/pawn-renewals/quotes")
def create_pawn_renewal_quote(body: PawnRenewalQuoteRequest) -> QuoteResponse:
    """Reappraise the gold and price a new term."""
    return quote_pawn_renewal(get_customer_id(), body.pawn_id)
