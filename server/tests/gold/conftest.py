import pytest

from tests.support.gold import assert_gold_is_conserved, set_gold_price


@pytest.fixture(autouse=True)
def gold_market(app):
    set_gold_price(app)
    yield
    assert_gold_is_conserved(app)
