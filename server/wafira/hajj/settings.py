from pydantic import Field

from wafira.product_settings import ProductSettings


class HajjSettings(ProductSettings):
    key = "hajj"
    title = "Hajj savings"

    registration_deposit: int = Field(
        default=25_000_000, ge=1_000_000, le=200_000_000, title="Registration deposit (Rp)"
    )
    min_opening_deposit: int = Field(
        default=100_000, ge=10_000, le=10_000_000, title="Minimum first deposit (Rp)"
    )
    min_deposit: int = Field(
        default=10_000, ge=10_000, le=10_000_000, title="Minimum later or scheduled deposit (Rp)"
    )
