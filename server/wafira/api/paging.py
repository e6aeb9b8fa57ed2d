"""Keyset paging by `(created_at, id)`, whose cost does not grow with the page's depth."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

import sqlalchemy as sa
from pydantic import Field
from sqlalchemy.orm import aliased

from wafira.api.schemas import RequestModel
from wafira.database import Base, db

Record = TypeVar("Record", bound=Base)


class PageQuery(RequestModel):
    cursor: UUID | None = Field(default=None, description="`nextCursor` of the previous page")
    limit: int = Field(default=30, ge=1, le=100)


@dataclass(frozen=True)
class Page(Generic[Record]):
    items: Sequence[Record]
    next_cursor: UUID | None


def fetch_page(
    statement: sa.Select[Record],
    query: PageQuery,
    *,
    is_oldest_first: bool = False,
    sort_key: str = "created_at",
) -> Page[Record]:
    """Page a select of one model, which needs an index that ends in `(<sort_key>, id)`."""
    model = statement.column_descriptions[0]["entity"]
    sort_column = getattr(model, sort_key)
    if query.cursor:
        cursor_row = aliased(model)
        cursor_time = sa.select(getattr(cursor_row, sort_key)).where(cursor_row.id == query.cursor)
        cursor_key = sa.tuple_(cursor_time.scalar_subquery(), sa.literal(query.cursor))
        key = sa.tuple_(sort_column, model.id)
        statement = statement.where(key > cursor_key if is_oldest_first else key < cursor_key)
    direction = sa.asc if is_oldest_first else sa.desc
    statement = statement.order_by(direction(sort_column), direction(model.id))
    rows = db.session.scalars(statement.limit(query.limit + 1)).all()
    items = rows[: query.limit]
    last_item: Any = items[-1] if len(rows) > query.limit else None
    return Page(items, last_item.id if last_item else None)
