from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.clock import get_current_time
from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.errors import ApiError
from wafira.live.events import publish_change
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink, notify_customer
from wafira.payments.service import get_transaction
from wafira.rate_limits import RateLimit, enforce_rate_limit
from wafira.reviews.service import close_review, open_review
from wafira.support.models import SupportCase
from wafira.support.schemas import SupportCaseRequest

REVIEW_KIND = "support_case"
CASE_LIMIT = RateLimit("support_case", 10, timedelta(days=1))


class SupportCaseOpenError(ApiError):
    code = "SUPPORT_CASE_OPEN"
    status = 409


class SupportCaseAnsweredError(ApiError):
    code = "SUPPORT_CASE_ANSWERED"
    status = 409


def open_case(customer_id: UUID, request: SupportCaseRequest) -> SupportCase:
    """Allow one open case per transaction. A repeated request returns that case."""
    lock_customer(customer_id)
    transaction = get_transaction(customer_id, request.transaction_id)
    case = db.session.scalar(
        sa.select(SupportCase).filter_by(transaction_id=transaction.id, reply=None)
    )
    if case:
        if (case.reason, case.message) != (request.reason, request.message):
            raise SupportCaseOpenError(f"Case {case.id} for this transaction awaits a reply")
        return case
    enforce_rate_limit(CASE_LIMIT, customer_id)
    case = SupportCase(
        customer_id=customer_id,
        transaction_id=transaction.id,
        reason=request.reason,
        message=request.message,
    )
    db.session.add(case)
    db.session.flush()
    reason = request.reason.replace("_", " ").capitalize()
    open_review(
        REVIEW_KIND,
        case.id,
        customer_id,
        f"{reason}: {format_rupiah(transaction.total)}, {transaction.reference}",
    )
    return case


def reply_to_case(case: SupportCase, reply: str) -> None:
    lock_customer(case.customer_id)
    db.session.refresh(case)
    if case.reply is not None:
        raise SupportCaseAnsweredError("This report has already been answered.")
    case.reply, case.replied_at = reply, get_current_time()
    close_review(REVIEW_KIND, case.id)
    publish_change(case.customer_id, "/support")
    notify_customer(
        case.customer_id,
        NotificationCategory.APPLICATION,
        title=LocalizedText(en="Reply to your report", id="Balasan atas laporan Anda"),
        body=LocalizedText(en=reply, id=reply),
        link=AppLink(screen="SupportCase", params={"caseId": str(case.id)}),
    )
