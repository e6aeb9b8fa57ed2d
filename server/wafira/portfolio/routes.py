import sqlalchemy as sa

from wafira.api.router import Router
from wafira.api.schemas import ApiModel
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.bonds.models import BondSeries
from wafira.clock import get_business_date
from wafira.database import db
from wafira.investing.charts import ChartQuery, ValueChart
from wafira.portfolio.snapshots import build_portfolio_chart
from wafira.portfolio.valuation import HoldingsValuation, ProductValuation, value_holdings

router = Router("portfolio", authenticate_customer)


class PortfolioResponse(ApiModel):
    total: ProductValuation
    products: HoldingsValuation
    open_series_count: int


@router.get("/portfolio")
def read_portfolio() -> PortfolioResponse:
    """Return the value, cost and gain of the customer's holdings, in total and by product."""
    products, today = value_holdings(get_customer_id()), get_business_date()
    open_series_count = db.session.scalars(
        sa.select(sa.func.count()).where(
            BondSeries.offer_start <= today, BondSeries.offer_end >= today
        )
    ).one()
    return PortfolioResponse(
        total=products.total, products=products, open_series_count=open_series_count
    )


@router.get("/portfolio/chart")
def read_portfolio_chart(query: ChartQuery) -> ValueChart:
    """Chart the holdings' total value."""
    return build_portfolio_chart(get_customer_id(), query.range)
