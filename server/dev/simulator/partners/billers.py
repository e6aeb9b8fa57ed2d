"""The biller aggregator: virtual accounts with bills or products, and e-wallets."""

import secrets
from dataclasses import dataclass, field
from decimal import Decimal

from flask import Blueprint, request

from dev import bill_samples
from dev.bill_samples import SAMPLE_BILLERS, Text
from dev.sample_bill_accounts import (
    SampleAccount,
    SampleBill,
    create_school_accounts,
    create_utility_account,
)
from dev.simulator.core import get_simulator
from dev.simulator.snap import (
    SnapReply,
    answer_status_query,
    create_reply,
    create_snap_blueprint,
    get_accepted_payments,
    receive_payment,
)
from wafira.bills.models import BillerCategory, OrderKind, get_order_kind
from wafira.clock import get_business_date
from wafira.database import JsonObject
from wafira.partners.snap import SnapMoney, to_snap_money

blueprint = create_snap_blueprint("billers")
control = Blueprint("billers_control", __name__, url_prefix="/control/billers")
BLUEPRINTS = [blueprint, control]

PRICE_PER_KWH = Decimal("1444.70")
REGIONAL_TAX_RATE = Decimal("0.024")
MIN_TOP_UP = 10_000
WALLET_CAPACITY = 2_000_000


@dataclass
class BillerBook:
    accounts: dict[tuple[str, str], SampleAccount] = field(
        default_factory=lambda: create_school_accounts(get_business_date())
    )
    wallet_balances: dict[tuple[str, str], int] = field(default_factory=dict)


def get_category(code: str) -> BillerCategory:
    """A biller that was added in the console behaves as a school."""
    return SAMPLE_BILLERS[code][0] if code in SAMPLE_BILLERS else BillerCategory.EDUCATION


def find_account(code: str, number: str) -> SampleAccount | None:
    accounts, category = get_simulator().get_state(BillerBook).accounts, get_category(code)
    if number.endswith(bill_samples.UNKNOWN_NUMBER_SUFFIX):
        return None
    if code not in SAMPLE_BILLERS:
        template = create_school_accounts(get_business_date())[
            bill_samples.SCHOOL_CODE, bill_samples.STUDENT_NUMBER
        ]
        return accounts.setdefault((code, number), template)
    if category is BillerCategory.EDUCATION:
        return accounts.get((code, number))
    return accounts.setdefault(
        (code, number), create_utility_account(category, get_business_date())
    )


def read_account_key() -> tuple[str, str]:
    body = request.get_json()
    return body["partnerServiceId"].strip(), body["customerNo"]


def to_snap_text(text: Text) -> JsonObject:
    return {"english": text[0], "indonesia": text[1]}


def describe_bill(bill: SampleBill) -> JsonObject:
    return {
        "billNo": bill.number,
        "billDescription": to_snap_text(bill.name),
        "billAmount": to_snap_money(bill.amount),
        "additionalInfo": {
            "trxType": bill.type_code,
            "period": bill.period,
            "dueDate": bill.due_date.isoformat() if bill.due_date else None,
            "paidAmount": to_snap_money(bill.paid_amount),
            "minimumAmount": to_snap_money(bill.minimum_amount or 0),
            "components": [
                {"name": to_snap_text(name), "amount": to_snap_money(amount)}
                for name, amount in bill.components
            ],
        },
    }


@blueprint.post("/transfer-va/inquiry")
def answer_inquiry() -> SnapReply:
    code, number = read_account_key()
    if code == bill_samples.UNAVAILABLE_SCHOOL_CODE:
        return create_reply("5042400")
    account = find_account(code, number)
    if account is None or not account.bills:
        return create_reply(f"40424{account.empty_case if account else '11'}")
    return create_reply(
        "2002400",
        virtualAccountData={
            "customerNo": number,
            "virtualAccountName": account.name,
            "totalAmount": to_snap_money(sum(bill.amount for bill in account.bills)),
            "billDetails": [describe_bill(bill) for bill in account.bills],
            "additionalInfo": {
                "customerDetails": [
                    {"label": to_snap_text(label), "value": value}
                    for label, value in account.details
                ]
            },
        },
    )


def is_amount_accepted(bill: SampleBill, amount: int) -> bool:
    is_too_low = bill.type_code in "CMN" and amount < bill.amount
    is_too_high = bill.type_code in "CILX" and amount > bill.amount
    return not is_too_low and not is_too_high


def settle_bill(account: SampleAccount, bill: SampleBill, amount: int) -> None:
    if bill.type_code == "I" and amount < bill.amount:
        bill.amount -= amount
        bill.paid_amount += amount
    elif bill.type_code not in "ONX":
        account.bills.remove(bill)
        account.empty_case = "14"


