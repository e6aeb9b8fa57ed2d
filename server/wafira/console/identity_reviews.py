"""What the review pages for onboarding and access share."""

from uuid import UUID

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue

from wafira.console.formatting import humanize_name
from wafira.documents.evidence import IdentityEvidence


def get_document_url(document_id: UUID) -> str:
    return url_for("console.documents.show_document", document_id=document_id)


def list_evidence_images(evidence: IdentityEvidence) -> list[tuple[str, str]]:
    """Label each selfie with the pose that was asked for, which the reviewer judges."""
    images = [("ID card", get_document_url(evidence.id_card_id))] if evidence.id_card_id else []
    return images + [
        (f"Pose: {humanize_name(pose).lower()}", get_document_url(selfie_id))
        for pose, selfie_id in zip(evidence.poses, evidence.selfie_ids, strict=False)
    ]


def redirect_to_queue(kind: str, message: str) -> ResponseReturnValue:
    flash(message, "success")
    return redirect(url_for("console.queue.show_queue", kind=kind))
