"""What the bank holds for each institution, by fund."""

from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from wafira.database import db, generate_id
from wafira.errors import InvalidRequestError, NotFoundError
from wafira.giving.errors import InstitutionUnavailableError
from wafira.giving.models import GivingFund, Institution, InstitutionBalance, InstitutionPayout
from wafira.ledger.journals import post_journal
from wafira.ledger.posting import Posting
from wafira.money import format_rupiah

REMITTANCE_SETTLEMENT = "settlement:remittances"


def get_payable_account(institution_id: UUID, fund: GivingFund) -> str:
    return f"payable:{fund}:{institution_id}"


def get_receiving_institution(institution_id: UUID, fund: GivingFund) -> Institution:
    institution = db.session.get(Institution, institution_id)
    if institution is None:
        raise NotFoundError(f"No institution {institution_id}")
    if not institution.is_active or (
        fund is GivingFund.ZAKAT and not institution.zakat_licence_number
    ):
        raise InstitutionUnavailableError(f"Institution {institution_id} does not accept {fund}")
    return institution


def credit_fund(institution_id: UUID, fund: GivingFund, amount: int) -> Posting:
    """Add to what the institution is owed, and return the posting that the payment must make."""
    get_receiving_institution(institution_id, fund)
    db.session.execute(
        insert(InstitutionBalance)
        .values(institution_id=institution_id, fund=fund, collected=amount)
        .on_conflict_do_update(
            index_elements=[InstitutionBalance.institution_id, InstitutionBalance.fund],
            set_={"collected": InstitutionBalance.collected + amount},
        )
    )
    return Posting(get_payable_account(institution_id, fund), amount)


def record_payout(balance: InstitutionBalance, amount: int, reference: str) -> None:
    db.session.refresh(balance, with_for_update=True)
    payout_key = {
        "institution_id": balance.institution_id,
        "fund": balance.fund,
        "reference": reference,
    }
    if db.session.scalar(sa.select(InstitutionPayout).filter_by(**payout_key)):
        raise InvalidRequestError(f"A payout with reference {reference} is already recorded.")
    if amount > balance.owed:
        raise InvalidRequestError(f"The amount exceeds the {format_rupiah(balance.owed)} owed.")
    balance.paid_out += amount
    payout = InstitutionPayout(id=generate_id(), amount=amount, **payout_key)
    db.session.add(payout)
    post_journal(
        payout.id,
        amount,
        source=get_payable_account(balance.institution_id, balance.fund),
        destination=REMITTANCE_SETTLEMENT,
    )
