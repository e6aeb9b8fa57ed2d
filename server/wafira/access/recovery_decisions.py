"""Staff decisions on a recovery."""

from uuid import UUID

import sqlalchemy as sa

from wafira.access.credentials import replace_contacts
from wafira.access.models import REVIEW_KIND, Recovery, RecoveryStatus
from wafira.api.schemas import LocalizedText
from wafira.auth.errors import DecisionRefusedError
from wafira.auth.models import SessionEndReason
from wafira.auth.sessions import end_sessions
from wafira.customers.locking import lock_customer_record
from wafira.customers.models import Customer
from wafira.database import db
from wafira.documents.service import mark_documents_verified
from wafira.notifications.messages import queue_message
from wafira.notifications.models import Channel
from wafira.reviews.service import close_review

SUBJECT = LocalizedText(en="Your request to recover access", id="Permintaan pemulihan akses Anda")
CANCELLATION_TEXT = LocalizedText(
    en="Your request was cancelled because another request for the account was approved.",
    id="Permintaan Anda dibatalkan karena permintaan lain untuk akun itu telah disetujui.",
)
APPROVAL_TEXT = LocalizedText(
    en="Your request was approved. Sign in with the number and e-mail that you gave us.",
    id="Permintaan Anda disetujui. Masuk dengan nomor dan e-mail yang Anda ajukan.",
)


def get_required_approval_count(recovery: Recovery) -> int:
    return 1 if recovery.has_matched_pin else 2


def lock_submitted_recovery(recovery: Recovery) -> Customer:
    customer = lock_customer_record(recovery.customer_id)
    db.session.refresh(recovery)
    if recovery.status is not RecoveryStatus.SUBMITTED:
        raise DecisionRefusedError("This request has already been decided.")
    return customer


def close_recovery(recovery: Recovery, status: RecoveryStatus, text: LocalizedText) -> None:
    """Send `text` to the requester's contacts."""
    recovery.status = status
    close_review(REVIEW_KIND, recovery.id)
    for channel, recipient in ((Channel.SMS, recovery.phone), (Channel.EMAIL, recovery.email)):
        queue_message(
            channel,
            recipient,
            getattr(SUBJECT, recovery.language),
            getattr(text, recovery.language),
        )


def cancel_open_recoveries(customer_id: UUID) -> None:
    statement = sa.select(Recovery).where(
        Recovery.customer_id == customer_id, Recovery.status == RecoveryStatus.SUBMITTED
    )
    for recovery in db.session.scalars(statement).all():
        close_recovery(recovery, RecoveryStatus.CANCELLED, CANCELLATION_TEXT)


def approve_recovery(recovery: Recovery, staff_id: UUID) -> None:
    """Add one approval, and replace the contacts once there are enough."""
    customer = lock_submitted_recovery(recovery)
    if staff_id in recovery.approver_ids:
        raise DecisionRefusedError("The second approval must come from another staff member.")
    recovery.approver_ids = [*recovery.approver_ids, staff_id]
    if len(recovery.approver_ids) < get_required_approval_count(recovery):
        return
    close_recovery(recovery, RecoveryStatus.APPROVED, APPROVAL_TEXT)
    cancel_open_recoveries(customer.id)
    replace_contacts(customer, recovery.phone, recovery.email)
    customer.known_device_hash = None
    end_sessions(customer.id, SessionEndReason.CREDENTIALS_CHANGED)
    mark_documents_verified(recovery.document_ids)


def reject_recovery(recovery: Recovery, reason: str) -> None:
    lock_submitted_recovery(recovery)
    recovery.reject_reason = reason
    text = LocalizedText(
        en=f"Your request was not approved, and you can send a new one. Reason: {reason}",
        id=f"Permintaan Anda belum disetujui, dan Anda bisa mengajukannya lagi. Alasan: {reason}",
    )
    close_recovery(recovery, RecoveryStatus.REJECTED, text)
