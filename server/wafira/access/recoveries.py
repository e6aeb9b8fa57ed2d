"""A lost phone number or e-mail address: the requester's steps, up to the review."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.access.credentials import find_releasable_holder
from wafira.access.errors import ContactUnchangedError
from wafira.access.models import REVIEW_KIND, FreezeLink, Recovery, RecoveryStatus
from wafira.access.pin_resets import has_identity
from wafira.access.schemas import (
    RecoveryDocumentForm,
    RecoveryIdentityRequest,
    RecoveryStartRequest,
    RecoverySubmissionRequest,
)
from wafira.api.schemas import LocalizedText
from wafira.auth.errors import DetailsMismatchError, VerificationStepError
from wafira.auth.models import Verification
from wafira.auth.pin import verify_pin
from wafira.auth.schemas import VerificationResponse
from wafira.auth.sign_in import (
    CLIENT_ADDRESS_ATTEMPT_LIMIT,
    create_verification,
)
from wafira.auth.verifications import lock_completed_verification, start_verification
from wafira.clock import get_current_time
from wafira.customers.locking import lock_customer
from wafira.customers.models import Customer, KycStatus
from wafira.database import db
from wafira.documents.evidence import EvidenceProgress, get_evidence_type
from wafira.documents.service import enforce_upload_limit, list_verified_documents, store_document
from wafira.ledger.models import Account, AccountStatus
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import notify_customer
from wafira.rate_limits import RateLimit, enforce_rate_limit, get_client_address
from wafira.reviews.service import open_review

RECOVERY = "recovery"
IDENTITY_ATTEMPT_LIMIT = RateLimit("recovery_identity", 5, timedelta(hours=1))
# The requester holds none of the customer's contacts, so must not guess or lock the PIN at will.
PIN_ATTEMPT_LIMIT = RateLimit("recovery_pin", 3, timedelta(days=1))


def start_recovery(body: RecoveryStartRequest) -> VerificationResponse:
    verification = create_verification(RECOVERY, body.phone, None, body)
    verification.email = body.email
    verification.requires_email = verification.is_email_editable = True
    return start_verification(verification)


def has_matching_card(customer: Customer, body: RecoveryIdentityRequest) -> bool:
    accounts = db.session.execute(
        sa.select(Account.number, Account.card_last_digits).where(
            Account.customer_id == customer.id,
            Account.status != AccountStatus.CLOSED,
            Account.card_last_digits.is_not(None),
        )
    )
    return (body.account_number, body.card_last_digits) in {tuple(row) for row in accounts}


def has_registered_phone(customer: Customer, phone: str) -> bool:
    """An earlier number counts, since after a takeover the owner does not know the current one."""
    earlier_phones = sa.select(FreezeLink.phone).where(FreezeLink.customer_id == customer.id)
    return phone in {customer.phone, *db.session.scalars(earlier_phones)}


def find_claimed_customer(body: RecoveryIdentityRequest) -> Customer:
    customer = db.session.scalar(
        sa.select(Customer).where(
            Customer.national_id == body.national_id, Customer.kyc_status == KycStatus.APPROVED
        )
    )
    if (
        customer
        and has_registered_phone(customer, body.registered_phone)
        and has_identity(customer, body)
        and (list_verified_documents(customer.id) or has_matching_card(customer, body))
    ):
        return customer
    db.session.commit()
    raise DetailsMismatchError("The details match no customer")


def identify_requester(body: RecoveryIdentityRequest) -> EvidenceProgress:
    verification = lock_completed_verification(body.verification_token, RECOVERY)
    enforce_rate_limit(CLIENT_ADDRESS_ATTEMPT_LIMIT, get_client_address())
    enforce_rate_limit(IDENTITY_ATTEMPT_LIMIT, verification.phone)
    customer = find_claimed_customer(body)
    assert verification.phone
    if (verification.phone, verification.email) == (customer.phone, customer.email):
        raise ContactUnchangedError("Both contacts equal those on file")
    find_releasable_holder(customer, verification.phone)
    recovery = Recovery(
        customer_id=customer.id,
        phone=verification.phone,
        email=verification.email,
        language=verification.language,
        has_matched_card=has_matching_card(customer, body),
    )
    db.session.add(recovery)
    db.session.flush()
    verification.context = {"recovery_id": str(recovery.id)}
    return recovery.describe_progress()


def lock_draft(token: str) -> tuple[Verification, Recovery]:
    verification = lock_completed_verification(token, RECOVERY)
    if "recovery_id" not in verification.context:
        raise VerificationStepError("A recovery needs the customer's details first")
    recovery_id = UUID(verification.context["recovery_id"])
    return verification, db.session.get_one(Recovery, recovery_id, populate_existing=True)


def upload_evidence(form: RecoveryDocumentForm) -> EvidenceProgress:
    verification, recovery = lock_draft(form.verification_token)
    recovery.check_pose(form.pose)
    # Both calls commit, which releases the lock while the image is decoded.
    enforce_upload_limit(verification.id)
    document = store_document(recovery.customer_id, get_evidence_type(form.pose), form.file.read())
    db.session.expire_all()
    _, recovery = lock_draft(form.verification_token)
    recovery.check_pose(form.pose)
    recovery.attach_document(document, form.pose)
    return recovery.describe_progress()


def submit_recovery(body: RecoverySubmissionRequest) -> None:
    verification, recovery = lock_draft(body.verification_token)
    if not (recovery.id_card_id and recovery.has_all_selfies):
        raise VerificationStepError("A recovery needs the ID card and every selfie")
    customer = lock_customer(recovery.customer_id)
    if body.pin:
        enforce_rate_limit(PIN_ATTEMPT_LIMIT, customer.id)
        verify_pin(customer, body.pin)
        recovery.has_matched_pin = True
    verification.is_consumed = True
    recovery.status, recovery.submitted_at = RecoveryStatus.SUBMITTED, get_current_time()
    open_review(
        REVIEW_KIND,
        recovery.id,
        customer.id,
        f"Lost contact, {'with' if body.pin else 'without'} PIN",
    )
    notify_customer(
        customer.id,
        NotificationCategory.SECURITY,
        title=LocalizedText(en="Request to change your contacts", id="Permintaan ganti kontak"),
        body=LocalizedText(
            en="Someone asked to replace your phone number or e-mail. If this was not you, "
            "change your PIN and contact the bank.",
            id="Ada permintaan mengganti nomor ponsel atau e-mail Anda. Jika bukan Anda, "
            "ubah PIN dan hubungi bank.",
        ),
    )
