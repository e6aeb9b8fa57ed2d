from decimal import Decimal
from typing import Annotated, ClassVar

from pydantic import Field

from wafira.product_settings import ProductSettings

Percent = Annotated[Decimal, Field(ge=0, lt=100, decimal_places=2)]


class DepositSettings(ProductSettings):
    key: ClassVar[str] = "deposits"
    title: ClassVar[str] = "Time deposits"

    one_month_percent: Percent = Field(
        default=Decimal(48), gt=0, title="Customer's ratio, 1 month (%)"
    )
    three_month_percent: Percent = Field(
        default=Decimal(49), gt=0, title="Customer's ratio, 3 months (%)"
    )
    six_month_percent: Percent = Field(
        default=Decimal(50), gt=0, title="Customer's ratio, 6 months (%)"
    )
    twelve_month_percent: Percent = Field(
        default=Decimal(52), gt=0, title="Customer's ratio, 12 months (%)"
    )
    min_principal: int = Field(default=2_000_000, gt=0, le=10**10, title="Minimum deposit (Rp)")
    tax_percent: Percent = Field(default=Decimal(20), title="Tax on the profit share (%)")
    tax_threshold: int = Field(
        default=7_500_000, ge=0, le=10**12, title="Deposits are taxed above (Rp)"
    )

    @property
    def ratios_by_tenor(self) -> dict[int, Decimal]:
        return {
            1: self.one_month_percent / 100,
            3: self.three_month_percent / 100,
            6: self.six_month_percent / 100,
            12: self.twelve_month_percent / 100,
        }
