from enum import StrEnum

from wafira.errors import ApiError


class UnsupportedReason(StrEnum):
    DAMAGED = "damaged"
    PERSONAL_TRANSFER = "personal_transfer"
    FOREIGN = "foreign"
    NOT_PAYMENT_CODE = "not_payment_code"
    EXPIRED = "expired"
    ALREADY_PAID = "already_paid"
    UNKNOWN_MERCHANT = "unknown_merchant"
    OVER_LIMIT = "over_limit"


class UnsupportedQrCodeError(ApiError):
    code = "QR_CODE_UNSUPPORTED"

    def __init__(self, reason: UnsupportedReason, message: str) -> None:
        super().__init__(message, reason=reason)
        self.reason = reason


class NoCodeInImageError(ApiError):
    code = "QR_IMAGE_HAS_NO_CODE"


class SeveralCodesInImageError(ApiError):
    code = "QR_IMAGE_HAS_SEVERAL_CODES"
