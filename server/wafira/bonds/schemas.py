from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from wafira.api.schemas import ApiModel, RequestModel
from wafira.bonds.models import BondOfferStatus, BondOrderStatus
from wafira.investing.income import TaxedIncome
from wafira.ledger.details import TransactionDetails


class BondTerms(ApiModel):
    code: str
    name: str
    coupon_rate: Decimal
    tax_rate: Decimal
    tenor_months: int
    unit: int
    offer_end: date
    first_coupon_date: date
    maturity_date: date


class BondSeriesResponse(BondTerms):
    id: UUID
    status: BondOfferStatus
    offer_start: date
    min_units: int
    max_units: int
    unit_coupon: TaxedIncome


class BondSeriesList(ApiModel):
    items: list[BondSeriesResponse]


class BondEstimateQuery(RequestModel):
    units: int = Field(ge=1, le=1_000_000)


class BondEstimate(ApiModel):
    principal: int
    coupon: TaxedIncome


class BondOrderResponse(ApiModel):
    id: UUID
    created_at: datetime
    series: BondTerms
    status: BondOrderStatus
    units: int
    allotted_units: int | None
    principal: int
    coupon: TaxedIncome
    paid_coupon_count: int
    coupons_received: int
    next_coupon_date: date | None
    is_cancellable: bool


class BondOrderPage(ApiModel):
    items: list[BondOrderResponse]
    next_cursor: UUID | None


class BondQuoteRequest(RequestModel):
    series_id: UUID
    units: int = Field(strict=True, ge=1, le=1_000_000)


class BondOrderDetails(TransactionDetails):
    kind: Literal["bond_order"] = "bond_order"
    series_id: UUID
    series: BondTerms
    units: int
    coupon: TaxedIncome


class BondCancellationDetails(TransactionDetails):
    kind: Literal["bond_cancellation"] = "bond_cancellation"
    order_id: UUID
    series_code: str
    units: int


class BondCouponDetails(TransactionDetails):
    kind: Literal["bond_coupon"] = "bond_coupon"
    series_code: str
    number: int
    due_date: date
    coupon: TaxedIncome


class BondRepaymentDetails(TransactionDetails):
    kind: Literal["bond_repayment"] = "bond_repayment"
    series_code: str
    units: int
    reason: Literal["not_allotted", "matured"]
