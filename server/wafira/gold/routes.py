import sqlalchemy as sa

from wafira.api.paging import PageQuery, fetch_page
from wafira.api.router import Router
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.gold.holdings import calculate_holding_value, get_gold_holding
from wafira.gold.models import GoldMovement
from wafira.gold.prices import (
    build_price_chart,
    find_last_received_price,
    find_pause_reason,
    get_latest_gold_price,
)
from wafira.gold.schemas import (
    GoldHoldingResponse,
    GoldMovementPage,
    GoldPriceResponse,
    GoldQuoteRequest,
)
from wafira.gold.trading import quote_gold_trade
from wafira.investing.charts import ChartQuery, ValueChart
from wafira.payments.schemas import QuoteResponse

router = Router("gold", authenticate_customer)


@router.get("/gold/price")
def read_gold_price() -> GoldPriceResponse:
    """Return the last plausible price, and whether it can be traded."""
    price = get_latest_gold_price()
    return GoldPriceResponse(
        at=price.at,
        buy_per_gram=price.buy_per_gram,
        sell_per_gram=price.sell_per_gram,
        pause_reason=find_pause_reason(find_last_received_price() or price),
    )


@router.get("/gold/holding")
def read_gold_holding() -> GoldHoldingResponse:
    """Return the customer's grams by bucket, and what they cost."""
    holding = get_gold_holding(get_customer_id())
    return GoldHoldingResponse(
        grams=holding.grams,
        free_grams=holding.free_grams,
        reserved_grams=holding.reserved_grams,
        pledged_grams=holding.pledged_grams,
        cost=holding.cost,
        avg_cost=holding.avg_cost,
        value=calculate_holding_value(holding),
    )


@router.get("/gold/chart")
def read_gold_chart(query: ChartQuery) -> ValueChart:
    """Chart the sell price at each day's end."""
    return build_price_chart(query.range)


@router.get("/gold/movements")
def list_gold_movements(query: PageQuery) -> GoldMovementPage:
    """List the customer's gram movements, newest first."""
    statement = sa.select(GoldMovement).where(GoldMovement.customer_id == get_customer_id())
    return GoldMovementPage.model_validate(fetch_page(statement, query))


@router.post("/gold/quotes")
def create_gold_quote(body: GoldQuoteRequest) -> QuoteResponse:
    """Price a purchase or sale for 60 seconds."""
    return quote_gold_trade(get_customer_id(), body)
