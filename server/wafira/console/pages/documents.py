from uuid import UUID

from flask import Response, send_file

from wafira.console.audit import record_audit_event
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.queries import get_record_or_404
from wafira.documents.content import PDF
from wafira.documents.models import KycDocument
from wafira.documents.service import get_document_path

PAGE = ConsolePage("documents", StaffRole.REVIEWER)


@PAGE.get("/documents/<uuid:document_id>")
def show_document(document_id: UUID) -> Response:
    document = get_record_or_404(KycDocument, document_id)
    record_audit_event(
        "document.viewed",
        subject_id=document.id,
        customer_id=document.customer_id,
        type=document.type,
    )
    # A PDF is stored as it was sent and can hold scripts, so it never opens on this origin.
    response = send_file(
        get_document_path(document),
        document.content_type,
        as_attachment=document.content_type == PDF.content_type,
        conditional=False,
    )
    response.headers["Cache-Control"] = "no-store"
    return response