def issue_token(amount: int) -> JsonObject:
    energy_amount = int(amount / (1 + REGIONAL_TAX_RATE))
    return {
        "number": f"{secrets.randbelow(10**20):020d}",
        "kwh": f"{energy_amount / PRICE_PER_KWH:.1f}",
        "energyAmount": to_snap_money(energy_amount),
        "taxAmount": to_snap_money(amount - energy_amount),
    }


def accept_payment() -> SnapReply:
    """Accept every bill of the request or none."""
    code, number = read_account_key()
    account = find_account(code, number)
    if account is None:
        return create_reply("4042511")
    amounts = {
        bill["billNo"]: SnapMoney.model_validate(bill["billAmount"]).rupiah
        for bill in request.get_json()["billDetails"]
    }
    bills = [bill for bill in account.bills if bill.number in amounts]
    if len(bills) < len(amounts):
        return create_reply("4042514")
    if not all(is_amount_accepted(bill, amounts[bill.number]) for bill in bills):
        return create_reply("4042513")
    if get_order_kind(get_category(code)) is OrderKind.BILLS:
        for bill in bills:
            settle_bill(account, bill, amounts[bill.number])
    is_token = get_category(code) is BillerCategory.ELECTRICITY_TOKEN
    return create_reply("2002500", token=issue_token(sum(amounts.values())) if is_token else None)


def describe_payment(service_code: str, fields: JsonObject, *, has_token: bool = True) -> SnapReply:
    return create_reply(
        f"200{service_code}00",
        virtualAccountData={
            "paymentFlagStatus": "00",
            "referenceNo": fields["referenceNo"],
            "additionalInfo": {"token": fields["token"] if has_token else None},
        },
    )


@blueprint.post("/transfer-va/payment")
def receive_bill_payment() -> SnapReply:
    body = request.get_json()
    fields, status = receive_payment("billers", "25", body["paymentRequestId"], accept_payment)
    if status != 200:
        return fields, status
    return describe_payment(
        "25", fields, has_token=body["customerNo"] != bill_samples.LATE_TOKEN_METER_NUMBER
    )


@blueprint.post("/transfer-va/status")
def query_bill_payment() -> SnapReply:
    payment = get_accepted_payments().get(request.get_json()["paymentRequestId"])
    return describe_payment("26", payment.reply_fields) if payment else create_reply("4042601")


def read_wallet_key() -> tuple[str, str]:
    body = request.get_json()
    return body["additionalInfo"]["billerCode"], "0" + body["customerNumber"].removeprefix("62")


def get_free_capacity(key: tuple[str, str]) -> int:
    if key[1] == bill_samples.FULL_WALLET_NUMBER:
        return 0
    return WALLET_CAPACITY - get_simulator().get_state(BillerBook).wallet_balances.get(key, 0)


@blueprint.post("/emoney/account-inquiry")
def answer_wallet_inquiry() -> SnapReply:
    key = read_wallet_key()
    if key[1].endswith(bill_samples.UNKNOWN_NUMBER_SUFFIX):
        return create_reply("4043711")
    return create_reply(
        "2003700",
        customerName="Ahmad Fauzi",
        minAmount=to_snap_money(MIN_TOP_UP),
        maxAmount=to_snap_money(get_free_capacity(key)),
    )


def accept_top_up() -> SnapReply:
    key, amount = read_wallet_key(), SnapMoney.model_validate(request.get_json()["amount"]).rupiah
    if amount > get_free_capacity(key):
        return create_reply("4033802")
    balances = get_simulator().get_state(BillerBook).wallet_balances
    balances[key] = balances.get(key, 0) + amount
    return create_reply("2003800")


@blueprint.post("/emoney/topup")
def receive_top_up() -> SnapReply:
    return receive_payment("billers", "38", request.get_json()["partnerReferenceNo"], accept_top_up)


@blueprint.post("/emoney/topup-status")
def query_top_up() -> SnapReply:
    return answer_status_query("39")


def get_sample_student() -> SampleAccount:
    return (
        get_simulator()
        .get_state(BillerBook)
        .accounts[bill_samples.SCHOOL_CODE, bill_samples.STUDENT_NUMBER]
    )


@control.post("/pay-elsewhere")
def pay_oldest_bill_elsewhere() -> JsonObject:
    account = get_sample_student()
    for bill in account.bills[:1]:
        settle_bill(account, bill, bill.amount)
    return {}


@control.post("/raise-bill")
def raise_oldest_bill() -> JsonObject:
    increase = 25_000
    for bill in get_sample_student().bills[:1]:
        bill.amount += increase
        if bill.components:
            bill.components.append((("Books", "Buku"), increase))
    return {}
