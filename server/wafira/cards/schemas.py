from datetime import date, datetime
from decimal import Decimal
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from wafira.api.schemas import ApiModel, RequestModel, Rupiah, SixDigits
from wafira.auth.schemas import VerificationRequest
from wafira.ledger.details import TransactionDetails
from wafira.partners.card_issuer import CardStatus, CardTransactionKind, IssuerId

CardPaymentOption = Literal["full", "minimum", "other"]


class CardTerms(ApiModel):
    annual_fee: int
    monthly_fee_rate: Decimal
    late_charge: int
    min_payment_rate: Decimal
    min_payment_floor: int


class CardResponse(ApiModel):
    id: UUID
    masked_number: str
    holder_name: str
    status: CardStatus
    is_frozen: bool
    is_freeze_pending: bool
    limit: int
    available: int
    outstanding: int
    bill_amount: int
    min_payment: int
    due_date: date
    terms: CardTerms
    synced_at: datetime


class StoredCardResponse(ApiModel):
    card: CardResponse | None


class CardDashboard(StoredCardResponse):
    is_issuer_available: bool = Field(description="When false, `card` is the last known state")
    is_overdue: bool
    pending_payment_id: UUID | None


class CardActivationRequest(RequestModel):
    card_number: str = Field(pattern=r"^[0-9]{16}$", repr=False)
    expiry: str = Field(pattern=r"^(0[1-9]|1[0-2])/[0-9]{2}$", description="MM/YY")


class CardActivationCompletion(VerificationRequest):
    card_pin: SixDigits = Field(repr=False)


class CardUnfreezeRequest(RequestModel):
    pin: SixDigits = Field(repr=False, description="The account's PIN")


class CardPinChangeRequest(CardUnfreezeRequest):
    card_pin: SixDigits = Field(repr=False)


class CardPageQuery(RequestModel):
    cursor: IssuerId | None = None
    limit: int = Field(default=30, ge=1, le=100)


class CardTransactionQuery(CardPageQuery):
    statement_id: IssuerId | None = Field(
        default=None, description="Omit for unbilled transactions"
    )


class CardTransaction(ApiModel):
    id: str
    kind: CardTransactionKind
    description: str
    amount: int
    posted_at: datetime


class CardTransactionPage(ApiModel):
    items: list[CardTransaction]
    next_cursor: str | None


class CardStatement(ApiModel):
    id: str
    statement_date: date
    due_date: date
    bill_amount: int
    min_payment: int


class CardStatementPage(ApiModel):
    items: list[CardStatement]
    next_cursor: str | None


class CardQuoteRequest(RequestModel):
    option: CardPaymentOption
    amount: Rupiah | None = None

    @model_validator(mode="after")
    def check_amount_presence(self) -> Self:
        if (self.option == "other") != (self.amount is not None):
            raise ValueError('amount is required with option "other", and only with it')
        return self


class CardPaymentDetails(TransactionDetails):
    kind: Literal["card_payment"] = "card_payment"
    masked_number: str
    option: CardPaymentOption
    due_date: date
    remaining_bill: int
    remaining_min_payment: int
    previous_payment_id: UUID | None
