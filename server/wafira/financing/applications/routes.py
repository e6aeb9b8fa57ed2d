from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.customers.records import get_own_record
from wafira.financing.applications.acceptance import quote_acceptance
from wafira.financing.applications.pawn_pricing import list_pawn_collateral
from wafira.financing.applications.schemas import (
    AcceptanceQuoteRequest,
    FinancingApplicationPage,
    FinancingApplicationQuery,
    FinancingApplicationRequest,
    FinancingApplicationResponse,
    FinancingCatalog,
    FinancingPage,
    FinancingQuery,
    FinancingSimulation,
    FinancingSimulationRequest,
    PawnCollateral,
)
from wafira.financing.applications.service import (
    cancel_application,
    simulate_order,
    submit_application,
)
from wafira.financing.applications.views import describe_catalog, list_applications, list_financings
from wafira.financing.models import FinancingApplication
from wafira.payments.schemas import QuoteResponse

router = Router("financing_applications", authenticate_customer)


@router.get("/financing/catalog")
def get_financing_catalog() -> FinancingCatalog:
    """Get today's margins, fees, limits, tenors and dealers."""
    return describe_catalog()


@router.get("/financing/collateral")
def get_pawn_collateral() -> PawnCollateral:
    """Get the customer's free grams, and each gold plan with its eligibility for a pawn."""
    return list_pawn_collateral(get_customer_id())


@router.post("/financing/simulations")
def simulate_financing(body: FinancingSimulationRequest) -> FinancingSimulation:
    """Price an order without storing anything."""
    return simulate_order(get_customer_id(), body.order)


@router.post("/financing/applications")
def submit_financing_application(body: FinancingApplicationRequest) -> FinancingApplicationResponse:
    """Submit an order for review. A pawn's grams are reserved from now."""
    return FinancingApplicationResponse.model_validate(submit_application(get_customer_id(), body))


@router.get("/financing/applications")
def list_financing_applications(query: FinancingApplicationQuery) -> FinancingApplicationPage:
    """List the customer's applications, newest first."""
    return list_applications(get_customer_id(), query)


@router.get("/financing/applications/<id>")
def get_financing_application(path: IdPath) -> FinancingApplicationResponse:
    """Get an application with its order, terms and timeline."""
    return FinancingApplicationResponse.model_validate(
        get_own_record(FinancingApplication, get_customer_id(), path.id)
    )


@router.post("/financing/applications/<id>/cancellation")
def cancel_financing_application(path: IdPath) -> FinancingApplicationResponse:
    """Cancel an application that is not yet disbursed."""
    return FinancingApplicationResponse.model_validate(
        cancel_application(get_customer_id(), path.id)
    )


@router.post("/financing/acceptances/quotes")
def create_acceptance_quote(body: AcceptanceQuoteRequest) -> QuoteResponse:
    """Price an approved application's final terms. Paying the quote signs and disburses it."""
    return quote_acceptance(get_customer_id(), body.application_id)


@router.get("/financing/financings")
def list_customer_financings(query: FinancingQuery) -> FinancingPage:
    """List the customer's active or closed instalment contracts and pawns, newest first."""
    return list_financings(get_customer_id(), query)
