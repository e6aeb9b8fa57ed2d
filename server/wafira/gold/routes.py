from wafira.api.router import Router
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.gold.holdings import get_gold_holding
from wafira.gold.prices import find_last_received_price, find_pause_reason, get_latest_gold_price
from wafira.gold.schemas import GoldHoldingResponse, GoldPriceResponse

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
    return GoldHoldingResponse.model_validate(get_gold_holding(get_customer_id()))
