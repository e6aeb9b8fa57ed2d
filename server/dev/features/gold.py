import math
from datetime import timedelta
from decimal import Decimal

import sqlalchemy as sa
from flask import Blueprint, request
from flask.blueprints import BlueprintSetupState

from dev.feature import DevFeature, PanelAction
from dev.routes import call_simulator
from dev.simulator.partners.market_data import DEFAULT_BUYBACK_PER_GRAM
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.clock import get_current_time
from wafira.database import JsonObject, db
from wafira.gold.holdings import add_gold
from wafira.gold.models import GoldPrice
from wafira.gold.prices import (
    calculate_buy_cost,
    find_last_received_price,
    get_latest_gold_price,
    refresh_gold_price,
    store_gold_price,
)

HISTORY_DAY_COUNT = 400
MAX_UNATTENDED_AGE = timedelta(minutes=2)

blueprint = Blueprint("dev_gold", __name__)


def calculate_sample_price(age_days: float) -> int:
    """Return a rising, uneven buyback price that ends at the simulator's default."""
    waves = 0.012 * math.sin(age_days / 11) + 0.005 * math.sin(age_days / 2.3)
    noise = 0.0012 * math.sin(age_days * 9)
    return round(DEFAULT_BUYBACK_PER_GRAM * (1 - 0.0005 * age_days - waves - noise) / 100) * 100


def seed_catalog() -> None:
    now = get_current_time()
    ages = [*(hour / 24 for hour in range(1, 48)), *range(2, HISTORY_DAY_COUNT + 1)]
    prices = {now - timedelta(days=age): calculate_sample_price(age) for age in ages}
    db.session.execute(
        sa.insert(GoldPrice),
        [
            {"at": at, "sell_per_gram": price, "buy_per_gram": price * 105 // 100}
            for at, price in prices.items()
        ],
    )
    store_gold_price(now, DEFAULT_BUYBACK_PER_GRAM)


@blueprint.record_once
def schedule_price_refresh_first(state: BlueprintSetupState) -> None:
    """After the clock advances, the other jobs must find a fresh price."""
    state.app.extensions["jobs"].sort(key=lambda job: job.run is not refresh_gold_price)


@blueprint.before_app_request
def refresh_unattended_price() -> None:
    """Stand in for the scheduler, which end-to-end tests do not start."""
    if "Authorization" not in request.headers and not request.path.startswith("/console/"):
        return
    price = find_last_received_price()
    if price and get_current_time() - price.at > MAX_UNATTENDED_AGE:
        refresh_gold_price()
        db.session.commit()


@blueprint.post("/gold/grams")
def give_gold() -> JsonObject:
    """Give the signed-in customer `grams` (default 10), at `cost` or today's buy price."""
    authenticate_customer()
    body = request.get_json(silent=True) or {}
    grams = Decimal(str(body.get("grams", 10)))
    cost = body.get("cost") or calculate_buy_cost(grams, get_latest_gold_price())
    add_gold(get_customer_id(), grams, cost)
    db.session.commit()
    return {}


@blueprint.post("/gold/price")
def move_gold_price() -> JsonObject:
    """Move the feed to the body's `sellPerGram`, or by the query's `percent`, and refresh."""
    sell_per_gram = (request.get_json(silent=True) or {}).get("sellPerGram") or (
        get_latest_gold_price().sell_per_gram * (100 + int(request.args["percent"])) // 100
    )
    call_simulator("POST", "/gold-price", {"buybackPerGram": sell_per_gram})
    refresh_gold_price()
    db.session.commit()
    return {}


DEV_FEATURE = DevFeature(
    seed_catalog=seed_catalog,
    blueprint=blueprint,
    actions=[
        PanelAction("Receive 10 g of gold", "/dev/gold/grams"),
        PanelAction("Gold price up 1%", "/dev/gold/price?percent=1"),
        PanelAction("Gold price down 1%", "/dev/gold/price?percent=-1"),
        PanelAction("Implausible gold price", "/dev/gold/price?percent=50"),
    ],
)
