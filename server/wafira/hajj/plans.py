"""Starting, changing, pausing and stopping scheduled savings."""

from datetime import date
from uuid import UUID

import sqlalchemy as sa
from dateutil.relativedelta import relativedelta

from wafira.auth.pin import authorize_with_pin
from wafira.clock import get_business_date
from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.errors import NotFoundError
from wafira.hajj.accounts import get_hajj_account
from wafira.hajj.models import HajjPlan, HajjRun, HajjRunStatus
from wafira.hajj.schemas import HajjPlanPreview, HajjPlanRequest, HajjPlanTerms
from wafira.hajj.settings import HajjSettings
from wafira.ledger.accounts import check_account_active
from wafira.payments.errors import AmountBelowMinimumError
from wafira.payments.scheduled_debits import get_source_account

ONE_MONTH = relativedelta(months=1)


def find_plan(account_id: UUID) -> HajjPlan | None:
    return db.session.scalar(sa.select(HajjPlan).filter_by(account_id=account_id))


def project_target_date(remaining_amount: int, monthly_amount: int, due_date: date) -> date | None:
    """Return the date of the run that reaches the target, or None if it is reached."""
    if remaining_amount <= 0:
        return None
    return due_date + relativedelta(months=(remaining_amount - 1) // monthly_amount)


def is_period_paid(plan: HajjPlan, due_date: date) -> bool:
    run = sa.select(HajjRun.id).filter_by(
        plan_id=plan.id, period=due_date.replace(day=1), status=HajjRunStatus.SUCCESS
    )
    return db.session.scalar(run) is not None


def choose_run_dates(plan: HajjPlan | None, day_of_month: int) -> tuple[date, date]:
    """Return the due date and the date of the next attempt.

    An active plan that keeps its day keeps its dates. Otherwise the first run is the next such day
    after today, in a month that is not paid yet.
    """
    if plan and plan.active and plan.day_of_month == day_of_month:
        return plan.due_date, plan.next_run
    today = get_business_date()
    due_date = today.replace(day=day_of_month)
    if due_date <= today or (plan and is_period_paid(plan, due_date)):
        due_date += ONE_MONTH
    return due_date, due_date


def check_monthly_amount(amount: int) -> None:
    min_amount = HajjSettings.load_current().min_deposit
    if amount < min_amount:
        raise AmountBelowMinimumError(amount, min_amount)


def preview_plan(customer_id: UUID, terms: HajjPlanTerms) -> HajjPlanPreview:
    check_monthly_amount(terms.monthly_amount)
    account = get_hajj_account(customer_id)
    due_date, next_run = choose_run_dates(find_plan(account.id), terms.day_of_month)
    remaining_amount = HajjSettings.load_current().registration_deposit - account.balance
    return HajjPlanPreview(
        next_run=next_run,
        projected_date=project_target_date(remaining_amount, terms.monthly_amount, due_date),
    )


def cancel_retries(plan: HajjPlan) -> None:
    db.session.execute(
        sa.update(HajjRun)
        .filter_by(plan_id=plan.id, due_date=plan.due_date, status=HajjRunStatus.RETRYING)
        .values(status=HajjRunStatus.CANCELLED)
    )


def store_plan(customer_id: UUID, request: HajjPlanRequest) -> None:
    check_monthly_amount(request.monthly_amount)
    account = get_hajj_account(customer_id)
    source_account = get_source_account(customer_id, request.source_account_id)
    check_account_active(account.status)
    plan = find_plan(account.id)
    due_date, next_run = choose_run_dates(plan, request.day_of_month)
    if plan and plan.due_date != due_date:
        cancel_retries(plan)
    plan = plan or HajjPlan(customer_id=customer_id, account_id=account.id)
    plan.source_account_id = source_account.id
    plan.monthly_amount, plan.day_of_month = request.monthly_amount, request.day_of_month
    plan.due_date, plan.next_run = due_date, next_run
    plan.active, plan.is_stopped = True, False
    db.session.add(plan)


def authorize_plan(customer_id: UUID, request: HajjPlanRequest) -> None:
    """Start, change or resume the plan."""
    with authorize_with_pin(customer_id, request.pin):
        store_plan(customer_id, request)


def lock_plan(customer_id: UUID) -> HajjPlan:
    lock_customer(customer_id)
    plan = find_plan(get_hajj_account(customer_id).id)
    if plan is None:
        raise NotFoundError("Customer has no hajj savings plan")
    return plan


def deactivate_plan(plan: HajjPlan, *, is_stopped: bool) -> None:
    cancel_retries(plan)
    plan.active = False
    plan.is_stopped = plan.is_stopped or is_stopped
