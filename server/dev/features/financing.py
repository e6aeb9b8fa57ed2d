from datetime import timedelta
from decimal import Decimal

import sqlalchemy as sa
from dateutil.relativedelta import relativedelta
from flask import Blueprint, request

from dev.customers import SampleCustomer
from dev.feature import DevFeature, PanelAction
from dev.financing import create_sample_contract, create_sample_dealer, create_sample_plan
from dev.payments import pay_sample_quote, rewind_clock
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.clock import get_business_date
from wafira.database import JsonObject, db
from wafira.financing.applications.acceptance import quote_acceptance
from wafira.financing.applications.schemas import FinancingApplicationRequest
from wafira.financing.applications.service import (
    approve_application,
    reject_application,
    submit_application,
)
from wafira.financing.models import UNDECIDED_STATUSES, FinancingApplication
from wafira.financing.terms import FinancingPurpose, GoldPawnOrder, MultipurposeOrder
from wafira.gold.holdings import add_gold

DEALERS = [
    ("Auto Nusantara", "Jakarta Selatan"),
    ("Berkah Motor", "Bandung"),
    ("Mobilindo Sejahtera", "Surabaya"),
]
SAMPLE_REJECTION_REASON = "The income document is not readable. Please send a clearer one."

blueprint = Blueprint("dev_financing", __name__)


def seed_catalog() -> None:
    for name, city in DEALERS:
        create_sample_dealer(name, city)


def seed_pawn(customer: SampleCustomer) -> None:
    grams = Decimal(3)
    add_gold(customer.customer_id, grams, 5_400_000)
    order = GoldPawnOrder(product="gold_pawn", grams=grams, loan_amount=4_000_000)
    application = submit_application(customer.customer_id, FinancingApplicationRequest(order=order))
    approve_application(application.id)
    pay_sample_quote(customer, quote_acceptance(customer.customer_id, application.id))


def seed_history(customer: SampleCustomer) -> None:
    create_sample_plan(customer.customer_id, paid_count=48)
    order = MultipurposeOrder(
        product="multipurpose",
        purpose=FinancingPurpose.RENOVATION,
        amount=24_000_000,
        tenor_months=24,
    )
    start_date = get_business_date() - relativedelta(months=7, days=18)
    create_sample_contract(customer.customer_id, order, start_date, paid_count=7)
    with rewind_clock(timedelta(days=38)):
        seed_pawn(customer)


@blueprint.post("/financing/plans")
def give_gold_plan() -> JsonObject:
    """Give the signed-in customer a 10 g plan with `paidCount` of 60 instalments paid."""
    authenticate_customer()
    plan = create_sample_plan(
        get_customer_id(), int(request.args["paidCount"]), int(request.args.get("overdueCount", 0))
    )
    db.session.commit()
    return {"id": str(plan.id)}


@blueprint.post("/financing/<any(approve, reject):decision>")
def decide_applications(decision: str) -> JsonObject:
    """Decide the signed-in customer's undecided applications, as a reviewer would."""
    authenticate_customer()
    statement = sa.select(FinancingApplication.id).where(
        FinancingApplication.customer_id == get_customer_id(),
        FinancingApplication.status.in_(UNDECIDED_STATUSES),
    )
    for application_id in db.session.scalars(statement).all():
        if decision == "approve":
            approve_application(application_id)
        else:
            reject_application(application_id, SAMPLE_REJECTION_REASON)
    db.session.commit()
    return {}


DEV_FEATURE = DevFeature(
    seed_catalog=seed_catalog,
    seed_history=seed_history,
    blueprint=blueprint,
    actions=[
        PanelAction("Gold plan, 42 of 60 paid", "/dev/financing/plans?paidCount=42"),
        PanelAction("Gold plan, 48 of 60 paid", "/dev/financing/plans?paidCount=48"),
        PanelAction("Approve my financing applications", "/dev/financing/approve"),
        PanelAction("Reject my financing applications", "/dev/financing/reject"),
    ],
)
