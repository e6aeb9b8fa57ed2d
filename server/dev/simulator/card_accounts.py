"""The simulated card issuer's books."""

import math
import secrets
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import ClassVar

from wafira.clock import to_business_date
from wafira.database import JsonObject
from wafira.partners.snap import to_snap_money

MONTHLY_FEE_RATE = Decimal("0.0175")
MIN_PAYMENT_RATE = Decimal("0.05")
MIN_PAYMENT_FLOOR = 50_000
PAYMENT_PERIOD = timedelta(days=20)
STATEMENT_PERIOD = timedelta(days=30)
TERMS = {
    "annualFee": to_snap_money(150_000),
    "monthlyFeeRate": str(MONTHLY_FEE_RATE),
    "lateCharge": to_snap_money(57_000),
    "minPaymentRate": str(MIN_PAYMENT_RATE),
    "minPaymentFloor": to_snap_money(MIN_PAYMENT_FLOOR),
}


def generate_issuer_id() -> str:
    return secrets.token_hex(8)


@dataclass
class CardAccount:
    holder_name: str
    due_date: date
    limit: int = 20_000_000
    card_id: str = ""
    card_number: str = ""
    expiry: str = ""
    pin: str | None = None
    status: str = "issued"
    is_frozen: bool = False
    version: int = 0
    # Negative after a refund of a purchase that was already paid.
    balance: int = 0
    bill_amount: int = 0
    min_payment: int = 0
    # Newest first. The key None holds the unbilled transactions.
    transactions: dict[str | None, list[JsonObject]] = field(default_factory=lambda: {None: []})
    statements: list[JsonObject] = field(default_factory=list)

    def set_status(self, status: str, *, is_frozen: bool = False) -> None:
        self.status, self.is_frozen = status, is_frozen
        self.version += 1

    def issue_card(self, card_number: str, expiry: str) -> None:
        self.card_id, self.card_number, self.expiry = generate_issuer_id(), card_number, expiry
        self.pin = None
        self.set_status("issued")

    def post_transaction(
        self, kind: str, description: str, amount: int, now: datetime
    ) -> JsonObject:
        self.balance += amount if kind in {"purchase", "fee"} else -amount
        paid_amount = amount if kind == "payment" else 0
        self.bill_amount = max(min(self.bill_amount - paid_amount, self.balance), 0)
        self.min_payment = max(min(self.min_payment - paid_amount, self.bill_amount), 0)
        self.version += 1
        transaction = {
            "id": generate_issuer_id(),
            "kind": kind,
            "description": description,
            "amount": to_snap_money(amount),
            "postedAt": now.isoformat(),
        }
        self.transactions[None].insert(0, transaction)
        return transaction

    def close_statement(self, now: datetime) -> None:
        if self.bill_amount:
            self.post_transaction(
                "fee", "Monthly fee", math.ceil(self.bill_amount * MONTHLY_FEE_RATE), now
            )
        self.bill_amount = max(self.balance, 0)
        minimum = max(math.ceil(self.bill_amount * MIN_PAYMENT_RATE), MIN_PAYMENT_FLOOR)
        self.min_payment = min(minimum, self.bill_amount)
        self.due_date = to_business_date(now) + PAYMENT_PERIOD
        self.version += 1
        statement_id = generate_issuer_id()
        self.transactions[statement_id], self.transactions[None] = self.transactions[None], []
        statement = {
            "id": statement_id,
            "statementDate": to_business_date(now).isoformat(),
            "dueDate": self.due_date.isoformat(),
            "billAmount": to_snap_money(self.bill_amount),
            "minPayment": to_snap_money(self.min_payment),
        }
        self.statements.insert(0, statement)

    def describe_card(self) -> JsonObject:
        return {
            "cardId": self.card_id,
            "version": self.version,
            "maskedNumber": self.card_number[-4:].rjust(16, "*"),
            "holderName": self.holder_name,
            "status": self.status,
            "isFrozen": self.is_frozen,
            "limit": to_snap_money(self.limit),
            "available": to_snap_money(max(self.limit - self.balance, 0)),
            "outstanding": to_snap_money(max(self.balance, 0)),
            "billAmount": to_snap_money(self.bill_amount),
            "minPayment": to_snap_money(self.min_payment),
            "dueDate": self.due_date.isoformat(),
            "terms": TERMS,
        }


@dataclass
class CardBook:
    is_persistent: ClassVar[bool] = True

    accounts_by_customer_id: dict[str, CardAccount] = field(default_factory=dict)
