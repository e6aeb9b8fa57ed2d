from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from wafira.api.router import Router
from wafira.api.schemas import ApiModel
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.context import get_config
from wafira.database import db
from wafira.ledger.models import Account, AccountStatus, AccountType

router = Router("accounts", authenticate_customer)


class AccountResponse(ApiModel):
    id: UUID
    number: str
    type: AccountType
    status: AccountStatus
    balance: int
    opened_at: datetime


class AccountList(ApiModel):
    bank_name: str
    bank_code: str
    items: list[AccountResponse]


@router.get("/accounts")
def list_accounts() -> AccountList:
    """List the customer's open accounts, oldest first."""
    accounts = db.session.scalars(
        sa.select(Account)
        .where(Account.customer_id == get_customer_id(), Account.status != AccountStatus.CLOSED)
        .order_by(Account.opened_at, Account.id)
    )
    return AccountList(
        bank_name=get_config().bank_name,
        bank_code=get_config().bank_code,
        items=[AccountResponse.model_validate(account) for account in accounts],
    )
