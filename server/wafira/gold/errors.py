from decimal import Decimal
from enum import StrEnum

from wafira.errors import ApiError


class GoldPauseReason(StrEnum):
    STALE = "stale"
    IMPLAUSIBLE = "implausible"


class GoldTradingPausedError(ApiError):
    code = "GOLD_TRADING_PAUSED"

    def __init__(self, reason: GoldPauseReason) -> None:
        super().__init__(f"The gold price is {reason}", reason=reason)


class InsufficientGoldError(ApiError):
    code = "INSUFFICIENT_GOLD"

    def __init__(self, grams: Decimal, available_grams: Decimal) -> None:
        super().__init__(
            f"grams {grams} exceeds the available {available_grams}",
            available_grams=str(available_grams),
        )
