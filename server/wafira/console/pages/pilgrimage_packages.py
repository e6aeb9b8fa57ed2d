from wtforms import BooleanField, DateField
from wtforms.validators import Optional, Regexp

from wafira.console.forms import (
    ConsoleForm,
    LocalizedTextField,
    RupiahField,
    create_enum_field,
    create_text_field,
)
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.records import Column, RecordPages
from wafira.hajj.models import PilgrimageKind, PilgrimagePackage
from wafira.money import format_rupiah

PAGE = ConsolePage("pilgrimage_packages", StaffRole.ADMINISTRATOR)


class PackageForm(ConsoleForm):
    kind = create_enum_field("Kind", PilgrimageKind)
    name = LocalizedTextField("Name")
    description = LocalizedTextField("Description", max_length=600, is_multiline=True)
    inclusions = LocalizedTextField("Included, one item a line", max_length=600, is_multiline=True)
    organizer = create_text_field("Organiser")
    contact_phone = create_text_field(
        "Organiser's phone",
        validators=[Regexp(r"\+?[0-9 ()-]{5,25}$", message="Enter one phone number.")],
    )
    price = RupiahField("Price per person (Rp)", minimum=1)
    day_count = RupiahField("Duration (days)", minimum=1, maximum=90)
    departure_city = create_text_field("Departure city")
    departure_date = DateField(
        "Departure date", [Optional()], description="Leave empty when there is a waiting list."
    )
    is_active = BooleanField("Shown in the app", default=True)


RecordPages(
    model=PilgrimagePackage,
    form_class=PackageForm,
    path="/pilgrimage-packages",
    title="Hajj and umrah packages",
    noun="package",
    description="A package leaves the app on its departure date.",
    columns=[
        Column("Name", lambda item: item.name),
        Column("Kind", lambda item: item.kind),
        Column("Organiser", lambda item: item.organizer),
        Column("Departure", lambda item: item.departure_date),
        Column("Shown", lambda item: item.is_active),
        Column("Price", lambda item: format_rupiah(item.price), is_numeric=True),
    ],
    order_by=[PilgrimagePackage.departure_date.desc()],
).register(PAGE)
