"""Loading the rows that belong to one customer."""

from typing import Protocol, TypeVar
from uuid import UUID

from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.errors import NotFoundError


class CustomerRecord(Protocol):
    @property
    def customer_id(self) -> UUID: ...


Record = TypeVar("Record", bound=CustomerRecord)


def get_own_record(model: type[Record], customer_id: UUID, record_id: UUID) -> Record:
    """Read the row from the database. Another customer's row raises NotFoundError too."""
    record = db.session.get(model, record_id, populate_existing=True)
    if record is None or record.customer_id != customer_id:
        raise NotFoundError(f"No {model.__name__} {record_id}")
    return record


def lock_record(model: type[Record], record_id: UUID) -> Record:
    """Take the owner's customer lock, and return the row as it is under the lock."""
    record = db.session.get(model, record_id)
    if record is None:
        raise NotFoundError(f"No {model.__name__} {record_id}")
    lock_customer(record.customer_id)
    return get_own_record(model, record.customer_id, record_id)
