"""The cap and the hold that follow a PIN reset or a change of phone or e-mail."""

from datetime import datetime, timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.clock import get_current_time
from wafira.customers.locking import LockedCustomer
from wafira.customers.models import Customer
from wafira.database import db
from wafira.ledger.models import Transaction, TransactionStatus
from wafira.payments.errors import SecurityCapExceededError, SecurityHoldError

SECURITY_CAP = 1_000_000
SECURITY_CAP_DURATION = timedelta(hours=24)


def find_security_cap_end(credentials_changed_at: datetime | None) -> datetime | None:
    """Return None while no cap is running."""
    if credentials_changed_at is None:
        return None
    ends_at = credentials_changed_at + SECURITY_CAP_DURATION
    return ends_at if get_current_time() < ends_at else None


def start_security_cap(customer: Customer) -> None:
    """A change during a running cap extends the cap, but does not renew its allowance."""
    now = get_current_time()
    if find_security_cap_end(customer.credentials_changed_at) is None:
        customer.security_cap_started_at = now
    customer.credentials_changed_at = now


def check_security_hold(customer_id: UUID) -> None:
    """Refuse, while the cap runs, an action that can cost the customer without sending money."""
    changed_at = db.session.scalar(
        sa.select(Customer.credentials_changed_at).where(Customer.id == customer_id)
    )
    if ends_at := find_security_cap_end(changed_at):
        raise SecurityHoldError("The security cap is running", ends_at=ends_at)


def check_security_cap(customer: LockedCustomer, amount: int) -> None:
    ends_at = find_security_cap_end(customer.credentials_changed_at)
    if ends_at is None:
        return
    spent_amount = db.session.scalar(
        sa.select(sa.func.sum(Transaction.amount)).where(
            Transaction.customer_id == customer.id,
            Transaction.created_at
            >= (customer.security_cap_started_at or customer.credentials_changed_at),
            Transaction.is_outgoing,
            Transaction.status.in_([TransactionStatus.PENDING, TransactionStatus.SUCCESS]),
        )
    )
    remaining_amount = SECURITY_CAP - int(spent_amount or 0)
    if amount > remaining_amount:
        raise SecurityCapExceededError(
            f"amount {amount} exceeds the remaining security cap {remaining_amount}",
            remaining_amount=remaining_amount,
            ends_at=ends_at,
        )
