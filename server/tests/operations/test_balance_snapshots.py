from datetime import date, datetime

import pytest
import sqlalchemy as sa

from dev.customers import create_sample_customer
from tests.support.qr import quote_qr_payment
from wafira.database import db
from wafira.ledger import snapshots
from wafira.ledger.bank_balances import BalanceSnapshot, calculate_balances
from wafira.ledger.monthly_totals import calculate_opening_balance


@pytest.fixture(autouse=True)
def disable_writer_timeout(monkeypatch):
    monkeypatch.setattr(snapshots, "WRITER_TIMEOUT_SECONDS", 0)


def test_bank_balance_is_the_snapshot_plus_later_entries(app, customer, run_jobs):
    customer.pay_quote(quote_qr_payment(customer, 10_000))
    run_jobs("store_balance_snapshot")
    customer.pay_quote(quote_qr_payment(customer, 5_000))

    with app.app_context():
        assert db.session.scalar(sa.select(BalanceSnapshot.balances))["settlement:qris"] == 10_000
        assert calculate_balances() == {
            "customer_accounts": 85_000,
            "equity:opening_balances": -100_000,
            "settlement:qris": 15_000,
        }


def test_snapshot_replaces_the_previous_one(app, customer, run_jobs):
    run_jobs("store_balance_snapshot")
    customer.pay_quote(quote_qr_payment(customer, 10_000))

    run_jobs("store_balance_snapshot", "store_balance_snapshot")

    with app.app_context():
        assert db.session.scalars(sa.select(BalanceSnapshot.balances)).all() == [
            calculate_balances()
        ]


def test_entries_committed_after_later_ones_are_counted(app, customer, clock, run_jobs):
    with app.app_context():
        create_sample_customer(balance=50_000)
        with app.app_context():
            customer.pay_quote(quote_qr_payment(customer, 10_000))
        clock.advance(hours=2)

        run_jobs("store_balance_snapshot")
        db.session.commit()

        assert calculate_balances()["equity:opening_balances"] == -150_000


def list_opening_balances(app, customer):
    with app.app_context():
        return [
            calculate_opening_balance(customer.account_id, date(2027, month, 1))
            for month in (1, 2, 3)
        ]


@pytest.mark.parametrize("snapshot_indexes", [(), (0,), (1,), (0, 1), (0, 1, 2)])
def test_opening_balance_does_not_depend_on_when_snapshots_ran(
    app, customer, clock, run_jobs, snapshot_indexes
):
    instants = ["2027-01-31T23:58+07:00", "2027-01-31T23:59+07:00", "2027-02-01T00:00+07:00"]
    for index, instant in enumerate(instants):
        clock.advance(seconds=(datetime.fromisoformat(instant) - clock()).total_seconds())
        customer.pay_quote(quote_qr_payment(customer, 10_000))
        if index in snapshot_indexes:
            run_jobs("store_balance_snapshot")

    assert list_opening_balances(app, customer) == [0, 80_000, 70_000]


def test_overlapping_snapshots_count_an_entry_once(app, customer, run_jobs):
    with app.app_context():
        snapshots.store_balance_snapshot()
        run_jobs("store_balance_snapshot")
        db.session.commit()

    assert list_opening_balances(app, customer) == [0, 100_000, 100_000]
