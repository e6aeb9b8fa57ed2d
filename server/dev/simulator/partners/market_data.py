"""The market-data partner. The gold price holds still until a `/control` route moves it."""

from dataclasses import dataclass

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.config import API_KEY
from dev.simulator.core import get_simulator, simulate_outage
from wafira.clock import get_current_time

DEFAULT_BUYBACK_PER_GRAM = 2_000_000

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


@control.post("/gold-price")
def set_gold_price() -> ResponseReturnValue:
    get_simulator().get_state(Market).buyback_per_gram = request.get_json()["buybackPerGram"]
    return {}
