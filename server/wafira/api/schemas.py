"""The base of every request and response model, and field types that several domains share."""

from datetime import date
from decimal import Decimal
from functools import cache
from typing import Annotated, Any
from uuid import UUID

import phonenumbers
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel

from wafira.money import MAX_AMOUNT


class ApiModel(BaseModel):
    """JSON is camelCase. Class names become OpenAPI component names, so they must be unique."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def is_storable_text(text: str) -> bool:
    return "\x00" not in text and not any("\ud800" <= character <= "\udfff" for character in text)


class RequestModel(ApiModel):
    model_config = ConfigDict(from_attributes=False)

    @field_validator("*")
    @classmethod
    def refuse_unstorable_text(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and not is_storable_text(item) for item in items):
            raise ValueError("must not contain NUL or an unpaired surrogate")
        return value

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        """flask-openapi3 asks for a query's or header's schema on every request."""
        return super().model_json_schema(*args, **kwargs)


def normalize_phone_number(text: str) -> str:
    """Return an Indonesian mobile number as +628…; raise ValueError for any other text."""
    try:
        number = phonenumbers.parse(text, "ID")
    except phonenumbers.NumberParseException:
        raise ValueError("must be a phone number") from None
    digits = str(number.national_number)
    if number.country_code != 62 or not digits.startswith("8") or not 9 <= len(digits) <= 12:
        raise ValueError("must be an Indonesian mobile number")
    return f"+62{digits}"


Rupiah = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT)]
NonNegativeRupiah = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)]
Grams = Annotated[Decimal, Field(gt=0, le=1_000_000, decimal_places=4)]
SixDigits = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
AccountNumber = Annotated[str, StringConstraints(pattern=r"^[0-9]{10}$")]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
PhoneNumber = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone_number)]
EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 1, 1))]


class IdPath(RequestModel):
    id: UUID


class LocalizedText(ApiModel):
    en: str
    id: str
