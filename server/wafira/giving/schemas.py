from datetime import date
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from wafira.api.paging import PageQuery
from wafira.api.schemas import ApiModel, LocalizedText, RequestModel, Rupiah
from wafira.giving.models import CampaignCause, CampaignKind
from wafira.ledger.details import TransactionDetails

GivingPurpose = Literal["donation", "infaq", "charity"]


class InstitutionResponse(ApiModel):
    id: UUID
    name: str
    description: LocalizedText
    zakat_licence_number: str | None = Field(description="Set if it may receive zakat")


class InstitutionList(ApiModel):
    items: list[InstitutionResponse]
    min_amount: int


class CampaignResponse(ApiModel):
    id: UUID
    kind: CampaignKind
    cause: CampaignCause
    title: LocalizedText
    description: LocalizedText
    institution: InstitutionResponse
    target: int
    collected: int
    donation_count: int
    ends_on: date | None


class CampaignDetail(ApiModel):
    campaign: CampaignResponse
    is_open: bool


class CampaignQuery(PageQuery):
    kind: CampaignKind | None = None


class CampaignPage(ApiModel):
    items: list[CampaignResponse]
    next_cursor: UUID | None


class GivingQuoteRequest(RequestModel):
    amount: Rupiah
    campaign_id: UUID | None = None
    institution_id: UUID | None = None
    is_charity: bool = Field(default=False, description="With `institutionId`: sedekah, not infaq")

    @model_validator(mode="after")
    def require_one_recipient(self) -> Self:
        if (self.campaign_id is None) == (self.institution_id is None):
            raise ValueError("exactly one of campaignId and institutionId is required")
        return self


class GivingDetails(TransactionDetails):
    kind: Literal["giving"] = "giving"
    purpose: GivingPurpose
    institution_id: UUID
    campaign_id: UUID | None = None
    campaign_title: LocalizedText | None = None
