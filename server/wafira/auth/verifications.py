"""The OTP steps that every purpose shares: start, send, verify, then consume once."""

import secrets
from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.auth.errors import VerificationExpiredError, VerificationStepError
from wafira.auth.models import Verification
from wafira.auth.otp import RESEND_DELAY, check_otp, get_latest_otp, issue_otp
from wafira.auth.schemas import CustomerState, VerificationResponse, VerificationStep
from wafira.clock import get_current_time
from wafira.customers.masking import mask_email_address, mask_phone_number
from wafira.customers.models import Customer, KycStatus
from wafira.database import db
from wafira.hashing import hash_token
from wafira.notifications.models import Channel

VERIFICATION_LIFETIME = timedelta(minutes=30)

CHANNELS = {VerificationStep.PHONE_OTP: Channel.SMS, VerificationStep.EMAIL_OTP: Channel.EMAIL}


def get_step(verification: Verification) -> VerificationStep:
    if verification.phone and not verification.is_phone_verified:
        return VerificationStep.PHONE_OTP
    if verification.requires_email and not verification.is_email_verified:
        return VerificationStep.EMAIL_OTP if verification.email else VerificationStep.EMAIL_ADDRESS
    return VerificationStep.VERIFIED


def get_customer_state(customer: Customer | None) -> CustomerState:
    if customer is None:
        return CustomerState.UNKNOWN
    if customer.kyc_status is not KycStatus.APPROVED:
        return CustomerState.APPLICANT
    return CustomerState.ACTIVATED if customer.pin_hash else CustomerState.NOT_ACTIVATED


def describe_verification(verification: Verification, token: str) -> VerificationResponse:
    """Reveal nothing about the customer before the phone's code is verified."""
    step = get_step(verification)
    otp = get_latest_otp(verification, CHANNELS[step]) if step in CHANNELS else None
    mask_recipient = mask_phone_number if step is VerificationStep.PHONE_OTP else mask_email_address
    customer = (
        db.session.get(Customer, verification.customer_id) if verification.customer_id else None
    )
    return VerificationResponse(
        token=token,
        step=step,
        masked_recipient=mask_recipient(otp.recipient) if otp else None,
        resend_at=otp.created_at + RESEND_DELAY if otp else None,
        is_email_editable=step is VerificationStep.EMAIL_OTP and verification.is_email_editable,
        customer_state=get_customer_state(customer) if step is VerificationStep.VERIFIED else None,
    )


def issue_current_otp(verification: Verification) -> None:
    channel = CHANNELS.get(get_step(verification))
    recipient = verification.phone if channel is Channel.SMS else verification.email
    if channel and recipient:
        issue_otp(verification, channel, recipient)


def start_verification(verification: Verification) -> VerificationResponse:
    """Store a new `verification` and send its first code."""
    token = secrets.token_urlsafe(32)
    verification.token_hash = hash_token(token)
    verification.expires_at = get_current_time() + VERIFICATION_LIFETIME
    db.session.add(verification)
    db.session.flush()
    issue_current_otp(verification)
    return describe_verification(verification, token)


def lock_verification(token: str) -> Verification:
    verification = db.session.scalar(
        sa.select(Verification)
        .where(Verification.token_hash == hash_token(token))
        .with_for_update()
    )
    if (
        not verification
        or verification.is_consumed
        or get_current_time() >= verification.expires_at
    ):
        raise VerificationExpiredError("verificationToken is unknown, used or expired")
    return verification


def send_code(token: str, email: str | None) -> VerificationResponse:
    verification = lock_verification(token)
    if email:
        is_email_step = get_step(verification) in {
            VerificationStep.EMAIL_ADDRESS,
            VerificationStep.EMAIL_OTP,
        }
        if not (is_email_step and verification.is_email_editable):
            raise VerificationStepError("email cannot be set at this step")
        verification.email = email
    issue_current_otp(verification)
    return describe_verification(verification, token)


def verify_code(token: str, code: str) -> VerificationResponse:
    verification = lock_verification(token)
    channel = CHANNELS.get(get_step(verification))
    if channel is None:
        raise VerificationStepError("No code is expected at this step")
    check_otp(verification, channel, code)
    if channel is Channel.SMS:
        verification.is_phone_verified = True
    else:
        verification.is_email_verified = True
    issue_current_otp(verification)
    return describe_verification(verification, token)


def lock_completed_verification(token: str, *purposes: str) -> Verification:
    """The caller sets `is_consumed` once its own checks, such as the PIN, have passed."""
    verification = lock_verification(token)
    if (
        verification.purpose not in purposes
        or get_step(verification) is not VerificationStep.VERIFIED
    ):
        raise VerificationStepError(f"Verification is not a completed {' or '.join(purposes)}")
    return verification


def lock_own_verification(customer_id: UUID, token: str, purpose: str) -> Verification:
    """Lock a completed verification that the signed-in customer started."""
    verification = lock_completed_verification(token, purpose)
    if verification.customer_id != customer_id:
        raise VerificationExpiredError("verificationToken is unknown, used or expired")
    return verification
