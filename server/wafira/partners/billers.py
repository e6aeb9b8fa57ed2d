"""The biller aggregator's SNAP virtual-account calls, for bills and prepaid products."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from wafira.clock import get_current_time
from wafira.database import JsonObject
from wafira.partners.outcome import PartnerOutcome, PartnerStatus
from wafira.partners.snap import (
    SnapModel,
    SnapMoney,
    SnapReply,
    get_snap_client,
    to_snap_money,
    to_snap_time,
)

MAX_BILL_COUNT = 24

PAYMENT_FLAG_STATUSES = {"00": PartnerStatus.SUCCEEDED, "01": PartnerStatus.REFUSED}

PartnerText = Annotated[str, Field(min_length=1, max_length=255)]
TransactionTypeCode = Literal["C", "O", "I", "M", "N", "L", "X"]


class SnapText(SnapModel):
    english: PartnerText
    indonesia: PartnerText


class ComponentReply(SnapModel):
    name: SnapText
    amount: SnapMoney


class BillInfo(SnapModel):
    trx_type: TransactionTypeCode | None = None
    period: PartnerText | None = None
    due_date: date | None = None
    paid_amount: SnapMoney | None = None
    minimum_amount: SnapMoney | None = None
    components: list[ComponentReply] = Field(default_factory=list, max_length=30)


class BillReply(SnapModel):
    bill_no: Annotated[str, Field(min_length=1, max_length=40)]
    bill_description: SnapText
    bill_amount: SnapMoney
    additional_info: BillInfo = Field(default_factory=BillInfo)

    @property
    def paid_amount(self) -> int:
        paid_amount = self.additional_info.paid_amount
        return paid_amount.rupiah if paid_amount else 0

    @model_validator(mode="after")
    def check_components(self) -> Self:
        amounts = [component.amount.rupiah for component in self.additional_info.components]
        if amounts and sum(amounts) != self.bill_amount.rupiah + self.paid_amount:
            raise ValueError("components must sum to billAmount + paidAmount")
        return self


class CustomerDetailReply(SnapModel):
    label: SnapText
    value: PartnerText


class AccountInfo(SnapModel):
    customer_details: list[CustomerDetailReply] = Field(default_factory=list, max_length=10)


class AccountReply(SnapModel):
    customer_no: str
    virtual_account_name: PartnerText
    virtual_account_trx_type: TransactionTypeCode = "C"
    total_amount: SnapMoney
    bill_details: list[BillReply] = Field(max_length=MAX_BILL_COUNT)
    additional_info: AccountInfo = Field(default_factory=AccountInfo)

    @model_validator(mode="after")
    def check_bills(self) -> Self:
        if sum(bill.bill_amount.rupiah for bill in self.bill_details) != self.total_amount.rupiah:
            raise ValueError("billAmount values must sum to totalAmount")
        if len({bill.bill_no for bill in self.bill_details}) != len(self.bill_details):
            raise ValueError("billNo values must be unique")
        return self


class InquiryReply(SnapModel):
    virtual_account_data: AccountReply


class TokenReply(SnapModel):
    number: Annotated[str, Field(pattern=r"^[0-9]{20}$")]
    kwh: Annotated[Decimal, Field(gt=0, lt=1_000_000)]
    energy_amount: SnapMoney
    tax_amount: SnapMoney


class PaymentInfo(SnapModel):
    token: TokenReply | None = None


class PaymentData(SnapModel):
    payment_flag_status: str
    reference_no: PartnerText | None = None
    additional_info: PaymentInfo = Field(default_factory=PaymentInfo)


class PaymentReply(SnapModel):
    virtual_account_data: PaymentData


@dataclass(frozen=True)
class VirtualAccount:
    biller_code: str
    customer_number: str

    def to_fields(self) -> JsonObject:
        service_id = self.biller_code.rjust(8)
        return {
            "partnerServiceId": service_id,
            "customerNo": self.customer_number,
            "virtualAccountNo": service_id + self.customer_number,
        }


@dataclass(frozen=True)
class BillPaymentResult:
    outcome: PartnerOutcome
    token: TokenReply | None = None
    # The case of a refusal's response code.
    refusal_case: str | None = None


def read_payment_result(reply: SnapReply) -> BillPaymentResult:
    data = reply.parse_as(PaymentReply).virtual_account_data
    status = PAYMENT_FLAG_STATUSES.get(data.payment_flag_status, PartnerStatus.UNKNOWN)
    return BillPaymentResult(PartnerOutcome(status, data.reference_no), data.additional_info.token)


def request_inquiry(account: VirtualAccount, request_id: str) -> SnapReply:
    return get_snap_client("billers").call_service(
        "/transfer-va/inquiry",
        {
            **account.to_fields(),
            "inquiryRequestId": request_id,
            "trxDateInit": to_snap_time(get_current_time()),
        },
    )


def send_payment(
    account: VirtualAccount, request_id: str, reference: str, amounts_by_bill: Mapping[str, int]
) -> BillPaymentResult:
    """Pay every bill in one call. `request_id` is the inquiry's, and identifies a resend."""
    reply = get_snap_client("billers").call_service(
        "/transfer-va/payment",
        {
            **account.to_fields(),
            "paymentRequestId": request_id,
            "referenceNo": reference,
            "trxDateTime": to_snap_time(get_current_time()),
            "paidAmount": to_snap_money(sum(amounts_by_bill.values())),
            "billDetails": [
                {"billNo": bill_number, "billAmount": to_snap_money(amount)}
                for bill_number, amount in amounts_by_bill.items()
            ],
        },
    )
    if reply.http_status == 200:
        return read_payment_result(reply)
    return BillPaymentResult(reply.to_payment_outcome(), refusal_case=reply.case)


def query_payment(account: VirtualAccount, request_id: str) -> BillPaymentResult:
    reply = get_snap_client("billers").call_service(
        "/transfer-va/status",
        {**account.to_fields(), "inquiryRequestId": request_id, "paymentRequestId": request_id},
    )
    if (reply.http_status, reply.case) == (404, "01"):
        return BillPaymentResult(PartnerOutcome(PartnerStatus.NOT_FOUND))
    return read_payment_result(reply)
