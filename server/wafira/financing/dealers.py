import re
from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa

from wafira.customers.models import Customer
from wafira.database import db
from wafira.financing.errors import DealerUnavailableError
from wafira.financing.models import Dealer
from wafira.ledger.models import Account, AccountStatus, AccountType

SELECT_ACTIVE_DEALERS = (
    sa.select(Dealer)
    .join(Dealer.account)
    .where(Dealer.is_active, Account.status == AccountStatus.ACTIVE)
)


def list_active_dealers() -> Sequence[Dealer]:
    return db.session.scalars(SELECT_ACTIVE_DEALERS.order_by(Dealer.name)).all()


def get_active_dealer(dealer_id: UUID) -> Dealer:
    dealer = db.session.scalar(SELECT_ACTIVE_DEALERS.where(Dealer.id == dealer_id))
    if dealer is None:
        raise DealerUnavailableError(
            f"Dealer {dealer_id} is unknown, suspended or has no active account"
        )
    return dealer


def normalize_name(name: str) -> str:
    return re.sub(r"\W", "", name).casefold()


def verify_dealer_account(dealer: Dealer) -> None:
    """Link a new dealer to the active savings account that has its number and holder's name."""
    if dealer.account_id:
        return
    dealer.account_number = re.sub(r"[\s.-]", "", dealer.account_number)
    account = db.session.execute(
        sa.select(Account.id, Customer.full_name)
        .join(Customer, Customer.id == Account.customer_id)
        .where(
            Account.number == dealer.account_number,
            Account.type == AccountType.SAVINGS,
            Account.status == AccountStatus.ACTIVE,
        )
    ).one_or_none()
    if account is None:
        raise DealerUnavailableError("This bank has no active savings account with that number.")
    if normalize_name(account.full_name) != normalize_name(dealer.account_holder_name):
        raise DealerUnavailableError("The account belongs to someone with another name.")
    dealer.account_id = account.id
