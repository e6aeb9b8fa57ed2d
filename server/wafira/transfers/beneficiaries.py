"""Saved and recent beneficiaries."""

from uuid import UUID

import sqlalchemy as sa

from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.errors import NotFoundError
from wafira.transfers.banks import get_bank_name
from wafira.transfers.errors import TooManyBeneficiariesError
from wafira.transfers.limits import TransferSettings
from wafira.transfers.models import Beneficiary
from wafira.transfers.recipients import look_up_recipient
from wafira.transfers.schemas import BeneficiaryList, BeneficiaryRequest, BeneficiaryResponse

MAX_SAVED_COUNT = 200
RECENT_COUNT = 5


def describe_beneficiary(beneficiary: Beneficiary) -> BeneficiaryResponse:
    return BeneficiaryResponse(
        id=beneficiary.id,
        bank_code=beneficiary.bank_code,
        bank_name=get_bank_name(beneficiary.bank_code),
        account_number=beneficiary.account_number,
        name=beneficiary.name,
        nickname=beneficiary.nickname,
    )


def load_beneficiaries(customer_id: UUID) -> BeneficiaryList:
    statement = sa.select(Beneficiary).where(Beneficiary.customer_id == customer_id)
    display_name = sa.func.lower(sa.func.coalesce(Beneficiary.nickname, Beneficiary.name))
    saved = statement.where(Beneficiary.is_saved).order_by(display_name, Beneficiary.id)
    recent = (
        statement.where(Beneficiary.last_paid_at.is_not(None))
        .order_by(Beneficiary.last_paid_at.desc())
        .limit(RECENT_COUNT)
    )
    return BeneficiaryList(
        saved=[describe_beneficiary(item) for item in db.session.scalars(saved)],
        recent=[describe_beneficiary(item) for item in db.session.scalars(recent)],
    )


def save_beneficiary(customer_id: UUID, request: BeneficiaryRequest) -> Beneficiary:
    """Saving an account again keeps its nickname, unless the request has a new one."""
    recipient = look_up_recipient(customer_id, request, TransferSettings.load_current())
    # Releases the beneficiary row, since the customer lock must be taken before it.
    db.session.commit()
    lock_customer(customer_id)
    beneficiary = db.session.scalar(
        sa.select(Beneficiary).filter_by(
            customer_id=customer_id,
            bank_code=recipient.bank_code,
            account_number=recipient.account_number,
        )
    )
    if beneficiary is None:
        raise NotFoundError("Beneficiary was deleted while it was being saved")
    saved_count = db.session.execute(
        sa.select(sa.func.count()).where(
            Beneficiary.customer_id == customer_id, Beneficiary.is_saved
        )
    ).scalar_one()
    if not beneficiary.is_saved and saved_count >= MAX_SAVED_COUNT:
        raise TooManyBeneficiariesError(
            f"At most {MAX_SAVED_COUNT} beneficiaries can be saved", max_count=MAX_SAVED_COUNT
        )
    beneficiary.is_saved = True
    beneficiary.nickname = request.nickname or beneficiary.nickname
    return beneficiary
