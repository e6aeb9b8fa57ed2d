from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from wafira.api.schemas import (
    ApiModel,
    CalendarDate,
    EmailAddress,
    RequestModel,
    ShortText,
    SixDigits,
)
from wafira.auth.schemas import SignInRequest, VerificationRequest
from wafira.customers.models import IncomeBand, KycStatus
from wafira.customers.national_id import NationalId
from wafira.documents.evidence import EvidenceProgress, Pose
from wafira.onboarding.contract import SavingsContract
from wafira.onboarding.models import OnboardingStep
from wafira.text_input import collapse_whitespace

FullName = Annotated[
    ShortText, StringConstraints(pattern=r"\p{L}"), AfterValidator(collapse_whitespace)
]
Address = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=10, max_length=300),
    AfterValidator(collapse_whitespace),
]


class Occupation(StrEnum):
    EMPLOYEE = "employee"
    CIVIL_SERVANT = "civil_servant"
    ENTREPRENEUR = "entrepreneur"
    PROFESSIONAL = "professional"
    FARMER = "farmer"
    HOMEMAKER = "homemaker"
    STUDENT = "student"
    RETIRED = "retired"
    OTHER = "other"


class AccountPurpose(StrEnum):
    SAVING = "saving"
    DAILY_PAYMENTS = "daily_payments"
    SALARY = "salary"
    BUSINESS = "business"
    INVESTMENT = "investment"
    PILGRIMAGE = "pilgrimage"


class OnboardingStartRequest(SignInRequest):
    email: EmailAddress


class OnboardingSessionRequest(VerificationRequest):
    device_name: ShortText


class OnboardingDocumentRequest(RequestModel):
    document_id: UUID
    pose: Pose | None = Field(default=None, description="The selfie's pose; null for the ID card")


class ApplicantDataRequest(RequestModel):
    full_name: FullName
    national_id: NationalId
    birth_date: CalendarDate
    address: Address
    occupation: Occupation
    income_band: IncomeBand
    account_purpose: AccountPurpose
    is_contract_accepted: Literal[True]


class OnboardingPinRequest(RequestModel):
    pin: SixDigits


class ApplicantData(ApiModel):
    full_name: str
    national_id: str
    birth_date: date
    address: str
    occupation: Occupation
    income_band: IncomeBand
    account_purpose: AccountPurpose


class OnboardingResponse(ApiModel):
    status: KycStatus
    evidence: EvidenceProgress
    personal_data: ApplicantData | None
    contract: SavingsContract
    reject_reason: str | None
    remaining_steps: list[OnboardingStep] = Field(description="In order; empty once submitted")
    submitted_at: datetime | None
