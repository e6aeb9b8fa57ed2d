import pytest
import sqlalchemy as sa

from dev.simulator.core import FailureMode
from dev.simulator.snap import AcceptedPayment, PaymentBook
from tests.support.qr import quote_qr_payment
from wafira.database import db
from wafira.operations.models import Reconciliation
from wafira.operations.reconciliation import reconcile_books


@pytest.fixture
def run_command(app):
    return lambda: app.test_cli_runner().invoke(args=["reconcile"])


@pytest.fixture
def refused_payment(customer, simulator):
    simulator.set_failure_mode("qris", FailureMode.REFUSAL)
    return customer.pay_quote(quote_qr_payment(customer)).json


def test_sound_books_agree(refused_payment, run_command):
    result = run_command()

    assert (result.exit_code, result.output) == (0, "The books agree.\n")


def test_returned_payment_that_the_partner_shows_as_paid_is_reported(
    simulator, refused_payment, run_command
):
    reference = refused_payment["reference"]
    simulator.get_state(PaymentBook).payments[reference] = AcceptedPayment(
        "qris", {}, {"referenceNo": "1"}
    )

    result = run_command()

    assert result.exit_code == 1
    assert f"{reference} was returned, but its partner shows it as paid" in result.output


def test_balance_that_differs_from_its_entries_is_reported(app, customer):
    with app.app_context():
        db.session.execute(sa.text("UPDATE accounts SET balance = balance + 1"))

        assert reconcile_books().mismatches == [
            f"Balance of account {customer.account_id} differs from its entries"
        ]


def test_job_reconciles_once_a_day(app, run_jobs):
    run_jobs("reconcile_daily", "reconcile_daily")

    with app.app_context():
        assert db.session.scalar(sa.select(sa.func.count(Reconciliation.id))) == 1
