"""The PIN: one failure counter for every check, and the rules for a new one."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime, timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.clock import get_current_time
from wafira.customers.locking import LockedCustomer, lock_customer
from wafira.customers.models import Customer
from wafira.database import db
from wafira.errors import ApiError
from wafira.hashing import hash_secret, verify_secret
from wafira.jobs import publish_pending_tasks
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import notify_customer

MAX_PIN_ATTEMPT_COUNT = 3
PIN_LOCK_DURATION = timedelta(minutes=30)


class PinIncorrectError(ApiError):
    code = "PIN_INCORRECT"
    status = 403


class PinLockedError(ApiError):
    code = "PIN_LOCKED"
    status = 423

    def __init__(self, locked_until: datetime) -> None:
        super().__init__("PIN checks are locked", locked_until=locked_until)


class PinTooSimpleError(ApiError):
    code = "PIN_TOO_SIMPLE"


def store_pin_failures(customer_id: UUID, fail_count: int, locked_until: datetime | None) -> None:
    db.session.execute(
        sa.update(Customer)
        .where(Customer.id == customer_id)
        .values(pin_fail_count=fail_count, locked_until=locked_until)
    )


def notify_pin_lock(customer_id: UUID) -> None:
    minute_count = PIN_LOCK_DURATION // timedelta(minutes=1)
    notify_customer(
        customer_id,
        NotificationCategory.SECURITY,
        title=LocalizedText(en="Your PIN was locked", id="PIN Anda dikunci"),
        body=LocalizedText(
            en=f"Wrong entries locked your PIN for {minute_count} minutes. "
            "If this was not you, contact the bank.",
            id=f"PIN Anda dikunci {minute_count} menit karena salah dimasukkan. "
            "Jika bukan Anda, hubungi bank.",
        ),
    )


def verify_pin(customer: LockedCustomer, pin: str) -> None:
    """Call before any other write: a wrong PIN commits the transaction, to keep its count.

    After a correct PIN, the counter's reset belongs to the caller's transaction.
    """
    now = get_current_time()
    if customer.locked_until and now < customer.locked_until:
        raise PinLockedError(customer.locked_until)
    if customer.pin_hash and verify_secret(customer.id, pin, customer.pin_hash):
        if customer.pin_fail_count:
            store_pin_failures(customer.id, 0, None)
        return
    remaining_attempt_count = MAX_PIN_ATTEMPT_COUNT - customer.pin_fail_count - 1
    if remaining_attempt_count > 0:
        store_pin_failures(customer.id, customer.pin_fail_count + 1, None)
        db.session.commit()
        raise PinIncorrectError("pin is incorrect", remaining_attempt_count=remaining_attempt_count)
    store_pin_failures(customer.id, 0, now + PIN_LOCK_DURATION)
    notify_pin_lock(customer.id)
    db.session.commit()
    publish_pending_tasks()
    raise PinLockedError(now + PIN_LOCK_DURATION)


@contextmanager
def keep_pin_reset_on_refusal(customer: LockedCustomer) -> Iterator[None]:
    """Wrap the work after `verify_pin`, so that its refusal does not undo the counter's reset."""
    if not customer.pin_fail_count:
        yield
        return
    try:
        with db.session.begin_nested():
            yield
    except ApiError:
        db.session.commit()
        raise


@contextmanager
def authorize_with_pin(customer_id: UUID, pin: str) -> Iterator[None]:
    """Run the block under the customer lock, once `pin` is correct."""
    customer = lock_customer(customer_id)
    verify_pin(customer, pin)
    with keep_pin_reset_on_refusal(customer):
        yield


def check_pin_strength(pin: str, birth_date: date | None) -> None:
    is_repeated_digit = len(set(pin)) == 1
    is_run = pin in "01234567890" or pin in "09876543210"
    is_birth_date = birth_date is not None and any(
        pin == birth_date.strftime(pattern) for pattern in ("%d%m%y", "%y%m%d", "%m%d%y", "%m%Y")
    )
    if is_repeated_digit or is_run or is_birth_date:
        raise PinTooSimpleError("pin is a repeated digit, a run or the birth date")


def set_pin(customer: Customer, pin: str) -> None:
    check_pin_strength(pin, customer.birth_date)
    customer.pin_hash = hash_secret(customer.id, pin)
