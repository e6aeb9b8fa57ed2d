import sqlalchemy as sa

from wafira.api.paging import PageQuery, fetch_page
from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.funds.catalog import describe_funds, find_risk_level, store_risk_profile
from wafira.funds.models import Fund, FundHolding, FundOrder
from wafira.funds.navs import build_nav_chart, get_trade_date
from wafira.funds.orders import estimate_redemption, quote_fund_purchase, redeem_units
from wafira.funds.schemas import (
    FundList,
    FundOrderPage,
    FundOrderResponse,
    FundQuoteRequest,
    FundRedemptionEstimate,
    FundRedemptionEstimateRequest,
    FundRedemptionRequest,
    RiskAnswersRequest,
    RiskProfileResponse,
)
from wafira.investing.charts import ChartQuery, ValueChart
from wafira.payments.schemas import QuoteResponse

router = Router("funds", authenticate_customer)


@router.get("/funds")
def list_funds() -> FundList:
    """List the funds on sale and those that the customer has held."""
    customer_id = get_customer_id()
    return FundList(
        risk_profile=find_risk_level(customer_id),
        trade_date=get_trade_date(),
        items=describe_funds(customer_id, Fund.is_on_sale | FundHolding.fund_id.is_not(None)),
    )


@router.put("/funds/risk-profile")
def set_risk_profile(body: RiskAnswersRequest) -> RiskProfileResponse:
    """Score the risk questionnaire."""
    return RiskProfileResponse(level=store_risk_profile(get_customer_id(), body.answers))


@router.get("/funds/<id>/chart")
def read_fund_chart(path: IdPath, query: ChartQuery) -> ValueChart:
    """Chart a fund's NAV."""
    return build_nav_chart(path.id, query.range)


@router.get("/funds/<id>/orders")
def list_fund_orders(path: IdPath, query: PageQuery) -> FundOrderPage:
    """List the customer's orders of one fund, newest first."""
    statement = sa.select(FundOrder).filter_by(customer_id=get_customer_id(), fund_id=path.id)
    return FundOrderPage.model_validate(fetch_page(statement, query))


@router.post("/funds/quotes")
def create_fund_quote(body: FundQuoteRequest) -> QuoteResponse:
    """Fix a purchase's amount and trade date."""
    return quote_fund_purchase(get_customer_id(), body)


@router.post("/funds/<id>/redemption-estimates")
def estimate_fund_redemption(
    path: IdPath, body: FundRedemptionEstimateRequest
) -> FundRedemptionEstimate:
    """Convert an amount to units at the latest NAV."""
    return estimate_redemption(get_customer_id(), path.id, body.amount)


@router.post("/funds/<id>/redemptions")
def create_fund_redemption(path: IdPath, body: FundRedemptionRequest) -> FundOrderResponse:
    """Redeem units. The money is paid once the trade date's NAV is known."""
    return FundOrderResponse.model_validate(redeem_units(get_customer_id(), path.id, body))
