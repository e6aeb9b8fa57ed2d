"""Step one: proof of a phone number and an e-mail address starts or resumes an application."""

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from wafira.auth.errors import VerificationStepError
from wafira.auth.models import SessionScope, Verification
from wafira.auth.schemas import VerificationResponse
from wafira.auth.sessions import start_session
from wafira.auth.sign_in import (
    SIGN_IN,
    create_verification,
    find_customer_by_phone,
    start_customer_sign_in,
)
from wafira.auth.verifications import lock_completed_verification, start_verification
from wafira.customers.models import Customer, KycStatus
from wafira.database import db
from wafira.onboarding.models import OnboardingApplication
from wafira.onboarding.schemas import OnboardingSessionRequest, OnboardingStartRequest


def start_applicant_verification(body: OnboardingStartRequest) -> VerificationResponse:
    """Every number gets a sign-in's code, so that no reply or rate limit tells them apart."""
    if customer := find_customer_by_phone(body.phone):
        return start_customer_sign_in(body.phone, customer, body)
    verification = create_verification(SIGN_IN, body.phone, None, body)
    verification.email = body.email
    verification.requires_email = verification.is_email_editable = True
    return start_verification(verification)


def lock_applicant(verification: Verification) -> Customer:
    db.session.execute(
        insert(Customer)
        .values(phone=verification.phone, email=verification.email, kyc_status=KycStatus.DRAFT)
        .on_conflict_do_nothing(index_elements=[Customer.phone])
    )
    statement = sa.select(Customer).where(Customer.phone == verification.phone)
    return db.session.scalars(statement.with_for_update(key_share=True)).one()


def erase_application(customer: Customer, application: OnboardingApplication) -> None:
    """The number may have a new holder, who must not see or inherit the earlier one's data."""
    customer.full_name, customer.kyc_status = "", KycStatus.DRAFT
    customer.national_id = customer.birth_date = customer.address = customer.occupation = None
    customer.income_band = customer.account_purpose = None
    customer.reject_reason = customer.pin_hash = None
    application.id_card_id = application.contract = application.contract_accepted_at = None
    application.has_personal_data, application.rejected_steps = False, []
    application.restart_selfies()


def start_applicant_session(body: OnboardingSessionRequest) -> str:
    verification = lock_completed_verification(body.verification_token, SIGN_IN)
    if not verification.is_email_verified:
        raise VerificationStepError("An application needs the e-mail code")
    customer = lock_applicant(verification)
    has_other_email = customer.email != verification.email
    if customer.kyc_status is KycStatus.APPROVED or (
        customer.kyc_status is KycStatus.SUBMITTED and has_other_email
    ):
        raise VerificationStepError(f"The number's application is already {customer.kyc_status}")
    application = db.session.get(OnboardingApplication, customer.id)
    if application is None:
        db.session.add(OnboardingApplication(customer_id=customer.id))
    elif has_other_email:
        erase_application(customer, application)
    verification.is_consumed = True
    customer.email, customer.language = verification.email, verification.language
    customer.known_device_hash = verification.device_hash
    return start_session(customer.id, body.device_name, SessionScope.ONBOARDING)
