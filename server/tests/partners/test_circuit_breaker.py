from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event

import httpx
import pytest

from tests.support.qr import quote_qr_payment
from wafira.errors import PartnerUnavailableError
from wafira.partners import http
from wafira.partners.circuit_breaker import MAX_CONCURRENT_CALL_COUNT, MAX_CONSECUTIVE_FAILURE_COUNT


class FakePartner:
    def __init__(self):
        self.request_count = 0
        self.is_answering = False
        self.before_reply = lambda: None

    def handle_request(self, request):
        self.request_count += 1
        self.before_reply()
        if not self.is_answering:
            raise httpx.ReadTimeout("No reply")
        return httpx.Response(200)


@pytest.fixture
def partner(monkeypatch):
    partner = FakePartner()
    client = httpx.Client(transport=httpx.MockTransport(partner.handle_request))
    monkeypatch.setattr(http, "get_http_client", lambda: client)
    return partner


@pytest.fixture
def call_partner(app):
    """Return whether a reply arrived."""

    def call(name="qris"):
        with app.app_context():
            try:
                return http.send_request(name, "GET", "http://partner.test").is_success
            except PartnerUnavailableError:
                return False

    return call


@pytest.fixture
def open_circuit(partner, call_partner):
    for _ in range(MAX_CONSECUTIVE_FAILURE_COUNT):
        call_partner()
    partner.request_count = 0


def test_open_circuit_sends_no_request(partner, call_partner, open_circuit):
    assert not call_partner()
    assert partner.request_count == 0


def test_open_circuit_does_not_affect_another_partner(partner, call_partner, open_circuit):
    partner.is_answering = True

    assert call_partner("billers")


def test_reply_resets_the_failure_count(partner, call_partner):
    for is_answering in [False] * (MAX_CONSECUTIVE_FAILURE_COUNT - 1) + [True, False]:
        partner.is_answering = is_answering
        call_partner()
    partner.is_answering = True

    assert call_partner()


def test_failed_trial_call_keeps_the_circuit_open(partner, call_partner, open_circuit, clock):
    clock.advance(seconds=30)

    call_partner()
    call_partner()

    assert partner.request_count == 1


def test_successful_trial_call_closes_the_circuit(partner, call_partner, open_circuit, clock):
    clock.advance(seconds=30)
    partner.is_answering = True

    assert [call_partner(), call_partner()] == [True, True]


def test_call_above_the_concurrency_limit_is_refused(partner, call_partner, monkeypatch):
    monkeypatch.setattr(http, "CALL_SLOT_TIMEOUT_SECONDS", 0)
    all_calls_started, may_reply = Barrier(MAX_CONCURRENT_CALL_COUNT + 1), Event()
    partner.is_answering = True
    partner.before_reply = lambda: (all_calls_started.wait(), may_reply.wait())

    with ThreadPoolExecutor(MAX_CONCURRENT_CALL_COUNT) as executor:
        calls = [executor.submit(call_partner) for _ in range(MAX_CONCURRENT_CALL_COUNT)]
        all_calls_started.wait()
        partner.before_reply = lambda: None
        results = {name: call_partner(name) for name in ("qris", "billers")}
        may_reply.set()

    assert results == {"qris": False, "billers": True}
    assert all(call.result() for call in calls)


def test_payment_stopped_by_the_breaker_stays_pending_and_is_resent(app, customer, clock, run_jobs):
    quote = quote_qr_payment(customer)
    with app.app_context():
        for _ in range(MAX_CONSECUTIVE_FAILURE_COUNT):
            http.get_circuit_breaker("qris").record_failure(clock.now)

    payment = customer.pay_quote(quote).json
    assert payment["status"] == "pending"
    clock.advance(seconds=30)
    run_jobs("check_pending_payments")

    assert customer.get_payment(payment)["status"] == "success"
    assert customer.get_balance() == 75_000
