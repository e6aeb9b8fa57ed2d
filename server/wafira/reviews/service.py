"""The queue that every kind of review shares. Both functions join the caller's transaction."""

from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from wafira.clock import get_current_time
from wafira.customers.models import Customer
from wafira.database import db
from wafira.reviews.models import Review, ReviewStatus


def open_review(kind: str, subject_id: UUID, customer_id: UUID, summary: str) -> None:
    """Put the subject at the end of the queue, whether or not it was reviewed before.

    Staff can search by `summary` and by the customer's current name, NIK and phone number.
    """
    customer = db.session.get_one(Customer, customer_id)
    search_terms = (customer.full_name, customer.national_id, customer.phone, summary)
    values = {
        "created_at": get_current_time(),
        "summary": summary,
        "search_text": " ".join(filter(None, search_terms)),
        "status": ReviewStatus.OPEN,
        "closed_at": None,
    }
    db.session.execute(
        insert(Review)
        .values(kind=kind, subject_id=subject_id, customer_id=customer_id, **values)
        .on_conflict_do_update(index_elements=[Review.kind, Review.subject_id], set_=values)
    )


def close_review(kind: str, subject_id: UUID) -> None:
    db.session.execute(
        sa.update(Review)
        .where(Review.kind == kind, Review.subject_id == subject_id)
        .where(Review.status == ReviewStatus.OPEN)
        .values(status=ReviewStatus.CLOSED, closed_at=get_current_time())
    )
