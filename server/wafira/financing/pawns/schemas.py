from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from wafira.api.schemas import ApiModel, RequestModel, Rupiah
from wafira.financing.models import PawnEntryKind, PawnStatus
from wafira.financing.terms import PawnTerms
from wafira.ledger.details import TransactionDetails


class PawnDebt(ApiModel):
    principal: int
    storage_fee: int
    total: int


class PawnSummary(ApiModel):
    kind: Literal["pawn"] = "pawn"
    id: UUID
    status: PawnStatus
    grams: Decimal
    debt: PawnDebt
    due_date: date
    overdue_day_count: int


class PawnStatementLine(ApiModel):
    kind: PawnEntryKind
    entry_date: date
    amount: int
    transaction_id: UUID | None
    period_end: date | None
    appraised_value: int | None
    storage_fee_rate: Decimal | None


class PawnResponse(ApiModel):
    summary: PawnSummary
    # As first signed. A renewal's terms are on its receipt.
    terms: PawnTerms
    appraised_value: int
    storage_fee: int
    next_fee_date: date | None
    term_day_count: int
    first_sale_date: date
    # The date from which the pawn can be renewed; null once it can.
    renewable_from: date | None
    sold_grams: Decimal | None
    statement: list[PawnStatementLine]


class PawnRepaymentQuoteRequest(RequestModel):
    pawn_id: UUID
    amount: Rupiah | None = Field(default=None, description="Defaults to the whole debt")


class PawnRenewalQuoteRequest(RequestModel):
    pawn_id: UUID


class PawnRepaymentDetails(TransactionDetails):
    kind: Literal["pawn_repayment"] = "pawn_repayment"
    pawn_id: UUID
    fee_part: int
    principal_part: int
    remaining_debt: int
    # The gold that this payment redeems.
    returned_grams: Decimal | None


class PawnRenewalDetails(TransactionDetails):
    kind: Literal["pawn_renewal"] = "pawn_renewal"
    pawn_id: UUID
    grams: Decimal
    price_per_gram: int
    appraised_value: int
    fee_part: int
    # The part of the loan above what the new appraisal allows.
    principal_part: int
    admin_fee: int
    loan: int
    storage_fee_rate: Decimal
    storage_fee: int
    due_date: date
    first_sale_date: date


class PawnSaleDetails(TransactionDetails):
    kind: Literal["pawn_sale"] = "pawn_sale"
    pawn_id: UUID
    price_per_gram: int
    sold_grams: Decimal
    returned_grams: Decimal
    proceeds: int
    fee_part: int
    principal_part: int
    surplus: int
    shortfall: int
