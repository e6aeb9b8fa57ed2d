"""`GET /metrics`, in Prometheus's format. Any API process answers for the whole bank."""

import hmac
import os
from collections.abc import Iterator
from datetime import timedelta

import sqlalchemy as sa
from flask import Blueprint, Response, current_app, request
from prometheus_client import CONTENT_TYPE_LATEST, REGISTRY, CollectorRegistry, generate_latest
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.multiprocess import MultiProcessCollector
from prometheus_client.registry import Collector

from wafira.clock import get_current_time
from wafira.context import get_config
from wafira.database import db
from wafira.errors import UnauthenticatedError
from wafira.jobs import JobRun
from wafira.ledger.models import Transaction, TransactionStatus
from wafira.operations.models import Reconciliation

RECENT_WINDOW = timedelta(minutes=5)

blueprint = Blueprint("metrics", __name__)


def measure_recent_payments() -> GaugeMetricFamily:
    gauge = GaugeMetricFamily(
        "wafira_recent_payments", "Payments of the last 5 minutes", labels=["type", "status"]
    )
    # A WHERE on `quote_id` would let the planner read that column's whole index.
    payment_count = sa.func.count(Transaction.quote_id)
    for transaction_type, status, count in db.session.execute(
        sa.select(Transaction.type, Transaction.status, payment_count)
        .where(Transaction.created_at >= get_current_time() - RECENT_WINDOW)
        .group_by(Transaction.type, Transaction.status)
        .having(payment_count > 0)
    ):
        gauge.add_metric([transaction_type, status], count)
    return gauge


def measure_oldest_pending() -> GaugeMetricFamily:
    now = get_current_time()
    created_at = db.session.scalar(
        sa.select(sa.func.min(Transaction.created_at)).where(
            Transaction.status == TransactionStatus.PENDING
        )
    )
    age = now - (created_at or now)
    return GaugeMetricFamily(
        "wafira_oldest_pending_seconds", "Age of the oldest pending payment", age.total_seconds()
    )


def measure_job_lag() -> GaugeMetricFamily:
    gauge = GaugeMetricFamily("wafira_job_lag_seconds", "How long a job is overdue", labels=["job"])
    intervals = {job.name: job.interval for job in current_app.extensions["jobs"]}
    for run in db.session.scalars(sa.select(JobRun).where(JobRun.name.in_(intervals))):
        lag = get_current_time() - run.finished_at - intervals[run.name]
        gauge.add_metric([run.name], max(0, lag.total_seconds()))
    return gauge


def measure_mismatches() -> GaugeMetricFamily:
    mismatches = db.session.scalar(
        sa.select(Reconciliation.mismatches)
        .order_by(Reconciliation.created_at.desc(), Reconciliation.id.desc())
        .limit(1)
    )
    return GaugeMetricFamily(
        "wafira_reconciliation_mismatches", "In the latest reconciliation", len(mismatches or [])
    )


class DatabaseCollector(Collector):
    def collect(self) -> Iterator[GaugeMetricFamily]:
        yield from (
            measure_recent_payments(),
            measure_oldest_pending(),
            measure_job_lag(),
            measure_mismatches(),
        )


@blueprint.get("/metrics")
def get_metrics() -> Response:
    token = get_config().metrics_token
    authorization = request.headers.get("Authorization", "").encode()
    if not token or not hmac.compare_digest(
        authorization, f"Bearer {token.get_secret_value()}".encode()
    ):
        raise UnauthenticatedError("Bearer token is not METRICS_TOKEN")
    registry = CollectorRegistry()
    registry.register(DatabaseCollector())
    if "PROMETHEUS_MULTIPROC_DIR" in os.environ:
        MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    else:
        registry.register(REGISTRY)
    return Response(generate_latest(registry), content_type=CONTENT_TYPE_LATEST)
