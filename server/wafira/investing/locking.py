from typing import Protocol, TypeVar
from uuid import UUID

from wafira.customers.locking import lock_customer
from wafira.database import db


class CustomerRow(Protocol):
    @property
    def customer_id(self) -> UUID: ...


Row = TypeVar("Row", bound=CustomerRow)


def load_under_customer_lock(model: type[Row], row_id: UUID) -> Row:
    """Take the lock of the row's customer, and return the row as it then is."""
    row = db.session.get_one(model, row_id)
    lock_customer(row.customer_id)
    db.session.refresh(row)
    return row
