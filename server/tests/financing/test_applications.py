from decimal import Decimal
from uuid import uuid4

import pytest

from tests.financing.helpers import (
    GOLD_INSTALMENT_ORDER,
    MULTIPURPOSE_ORDER,
    PAWN_ORDER,
    create_vehicle_order,
    get_application,
    get_contract,
    get_grams,
    give_plan,
    list_notification_texts,
    pawn_ten_grams,
    quote_acceptance,
    save_settings,
    sign_contract,
    simulate_order,
    submit_and_approve,
    submit_order,
)
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.console import StaffClient, list_audit_events
from tests.support.documents import upload_document
from tests.support.gold import give_gold, set_gold_price
from wafira.database import db
from wafira.financing.models import Dealer
from wafira.financing.settings import MultipurposeSettings


def test_simulation_shows_the_schedule_and_the_margin(customer):
    simulation = simulate_order(customer, GOLD_INSTALMENT_ORDER).json

    assert (simulation["terms"]["downPayment"], simulation["terms"]["margin"]) == (
        4_200_000,
        1_512_000,
    )
    assert [item["amount"] for item in simulation["schedule"]] == [1_526_000] * 12


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"downPayment": 4_199_999}, "DOWN_PAYMENT_TOO_LOW"),
        ({"downPayment": 21_000_000}, "FINANCED_AMOUNT_TOO_LOW"),
        ({"grams": "100"}, "FINANCING_CAP_EXCEEDED"),
        ({"tenorMonths": 11}, "INVALID_REQUEST"),
        ({"tenorMonths": 61}, "INVALID_REQUEST"),
        ({"grams": "0.00001"}, "INVALID_REQUEST"),
        ({"product": "mortgage"}, "INVALID_REQUEST"),
    ],
)
def test_order_outside_the_rules_is_refused(customer, changes, expected_code):
    assert submit_order(customer, GOLD_INSTALMENT_ORDER, **changes).json["code"] == expected_code


@pytest.mark.parametrize(("income", "is_within_limit"), [(2_750_000, True), (2_749_999, False)])
def test_simulation_applies_the_income_rule(customer, income, is_within_limit):
    income_check = simulate_order(customer, MULTIPURPOSE_ORDER, monthlyIncome=income).json[
        "incomeCheck"
    ]

    assert income_check["isWithinLimit"] is is_within_limit


def test_existing_instalments_count_towards_the_income_rule(customer):
    sign_contract(customer, GOLD_INSTALMENT_ORDER)

    refusal = submit_order(customer, MULTIPURPOSE_ORDER, monthlyIncome=5_000_000).json

    assert (refusal["code"], refusal["details"]) == ("INCOME_LIMIT_EXCEEDED", {"maximum": 474_000})


def test_acceptance_checks_the_income_rule_again(customer):
    application_id = submit_and_approve(customer, MULTIPURPOSE_ORDER, monthlyIncome=5_000_000)
    quote = quote_acceptance(customer, application_id)
    sign_contract(customer, GOLD_INSTALMENT_ORDER)

    assert customer.pay_quote(quote).json["code"] == "INCOME_LIMIT_EXCEEDED"


def test_income_document_is_required(customer):
    assert customer.post("/financing/applications", order=MULTIPURPOSE_ORDER).status_code == 400


def test_another_customers_income_document_is_not_found(customer, create_customer):
    document_id = upload_document(create_customer()).json["id"]

    response = customer.post(
        "/financing/applications", order=MULTIPURPOSE_ORDER, incomeDocumentId=document_id
    )

    assert response.status_code == 404


def test_every_status_is_on_the_timeline_and_notified(app, customer):
    application_id = submit_order(customer, MULTIPURPOSE_ORDER).json["id"]
    reviewer = StaffClient(app, "reviewer")
    reviewer.post(f"/console/financing/{application_id}/start")
    reviewer.post(f"/console/financing/{application_id}/approve")
    customer.pay_quote(quote_acceptance(customer, application_id))

    statuses = [event["status"] for event in get_application(customer, application_id)["events"]]
    assert statuses == ["submitted", "reviewing", "approved", "disbursed"]
    assert len(list_notification_texts(customer)) == 4


def test_rejected_application_shows_its_reason_and_can_be_resubmitted(app, customer):
    application_id = submit_order(customer, GOLD_INSTALMENT_ORDER).json["id"]
    StaffClient(app, "reviewer").post(f"/console/financing/{application_id}", reason="Too soon")

    application = get_application(customer, application_id)

    assert (application["status"], application["reason"]) == ("rejected", "Too soon")
    assert submit_order(customer, application["order"]).json["status"] == "submitted"


def test_unapproved_application_cannot_be_accepted(customer):
    application_id = submit_order(customer, MULTIPURPOSE_ORDER).json["id"]

    response = customer.post("/financing/acceptances/quotes", applicationId=application_id)

    assert response.json["code"] == "APPLICATION_STATUS_CHANGED"


def test_approval_cannot_be_accepted_after_seven_days(customer, clock):
    application_id = submit_and_approve(customer, MULTIPURPOSE_ORDER)
    clock.advance(days=7, seconds=-1)
    quote = quote_acceptance(customer, application_id)
    clock.advance(seconds=1)

    assert customer.pay_quote(quote).json["code"] == "APPLICATION_STATUS_CHANGED"


