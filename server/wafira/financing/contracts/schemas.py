from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from wafira.api.schemas import ApiModel, RequestModel, SixDigits
from wafira.financing.models import FinancingProduct, InstalmentContractStatus
from wafira.financing.schedule import MAX_TENOR_MONTHS
from wafira.financing.terms import InstalmentTerms
from wafira.ledger.details import TransactionDetails


class ScheduledInstalment(ApiModel):
    number: int
    due_date: date
    amount: int
    paid: bool
    transaction_id: UUID | None


class EarlySettlement(ApiModel):
    remaining_amount: int
    discount: int
    amount: int


class InstalmentContractSummary(ApiModel):
    kind: Literal["instalment"] = "instalment"
    id: UUID
    product: FinancingProduct
    status: InstalmentContractStatus
    grams: Decimal | None
    tenor_months: int
    paid_count: int
    monthly_amount: int
    remaining_amount: int
    next_due_date: date | None
    overdue_day_count: int


class InstalmentContractResponse(ApiModel):
    summary: InstalmentContractSummary
    terms: InstalmentTerms
    schedule: list[ScheduledInstalment]
    next_instalment: ScheduledInstalment | None
    # The date from which `next_instalment` can be paid; null once it can.
    payable_from: date | None
    early_settlement: EarlySettlement | None
    waived_margin: int
    debit_account_id: UUID | None
    is_pawnable: bool


class InstalmentQuoteRequest(RequestModel):
    contract_id: UUID
    number: int = Field(strict=True, ge=1, le=MAX_TENOR_MONTHS)


class EarlySettlementQuoteRequest(RequestModel):
    contract_id: UUID


class AutomaticDebitRequest(RequestModel):
    account_id: UUID
    pin: SixDigits


class InstalmentPaymentDetails(TransactionDetails):
    kind: Literal["instalment_payment"] = "instalment_payment"
    contract_id: UUID
    product: FinancingProduct
    number: int
    tenor_months: int
    due_date: date
    remaining_amount: int
    is_automatic: bool = False


class EarlySettlementDetails(TransactionDetails):
    kind: Literal["early_settlement"] = "early_settlement"
    contract_id: UUID
    product: FinancingProduct
    grams: Decimal | None
    settlement: EarlySettlement
