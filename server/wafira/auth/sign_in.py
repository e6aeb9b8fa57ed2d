"""Activation of an existing account, and sign-in."""

import hmac
from datetime import timedelta

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.auth.errors import DetailsMismatchError, VerificationStepError
from wafira.auth.models import Verification
from wafira.auth.pin import set_pin, verify_pin
from wafira.auth.schemas import (
    ActivationRequest,
    CustomerState,
    DeviceRequest,
    SessionRequest,
    SignInRequest,
    VerificationResponse,
)
from wafira.auth.sessions import start_session
from wafira.auth.verifications import (
    get_customer_state,
    lock_completed_verification,
    start_verification,
)
from wafira.customers.locking import LockedCustomer, lock_customer
from wafira.customers.models import Customer, KycStatus
from wafira.database import db
from wafira.hashing import hash_token
from wafira.ledger.models import Account, AccountStatus
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import notify_customer
from wafira.rate_limits import RateLimit, enforce_rate_limit, get_client_address

ACTIVATION = "activation"
SIGN_IN = "sign_in"

ACCOUNT_ATTEMPT_LIMIT = RateLimit("activation_account", 5, timedelta(hours=1))
CLIENT_ADDRESS_ATTEMPT_LIMIT = RateLimit("activation_client_address", 300, timedelta(hours=1))


def create_verification(
    purpose: str, phone: str, customer: Customer | None, device: DeviceRequest
) -> Verification:
    device_hash = hash_token(device.device_id)
    return Verification(
        purpose=purpose,
        phone=phone,
        customer_id=customer.id if customer else None,
        email=customer.email if customer else None,
        language=device.language,
        device_hash=device_hash,
        is_known_device=customer is not None and customer.known_device_hash == device_hash,
    )


def find_customer_by_phone(phone: str) -> Customer | None:
    return db.session.scalar(sa.select(Customer).where(Customer.phone == phone))


def start_customer_sign_in(
    phone: str, customer: Customer | None, device: DeviceRequest
) -> VerificationResponse:
    verification = create_verification(SIGN_IN, phone, customer, device)
    state = get_customer_state(customer)
    if customer and state is CustomerState.APPLICANT:
        verification.requires_email = True
        # Another address restarts the application, so an abandoned one never blocks its number.
        verification.is_email_editable = customer.kyc_status is not KycStatus.SUBMITTED
    elif state is CustomerState.ACTIVATED:
        verification.requires_email = not verification.is_known_device
    return start_verification(verification)


def start_sign_in(body: SignInRequest) -> VerificationResponse:
    """An unknown number gets its code too, so the reply is the same for every number."""
    return start_customer_sign_in(body.phone, find_customer_by_phone(body.phone), body)


def find_account_holder(body: ActivationRequest) -> Customer:
    enforce_rate_limit(CLIENT_ADDRESS_ATTEMPT_LIMIT, get_client_address())
    enforce_rate_limit(ACCOUNT_ATTEMPT_LIMIT, body.account_number)
    db.session.commit()
    row = db.session.execute(
        sa.select(Customer, Account.card_last_digits)
        .join(Account)
        .where(Account.number == body.account_number, Account.status != AccountStatus.CLOSED)
        .where(Customer.birth_date == body.birth_date)
    ).one_or_none()
    if row is None or not hmac.compare_digest(row[1] or "", body.card_last_digits):
        raise DetailsMismatchError("accountNumber, cardLastDigits and birthDate match no account")
    return row[0]


def start_activation(body: ActivationRequest) -> VerificationResponse:
    customer = find_account_holder(body)
    if customer.pin_hash:
        return start_customer_sign_in(customer.phone, customer, body)
    verification = create_verification(ACTIVATION, customer.phone, customer, body)
    verification.requires_email = verification.is_email_editable = customer.email is None
    return start_verification(verification)


def lock_verified_customer(
    verification: Verification, expected_state: CustomerState
) -> tuple[Customer, LockedCustomer]:
    if verification.customer_id:
        locked_customer = lock_customer(verification.customer_id)
        customer = db.session.get_one(Customer, verification.customer_id, populate_existing=True)
        has_same_contacts = customer.phone == verification.phone and customer.email in {
            None,
            verification.email,
        }
        if get_customer_state(customer) is expected_state and has_same_contacts:
            return customer, locked_customer
    raise VerificationStepError(f"Customer is not {expected_state}, or has other contacts now")


def admit_device(customer: Customer, verification: Verification, device_name: str) -> str:
    """Consume the verification and return a session token for its device."""
    verification.is_consumed = True
    customer.known_device_hash = verification.device_hash
    customer.language = verification.language
    if not verification.is_known_device:
        notify_customer(
            customer.id,
            NotificationCategory.SECURITY,
            title=LocalizedText(en="Signed in on a new phone", id="Masuk dari ponsel baru"),
            body=LocalizedText(
                en="Your account was opened on a new phone. If this was not you, reset your PIN.",
                id="Akun Anda dibuka di ponsel baru. Jika bukan Anda, segera atur ulang PIN.",
            ),
        )
    return start_session(customer.id, device_name)


def complete_activation(body: SessionRequest) -> str:
    verification = lock_completed_verification(body.verification_token, ACTIVATION)
    customer, _ = lock_verified_customer(verification, CustomerState.NOT_ACTIVATED)
    set_pin(customer, body.pin)
    customer.email = verification.email
    return admit_device(customer, verification, body.device_name)


def complete_sign_in(body: SessionRequest) -> str:
    verification = lock_completed_verification(body.verification_token, SIGN_IN)
    customer, locked_customer = lock_verified_customer(verification, CustomerState.ACTIVATED)
    is_device_still_known = customer.known_device_hash == verification.device_hash
    if not (verification.is_email_verified or is_device_still_known):
        raise VerificationStepError("A new device needs the e-mail code")
    verify_pin(locked_customer, body.pin)
    return admit_device(customer, verification, body.device_name)
