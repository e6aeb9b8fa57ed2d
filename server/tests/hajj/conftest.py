import pytest


@pytest.fixture
def saver(create_customer):
    """A customer with 900,000 in savings and 100,000 in hajj savings."""
    customer = create_customer(balance=1_000_000)
    customer.pay_quote(customer.create_quote("/hajj/quotes", amount=100_000))
    return customer
