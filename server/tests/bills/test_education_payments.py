from datetime import date

import pytest

from dev.bill_samples import (
    BOARDING_SCHOOL_CODE,
    SCHOOL_CODE,
    STUDENT_NUMBER,
    UNIVERSITY_CODE,
    UNIVERSITY_STUDENT_NUMBER,
)
from dev.simulator.core import FailureMode
from dev.simulator.snap import PaymentBook
from tests.bills.samples import BUILDING_BILL, DECEMBER_BILL, JANUARY_BILL, OPENING_BALANCE
from tests.support.concurrency import count_outcomes, run_concurrently


def test_two_bills_are_paid_in_one_call_with_one_fee(customer, inquire, pay_items, simulator):
    payment = pay_items(inquire(), DECEMBER_BILL, JANUARY_BILL)

    assert (payment["status"], payment["total"]) == ("success", 1_377_000)
    assert customer.get_balance() == OPENING_BALANCE - 1_377_000
    assert len(simulator.get_state(PaymentBook).payments) == 1


def test_receipt_has_the_billers_reference(inquire, pay_items, simulator):
    payment = pay_items(inquire(), DECEMBER_BILL)

    (accepted,) = simulator.get_state(PaymentBook).payments.values()
    assert payment["partnerReference"] == accepted.reply_fields["referenceNo"]
    assert payment["reference"] == accepted.request_body["referenceNo"]


def test_part_payment_shows_what_remains(inquire, pay_items):
    payment = pay_items(inquire(), (BUILDING_BILL, 500_000))

    assert payment["details"]["items"][0]["remainingAmount"] == 2_500_000
    assert inquire()["items"][2]["amount"] == 2_500_000


def test_remainder_below_the_minimum_part_payment_can_be_paid(inquire, pay_items):
    pay_items(inquire(), (BUILDING_BILL, 2_900_000))

    assert pay_items(inquire(), (BUILDING_BILL, 100_000))["status"] == "success"


@pytest.mark.parametrize(
    ("code", "number", "bill_id", "accepted_amount", "refused_amount", "expected_code"),
    [
        (SCHOOL_CODE, STUDENT_NUMBER, DECEMBER_BILL, 650_000, 649_999, "AMOUNT_BELOW_MINIMUM"),
        (SCHOOL_CODE, STUDENT_NUMBER, DECEMBER_BILL, 650_000, 650_001, "AMOUNT_ABOVE_MAXIMUM"),
        (SCHOOL_CODE, STUDENT_NUMBER, BUILDING_BILL, 500_000, 499_999, "AMOUNT_BELOW_MINIMUM"),
        (SCHOOL_CODE, STUDENT_NUMBER, BUILDING_BILL, 3_000_000, 3_000_001, "AMOUNT_ABOVE_MAXIMUM"),
        (BOARDING_SCHOOL_CODE, "00731", "MAKAN", 900_000, 599_999, "AMOUNT_BELOW_MINIMUM"),
        (BOARDING_SCHOOL_CODE, "00731", "SAKU", 50_000, 500_001, "AMOUNT_ABOVE_MAXIMUM"),
        (BOARDING_SCHOOL_CODE, "00731", "WAKAF", 5_000_000, 9_999, "AMOUNT_BELOW_MINIMUM"),
    ],
    ids=["exact_low", "exact_high", "partial_low", "partial_high", "minimum", "maximum", "open"],
)
def test_amount_must_fit_the_mode(
    inquire,
    request_quote,
    pay_items,
    code,
    number,
    bill_id,
    accepted_amount,
    refused_amount,
    expected_code,
):
    inquiry = inquire(code, number)

    assert request_quote(inquiry, (bill_id, refused_amount))["code"] == expected_code
    assert pay_items(inquiry, (bill_id, accepted_amount))["status"] == "success"


def test_skipped_older_bill_is_refused(inquire, request_quote):
    assert request_quote(inquire(), JANUARY_BILL)["code"] == "OLDER_BILL_UNPAID"


def test_part_paid_older_bill_counts_as_skipped(inquire, request_quote, student_account):
    student_account.bills[2].due_date = date(2026, 7, 1)

    quote = request_quote(inquire(), (BUILDING_BILL, 500_000), DECEMBER_BILL)

    assert quote["code"] == "OLDER_BILL_UNPAID"


def test_institution_without_the_rule_accepts_a_newer_bill(inquire, pay_items):
    assert (
        pay_items(inquire(UNIVERSITY_CODE, UNIVERSITY_STUDENT_NUMBER), "PRAK5")["status"]
        == "success"
    )


