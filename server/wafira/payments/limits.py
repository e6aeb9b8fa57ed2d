"""The cap on outgoing money after a PIN reset or a change of phone or e-mail."""

from datetime import datetime, timedelta

import sqlalchemy as sa

from wafira.clock import get_current_time
from wafira.customers.locking import LockedCustomer
from wafira.customers.models import Customer
from wafira.database import db
from wafira.ledger.models import Transaction, TransactionStatus
from wafira.payments.errors import SecurityCapExceededError

SECURITY_CAP = 1_000_000
SECURITY_CAP_DURATION = timedelta(hours=24)


def start_security_cap(customer: Customer) -> None:
    """A change during a running cap extends the cap, but does not renew its allowance."""
    now, changed_at = get_current_time(), customer.credentials_changed_at
    if changed_at is None or now >= changed_at + SECURITY_CAP_DURATION:
        customer.security_cap_started_at = now
    customer.credentials_changed_at = now


def find_security_cap_end(customer: Customer | LockedCustomer) -> datetime | None:
    """Return None while no cap is running."""
    changed_at = customer.credentials_changed_at
    if changed_at is None or get_current_time() >= changed_at + SECURITY_CAP_DURATION:
        return None
    return changed_at + SECURITY_CAP_DURATION


def check_security_cap(customer: LockedCustomer, amount: int) -> None:
    ends_at = find_security_cap_end(customer)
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