@pytest.mark.parametrize("ending", ["rejected", "cancelled", "expired"])
def test_reserved_grams_are_released(app, customer, clock, run_jobs, ending):
    give_gold(customer, 12)
    application_id = submit_order(customer, PAWN_ORDER).json["id"]
    assert get_grams(customer) == (2, 10, 0)

    if ending == "rejected":
        StaffClient(app).post(f"/console/financing/{application_id}", reason="No")
    elif ending == "cancelled":
        customer.post(f"/financing/applications/{application_id}/cancellation")
    else:
        StaffClient(app).post(f"/console/financing/{application_id}/approve")
        clock.advance(days=7)
        run_jobs("expire_financing_approvals")

    assert get_application(customer, application_id)["status"] == ending
    assert get_grams(customer) == (12, 0, 0)


def test_disbursed_application_cannot_be_cancelled(customer):
    application_id = sign_contract(customer, MULTIPURPOSE_ORDER)

    assert (
        customer.post(f"/financing/applications/{application_id}/cancellation").status_code == 409
    )


def test_two_approvals_approve_once(app, customer):
    path = f"/console/financing/{submit_order(customer, MULTIPURPOSE_ORDER).json['id']}/approve"
    reviewers = [StaffClient(app, "reviewer") for _ in range(2)]

    run_concurrently([lambda reviewer=reviewer: reviewer.post(path) for reviewer in reviewers])

    assert len(list_audit_events(app, "financing.approved")) == 1


def test_two_acceptances_disburse_once(customer):
    application_id = submit_and_approve(customer, MULTIPURPOSE_ORDER)
    quotes = [quote_acceptance(customer, application_id) for _ in range(2)]

    responses = run_concurrently(
        [lambda quote=quote: customer.pay_quote(quote) for quote in quotes]
    )

    assert count_outcomes(responses) == {"OK": 1, "APPLICATION_STATUS_CHANGED": 1}
    assert customer.get_balance() == 62_000_000


def test_acceptance_reprices_gold_and_raises_the_down_payment_to_the_minimum(app, customer):
    application_id = submit_and_approve(customer, GOLD_INSTALMENT_ORDER, downPayment=4_200_000)
    set_gold_price(app, 2_100_000)

    quote = quote_acceptance(customer, application_id)

    assert (quote["total"], quote["details"]["isDownPaymentRaised"]) == (4_410_000, True)


def test_acceptance_without_the_down_payment_signs_nothing(customer, create_customer):
    applicant = create_customer(balance=4_199_999)
    application_id = submit_and_approve(applicant, GOLD_INSTALMENT_ORDER)

    assert (
        applicant.pay_quote(quote_acceptance(applicant, application_id)).json["code"]
        == "INSUFFICIENT_FUNDS"
    )
    assert get_application(applicant, application_id)["status"] == "approved"


def test_margin_change_leaves_a_signed_contract_alone(app, customer):
    contract_id = sign_contract(customer, MULTIPURPOSE_ORDER)
    expected_contract = get_contract(customer, contract_id)

    save_settings(app, MultipurposeSettings(annual_margin_rate=Decimal("0.2")))

    assert simulate_order(customer, MULTIPURPOSE_ORDER).json["terms"]["margin"] == 2_400_000
    assert get_contract(customer, contract_id) == expected_contract


def test_margin_change_expires_an_unsigned_quote(app, customer):
    quote = quote_acceptance(customer, submit_and_approve(customer, MULTIPURPOSE_ORDER))
    save_settings(app, MultipurposeSettings(annual_margin_rate=Decimal("0.2")))

    assert customer.pay_quote(quote).json["code"] == "QUOTE_EXPIRED"


def test_vehicle_financing_pays_the_dealer_and_not_the_customer(app, customer):
    order = create_vehicle_order(app)

    sign_contract(customer, order)

    assert customer.get_balance() == 44_000_000
    with app.app_context():
        assert db.session.get(Dealer, order["dealerId"]).account.balance == 30_000_000


def test_unknown_dealer_is_refused(app, customer):
    response = submit_order(customer, create_vehicle_order(app), dealerId=str(uuid4()))

    assert response.json["code"] == "DEALER_UNAVAILABLE"


def test_financings_are_listed_as_active_or_closed(customer):
    closed_id, active_id = give_plan(customer, 60), give_plan(customer, 10)
    pawn_id = pawn_ten_grams(customer)

    def list_ids(**query):
        return [item["id"] for item in customer.get("/financing/financings", **query).json["items"]]

    assert (list_ids(), list_ids(isClosed=True)) == ([pawn_id, active_id], [closed_id])


def test_another_customers_records_are_not_found(customer, create_customer):
    pawn_id, plan_id, stranger = (
        pawn_ten_grams(customer),
        give_plan(customer, 48),
        create_customer(),
    )

    responses = [
        stranger.get(f"/financing/applications/{pawn_id}"),
        stranger.get(f"/financing/pawns/{pawn_id}"),
        stranger.get(f"/financing/contracts/{plan_id}"),
        stranger.post(f"/financing/applications/{pawn_id}/cancellation"),
        stranger.post("/financing/acceptances/quotes", applicationId=pawn_id),
        stranger.post("/financing/pawn-repayments/quotes", pawnId=pawn_id),
        stranger.post("/financing/pawn-renewals/quotes", pawnId=pawn_id),
        stranger.post("/financing/settlements/quotes", contractId=plan_id),
        stranger.post("/financing/instalments/quotes", contractId=plan_id, number=49),
        stranger.delete(f"/financing/contracts/{plan_id}/automatic-debit"),
        submit_order(stranger, {"product": "gold_pawn", "planId": plan_id}),
    ]

    assert count_outcomes(responses) == {"NOT_FOUND": len(responses)}
