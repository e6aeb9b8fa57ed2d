"""What must hold once every payment is settled. Each check needs an application context."""

from collections import Counter
from datetime import date
from decimal import Decimal

import sqlalchemy as sa

from wafira.database import db
from wafira.financing.models import InstalmentContract, InstalmentContractStatus, Pawn, PawnStatus
from wafira.gold.holdings import get_gold_holding
from wafira.ledger.bank_balances import calculate_balances
from wafira.ledger.models import Account, Direction, Transaction, TransactionStatus
from wafira.ledger.monthly_totals import calculate_opening_balance
from wafira.ledger.posting import INTERNAL_CLEARING
from wafira.operations.reconciliation import reconcile_books
from wafira.partners.snap import SnapMoney

PARTNERS_BY_KIND = {
    "qr_payment": "qris",
    "interbank_transfer": "interbank",
    "bill_payment": "billers",
    "wallet_top_up": "billers",
    "card_payment": "card_issuer",
}
# The sign and the field of the grams in a transaction's details.
GRAM_FIELDS_BY_KIND = {
    "gold_purchase": (1, "grams"),
    "gold_sale": (-1, "grams"),
    "pawn_sale": (-1, "soldGrams"),
}


def list_transactions(**filters):
    return db.session.scalars(sa.select(Transaction).filter_by(**filters)).all()


def list_successes(**filters):
    return list_transactions(status=TransactionStatus.SUCCESS, **filters)


def check_books():
    assert list_transactions(status=TransactionStatus.PENDING) == []
    assert reconcile_books().mismatches == []
    balances = calculate_balances()
    assert sum(balances.values()) == 0
    assert balances[INTERNAL_CLEARING] == 0


def check_balances():
    """A balance is the account's successful credits less its successful debits and all fees."""
    expected_balances = Counter()
    for item in list_successes():
        sign = 1 if item.direction is Direction.CREDIT else -1
        expected_balances[item.account_id] += sign * item.amount - item.fee
    for account in db.session.scalars(sa.select(Account)):
        assert account.balance == expected_balances[account.id] >= 0, account.type
        assert calculate_opening_balance(account.id, date(2100, 1, 1)) == account.balance


def check_payments_match_quotes(simulation):
    """The stored payments are exactly those that customers saw accepted, at the quoted totals."""
    totals = {str(item.id): item.total for item in list_transactions() if item.quote_id}
    assert totals == simulation.quoted_totals_by_payment_id


def check_gold(customer_id):
    """Grams held are those bought, or released by an ended plan, less those sold."""
    expected_grams = Decimal(0)
    for item in list_successes(customer_id=customer_id):
        if item.details["kind"] in GRAM_FIELDS_BY_KIND:
            sign, field_name = GRAM_FIELDS_BY_KIND[item.details["kind"]]
            expected_grams += sign * Decimal(item.details[field_name])
    contracts = db.session.scalars(sa.select(InstalmentContract).filter_by(customer_id=customer_id))
    expected_grams += sum(
        item.grams or 0 for item in contracts if item.status is not InstalmentContractStatus.ACTIVE
    )
    pawns = db.session.scalars(
        sa.select(Pawn).filter_by(customer_id=customer_id, status=PawnStatus.ACTIVE)
    )
    holding = get_gold_holding(customer_id)
    assert holding.grams == expected_grams
    assert holding.pledged_grams == sum(pawn.grams for pawn in pawns)


def get_partner_key(transaction):
    is_virtual_account = transaction.details["kind"] == "bill_payment"
    return transaction.details["inquiryId"] if is_virtual_account else transaction.reference


def check_partner_records(simulation):
    bank_records = {
        get_partner_key(item): (PARTNERS_BY_KIND[item.details["kind"]], item.amount)
        for item in list_successes()
        if item.details["kind"] in PARTNERS_BY_KIND
    }
    partner_records = {
        key: (
            item.partner_name,
            SnapMoney.model_validate(
                item.request_body.get("paidAmount") or item.request_body["amount"]
            ).rupiah,
        )
        for key, item in simulation.get_accepted_payments().items()
    }
    assert bank_records == partner_records


def check_invariants(simulation):
    with simulation.app.app_context():
        check_books()
        check_balances()
        check_payments_match_quotes(simulation)
        check_partner_records(simulation)
        for customer in simulation.customers:
            check_gold(customer.customer_id)
