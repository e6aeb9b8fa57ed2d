"""Keeps a bill from being paid again while one payment of it awaits the biller's answer."""

from collections.abc import Collection
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from wafira.bills.errors import BillPaymentPendingError
from wafira.bills.models import PendingBill
from wafira.database import db


def list_pending_bill_ids(biller_id: UUID, customer_number: str) -> set[str]:
    statement = sa.select(PendingBill.bill_id).filter_by(
        biller_id=biller_id, customer_number=customer_number
    )
    return set(db.session.scalars(statement))


def reserve_bills(
    transaction_id: UUID, biller_id: UUID, customer_number: str, bill_ids: Collection[str]
) -> None:
    """The primary key decides between two customers; sorting rules out a deadlock between them."""
    shared_values = {
        "transaction_id": transaction_id,
        "biller_id": biller_id,
        "customer_number": customer_number,
    }
    reserved_ids = db.session.scalars(
        insert(PendingBill)
        .values([{**shared_values, "bill_id": bill_id} for bill_id in sorted(bill_ids)])
        .on_conflict_do_nothing()
        .returning(PendingBill.bill_id)
    ).all()
    if len(reserved_ids) < len(bill_ids):
        raise BillPaymentPendingError("A selected bill has a pending payment")


def release_bills(transaction_id: UUID) -> None:
    db.session.execute(sa.delete(PendingBill).filter_by(transaction_id=transaction_id))
