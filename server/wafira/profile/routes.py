from datetime import date, datetime
from uuid import UUID

from wafira.api.router import Router
from wafira.api.schemas import ApiModel, RequestModel
from wafira.auth.models import CustomerSession
from wafira.auth.sessions import authenticate_customer, get_customer, get_session
from wafira.customers.masking import mask_national_id
from wafira.customers.models import IncomeBand, Language
from wafira.database import db
from wafira.onboarding.contract import SavingsContract
from wafira.onboarding.models import OnboardingApplication

router = Router("profile", authenticate_customer)


class ProfileResponse(ApiModel):
    id: UUID
    full_name: str
    phone: str
    email: str | None
    language: Language
    locked_until: datetime | None


class PersonalDataResponse(ApiModel):
    full_name: str
    masked_national_id: str | None
    birth_date: date | None
    address: str | None
    occupation: str | None
    income_band: IncomeBand | None
    # Null for an account that was not opened in the app.
    contract: SavingsContract | None
    contract_accepted_at: datetime | None


class SignedInDeviceResponse(ApiModel):
    device_name: str
    signed_in_at: datetime


class LanguageRequest(RequestModel):
    language: Language


@router.get("/profile")
def get_profile() -> ProfileResponse:
    """Return the customer's name, contacts and PIN lock. The app caches this on the device."""
    return ProfileResponse.model_validate(get_customer())


@router.get("/profile/personal-data")
def get_personal_data() -> PersonalDataResponse:
    """Return the identity on file and the savings contract as it was accepted."""
    customer = get_customer()
    application = db.session.get(OnboardingApplication, customer.id)
    return PersonalDataResponse(
        full_name=customer.full_name,
        masked_national_id=mask_national_id(customer.national_id) if customer.national_id else None,
        birth_date=customer.birth_date,
        address=customer.address,
        occupation=customer.occupation,
        income_band=customer.income_band,
        contract=SavingsContract.model_validate(application.contract) if application else None,
        contract_accepted_at=application.contract_accepted_at if application else None,
    )


@router.get("/profile/device")
def get_signed_in_device() -> SignedInDeviceResponse:
    """Return the customer's only signed-in device."""
    session = db.session.get_one(CustomerSession, get_session().id)
    return SignedInDeviceResponse(device_name=session.device_name, signed_in_at=session.created_at)


@router.put("/profile/language")
def set_language(body: LanguageRequest) -> None:
    """Set the language of notifications, SMS and e-mail."""
    get_customer().language = body.language
