"""An order is what the customer asks for; terms are what the bank prices it at."""

from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, TypeAdapter, model_validator

from wafira.api.schemas import ApiModel, Grams, NonNegativeRupiah, RequestModel, Rupiah
from wafira.financing.models import FinancingProduct, VehicleType
from wafira.financing.schedule import MAX_TENOR_MONTHS, MIN_TENOR_MONTHS

TenorMonths = Annotated[int, Field(strict=True, ge=MIN_TENOR_MONTHS, le=MAX_TENOR_MONTHS)]
DownPayment = Annotated[NonNegativeRupiah | None, Field(description="Defaults to the minimum")]


class FinancingPurpose(StrEnum):
    RENOVATION = "renovation"
    HOUSEHOLD_GOODS = "household_goods"
    EDUCATION = "education"
    HEALTH = "health"
    WEDDING = "wedding"
    UMRAH = "umrah"


GOODS_PURPOSES = (FinancingPurpose.RENOVATION, FinancingPurpose.HOUSEHOLD_GOODS)


class GoldInstalmentOrder(RequestModel):
    product: Literal["gold_instalment"]
    grams: Grams
    tenor_months: TenorMonths
    down_payment: DownPayment = None


class GoldPawnOrder(RequestModel):
    product: Literal["gold_pawn"]
    grams: Grams | None = Field(default=None, description="From the gold holding")
    plan_id: UUID | None = Field(default=None, description="A gold instalment contract")
    loan_amount: Rupiah | None = Field(default=None, description="Defaults to the maximum")

    @model_validator(mode="after")
    def check_one_collateral(self) -> Self:
        if (self.grams is None) == (self.plan_id is None):
            raise ValueError("exactly one of grams and planId is required")
        return self


class MultipurposeOrder(RequestModel):
    product: Literal["multipurpose"]
    purpose: FinancingPurpose
    amount: Rupiah
    tenor_months: TenorMonths
    monthly_income: Rupiah | None = Field(default=None, description="Required to submit")


class VehicleOrder(RequestModel):
    product: Literal["vehicle"]
    vehicle_type: VehicleType
    price: Rupiah
    tenor_months: TenorMonths
    down_payment: DownPayment = None
    dealer_id: UUID | None = Field(default=None, description="Required to submit")
    monthly_income: Rupiah | None = Field(default=None, description="Required to submit")


IncomeOrder = MultipurposeOrder | VehicleOrder
InstalmentOrder = GoldInstalmentOrder | IncomeOrder
FinancingOrder = Annotated[InstalmentOrder | GoldPawnOrder, Field(discriminator="product")]


class InstalmentTerms(ApiModel):
    kind: Literal["instalment"] = "instalment"
    product: FinancingProduct
    # Murabahah sells goods; ijarah pays for a service.
    contract_type: Literal["murabahah", "ijarah"]
    price: int
    down_payment: int
    principal: int
    annual_margin_rate: Decimal
    margin: int
    total: int
    tenor_months: int
    monthly_amount: int
    last_amount: int
    start_date: date
    first_due_date: date
    last_due_date: date
    grams: Decimal | None
    price_per_gram: int | None
    dealer_name: str | None


class PawnTerms(ApiModel):
    kind: Literal["pawn"] = "pawn"
    grams: Decimal
    price_per_gram: int
    appraised_value: int
    loan_to_value_rate: Decimal
    max_loan: int
    loan: int
    # What closes the pledged instalment plan; null for gold from the holding.
    plan_settlement: int | None
    admin_fee: int
    net_cash: int
    storage_fee_rate: Decimal
    storage_fee: int
    # The loan and every storage fee, if redeemed on the due date.
    redemption_at_due_date: int
    due_date: date
    first_sale_date: date


FinancingTerms = Annotated[InstalmentTerms | PawnTerms, Field(discriminator="kind")]

ORDER_ADAPTER: TypeAdapter[FinancingOrder] = TypeAdapter(FinancingOrder)
TERMS_ADAPTER: TypeAdapter[FinancingTerms] = TypeAdapter(FinancingTerms)
