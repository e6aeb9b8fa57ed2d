from wafira.errors import ApiError


class SessionEndedError(ApiError):
    code = "SESSION_ENDED"
    status = 401


class DetailsMismatchError(ApiError):
    code = "DETAILS_MISMATCH"


class VerificationExpiredError(ApiError):
    code = "VERIFICATION_EXPIRED"


class VerificationStepError(ApiError):
    code = "VERIFICATION_STEP_INVALID"
    status = 409


class OtpIncorrectError(ApiError):
    code = "OTP_INCORRECT"


class OtpExpiredError(ApiError):
    code = "OTP_EXPIRED"


class DecisionRefusedError(ApiError):
    """A staff decision on an identity review that cannot be applied; `message` says why."""

    code = "IDENTITY_DECISION_REFUSED"
    status = 409
