from decimal import Decimal

import pytest

from dev.financing import create_sample_contract
from tests.financing.helpers import (
    MULTIPURPOSE_ORDER,
    PAWN_ORDER,
    get_application,
    get_contract,
    get_debt,
    get_grams,
    get_pawn,
    give_plan,
    pawn_ten_grams,
    quote_acceptance,
    save_settings,
    sign_contract,
    simulate_order,
    submit_and_approve,
    submit_order,
)
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.gold import give_gold, set_gold_price
from wafira.clock import get_business_date
from wafira.database import db
from wafira.financing.settings import PawnSettings
from wafira.financing.terms import GoldInstalmentOrder


def create_plan_order(plan_id):
    return {"product": "gold_pawn", "planId": plan_id}


def test_pawn_of_ten_grams_pays_out_and_pledges(customer):
    terms = get_pawn(customer, pawn_ten_grams(customer))["terms"]

    assert (terms["loan"], terms["redemptionAtDueDate"], terms["dueDate"]) == (
        17_000_000,
        17_960_000,
        "2027-05-12",
    )
    assert customer.get_balance() == 50_000_000 + 16_975_000
    assert get_grams(customer) == (0, 0, 10)


def test_pawn_of_a_plan_with_three_million_to_settle(app, customer):
    order = GoldInstalmentOrder(product="gold_instalment", grams=10, tenor_months=60)
    with app.app_context():
        start_date = get_business_date().replace(year=2023)
        plan_id = str(
            create_sample_contract(
                customer.customer_id, order, start_date, 48, buy_per_gram=1_875_000
            ).id
        )
        db.session.commit()

    terms = get_pawn(customer, sign_contract(customer, create_plan_order(plan_id)))["terms"]

    assert (terms["planSettlement"], terms["netCash"]) == (3_000_000, 13_975_000)
    assert [payment["total"] for payment in customer.list_payments()] == [13_975_000]
    assert get_contract(customer, plan_id)["summary"]["status"] == "pawned"
    assert get_grams(customer) == (0, 0, 10)


@pytest.mark.parametrize("loan_amount", [500_000, 8_000_000, 17_000_000])
def test_storage_fee_is_the_same_whatever_is_borrowed(customer, loan_amount):
    pawn_id = pawn_ten_grams(customer, loanAmount=loan_amount)

    assert get_debt(customer, pawn_id) == {
        "principal": loan_amount,
        "storageFee": 120_000,
        "total": loan_amount + 120_000,
    }


def test_storage_fee_on_both_sides_of_each_boundary(customer, advance_days):
    pawn_id = pawn_ten_grams(customer)
    advance_days(1)

    for period_count in range(1, 10):
        advance_days(14)
        assert get_debt(customer, pawn_id)["storageFee"] == period_count * 120_000
        advance_days(1)
        assert get_debt(customer, pawn_id)["storageFee"] == (period_count + 1) * 120_000


def test_fee_change_leaves_a_signed_pawn_alone(app, customer, advance_days):
    pawn_id = pawn_ten_grams(customer)
    save_settings(app, PawnSettings(storage_fee_rate=Decimal("0.01")))
    advance_days(16)

    assert get_debt(customer, pawn_id)["storageFee"] == 240_000


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"loanAmount": 17_000_001}, "AMOUNT_ABOVE_MAXIMUM"),
        ({"loanAmount": 499_999}, "AMOUNT_BELOW_MINIMUM"),
        ({"grams": "0.1"}, "PAWN_LOAN_TOO_LOW"),
        ({"grams": "10.0001"}, "INSUFFICIENT_GOLD"),
        ({"grams": None}, "INVALID_REQUEST"),
    ],
)
def test_pawn_outside_the_rules_is_refused(customer, changes, expected_code):
    give_gold(customer, 10)

    assert submit_order(customer, PAWN_ORDER, **changes).json["code"] == expected_code


def test_loan_must_leave_cash_after_settling_the_plan(customer):
    response = simulate_order(
        customer, create_plan_order(give_plan(customer, 48)), loanAmount=2_000_000
    )

    assert response.json["code"] == "AMOUNT_BELOW_MINIMUM"


@pytest.mark.parametrize(("paid_count", "overdue_count"), [(42, 0), (47, 0), (50, 1)])
def test_plan_under_eighty_percent_or_overdue_is_not_eligible(customer, paid_count, overdue_count):
    plan_id = give_plan(customer, paid_count, overdue_count)

    assert customer.get("/financing/collateral").json["plans"][0]["isEligible"] is False
    assert submit_order(customer, create_plan_order(plan_id)).json["code"] == "PLAN_NOT_ELIGIBLE"


def test_contract_without_gold_is_not_collateral(customer):
    order = create_plan_order(sign_contract(customer, MULTIPURPOSE_ORDER))

    assert submit_order(customer, order).json["code"] == "PLAN_NOT_ELIGIBLE"


def test_gold_pawned_and_sold_at_once_goes_one_way(customer):
    give_gold(customer, 10)
    sale_quote = customer.create_quote("/gold/quotes", side="sell", grams="10")

    responses = run_concurrently(
        [lambda: submit_order(customer, PAWN_ORDER), lambda: customer.pay_quote(sale_quote)]
    )

    assert count_outcomes(responses) == {"OK": 1, "INSUFFICIENT_GOLD": 1}


def test_plan_cannot_be_submitted_twice_at_once(customer):
    order = create_plan_order(give_plan(customer, 48))

    responses = run_concurrently([lambda: submit_order(customer, order)] * 2)

    assert count_outcomes(responses) == {"OK": 1, "APPLICATION_ALREADY_OPEN": 1}


def test_pawned_plan_cannot_be_pawned_again(customer):
    order = create_plan_order(give_plan(customer, 48))
    sign_contract(customer, order)

    assert submit_order(customer, order).json["code"] == "FINANCING_CLOSED"


def test_instalment_paid_before_acceptance_changes_the_settlement(customer):
    plan_id = give_plan(customer, 48)
    application_id = submit_and_approve(customer, create_plan_order(plan_id))
    old_quote = quote_acceptance(customer, application_id)

    instalment = customer.pay_order("/financing/instalments/quotes", contractId=plan_id, number=49)

    assert customer.pay_quote(old_quote).json["code"] == "QUOTE_EXPIRED"
    assert (
        quote_acceptance(customer, application_id)["total"]
        == old_quote["total"] + instalment["total"]
    )


def test_paying_off_a_plan_cancels_its_pawn_application(customer):
    plan_id = give_plan(customer, 48)
    application_id = submit_and_approve(customer, create_plan_order(plan_id))

    customer.pay_order("/financing/settlements/quotes", contractId=plan_id)

    assert get_application(customer, application_id)["status"] == "cancelled"
    assert get_grams(customer) == (10, 0, 0)


def test_acceptance_lowers_the_loan_when_gold_has_fallen(app, customer):
    give_gold(customer, 10)
    application_id = submit_and_approve(customer, PAWN_ORDER, loanAmount=17_000_000)
    set_gold_price(app, 1_900_000)

    assert quote_acceptance(customer, application_id)["details"]["terms"]["loan"] == 16_150_000
