from wafira.errors import ApiError


class ApplicationAlreadyOpenError(ApiError):
    code = "APPLICATION_ALREADY_OPEN"
    status = 409


class ApplicationStatusError(ApiError):
    code = "APPLICATION_STATUS_CHANGED"
    status = 409


class DownPaymentTooLowError(ApiError):
    code = "DOWN_PAYMENT_TOO_LOW"


class FinancedAmountTooLowError(ApiError):
    code = "FINANCED_AMOUNT_TOO_LOW"


class FinancingCapExceededError(ApiError):
    code = "FINANCING_CAP_EXCEEDED"


class IncomeLimitExceededError(ApiError):
    code = "INCOME_LIMIT_EXCEEDED"


class DealerUnavailableError(ApiError):
    code = "DEALER_UNAVAILABLE"


class PlanNotEligibleError(ApiError):
    code = "PLAN_NOT_ELIGIBLE"


class PawnLoanTooLowError(ApiError):
    code = "PAWN_LOAN_TOO_LOW"


class FinancingClosedError(ApiError):
    code = "FINANCING_CLOSED"
    status = 409


class InstalmentAlreadyPaidError(ApiError):
    code = "INSTALMENT_ALREADY_PAID"
    status = 409


class InstalmentNotPayableError(ApiError):
    code = "INSTALMENT_NOT_PAYABLE"


class PawnNotRenewableError(ApiError):
    code = "PAWN_NOT_RENEWABLE"


class PawnSaleRefusedError(ApiError):
    code = "PAWN_SALE_REFUSED"
    status = 409
