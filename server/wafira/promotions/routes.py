from uuid import UUID

import sqlalchemy as sa

from wafira.api.router import Router
from wafira.api.schemas import ApiModel, LocalizedText
from wafira.auth.sessions import authenticate_customer
from wafira.clock import get_business_date
from wafira.database import db
from wafira.promotions.models import Promotion, PromotionDestination, PromotionTheme

router = Router("promotions", authenticate_customer)

MAX_SHOWN_COUNT = 5


class PromotionResponse(ApiModel):
    id: UUID
    title: LocalizedText
    subtitle: LocalizedText
    destination: PromotionDestination
    theme: PromotionTheme


class PromotionList(ApiModel):
    items: list[PromotionResponse]


@router.get("/promotions")
def list_current_promotions() -> PromotionList:
    today = get_business_date()
    promotions = db.session.scalars(
        sa.select(Promotion)
        .where(
            Promotion.is_active,
            sa.func.coalesce(Promotion.starts_on, today) <= today,
            sa.func.coalesce(Promotion.ends_on, today) >= today,
        )
        .order_by(Promotion.position, Promotion.id)
        .limit(MAX_SHOWN_COUNT)
    )
    return PromotionList(items=[PromotionResponse.model_validate(item) for item in promotions])
