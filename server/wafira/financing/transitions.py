"""The application life cycle. Every function here runs under the customer lock."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.clock import get_current_time
from wafira.database import db
from wafira.financing.errors import ApplicationStatusError
from wafira.financing.events import publish_financing_change
from wafira.financing.models import (
    OPEN_STATUSES,
    UNDECIDED_STATUSES,
    FinancingApplication,
    FinancingApplicationEvent,
)
from wafira.financing.models import FinancingApplicationStatus as Status
from wafira.financing.products import PRODUCT_NAMES
from wafira.financing.terms import ORDER_ADAPTER, GoldPawnOrder
from wafira.gold.holdings import move_gold
from wafira.gold.models import GoldBucket
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink, notify_customer
from wafira.reviews.service import close_review

REVIEW_KIND = "financing"
ACCEPTANCE_PERIOD = timedelta(days=7)

PREVIOUS_STATUSES = {
    Status.REVIEWING: (Status.SUBMITTED,),
    Status.APPROVED: UNDECIDED_STATUSES,
    Status.REJECTED: UNDECIDED_STATUSES,
    Status.DISBURSED: (Status.APPROVED,),
    Status.EXPIRED: (Status.APPROVED,),
    Status.CANCELLED: OPEN_STATUSES,
}

STATUS_TEXTS = {
    Status.SUBMITTED: LocalizedText(
        en="We received your application and will tell you the decision.",
        id="Pengajuan Anda sudah kami terima. Keputusannya akan kami kabarkan.",
    ),
    Status.REVIEWING: LocalizedText(
        en="We are reviewing your application.", id="Pengajuan Anda sedang kami tinjau."
    ),
    Status.APPROVED: LocalizedText(
        en=f"Approved. Accept the final terms within {ACCEPTANCE_PERIOD.days} days.",
        id=f"Disetujui. Setujui ketentuan akhir dalam {ACCEPTANCE_PERIOD.days} hari.",
    ),
    Status.REJECTED: LocalizedText(
        en="Your application was not approved. See the reason and apply again.",
        id="Pengajuan Anda belum disetujui. Lihat alasannya dan ajukan kembali.",
    ),
    Status.DISBURSED: LocalizedText(
        en="Your contract is signed and has started.",
        id="Akad Anda sudah ditandatangani dan mulai berjalan.",
    ),
    Status.EXPIRED: LocalizedText(
        en="The approval expired before you accepted it. You can apply again.",
        id="Masa persetujuan sudah berakhir. Anda bisa mengajukan kembali.",
    ),
    Status.CANCELLED: LocalizedText(
        en="Your application was cancelled at no cost.", id="Pengajuan Anda dibatalkan tanpa biaya."
    ),
}


def record_status(application: FinancingApplication) -> None:
    """Add the current status to the timeline and tell the customer."""
    db.session.add(
        FinancingApplicationEvent(application_id=application.id, status=application.status)
    )
    notify_customer(
        application.customer_id,
        NotificationCategory.APPLICATION,
        title=PRODUCT_NAMES[application.product],
        body=STATUS_TEXTS[application.status],
        link=AppLink(screen="FinancingApplication", params={"applicationId": str(application.id)}),
    )
    publish_financing_change(application.customer_id)


def move_pawned_grams(
    application: FinancingApplication, source: GoldBucket, destination: GoldBucket
) -> None:
    """Move the grams of a pawn from the holding; other applications hold none."""
    order = ORDER_ADAPTER.validate_python(application.order)
    if isinstance(order, GoldPawnOrder) and order.grams:
        move_gold(
            application.customer_id, order.grams, source, destination, cause_id=application.id
        )


def change_status(application: FinancingApplication, status: Status) -> None:
    if application.status not in PREVIOUS_STATUSES[status]:
        raise ApplicationStatusError(
            f"The application is {application.status}, so it cannot be {status}"
        )
    application.status = status
    if status is not Status.REVIEWING:
        close_review(REVIEW_KIND, application.id)
    if status is Status.APPROVED:
        application.accept_by = get_current_time() + ACCEPTANCE_PERIOD
    elif status is Status.DISBURSED:
        move_pawned_grams(application, GoldBucket.RESERVED, GoldBucket.PLEDGED)
    elif status not in OPEN_STATUSES:
        move_pawned_grams(application, GoldBucket.RESERVED, GoldBucket.FREE)
    record_status(application)


def cancel_pawn_of_plan(plan_id: UUID) -> None:
    """A plan that was paid off is no longer collateral."""
    application = db.session.scalar(
        sa.select(FinancingApplication).where(
            FinancingApplication.collateral_ref == plan_id,
            FinancingApplication.status.in_(OPEN_STATUSES),
        )
    )
    if application:
        change_status(application, Status.CANCELLED)
