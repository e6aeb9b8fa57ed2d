from uuid import UUID

from wafira.api.paging import fetch_page
from wafira.api.router import Router
from wafira.api.schemas import ApiModel
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.ledger.schemas import TransactionResponse
from wafira.transactions.filters import TransactionQuery, select_transactions

router = Router("transactions", authenticate_customer)


class TransactionPage(ApiModel):
    items: list[TransactionResponse]
    next_cursor: UUID | None


@router.get("/transactions")
def list_transactions(query: TransactionQuery) -> TransactionPage:
    """List the customer's transactions that match every filter, newest first."""
    statement = select_transactions(get_customer_id(), query)
    return TransactionPage.model_validate(fetch_page(statement, query))
