import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from wafira.api.schemas import ApiModel, RequestModel, Rupiah
from wafira.ledger.details import TransactionDetails
from wafira.text_input import collapse_whitespace
from wafira.transfers.banks import Bank


def normalize_account_number(text: str) -> str:
    digits = re.sub(r"[\s.\-]", "", text)
    if not re.fullmatch(r"[0-9]{5,34}", digits):
        raise ValueError("must be 5 to 34 digits")
    return digits


def normalize_optional_text(text: str | None) -> str | None:
    return collapse_whitespace(text or "") or None


BankCode = Annotated[str, Field(pattern=r"^[0-9]{3}$")]
AnyBankAccountNumber = Annotated[
    str, Field(max_length=60), AfterValidator(normalize_account_number)
]
OptionalLabel = Annotated[str | None, Field(max_length=50), AfterValidator(normalize_optional_text)]


class RecipientRequest(RequestModel):
    bank_code: BankCode | None = Field(default=None, description="Omit for this bank")
    account_number: AnyBankAccountNumber


class TransferQuoteRequest(RecipientRequest):
    amount: Rupiah
    note: OptionalLabel = None


class BeneficiaryUpdate(RequestModel):
    nickname: OptionalLabel = None


class BeneficiaryRequest(RecipientRequest, BeneficiaryUpdate):
    pass


class BankList(ApiModel):
    items: list[Bank] = Field(description="This bank comes first")


class TransferLimit(ApiModel):
    daily_limit: int
    remaining_amount: int


class TransferRecipient(ApiModel):
    bank_code: str
    bank_name: str
    account_number: str
    name: str
    fee: int
    is_own_account: bool


class BeneficiaryResponse(ApiModel):
    id: UUID
    bank_code: str
    bank_name: str
    account_number: str
    name: str
    nickname: str | None


class BeneficiaryList(ApiModel):
    saved: list[BeneficiaryResponse] = Field(description="In alphabetical order")
    recent: list[BeneficiaryResponse] = Field(description="The last paid, newest first")


class TransferDetails(TransactionDetails):
    """The bank and account are the other party's."""

    bank_code: str
    bank_name: str
    account_number: str
    note: str | None


class InternalTransferDetails(TransferDetails):
    kind: Literal["internal_transfer"] = "internal_transfer"
    is_own_account: bool


class InterbankTransferDetails(TransferDetails):
    kind: Literal["interbank_transfer"] = "interbank_transfer"
    # Set when the quote is paid, so that a resend repeats the first request exactly.
    source_account_number: str | None = None
    sent_at: datetime | None = None


class IncomingTransferDetails(TransferDetails):
    """`account_number` holds only the sender's last four digits."""

    kind: Literal["incoming_transfer"] = "incoming_transfer"
