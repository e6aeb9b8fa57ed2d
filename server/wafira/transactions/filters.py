"""History's filters, each of which an index of `transactions` serves."""

import re
from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa
from pydantic import Field

from wafira.api.paging import PageQuery
from wafira.api.schemas import CalendarDate
from wafira.clock import get_day_start
from wafira.ledger.accounts import get_account
from wafira.ledger.models import TRANSACTION_SEARCH_TEXT, Transaction, TransactionType

REFERENCE_PATTERN = re.compile(r"WF[0-9]{6}[0-9A-Z]{10}")
LETTER_OR_DIGIT = re.compile(r"[^\W_]")
TRIGRAM = re.compile(r"[^\W_]{3}")


class TransactionQuery(PageQuery):
    account_id: UUID | None = None
    type: TransactionType | None = None
    from_date: CalendarDate | None = Field(default=None, description="First day, in WIB")
    to_date: CalendarDate | None = Field(default=None, description="Last day, in WIB")
    search: str = Field(
        default="",
        max_length=100,
        description="Words of the counterparty or the note, or a reference",
    )


def create_like_pattern(word: str) -> str:
    """A word without a trigram must start a word, which gives the index something to look up."""
    escaped_word = re.sub(r"([\\%_])", r"\\\1", word)
    return f"%{escaped_word}%" if TRIGRAM.search(word) else f"% {escaped_word}%"


def create_search_condition(search: str) -> sa.ColumnElement[bool]:
    reference = "".join(search.split()).upper()
    if REFERENCE_PATTERN.fullmatch(reference):
        return Transaction.reference == reference
    if not LETTER_OR_DIGIT.search(search):
        return sa.false()
    search_text = sa.literal_column(TRANSACTION_SEARCH_TEXT, sa.Text)
    return sa.and_(*(search_text.ilike(create_like_pattern(word)) for word in search.split()))


def select_transactions(customer_id: UUID, query: TransactionQuery) -> sa.Select[Transaction]:
    conditions = [Transaction.customer_id == customer_id]
    if query.account_id:
        conditions.append(Transaction.account_id == get_account(customer_id, query.account_id).id)
    if query.type:
        conditions.append(Transaction.type == query.type)
    if query.from_date:
        conditions.append(Transaction.created_at >= get_day_start(query.from_date))
    if query.to_date:
        conditions.append(Transaction.created_at < get_day_start(query.to_date + timedelta(days=1)))
    if query.search.strip():
        conditions.append(create_search_condition(query.search))
    return sa.select(Transaction).where(*conditions)
