"""One form for each `ProductSettings` class that a feature declares."""

from decimal import Decimal
from typing import Any

from flask import abort, current_app, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError
from pydantic.fields import FieldInfo
from wtforms import BooleanField, Field

from wafira.console.audit import describe_changes, record_audit_event
from wafira.console.formatting import humanize_name
from wafira.console.forms import ConsoleForm, DecimalNumberField, RupiahField, create_text_field
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage, MenuGroup
from wafira.product_settings import ProductSettings

PAGE = ConsolePage("settings", StaffRole.ADMINISTRATOR)
PAGE.add_menu_entry(MenuGroup.ADMINISTRATION, "Rates, fees and limits", "edit_settings")

FIELD_FACTORIES: dict[object, Any] = {
    int: RupiahField,
    Decimal: DecimalNumberField,
    bool: BooleanField,
    str: create_text_field,
}


def list_settings_classes() -> dict[str, type[ProductSettings]]:
    classes = [item for feature in current_app.extensions["features"] for item in feature.settings]
    return {item.key: item for item in sorted(classes, key=lambda item: item.title)}


def create_field(name: str, field_info: FieldInfo) -> Field:
    field: Field = FIELD_FACTORIES[field_info.annotation](
        field_info.title or humanize_name(name), description=field_info.description or ""
    )
    return field


def create_settings_form(settings: ProductSettings) -> ConsoleForm:
    fields = {name: create_field(name, info) for name, info in type(settings).model_fields.items()}
    form: ConsoleForm = type("SettingsForm", (ConsoleForm,), fields)(obj=settings)
    return form


def parse_settings(
    settings_class: type[ProductSettings], form: ConsoleForm
) -> ProductSettings | None:
    """Return None after adding the model's errors to the form."""
    try:
        return settings_class.model_validate(form.data)
    except ValidationError as error:
        for problem in error.errors():
            errors = form[problem["loc"][0]].errors if problem["loc"] else form.form_errors
            errors.append(f"{problem['msg'].removeprefix('Value error, ')}.")
        return None


@PAGE.form("/settings")
def edit_settings(key: str | None = None) -> ResponseReturnValue:
    settings_classes = list_settings_classes()
    settings_class = settings_classes.get(key or next(iter(settings_classes))) or abort(404)
    settings = settings_class.load_current()
    form = create_settings_form(settings)
    if form.validate_on_submit() and (new_settings := parse_settings(settings_class, form)):
        if changes := describe_changes(settings.model_dump(), new_settings.model_dump()):
            new_settings.save_as_current()
            record_audit_event(
                "settings.updated", subject_id=settings.key, group=settings.title, changes=changes
            )
        flash(f"{settings.title} saved.", "success")
        return redirect(url_for(".edit_settings", key=settings.key))
    return render_template(
        "console/settings.html", form=form, settings=settings, settings_classes=settings_classes
    )


PAGE.blueprint.add_url_rule("/settings/<key>", "edit_settings", methods=["GET", "POST"])
