from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from wafira.api.paging import PageQuery
from wafira.api.schemas import ApiModel, RequestModel
from wafira.support.models import SupportReason

MAX_MESSAGE_LENGTH = 1000


class SupportCaseRequest(RequestModel):
    transaction_id: UUID
    reason: SupportReason
    message: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_MESSAGE_LENGTH)]

    @model_validator(mode="after")
    def check_message_presence(self) -> Self:
        if self.reason is SupportReason.OTHER and not self.message:
            raise ValueError('message is required with reason "other"')
        return self


class SupportCaseQuery(PageQuery):
    transaction_id: UUID | None = None


class SupportCaseResponse(ApiModel):
    id: UUID
    created_at: datetime
    transaction_id: UUID
    reason: SupportReason
    message: str
    reply: str | None
    replied_at: datetime | None


class SupportCasePage(ApiModel):
    items: list[SupportCaseResponse]
    next_cursor: UUID | None
