"""A forgotten PIN: both codes, then the NIK and birth date, then the new PIN."""

from datetime import timedelta
from uuid import UUID

from wafira.access.credentials import record_credential_change, replace_pin
from wafira.access.schemas import IdentityRequest, PinResetRequest
from wafira.api.schemas import LocalizedText
from wafira.auth.errors import DetailsMismatchError, VerificationStepError
from wafira.auth.models import Verification
from wafira.auth.schemas import CustomerState, SessionRequest, SignInRequest, VerificationResponse
from wafira.auth.sign_in import (
    admit_device,
    create_verification,
    find_customer_by_phone,
    lock_verified_customer,
)
from wafira.auth.verifications import (
    get_customer_state,
    lock_completed_verification,
    lock_own_verification,
    start_verification,
)
from wafira.customers.models import Customer
from wafira.database import db
from wafira.rate_limits import RateLimit, enforce_rate_limit

PIN_RESET = "pin_reset"
IDENTITY_ATTEMPT_LIMIT = RateLimit("pin_reset_identity", 5, timedelta(hours=1))


def start_pin_reset(body: SignInRequest) -> VerificationResponse:
    customer = find_customer_by_phone(body.phone)
    verification = create_verification(PIN_RESET, body.phone, customer, body)
    verification.requires_email = get_customer_state(customer) is CustomerState.ACTIVATED
    return start_verification(verification)


def lock_resetting_customer(verification: Verification) -> Customer:
    # A customer who activated after the verification began has not been asked for this code.
    if not verification.is_email_verified:
        raise VerificationStepError("A PIN reset needs the e-mail code")
    customer, _ = lock_verified_customer(verification, CustomerState.ACTIVATED)
    return customer


def has_identity(customer: Customer, body: IdentityRequest) -> bool:
    return (customer.national_id, customer.birth_date) == (body.national_id, body.birth_date)


def check_identity(body: IdentityRequest) -> None:
    verification = lock_completed_verification(body.verification_token, PIN_RESET)
    customer = lock_resetting_customer(verification)
    enforce_rate_limit(IDENTITY_ATTEMPT_LIMIT, customer.id)
    if not has_identity(customer, body):
        db.session.commit()
        raise DetailsMismatchError("nationalId and birthDate do not match the customer")
    verification.context = {"has_identity": True}


def reset_pin(verification: Verification, pin: str) -> Customer:
    """`locked_until` stays: a reset does not lift a lock."""
    if not verification.context.get("has_identity"):
        raise VerificationStepError("A PIN reset needs nationalId and birthDate first")
    customer = lock_resetting_customer(verification)
    replace_pin(customer, pin)
    customer.pin_fail_count = 0
    record_credential_change(
        customer, LocalizedText(en="Your PIN was reset", id="PIN Anda telah diatur ulang")
    )
    return customer


def reset_pin_and_sign_in(body: SessionRequest) -> str:
    verification = lock_completed_verification(body.verification_token, PIN_RESET)
    return admit_device(reset_pin(verification, body.pin), verification, body.device_name)


def reset_own_pin(customer_id: UUID, body: PinResetRequest) -> None:
    verification = lock_own_verification(customer_id, body.verification_token, PIN_RESET)
    verification.is_consumed = True
    reset_pin(verification, body.pin)
