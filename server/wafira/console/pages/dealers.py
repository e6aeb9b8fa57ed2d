from wtforms import BooleanField

from wafira.console.forms import ConsoleForm, create_text_field
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.records import Column, RecordPages
from wafira.financing.dealers import verify_dealer_account
from wafira.financing.models import Dealer

PAGE = ConsolePage("dealers", StaffRole.ADMINISTRATOR)


class DealerForm(ConsoleForm):
    name = create_text_field("Name")
    city = create_text_field("City")
    is_active = BooleanField("Customers can choose this dealer", default=True)


class NewDealerForm(DealerForm):
    account_number = create_text_field("Account number at this bank")
    account_holder_name = create_text_field(
        "Account holder", description="Must match the account. The account cannot be changed later."
    )


RecordPages(
    model=Dealer,
    form_class=NewDealerForm,
    edit_form_class=DealerForm,
    path="/dealers",
    title="Vehicle dealers",
    noun="dealer",
    description="Vehicle financing pays the dealer's verified account, never the customer.",
    columns=[
        Column("Name", lambda dealer: dealer.name),
        Column("City", lambda dealer: dealer.city),
        Column("Account", lambda dealer: dealer.account_number),
        Column("Account holder", lambda dealer: dealer.account_holder_name),
        Column("Active", lambda dealer: dealer.is_active),
    ],
    order_by=[Dealer.name],
    search_column=Dealer.name,
    before_save=verify_dealer_account,
).register(PAGE)
