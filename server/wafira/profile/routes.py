from datetime import datetime
from uuid import UUID

from wafira.api.router import Router
from wafira.api.schemas import ApiModel, RequestModel
from wafira.auth.sessions import authenticate_customer, get_customer
from wafira.customers.models import Language

router = Router("profile", authenticate_customer)


class ProfileResponse(ApiModel):
    id: UUID
    full_name: str
    phone: str
    email: str | None
    language: Language
    locked_until: datetime | None


class LanguageRequest(RequestModel):
    language: Language


@router.get("/profile")
def get_profile() -> ProfileResponse:
    """Return the customer's name, contacts and PIN lock. The app caches this on the device."""
    return ProfileResponse.model_validate(get_customer())


@router.put("/profile/language")
def set_language(body: LanguageRequest) -> None:
    """Set the language of notifications, SMS and e-mail."""
    get_customer().language = body.language
