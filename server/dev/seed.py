"""The development database's first contents."""

import json
from datetime import date, timedelta
from pathlib import Path

from dev.customers import SampleCustomer, create_sample_customer
from dev.feature import load_dev_features
from wafira.database import JsonObject, db

LOGINS_PATH = Path(__file__).parents[2] / "dev" / "logins.json"


def read_logins() -> JsonObject:
    logins: JsonObject = json.loads(LOGINS_PATH.read_text())
    return logins


def seed_catalog() -> None:
    for feature in load_dev_features():
        if feature.seed_catalog:
            feature.seed_catalog()
    db.session.commit()


def create_login_customer(login: JsonObject) -> SampleCustomer:
    return create_sample_customer(
        full_name=login["fullName"],
        national_id=login["nationalId"],
        birth_date=date.fromisoformat(login["birthDate"]),
        phone=login["phone"],
        email=login["email"],
        pin=login["pin"],
        account_number=login["accountNumber"],
        card_last_digits=login["cardLastDigits"],
        balance=login["openingBalance"],
        account_age=timedelta(days=400),
    )


def seed_customers() -> SampleCustomer:
    """Create every test login, and return the first, which gets a history."""
    main_customer, *_ = map(create_login_customer, read_logins()["customers"])
    db.session.commit()
    for feature in load_dev_features():
        if feature.seed_history:
            feature.seed_history(main_customer)
            db.session.commit()
    return main_customer
