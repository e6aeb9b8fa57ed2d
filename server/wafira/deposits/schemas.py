from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from wafira.api.schemas import ApiModel, RequestModel, Rupiah
from wafira.deposits.models import DepositStatus
from wafira.investing.income import TaxedIncome
from wafira.ledger.details import TransactionDetails
from wafira.money import MAX_AMOUNT


class DepositEstimate(ApiModel):
    """Indicative: what the latest month's pool income would give."""

    annual_rate: Decimal
    monthly_profit: TaxedIncome


class DepositTerms(ApiModel):
    tenor_months: int
    ratio: Decimal
    maturity_date: date
    estimate: DepositEstimate | None = Field(description="Null until a pool income is entered")


class DepositOfferQuery(RequestModel):
    amount: int = Field(default=0, ge=0, le=MAX_AMOUNT)


class DepositOffer(ApiModel):
    min_principal: int
    terms: list[DepositTerms]


class DepositQuoteRequest(RequestModel):
    amount: Rupiah
    tenor_months: Literal[1, 3, 6, 12]
    rollover: bool


class DepositRolloverRequest(RequestModel):
    rollover: bool


class DepositResponse(ApiModel):
    id: UUID
    created_at: datetime
    principal: int
    tenor_months: int
    ratio: Decimal
    start_date: date
    maturity_date: date
    rollover: bool
    status: DepositStatus
    next_profit_date: date | None
    profit_received: int


class DepositPage(ApiModel):
    items: list[DepositResponse]
    next_cursor: UUID | None


class DepositShareResponse(ApiModel):
    due_date: date
    net_amount: int | None = Field(description="Null while the month's pool income is unknown")
    transaction_id: UUID | None


class DepositDetailResponse(ApiModel):
    deposit: DepositResponse
    estimate: DepositEstimate | None
    shares: list[DepositShareResponse] = Field(description="The last 12, newest first")


class DepositPlacementDetails(TransactionDetails):
    kind: Literal["deposit_placement"] = "deposit_placement"
    terms: DepositTerms
    rollover: bool


class DepositWithdrawalDetails(TransactionDetails):
    kind: Literal["deposit_withdrawal"] = "deposit_withdrawal"
    deposit_id: UUID
    maturity_date: date
    forfeited_profit_date: date
    forfeited_profit: int | None = Field(description="Indicative, after tax")


class DepositPrincipalDetails(TransactionDetails):
    """The payout at maturity, and the deposit account's side of every move of the principal."""

    kind: Literal["deposit_principal"] = "deposit_principal"
    event: Literal["placed", "matured", "withdrawn"]
    tenor_months: int


class DepositProfitDetails(TransactionDetails):
    kind: Literal["deposit_profit"] = "deposit_profit"
    principal: int
    ratio: Decimal
    income_month: date
    income_per_thousand: Decimal
    profit: TaxedIncome
