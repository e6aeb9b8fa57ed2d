from decimal import Decimal

import pytest

from tests.support.gold import give_gold
from wafira.database import db
from wafira.gold.errors import InsufficientGoldError
from wafira.gold.holdings import (
    find_mismatched_gold_holdings,
    get_gold_holding,
    move_gold,
    remove_gold,
)
from wafira.gold.models import GoldBucket


def test_purchases_average_the_cost(customer):
    give_gold(customer, 1, cost=1_000_000)
    give_gold(customer, 3, cost=6_000_000)
    holding = customer.get("/gold/holding").json
    assert (holding["grams"], holding["avgCost"]) == ("4.0000", 1_750_000)


def test_a_sale_of_pledged_grams_keeps_the_average_cost(app, customer):
    give_gold(customer, 4, cost=7_000_000)
    with app.app_context():
        move_gold(customer.customer_id, Decimal(3), GoldBucket.FREE, GoldBucket.PLEDGED)
        remove_gold(customer.customer_id, Decimal(1), 2_000_000, GoldBucket.PLEDGED)
        db.session.commit()
    holding = customer.get("/gold/holding").json
    assert (holding["freeGrams"], holding["pledgedGrams"]) == ("1.0000", "2.0000")
    assert holding["avgCost"] == 1_750_000


def test_a_move_of_more_grams_than_the_bucket_holds_is_refused(app, customer):
    give_gold(customer, 1)
    with app.app_context(), pytest.raises(InsufficientGoldError):
        move_gold(customer.customer_id, Decimal("1.0001"), GoldBucket.FREE, GoldBucket.RESERVED)


def test_the_conservation_check_finds_grams_without_a_movement(app, customer):
    give_gold(customer, 1)
    with app.app_context():
        get_gold_holding(customer.customer_id).pledged_grams += 1
        assert find_mismatched_gold_holdings() == [customer.customer_id]
