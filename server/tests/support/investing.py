from datetime import date, datetime
from decimal import Decimal

from tests.support.concurrency import run_concurrently
from wafira.auth.sessions import start_session
from wafira.bonds.models import BondSeries
from wafira.clock import WIB
from wafira.database import db
from wafira.deposits.models import PoolIncome
from wafira.funds.models import Fund, FundNav, FundType


def store_row(app, row):
    with app.app_context():
        db.session.add(row)
        db.session.commit()
    return row


def set_time(clock, customer, wib_time):
    """Set the clock to an ISO time in WIB, and replace the session, which may have expired."""
    clock.now = datetime.fromisoformat(wib_time).replace(tzinfo=WIB)
    with customer.app.app_context():
        customer.access_token = start_session(customer.customer_id, "Test phone")
        db.session.commit()


def list_payments_of_kind(customer, kind):
    return [item for item in customer.list_payments() if item["details"]["kind"] == kind]


def run_on_two_workers(run_jobs, *names):
    """Run the jobs on two threads at once, and then once more."""
    run_concurrently([lambda: run_jobs(*names)] * 2)
    run_jobs(*names)


def create_series(app, **fields):
    defaults = {
        "code": "SR026",
        "name": "Sukuk Ritel SR026",
        "coupon_rate": Decimal("0.063"),
        "tenor_months": 3,
        "unit": 1_000_000,
        "min_units": 1,
        "max_units": 10,
        "offer_start": date(2027, 1, 5),
        "offer_end": date(2027, 1, 20),
    }
    return store_row(app, BondSeries(**(defaults | fields)))


def enter_pool_income(app, month, income_per_thousand="11.57"):
    return store_row(
        app,
        PoolIncome(
            month=date.fromisoformat(f"{month}-01"),
            income_per_thousand=Decimal(income_per_thousand),
        ),
    )


def publish_nav(app, fund, day, nav):
    store_row(app, FundNav(fund_id=fund.id, nav_date=date.fromisoformat(day), nav=Decimal(nav)))


def create_fund(app, **fields):
    """Create an equity fund whose NAV was 1,000 on the day before the test clock's start."""
    defaults = {
        "code": "EQ1",
        "name": "Saham Amanah",
        "manager": "Nusa Asset",
        "type": FundType.EQUITY,
        "min_purchase": 100_000,
    }
    fund = store_row(app, Fund(**(defaults | fields)))
    publish_nav(app, fund, "2027-01-11", 1_000)
    return fund
