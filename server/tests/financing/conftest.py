from datetime import timedelta

import pytest

from tests.support.gold import assert_gold_is_conserved, set_gold_price


@pytest.fixture
def customer(app, create_customer):
    """Has 50,000,000. Gold sells at 2,000,000 a gram and costs 2,100,000."""
    set_gold_price(app)
    yield create_customer(balance=50_000_000)
    assert_gold_is_conserved(app)


@pytest.fixture
def advance_days(clock, customer):
    """Advance the clock in steps, using the session so that it stays signed in."""

    def advance(day_count):
        end_time = clock.now + timedelta(days=day_count)
        while clock.now < end_time:
            clock.now = min(end_time, clock.now + timedelta(days=60))
            customer.get("/accounts")

    return advance
