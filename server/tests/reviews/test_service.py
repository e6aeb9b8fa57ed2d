from datetime import timedelta
from uuid import uuid4

import sqlalchemy as sa

from wafira.database import db
from wafira.reviews.models import Review, ReviewStatus
from wafira.reviews.service import close_review, open_review


def test_closing_leaves_other_kinds_of_the_same_subject_open(app, customer):
    subject_id = uuid4()
    with app.app_context():
        open_review("onboarding", subject_id, customer.customer_id, "New account")
        open_review("recovery", subject_id, customer.customer_id, "Lost phone")

        close_review("onboarding", subject_id)

        statuses = dict(db.session.execute(sa.select(Review.kind, Review.status)).all())
    assert statuses == {"onboarding": ReviewStatus.CLOSED, "recovery": ReviewStatus.OPEN}


def test_resubmission_reopens_the_review_at_the_end_of_the_queue(app, customer, clock):
    subject_id = uuid4()
    with app.app_context():
        open_review("onboarding", subject_id, customer.customer_id, "New account")
        close_review("onboarding", subject_id)
        clock.now += timedelta(days=1)

        open_review("onboarding", subject_id, customer.customer_id, "Resubmitted")

        review = db.session.scalars(sa.select(Review)).one()
    assert (review.status, review.summary) == (ReviewStatus.OPEN, "Resubmitted")
    assert review.created_at == clock.now
