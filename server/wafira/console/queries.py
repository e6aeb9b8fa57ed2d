"""Bounded queries that console pages share."""

from typing import Any, TypeVar
from uuid import UUID

import sqlalchemy as sa
from flask import abort, request

from wafira.api.paging import Page, PageQuery, fetch_page
from wafira.database import Base, db
from wafira.text_input import collapse_whitespace

Record = TypeVar("Record", bound=Base)

PAGE_SIZE = 25
MAX_COUNT = 100
MAX_SEARCH_LENGTH = 100
# A trigram index cannot serve a shorter text.
MIN_SEARCH_LENGTH = 3


def count_rows(
    statement: sa.Select[*tuple[Any, ...]], index_column: sa.SQLColumnExpression[Any]
) -> int:
    """Count at most `MAX_COUNT` rows, which the menu shows as "99+".

    Ordering by `index_column` makes the planner read that partial index, never the whole table.
    """
    rows = statement.order_by(index_column).limit(MAX_COUNT).subquery()
    return db.session.execute(sa.select(sa.func.count()).select_from(rows)).scalar_one()


def get_record_or_404(model: type[Record], record_id: object) -> Record:
    return db.session.get(model, record_id, populate_existing=True) or abort(404)


def fetch_requested_page(
    statement: sa.Select[Record], *, is_oldest_first: bool = False, sort_key: str = "created_at"
) -> Page[Record]:
    """Fetch the page that the `pager` macro's link asks for."""
    query = PageQuery(cursor=request.args.get("cursor", type=UUID), limit=PAGE_SIZE)
    return fetch_page(statement, query, is_oldest_first=is_oldest_first, sort_key=sort_key)


def get_search_text() -> str:
    """Return what was typed into the `search_form` macro."""
    return collapse_whitespace(request.args.get("search", ""))[:MAX_SEARCH_LENGTH]


def is_searchable(search_text: str) -> bool:
    return any(len(word) >= MIN_SEARCH_LENGTH for word in search_text.split())


def match_words(column: sa.SQLColumnExpression[str], search_text: str) -> sa.ColumnElement[bool]:
    words = search_text.split()
    return sa.and_(sa.true(), *(column.icontains(word, autoescape=True) for word in words))
