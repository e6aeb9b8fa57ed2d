import sqlalchemy as sa

from wafira.api.paging import PageQuery, fetch_page
from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.bonds.models import BondOrder, BondSeries
from wafira.bonds.orders import get_series, quote_bond_cancellation, quote_bond_order
from wafira.bonds.schemas import (
    BondEstimate,
    BondEstimateQuery,
    BondOrderPage,
    BondOrderResponse,
    BondQuoteRequest,
    BondSeriesList,
    BondSeriesResponse,
)
from wafira.customers.records import get_own_record
from wafira.database import db
from wafira.payments.schemas import QuoteResponse

LISTED_SERIES_COUNT = 30

router = Router("bonds", authenticate_customer)


@router.get("/bonds/series")
def list_bond_series() -> BondSeriesList:
    """List the 30 series whose offers end latest."""
    statement = sa.select(BondSeries).order_by(BondSeries.offer_end.desc(), BondSeries.code)
    series = db.session.scalars(statement.limit(LISTED_SERIES_COUNT))
    return BondSeriesList(items=[BondSeriesResponse.model_validate(item) for item in series])


@router.get("/bonds/series/<id>")
def read_bond_series(path: IdPath) -> BondSeriesResponse:
    """Return one series."""
    return BondSeriesResponse.model_validate(get_series(path.id))


@router.get("/bonds/series/<id>/estimate")
def estimate_bond_order(path: IdPath, query: BondEstimateQuery) -> BondEstimate:
    """Return the price and the monthly coupon of a number of units."""
    series = get_series(path.id)
    return BondEstimate(
        principal=query.units * series.unit, coupon=series.calculate_coupon(query.units)
    )


@router.post("/bonds/quotes")
def create_bond_quote(body: BondQuoteRequest) -> QuoteResponse:
    """Price an order, which is debited at once."""
    return quote_bond_order(get_customer_id(), body.series_id, body.units)


@router.get("/bonds/orders")
def list_bond_orders(query: PageQuery) -> BondOrderPage:
    """List the customer's orders, newest first."""
    statement = sa.select(BondOrder).where(BondOrder.customer_id == get_customer_id())
    return BondOrderPage.model_validate(fetch_page(statement, query))


@router.get("/bonds/orders/<id>")
def read_bond_order(path: IdPath) -> BondOrderResponse:
    """Return one order with its terms."""
    return BondOrderResponse.model_validate(get_own_record(BondOrder, get_customer_id(), path.id))


@router.post("/bonds/orders/<id>/cancellation-quotes")
def create_bond_cancellation_quote(path: IdPath) -> QuoteResponse:
    """Price the full refund of an order whose offer is still open."""
    return quote_bond_cancellation(get_customer_id(), path.id)
