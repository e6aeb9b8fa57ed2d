from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from wafira.api.paging import PageQuery
from wafira.api.schemas import ApiModel, LocalizedText, RequestModel, Rupiah
from wafira.bills.models import BillerCategory, NumberFormat, OrderKind
from wafira.ledger.details import TransactionDetails
from wafira.ledger.schemas import TransactionResponse
from wafira.partners.billers import MAX_BILL_COUNT


class BillMode(StrEnum):
    EXACT = "exact"
    OPEN = "open"
    PARTIAL = "partial"
    MINIMUM = "minimum"
    MAXIMUM = "maximum"


class BillerResponse(ApiModel):
    id: UUID
    category: BillerCategory
    order_kind: OrderKind
    code: str
    name: str
    city: str | None
    number_label: LocalizedText
    number_format: NumberFormat
    min_digit_count: int
    max_digit_count: int
    fee: int
    is_oldest_first: bool


class BillerSearchQuery(RequestModel):
    category: BillerCategory
    search: str = Field(
        default="",
        max_length=100,
        description="Words of a name or city, a code, or a whole virtual-account number",
    )


class BillerMatch(ApiModel):
    biller: BillerResponse
    customer_number: str | None = Field(description="Set when the search was a virtual account")


class BillerMatchList(ApiModel):
    items: list[BillerMatch]
    has_more: bool


class BillInquiryRequest(RequestModel):
    biller_id: UUID
    customer_number: str = Field(max_length=60)


class BillComponent(ApiModel):
    name: LocalizedText
    amount: int


class BillCustomerDetail(ApiModel):
    label: LocalizedText
    value: str


class BillItem(ApiModel):
    """An open bill, a prepaid product or a wallet's top-up."""

    id: str
    name: LocalizedText
    mode: BillMode
    amount: int = Field(description="What remains to be paid, or the product's price")
    minimum_amount: int
    maximum_amount: int | None
    paid_amount: int = 0
    period: str | None = None
    due_date: date | None = None
    components: list[BillComponent] = Field(default_factory=list)


class BillItemResponse(BillItem):
    overdue_day_count: int
    is_pending: bool = Field(description="A payment of this bill awaits the biller's answer")
    required_item_ids: list[str] = Field(description="Older bills that must be settled with it")


class BillInquiryResponse(ApiModel):
    id: UUID
    biller: BillerResponse
    customer_number: str
    customer_name: str
    customer_details: list[BillCustomerDetail]
    items: list[BillItemResponse]
    amount: int
    expires_at: datetime


class BillSelection(RequestModel):
    id: str = Field(max_length=40)
    amount: Rupiah | None = Field(default=None, description="Defaults to the item's amount")


class BillQuoteRequest(RequestModel):
    inquiry_id: UUID
    items: list[BillSelection] = Field(min_length=1, max_length=MAX_BILL_COUNT)


class PaidBillItem(ApiModel):
    id: str
    name: LocalizedText
    period: str | None
    components: list[BillComponent]
    amount: int
    remaining_amount: int | None = Field(description="Only for a bill that allows part-payment")


class ElectricityToken(ApiModel):
    number: str
    kwh: Decimal
    energy_amount: int
    tax_amount: int


class BillerOrderDetails(TransactionDetails):
    inquiry_id: UUID
    biller: BillerResponse
    customer_number: str
    customer_name: str
    customer_details: list[BillCustomerDetail]
    items: list[PaidBillItem]


class BillPaymentDetails(BillerOrderDetails):
    kind: Literal["bill_payment"] = "bill_payment"
    token: ElectricityToken | None = None
    refusal_reason: Literal["amount_changed", "already_paid", "period_closed"] | None = None


class WalletTopUpDetails(BillerOrderDetails):
    kind: Literal["wallet_top_up"] = "wallet_top_up"


class BillPaymentQuery(PageQuery, BillInquiryRequest):
    pass


class BillPaymentPage(ApiModel):
    items: list[TransactionResponse]
    next_cursor: UUID | None


class SaveBillNumberRequest(BillInquiryRequest):
    nickname: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]
    has_reminders: bool = Field(default=True, description="Ignored for a prepaid biller")


class SavedBillNumberResponse(ApiModel):
    id: UUID
    biller: BillerResponse
    customer_number: str
    nickname: str
    has_reminders: bool
    next_due_date: date | None = Field(description="The earliest among the known open bills")


class SavedBillNumberList(ApiModel):
    items: list[SavedBillNumberResponse]
