"""A reviewer's approval or rejection of an application."""

from collections.abc import Collection
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.auth.errors import DecisionRefusedError
from wafira.auth.sessions import grant_banking_scope
from wafira.clock import get_current_time
from wafira.customers.locking import lock_customer_record
from wafira.customers.models import Customer, KycStatus
from wafira.database import db
from wafira.documents.service import mark_documents_verified
from wafira.ledger.accounts import open_account
from wafira.ledger.models import Account, AccountType
from wafira.live.events import publish_change
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import notify_customer
from wafira.onboarding.models import REVIEW_KIND, OnboardingApplication, OnboardingStep
from wafira.onboarding.steps import get_application
from wafira.reviews.service import close_review


def find_national_id_holder(applicant: Customer) -> Customer | None:
    return db.session.scalar(
        sa.select(Customer).where(
            Customer.national_id == applicant.national_id,
            Customer.kyc_status == KycStatus.APPROVED,
            Customer.id != applicant.id,
        )
    )


def begin_decision(
    customer_id: UUID, submission_number: int
) -> tuple[Customer, OnboardingApplication]:
    customer = lock_customer_record(customer_id)
    application = get_application(customer_id)
    if customer.kyc_status is not KycStatus.SUBMITTED:
        raise DecisionRefusedError("This application has already been decided.")
    if application.submission_count != submission_number:
        raise DecisionRefusedError("This application was resubmitted. Review it again.")
    application.decided_at = get_current_time()
    close_review(REVIEW_KIND, customer_id)
    publish_change(customer_id, "/onboarding")
    return customer, application


def approve_application(customer_id: UUID, submission_number: int) -> Account:
    customer, application = begin_decision(customer_id, submission_number)
    customer.kyc_status, customer.reject_reason = KycStatus.APPROVED, None
    try:
        db.session.flush()
    except sa.exc.IntegrityError:
        raise DecisionRefusedError("Another customer already has this NIK.") from None
    mark_documents_verified(application.document_ids)
    account = open_account(customer_id, AccountType.SAVINGS)
    grant_banking_scope(customer_id)
    notify_customer(
        customer_id,
        NotificationCategory.APPLICATION,
        title=LocalizedText(en="Your account is open", id="Rekening Anda sudah aktif"),
        body=LocalizedText(
            en=f"Your Wadiah Savings account {account.number} is ready to use.",
            id=f"Tabungan Wadiah Anda, nomor {account.number}, siap digunakan.",
        ),
        is_urgent=True,
    )
    return account


def reject_application(
    customer_id: UUID, submission_number: int, reason: str, steps: Collection[OnboardingStep]
) -> None:
    """Reopen only `steps`, of which there must be at least one."""
    customer, application = begin_decision(customer_id, submission_number)
    customer.kyc_status, customer.reject_reason = KycStatus.REJECTED, reason
    application.rejected_steps = list(steps)
    if OnboardingStep.ID_CARD in steps:
        application.id_card_id = None
    if OnboardingStep.SELFIE in steps:
        application.restart_selfies()
    if OnboardingStep.PERSONAL_DATA in steps:
        application.has_personal_data = False
    notify_customer(
        customer_id,
        NotificationCategory.APPLICATION,
        title=LocalizedText(en="Your application needs a change", id="Pengajuan perlu diperbaiki"),
        body=LocalizedText(
            en="We could not approve your account yet. Open the app to see what to redo.",
            id="Rekening Anda belum bisa disetujui. Buka aplikasi untuk melihat perbaikannya.",
        ),
        is_urgent=True,
    )
