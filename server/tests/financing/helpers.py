from dev.financing import create_sample_dealer, create_sample_plan
from tests.support.console import StaffClient
from tests.support.documents import upload_document
from tests.support.gold import give_gold, set_gold_price
from wafira.database import db
from wafira.financing.applications.service import approve_application
from wafira.gold.holdings import get_gold_holding

GOLD_INSTALMENT_ORDER = {"product": "gold_instalment", "grams": "10", "tenorMonths": 12}
MULTIPURPOSE_ORDER = {
    "product": "multipurpose",
    "purpose": "education",
    "amount": 12_000_000,
    "tenorMonths": 12,
    "monthlyIncome": 10_000_000,
}
PAWN_ORDER = {"product": "gold_pawn", "grams": "10"}


def simulate_order(customer, order, **changes):
    return customer.post("/financing/simulations", order=order | changes)


def submit_order(customer, order, **changes):
    document_id = upload_document(customer).json["id"] if "monthlyIncome" in order else None
    return customer.post(
        "/financing/applications", order=order | changes, incomeDocumentId=document_id
    )


def submit_and_approve(customer, order, **changes):
    response = submit_order(customer, order, **changes)
    assert response.status_code == 200, response.json
    with customer.app.app_context():
        approve_application(response.json["id"])
        db.session.commit()
    return response.json["id"]


def quote_acceptance(customer, application_id):
    return customer.create_quote("/financing/acceptances/quotes", applicationId=application_id)


def sign_contract(customer, order, **changes):
    application_id = submit_and_approve(customer, order, **changes)
    customer.pay_order("/financing/acceptances/quotes", applicationId=application_id)
    return application_id


def pawn_ten_grams(customer, **changes):
    give_gold(customer, 10)
    return sign_contract(customer, PAWN_ORDER, **changes)


def give_plan(customer, paid_count, overdue_count=0):
    with customer.app.app_context():
        plan = create_sample_plan(customer.customer_id, paid_count, overdue_count)
        db.session.commit()
        return str(plan.id)


def create_vehicle_order(app):
    with app.app_context():
        dealer = create_sample_dealer()
        db.session.commit()
    return {
        "product": "vehicle",
        "vehicleType": "motorcycle",
        "price": 30_000_000,
        "tenorMonths": 24,
        "monthlyIncome": 10_000_000,
        "dealerId": str(dealer.id),
    }


def get_application(customer, application_id):
    return customer.get(f"/financing/applications/{application_id}").json


def get_contract(customer, contract_id):
    return customer.get(f"/financing/contracts/{contract_id}").json


def get_pawn(customer, pawn_id):
    return customer.get(f"/financing/pawns/{pawn_id}").json


def get_debt(customer, pawn_id):
    pawn = get_pawn(customer, pawn_id)
    assert sum(line["amount"] for line in pawn["statement"]) == pawn["summary"]["debt"]["total"]
    return pawn["summary"]["debt"]


def get_grams(customer):
    """Return the free, reserved and pledged grams."""
    with customer.app.app_context():
        holding = get_gold_holding(customer.customer_id)
        return holding.free_grams, holding.reserved_grams, holding.pledged_grams


def list_notification_texts(customer):
    return [item["body"]["en"] for item in customer.get("/notifications", limit=100).json["items"]]


def save_settings(app, settings):
    with app.app_context():
        settings.save_as_current()
        db.session.commit()


def order_sale(app, pawn_id, sell_per_gram=2_000_000):
    set_gold_price(app, sell_per_gram)
    return StaffClient(app, "reviewer").post(f"/console/pawns/{pawn_id}/sale")
