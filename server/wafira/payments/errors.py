from wafira.errors import ApiError


class QuoteExpiredError(ApiError):
    """Also raised by a handler when the quoted terms no longer hold; the app then re-quotes."""

    code = "QUOTE_EXPIRED"
    status = 409


class QuoteAlreadyPaidError(ApiError):
    code = "QUOTE_ALREADY_PAID"
    status = 409


class IdempotencyKeyReusedError(ApiError):
    code = "IDEMPOTENCY_KEY_REUSED"
    status = 409


class AccountNotAllowedError(ApiError):
    code = "ACCOUNT_NOT_ALLOWED"


class SecurityCapExceededError(ApiError):
    code = "SECURITY_CAP_EXCEEDED"


class SecurityHoldError(ApiError):
    code = "SECURITY_HOLD"


class AmountBelowMinimumError(ApiError):
    code = "AMOUNT_BELOW_MINIMUM"

    def __init__(self, amount: int, minimum: int) -> None:
        super().__init__(f"amount {amount} is below the minimum {minimum}", minimum=minimum)


class AmountAboveMaximumError(ApiError):
    code = "AMOUNT_ABOVE_MAXIMUM"

    def __init__(self, amount: int, maximum: int) -> None:
        super().__init__(f"amount {amount} is above the maximum {maximum}", maximum=maximum)
