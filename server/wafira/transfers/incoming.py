"""SNAP routes by which another bank, through the switch, looks up and credits an account."""

from typing import Annotated

from flask import Blueprint, Response
from pydantic import Field, StringConstraints
from sqlalchemy.dialects.postgresql import insert

from wafira.database import db
from wafira.ledger.models import Transaction
from wafira.ledger.posting import record_transactions
from wafira.money import MAX_AMOUNT
from wafira.partners.snap import SnapModel, SnapMoney, to_snap_money
from wafira.partners.snap_inbound import SnapRefusalError, create_snap_response, read_snap_request
from wafira.transfers.credits import INTERBANK_SETTLEMENT, Sender, create_credit, notify_recipient
from wafira.transfers.errors import (
    RecipientClosedError,
    RecipientFrozenError,
    RecipientNotFoundError,
)
from wafira.transfers.models import IncomingTransfer
from wafira.transfers.recipients import AccountHolder, get_account_holder
from wafira.transfers.schemas import OptionalLabel

CALLER = "interbank"

Identifier = Annotated[str, Field(min_length=1, max_length=64)]

blueprint = Blueprint("incoming_transfers", __name__, url_prefix="/v1.0")


class AccountInquiry(SnapModel):
    beneficiary_account_no: Identifier


class Originator(SnapModel):
    originator_customer_no: Identifier
    originator_customer_name: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)
    ]
    originator_bank_code: Annotated[str, Field(min_length=1, max_length=11)]


class CreditRequest(AccountInquiry):
    partner_reference_no: Identifier
    amount: SnapMoney
    remark: OptionalLabel = None
    originator_infos: list[Originator] = Field(min_length=1)


class CreditStatusRequest(SnapModel):
    original_partner_reference_no: Identifier


def get_creditable_holder(account_number: str, service_code: str) -> AccountHolder:
    try:
        return get_account_holder(account_number, None)
    except RecipientNotFoundError:
        raise SnapRefusalError(f"404{service_code}11", "Invalid Account") from None
    except (RecipientFrozenError, RecipientClosedError):
        raise SnapRefusalError(f"403{service_code}18", "Inactive Account") from None


def refuse_repeated_credit(body: CreditRequest) -> None:
    stored = db.session.get(IncomingTransfer, body.partner_reference_no)
    if stored is None:
        return
    if (stored.account_number, stored.amount) == (body.beneficiary_account_no, body.amount.rupiah):
        raise SnapRefusalError("4091701", "Duplicate partnerReferenceNo")
    raise SnapRefusalError("4041718", "Inconsistent Request")


@blueprint.post("/account-inquiry-internal")
def answer_account_inquiry() -> Response:
    body = read_snap_request(CALLER, "15", AccountInquiry)
    holder = get_creditable_holder(body.beneficiary_account_no, "15")
    return create_snap_response(
        "2001500",
        beneficiaryAccountNo=body.beneficiary_account_no,
        beneficiaryAccountName=holder.name,
        currency="IDR",
    )


@blueprint.post("/transfer-intrabank")
def receive_credit() -> Response:
    body = read_snap_request(CALLER, "17", CreditRequest)
    # Comes first: a sender that is told "inactive" about a posted credit would refund its customer.
    refuse_repeated_credit(body)
    amount, originator = body.amount.rupiah, body.originator_infos[0]
    if not 0 < amount <= MAX_AMOUNT:
        raise SnapRefusalError("4041713", "Invalid Amount")
    holder = get_creditable_holder(body.beneficiary_account_no, "17")
    sender = Sender(
        originator.originator_customer_name,
        originator.originator_bank_code,
        originator.originator_customer_no,
    )
    credit = create_credit(holder, sender, amount, body.remark, INTERBANK_SETTLEMENT)
    credit.partner_reference = body.partner_reference_no
    inserted_id = db.session.scalar(
        insert(IncomingTransfer)
        .values(
            partner_reference=body.partner_reference_no,
            transaction_id=credit.id,
            account_number=body.beneficiary_account_no,
            amount=amount,
        )
        .on_conflict_do_nothing()
        .returning(IncomingTransfer.transaction_id)
    )
    if inserted_id is None:
        refuse_repeated_credit(body)
    notify_recipient(credit)
    record_transactions(credit)
    db.session.commit()
    return create_snap_response(
        "2001700",
        referenceNo=credit.reference,
        partnerReferenceNo=body.partner_reference_no,
        beneficiaryAccountNo=body.beneficiary_account_no,
        amount=to_snap_money(amount),
    )


@blueprint.post("/transfer/status")
def answer_credit_status() -> Response:
    body = read_snap_request(CALLER, "36", CreditStatusRequest)
    stored = db.session.get(IncomingTransfer, body.original_partner_reference_no)
    if stored is None:
        raise SnapRefusalError("4043601", "Transaction Not Found")
    return create_snap_response(
        "2003600",
        originalPartnerReferenceNo=stored.partner_reference,
        originalReferenceNo=db.session.get_one(Transaction, stored.transaction_id).reference,
        amount=to_snap_money(stored.amount),
        latestTransactionStatus="00",
    )
