"""The mutual funds on sale."""

from datetime import date

import sqlalchemy as sa
from wtforms import BooleanField

from wafira.console.forms import ConsoleForm, RupiahField, create_enum_field, create_text_field
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.records import Column, RecordPages
from wafira.database import db
from wafira.funds.models import Fund, FundNav, FundType
from wafira.money import format_rupiah

PAGE = ConsolePage("funds", StaffRole.ADMINISTRATOR)


class FundForm(ConsoleForm):
    name = create_text_field("Name", max_length=60)
    manager = create_text_field("Investment manager", max_length=60)
    type = create_enum_field("Type", FundType)
    min_purchase = RupiahField("Minimum purchase (Rp)", minimum=10_000, default=100_000)
    is_on_sale = BooleanField("On sale (holders can always redeem)", default=True)


class NewFundForm(FundForm):
    code = create_text_field(
        "Code at the market-data partner", max_length=20, description="It cannot be changed later."
    )


def find_last_nav_date(fund: Fund) -> date | None:
    return db.session.scalar(sa.select(sa.func.max(FundNav.nav_date)).filter_by(fund_id=fund.id))


RecordPages(
    model=Fund,
    form_class=NewFundForm,
    edit_form_class=FundForm,
    path="/funds",
    title="Mutual funds",
    noun="fund",
    description="A new fund appears in the app once its first NAV has been imported.",
    columns=[
        Column("Name", lambda fund: fund.name),
        Column("Code", lambda fund: fund.code),
        Column("Type", lambda fund: fund.type),
        Column("Minimum", lambda fund: format_rupiah(fund.min_purchase), is_numeric=True),
        Column("Last NAV", find_last_nav_date),
        Column("On sale", lambda fund: fund.is_on_sale),
    ],
    order_by=[Fund.name],
    search_column=Fund.name,
).register(PAGE)
