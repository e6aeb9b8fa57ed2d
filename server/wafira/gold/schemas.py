from datetime import datetime
from decimal import Decimal

from pydantic import Field

from wafira.api.schemas import ApiModel
from wafira.gold.errors import GoldPauseReason


class GoldPriceResponse(ApiModel):
    at: datetime
    buy_per_gram: int
    sell_per_gram: int = Field(description="The lower, buyback price")
    pause_reason: GoldPauseReason | None = Field(description="Set while trading is paused")


class GoldHoldingResponse(ApiModel):
    grams: Decimal
    free_grams: Decimal
    reserved_grams: Decimal
    pledged_grams: Decimal
    cost: int
    avg_cost: int
