from typing import TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from wafira.clock import get_current_time
from wafira.database import db
from wafira.worship.models import SynchronizedRecord
from wafira.worship.schemas import SynchronizedData

Record = TypeVar("Record", bound=SynchronizedRecord)


def merge_record(
    model: type[Record], customer_id: UUID, change: SynchronizedData | None
) -> Record | None:
    """Store `change` unless the stored record is newer, and return the stored record."""
    if change is not None:
        # A device clock that runs ahead must not block later changes.
        updated_at = min(change.updated_at, get_current_time())
        values = change.model_dump(by_alias=False) | {"updated_at": updated_at}
        db.session.execute(
            insert(model)
            .values(customer_id=customer_id, **values)
            .on_conflict_do_update(
                index_elements=[model.customer_id],
                set_=values,
                where=model.updated_at <= updated_at,
            )
        )
    return db.session.get(model, customer_id)
