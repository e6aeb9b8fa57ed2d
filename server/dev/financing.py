"""Sample contracts and dealers, for the seed, the `/dev` routes, tests and benchmarks."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from dateutil.relativedelta import relativedelta

from dev.customers import create_sample_customer
from wafira.clock import get_business_date, get_day_start
from wafira.database import db
from wafira.financing.applications.instalment_pricing import price_instalment_order
from wafira.financing.applications.service import store_terms
from wafira.financing.contracts.service import get_next_instalment, open_contract, pay_instalment
from wafira.financing.models import (
    Dealer,
    FinancingApplication,
    FinancingApplicationEvent,
    FinancingProduct,
    InstalmentContract,
)
from wafira.financing.models import FinancingApplicationStatus as Status
from wafira.financing.schedule import calculate_due_date
from wafira.financing.terms import GoldInstalmentOrder, InstalmentOrder

PAST_BUY_PER_GRAM = 1_250_000


def create_sample_dealer(name: str = "Auto Nusantara", city: str = "Jakarta Selatan") -> Dealer:
    holder = create_sample_customer(full_name=f"PT {name}", pin=None, email=None)
    dealer = Dealer(
        name=name,
        city=city,
        account_number=holder.account_number,
        account_holder_name=holder.full_name,
        account_id=holder.account_id,
    )
    db.session.add(dealer)
    db.session.flush()
    return dealer


def create_sample_contract(
    customer_id: UUID,
    order: InstalmentOrder,
    start_date: date,
    paid_count: int,
    buy_per_gram: int = PAST_BUY_PER_GRAM,
) -> InstalmentContract:
    """Create a contract signed on `start_date`. Its past payments are not in the ledger."""
    price_per_gram = buy_per_gram if isinstance(order, GoldInstalmentOrder) else None
    terms = price_instalment_order(customer_id, order, price_per_gram=price_per_gram)
    terms.start_date = start_date
    terms.first_due_date = calculate_due_date(start_date, 1)
    terms.last_due_date = calculate_due_date(start_date, terms.tenor_months)
    signed_at = get_day_start(start_date) + relativedelta(hours=10)
    application = FinancingApplication(
        created_at=signed_at,
        customer_id=customer_id,
        product=FinancingProduct(order.product),
        status=Status.DISBURSED,
        order=order.model_dump(mode="json"),
        events=[
            FinancingApplicationEvent(status=status, created_at=signed_at)
            for status in (Status.SUBMITTED, Status.REVIEWING, Status.APPROVED, Status.DISBURSED)
        ],
    )
    store_terms(application, terms)
    db.session.add(application)
    db.session.flush()
    contract = open_contract(application, terms)
    for _ in range(paid_count):
        pay_instalment(contract, get_next_instalment(contract), None)
    return contract


def create_sample_plan(
    customer_id: UUID, paid_count: int, overdue_count: int = 0, grams: Decimal = Decimal(10)
) -> InstalmentContract:
    """Create a 60-month gold plan whose latest due date was about ten days ago."""
    start_date = get_business_date() - relativedelta(months=paid_count + overdue_count, days=10)
    order = GoldInstalmentOrder(product="gold_instalment", grams=grams, tenor_months=60)
    return create_sample_contract(customer_id, order, start_date, paid_count)
