"""Instalment financing and pawns, with the reviewer's decisions in the console."""

import sqlalchemy as sa

from tests.financing.helpers import give_plan
from tests.support.console import StaffClient
from tests.support.documents import create_image, upload_document
from wafira.database import db
from wafira.financing.models import Dealer

INCOME_DOCUMENT = create_image(size=(640, 400))
MONTHLY_INCOME = 60_000_000


def post_as_reviewer(simulation, path, **fields):
    reviewer = StaffClient(simulation.app, "reviewer")
    data = {"csrf_token": reviewer.fetch_csrf_token(), **fields}
    for _ in range(simulation.random.randint(1, 2)):
        assert reviewer.client.post(f"/console/{path}", data=data).status_code < 500, path


def apply_for_financing(simulation, customer, **order):
    """Submit `order`; it is then rejected, cancelled, left to expire or accepted."""
    simulation.run_jobs("refresh_gold_price")
    document_id = None
    if "monthlyIncome" in order:
        document_id = simulation.read_response(upload_document(customer, content=INCOME_DOCUMENT))[
            "id"
        ]
    application_id = simulation.post(
        customer, "/financing/applications", order=order, incomeDocumentId=document_id
    )["id"]
    outcome = simulation.choose_item(["reject", "cancel", "expire", *["accept"] * 9])
    if outcome == "reject":
        post_as_reviewer(
            simulation, f"financing/{application_id}", reason="The document is not readable."
        )
        return
    post_as_reviewer(simulation, f"financing/{application_id}/approve")
    if outcome == "cancel":
        simulation.post(customer, f"/financing/applications/{application_id}/cancellation")
    elif outcome == "accept":
        simulation.pay(customer, "/financing/acceptances/quotes", applicationId=application_id)


def apply_for_instalments(simulation, customer):
    with simulation.app.app_context():
        dealer_id = db.session.scalar(sa.select(Dealer.id).order_by(Dealer.name).limit(1))
    amount = simulation.choose_amount(8_000_000, 30_000_000)
    income = {"monthlyIncome": MONTHLY_INCOME}
    order = simulation.choose_item(
        [
            {"product": "gold_instalment", "grams": simulation.choose_item(["2", "5", "10"])},
            {"product": "multipurpose", "purpose": "education", "amount": amount, **income},
            {
                "product": "vehicle",
                "vehicleType": "motorcycle",
                "price": amount,
                "dealerId": str(dealer_id),
                **income,
            },
        ]
    )
    apply_for_financing(simulation, customer, **order, tenorMonths=12)


def apply_for_pawn(simulation, customer):
    grams = str(simulation.random.randint(1, 5))
    simulation.run_jobs("refresh_gold_price")
    simulation.pay(customer, "/gold/quotes", side="buy", grams=grams)
    apply_for_financing(simulation, customer, product="gold_pawn", grams=grams)


def find_financing(simulation, kind, is_match=lambda _: True):
    return simulation.find_record(
        "/financing/financings",
        lambda item: (
            item["kind"] == kind and item["status"] in {"active", "shortfall"} and is_match(item)
        ),
    )


def pawn_gold_plan(simulation, customer):
    """A plan can be pawned from 48 of 60 instalments, which is longer than a run lasts."""
    plan_id = give_plan(customer, paid_count=simulation.choose_item([47, 48, 58]))
    apply_for_financing(simulation, customer, product="gold_pawn", planId=plan_id)


def service_contract(simulation, _customer):
    customer, contract = find_financing(simulation, "instalment")
    action = simulation.choose_item(["pay", "pay", "automate", "settle"])
    if action == "pay":
        simulation.pay(
            customer,
            "/financing/instalments/quotes",
            contractId=contract["id"],
            number=contract["paidCount"] + 1,
        )
    elif action == "automate":
        path = f"/financing/contracts/{contract['id']}/automatic-debit"
        simulation.put(customer, path, accountId=str(customer.account_id), pin=customer.pin)
    else:
        simulation.pay(customer, "/financing/settlements/quotes", contractId=contract["id"])


def repay_pawn(simulation, _customer):
    customer, pawn = find_financing(simulation, "pawn")
    amount = None if simulation.has_chance(0.3) else simulation.choose_amount(50_000, 1_000_000)
    simulation.pay(customer, "/financing/pawn-repayments/quotes", pawnId=pawn["id"], amount=amount)


def resolve_overdue_pawn(simulation, _customer):
    customer, pawn = find_financing(simulation, "pawn", lambda item: item["overdueDayCount"])
    simulation.run_jobs("refresh_gold_price")
    if simulation.has_chance(0.35):
        simulation.pay(customer, "/financing/pawn-renewals/quotes", pawnId=pawn["id"])
    else:
        post_as_reviewer(simulation, f"pawns/{pawn['id']}/sale")


OPERATIONS = [
    apply_for_instalments,
    apply_for_pawn,
    pawn_gold_plan,
    service_contract,
    repay_pawn,
    resolve_overdue_pawn,
]
