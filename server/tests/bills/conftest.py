import pytest
import sqlalchemy as sa

from dev.bill_samples import SCHOOL_CODE, STUDENT_NUMBER
from dev.features.bills import seed_catalog
from dev.simulator.partners.billers import BillerBook
from tests.bills.samples import OPENING_BALANCE
from wafira.bills.catalog import store_billers
from wafira.bills.models import Biller
from wafira.database import db


@pytest.fixture(autouse=True)
def biller_ids(app):
    with app.app_context():
        seed_catalog()
        db.session.commit()
        return {biller.code: str(biller.id) for biller in db.session.scalars(sa.select(Biller))}


@pytest.fixture
def customer(create_customer):
    return create_customer(balance=OPENING_BALANCE)


@pytest.fixture
def inquire(customer, biller_ids):
    def send_inquiry(code=SCHOOL_CODE, number=STUDENT_NUMBER, payer=customer):
        return payer.post("/bills/inquiry", billerId=biller_ids[code], customerNumber=number).json

    return send_inquiry


@pytest.fixture
def request_quote(customer):
    """Each item is an id, or an id with an amount."""

    def send_request(inquiry, *items, payer=customer):
        selections = [
            {"id": item} if isinstance(item, str) else {"id": item[0], "amount": item[1]}
            for item in items
        ]
        return payer.post("/bills/quotes", inquiryId=inquiry["id"], items=selections).json

    return send_request


@pytest.fixture
def pay_items(customer, request_quote):
    return lambda inquiry, *items: customer.pay_quote(request_quote(inquiry, *items)).json


@pytest.fixture
def student_account(running_simulator, simulator):
    """The sample student's account at the simulated biller."""
    with running_simulator.app.app_context():
        return simulator.get_state(BillerBook).accounts[SCHOOL_CODE, STUDENT_NUMBER]


@pytest.fixture
def disable_school(app, biller_ids):
    def disable():
        with app.app_context():
            biller = db.session.get_one(Biller, biller_ids[SCHOOL_CODE])
            biller.is_enabled = False
            store_billers([biller])
            db.session.commit()

    return disable
