from wafira.api.router import Router, allow_anyone
from wafira.auth import sign_in, verifications
from wafira.auth.models import SessionEndReason
from wafira.auth.schemas import (
    ActivationRequest,
    OtpSendRequest,
    OtpVerifyRequest,
    SessionRequest,
    SessionResponse,
    SignInRequest,
    VerificationResponse,
)
from wafira.auth.sessions import authenticate_any_session, end_sessions, get_customer_id

public_router = Router("auth", allow_anyone)
session_router = Router("sessions", authenticate_any_session)


@public_router.post("/activations")
def start_activation(body: ActivationRequest) -> VerificationResponse:
    """Check an existing account's details and send a code to its registered phone."""
    return sign_in.start_activation(body)


@public_router.post("/activations/complete")
def complete_activation(body: SessionRequest) -> SessionResponse:
    """Set the first PIN and sign in."""
    return SessionResponse(access_token=sign_in.complete_activation(body))


@public_router.post("/sign-ins")
def start_sign_in(body: SignInRequest) -> VerificationResponse:
    """Send a code to the phone number."""
    return sign_in.start_sign_in(body)


@public_router.post("/otp/send")
def send_otp(body: OtpSendRequest) -> VerificationResponse:
    """Send the current step's code again, or to the e-mail address given."""
    return verifications.send_code(body.verification_token, body.email)


@public_router.post("/otp/verify")
def verify_otp(body: OtpVerifyRequest) -> VerificationResponse:
    """Check the current step's code, and send the next step's."""
    return verifications.verify_code(body.verification_token, body.code)


@public_router.post("/sessions")
def create_session(body: SessionRequest) -> SessionResponse:
    """Check the PIN and sign in, which signs out any other device."""
    return SessionResponse(access_token=sign_in.complete_sign_in(body))


@session_router.delete("/sessions/current")
def delete_session() -> None:
    """Sign out."""
    end_sessions(get_customer_id(), SessionEndReason.SIGNED_OUT)
