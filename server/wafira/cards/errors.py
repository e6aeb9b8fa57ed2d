from wafira.errors import ApiError


class CardDetailsMismatchError(ApiError):
    code = "CARD_DETAILS_MISMATCH"


class CardNothingDueError(ApiError):
    code = "CARD_NOTHING_DUE"


class CardPaymentPendingError(ApiError):
    code = "CARD_PAYMENT_PENDING"
    status = 409
