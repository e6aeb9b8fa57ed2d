"""Deletes the uploads that no application or recovery refers to."""

from uuid import UUID

import sqlalchemy as sa

from wafira.access.models import Recovery, RecoveryStatus
from wafira.batch_deletion import delete_in_batches
from wafira.clock import get_current_time
from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.documents.models import KycDocument
from wafira.documents.service import get_document_path
from wafira.financing.models import FinancingApplication
from wafira.jobs import has_finished_today, process_rows
from wafira.onboarding.models import OnboardingApplication
from wafira.operations.cleanup import RETENTION


def is_evidence_of(model: type[OnboardingApplication | Recovery]) -> sa.Exists:
    return sa.exists().where(
        model.customer_id == KycDocument.customer_id,
        (model.id_card_id == KycDocument.id) | (KycDocument.id == sa.any_(model.selfie_ids)),
    )


def is_document_unused() -> sa.ColumnElement[bool]:
    is_income_proof = sa.exists().where(
        FinancingApplication.customer_id == KycDocument.customer_id,
        FinancingApplication.income_document_id == KycDocument.id,
    )
    return sa.and_(
        KycDocument.uploaded_at < get_current_time() - RETENTION,
        ~KycDocument.is_verified,
        ~is_evidence_of(OnboardingApplication),
        ~is_evidence_of(Recovery),
        ~is_income_proof,
    )


def delete_document_if_unused(document_id: UUID) -> None:
    """The file goes before the commit, so that a failure leaves the row for the next run."""
    document = db.session.get(KycDocument, document_id)
    if document is None:
        return
    lock_customer(document.customer_id)
    statement = sa.delete(KycDocument).where(KycDocument.id == document_id, is_document_unused())
    if db.session.scalar(statement.returning(KycDocument.id)):
        get_document_path(document).unlink(missing_ok=True)


def delete_unused_documents() -> None:
    """A recovery that was never submitted goes first, since it can no longer be resumed.

    The queries read both tables whole, so only the day's first complete run makes them.
    """
    if has_finished_today(delete_unused_documents):
        return
    is_abandoned = (Recovery.status == RecoveryStatus.DRAFT) & (
        Recovery.created_at < get_current_time() - RETENTION
    )
    delete_in_batches(Recovery.id, is_abandoned)
    process_rows(KycDocument.id, is_document_unused(), delete_document_if_unused)
