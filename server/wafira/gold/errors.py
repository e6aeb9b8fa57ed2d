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


class GoldBelowMinimumError(ApiError):
    code = "GOLD_BELOW_MINIMUM"

    def __init__(self, minimum_grams: Decimal, minimum: int) -> None:
        super().__init__(
            f"grams is below the minimum {minimum_grams}",
            minimum_grams=str(minimum_grams),
            minimum=minimum,
        )


class GoldAboveMaximumError(ApiError):
    code = "GOLD_ABOVE_MAXIMUM"

    def __init__(self, maximum_grams: int) -> None:
        super().__init__(f"grams is above the maximum {maximum_grams}", maximum_grams=maximum_grams)
