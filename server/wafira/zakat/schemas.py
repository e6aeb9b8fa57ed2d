from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from wafira.api.paging import PageQuery
from wafira.api.schemas import ApiModel, NonNegativeRupiah, RequestModel
from wafira.giving.schemas import InstitutionResponse
from wafira.ledger.details import TransactionDetails
from wafira.zakat.models import ZakatBasis


class ZakatVerdict(StrEnum):
    DUE = "due"
    BELOW_NISAB = "below_nisab"
    HELD_UNDER_A_YEAR = "held_under_a_year"


class ZakatAssets(ApiModel):
    savings: int = Field(description="Savings, hajj savings and time deposits")
    gold: int
    securities: int = Field(description="Sukuk and mutual funds")


class ZakatDeclaration(RequestModel):
    basis: ZakatBasis
    assets: NonNegativeRupiah = Field(description="All assets, or one month's income")
    debts: NonNegativeRupiah = Field(default=0, description="Debts due; wealth only")
    is_held_for_year: bool = Field(default=True, description="Wealth only")


class ZakatAssessment(ApiModel):
    basis: ZakatBasis
    verdict: ZakatVerdict
    assets: int
    debts: int
    net_assets: int
    nisab: int
    gold_price_per_gram: int | None
    gold_price_at: datetime | None
    amount: int = Field(description="0 unless zakat is due")


class ZakatQuoteRequest(ZakatDeclaration):
    institution_id: UUID


class ZakatDetails(TransactionDetails):
    kind: Literal["zakat"] = "zakat"
    basis: ZakatBasis
    net_assets: int
    nisab: int
    institution_id: UUID
    licence_number: str


class ZakatYear(ApiModel):
    year: int
    total: int


class ZakatYearList(ApiModel):
    items: list[ZakatYear]


class ZakatRecordQuery(PageQuery):
    year: int = Field(ge=2000, le=2200)


class ZakatRecordResponse(ApiModel):
    id: UUID
    created_at: datetime
    basis: ZakatBasis
    amount: int
    institution: InstitutionResponse
    paid_tx_id: UUID


class ZakatRecordPage(ApiModel):
    items: list[ZakatRecordResponse]
    next_cursor: UUID | None
