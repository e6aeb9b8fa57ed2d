from dataclasses import replace

import pytest

from dev.qris_codes import create_qris_payload
from wafira.partners import lookup_limit


@pytest.fixture(autouse=True)
def exhaust_limit(customer, monkeypatch):
    limit = replace(lookup_limit.LOOKUP_LIMIT, max_request_count=1)
    monkeypatch.setattr(lookup_limit, "LOOKUP_LIMIT", limit)
    customer.post("/qr/decode", payload=create_qris_payload())


def test_lookups_past_the_limit_are_refused(customer):
    responses = [
        customer.post("/qr/decode", payload=create_qris_payload()),
        customer.post("/qr/quotes", payload=create_qris_payload(), amount=10_000),
        customer.get("/card/dashboard"),
        customer.post("/card/quotes", option="full"),
    ]

    assert [response.status_code for response in responses] == [429] * 4


def test_another_customer_is_not_limited(create_customer):
    assert create_customer().post("/qr/decode", payload=create_qris_payload()).status_code == 200
