"""The hajj savings account and the ledger side of a move into or out of it."""

from uuid import UUID

import sqlalchemy as sa

from wafira.database import db
from wafira.errors import NotFoundError
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import Account, AccountStatus, AccountType, Direction, TransactionType
from wafira.ledger.posting import INTERNAL_CLEARING, Posting, TransactionDraft

PRODUCT_NAME = "Tabungan Haji"


def find_hajj_account(customer_id: UUID) -> Account | None:
    return db.session.scalar(
        sa.select(Account)
        .filter_by(customer_id=customer_id, type=AccountType.HAJJ_SAVINGS)
        .where(Account.status != AccountStatus.CLOSED)
        .execution_options(populate_existing=True)
    )


def get_hajj_account(customer_id: UUID) -> Account:
    account = find_hajj_account(customer_id)
    if account is None:
        raise NotFoundError("Customer has no hajj savings account")
    return account


def create_move_draft(
    account: Account, direction: Direction, amount: int, details: TransactionDetails
) -> TransactionDraft:
    """Return one side of a move between the customer's own accounts."""
    return TransactionDraft(
        customer_id=account.customer_id,
        account_id=account.id,
        type=TransactionType.TRANSFER,
        direction=direction,
        amount=amount,
        counterparty=PRODUCT_NAME,
        details=details,
        postings=[Posting(INTERNAL_CLEARING, amount if direction is Direction.DEBIT else -amount)],
    )
