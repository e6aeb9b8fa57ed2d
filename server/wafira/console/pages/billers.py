import sqlalchemy as sa
from wtforms import BooleanField, Field, ValidationError
from wtforms.validators import Regexp

from wafira.bills.catalog import MAX_CODE_LENGTH, MIN_CODE_LENGTH, store_billers
from wafira.bills.models import BILLER_SEARCH_TEXT, Biller, BillerCategory, NumberFormat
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
from wafira.money import format_rupiah

PAGE = ConsolePage("billers", StaffRole.ADMINISTRATOR)

MAX_FEE = 100_000
# The length of SNAP's `customerNo`.
MAX_DIGIT_COUNT = 20


class BillerForm(ConsoleForm):
    name = create_text_field("Name")
    city = create_text_field("City", is_required=False)
    number_label = LocalizedTextField("Label of the customer number", max_length=40)
    min_digit_count = RupiahField(
        "Fewest digits",
        minimum=1,
        maximum=MAX_DIGIT_COUNT,
        description="Without the biller code. Not applied to phone numbers.",
    )
    max_digit_count = RupiahField("Most digits", minimum=1, maximum=MAX_DIGIT_COUNT)
    fee = RupiahField("Admin fee per payment (Rp)", maximum=MAX_FEE)
    is_oldest_first = BooleanField("Older bills must be paid first")
    is_enabled = BooleanField("Enabled", default=True)

    def validate_max_digit_count(self, field: Field) -> None:
        if field.data and field.data < (self.min_digit_count.data or 0):
            raise ValidationError("This must not be below the fewest digits.")


class NewBillerForm(BillerForm):
    """Saved numbers depend on these fields, so they are set once."""

    category = create_enum_field("Category", BillerCategory)
    code = create_text_field(
        "Biller code",
        validators=[
            Regexp(
                f"[0-9]{{{MIN_CODE_LENGTH},{MAX_CODE_LENGTH}}}$",
                message=f"Enter {MIN_CODE_LENGTH} to {MAX_CODE_LENGTH} digits.",
            )
        ],
        description="The aggregator's partnerServiceId, which starts each virtual account.",
    )
    number_format = create_enum_field("Number format", NumberFormat)

    def validate_number_format(self, field: Field) -> None:
        if self.category.data is BillerCategory.EWALLET and field.data is not NumberFormat.PHONE:
            raise ValidationError("An e-wallet is identified by a phone number.")


RecordPages(
    model=Biller,
    form_class=NewBillerForm,
    edit_form_class=BillerForm,
    path="/billers",
    title="Billers",
    noun="biller",
    description="A change reaches the app at once. Category, code and number format are set once.",
    columns=[
        Column("Name", lambda biller: biller.name),
        Column("Category", lambda biller: biller.category),
        Column("Code", lambda biller: biller.code),
        Column("City", lambda biller: biller.city),
        Column("Enabled", lambda biller: biller.is_enabled),
        Column("Fee", lambda biller: format_rupiah(biller.fee), is_numeric=True),
    ],
    order_by=[Biller.category, Biller.name],
    search_column=sa.literal_column(BILLER_SEARCH_TEXT, sa.Text),
    before_save=lambda biller: store_billers([biller]),
).register(PAGE)
