"""A bound on one customer's reads from partners, whose few call slots all customers share."""

from datetime import timedelta
from uuid import UUID

from wafira.database import db
from wafira.rate_limits import RateLimit, enforce_rate_limit

LOOKUP_LIMIT = RateLimit("partner_lookup", 120, timedelta(minutes=1))


def enforce_lookup_limit(customer_id: UUID) -> None:
    """Commit the count, since a refused look-up also takes a call slot."""
    enforce_rate_limit(LOOKUP_LIMIT, customer_id)
    db.session.commit()
