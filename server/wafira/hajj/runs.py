"""The job that pays due plans: on the day, then on each of the next three days."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.clock import get_business_date
from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.hajj.accounts import create_move_draft
from wafira.hajj.models import HajjPlan, HajjRun, HajjRunFailure, HajjRunStatus
from wafira.hajj.plans import ONE_MONTH
from wafira.hajj.schemas import HajjDepositDetails
from wafira.jobs import process_rows
from wafira.ledger.accounts import get_account
from wafira.ledger.models import Account, AccountStatus, Direction
from wafira.ledger.posting import record_transactions
from wafira.live.events import publish_change
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink, notify_customer

RETRY_WINDOW = timedelta(days=3)
HAJJ_LINK = AppLink(screen="Hajj")

FAILURE_TEXTS = {
    HajjRunFailure.INSUFFICIENT_FUNDS: LocalizedText(
        en="the balance was too low", id="saldo tidak cukup"
    ),
    HajjRunFailure.ACCOUNT_UNAVAILABLE: LocalizedText(
        en="an account is not active", id="ada rekening yang tidak aktif"
    ),
}


def is_plan_due() -> sa.ColumnElement[bool]:
    return HajjPlan.active & (HajjPlan.next_run <= get_business_date())


def find_failure(source_account: Account, account: Account, amount: int) -> HajjRunFailure | None:
    if {source_account.status, account.status} != {AccountStatus.ACTIVE}:
        return HajjRunFailure.ACCOUNT_UNAVAILABLE
    return HajjRunFailure.INSUFFICIENT_FUNDS if source_account.balance < amount else None


def move_deposit(source_account: Account, account: Account, amount: int) -> UUID:
    """Return the id of the debit."""
    details = HajjDepositDetails(account_number=account.number, is_scheduled=True)
    debit = create_move_draft(source_account, Direction.DEBIT, amount, details)
    credit = create_move_draft(account, Direction.CREDIT, amount, details)
    credit.related_transaction_id = debit.id
    record_transactions(debit, credit)
    return debit.id


def notify_success(plan: HajjPlan) -> None:
    amount = format_rupiah(plan.monthly_amount)
    notify_customer(
        plan.customer_id,
        NotificationCategory.TRANSACTION,
        title=LocalizedText(en="Hajj savings deposited", id="Setoran haji berhasil"),
        body=LocalizedText(
            en=f"{amount} was added to your hajj savings.",
            id=f"{amount} masuk ke Tabungan Haji Anda.",
        ),
        link=HAJJ_LINK,
    )


def notify_skip(plan: HajjPlan, failure: HajjRunFailure) -> None:
    amount, reason = format_rupiah(plan.monthly_amount), FAILURE_TEXTS[failure]
    notify_customer(
        plan.customer_id,
        NotificationCategory.TRANSACTION,
        title=LocalizedText(en="Hajj deposit skipped", id="Setoran haji dilewati"),
        body=LocalizedText(
            en=f"We skipped your deposit of {amount} because {reason.en}. Your schedule continues.",
            id=f"Setoran {amount} dilewati karena {reason.id}. Jadwal Anda tetap berjalan.",
        ),
        link=HAJJ_LINK,
    )


def load_open_run(plan: HajjPlan) -> HajjRun:
    key = {"plan_id": plan.id, "due_date": plan.due_date}
    return db.session.scalar(sa.select(HajjRun).filter_by(**key)) or HajjRun(
        customer_id=plan.customer_id, period=plan.due_date.replace(day=1), attempt_count=0, **key
    )


def attempt_run(plan: HajjPlan) -> None:
    today = get_business_date()
    source_account = get_account(plan.customer_id, plan.source_account_id)
    account = get_account(plan.customer_id, plan.account_id)
    failure = find_failure(source_account, account, plan.monthly_amount)
    run = load_open_run(plan)
    if failure is None:
        run.transaction_id = move_deposit(source_account, account, plan.monthly_amount)
        run.status = HajjRunStatus.SUCCESS
        notify_success(plan)
    elif today < plan.due_date + RETRY_WINDOW:
        run.status = HajjRunStatus.RETRYING
    else:
        run.status = HajjRunStatus.SKIPPED
        notify_skip(plan, failure)
    run.amount, run.failure = plan.monthly_amount, failure
    run.attempt_count += 1
    db.session.add(run)
    if run.status is HajjRunStatus.RETRYING:
        plan.next_run = today + timedelta(days=1)
    else:
        plan.due_date = plan.next_run = plan.due_date + ONE_MONTH
    publish_change(plan.customer_id, "/hajj")


def run_hajj_plan(plan_id: UUID) -> None:
    lock_customer(db.session.scalars(sa.select(HajjPlan.customer_id).filter_by(id=plan_id)).one())
    if plan := db.session.scalar(sa.select(HajjPlan).where(HajjPlan.id == plan_id, is_plan_due())):
        attempt_run(plan)


def run_due_hajj_plans() -> None:
    process_rows(HajjPlan.id, is_plan_due(), run_hajj_plan, due_column=HajjPlan.next_run)
