"""Opening and finding customers' accounts."""

import secrets
from uuid import UUID

import sqlalchemy as sa

from wafira.context import get_config
from wafira.customers.records import get_own_record
from wafira.database import db
from wafira.errors import ApiError
from wafira.ledger.details import OpeningBalanceDetails
from wafira.ledger.models import Account, AccountStatus, AccountType, Direction, TransactionType
from wafira.ledger.posting import Posting, TransactionDraft

OPENING_BALANCES = "equity:opening_balances"


class AccountFrozenError(ApiError):
    code = "ACCOUNT_FROZEN"


class AccountClosedError(ApiError):
    code = "ACCOUNT_CLOSED"


def check_account_active(status: AccountStatus) -> None:
    if status is AccountStatus.FROZEN:
        raise AccountFrozenError("Account is frozen")
    if status is AccountStatus.CLOSED:
        raise AccountClosedError("Account is closed")


def has_frozen_account(customer_id: UUID) -> bool:
    is_frozen = (Account.customer_id == customer_id) & (Account.status == AccountStatus.FROZEN)
    return bool(db.session.scalar(sa.select(sa.exists().where(is_frozen))))


def generate_account_number() -> str:
    while True:
        number = f"7{secrets.randbelow(10**9):09d}"
        if not db.session.scalar(sa.select(sa.exists().where(Account.number == number))):
            return number


def open_account(customer_id: UUID, account_type: AccountType) -> Account:
    account = Account(customer_id=customer_id, type=account_type, number=generate_account_number())
    db.session.add(account)
    db.session.flush()
    return account


def get_account(customer_id: UUID, account_id: UUID) -> Account:
    return get_own_record(Account, customer_id, account_id)


def create_opening_balance(customer_id: UUID, account_id: UUID, amount: int) -> TransactionDraft:
    return TransactionDraft(
        customer_id=customer_id,
        account_id=account_id,
        type=TransactionType.TRANSFER,
        direction=Direction.CREDIT,
        amount=amount,
        counterparty=get_config().bank_name,
        details=OpeningBalanceDetails(),
        postings=[Posting(OPENING_BALANCES, -amount)],
    )
