from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa

from wafira.database import db
from wafira.financing.errors import DealerUnavailableError
from wafira.financing.models import Dealer
from wafira.ledger.models import Account, AccountStatus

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
