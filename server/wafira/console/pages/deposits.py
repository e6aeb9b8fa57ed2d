"""The monthly pool income from which deposits' profit shares are calculated."""

import sqlalchemy as sa
from wtforms import MonthField
from wtforms.validators import InputRequired

from wafira.clock import get_business_date
from wafira.console.forms import ConsoleForm, DecimalNumberField
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.records import Column, RecordPages
from wafira.database import db
from wafira.deposits.models import DepositProfitShare, PoolIncome
from wafira.errors import InvalidRequestError

PAGE = ConsolePage("deposits", StaffRole.ADMINISTRATOR)


class PoolIncomeForm(ConsoleForm):
    income_per_thousand = DecimalNumberField(
        "Income per Rp1.000 (HI-1000)",
        maximum=30,
        description="For the one month, such as 11.57. Due profit shares are paid within minutes.",
    )


class NewPoolIncomeForm(PoolIncomeForm):
    month = MonthField("Month", [InputRequired()], render_kw={"placeholder": "YYYY-MM"})


def check_pool_income(income: PoolIncome) -> None:
    if income.month >= get_business_date().replace(day=1):
        raise InvalidRequestError("Enter a month's income after the month has ended.")
    is_used = sa.exists().where(
        DepositProfitShare.income_month == income.month, DepositProfitShare.net_amount.is_not(None)
    )
    if db.session.scalar(sa.select(is_used)):
        raise InvalidRequestError("Profit shares have been paid from this month's income.")


RecordPages(
    model=PoolIncome,
    form_class=NewPoolIncomeForm,
    edit_form_class=PoolIncomeForm,
    path="/pool-income",
    title="Deposit pool income",
    noun="pool income",
    description=(
        "Enter each month on the 1st of the next: profit shares wait for it. "
        "The ratios are under Rates, fees and limits."
    ),
    columns=[
        Column("Month", lambda income: f"{income.month:%B %Y}"),
        Column("Income per Rp1.000", lambda income: income.income_per_thousand, is_numeric=True),
    ],
    order_by=[PoolIncome.month.desc()],
    before_save=check_pool_income,
).register(PAGE)
