from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from wafira.api.paging import PageQuery
from wafira.api.schemas import ApiModel, RequestModel
from wafira.financing.contracts.schemas import InstalmentContractSummary, ScheduledInstalment
from wafira.financing.models import FinancingApplicationStatus, FinancingProduct
from wafira.financing.pawns.schemas import PawnSummary
from wafira.financing.terms import (
    FinancingOrder,
    FinancingTerms,
    IncomeOrder,
    InstalmentTerms,
    PawnTerms,
    VehicleOrder,
)
from wafira.ledger.details import TransactionDetails


class InstalmentOffer(ApiModel):
    annual_margin_rate: Decimal
    min_down_payment_rate: Decimal
    min_amount: int
    max_amount: int


class PawnOffer(ApiModel):
    loan_to_value_rate: Decimal
    storage_fee_rate: Decimal
    admin_fee: int


class DealerResponse(ApiModel):
    id: UUID
    name: str
    city: str


class FinancingCatalog(ApiModel):
    gold_instalment: InstalmentOffer
    multipurpose: InstalmentOffer
    vehicle: InstalmentOffer
    gold_pawn: PawnOffer
    tenors: list[int]
    dealers: list[DealerResponse]


class PawnablePlan(ApiModel):
    id: UUID
    grams: Decimal
    tenor_months: int
    paid_count: int
    # How many more instalments must be paid before the plan can be pawned.
    missing_count: int
    is_overdue: bool
    is_eligible: bool


class PawnCollateral(ApiModel):
    free_grams: Decimal
    plans: list[PawnablePlan]


class IncomeCheck(ApiModel):
    existing_monthly_amount: int
    max_income_share: Decimal
    max_monthly_amount: int
    is_within_limit: bool


class FinancingSimulationRequest(RequestModel):
    order: FinancingOrder


class FinancingSimulation(ApiModel):
    terms: FinancingTerms
    schedule: list[ScheduledInstalment]
    income_check: IncomeCheck | None


class FinancingApplicationRequest(RequestModel):
    order: FinancingOrder
    income_document_id: UUID | None = Field(
        default=None, description="Required for multipurpose and vehicle financing"
    )

    @model_validator(mode="after")
    def check_complete(self) -> Self:
        order = self.order
        if isinstance(order, IncomeOrder) and not (
            order.monthly_income and self.income_document_id
        ):
            raise ValueError("order.monthlyIncome and incomeDocumentId are required")
        if isinstance(order, VehicleOrder) and not order.dealer_id:
            raise ValueError("order.dealerId is required")
        return self


class FinancingApplicationSummary(ApiModel):
    id: UUID
    created_at: datetime
    product: FinancingProduct
    status: FinancingApplicationStatus
    amount: int
    tenor_months: int | None
    down_payment: int
    collateral_ref: UUID | None
    reason: str | None
    accept_by: datetime | None


class FinancingTimelineEvent(ApiModel):
    status: FinancingApplicationStatus
    created_at: datetime


class FinancingApplicationResponse(FinancingApplicationSummary):
    order: FinancingOrder
    terms: FinancingTerms
    income_document_id: UUID | None
    events: list[FinancingTimelineEvent]


class FinancingApplicationQuery(PageQuery):
    is_open: bool = Field(default=False, description="Only those awaiting a decision or acceptance")


class FinancingApplicationPage(ApiModel):
    items: list[FinancingApplicationSummary]
    next_cursor: UUID | None


class FinancingQuery(PageQuery):
    is_closed: bool = False


class FinancingPage(ApiModel):
    items: list[Annotated[InstalmentContractSummary | PawnSummary, Field(discriminator="kind")]]
    next_cursor: UUID | None


class AcceptanceQuoteRequest(RequestModel):
    application_id: UUID


class DownPaymentDetails(TransactionDetails):
    kind: Literal["financing_down_payment"] = "financing_down_payment"
    application_id: UUID
    terms: InstalmentTerms
    # True when the gold price rose, so that the minimum is above the down payment applied for.
    is_down_payment_raised: bool


class FinancingDisbursementDetails(TransactionDetails):
    kind: Literal["financing_disbursement"] = "financing_disbursement"
    application_id: UUID
    terms: InstalmentTerms


class PawnDisbursementDetails(TransactionDetails):
    kind: Literal["pawn_disbursement"] = "pawn_disbursement"
    application_id: UUID
    terms: PawnTerms


class DealerPaymentDetails(TransactionDetails):
    kind: Literal["dealer_payment"] = "dealer_payment"
    buyer_name: str
