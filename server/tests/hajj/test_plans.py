from datetime import datetime
from functools import partial

import pytest
import sqlalchemy as sa

from tests.hajj.support import get_hajj_account, get_plan, list_runs, save_plan
from tests.support.concurrency import run_concurrently
from tests.support.console import StaffClient
from wafira.clock import WIB
from wafira.database import db
from wafira.notifications.models import Notification


@pytest.fixture
def run_on(clock, run_jobs):
    """Run the job at the start of each WIB date, given as MM-DD."""

    def run(*dates):
        for text in dates:
            clock.now = datetime.fromisoformat(f"2027-{text}").replace(tzinfo=WIB)
            run_jobs("run_due_hajj_plans")

    return run


def list_notification_titles(app):
    with app.app_context():
        return [title["en"] for title in db.session.scalars(sa.select(Notification.title))]


def test_plan_deposits_on_its_day_and_notifies(app, saver, run_on):
    save_plan(saver)

    run_on("02-04", "02-05")

    assert (saver.get_balance(), get_hajj_account(saver)["balance"]) == (400_000, 600_000)
    assert list_runs(saver) == [("2027-02-05", "success", 1)]
    assert list_notification_titles(app) == ["Hajj savings deposited"]
    assert get_plan(saver)["nextRun"] == "2027-03-05"


def test_repeated_and_concurrent_runs_post_once(saver, run_on):
    save_plan(saver, amount=100_000)

    run_concurrently([partial(run_on, "02-05")] * 4)
    run_on("02-05", "02-06")

    assert get_hajj_account(saver)["balance"] == 200_000


def test_retries_from_28_february_cross_into_march_with_one_skip_notice(app, saver, clock, run_on):
    clock.advance(days=20)
    save_plan(saver, amount=2_000_000, day=28)

    run_on("02-28", "02-28", "03-01", "03-02")
    assert list_runs(saver) == [("2027-02-28", "retrying", 3)]
    assert list_notification_titles(app) == []
    run_on("03-03", "03-03", "03-04")

    assert list_runs(saver) == [("2027-02-28", "skipped", 4)]
    assert list_notification_titles(app) == ["Hajj deposit skipped"]
    assert get_plan(saver)["nextRun"] == "2027-03-28"


def test_retry_paid_in_march_leaves_the_march_deposit_due(saver, clock, run_on):
    clock.advance(days=20)
    save_plan(saver, amount=2_000_000, day=28)
    run_on("02-28")
    save_plan(saver, amount=200_000, day=28)

    run_on("03-01", "03-28")

    assert list_runs(saver) == [("2027-03-28", "success", 1), ("2027-02-28", "success", 2)]


def test_stopping_and_restarting_does_not_pay_a_month_twice(saver, run_on):
    save_plan(saver)
    run_on("02-05")

    saver.delete("/hajj/plan")
    assert get_plan(saver) is None
    save_plan(saver, day=20)

    assert get_plan(saver)["nextRun"] == "2027-03-20"


def test_paused_plan_does_not_catch_up_when_resumed(saver, run_on):
    save_plan(saver)
    saver.post("/hajj/plan/pause")
    run_on("02-05", "03-06")

    save_plan(saver)
    run_on("03-06")

    assert (list_runs(saver), get_plan(saver)["nextRun"]) == ([], "2027-04-05")


def test_pausing_cancels_the_retries(saver, run_on):
    save_plan(saver, amount=2_000_000)
    run_on("02-05")

    saver.post("/hajj/plan/pause")
    run_on("02-06")

    assert list_runs(saver) == [("2027-02-05", "cancelled", 1)]


def test_frozen_source_account_is_not_debited(app, saver, run_on):
    save_plan(saver)
    StaffClient(app).post(f"/console/accounts/{saver.account_id}/freeze", reason="Fraud")

    run_on("02-05")

    assert saver.get("/hajj/runs").json["items"][0]["failure"] == "account_unavailable"
    assert saver.get_balance() == 900_000


def test_plan_needs_the_pin(saver):
    assert save_plan(saver, pin="135790").json["code"] == "PIN_INCORRECT"
    assert get_plan(saver) is None


def test_source_must_be_the_customers_own_savings_account(saver, customer):
    assert save_plan(saver, sourceAccountId=str(customer.account_id)).status_code == 404
    assert (
        save_plan(saver, sourceAccountId=get_hajj_account(saver)["id"]).json["code"]
        == "ACCOUNT_NOT_ALLOWED"
    )


def test_frozen_account_cannot_be_the_source(saver, reviewer):
    reviewer.post(f"/console/accounts/{saver.account_id}/freeze", reason="Stolen")

    assert save_plan(saver).json["code"] == "ACCOUNT_FROZEN"


@pytest.mark.parametrize("day", [0, 29])
def test_day_outside_1_to_28_is_refused(saver, day):
    assert save_plan(saver, day=day).status_code == 400


@pytest.mark.parametrize(
    ("amount", "expected_date"),
    [(500_000, "2031-03-05"), (8_300_000, "2027-04-05"), (24_900_000, "2027-02-05")],
)
def test_projected_date_is_the_run_that_reaches_the_target(saver, amount, expected_date):
    preview = saver.post("/hajj/plan/previews", monthlyAmount=amount, dayOfMonth=5).json
    save_plan(saver, amount=amount)

    assert preview == {"nextRun": "2027-02-05", "projectedDate": expected_date}
    assert saver.get("/hajj").json["projectedDate"] == expected_date
