from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from wafira.api.schemas import (
    AccountNumber,
    ApiModel,
    CalendarDate,
    EmailAddress,
    PhoneNumber,
    RequestModel,
    ShortText,
    SixDigits,
)
from wafira.customers.models import Language

Token = Annotated[str, Field(min_length=16, max_length=100)]


class VerificationStep(StrEnum):
    PHONE_OTP = "phone_otp"
    EMAIL_ADDRESS = "email_address"
    EMAIL_OTP = "email_otp"
    VERIFIED = "verified"


class CustomerState(StrEnum):
    UNKNOWN = "unknown"
    APPLICANT = "applicant"
    NOT_ACTIVATED = "not_activated"
    ACTIVATED = "activated"


class VerificationResponse(ApiModel):
    token: str
    step: VerificationStep
    masked_recipient: str | None
    resend_at: datetime | None
    is_email_editable: bool
    customer_state: CustomerState | None = Field(description="Null until the step is `verified`")


class DeviceRequest(RequestModel):
    device_id: Token = Field(description="A random secret that the app keeps across sign-outs")
    language: Language = Language.INDONESIAN


class ActivationRequest(DeviceRequest):
    account_number: AccountNumber
    card_last_digits: SixDigits
    birth_date: CalendarDate


class SignInRequest(DeviceRequest):
    phone: PhoneNumber


class VerificationRequest(RequestModel):
    verification_token: Token


class OtpSendRequest(VerificationRequest):
    email: EmailAddress | None = Field(default=None, description="Only while it is editable")


class OtpVerifyRequest(VerificationRequest):
    code: SixDigits


class SessionRequest(VerificationRequest):
    pin: SixDigits
    device_name: ShortText


class SessionResponse(ApiModel):
    access_token: str
