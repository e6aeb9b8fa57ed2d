from uuid import UUID

import sqlalchemy as sa

from wafira.api.paging import PageQuery, fetch_page
from wafira.api.router import Router
from wafira.api.schemas import ApiModel
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.ledger.models import Transaction
from wafira.ledger.schemas import TransactionResponse

router = Router("transactions", authenticate_customer)


class TransactionPage(ApiModel):
    items: list[TransactionResponse]
    next_cursor: UUID | None


@router.get("/transactions")
def list_transactions(query: PageQuery) -> TransactionPage:
    """List the customer's transactions, newest first."""
    statement = sa.select(Transaction).where(Transaction.customer_id == get_customer_id())
    return TransactionPage.model_validate(fetch_page(statement, query))
