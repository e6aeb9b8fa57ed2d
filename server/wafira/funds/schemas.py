from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from wafira.api.schemas import ApiModel, CalendarDate, RequestModel, Rupiah, SixDigits
from wafira.funds.models import FundOrderSide, FundType, RiskLevel
from wafira.ledger.details import TransactionDetails


class RiskAnswersRequest(RequestModel):
    answers: list[Annotated[int, Field(strict=True, ge=0, le=2)]] = Field(
        min_length=4,
        max_length=4,
        description="Horizon, goal, reaction to a fall, experience; 0 is the most cautious",
    )


class RiskProfileResponse(ApiModel):
    level: RiskLevel


class FundPosition(ApiModel):
    units: Decimal
    free_units: Decimal
    cost: int
    value: int
    free_value: int
    processing_amount: int


class FundResponse(ApiModel):
    id: UUID
    name: str
    manager: str
    type: FundType
    risk_level: RiskLevel
    is_above_profile: bool
    is_on_sale: bool
    min_purchase: int
    nav: Decimal
    nav_date: date
    year_return: Decimal | None = Field(description="Null for a fund under a year old")
    position: FundPosition | None


class FundList(ApiModel):
    risk_profile: RiskLevel | None
    trade_date: date = Field(description="Whose NAV an order placed now gets")
    items: list[FundResponse]


class FundQuoteRequest(RequestModel):
    fund_id: UUID
    amount: Rupiah


class FundRedemptionEstimateRequest(RequestModel):
    amount: Rupiah | None = Field(description="At the latest NAV; null redeems every free unit")


class FundRedemptionEstimate(ApiModel):
    units: Decimal
    estimated_amount: int
    nav: Decimal
    trade_date: date
    request_key: UUID


class FundRedemptionRequest(RequestModel):
    units: Decimal = Field(gt=0, le=10**15, decimal_places=4)
    trade_date: CalendarDate
    request_key: UUID
    pin: SixDigits


class FundOrderResponse(ApiModel):
    id: UUID
    created_at: datetime
    side: FundOrderSide
    trade_date: date
    amount: int | None
    units: Decimal | None
    nav: Decimal | None = Field(description="Null while the order is processing")
    transaction_id: UUID | None


class FundOrderPage(ApiModel):
    items: list[FundOrderResponse]
    next_cursor: UUID | None


class FundPurchaseDetails(TransactionDetails):
    kind: Literal["fund_purchase"] = "fund_purchase"
    fund_id: UUID
    manager: str
    trade_date: date
    risk_level: RiskLevel
    is_above_profile: bool


class FundRedemptionDetails(TransactionDetails):
    kind: Literal["fund_redemption"] = "fund_redemption"
    units: Decimal
    nav: Decimal
    trade_date: date
