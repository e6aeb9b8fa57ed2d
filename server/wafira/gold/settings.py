from decimal import Decimal
from typing import ClassVar

from pydantic import Field

from wafira.product_settings import ProductSettings


class GoldSettings(ProductSettings):
    key: ClassVar[str] = "gold"
    title: ClassVar[str] = "Gold trading"

    spread_percent: Decimal = Field(
        default=Decimal(5), ge=0, le=20, decimal_places=2, title="Spread above buyback price (%)"
    )
    max_price_age_seconds: int = Field(
        default=300, ge=120, le=3_600, title="Pause trading when the price is older than (seconds)"
    )
    max_price_jump_percent: Decimal = Field(
        default=Decimal(10), ge=1, le=50, decimal_places=2, title="Pause trading on a jump over (%)"
    )
    max_trade_grams: int = Field(default=1_000, ge=1, le=100_000, title="Limit per purchase (g)")
    sale_tax_percent: Decimal = Field(
        default=Decimal("0.25"), ge=0, le=10, decimal_places=2, title="Tax withheld on a sale (%)"
    )
    sale_tax_threshold: int = Field(
        default=10_000_000, ge=0, le=10**12, title="Sales are taxed above (Rp)"
    )
