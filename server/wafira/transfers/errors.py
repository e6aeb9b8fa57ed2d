from wafira.errors import ApiError


class RecipientNotFoundError(ApiError):
    code = "RECIPIENT_NOT_FOUND"


class RecipientFrozenError(ApiError):
    code = "RECIPIENT_FROZEN"


class RecipientClosedError(ApiError):
    code = "RECIPIENT_CLOSED"


class SameAccountError(ApiError):
    code = "TRANSFER_TO_SAME_ACCOUNT"


class TooManyBeneficiariesError(ApiError):
    code = "TOO_MANY_BENEFICIARIES"


class DailyLimitExceededError(ApiError):
    code = "DAILY_LIMIT_EXCEEDED"

    def __init__(self, amount: int, remaining_amount: int) -> None:
        super().__init__(
            f"amount {amount} exceeds the remaining daily limit {remaining_amount}",
            remaining_amount=remaining_amount,
        )
