from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from wafira.api.schemas import ApiModel, LocalizedText, RequestModel, Rupiah, SixDigits
from wafira.hajj.models import HajjRunFailure, HajjRunStatus, PilgrimageKind
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import AccountStatus


class HajjAccountResponse(ApiModel):
    id: UUID
    number: str
    status: AccountStatus
    balance: int


class HajjPlanResponse(ApiModel):
    source_account_id: UUID
    monthly_amount: int
    day_of_month: int
    active: bool = Field(description="False while paused")
    due_date: date
    next_run: date = Field(description="Later than `dueDate` while a failed run is retried")


class HajjOverview(ApiModel):
    account: HajjAccountResponse | None
    plan: HajjPlanResponse | None
    target: int
    projected_date: date | None = Field(description="When the active plan reaches the target")
    min_opening_deposit: int
    min_deposit: int


class HajjDepositRequest(RequestModel):
    amount: Rupiah


class HajjPlanTerms(RequestModel):
    monthly_amount: Rupiah
    day_of_month: int = Field(strict=True, ge=1, le=28)


class HajjPlanPreview(ApiModel):
    next_run: date
    projected_date: date | None


class HajjPlanRequest(HajjPlanTerms):
    source_account_id: UUID
    pin: SixDigits


class HajjRunResponse(ApiModel):
    id: UUID
    due_date: date
    amount: int
    status: HajjRunStatus
    attempt_count: int
    failure: HajjRunFailure | None
    transaction_id: UUID | None


class HajjRunPage(ApiModel):
    items: list[HajjRunResponse]
    next_cursor: UUID | None


class PilgrimagePackageResponse(ApiModel):
    id: UUID
    kind: PilgrimageKind
    name: LocalizedText
    description: LocalizedText
    inclusions: LocalizedText
    organizer: str
    contact_phone: str
    price: int
    day_count: int
    departure_city: str
    departure_date: date | None


class PilgrimagePackageList(ApiModel):
    items: list[PilgrimagePackageResponse]


class HajjDepositDetails(TransactionDetails):
    kind: Literal["hajj_deposit"] = "hajj_deposit"
    # None on the quote that opens the account.
    account_number: str | None
    is_opening: bool = False
    is_scheduled: bool = False


class HajjClosingDetails(TransactionDetails):
    kind: Literal["hajj_closing"] = "hajj_closing"
    account_number: str
