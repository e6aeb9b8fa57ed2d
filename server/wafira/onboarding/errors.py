from wafira.errors import ApiError


class OnboardingStepError(ApiError):
    code = "ONBOARDING_STEP_CLOSED"
    status = 409


class ApplicantTooYoungError(ApiError):
    code = "APPLICANT_TOO_YOUNG"
