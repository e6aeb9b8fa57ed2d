"""Customer look-up, and freezing and unfreezing an account."""

import re
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

import sqlalchemy as sa
from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from wafira.api.paging import PageQuery, fetch_page
from wafira.api.schemas import LocalizedText, normalize_phone_number
from wafira.console.audit import record_audit_event
from wafira.console.forms import ConsoleForm, create_text_field
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage, MenuGroup
from wafira.console.queries import (
    PAGE_SIZE,
    get_record_or_404,
    get_search_text,
    is_searchable,
    match_words,
)
from wafira.customers.locking import lock_customer
from wafira.customers.models import Customer, KycStatus
from wafira.database import db
from wafira.errors import InvalidRequestError
from wafira.ledger.accounts import get_account
from wafira.ledger.models import Account, AccountStatus, Transaction
from wafira.live.events import publish_change
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import notify_customer

PAGE = ConsolePage("customers", StaffRole.REVIEWER)
PAGE.add_menu_entry(MenuGroup.CUSTOMERS, "Customer look-up", "search_customers")

RECENT_TRANSACTION_COUNT = 10


class ReasonForm(ConsoleForm):
    reason = create_text_field("Reason", max_length=300)


def find_customers(search_text: str) -> Sequence[Customer]:
    statement = sa.select(Customer).limit(PAGE_SIZE + 1)
    digits = re.sub(r"[ +.()-]", "", search_text)
    if not digits.isdecimal():
        return db.session.scalars(
            statement.where(match_words(Customer.full_name, search_text))
        ).all()
    account_holder_id = sa.select(Account.customer_id).where(Account.number == digits)
    conditions = [
        Customer.id == account_holder_id.scalar_subquery(),
        (Customer.national_id == digits) & (Customer.kyc_status == KycStatus.APPROVED),
    ]
    with suppress(ValueError):
        conditions.append(Customer.phone == normalize_phone_number(search_text))
    return db.session.scalars(statement.where(sa.or_(*conditions))).all()


@PAGE.get("/customers")
def search_customers() -> str:
    search_text = get_search_text()
    customers = find_customers(search_text) if is_searchable(search_text) else None
    return render_template(
        "console/customers.html",
        customers=customers and customers[:PAGE_SIZE],
        has_more_matches=len(customers or ()) > PAGE_SIZE,
    )


@PAGE.get("/customers/<uuid:customer_id>")
def show_customer(customer_id: UUID) -> str:
    customer = get_record_or_404(Customer, customer_id)
    record_audit_event("customer.viewed", customer_id=customer_id)
    accounts = sa.select(Account).where(Account.customer_id == customer_id)
    transactions = sa.select(Transaction).where(Transaction.customer_id == customer_id)
    return render_template(
        "console/customer.html",
        customer=customer,
        accounts=db.session.scalars(accounts.order_by(Account.opened_at)).all(),
        transactions=fetch_page(transactions, PageQuery(limit=RECENT_TRANSACTION_COUNT)).items,
    )


def describe_status_change(account: Account) -> tuple[LocalizedText, LocalizedText]:
    digits = account.number[-4:]
    if account.status is AccountStatus.FROZEN:
        return LocalizedText(en="Account frozen", id="Rekening dibekukan"), LocalizedText(
            en=f"Your account ending in {digits} is frozen. Contact us to unfreeze it.",
            id=f"Rekening berakhiran {digits} dibekukan. Hubungi kami untuk membukanya.",
        )
    return LocalizedText(en="Account active again", id="Rekening aktif kembali"), LocalizedText(
        en=f"Your account ending in {digits} can be used again.",
        id=f"Rekening berakhiran {digits} sudah dapat digunakan kembali.",
    )


def change_account_status(
    account_id: UUID, expected_status: AccountStatus, new_status: AccountStatus, outcome: str
) -> ResponseReturnValue:
    form = ReasonForm()
    if not form.validate():
        raise InvalidRequestError("Give a reason of at most 300 characters.")
    customer_id = get_record_or_404(Account, account_id).customer_id
    lock_customer(customer_id)
    account = get_account(customer_id, account_id)
    if account.status is not expected_status:
        raise InvalidRequestError(f"Account {account.number} is already {account.status}.")
    account.status = new_status
    title, body = describe_status_change(account)
    notify_customer(customer_id, NotificationCategory.SECURITY, title=title, body=body)
    publish_change(customer_id, "/accounts")
    record_audit_event(
        f"account.{outcome}",
        subject_id=account.id,
        customer_id=customer_id,
        account_number=account.number,
        reason=form.data["reason"],
    )
    flash(f"Account {account.number} is {outcome}. The customer has been notified.", "success")
    return redirect(url_for(".show_customer", customer_id=customer_id))


@PAGE.post("/accounts/<uuid:account_id>/freeze")
def freeze_account(account_id: UUID) -> ResponseReturnValue:
    return change_account_status(account_id, AccountStatus.ACTIVE, AccountStatus.FROZEN, "frozen")


@PAGE.post("/accounts/<uuid:account_id>/unfreeze")
def unfreeze_account(account_id: UUID) -> ResponseReturnValue:
    return change_account_status(account_id, AccountStatus.FROZEN, AccountStatus.ACTIVE, "unfrozen")
