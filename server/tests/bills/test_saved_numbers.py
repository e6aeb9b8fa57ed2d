import pytest
import sqlalchemy as sa

from dev.bill_samples import SCHOOL_CODE, STUDENT_NUMBER
from dev.simulator.core import FailureMode
from tests.bills.samples import DECEMBER_BILL, JANUARY_BILL
from wafira.bills.saved_numbers import MAX_SAVED_NUMBER_COUNT
from wafira.database import db
from wafira.notifications.models import Notification

REMINDER_TITLE = "Bill for Nadia is due in 3 days"


@pytest.fixture
def save_student(customer, biller_ids):
    def save(**changes):
        body = {
            "billerId": biller_ids[SCHOOL_CODE],
            "customerNumber": STUDENT_NUMBER,
            "nickname": "Nadia",
        }
        return customer.put("/bills/saved-numbers", **{**body, **changes}).json

    return save


@pytest.fixture
def run_daily_checks(app, clock, run_jobs, student_account):
    """Advance a day at a time, and return the title of every notification so far."""

    def run(day_count):
        for _ in range(day_count):
            clock.advance(days=1)
            run_jobs("send_bill_reminders")
        with app.app_context():
            return [title["en"] for title in db.session.scalars(sa.select(Notification.title))]

    return run


def list_saved(customer):
    return customer.get("/bills/saved-numbers").json["items"]


def test_saving_again_renames(customer, save_student):
    save_student()
    save_student(customerNumber="002 4118", nickname=" Kakak ")

    assert [item["nickname"] for item in list_saved(customer)] == ["Kakak"]


def test_removed_number_leaves_the_list(customer, save_student):
    customer.delete(f"/bills/saved-numbers/{save_student()['id']}")

    assert list_saved(customer) == []


def test_another_customer_cannot_remove_it(create_customer, save_student):
    assert (
        create_customer().delete(f"/bills/saved-numbers/{save_student()['id']}").status_code == 404
    )


def test_saved_numbers_are_limited(save_student):
    for index in range(MAX_SAVED_NUMBER_COUNT):
        save_student(customerNumber=f"{index:07}")

    assert save_student()["code"] == "SAVED_NUMBER_LIMIT"


def test_next_due_date_moves_on_after_a_payment(customer, inquire, pay_items, save_student):
    inquiry = inquire()
    assert save_student()["nextDueDate"] == "2026-12-17"

    pay_items(inquiry, DECEMBER_BILL)

    assert list_saved(customer)[0]["nextDueDate"] == "2027-01-17"


def test_reminder_comes_three_days_before_the_due_date(save_student, run_daily_checks):
    save_student()

    assert run_daily_checks(1) == []
    assert run_daily_checks(1) == [REMINDER_TITLE]


def test_reminder_is_sent_once(save_student, run_daily_checks):
    save_student()

    assert run_daily_checks(7) == [REMINDER_TITLE]


def test_known_bill_is_reminded_of_while_the_biller_is_down(
    inquire, save_student, simulator, run_daily_checks
):
    inquire()
    save_student()
    simulator.set_failure_mode("billers", FailureMode.SERVER_ERROR)

    assert run_daily_checks(2) == [REMINDER_TITLE]


def test_bill_paid_elsewhere_gets_no_reminder(
    inquire, save_student, student_account, run_daily_checks
):
    inquire()
    save_student()
    student_account.bills.clear()

    assert run_daily_checks(3) == []


def test_paid_bill_gets_no_reminder(inquire, pay_items, save_student, simulator, run_daily_checks):
    save_student()
    pay_items(inquire(), DECEMBER_BILL, JANUARY_BILL)
    simulator.set_failure_mode("billers", FailureMode.SERVER_ERROR)

    assert run_daily_checks(3) == []


def test_reminders_can_be_turned_off(save_student, run_daily_checks):
    save_student(hasReminders=False)

    assert run_daily_checks(3) == []