def test_bill_listed_twice_is_refused(inquire, request_quote):
    assert request_quote(inquire(), DECEMBER_BILL, DECEMBER_BILL)["code"] == "INVALID_REQUEST"


def test_bill_outside_the_inquiry_is_refused(inquire, request_quote):
    assert request_quote(inquire(), "INV9999")["code"] == "BILL_NOT_OPEN"


def test_bill_paid_elsewhere_refunds_the_whole_payment(
    customer, inquire, pay_items, student_account
):
    inquiry = inquire()
    del student_account.bills[0]

    payment = pay_items(inquiry, DECEMBER_BILL, JANUARY_BILL)

    assert (payment["status"], payment["details"]["refusalReason"]) == ("failed", "already_paid")
    assert customer.get_balance() == OPENING_BALANCE


def test_bill_with_a_pending_payment_is_refused_before_any_debit(
    create_customer, inquire, request_quote, pay_items, simulator
):
    other_parent = create_customer(balance=OPENING_BALANCE)
    quote = request_quote(inquire(payer=other_parent), DECEMBER_BILL, payer=other_parent)
    simulator.set_failure_mode("billers", FailureMode.TIMEOUT_BEFORE_ACCEPTING)
    pay_items(inquire(), DECEMBER_BILL)

    assert other_parent.pay_quote(quote).json["code"] == "BILL_PAYMENT_PENDING"
    assert other_parent.list_payments() == []


def test_pending_bill_is_marked_and_cannot_be_quoted(inquire, request_quote, pay_items, simulator):
    simulator.set_failure_mode("billers", FailureMode.TIMEOUT_BEFORE_ACCEPTING)
    pay_items(inquire(), DECEMBER_BILL)

    inquiry = inquire()

    assert [item["isPending"] for item in inquiry["items"]] == [True, False, False]
    assert request_quote(inquiry, DECEMBER_BILL)["code"] == "BILL_PAYMENT_PENDING"


def test_simultaneous_payers_of_one_bill_are_debited_once(
    create_customer, inquire, request_quote, simulator
):
    payers = [create_customer(balance=OPENING_BALANCE) for _ in range(4)]
    quotes = [request_quote(inquire(payer=payer), DECEMBER_BILL, payer=payer) for payer in payers]
    simulator.set_failure_mode("billers", FailureMode.TIMEOUT_AFTER_ACCEPTING)

    responses = run_concurrently(
        [
            lambda payer=payer, quote=quote: payer.pay_quote(quote)
            for payer, quote in zip(payers, quotes, strict=True)
        ]
    )

    assert count_outcomes(responses) == {"OK": 1, "BILL_PAYMENT_PENDING": 3}


def test_refused_bill_can_be_paid_again(inquire, pay_items, simulator):
    simulator.set_failure_mode("billers", FailureMode.REFUSAL)
    pay_items(inquire(), DECEMBER_BILL)
    simulator.set_failure_mode("billers", FailureMode.NONE)

    assert pay_items(inquire(), DECEMBER_BILL)["status"] == "success"


def test_lost_request_is_resent_by_the_status_job(
    customer, inquire, pay_items, simulator, clock, run_jobs
):
    simulator.set_failure_mode("billers", FailureMode.TIMEOUT_BEFORE_ACCEPTING)
    payment = pay_items(inquire(), DECEMBER_BILL)
    simulator.set_failure_mode("billers", FailureMode.NONE)
    clock.advance(minutes=1)

    run_jobs("check_pending_payments")

    assert customer.get_payment(payment)["status"] == "success"


def test_inquiry_is_paid_once(customer, inquire, request_quote, pay_items):
    inquiry = inquire()
    second_quote = request_quote(inquiry, (BUILDING_BILL, 500_000))
    pay_items(inquiry, (BUILDING_BILL, 500_000))

    assert customer.pay_quote(second_quote).json["code"] == "QUOTE_EXPIRED"


def test_biller_disabled_after_the_quote_is_not_paid(
    customer, inquire, request_quote, disable_school
):
    quote = request_quote(inquire(), DECEMBER_BILL)
    disable_school()

    assert customer.pay_quote(quote).json["code"] == "BILLER_UNAVAILABLE"


def test_history_holds_only_this_customers_payments_for_the_student(
    customer, create_customer, inquire, pay_items, biller_ids
):
    payment = pay_items(inquire(), DECEMBER_BILL)
    pay_items(inquire(BOARDING_SCHOOL_CODE, "00731"), "MAKAN")
    query = {"billerId": biller_ids[SCHOOL_CODE], "customerNumber": STUDENT_NUMBER}

    assert customer.get("/bills/payments", **query).json["items"] == [payment]
    assert create_customer().get("/bills/payments", **query).json["items"] == []
