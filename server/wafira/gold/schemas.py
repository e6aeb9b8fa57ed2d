from datetime import datetime
from decimal import Decimal
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from wafira.api.schemas import ApiModel, Grams, RequestModel, Rupiah
from wafira.gold.errors import GoldPauseReason
from wafira.gold.models import GoldBucket
from wafira.investing.income import TaxedIncome
from wafira.ledger.details import TransactionDetails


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
    value: int = Field(description="Of all grams, at the sell price")


class GoldMovementResponse(ApiModel):
    id: UUID
    created_at: datetime
    source: GoldBucket | None
    destination: GoldBucket | None
    grams: Decimal
    amount: int


class GoldMovementPage(ApiModel):
    items: list[GoldMovementResponse]
    next_cursor: UUID | None


class GoldQuoteRequest(RequestModel):
    side: Literal["buy", "sell"]
    grams: Grams | None = None
    amount: Rupiah | None = Field(default=None, description="Converted to grams, rounded down")

    @model_validator(mode="after")
    def require_one_quantity(self) -> Self:
        if (self.grams is None) == (self.amount is None):
            raise ValueError("exactly one of grams and amount is required")
        return self


class GoldPurchaseDetails(TransactionDetails):
    kind: Literal["gold_purchase"] = "gold_purchase"
    grams: Decimal
    buy_per_gram: int
    sell_per_gram: int


class GoldSaleDetails(TransactionDetails):
    kind: Literal["gold_sale"] = "gold_sale"
    grams: Decimal
    sell_per_gram: int
    proceeds: TaxedIncome
