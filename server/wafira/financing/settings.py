from decimal import Decimal
from typing import Annotated, ClassVar

from pydantic import Field

from wafira.financing.models import FinancingProduct
from wafira.money import MAX_AMOUNT
from wafira.product_settings import ProductSettings

MarginRate = Annotated[
    Decimal, Field(ge=0, le=Decimal("0.4"), decimal_places=4, title="Annual margin (0.09 is 9%)")
]
DownPaymentRate = Annotated[
    Decimal,
    Field(
        ge=Decimal("0.2"),
        le=Decimal("0.9"),
        decimal_places=4,
        title="Minimum down payment (0.2 is 20%)",
    ),
]
MinAmount = Annotated[int, Field(ge=100_000, le=MAX_AMOUNT, title="Minimum financed (Rp)")]
MaxAmount = Annotated[
    int, Field(ge=100_000, le=MAX_AMOUNT, title="Maximum outstanding per customer (Rp)")
]


class GoldInstalmentSettings(ProductSettings):
    key = "gold_instalment"
    title = "Gold instalment"

    annual_margin_rate: MarginRate = Decimal("0.09")
    min_down_payment_rate: DownPaymentRate = Decimal("0.2")
    min_amount: MinAmount = 1_000_000
    max_amount: MaxAmount = 150_000_000


class MultipurposeSettings(ProductSettings):
    key = "multipurpose_financing"
    title = "Multipurpose financing"
    min_down_payment_rate: ClassVar[Decimal] = Decimal(0)

    annual_margin_rate: MarginRate = Decimal("0.1")
    min_amount: MinAmount = 2_000_000
    max_amount: MaxAmount = 200_000_000


class VehicleSettings(ProductSettings):
    key = "vehicle_financing"
    title = "Vehicle financing"

    annual_margin_rate: MarginRate = Decimal("0.06")
    min_down_payment_rate: DownPaymentRate = Decimal("0.2")
    min_amount: MinAmount = 5_000_000
    max_amount: MaxAmount = 1_000_000_000


class AffordabilitySettings(ProductSettings):
    key = "financing_affordability"
    title = "Financing income rule"

    max_income_share: Decimal = Field(
        default=Decimal("0.4"),
        gt=0,
        le=Decimal("0.7"),
        decimal_places=4,
        title="All instalments as a share of net monthly income (0.4 is 40%)",
    )


class PawnSettings(ProductSettings):
    key = "gold_pawn"
    title = "Gold pawn"

    loan_to_value_rate: Decimal = Field(
        default=Decimal("0.85"),
        ge=Decimal("0.1"),
        le=Decimal("0.95"),
        decimal_places=4,
        title="Loan as a share of the appraised value (0.85 is 85%)",
    )
    storage_fee_rate: Decimal = Field(
        default=Decimal("0.006"),
        ge=0,
        le=Decimal("0.02"),
        decimal_places=4,
        title="Storage fee per 15 days, of the appraised value (0.006 is 0.6%)",
    )
    admin_fee: int = Field(default=25_000, ge=0, le=1_000_000, title="Admin fee (Rp)")
    min_amount: MinAmount = 500_000
    max_amount: MaxAmount = 250_000_000


InstalmentSettings = GoldInstalmentSettings | MultipurposeSettings | VehicleSettings

INSTALMENT_SETTINGS: dict[FinancingProduct, type[InstalmentSettings]] = {
    FinancingProduct.GOLD_INSTALMENT: GoldInstalmentSettings,
    FinancingProduct.MULTIPURPOSE: MultipurposeSettings,
    FinancingProduct.VEHICLE: VehicleSettings,
}
