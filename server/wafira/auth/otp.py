"""One-time codes. The delivery task generates a code, so no table, message or log holds it."""

import secrets
from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.auth.errors import OtpExpiredError, OtpIncorrectError
from wafira.auth.models import Otp, Verification
from wafira.clock import get_current_time
from wafira.context import get_config
from wafira.customers.models import Language
from wafira.database import db
from wafira.errors import RateLimitedError
from wafira.hashing import hash_secret, verify_secret
from wafira.jobs import enqueue_after_commit, process_rows
from wafira.notifications.messages import send_message
from wafira.notifications.models import Channel
from wafira.rate_limits import RateLimit, enforce_rate_limit, get_client_address

OTP_LIFETIME = timedelta(minutes=5)
RESEND_DELAY = timedelta(seconds=60)
DELIVERY_RETRY_DELAY = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 5
RECIPIENT_LIMIT = RateLimit("otp_recipient", 5, timedelta(hours=1))
# Generous, because a mobile carrier puts many customers behind one address.
CLIENT_ADDRESS_LIMIT = RateLimit("otp_client_address", 600, timedelta(hours=1))

SUBJECTS = {Language.INDONESIAN: "Kode verifikasi Wafira", Language.ENGLISH: "Your Wafira code"}
TEXTS = {
    Language.INDONESIAN: "Kode Anda {code}, berlaku 5 menit. Jangan berikan kepada siapa pun.",
    Language.ENGLISH: "Your code is {code}, valid for 5 minutes. Never share it with anyone.",
}


def get_latest_otp(verification: Verification, channel: Channel) -> Otp | None:
    """Ignore codes sent to an earlier recipient, which another host's clock can date later."""
    recipient = verification.phone if channel is Channel.SMS else verification.email
    return db.session.scalar(
        sa.select(Otp)
        .where(Otp.verification_id == verification.id, Otp.channel == channel)
        .where(Otp.recipient == recipient)
        .order_by(Otp.created_at.desc(), Otp.id.desc())
        .limit(1)
    )


def issue_otp(verification: Verification, channel: Channel, recipient: str) -> None:
    """Replace the channel's earlier code, if any."""
    now = get_current_time()
    previous_otp = get_latest_otp(verification, channel)
    if previous_otp:
        resend_at = previous_otp.created_at + RESEND_DELAY
        if now < resend_at:
            raise RateLimitedError("A code was sent under 60 seconds ago", retry_at=resend_at)
    enforce_rate_limit(CLIENT_ADDRESS_LIMIT, get_client_address())
    # The known device has its own count, so that a stranger cannot use up the customer's sends.
    enforce_rate_limit(
        RECIPIENT_LIMIT, (recipient, verification.purpose, verification.is_known_device)
    )
    otp = Otp(
        verification_id=verification.id,
        channel=channel,
        recipient=recipient,
        expires_at=now + OTP_LIFETIME,
    )
    db.session.add(otp)
    db.session.flush()
    enqueue_after_commit(deliver_otp, otp.id)


def check_otp(verification: Verification, channel: Channel, code: str) -> None:
    """The caller holds the verification's lock. A wrong code commits, to keep its count."""
    otp = get_latest_otp(verification, channel)
    if (
        otp is None
        or get_current_time() >= otp.expires_at
        or otp.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise OtpExpiredError("Code has expired or has no attempts left")
    if otp.code_hash and verify_secret(otp.id, code, otp.code_hash):
        otp.expires_at = get_current_time()
        return
    otp.attempt_count += 1
    db.session.commit()
    if otp.attempt_count == MAX_ATTEMPT_COUNT:
        raise OtpExpiredError("Code has no attempts left")
    raise OtpIncorrectError(
        "code is incorrect", remaining_attempt_count=MAX_ATTEMPT_COUNT - otp.attempt_count
    )


def is_delivery_due() -> sa.ColumnElement[bool]:
    now = get_current_time()
    return ~Otp.is_delivered & (Otp.next_delivery_at <= now) & (Otp.expires_at > now)


def deliver_otp(otp_id: UUID) -> None:
    otp = db.session.scalar(
        sa.select(Otp).where(Otp.id == otp_id, is_delivery_due()).with_for_update(skip_locked=True)
    )
    if otp is None:
        return
    verification = db.session.get_one(Verification, otp.verification_id)
    code = f"{secrets.randbelow(1_000_000):06d}"
    otp.code_hash = hash_secret(otp.id, code)
    otp.next_delivery_at = get_current_time() + DELIVERY_RETRY_DELAY
    db.session.commit()
    text = TEXTS[verification.language].format(code=code)
    # Android's SMS Retriever hands over only a message that ends with the app's hash.
    if otp.channel is Channel.SMS and (app_hash := get_config().android_app_hash):
        text += f" {app_hash}"
    send_message(otp.channel, otp.recipient, SUBJECTS[verification.language], text)
    otp.is_delivered = True


def deliver_due_otps() -> None:
    process_rows(Otp.id, is_delivery_due(), deliver_otp, due_column=Otp.next_delivery_at)
