from wafira.api.router import Router, allow_anyone
from wafira.auth.schemas import SessionResponse, VerificationResponse
from wafira.auth.sessions import authenticate_any_session, get_customer, get_customer_id
from wafira.onboarding import applicants, steps
from wafira.onboarding.schemas import (
    ApplicantDataRequest,
    OnboardingDocumentRequest,
    OnboardingPinRequest,
    OnboardingResponse,
    OnboardingSessionRequest,
    OnboardingStartRequest,
)

public_router = Router("onboarding_start", allow_anyone)
router = Router("onboarding", authenticate_any_session)


@public_router.post("/onboarding/verifications")
def start_onboarding(body: OnboardingStartRequest) -> VerificationResponse:
    """Send a code to the phone number. For a customer's number this is a sign-in."""
    return applicants.start_applicant_verification(body)


@public_router.post("/onboarding/sessions")
def create_onboarding_session(body: OnboardingSessionRequest) -> SessionResponse:
    """Start or resume the application. The token opens banking routes only after approval."""
    return SessionResponse(access_token=applicants.start_applicant_session(body))


@router.get("/onboarding/application")
def get_onboarding_application() -> OnboardingResponse:
    """Return the application's status and remaining steps."""
    return steps.describe_application(get_customer())


@router.put("/onboarding/application/documents")
def save_onboarding_document(body: OnboardingDocumentRequest) -> OnboardingResponse:
    """Use an uploaded document as the ID card or as a pose's selfie."""
    steps.save_document(get_customer_id(), body)
    return get_onboarding_application()


@router.put("/onboarding/application/personal-data")
def save_onboarding_data(body: ApplicantDataRequest) -> OnboardingResponse:
    """Save the personal data and the consent to the wadiah contract."""
    steps.save_personal_data(get_customer_id(), body)
    return get_onboarding_application()


@router.put("/onboarding/application/pin")
def save_onboarding_pin(body: OnboardingPinRequest) -> OnboardingResponse:
    """Set the first PIN."""
    steps.save_pin(get_customer_id(), body.pin)
    return get_onboarding_application()
