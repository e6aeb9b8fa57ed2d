import pytest
from pydantic import SecretStr

from dev.simulator.core import FailureMode
from tests.support.qr import quote_qr_payment


@pytest.fixture
def read_metrics(app, client, monkeypatch):
    monkeypatch.setattr(app.extensions["config"], "metrics_token", SecretStr("token"))
    return lambda: client.get("/metrics", headers={"Authorization": "Bearer token"}).text


def test_pending_payment_is_counted_with_its_age(customer, simulator, clock, read_metrics):
    simulator.set_failure_mode("qris", FailureMode.TIMEOUT_AFTER_ACCEPTING)
    customer.pay_quote(quote_qr_payment(customer))
    clock.advance(seconds=90)

    metrics = read_metrics()

    assert 'wafira_recent_payments{status="pending",type="qr"} 1.0' in metrics
    assert "wafira_oldest_pending_seconds 90.0" in metrics


def test_job_lag_is_the_time_past_its_interval(clock, run_jobs, read_metrics):
    run_jobs("check_pending_payments")
    clock.advance(seconds=65)

    assert 'wafira_job_lag_seconds{job="check_pending_payments"} 60.0' in read_metrics()


def test_partner_latency_is_recorded(customer, read_metrics):
    quote_qr_payment(customer)

    assert 'wafira_partner_request_seconds_count{partner="qris"}' in read_metrics()
