"""Asking a biller about a customer number, and translating its reply."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from wafira.api.schemas import LocalizedText
from wafira.bills.errors import (
    BillAlreadyPaidError,
    BillCustomerNotFoundError,
    BillerUnavailableError,
    BillNothingDueError,
    BillPeriodClosedError,
    WalletFullError,
)
from wafira.bills.models import Biller, BillerCategory, OrderKind
from wafira.bills.schemas import BillComponent, BillCustomerDetail, BillItem, BillMode
from wafira.customers.masking import mask_customer_name
from wafira.database import db
from wafira.errors import ApiError, PartnerUnavailableError
from wafira.partners import billers, billers_wallets
from wafira.partners.snap import SnapReply

WALLET_ITEM_ID = "top_up"

# By the case of a 404 response code.
INQUIRY_REFUSALS: dict[str, type[ApiError]] = {
    "11": BillCustomerNotFoundError,
    "12": BillNothingDueError,
    "14": BillAlreadyPaidError,
    "19": BillPeriodClosedError,
}

BILL_MODES = {
    "C": BillMode.EXACT,
    "O": BillMode.OPEN,
    "I": BillMode.PARTIAL,
    "M": BillMode.MINIMUM,
    "N": BillMode.MINIMUM,
    "L": BillMode.MAXIMUM,
    "X": BillMode.MAXIMUM,
}


@dataclass(frozen=True)
class Statement:
    customer_name: str
    customer_details: list[BillCustomerDetail]
    items: list[BillItem]


def to_localized_text(text: billers.SnapText) -> LocalizedText:
    return LocalizedText(en=text.english, id=text.indonesia)


def get_amount_range(mode: BillMode, amount: int, smallest_payment: int) -> tuple[int, int | None]:
    match mode:
        case BillMode.EXACT:
            return amount, amount
        case BillMode.OPEN:
            return smallest_payment, None
        case BillMode.MINIMUM:
            return max(amount, smallest_payment), None
        case BillMode.PARTIAL | BillMode.MAXIMUM:
            return min(smallest_payment, amount), amount


def create_bill_item(bill: billers.BillReply, default_type_code: str) -> BillItem:
    info = bill.additional_info
    mode = BILL_MODES[info.trx_type or default_type_code]
    smallest_payment = max(1, info.minimum_amount.rupiah if info.minimum_amount else 0)
    minimum_amount, maximum_amount = get_amount_range(
        mode, bill.bill_amount.rupiah, smallest_payment
    )
    return BillItem(
        id=bill.bill_no,
        name=to_localized_text(bill.bill_description),
        mode=mode,
        amount=bill.bill_amount.rupiah,
        minimum_amount=minimum_amount,
        maximum_amount=maximum_amount,
        paid_amount=bill.paid_amount,
        period=info.period,
        due_date=info.due_date,
        components=[
            BillComponent(name=to_localized_text(component.name), amount=component.amount.rupiah)
            for component in info.components
        ],
    )


def check_inquiry_refusal(reply: SnapReply) -> None:
    if reply.http_status == 404 and reply.case in INQUIRY_REFUSALS:
        raise INQUIRY_REFUSALS[reply.case](f"Biller refused the inquiry with case {reply.case}")


def fetch_account_statement(biller: Biller, customer_number: str, request_id: UUID) -> Statement:
    reply = billers.request_inquiry(
        billers.VirtualAccount(biller.code, customer_number), str(request_id)
    )
    check_inquiry_refusal(reply)
    account = reply.parse_as(billers.InquiryReply).virtual_account_data
    if account.customer_no != customer_number:
        raise PartnerUnavailableError("Reply's customerNo differs from the request's")
    all_items = (
        create_bill_item(bill, account.virtual_account_trx_type) for bill in account.bill_details
    )
    items = [item for item in all_items if item.maximum_amount != 0]
    if not items:
        raise BillNothingDueError("Biller listed no payable item")
    name = account.virtual_account_name
    return Statement(
        customer_name=name
        if biller.category is BillerCategory.EDUCATION
        else mask_customer_name(name),
        customer_details=[
            BillCustomerDetail(label=to_localized_text(detail.label), value=detail.value)
            for detail in account.additional_info.customer_details
        ],
        items=sorted(items, key=lambda item: item.due_date or date.max),
    )


def fetch_wallet_statement(biller: Biller, customer_number: str, request_id: UUID) -> Statement:
    reply = billers_wallets.request_wallet_inquiry(biller.code, customer_number, str(request_id))
    check_inquiry_refusal(reply)
    wallet = reply.parse_as(billers_wallets.WalletReply)
    minimum_amount, maximum_amount = max(1, wallet.min_amount.rupiah), wallet.max_amount.rupiah
    if maximum_amount < minimum_amount:
        raise WalletFullError(f"maxAmount {maximum_amount} is below minAmount {minimum_amount}")
    item = BillItem(
        id=WALLET_ITEM_ID,
        name=LocalizedText(en="Top-up", id="Top up"),
        mode=BillMode.OPEN,
        amount=0,
        minimum_amount=minimum_amount,
        maximum_amount=maximum_amount,
    )
    return Statement(mask_customer_name(wallet.customer_name), [], [item])


def fetch_statement(biller: Biller, customer_number: str, request_id: UUID) -> Statement:
    """Commit, then call the biller. Bills come back oldest first, undated ones last."""
    db.session.commit()
    fetch = (
        fetch_wallet_statement if biller.order_kind is OrderKind.WALLET else fetch_account_statement
    )
    try:
        return fetch(biller, customer_number, request_id)
    except PartnerUnavailableError as error:
        raise BillerUnavailableError(error.message) from None
