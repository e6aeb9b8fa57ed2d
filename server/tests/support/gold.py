from decimal import Decimal

import httpx

from wafira.clock import get_current_time
from wafira.context import get_config
from wafira.database import db
from wafira.gold.holdings import add_gold, find_mismatched_gold_holdings
from wafira.gold.prices import store_gold_price

SELL_PER_GRAM = 2_000_000
BUY_PER_GRAM = 2_100_000


def set_feed_price(app, sell_per_gram):
    """Change what the simulator reports to the next `refresh_gold_price` job."""
    with app.app_context():
        simulator_url = get_config().market_data.base_url.removesuffix("/market_data")
    body = {"buybackPerGram": sell_per_gram}
    httpx.post(f"{simulator_url}/control/gold-price", json=body).raise_for_status()


def set_gold_price(app, sell_per_gram=SELL_PER_GRAM):
    """Store a tradable price, 5% higher to buy. It goes stale after 5 minutes of the clock."""
    set_feed_price(app, sell_per_gram)
    with app.app_context():
        store_gold_price(get_current_time(), sell_per_gram)
        db.session.commit()


def give_gold(customer, grams, cost=None):
    grams = Decimal(str(grams))
    with customer.app.app_context():
        add_gold(customer.customer_id, grams, int(grams * BUY_PER_GRAM) if cost is None else cost)
        db.session.commit()


def assert_gold_is_conserved(app):
    with app.app_context():
        assert find_mismatched_gold_holdings() == []
