from datetime import datetime
from uuid import UUID

from pydantic import SerializeAsAny

from wafira.api.schemas import ApiModel
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import Direction, TransactionStatus, TransactionType


class TransactionResponse(ApiModel):
    id: UUID
    account_id: UUID
    type: TransactionType
    direction: Direction
    status: TransactionStatus
    amount: int
    fee: int
    total: int
    counterparty: str
    reference: str
    partner_reference: str | None
    related_transaction_id: UUID | None
    created_at: datetime
    details: SerializeAsAny[TransactionDetails]
