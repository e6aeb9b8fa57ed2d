"""Background work. Rows are the source of truth; the broker only shortens the wait."""

import logging
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from celery import Celery
from flask import Flask, current_app
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, Mapped, mapped_column

from wafira.clock import get_business_date, get_current_time, to_business_date
from wafira.database import Base, db
from wafira.errors import PartnerUnavailableError

logger = logging.getLogger(__name__)

BATCH_SIZE = 500

RowTask = Callable[[UUID], None]


@dataclass(frozen=True)
class Job:
    """A periodic function. It must do each piece of work once, however often or late it runs."""

    run: Callable[[], None]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.run.__name__


class JobRun(Base):
    """When each job last finished, for the job-lag metric."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]


def run_job(job: Job) -> None:
    job.run()
    finished_at = get_current_time()
    db.session.execute(
        insert(JobRun)
        .values(name=job.name, finished_at=finished_at)
        .on_conflict_do_update(index_elements=[JobRun.name], set_={"finished_at": finished_at})
    )
    db.session.commit()


def has_finished_today(run: Callable[[], None]) -> bool:
    job_run = db.session.get(JobRun, run.__name__)
    return job_run is not None and to_business_date(job_run.finished_at) == get_business_date()


def process_rows(
    id_column: InstrumentedAttribute[UUID],
    condition: sa.ColumnElement[bool],
    process_row: RowTask,
    *,
    due_column: InstrumentedAttribute[Any] | None = None,
) -> None:
    """Call `process_row` with each matching id, in its own transaction and in flat memory.

    `process_row` must lock and re-check its row, since another worker may have processed it.
    A row that raises is logged and left for the next run.

    With `due_column`, an idle run reads only that column's index. Without it, statistics that
    still count the last run's rows as due make the planner scan the table in id order.
    """
    matches = sa.select(id_column).where(condition)
    if due_column is not None and not db.session.scalar(matches.order_by(due_column).limit(1)):
        return
    statement = matches.order_by(id_column).limit(BATCH_SIZE)
    row_ids = db.session.scalars(statement).all()
    while row_ids:
        for row_id in row_ids:
            try:
                process_row(row_id)
                db.session.commit()
            except PartnerUnavailableError as error:
                db.session.rollback()
                logger.warning(error.message, extra={"table": str(id_column), "row_id": row_id})
            except Exception:
                db.session.rollback()
                logger.exception("Row failed", extra={"table": str(id_column), "row_id": row_id})
            db.session.expunge_all()
        row_ids = db.session.scalars(statement.where(id_column > row_ids[-1])).all()


def enqueue_after_commit(task: RowTask, row_id: UUID) -> None:
    """Have a worker run `task` once the request commits. A job must cover a lost message."""
    db.session.info.setdefault("pending_tasks", []).append((task.__name__, row_id))


def discard_pending_tasks(session: Any, *_: object) -> None:
    session.info.pop("pending_tasks", None)


def publish_pending_tasks() -> None:
    celery: Celery = current_app.extensions["celery"]
    for task_name, row_id in db.session.info.pop("pending_tasks", []):
        try:
            celery.tasks["run_row_task"].apply_async((task_name, str(row_id)), retry=False)
        except Exception:
            logger.exception("Broker refused a task", extra={"task": task_name})


sa.event.listen(db.session, "after_rollback", discard_pending_tasks)


@contextmanager
def enter_task_context(app: Flask, task_name: str) -> Iterator[None]:
    """Logs a failure here, because Celery's own log would quote the exception's message."""
    with app.app_context():
        try:
            yield
        except PartnerUnavailableError as error:
            logger.warning(error.message, extra={"task": task_name})
        except Exception:
            logger.exception("Task failed", extra={"task": task_name})


def create_celery(
    app: Flask, broker_url: str, jobs: Iterable[Job], row_tasks: Iterable[RowTask]
) -> Celery:
    jobs_by_name = {job.name: job for job in jobs}
    row_tasks_by_name = {task.__name__: task for task in row_tasks}
    celery = Celery("wafira", broker=broker_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        beat_schedule={
            name: {
                "task": "run_named_job",
                "args": [name],
                "schedule": job.interval,
                "options": {"expires": job.interval.total_seconds()},
            }
            for name, job in jobs_by_name.items()
        },
    )

    @celery.task(name="run_named_job", shared=False)
    def run_named_job(name: str) -> None:
        with enter_task_context(app, name):
            run_job(jobs_by_name[name])

    @celery.task(name="run_row_task", shared=False)
    def run_row_task(name: str, row_id: str) -> None:
        with enter_task_context(app, name):
            row_tasks_by_name[name](UUID(row_id))
            db.session.commit()

    app.extensions["celery"] = celery
    app.extensions["jobs"] = list(jobs_by_name.values())
    return celery
