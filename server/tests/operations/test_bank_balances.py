import pytest
import sqlalchemy as sa

from dev.customers import create_sample_customer
from tests.support.qr import quote_qr_payment
from wafira.database import db
from wafira.ledger import bank_balances
from wafira.ledger.bank_balances import BalanceSnapshot, calculate_balances


@pytest.fixture(autouse=True)
def disable_writer_timeout(monkeypatch):
    monkeypatch.setattr(bank_balances, "WRITER_TIMEOUT_SECONDS", 0)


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
