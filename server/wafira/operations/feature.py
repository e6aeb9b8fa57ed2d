from datetime import timedelta

from wafira.feature import Feature
from wafira.jobs import Job
from wafira.ledger.snapshots import store_balance_snapshot
from wafira.operations import metrics
from wafira.operations.cleanup import delete_expired_rows
from wafira.operations.document_cleanup import delete_unused_documents
from wafira.operations.reconciliation import reconcile_daily, run_reconcile_command
from wafira.operations.routes import router

FEATURE = Feature(
    routers=[router],
    blueprints=[metrics.blueprint],
    jobs=[
        Job(store_balance_snapshot, timedelta(minutes=1)),
        Job(reconcile_daily, timedelta(hours=1)),
        Job(delete_expired_rows, timedelta(hours=1)),
        Job(delete_unused_documents, timedelta(hours=1)),
    ],
    commands=[run_reconcile_command],
)
