from wafira.errors import ApiError


class BillNumberInvalidError(ApiError):
    code = "BILL_NUMBER_INVALID"


class BillCustomerNotFoundError(ApiError):
    code = "BILL_CUSTOMER_NOT_FOUND"


class BillNothingDueError(ApiError):
    code = "BILL_NOTHING_DUE"


class BillAlreadyPaidError(ApiError):
    code = "BILL_ALREADY_PAID"


class BillPeriodClosedError(ApiError):
    code = "BILL_PERIOD_CLOSED"


class BillerUnavailableError(ApiError):
    code = "BILLER_UNAVAILABLE"
    status = 424


class WalletFullError(ApiError):
    code = "WALLET_FULL"


class BillInquiryExpiredError(ApiError):
    code = "BILL_INQUIRY_EXPIRED"
    status = 409


class BillNotOpenError(ApiError):
    code = "BILL_NOT_OPEN"
    status = 409


class BillPaymentPendingError(ApiError):
    code = "BILL_PAYMENT_PENDING"
    status = 409


class OlderBillUnpaidError(ApiError):
    code = "OLDER_BILL_UNPAID"


class SavedNumberLimitError(ApiError):
    code = "SAVED_NUMBER_LIMIT"


# An inquiry's refusals that mean the customer number has no payable bill.
NO_OPEN_BILL_ERRORS = (
    BillCustomerNotFoundError,
    BillNothingDueError,
    BillAlreadyPaidError,
    BillPeriodClosedError,
)
