from collections.abc import Collection, Sequence
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import sqlalchemy as sa

from wafira.context import get_config
from wafira.database import db
from wafira.documents.content import sanitize_content
from wafira.documents.models import DocumentType, KycDocument
from wafira.errors import NotFoundError
from wafira.rate_limits import RateLimit, enforce_rate_limit

UPLOAD_LIMIT = RateLimit("document_upload", 60, timedelta(hours=6))


def enforce_upload_limit(uploader_id: UUID) -> None:
    """Commit the count, since a refused file costs as much to decode as an accepted one."""
    enforce_rate_limit(UPLOAD_LIMIT, uploader_id)
    db.session.commit()


def get_document_path(document: KycDocument) -> Path:
    return get_config().upload_directory / document.storage_path


def store_document(customer_id: UUID, document_type: DocumentType, content: bytes) -> KycDocument:
    """Check, write and commit a document, so that no file is left without its row."""
    content, file_format = sanitize_content(
        content, is_pdf_allowed=document_type is DocumentType.INCOME_PROOF
    )
    name = uuid4().hex
    document = KycDocument(
        customer_id=customer_id,
        type=document_type,
        content_type=file_format.content_type,
        storage_path=f"{name[:2]}/{name}.{file_format.extension}",
    )
    path = get_document_path(document)
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    try:
        path.write_bytes(content)
        db.session.add(document)
        db.session.commit()
    except BaseException:
        path.unlink(missing_ok=True)
        raise
    return document


def get_document(customer_id: UUID, document_id: UUID, document_type: DocumentType) -> KycDocument:
    """Raise NotFoundError for another customer's document, or one of another type."""
    document = db.session.get(KycDocument, document_id)
    if (
        document is None
        or document.customer_id != customer_id
        or document.type is not document_type
    ):
        raise NotFoundError(f"No {document_type} document {document_id}")
    return document


def mark_documents_verified(document_ids: Collection[UUID]) -> None:
    db.session.execute(
        sa.update(KycDocument).where(KycDocument.id.in_(document_ids)).values(is_verified=True)
    )


def list_verified_documents(customer_id: UUID) -> Sequence[KycDocument]:
    return db.session.scalars(
        sa.select(KycDocument)
        .where(KycDocument.customer_id == customer_id, KycDocument.is_verified)
        .order_by(KycDocument.id)
    ).all()
