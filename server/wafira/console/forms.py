"""The base form and fields that accept values as staff type them."""

import re
from decimal import Decimal
from enum import StrEnum
from typing import Any

from flask_wtf import FlaskForm
from wtforms import Field, Form, FormField, SelectField, StringField, TextAreaField
from wtforms.fields import SelectChoice
from wtforms.validators import DataRequired, InputRequired, Length, NumberRange, Optional
from wtforms.widgets import TextInput

from wafira.console.formatting import humanize_name
from wafira.money import MAX_AMOUNT, format_rupiah, parse_rupiah

DECIMAL_PATTERN = re.compile(r"[0-9]{1,15}([.,][0-9]{1,10})?")


class ConsoleForm(FlaskForm):  # type: ignore[misc]
    class Meta:
        # Every POST has its token checked before the view runs.
        csrf = False


def strip_text(text: str | None) -> str | None:
    return text.strip() or None if text else None


def create_text_field(
    label: str,
    *,
    max_length: int = 100,
    is_required: bool = True,
    is_multiline: bool = False,
    **options: Any,
) -> StringField:
    """The data is stripped, and None when empty."""
    field_class = TextAreaField if is_multiline else StringField
    validators = [DataRequired() if is_required else Optional(), Length(max=max_length)]
    validators += options.pop("validators", [])
    return field_class(label, validators, filters=[strip_text], **options)


def create_enum_field(label: str, enum_class: type[StrEnum], **options: Any) -> SelectField:
    choices = [SelectChoice(member.value, humanize_name(member.value)) for member in enum_class]
    return SelectField(label, choices=choices, coerce=enum_class, **options)


class NumberField(Field):
    """A text input whose subclass parses and formats the number."""

    widget = TextInput()
    data: Any

    def __init__(
        self,
        label: str,
        *,
        minimum: int | Decimal = 0,
        maximum: int | Decimal = MAX_AMOUNT,
        is_required: bool = True,
        **options: Any,
    ) -> None:
        message = (
            f"Enter a number from {self.format_number(minimum)} to {self.format_number(maximum)}."
        )
        validators = [
            InputRequired() if is_required else Optional(),
            NumberRange(minimum, maximum, message),
            *options.pop("validators", []),
        ]
        super().__init__(label, validators, **options)

    def parse_number(self, text: str) -> int | Decimal:
        raise NotImplementedError

    def format_number(self, number: Any) -> str:
        raise NotImplementedError

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = None
        if valuelist and valuelist[0].strip():
            self.data = self.parse_number(valuelist[0].strip())

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else self.format_number(self.data)


class RupiahField(NumberField):
    """A whole number, with or without "Rp" and thousands separators."""

    def parse_number(self, text: str) -> int:
        try:
            return parse_rupiah(text)
        except ValueError:
            raise ValueError("Enter a whole number, such as 1.250.000.") from None

    def format_number(self, number: int) -> str:
        return format_rupiah(number).replace("Rp", "")


class DecimalNumberField(NumberField):
    """A decimal number with a point or a comma, and no thousands separators."""

    def parse_number(self, text: str) -> Decimal:
        if not DECIMAL_PATTERN.fullmatch(text):
            raise ValueError("Enter a number without thousands separators, such as 2.5.")
        return Decimal(text.replace(",", "."))

    def format_number(self, number: Decimal) -> str:
        return f"{Decimal(number).normalize():f}"


class LocalizedTextField(FormField):  # type: ignore[type-arg]
    """Edits a JSON column that holds a `LocalizedText`."""

    def __init__(
        self, label: str, *, max_length: int = 100, is_multiline: bool = False, **options: Any
    ) -> None:
        class TranslationsForm(Form):
            id = create_text_field(
                f"{label} (Indonesian)", max_length=max_length, is_multiline=is_multiline
            )
            en = create_text_field(
                f"{label} (English)", max_length=max_length, is_multiline=is_multiline
            )

        super().__init__(TranslationsForm, label, **options)

    def populate_obj(self, obj: object, name: str) -> None:
        setattr(obj, name, self.data)
