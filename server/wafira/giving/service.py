"""Donations, infaq and charity, to a campaign or straight to an institution."""

from uuid import UUID

import sqlalchemy as sa
from pydantic import Field

from wafira.api.schemas import LocalizedText
from wafira.clock import get_business_date
from wafira.database import db
from wafira.errors import NotFoundError
from wafira.giving.errors import CampaignClosedError
from wafira.giving.funds import credit_fund, get_receiving_institution
from wafira.giving.models import Campaign, GivingFund, Institution
from wafira.giving.schemas import GivingDetails, GivingQuoteRequest
from wafira.ledger.models import TransactionType
from wafira.payments.errors import AmountBelowMinimumError
from wafira.payments.handlers import Payment, PaymentEffect, PaymentHandler
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse
from wafira.product_settings import ProductSettings

FUNDS_BY_PURPOSE = {
    "donation": GivingFund.DONATION,
    "infaq": GivingFund.INFAQ,
    "charity": GivingFund.INFAQ,
}


class GivingSettings(ProductSettings):
    key = "giving"
    title = "Donation and infaq"

    min_amount: int = Field(default=1_000, ge=1, le=1_000_000, title="Minimum amount (Rp)")


def is_campaign_open() -> sa.ColumnElement[bool]:
    """A campaign that has reached its target stays open until it ends."""
    return (
        Campaign.is_active
        & (Campaign.ends_on.is_(None) | (Campaign.ends_on >= get_business_date()))
        & Campaign.institution.has(Institution.is_active)
    )


def get_campaign(campaign_id: UUID) -> tuple[Campaign, bool]:
    """Return the campaign and whether it is open."""
    row = db.session.execute(
        sa.select(Campaign, is_campaign_open()).where(Campaign.id == campaign_id)
    ).one_or_none()
    if row is None:
        raise NotFoundError(f"No campaign {campaign_id}")
    return row[0], row[1]


def describe_gift(request: GivingQuoteRequest) -> GivingDetails:
    if request.campaign_id is None:
        assert request.institution_id
        return GivingDetails(
            purpose="charity" if request.is_charity else "infaq",
            institution_id=request.institution_id,
        )
    campaign, is_open = get_campaign(request.campaign_id)
    if not is_open:
        raise CampaignClosedError(f"Campaign {campaign.id} is closed")
    return GivingDetails(
        purpose=campaign.kind.value,
        institution_id=campaign.institution_id,
        campaign_id=campaign.id,
        campaign_title=LocalizedText.model_validate(campaign.title),
    )


def quote_gift(customer_id: UUID, request: GivingQuoteRequest) -> QuoteResponse:
    min_amount = GivingSettings.load_current().min_amount
    if request.amount < min_amount:
        raise AmountBelowMinimumError(request.amount, min_amount)
    details = describe_gift(request)
    institution = get_receiving_institution(
        details.institution_id, FUNDS_BY_PURPOSE[details.purpose]
    )
    return create_quote(
        customer_id,
        details,
        counterparty=institution.name,
        payee_key=str(details.campaign_id or institution.id),
        amount=request.amount,
    )


def add_to_campaign(campaign_id: UUID, amount: int) -> None:
    updated_id = db.session.scalar(
        sa.update(Campaign)
        .where(Campaign.id == campaign_id, is_campaign_open())
        .values(collected=Campaign.collected + amount, donation_count=Campaign.donation_count + 1)
        .returning(Campaign.id)
    )
    if updated_id is None:
        raise CampaignClosedError(f"Campaign {campaign_id} is closed")


class GivingHandler(PaymentHandler[GivingDetails]):
    details_model = GivingDetails
    transaction_type = TransactionType.DONATION

    def apply_payment(self, payment: Payment[GivingDetails]) -> PaymentEffect:
        details = payment.details
        if details.campaign_id:
            add_to_campaign(details.campaign_id, payment.amount)
        fund = FUNDS_BY_PURPOSE[details.purpose]
        return PaymentEffect([credit_fund(details.institution_id, fund, payment.amount)])
