"""The daily check of saved numbers, which reminds once of each bill that is about to be due."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.bills.errors import NO_OPEN_BILL_ERRORS, BillerUnavailableError
from wafira.bills.models import SavedBillNumber
from wafira.bills.pending import list_pending_bill_ids
from wafira.bills.saved_numbers import (
    get_next_check_time,
    lock_saved_number,
    read_known_bills,
    serialize_bills,
)
from wafira.bills.schemas import BillItem
from wafira.bills.statements import fetch_statement
from wafira.clock import get_business_date, get_current_time
from wafira.customers.locking import lock_customer
from wafira.database import db, generate_id
from wafira.jobs import process_rows
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.reminders import get_reminder_window
from wafira.notifications.service import AppLink, notify_customer


def describe_due_date(due_date: date) -> LocalizedText:
    day_count = (due_date - get_business_date()).days
    near_texts = {
        0: LocalizedText(en="today", id="hari ini"),
        1: LocalizedText(en="tomorrow", id="besok"),
    }
    return near_texts.get(
        day_count, LocalizedText(en=f"in {day_count} days", id=f"{day_count} hari lagi")
    )


def send_reminder(saved_number: SavedBillNumber, due_date: date, bills: Sequence[BillItem]) -> None:
    due_text, nickname = describe_due_date(due_date), saved_number.nickname
    total = sum(bill.amount for bill in bills)
    suffix = (
        f"{saved_number.biller.name}: {format_rupiah(total)}" if total else saved_number.biller.name
    )
    notify_customer(
        saved_number.customer_id,
        NotificationCategory.REMINDER,
        title=LocalizedText(
            en=f"Bill for {nickname} is due {due_text.en}",
            id=f"Tagihan {nickname} jatuh tempo {due_text.id}",
        ),
        body=LocalizedText(
            en=f"{', '.join(bill.name.en for bill in bills)} at {suffix}.",
            id=f"{', '.join(bill.name.id for bill in bills)} di {suffix}.",
        ),
        link=AppLink(
            screen="BillInquiry",
            params={
                "billerId": str(saved_number.biller_id),
                "customerNumber": saved_number.customer_number,
            },
        ),
    )


def remind_of_due_bills(saved_number: SavedBillNumber) -> None:
    first_date, last_date = get_reminder_window()
    pending_ids = list_pending_bill_ids(saved_number.biller_id, saved_number.customer_number)
    new_bills_by_date: dict[date, list[BillItem]] = {}
    reminded_keys = []
    for bill in read_known_bills(saved_number):
        if (
            bill.due_date is None
            or bill.id in pending_ids
            or not first_date <= bill.due_date <= last_date
        ):
            continue
        # A biller may reuse a bill number for the next period, or move a due date.
        key = f"{bill.due_date}:{bill.id}"
        reminded_keys.append(key)
        if key not in saved_number.reminded_bill_keys:
            new_bills_by_date.setdefault(bill.due_date, []).append(bill)
    saved_number.reminded_bill_keys = reminded_keys
    for due_date, bills in new_bills_by_date.items():
        send_reminder(saved_number, due_date, bills)


def fetch_open_bills(saved_number: SavedBillNumber) -> list[BillItem] | None:
    """Return None when the biller does not answer."""
    try:
        return fetch_statement(
            saved_number.biller, saved_number.customer_number, generate_id()
        ).items
    except NO_OPEN_BILL_ERRORS:
        return []
    except BillerUnavailableError:
        return None


def is_check_due() -> sa.ColumnElement[bool]:
    return SavedBillNumber.next_check_at <= get_current_time()


def check_saved_number(saved_number_id: UUID) -> None:
    claimed_number = db.session.scalar(
        sa.select(SavedBillNumber)
        .where(SavedBillNumber.id == saved_number_id, is_check_due())
        .with_for_update(skip_locked=True)
    )
    if claimed_number is None:
        return
    claimed_number.next_check_at = get_next_check_time()
    if not claimed_number.biller.is_enabled:
        return
    bills = fetch_open_bills(claimed_number)
    lock_customer(claimed_number.customer_id)
    saved_number = lock_saved_number(
        claimed_number.customer_id, claimed_number.biller_id, claimed_number.customer_number
    )
    if saved_number is None:
        return
    if bills is not None:
        saved_number.known_bills = serialize_bills(bills)
    remind_of_due_bills(saved_number)


def send_bill_reminders() -> None:
    process_rows(
        SavedBillNumber.id,
        is_check_due(),
        check_saved_number,
        due_column=SavedBillNumber.next_check_at,
    )
