"""Random use of every product under faults. Each seed is one run on an empty database."""

import logging
import os
from contextlib import suppress

import pytest
import sqlalchemy as sa

from dev.seed import seed_catalog
from tests.api.test_routes import list_subclasses
from tests.simulation import (
    environment_operations,
    financing_operations,
    investment_operations,
    payment_operations,
)
from tests.simulation.invariants import check_invariants
from tests.simulation.state import RefusedError, Simulation
from wafira.database import db
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import Transaction, TransactionStatus

SEED_COUNT = int(os.environ.get("SIMULATION_SEED_COUNT", "1"))
MIN_OPERATION_COUNT = int(os.environ.get("SIMULATION_OPERATION_COUNT", "250"))
MAX_OPERATION_COUNT = 4_000
OPERATIONS = [
    *payment_operations.OPERATIONS,
    *investment_operations.OPERATIONS,
    *financing_operations.OPERATIONS,
    *environment_operations.OPERATIONS,
]


def find_missing_kinds(app):
    """Return the kinds of transaction of which none has succeeded."""
    fields = (model.model_fields.get("kind") for model in list_subclasses(TransactionDetails))
    kinds = {field.default for field in fields if field and not field.is_required()}
    statement = sa.select(Transaction.details["kind"]).filter_by(status=TransactionStatus.SUCCESS)
    with app.app_context():
        return kinds - set(db.session.scalars(statement.distinct()))


def run_operations(simulation):
    """Run every operation once, in a random order."""
    for operation in simulation.random.sample(OPERATIONS, len(OPERATIONS)):
        simulation.clock.advance(seconds=1)
        with suppress(RefusedError):
            operation(simulation, simulation.choose_item(simulation.customers))


@pytest.mark.parametrize("seed", range(SEED_COUNT))
def test_books_agree_after_random_operations_and_faults(
    seed, app, clock, running_simulator, create_customer, run_jobs, caplog
):
    with app.app_context():
        seed_catalog()
    simulation = Simulation(seed, app, clock, running_simulator, create_customer, run_jobs)

    operation_count = 0
    while operation_count < MIN_OPERATION_COUNT or (missing_kinds := find_missing_kinds(app)):
        assert operation_count < MAX_OPERATION_COUNT, (missing_kinds, simulation.refusal_counts)
        run_operations(simulation)
        operation_count += len(OPERATIONS)
    environment_operations.settle_pending_payments(simulation)

    check_invariants(simulation)
    errors = [record.getMessage() for record in caplog.records if record.levelno >= logging.ERROR]
    # The daily reconciliation reports this while a partner is in a failure mode.
    assert [text for text in errors if not text.endswith("did not confirm that")] == []
    print(f"seed {seed}: {operation_count} operations, refusals {dict(simulation.refusal_counts)}")
