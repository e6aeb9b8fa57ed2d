import sqlalchemy as sa

from wafira.api.paging import fetch_page
from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.database import db
from wafira.giving.models import Campaign, Institution
from wafira.giving.schemas import (
    CampaignDetail,
    CampaignPage,
    CampaignQuery,
    CampaignResponse,
    GivingQuoteRequest,
    InstitutionList,
    InstitutionResponse,
)
from wafira.giving.service import GivingSettings, get_campaign, is_campaign_open, quote_gift
from wafira.payments.schemas import QuoteResponse

router = Router("giving", authenticate_customer)


@router.get("/giving/institutions")
def list_institutions() -> InstitutionList:
    """List the institutions that accept money, by name."""
    institutions = db.session.scalars(
        sa.select(Institution).where(Institution.is_active).order_by(Institution.name)
    )
    return InstitutionList(
        items=[InstitutionResponse.model_validate(item) for item in institutions],
        min_amount=GivingSettings.load_current().min_amount,
    )


@router.get("/giving/campaigns")
def list_campaigns(query: CampaignQuery) -> CampaignPage:
    """List open campaigns, newest first."""
    statement = sa.select(Campaign).where(is_campaign_open())
    if query.kind:
        statement = statement.where(Campaign.kind == query.kind)
    return CampaignPage.model_validate(fetch_page(statement, query))


@router.get("/giving/campaigns/<id>")
def show_campaign(path: IdPath) -> CampaignDetail:
    """Return a campaign, open or not."""
    campaign, is_open = get_campaign(path.id)
    return CampaignDetail(campaign=CampaignResponse.model_validate(campaign), is_open=is_open)


@router.post("/giving/quotes")
def create_giving_quote(body: GivingQuoteRequest) -> QuoteResponse:
    """Price a donation, infaq or charity."""
    return quote_gift(get_customer_id(), body)
