"""A pawn's debt and statement. Functions that change them run under the customer lock."""

from datetime import date
from uuid import UUID

from wafira.clock import get_business_date
from wafira.customers.records import get_own_record
from wafira.database import db
from wafira.financing.bank_accounts import PAWN_RECEIVABLE, STORAGE_FEE_INCOME
from wafira.financing.errors import FinancingClosedError
from wafira.financing.events import publish_financing_change
from wafira.financing.models import (
    UNPAID_PAWN_STATUSES,
    FinancingApplication,
    Pawn,
    PawnEntry,
    PawnEntryKind,
    PawnStatus,
)
from wafira.financing.pawn_rules import (
    FeePeriod,
    get_first_period,
    get_next_notice_date,
    list_started_periods,
)
from wafira.financing.pawns.schemas import PawnDebt
from wafira.financing.terms import PawnTerms
from wafira.ledger.posting import Posting


def add_entry(pawn: Pawn, kind: PawnEntryKind, amount: int, transaction_id: UUID) -> None:
    if amount:
        db.session.add(
            PawnEntry(
                pawn_id=pawn.id,
                kind=kind,
                entry_date=get_business_date(),
                amount=amount,
                transaction_id=transaction_id,
            )
        )


def add_admin_fee_entries(pawn: Pawn, admin_fee: int, transaction_id: UUID) -> None:
    add_entry(pawn, PawnEntryKind.ADMIN_FEE, admin_fee, transaction_id)
    add_entry(pawn, PawnEntryKind.ADMIN_FEE_PAYMENT, -admin_fee, transaction_id)


def create_fee_entry(pawn: Pawn, period: FeePeriod) -> PawnEntry:
    return PawnEntry(
        pawn_id=pawn.id,
        kind=PawnEntryKind.STORAGE_FEE,
        entry_date=period.first_day,
        period_end=period.last_day,
        amount=pawn.storage_fee,
        appraised_value=pawn.appraised_value,
        storage_fee_rate=pawn.storage_fee_rate,
    )


def list_uncharged_periods(pawn: Pawn) -> list[FeePeriod]:
    if pawn.status is not PawnStatus.ACTIVE:
        return []
    return list_started_periods(pawn.charged_through, get_business_date())


def get_current_period_end(pawn: Pawn) -> date:
    periods = list_uncharged_periods(pawn)
    return periods[-1].last_day if periods else pawn.charged_through


def charge_period(pawn: Pawn, period: FeePeriod) -> None:
    db.session.add(create_fee_entry(pawn, period))
    pawn.unpaid_fee += pawn.storage_fee
    pawn.charged_through = period.last_day


def charge_started_periods(pawn: Pawn) -> None:
    for period in list_uncharged_periods(pawn):
        charge_period(pawn, period)


def calculate_debt(pawn: Pawn) -> PawnDebt:
    storage_fee = pawn.unpaid_fee + len(list_uncharged_periods(pawn)) * pawn.storage_fee
    return PawnDebt(
        principal=pawn.principal, storage_fee=storage_fee, total=pawn.principal + storage_fee
    )


def open_pawn(
    application: FinancingApplication, terms: PawnTerms, account_id: UUID, transaction_id: UUID
) -> None:
    today = get_business_date()
    pawn = Pawn(
        id=application.id,
        customer_id=application.customer_id,
        account_id=account_id,
        status=PawnStatus.ACTIVE,
        grams=terms.grams,
        principal=terms.loan,
        appraised_value=terms.appraised_value,
        storage_fee_rate=terms.storage_fee_rate,
        storage_fee=terms.storage_fee,
        charged_through=today,
        unpaid_fee=0,
        due_date=terms.due_date,
        next_notice_date=get_next_notice_date(terms.due_date, today),
    )
    db.session.add(pawn)
    db.session.flush()
    add_entry(pawn, PawnEntryKind.LOAN, terms.loan, transaction_id)
    add_admin_fee_entries(pawn, terms.admin_fee, transaction_id)
    charge_period(pawn, get_first_period(today))


def get_unpaid_pawn(customer_id: UUID, pawn_id: UUID) -> Pawn:
    pawn = get_own_record(Pawn, customer_id, pawn_id)
    if pawn.status not in UNPAID_PAWN_STATUSES:
        raise FinancingClosedError(f"Pawn {pawn_id} is {pawn.status}")
    return pawn


def reduce_debt(pawn: Pawn, fee_part: int, principal_part: int) -> list[Posting]:
    """Return the bank's side of the repayment."""
    charge_started_periods(pawn)
    pawn.unpaid_fee -= fee_part
    pawn.principal -= principal_part
    publish_financing_change(pawn.customer_id)
    return [Posting(STORAGE_FEE_INCOME, fee_part), Posting(PAWN_RECEIVABLE, principal_part)]


def repay_pawn(
    pawn: Pawn, fee_part: int, principal_part: int, transaction_id: UUID
) -> list[Posting]:
    postings = reduce_debt(pawn, fee_part, principal_part)
    add_entry(pawn, PawnEntryKind.STORAGE_FEE_PAYMENT, -fee_part, transaction_id)
    add_entry(pawn, PawnEntryKind.LOAN_PAYMENT, -principal_part, transaction_id)
    return postings
