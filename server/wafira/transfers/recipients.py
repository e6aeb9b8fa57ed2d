"""Checking the holder of a destination account."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from wafira.context import get_config
from wafira.customers.models import Customer
from wafira.database import Base, db
from wafira.ledger.models import Account, AccountStatus, AccountType
from wafira.ledger.posting import generate_reference
from wafira.partners import interbank
from wafira.prepared_statement import PreparedStatement
from wafira.rate_limits import RateLimit, enforce_rate_limit
from wafira.transfers.banks import get_bank
from wafira.transfers.errors import (
    RecipientClosedError,
    RecipientFrozenError,
    RecipientNotFoundError,
    SameAccountError,
)
from wafira.transfers.limits import TransferSettings
from wafira.transfers.models import Beneficiary
from wafira.transfers.schemas import RecipientRequest, TransferRecipient

NEW_RECIPIENT_LIMIT = RateLimit("new_recipient", 30, timedelta(hours=1))

# By the HTTP status and case of the switch's response code.
INQUIRY_REFUSALS = {(404, "11"): RecipientNotFoundError, (403, "18"): RecipientFrozenError}

accounts, customers = Account.__table__, Customer.__table__
beneficiaries = Base.metadata.tables[Beneficiary.__tablename__]

SELECT_ACCOUNT_HOLDERS = sa.select(
    accounts.c.id,
    accounts.c.number,
    accounts.c.type,
    accounts.c.status,
    accounts.c.customer_id,
    customers.c.full_name,
).join_from(accounts, customers)
IS_RECIPIENT = accounts.c.number == sa.bindparam("account_number")
SELECT_RECIPIENT = PreparedStatement(SELECT_ACCOUNT_HOLDERS.where(IS_RECIPIENT))
SELECT_SENDER_AND_RECIPIENT = PreparedStatement(
    SELECT_ACCOUNT_HOLDERS.where(IS_RECIPIENT | (accounts.c.id == sa.bindparam("account_id")))
)
IS_BENEFICIARY = sa.and_(
    beneficiaries.c.customer_id == sa.bindparam("payer_id"),
    beneficiaries.c.bank_code == sa.bindparam("recipient_bank_code"),
    beneficiaries.c.account_number == sa.bindparam("recipient_account_number"),
)
SELECT_BENEFICIARY_NAME = PreparedStatement(sa.select(beneficiaries.c.name).where(IS_BENEFICIARY))
INSERT_BENEFICIARY = insert(beneficiaries)
UPSERT_BENEFICIARY = INSERT_BENEFICIARY.on_conflict_do_update(
    index_elements=["customer_id", "bank_code", "account_number"],
    set_={"name": INSERT_BENEFICIARY.excluded.name},
)


class AccountHolder(NamedTuple):
    account_id: UUID
    account_number: str
    account_type: AccountType
    status: AccountStatus
    customer_id: UUID
    name: str


def check_recipient(holder: AccountHolder | None, payer_id: UUID | None) -> AccountHolder:
    if not holder or not (
        holder.account_type is AccountType.SAVINGS
        or (holder.account_type is AccountType.HAJJ_SAVINGS and holder.customer_id == payer_id)
    ):
        raise RecipientNotFoundError("accountNumber is not an account that accepts transfers")
    if holder.status is AccountStatus.FROZEN:
        raise RecipientFrozenError("Recipient account is frozen")
    if holder.status is AccountStatus.CLOSED:
        raise RecipientClosedError("Recipient account is closed")
    return holder


def get_account_holder(account_number: str, payer_id: UUID | None) -> AccountHolder:
    """Return an account of this bank that `payer_id` may credit (None: another bank)."""
    row = SELECT_RECIPIENT.execute(account_number=account_number).one_or_none()
    return check_recipient(AccountHolder(*row) if row else None, payer_id)


def get_sender_and_recipient(
    account_id: UUID, account_number: str
) -> tuple[AccountHolder, AccountHolder]:
    """Return the holders of `account_id` and of `account_number`, which the first may credit."""
    rows = SELECT_SENDER_AND_RECIPIENT.execute(account_id=account_id, account_number=account_number)
    holders = [AccountHolder(*row) for row in rows.all()]
    sender = next(item for item in holders if item.account_id == account_id)
    recipient = next((item for item in holders if item.account_number == account_number), None)
    return sender, check_recipient(recipient, sender.customer_id)


def fetch_external_name(bank_code: str, account_number: str) -> str:
    db.session.commit()
    reply = interbank.request_account_inquiry(generate_reference(), bank_code, account_number)
    if error_class := INQUIRY_REFUSALS.get((reply.http_status, reply.case)):
        raise error_class(f"Bank {bank_code} refused accountNumber with case {reply.case}")
    return reply.parse_as(interbank.AccountInquiryReply).beneficiary_account_name


def check_other_source_exists(holder: AccountHolder) -> None:
    is_other_source = sa.exists().where(
        Account.customer_id == holder.customer_id,
        Account.id != holder.account_id,
        Account.type == AccountType.SAVINGS,
        Account.status != AccountStatus.CLOSED,
    )
    if not db.session.scalar(sa.select(is_other_source)):
        raise SameAccountError("accountNumber is the customer's only savings account")


def create_beneficiary_key(
    customer_id: UUID, bank_code: str, account_number: str
) -> dict[str, object]:
    """Return the parameters of `IS_BENEFICIARY`."""
    return {
        "payer_id": customer_id,
        "recipient_bank_code": bank_code,
        "recipient_account_number": account_number,
    }


def store_beneficiary(customer_id: UUID, bank_code: str, account_number: str, name: str) -> None:
    key = {"customer_id": customer_id, "bank_code": bank_code, "account_number": account_number}
    db.session.execute(UPSERT_BENEFICIARY, {**key, "name": name})


def look_up_recipient(
    customer_id: UUID, request: RecipientRequest, settings: TransferSettings
) -> TransferRecipient:
    """Only an account that the customer has not checked before counts towards the rate limit."""
    bank, account_number = get_bank(request.bank_code), request.account_number
    key = create_beneficiary_key(customer_id, bank.code, account_number)
    stored_name = SELECT_BENEFICIARY_NAME.execute(**key).scalar()
    if stored_name is None:
        enforce_rate_limit(NEW_RECIPIENT_LIMIT, customer_id)
        db.session.commit()
    if bank.code == get_config().bank_code:
        holder = get_account_holder(account_number, customer_id)
        name, fee, is_own_account = holder.name, 0, holder.customer_id == customer_id
        if is_own_account:
            check_other_source_exists(holder)
    else:
        name = fetch_external_name(bank.code, account_number)
        fee, is_own_account = settings.interbank_fee, False
    if stored_name != name:
        store_beneficiary(customer_id, bank.code, account_number, name)
    return TransferRecipient(
        bank_code=bank.code,
        bank_name=bank.name,
        account_number=account_number,
        name=name,
        fee=fee,
        is_own_account=is_own_account,
    )
