"""Saved customer numbers, and the open bills that are known for each."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.bills.catalog import get_biller, normalize_customer_number
from wafira.bills.errors import SavedNumberLimitError
from wafira.bills.models import Biller, BillInquiry, OrderKind, SavedBillNumber
from wafira.bills.schemas import (
    BillerOrderDetails,
    BillerResponse,
    BillItem,
    SaveBillNumberRequest,
    SavedBillNumberResponse,
)
from wafira.clock import get_current_time, get_day_start, to_business_date
from wafira.customers.locking import lock_customer
from wafira.database import JsonObject, db
from wafira.errors import NotFoundError

MAX_SAVED_NUMBER_COUNT = 50
# After midnight WIB.
DAILY_CHECK_OFFSET = timedelta(hours=8)


def get_next_check_time() -> datetime:
    last_check_date = to_business_date(get_current_time() - DAILY_CHECK_OFFSET)
    return get_day_start(last_check_date + timedelta(days=1)) + DAILY_CHECK_OFFSET


def read_known_bills(saved_number: SavedBillNumber) -> list[BillItem]:
    return [BillItem.model_validate(bill) for bill in saved_number.known_bills]


def serialize_bills(bills: Sequence[BillItem]) -> list[JsonObject]:
    return [bill.model_dump(mode="json") for bill in bills]


def create_saved_number_response(saved_number: SavedBillNumber) -> SavedBillNumberResponse:
    due_dates = [bill.due_date for bill in read_known_bills(saved_number) if bill.due_date]
    return SavedBillNumberResponse(
        id=saved_number.id,
        biller=BillerResponse.model_validate(saved_number.biller),
        customer_number=saved_number.customer_number,
        nickname=saved_number.nickname,
        has_reminders=saved_number.next_check_at is not None,
        next_due_date=min(due_dates, default=None),
    )


def list_saved_numbers(customer_id: UUID) -> list[SavedBillNumberResponse]:
    statement = sa.select(SavedBillNumber).filter_by(customer_id=customer_id)
    saved_numbers = db.session.scalars(
        statement.order_by(sa.func.lower(SavedBillNumber.nickname), SavedBillNumber.id)
    )
    return [create_saved_number_response(saved_number) for saved_number in saved_numbers]


def lock_saved_number(
    customer_id: UUID, biller_id: UUID, customer_number: str
) -> SavedBillNumber | None:
    return db.session.scalar(
        sa.select(SavedBillNumber)
        .filter_by(customer_id=customer_id, biller_id=biller_id, customer_number=customer_number)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def find_current_bills(customer_id: UUID, biller: Biller, customer_number: str) -> list[JsonObject]:
    """Return the bills of the customer's newest inquiry, if it has not expired."""
    if biller.order_kind is not OrderKind.BILLS:
        return []
    statement = (
        sa.select(BillInquiry.items)
        .filter_by(customer_id=customer_id, biller_id=biller.id, customer_no=customer_number)
        .where(BillInquiry.expires_at > get_current_time())
        .order_by(BillInquiry.expires_at.desc(), BillInquiry.id.desc())
        .limit(1)
    )
    return db.session.scalar(statement) or []


def create_saved_number(customer_id: UUID, biller: Biller, customer_number: str) -> SavedBillNumber:
    saved_count = db.session.scalar(
        sa.select(sa.func.count()).where(SavedBillNumber.customer_id == customer_id)
    )
    if (saved_count or 0) >= MAX_SAVED_NUMBER_COUNT:
        raise SavedNumberLimitError(
            f"A customer can save {MAX_SAVED_NUMBER_COUNT} numbers", maximum=MAX_SAVED_NUMBER_COUNT
        )
    return SavedBillNumber(
        customer_id=customer_id,
        biller=biller,
        customer_number=customer_number,
        known_bills=find_current_bills(customer_id, biller, customer_number),
        reminded_bill_keys=[],
    )


def save_number(customer_id: UUID, request: SaveBillNumberRequest) -> SavedBillNumberResponse:
    """Save the number, or change it if it is already saved."""
    biller = get_biller(request.biller_id)
    customer_number = normalize_customer_number(biller, request.customer_number)
    lock_customer(customer_id)
    saved_number = lock_saved_number(
        customer_id, biller.id, customer_number
    ) or create_saved_number(customer_id, biller, customer_number)
    has_reminders = request.has_reminders and biller.order_kind is OrderKind.BILLS
    saved_number.nickname = request.nickname
    next_check_at = saved_number.next_check_at or get_next_check_time()
    saved_number.next_check_at = next_check_at if has_reminders else None
    db.session.add(saved_number)
    db.session.flush()
    return create_saved_number_response(saved_number)


def delete_saved_number(customer_id: UUID, saved_number_id: UUID) -> None:
    statement = sa.delete(SavedBillNumber).filter_by(id=saved_number_id, customer_id=customer_id)
    if db.session.scalar(statement.returning(SavedBillNumber.id)) is None:
        raise NotFoundError(f"No saved number {saved_number_id}")


def store_known_bills(
    customer_id: UUID, biller: Biller, customer_number: str, bills: Sequence[BillItem]
) -> None:
    if biller.order_kind is OrderKind.BILLS and (
        saved_number := lock_saved_number(customer_id, biller.id, customer_number)
    ):
        saved_number.known_bills = serialize_bills(bills)


def deduct_from_known_bills(customer_id: UUID, order: BillerOrderDetails) -> None:
    saved_number = lock_saved_number(customer_id, order.biller.id, order.customer_number)
    if saved_number is None:
        return
    remaining_amounts = {item.id: item.remaining_amount for item in order.items}
    saved_number.known_bills = serialize_bills(
        [
            bill.model_copy(update={"amount": amount})
            for bill in read_known_bills(saved_number)
            if (amount := remaining_amounts.get(bill.id, bill.amount))
        ]
    )
