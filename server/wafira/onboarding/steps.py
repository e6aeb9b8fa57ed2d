"""Steps two to five. An application is submitted as soon as no step remains."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from uuid import UUID

from wafira.auth.pin import set_pin
from wafira.clock import get_business_date, get_current_time
from wafira.customers.locking import lock_customer_record
from wafira.customers.models import Customer, KycStatus
from wafira.database import db
from wafira.documents.evidence import get_evidence_type
from wafira.documents.service import get_document
from wafira.errors import NotFoundError
from wafira.onboarding.contract import WADIAH_CONTRACT
from wafira.onboarding.errors import ApplicantTooYoungError, OnboardingStepError
from wafira.onboarding.models import REVIEW_KIND, OnboardingApplication, OnboardingStep
from wafira.onboarding.schemas import (
    ApplicantData,
    ApplicantDataRequest,
    OnboardingDocumentRequest,
    OnboardingResponse,
)
from wafira.reviews.service import open_review

MINIMUM_AGE = 17


def get_application(customer_id: UUID) -> OnboardingApplication:
    application = db.session.get(OnboardingApplication, customer_id, populate_existing=True)
    if application is None:
        raise NotFoundError(f"No application for customer {customer_id}")
    return application


def list_remaining_steps(
    customer: Customer, application: OnboardingApplication
) -> list[OnboardingStep]:
    completions = {
        OnboardingStep.ID_CARD: application.id_card_id is not None,
        OnboardingStep.SELFIE: application.has_all_selfies,
        OnboardingStep.PERSONAL_DATA: application.has_personal_data,
        OnboardingStep.PIN: customer.pin_hash is not None,
    }
    return [step for step, is_complete in completions.items() if not is_complete]


def describe_application(customer: Customer) -> OnboardingResponse:
    application = get_application(customer.id)
    return OnboardingResponse(
        status=customer.kyc_status,
        remaining_steps=list_remaining_steps(customer, application),
        evidence=application.describe_progress(),
        personal_data=ApplicantData.model_validate(customer) if customer.national_id else None,
        contract=WADIAH_CONTRACT,
        reject_reason=customer.reject_reason,
        submitted_at=application.submitted_at,
    )


def submit_application(customer: Customer, application: OnboardingApplication) -> None:
    summary = "Resubmitted application" if application.rejected_steps else "New savings account"
    customer.kyc_status = KycStatus.SUBMITTED
    application.submission_count += 1
    application.submitted_at = get_current_time()
    open_review(REVIEW_KIND, customer.id, customer.id, summary)


@contextmanager
def edit_step(
    customer_id: UUID, step: OnboardingStep
) -> Iterator[tuple[Customer, OnboardingApplication]]:
    customer = lock_customer_record(customer_id)
    application = get_application(customer_id)
    is_reopened = customer.kyc_status is KycStatus.REJECTED and step in application.rejected_steps
    if not (customer.kyc_status is KycStatus.DRAFT or is_reopened):
        raise OnboardingStepError(
            f"Step {step} is closed while the status is {customer.kyc_status}"
        )
    yield customer, application
    if not list_remaining_steps(customer, application):
        submit_application(customer, application)


def save_document(customer_id: UUID, body: OnboardingDocumentRequest) -> None:
    step = OnboardingStep.SELFIE if body.pose else OnboardingStep.ID_CARD
    with edit_step(customer_id, step) as (_, application):
        application.check_pose(body.pose)
        document = get_document(customer_id, body.document_id, get_evidence_type(body.pose))
        application.attach_document(document, body.pose)


def calculate_age(birth_date: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - is_before_birthday


def save_personal_data(customer_id: UUID, body: ApplicantDataRequest) -> None:
    if calculate_age(body.birth_date, get_business_date()) < MINIMUM_AGE:
        raise ApplicantTooYoungError(
            f"birthDate gives an age under {MINIMUM_AGE}", minimum_age=MINIMUM_AGE
        )
    with edit_step(customer_id, OnboardingStep.PERSONAL_DATA) as (customer, application):
        for name in ApplicantData.model_fields:
            setattr(customer, name, getattr(body, name))
        application.has_personal_data = True
        application.contract = WADIAH_CONTRACT.model_dump()
        application.contract_accepted_at = get_current_time()


def save_pin(customer_id: UUID, pin: str) -> None:
    with edit_step(customer_id, OnboardingStep.PIN) as (customer, application):
        # The PIN's rules need the birth date.
        if not application.has_personal_data:
            raise OnboardingStepError("Step pin needs the personal data first")
        set_pin(customer, pin)
