"""Pays quotes through the real pipeline at a past time, to give seed data a history."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import uuid4

from flask import current_app

from dev.customers import SampleCustomer
from wafira.ledger.schemas import TransactionResponse
from wafira.payments.schemas import PaymentRequest, QuoteResponse
from wafira.payments.service import pay_quote


@contextmanager
def rewind_clock(duration: timedelta) -> Iterator[None]:
    """Affects this process only, so use it where nothing else is served at the same time."""
    clock = current_app.extensions["clock"]
    current_app.extensions["clock"] = lambda: clock() - duration
    try:
        yield
    finally:
        current_app.extensions["clock"] = clock


def pay_sample_quote(customer: SampleCustomer, quote: QuoteResponse) -> TransactionResponse:
    assert customer.pin
    request = PaymentRequest(quote_id=quote.id, account_id=customer.account_id, pin=customer.pin)
    return pay_quote(customer.customer_id, str(uuid4()), request)
