from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, SerializeAsAny

from wafira.api.schemas import ApiModel, RequestModel, SixDigits
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import AccountType, Direction, TransactionType
from wafira.ledger.schemas import TransactionResponse

IdempotencyKey = Annotated[str, Field(min_length=1, max_length=100)]


class QuoteResponse(ApiModel):
    id: UUID
    type: TransactionType
    direction: Direction
    counterparty: str
    amount: int
    fee: int
    total: int
    expires_at: datetime
    account_types: list[AccountType] = Field(description="The accounts that may pay it")
    duplicate_paid_at: datetime | None = Field(
        description="When the same payee was paid the same amount, if within 5 minutes"
    )
    details: SerializeAsAny[TransactionDetails]


class PaymentHeader(RequestModel):
    idempotency_key: IdempotencyKey = Field(alias="Idempotency-Key")


class PaymentRequest(RequestModel):
    quote_id: UUID
    account_id: UUID
    pin: SixDigits


class PaymentOutcomeQuery(RequestModel):
    idempotency_key: IdempotencyKey
    quote_id: UUID


class PaymentOutcomeResponse(ApiModel):
    payment: TransactionResponse | None
    is_quote_payable: bool = Field(description="With no payment, false means it was never paid")
