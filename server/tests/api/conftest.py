import pytest

from dev.bill_samples import SCHOOL_CODE, STUDENT_NUMBER
from dev.seed import seed_catalog
from tests.financing import helpers as financing
from tests.support.documents import upload_document
from tests.support.gold import set_gold_price
from tests.support.qr import quote_qr_payment
from tests.support.transfers import OTHER_BANK_ACCOUNT


@pytest.fixture
def owner(app, clock, create_customer):
    with app.app_context():
        seed_catalog()
    clock.advance(seconds=1)
    set_gold_price(app)
    return create_customer(balance=200_000_000)


@pytest.fixture
def catalog_ids(owner):
    """The id of one record of each kind that all customers share."""

    def list_items(path, **query):
        return owner.get(path, **query).json["items"]

    return {
        "billerId": list_items("/bills/billers", category="education", search=SCHOOL_CODE)[0][
            "biller"
        ]["id"],
        "seriesId": next(
            item["id"] for item in list_items("/bonds/series") if item["status"] == "open"
        ),
        "fundId": list_items("/funds")[0]["id"],
        "campaignId": list_items("/giving/campaigns")[0]["id"],
        "institutionId": list_items("/giving/institutions")[0]["id"],
    }


@pytest.fixture
def owned_ids(owner, catalog_ids):
    """The id of one record of each kind that belongs to `owner`."""

    def get_first_id(path):
        return owner.get(path).json["items"][0]["id"]

    bill_number = {"billerId": catalog_ids["billerId"], "customerNumber": STUDENT_NUMBER}
    payment_id = owner.pay_quote(quote_qr_payment(owner)).json["id"]
    owner.pay_order("/bonds/quotes", seriesId=catalog_ids["seriesId"], units=1)
    owner.pay_order("/deposits/quotes", amount=10_000_000, tenorMonths=3, rollover=False)
    owner.put("/funds/risk-profile", answers=[2] * 4)
    case = owner.post(
        "/support/cases", transactionId=payment_id, reason="other", message="Please check this"
    )
    return {
        "accountId": str(owner.account_id),
        "transactionId": payment_id,
        "quoteId": quote_qr_payment(owner)["id"],
        "beneficiaryId": owner.post("/beneficiaries", **OTHER_BANK_ACCOUNT).json["id"],
        "inquiryId": owner.post("/bills/inquiry", **bill_number).json["id"],
        "savedNumberId": owner.put("/bills/saved-numbers", **bill_number, nickname="Aisyah").json[
            "id"
        ],
        "orderId": get_first_id("/bonds/orders"),
        "depositId": get_first_id("/deposits"),
        "pawnId": financing.pawn_ten_grams(owner),
        "contractId": financing.give_plan(owner, paid_count=48),
        "applicationId": financing.submit_and_approve(owner, financing.MULTIPURPOSE_ORDER),
        "incomeDocumentId": upload_document(owner).json["id"],
        "caseId": case.json["id"],
        "notificationId": get_first_id("/notifications"),
    }
