"""The market-data partner: the gold buyback price and funds' net asset values (NAV)."""

from datetime import date
from decimal import Decimal
from typing import TypeVar

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from wafira.context import get_config
from wafira.errors import PartnerUnavailableError
from wafira.partners.http import send_request


class MarketDataModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class GoldTick(MarketDataModel):
    at: AwareDatetime
    buyback_per_gram: int = Field(gt=0, le=10**10)


class PublishedNav(MarketDataModel):
    date: date
    nav: Decimal = Field(gt=0, le=10**9, decimal_places=4)


class NavReply(MarketDataModel):
    items: list[PublishedNav] = Field(max_length=5_000)


Reply = TypeVar("Reply", bound=MarketDataModel)


def fetch_reply(reply_model: type[Reply], path: str, **query: str) -> Reply:
    partner = get_config().market_data
    response = send_request(
        "market_data",
        "GET",
        f"{partner.base_url}{path}",
        params=query,
        headers={"Authorization": f"Bearer {partner.api_key.get_secret_value()}"},
    )
    if not response.is_success:
        raise PartnerUnavailableError(f"market_data answered {response.status_code}")
    try:
        return reply_model.model_validate_json(response.content)
    except ValidationError:
        raise PartnerUnavailableError(f"market_data sent an invalid reply to {path}") from None


def fetch_gold_tick() -> GoldTick:
    return fetch_reply(GoldTick, "/gold")


def fetch_navs(fund_code: str, first_date: date) -> list[PublishedNav]:
    """Return the NAV of each exchange day from `first_date` on that has been published."""
    return fetch_reply(NavReply, "/navs", fund=fund_code, since=first_date.isoformat()).items
