"""The declarative base, shared column types and the request-scoped session."""

from datetime import datetime
from enum import Enum
from typing import Annotated, Any
from uuid import UUID

import sqlalchemy as sa
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column
from uuid6 import uuid7

from wafira.clock import get_current_time

JsonObject = dict[str, Any]

# Pass as a table's `info`. Its migration must add the `refuse_modification` trigger.
APPEND_ONLY = {"append_only": True}


def generate_id() -> UUID:
    """Return a time-ordered UUID, so that new rows go to the end of their indexes."""
    return UUID(int=uuid7().int)


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=generate_id)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        int: sa.BigInteger,
        str: sa.Text,
        datetime: sa.DateTime(timezone=True),
        JsonObject: JSONB,
        list[str]: sa.ARRAY(sa.Text),
        Enum: sa.Enum(
            Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def to_sqlalchemy_url(database_url: str) -> sa.URL:
    return sa.make_url(database_url).set(drivername="postgresql+psycopg2")
