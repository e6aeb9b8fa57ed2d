"""Sample customers, for the seed, `POST /dev/customers`, tests and benchmarks."""

import secrets
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from wafira.auth.pin import set_pin
from wafira.clock import get_current_time
from wafira.customers.models import Customer, IncomeBand, KycStatus
from wafira.database import db, generate_id
from wafira.ledger.accounts import create_opening_balance, open_account
from wafira.ledger.models import AccountType
from wafira.ledger.posting import record_transactions

SAMPLE_PIN = "246810"


@dataclass(frozen=True)
class SampleCustomer:
    customer_id: UUID
    account_id: UUID
    account_number: str
    card_last_digits: str
    full_name: str
    national_id: str
    birth_date: date
    phone: str
    email: str | None
    pin: str | None


def create_sample_customer(
    *,
    balance: int = 0,
    pin: str | None = SAMPLE_PIN,
    account_number: str | None = None,
    card_last_digits: str = "482913",
    account_age: timedelta = timedelta(),
    **customer_fields: Any,
) -> SampleCustomer:
    """Create an approved customer with a savings account; with `pin=None`, not yet activated."""
    serial = secrets.randbelow(10**8)
    defaults = {
        "full_name": "Siti Rahmawati",
        "national_id": f"3174{secrets.randbelow(10**12):012d}",
        "birth_date": date(1990, 8, 17),
        "phone": f"+62812{serial:08d}",
        "email": f"siti.{serial}@example.com",
        "address": "Jl. Kenanga 12, Tebet, Jakarta Selatan",
        "occupation": "employee",
        "income_band": IncomeBand.FROM_10_TO_25_MILLION,
    }
    customer = Customer(
        id=generate_id(), kyc_status=KycStatus.APPROVED, **(defaults | customer_fields)
    )
    if pin:
        set_pin(customer, pin)
    db.session.add(customer)
    db.session.flush()
    account = open_account(customer.id, AccountType.SAVINGS)
    account.number = account_number or account.number
    account.card_last_digits = card_last_digits
    account.opened_at = get_current_time() - account_age
    if balance:
        opening_balance = create_opening_balance(customer.id, account.id, balance)
        opening_balance.created_at = account.opened_at
        record_transactions(opening_balance)
    assert customer.national_id
    assert customer.birth_date
    return SampleCustomer(
        customer_id=customer.id,
        account_id=account.id,
        account_number=account.number,
        card_last_digits=card_last_digits,
        full_name=customer.full_name,
        national_id=customer.national_id,
        birth_date=customer.birth_date,
        phone=customer.phone,
        email=customer.email,
        pin=pin,
    )
