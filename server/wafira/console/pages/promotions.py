from wtforms import BooleanField, DateField
from wtforms.validators import Optional

from wafira.console.forms import ConsoleForm, LocalizedTextField, RupiahField, create_enum_field
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.records import Column, RecordPages
from wafira.errors import InvalidRequestError
from wafira.promotions.models import Promotion, PromotionDestination, PromotionTheme
from wafira.promotions.routes import MAX_SHOWN_COUNT

PAGE = ConsolePage("promotions", StaffRole.ADMINISTRATOR)


class PromotionForm(ConsoleForm):
    title = LocalizedTextField("Title", max_length=40)
    subtitle = LocalizedTextField("Subtitle", max_length=60)
    destination = create_enum_field("Opens", PromotionDestination)
    theme = create_enum_field("Colour", PromotionTheme)
    position = RupiahField("Position", minimum=1, maximum=999, default=1)
    starts_on = DateField("First day (optional)", [Optional()])
    ends_on = DateField("Last day (optional)", [Optional()])
    is_active = BooleanField("Active", default=True)


def check_date_order(promotion: Promotion) -> None:
    if promotion.starts_on and promotion.ends_on and promotion.ends_on < promotion.starts_on:
        raise InvalidRequestError("The last day is before the first day.")


RecordPages(
    model=Promotion,
    form_class=PromotionForm,
    path="/promotions",
    title="Promotions",
    noun="promotion",
    description=f"Home shows the first {MAX_SHOWN_COUNT} running promotions, by position.",
    columns=[
        Column("Title", lambda promotion: promotion.title),
        Column("Opens", lambda promotion: promotion.destination),
        Column("First day", lambda promotion: promotion.starts_on),
        Column("Last day", lambda promotion: promotion.ends_on),
        Column("Active", lambda promotion: promotion.is_active),
        Column("Position", lambda promotion: promotion.position, is_numeric=True),
    ],
    order_by=[Promotion.is_active.desc(), Promotion.position],
    before_save=check_date_order,
).register(PAGE)
