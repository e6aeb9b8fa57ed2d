import pytest

from wafira.database import db
from wafira.ledger.accounts import open_account
from wafira.ledger.models import Account


@pytest.fixture
def recipient(create_customer):
    return create_customer(full_name="Ahmad Fauzi", balance=100_000)


@pytest.fixture
def set_account_status(app):
    def set_status(customer, status):
        with app.app_context():
            db.session.get_one(Account, customer.account_id).status = status
            db.session.commit()

    return set_status


@pytest.fixture
def add_account(app):
    def add(customer, account_type):
        with app.app_context():
            account = open_account(customer.customer_id, account_type)
            db.session.commit()
            return account

    return add
