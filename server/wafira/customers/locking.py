"""The customer row lock, which serialises everything that changes one customer's money."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import sqlalchemy as sa

from wafira.customers.models import Customer
from wafira.database import db
from wafira.prepared_statement import PreparedStatement


class LockedCustomer(NamedTuple):
    id: UUID
    pin_hash: str | None
    pin_fail_count: int
    locked_until: datetime | None
    credentials_changed_at: datetime | None
    security_cap_started_at: datetime | None


# FOR NO KEY UPDATE does not block the foreign-key checks of an incoming transfer.
LOCK_CUSTOMER = PreparedStatement(
    sa.select(*(Customer.__table__.c[name] for name in LockedCustomer._fields))
    .where(Customer.__table__.c.id == sa.bindparam("customer_id"))
    .with_for_update(key_share=True)
)


def lock_customer(customer_id: UUID) -> LockedCustomer:
    """Lock until the transaction ends. Load the rows to be changed only after this call."""
    return LockedCustomer(*LOCK_CUSTOMER.execute(customer_id=customer_id).one())


def lock_customer_record(customer_id: UUID) -> Customer:
    """Take the same lock, and return the whole row as it is under the lock."""
    lock_customer(customer_id)
    return db.session.get_one(Customer, customer_id, populate_existing=True)
