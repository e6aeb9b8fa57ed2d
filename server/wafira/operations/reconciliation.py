"""The daily check of the ledger, of gold, and of returned payments against their partners."""

import logging
from collections.abc import Iterator
from datetime import timedelta

import click
import sqlalchemy as sa
from flask.cli import with_appcontext

from wafira.clock import get_business_date, get_current_time
from wafira.database import db
from wafira.gold.holdings import find_mismatched_gold_holdings
from wafira.ledger.models import Transaction, TransactionStatus
from wafira.ledger.verification import find_mismatched_accounts, find_unbalanced_transactions
from wafira.operations.models import Reconciliation
from wafira.partners.outcome import PartnerStatus
from wafira.payments.settlement import call_partner, load_payment

logger = logging.getLogger(__name__)

RETURNED_PAYMENT_WINDOW = timedelta(days=7)


def check_ledger() -> Iterator[str]:
    # These statements read the whole ledger.
    db.session.execute(sa.text("SET LOCAL statement_timeout = 0"))
    for transaction_id in find_unbalanced_transactions():
        yield f"Entries of transaction {transaction_id} do not sum to zero"
    for account_id in find_mismatched_accounts():
        yield f"Balance of account {account_id} differs from its entries"
    for customer_id in find_mismatched_gold_holdings():
        yield f"Gold holding of customer {customer_id} differs from its movements"


def check_returned_payments() -> Iterator[str]:
    transaction_ids = db.session.scalars(
        sa.select(Transaction.id).where(
            Transaction.created_at >= get_current_time() - RETURNED_PAYMENT_WINDOW,
            Transaction.status.in_([TransactionStatus.FAILED, TransactionStatus.REVERSED]),
        )
    ).all()
    for transaction_id in transaction_ids:
        handler, payment = load_payment(db.session.get_one(Transaction, transaction_id))
        status = call_partner(handler.query_payment, payment).status
        if status is PartnerStatus.SUCCEEDED:
            yield f"Payment {payment.reference} was returned, but its partner shows it as paid"
        elif status is PartnerStatus.UNKNOWN:
            yield f"Payment {payment.reference} was returned, but its partner did not confirm that"


def reconcile_books() -> Reconciliation:
    mismatches = [*check_ledger(), *check_returned_payments()]
    for mismatch in mismatches:
        logger.error(mismatch)
    reconciliation = Reconciliation(business_date=get_business_date(), mismatches=mismatches)
    db.session.add(reconciliation)
    return reconciliation


def reconcile_daily() -> None:
    is_done = sa.exists().where(Reconciliation.business_date == get_business_date())
    if not db.session.scalar(sa.select(is_done)):
        reconcile_books()


@click.command("reconcile")
@with_appcontext
def run_reconcile_command() -> None:
    """Check the books now. Prints each mismatch, and exits with 1 if there is any."""
    mismatches = reconcile_books().mismatches
    db.session.commit()
    click.echo("\n".join(mismatches) or "The books agree.")
    if mismatches:
        raise SystemExit(1)
