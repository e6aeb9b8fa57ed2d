from uuid import UUID

import sqlalchemy as sa
from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from wafira.console.audit import record_audit_event
from wafira.console.forms import ConsoleForm, create_text_field
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage, MenuGroup
from wafira.console.queries import count_rows, fetch_requested_page, get_record_or_404
from wafira.customers.models import Customer
from wafira.database import db
from wafira.ledger.models import Transaction, TransactionStatus
from wafira.support.delayed_payments import MAX_NORMAL_DELAY_MINUTES, is_delayed, recheck_payment
from wafira.support.models import SupportCase
from wafira.support.schemas import MAX_MESSAGE_LENGTH
from wafira.support.service import REVIEW_KIND, reply_to_case


class ReplyForm(ConsoleForm):
    reply = create_text_field("Reply", max_length=MAX_MESSAGE_LENGTH, is_multiline=True)


def count_delayed_payments() -> int:
    return count_rows(sa.select(Transaction.id).where(is_delayed()), Transaction.created_at)


PAGE = ConsolePage("support", StaffRole.REVIEWER)
PAGE.add_review_kind(REVIEW_KIND, "Problem reports", "handle_case")
PAGE.add_menu_entry(
    MenuGroup.CUSTOMERS, "Delayed payments", "list_delayed_payments", count_delayed_payments
)


@PAGE.form("/support-cases/<uuid:subject_id>")
def handle_case(subject_id: UUID) -> ResponseReturnValue:
    case, form = get_record_or_404(SupportCase, subject_id), ReplyForm()
    if form.validate_on_submit():
        reply_to_case(case, form.data["reply"])
        record_audit_event(
            "support_case.answered", subject_id=case.id, customer_id=case.customer_id
        )
        flash("Reply sent to the customer's inbox.", "success")
        return redirect(url_for("console.queue.show_queue", kind=REVIEW_KIND))
    earlier_cases = db.session.scalars(
        sa.select(SupportCase)
        .where(SupportCase.transaction_id == case.transaction_id, SupportCase.id < case.id)
        .order_by(SupportCase.id.desc())
        .limit(10)
    )
    return render_template(
        "console/support/case.html",
        case=case,
        earlier_cases=earlier_cases.all(),
        customer=db.session.get_one(Customer, case.customer_id),
        transaction=db.session.get_one(Transaction, case.transaction_id),
        form=form,
    )


@PAGE.get("/delayed-payments")
def list_delayed_payments() -> str:
    page = fetch_requested_page(sa.select(Transaction).where(is_delayed()), is_oldest_first=True)
    return render_template(
        "console/support/delayed_payments.html", page=page, delay_minutes=MAX_NORMAL_DELAY_MINUTES
    )


@PAGE.post("/delayed-payments/<uuid:transaction_id>/recheck")
def recheck_delayed_payment(transaction_id: UUID) -> ResponseReturnValue:
    transaction = get_record_or_404(Transaction, transaction_id)
    record_audit_event(
        "payment.rechecked", subject_id=transaction.id, customer_id=transaction.customer_id
    )
    recheck_payment(transaction.id)
    if transaction.status is TransactionStatus.PENDING:
        flash(
            f"{transaction.reference} is still pending: the partner gave no final answer.",
            "warning",
        )
    else:
        flash(f"{transaction.reference} is settled. Status: {transaction.status}.", "success")
    return redirect(url_for(".list_delayed_payments"))
