"""Loading the rows that belong to one customer."""

from typing import TypeVar
from uuid import UUID

import sqlalchemy as sa

from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.errors import NotFoundError
from wafira.financing.models import FinancingApplication, InstalmentContract, Pawn
from wafira.live.events import publish_change

Record = TypeVar("Record", FinancingApplication, InstalmentContract, Pawn)


def get_own_record(model: type[Record], customer_id: UUID, record_id: UUID) -> Record:
    record = db.session.get(model, record_id, populate_existing=True)
    if record is None or record.customer_id != customer_id:
        raise NotFoundError(f"No {model.__name__} {record_id}")
    return record


def lock_record(model: type[Record], record_id: UUID) -> Record:
    """Take the owner's customer lock, then load the row; for jobs and the console."""
    customer_id = db.session.scalar(sa.select(model.customer_id).where(model.id == record_id))
    if customer_id is None:
        raise NotFoundError(f"No {model.__name__} {record_id}")
    lock_customer(customer_id)
    return get_own_record(model, customer_id, record_id)


def publish_financing_change(customer_id: UUID) -> None:
    publish_change(customer_id, "/financing")
