"""The market-data partner. The gold price holds still until a `/control` route moves it."""

import math
import zlib
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.config import API_KEY
from dev.simulator.core import get_simulator, simulate_outage
from wafira.clock import WIB, get_current_time

DEFAULT_BUYBACK_PER_GRAM = 2_000_000
NAV_EPOCH = date(2027, 1, 1)
NAV_PUBLICATION_HOUR = 19
# Yearly growth and size of the swings, by the first two letters of a fund's code.
FUND_BEHAVIOURS = {"MM": (0.048, 0.0002), "SK": (0.062, 0.004), "EQ": (0.11, 0.03)}
DEFAULT_FUND_BEHAVIOUR = (0.08, 0.014)

feed = Blueprint("market_data", __name__, url_prefix="/market_data")
control = Blueprint("market_data_control", __name__, url_prefix="/control")
BLUEPRINTS = [feed, control]


@dataclass
class Market:
    buyback_per_gram: int = DEFAULT_BUYBACK_PER_GRAM


@feed.before_request
def check_request() -> ResponseReturnValue | None:
    if request.headers.get("Authorization") != f"Bearer {API_KEY}":
        return {}, 401
    return simulate_outage("market_data")


@feed.get("/gold")
def read_gold_tick() -> ResponseReturnValue:
    market = get_simulator().get_state(Market)
    return {"at": get_current_time().isoformat(), "buybackPerGram": market.buyback_per_gram}


def calculate_nav(fund_code: str, day: date) -> Decimal:
    growth, swing = FUND_BEHAVIOURS.get(fund_code[:2], DEFAULT_FUND_BEHAVIOUR)
    day_number, seed = (day - NAV_EPOCH).days, zlib.crc32(fund_code.encode())
    waves = sum(
        weight * math.sin(day_number / period + seed % 97)
        for weight, period in ((1, 23), (0.5, 6.1), (0.2, 1.3))
    )
    nav = (1_100 + seed % 900) * math.exp(growth * day_number / 365) * (1 + swing * waves)
    return Decimal(f"{nav:.4f}")


def list_published_navs(fund_code: str, first_date: date) -> dict[date, Decimal]:
    last_date = (get_current_time().astimezone(WIB) - timedelta(hours=NAV_PUBLICATION_HOUR)).date()
    days = (
        first_date + timedelta(days=offset) for offset in range((last_date - first_date).days + 1)
    )
    return {day: calculate_nav(fund_code, day) for day in days if day.isoweekday() <= 5}


@feed.get("/navs")
def read_navs() -> ResponseReturnValue:
    navs = list_published_navs(request.args["fund"], date.fromisoformat(request.args["since"]))
    return {"items": [{"date": day.isoformat(), "nav": str(nav)} for day, nav in navs.items()]}


@control.post("/gold-price")
def set_gold_price() -> ResponseReturnValue:
    get_simulator().get_state(Market).buyback_per_gram = request.get_json()["buybackPerGram"]
    return {}
