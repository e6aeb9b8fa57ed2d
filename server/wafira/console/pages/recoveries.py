from uuid import UUID

import sqlalchemy as sa
from flask import render_template
from flask.typing import ResponseReturnValue

from wafira.access import recovery_decisions
from wafira.access.models import REVIEW_KIND, Recovery, RecoveryStatus
from wafira.console.audit import record_audit_event
from wafira.console.formatting import format_value
from wafira.console.forms import ConsoleForm, create_text_field
from wafira.console.identity_reviews import (
    get_document_url,
    list_evidence_images,
    redirect_to_queue,
)
from wafira.console.models import StaffMember, StaffRole
from wafira.console.page import ConsolePage
from wafira.console.queries import get_record_or_404
from wafira.console.sessions import get_staff
from wafira.customers.models import Customer
from wafira.database import db
from wafira.documents.models import DocumentType
from wafira.documents.service import list_verified_documents

PAGE = ConsolePage("recoveries", StaffRole.REVIEWER)
PAGE.add_review_kind(REVIEW_KIND, "Lost access", "show_recovery")

DOCUMENT_LABELS = {DocumentType.ID_CARD: "ID card", DocumentType.SELFIE: "Selfie"}


class RejectionForm(ConsoleForm):
    reason = create_text_field(
        "Reason",
        max_length=200,
        is_multiline=True,
        description="Sent to the requester, who may not be the customer. Give no account details.",
    )


def list_images_on_file(recovery: Recovery) -> list[tuple[str, str]]:
    return [
        (
            f"{DOCUMENT_LABELS[item.type]}, {format_value(item.uploaded_at)}",
            get_document_url(item.id),
        )
        for item in list_verified_documents(recovery.customer_id)
        if item.id not in recovery.document_ids
    ]


@PAGE.form("/recoveries/<uuid:subject_id>")
def show_recovery(subject_id: UUID) -> ResponseReturnValue:
    recovery = get_record_or_404(Recovery, subject_id)
    form = RejectionForm()
    if form.validate_on_submit():
        recovery_decisions.reject_recovery(recovery, form.reason.data or "")
        record_audit_event(
            "recovery.rejected",
            subject_id=subject_id,
            customer_id=recovery.customer_id,
            reason=form.reason.data,
        )
        return redirect_to_queue(REVIEW_KIND, "Request rejected.")
    approver_names = db.session.scalars(
        sa.select(StaffMember.full_name).where(StaffMember.id.in_(recovery.approver_ids))
    )
    return render_template(
        "console/recovery.html",
        recovery=recovery,
        customer=get_record_or_404(Customer, recovery.customer_id),
        images=list_evidence_images(recovery),
        images_on_file=list_images_on_file(recovery),
        approver_names=list(approver_names),
        required_approval_count=recovery_decisions.get_required_approval_count(recovery),
        form=form,
    )


@PAGE.post("/recoveries/<uuid:subject_id>/approve")
def approve_recovery(subject_id: UUID) -> ResponseReturnValue:
    recovery = get_record_or_404(Recovery, subject_id)
    recovery_decisions.approve_recovery(recovery, get_staff().id)
    is_final = recovery.status is RecoveryStatus.APPROVED
    record_audit_event(
        "recovery.approved",
        subject_id=subject_id,
        customer_id=recovery.customer_id,
        is_final=is_final,
        phone=recovery.phone,
        email=recovery.email,
    )
    if is_final:
        return redirect_to_queue(REVIEW_KIND, "Request approved. The contacts were replaced.")
    return redirect_to_queue(
        REVIEW_KIND, "Approval recorded. Another staff member must approve too."
    )
