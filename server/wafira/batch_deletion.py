"""Deletes many rows in short transactions."""

from typing import Any

import sqlalchemy as sa
from sqlalchemy.orm import InstrumentedAttribute

from wafira.database import db

BATCH_SIZE = 5_000


def delete_in_batches(key: InstrumentedAttribute[Any], condition: sa.ColumnElement[bool]) -> None:
    batch = sa.select(key).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    statement = sa.delete(key.class_).where(key.in_(batch)).returning(key)
    while db.session.execute(statement, execution_options={"synchronize_session": False}).all():
        db.session.commit()
