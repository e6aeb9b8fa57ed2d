from datetime import timedelta

from wafira.access import credentials, pin_resets, recoveries
from wafira.access.schemas import (
    ContactChangeRequest,
    IdentityRequest,
    PinChangeRequest,
    PinCheckRequest,
    PinResetRequest,
    RecoveryDocumentForm,
    RecoveryIdentityRequest,
    RecoveryStartRequest,
    RecoverySubmissionRequest,
    SecurityCapResponse,
)
from wafira.api.router import Router, allow_anyone
from wafira.auth.pin import verify_pin
from wafira.auth.schemas import (
    SessionRequest,
    SessionResponse,
    SignInRequest,
    VerificationRequest,
    VerificationResponse,
)
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.customers.locking import lock_customer
from wafira.documents.evidence import EvidenceProgress
from wafira.payments.limits import SECURITY_CAP, SECURITY_CAP_DURATION

public_router = Router("access", allow_anyone)
router = Router("credentials", authenticate_customer)


@router.post("/pin/verify")
def verify_account_pin(body: PinCheckRequest) -> None:
    """Check the PIN, as the app lock does. A wrong PIN counts like any other."""
    verify_pin(lock_customer(get_customer_id()), body.pin)


@router.put("/pin")
def change_account_pin(body: PinChangeRequest) -> None:
    """Replace the PIN, given the current one."""
    credentials.change_pin(get_customer_id(), body)


@router.post("/pin/reset")
def reset_account_pin(body: PinResetRequest) -> None:
    """Complete a PIN reset on the signed-in device, which stays signed in."""
    pin_resets.reset_own_pin(get_customer_id(), body)


@router.post("/contact-changes")
def start_contact_change(body: ContactChangeRequest) -> VerificationResponse:
    """Check the PIN and send a code to the new phone number or e-mail address."""
    return credentials.start_contact_change(get_customer_id(), body)


@router.post("/contact-changes/complete")
def complete_contact_change(body: VerificationRequest) -> None:
    """Put the verified contact on file."""
    credentials.complete_contact_change(get_customer_id(), body.verification_token)


@public_router.get("/security-cap")
def get_security_cap() -> SecurityCapResponse:
    """Return the cap that follows a PIN reset or a change of contact."""
    return SecurityCapResponse(
        amount=SECURITY_CAP, hour_count=SECURITY_CAP_DURATION // timedelta(hours=1)
    )


@public_router.post("/pin-resets")
def start_pin_reset(body: SignInRequest) -> VerificationResponse:
    """Send a code to the phone number; the e-mail code follows."""
    return pin_resets.start_pin_reset(body)


@public_router.post("/pin-resets/identity")
def check_pin_reset_identity(body: IdentityRequest) -> None:
    """Check the NIK and birth date, after both codes."""
    pin_resets.check_identity(body)


@public_router.post("/pin-resets/complete")
def complete_pin_reset(body: SessionRequest) -> SessionResponse:
    """Set the new PIN and sign in, which signs out any other device."""
    return SessionResponse(access_token=pin_resets.reset_pin_and_sign_in(body))


@public_router.post("/recoveries")
def start_recovery(body: RecoveryStartRequest) -> VerificationResponse:
    """Verify the phone number and e-mail address that the requester holds now."""
    return recoveries.start_recovery(body)


@public_router.post("/recoveries/identity")
def identify_recovery_requester(body: RecoveryIdentityRequest) -> EvidenceProgress:
    """Match the requester's details with a customer, and return the poses to photograph."""
    return recoveries.identify_requester(body)


@public_router.post("/recoveries/documents")
def upload_recovery_document(form: RecoveryDocumentForm) -> EvidenceProgress:
    """Store the ID card photo or a pose's selfie."""
    return recoveries.upload_evidence(form)


@public_router.post("/recoveries/submit")
def submit_recovery(body: RecoverySubmissionRequest) -> None:
    """Send the request to review. The outcome goes to the requester's contacts."""
    recoveries.submit_recovery(body)
