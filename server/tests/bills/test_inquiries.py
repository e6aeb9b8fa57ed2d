import pytest

from dev.bill_samples import BOARDING_SCHOOL_CODE, SCHOOL_CODE, UNAVAILABLE_SCHOOL_CODE
from dev.simulator.core import FailureMode
from tests.bills.samples import BUILDING_BILL, DECEMBER_BILL, JANUARY_BILL, OPENING_BALANCE


def test_inquiry_lists_bills_oldest_first_with_their_overdue_days(inquire, student_account):
    student_account.bills.reverse()

    items = inquire()["items"]

    assert [(item["id"], item["overdueDayCount"]) for item in items] == [
        (DECEMBER_BILL, 26),
        (JANUARY_BILL, 0),
        (BUILDING_BILL, 0),
    ]


def test_inquiry_shows_the_student(inquire):
    inquiry = inquire()

    assert inquiry["customerName"] == "Nadia Putri"
    assert inquiry["customerDetails"] == [
        {"label": {"en": "Class", "id": "Kelas"}, "value": "XI IPA 2"}
    ]


def test_inquiry_lists_24_bills(inquire):
    assert len(inquire(BOARDING_SCHOOL_CODE, "00732")["items"]) == 24


@pytest.mark.parametrize("number", ["0024118", " 002 4118 ", "002-41.18", "9101 0024118"])
def test_number_keeps_its_leading_zeros_in_any_spelling(inquire, number):
    assert inquire(number=number)["customerNumber"] == "0024118"


@pytest.mark.parametrize("number", ["", "12", "00241AB", "1" * 30])
def test_number_outside_the_format_is_refused(inquire, number):
    assert inquire(number=number)["code"] == "BILL_NUMBER_INVALID"


@pytest.mark.parametrize(
    ("code", "number", "expected_code"),
    [
        (SCHOOL_CODE, "0011111", "BILL_CUSTOMER_NOT_FOUND"),
        (SCHOOL_CODE, "0024200", "BILL_NOTHING_DUE"),
        (SCHOOL_CODE, "0024300", "BILL_ALREADY_PAID"),
        (SCHOOL_CODE, "0024400", "BILL_PERIOD_CLOSED"),
        (UNAVAILABLE_SCHOOL_CODE, "0010001", "BILLER_UNAVAILABLE"),
    ],
)
def test_each_refusal_has_its_own_code(inquire, code, number, expected_code):
    assert inquire(code, number)["code"] == expected_code


def test_components_that_disagree_with_the_total_debit_nothing(customer, inquire):
    assert inquire(number="0024500")["code"] == "BILLER_UNAVAILABLE"
    assert customer.get_balance() == OPENING_BALANCE


def test_malformed_reply_debits_nothing(customer, inquire, simulator):
    simulator.set_failure_mode("billers", FailureMode.MALFORMED)

    assert inquire()["code"] == "BILLER_UNAVAILABLE"
    assert customer.get_balance() == OPENING_BALANCE


@pytest.mark.parametrize(
    "changes",
    [{"amount": -1}, {"amount": 0.5}, {"type_code": "?"}, {"number": JANUARY_BILL}],
    ids=["negative", "fraction", "unknown_mode", "repeated_bill_number"],
)
def test_reply_with_an_invalid_bill_is_not_shown(inquire, student_account, changes):
    vars(student_account.bills[0]).update(changes)

    assert inquire()["code"] == "BILLER_UNAVAILABLE"


def test_disabled_biller_is_unavailable(inquire, disable_school):
    disable_school()

    assert inquire()["code"] == "BILLER_UNAVAILABLE"


def test_refused_inquiries_count_towards_the_rate_limit(inquire):
    codes = [inquire(number="0011111")["code"] for _ in range(61)]

    assert codes[-2:] == ["BILL_CUSTOMER_NOT_FOUND", "RATE_LIMITED"]


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"), [(599, None), (600, "BILL_INQUIRY_EXPIRED")]
)
def test_inquiry_can_be_quoted_for_ten_minutes(
    inquire, request_quote, clock, elapsed_seconds, expected
):
    inquiry = inquire()
    clock.advance(seconds=elapsed_seconds)

    assert request_quote(inquiry, DECEMBER_BILL).get("code") == expected


def test_quote_expires_with_its_inquiry(customer, inquire, request_quote, clock):
    inquiry = inquire()
    clock.advance(minutes=9)
    quote = request_quote(inquiry, DECEMBER_BILL)
    clock.advance(minutes=1)

    assert customer.pay_quote(quote).json["code"] == "QUOTE_EXPIRED"
    assert customer.get_balance() == OPENING_BALANCE


def test_another_customers_inquiry_is_not_found(create_customer, inquire, request_quote):
    assert request_quote(inquire(), DECEMBER_BILL, payer=create_customer())["code"] == "NOT_FOUND"


def test_old_inquiry_is_deleted(inquire, request_quote, clock, run_jobs):
    inquiry = inquire()
    clock.advance(days=2)

    run_jobs("delete_old_bill_inquiries")

    assert request_quote(inquiry, DECEMBER_BILL)["code"] == "NOT_FOUND"
