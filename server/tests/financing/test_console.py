from datetime import timedelta

import pytest

from tests.financing.helpers import (
    MULTIPURPOSE_ORDER,
    create_vehicle_order,
    get_application,
    give_plan,
    pawn_ten_grams,
    submit_order,
)
from tests.support.console import StaffClient
from wafira.database import db
from wafira.financing.models import Pawn


def test_review_shows_the_income_document_and_obligations(app, customer):
    give_plan(customer, 48)
    application_id = submit_order(customer, create_vehicle_order(app)).json["id"]

    page = StaffClient(app, "reviewer").get(f"/console/financing/{application_id}").text

    for expected_text in ("Income document", "Rp10.000.000", "Rp241.666", "Auto Nusantara"):
        assert expected_text in page


def test_review_shows_the_pledged_plan(app, customer):
    order = {"product": "gold_pawn", "planId": give_plan(customer, 48)}

    page = StaffClient(app, "reviewer").get(
        f"/console/financing/{submit_order(customer, order).json['id']}"
    )

    assert "48 of 60" in page.text


def test_rejection_needs_a_reason(app, customer):
    application_id = submit_order(customer, MULTIPURPOSE_ORDER).json["id"]

    StaffClient(app, "reviewer").post(f"/console/financing/{application_id}", reason=" ")

    assert get_application(customer, application_id)["status"] == "submitted"


def test_cancelled_application_leaves_the_queue(app, customer):
    application_id = submit_order(customer, MULTIPURPOSE_ORDER).json["id"]
    reviewer = StaffClient(app, "reviewer")
    assert application_id in reviewer.get("/console/").text

    customer.post(f"/financing/applications/{application_id}/cancellation")

    assert application_id not in reviewer.get("/console/").text


@pytest.mark.parametrize(("day_count", "is_listed"), [(120, False), (121, True)])
def test_pawn_is_listed_once_overdue(app, customer, advance_days, day_count, is_listed):
    pawn_id = pawn_ten_grams(customer)
    advance_days(day_count)

    assert (pawn_id in StaffClient(app, "reviewer").get("/console/pawns").text) is is_listed


def test_overdue_pawns_are_paged_by_due_date(app, customer, advance_days):
    first_id, second_id = pawn_ten_grams(customer), pawn_ten_grams(customer)
    with app.app_context():
        db.session.get_one(Pawn, first_id).due_date += timedelta(days=1)
        db.session.commit()
    advance_days(122)

    page = StaffClient(app, "reviewer").get(f"/console/pawns?cursor={second_id}").text

    assert first_id in page
    assert f"/pawns/{second_id}" not in page


@pytest.mark.parametrize(
    ("holder_name", "is_saved"), [("pt. berkah  motor", True), ("PT Lain", False)]
)
def test_dealer_is_saved_only_with_the_account_holders_name(
    app, customer, create_customer, holder_name, is_saved
):
    account_number = create_customer(full_name="PT Berkah Motor", pin=None).account_number

    StaffClient(app).post(
        "/console/dealers/new",
        name="Berkah Motor",
        city="Bandung",
        is_active="y",
        account_number=f"{account_number[:3]} {account_number[3:]}",
        account_holder_name=holder_name,
    )

    assert bool(customer.get("/financing/catalog").json["dealers"]) is is_saved
