from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.customers.records import get_own_record
from wafira.database import db
from wafira.payments.schemas import QuoteResponse
from wafira.transfers.banks import OTHER_BANKS, get_own_bank
from wafira.transfers.beneficiaries import (
    describe_beneficiary,
    load_beneficiaries,
    save_beneficiary,
)
from wafira.transfers.limits import TransferSettings, get_remaining_limit
from wafira.transfers.models import Beneficiary
from wafira.transfers.recipients import look_up_recipient
from wafira.transfers.schemas import (
    BankList,
    BeneficiaryList,
    BeneficiaryRequest,
    BeneficiaryResponse,
    BeneficiaryUpdate,
    RecipientRequest,
    TransferLimit,
    TransferQuoteRequest,
    TransferRecipient,
)
from wafira.transfers.service import quote_transfer

router = Router("transfers", authenticate_customer)


@router.get("/transfers/banks")
def list_transfer_banks() -> BankList:
    """List the banks that a transfer can reach."""
    return BankList(items=[get_own_bank(), *OTHER_BANKS.values()])


@router.get("/transfers/limit")
def get_transfer_limit() -> TransferLimit:
    """Return the daily limit and what is left of it today."""
    daily_limit = TransferSettings.load_current().daily_limit
    return TransferLimit(
        daily_limit=daily_limit,
        remaining_amount=get_remaining_limit(get_customer_id(), daily_limit),
    )


@router.post("/transfers/recipients")
def check_transfer_recipient(body: RecipientRequest) -> TransferRecipient:
    """Return an account's holder and the fee of a transfer to it."""
    return look_up_recipient(get_customer_id(), body, TransferSettings.load_current())


@router.post("/transfers/quotes")
def create_transfer_quote(body: TransferQuoteRequest) -> QuoteResponse:
    """Price a transfer to an account of this bank or another."""
    return quote_transfer(get_customer_id(), body)


@router.get("/beneficiaries")
def list_beneficiaries() -> BeneficiaryList:
    """List saved and recently paid beneficiaries."""
    return load_beneficiaries(get_customer_id())


@router.post("/beneficiaries")
def create_beneficiary(body: BeneficiaryRequest) -> BeneficiaryResponse:
    """Check an account's holder and save it."""
    return describe_beneficiary(save_beneficiary(get_customer_id(), body))


@router.put("/beneficiaries/<id>")
def update_beneficiary(path: IdPath, body: BeneficiaryUpdate) -> BeneficiaryResponse:
    """Set or clear a beneficiary's nickname."""
    beneficiary = get_own_record(Beneficiary, get_customer_id(), path.id)
    beneficiary.nickname = body.nickname
    return describe_beneficiary(beneficiary)


@router.delete("/beneficiaries/<id>")
def delete_beneficiary(path: IdPath) -> None:
    """Remove a beneficiary from the saved and recent lists."""
    db.session.delete(get_own_record(Beneficiary, get_customer_id(), path.id))
