"""Changes of PIN and contacts. The caller of each `record_` and `replace_` holds the lock."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.access.errors import ContactUnchangedError, PhoneInUseError
from wafira.access.freeze_links import create_freeze_url
from wafira.access.models import Recovery, RecoveryStatus
from wafira.access.schemas import ContactChangeRequest, PinChangeRequest
from wafira.api.schemas import LocalizedText
from wafira.auth.models import SessionEndReason, Verification
from wafira.auth.pin import authorize_with_pin, set_pin
from wafira.auth.schemas import VerificationResponse
from wafira.auth.sessions import end_sessions
from wafira.auth.sign_in import find_customer_by_phone
from wafira.auth.verifications import (
    lock_own_verification,
    start_verification,
)
from wafira.customers.locking import lock_customer_record
from wafira.customers.models import Customer, KycStatus
from wafira.database import db
from wafira.live.events import publish_change
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import notify_customer
from wafira.payments.limits import SECURITY_CAP, start_security_cap
from wafira.rate_limits import RateLimit, enforce_rate_limit

CONTACT_CHANGE = "contact_change"
# Each change sends an SMS or an e-mail.
CHANGE_LIMIT = RateLimit("credential_change", 10, timedelta(hours=1))


def record_credential_change(customer: Customer, title: LocalizedText) -> None:
    """Start the cap and send a freeze link. Call it while the old contacts are still on file."""
    start_security_cap(customer)
    url, cap = create_freeze_url(customer), format_rupiah(SECURITY_CAP)
    body = LocalizedText(
        en=f"{title.en}. Payments are capped at {cap} for 24 hours.",
        id=f"{title.id}. Transaksi dibatasi {cap} selama 24 jam.",
    )
    copy_body = LocalizedText(
        en=f"{body.en} If this was not you, freeze your accounts: {url}",
        id=f"{body.id} Jika bukan Anda, bekukan rekening: {url}",
    )
    notify_customer(
        customer.id, NotificationCategory.SECURITY, title=title, body=body, copy_body=copy_body
    )
    publish_change(customer.id, "/profile")


def find_releasable_holder(customer: Customer, phone: str) -> Customer | None:
    """Return the applicant who left `phone` unused; raise if anyone else has it."""
    holder = find_customer_by_phone(phone)
    if holder is None or holder.id == customer.id:
        return None
    holder = lock_customer_record(holder.id)
    if holder.kyc_status not in {KycStatus.DRAFT, KycStatus.REJECTED}:
        raise PhoneInUseError("The phone number belongs to another customer or application.")
    return holder


def replace_contacts(customer: Customer, phone: str, email: str | None) -> None:
    # Someone who lost a number often tries to open an account with the new one first.
    if applicant := find_releasable_holder(customer, phone):
        applicant.phone = f"released:{applicant.id}"
        end_sessions(applicant.id, SessionEndReason.EXPIRED)
    record_credential_change(
        customer,
        LocalizedText(en="Your contact details were changed", id="Kontak Anda telah diubah"),
    )
    customer.phone, customer.email = phone, email


def replace_pin(customer: Customer, pin: str) -> None:
    """The old PIN may have leaked, so it no longer vouches for a recovery under review."""
    set_pin(customer, pin)
    db.session.execute(
        sa.update(Recovery)
        .where(Recovery.customer_id == customer.id, Recovery.status == RecoveryStatus.SUBMITTED)
        .values(has_matched_pin=False)
    )


def change_pin(customer_id: UUID, body: PinChangeRequest) -> None:
    with authorize_with_pin(customer_id, body.pin):
        enforce_rate_limit(CHANGE_LIMIT, customer_id)
        replace_pin(db.session.get_one(Customer, customer_id), body.new_pin)
    notify_customer(
        customer_id,
        NotificationCategory.SECURITY,
        title=LocalizedText(en="Your PIN was changed", id="PIN Anda telah diubah"),
        body=LocalizedText(
            en="Your PIN was changed. If this was not you, reset it in the app now.",
            id="PIN Anda telah diubah. Jika bukan Anda, segera atur ulang di aplikasi.",
        ),
    )


def start_contact_change(customer_id: UUID, body: ContactChangeRequest) -> VerificationResponse:
    with authorize_with_pin(customer_id, body.pin):
        enforce_rate_limit(CHANGE_LIMIT, customer_id)
        customer = db.session.get_one(Customer, customer_id)
        if (body.phone or body.email) in {customer.phone, customer.email}:
            raise ContactUnchangedError("The contact equals the one on file")
        return start_verification(
            Verification(
                purpose=CONTACT_CHANGE,
                customer_id=customer_id,
                language=customer.language,
                phone=body.phone,
                email=body.email,
                requires_email=body.email is not None,
                is_known_device=True,
            )
        )


def complete_contact_change(customer_id: UUID, token: str) -> None:
    verification = lock_own_verification(customer_id, token, CONTACT_CHANGE)
    verification.is_consumed = True
    customer = lock_customer_record(customer_id)
    replace_contacts(
        customer, verification.phone or customer.phone, verification.email or customer.email
    )
