"""Rules that every schedule shares, such as hajj savings and automatic instalments."""

from uuid import UUID

from wafira.ledger.accounts import check_account_active, get_account
from wafira.ledger.models import Account, AccountType
from wafira.payments.errors import AccountNotAllowedError


def get_source_account(customer_id: UUID, account_id: UUID) -> Account:
    """Raise unless it is an active savings account of the customer."""
    account = get_account(customer_id, account_id)
    if account.type is not AccountType.SAVINGS:
        raise AccountNotAllowedError(f"A {account.type} account cannot pay a schedule")
    check_account_active(account.status)
    return account
