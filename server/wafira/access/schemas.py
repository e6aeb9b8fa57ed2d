from typing import Self

from pydantic import Field, model_validator

from wafira.api.schemas import (
    AccountNumber,
    ApiModel,
    CalendarDate,
    EmailAddress,
    PhoneNumber,
    RequestModel,
    SixDigits,
)
from wafira.auth.schemas import SignInRequest, VerificationRequest
from wafira.customers.national_id import NationalId
from wafira.documents.evidence import Pose
from wafira.documents.schemas import FileForm


class SecurityCapResponse(ApiModel):
    amount: int
    hour_count: int


class PinCheckRequest(RequestModel):
    pin: SixDigits


class PinChangeRequest(PinCheckRequest):
    new_pin: SixDigits


class ContactChangeRequest(PinCheckRequest):
    phone: PhoneNumber | None = None
    email: EmailAddress | None = None

    @model_validator(mode="after")
    def require_one_contact(self) -> Self:
        if (self.phone is None) == (self.email is None):
            raise ValueError("must have either phone or email")
        return self


class IdentityRequest(VerificationRequest):
    national_id: NationalId
    birth_date: CalendarDate


class PinResetRequest(VerificationRequest):
    pin: SixDigits


class RecoveryStartRequest(SignInRequest):
    email: EmailAddress


class RecoveryIdentityRequest(IdentityRequest):
    registered_phone: PhoneNumber
    account_number: AccountNumber | None = Field(
        default=None, description="Required, with `cardLastDigits`, when no ID photo is on file"
    )
    card_last_digits: SixDigits | None = None


class RecoveryDocumentForm(FileForm, VerificationRequest):
    pose: Pose | None = Field(default=None, description="The selfie's pose; absent for the ID card")


class RecoverySubmissionRequest(VerificationRequest):
    pin: SixDigits | None = Field(description="Without it, two staff members must approve")
