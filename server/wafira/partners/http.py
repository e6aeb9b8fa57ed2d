"""The HTTP client that every partner call uses."""

import logging
from functools import cache
from typing import Any

import httpx
from flask import Flask, current_app
from prometheus_client import Histogram

from wafira.clock import get_current_time
from wafira.context import get_config
from wafira.errors import PartnerUnavailableError
from wafira.partners.circuit_breaker import MAX_CONCURRENT_CALL_COUNT, CircuitBreaker

logger = logging.getLogger(__name__)

# Lets a burst of calls to a healthy partner queue instead of failing.
CALL_SLOT_TIMEOUT_SECONDS = 2

REQUEST_SECONDS = Histogram("wafira_partner_request_seconds", "Partner latency", ["partner"])


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client()


def get_circuit_breaker(partner_name: str) -> CircuitBreaker:
    breakers: dict[str, CircuitBreaker] = current_app.extensions.setdefault("circuit_breakers", {})
    return breakers.get(partner_name) or breakers.setdefault(partner_name, CircuitBreaker())


def reset_circuit_breakers(app: Flask) -> None:
    app.extensions.pop("circuit_breakers", None)


def send_request(partner_name: str, method: str, url: str, **options: Any) -> httpx.Response:
    """Raise PartnerUnavailableError when no reply arrives; the partner may still have acted.

    Only a missing reply counts towards opening the circuit: an error reply frees its worker.
    """
    breaker = get_circuit_breaker(partner_name)
    if not breaker.admit_call(get_current_time()):
        raise PartnerUnavailableError(f"Circuit breaker of {partner_name} is open")
    if not breaker.call_slots.acquire(timeout=CALL_SLOT_TIMEOUT_SECONDS):
        raise PartnerUnavailableError(
            f"{partner_name} has {MAX_CONCURRENT_CALL_COUNT} calls in progress"
        )
    try:
        with REQUEST_SECONDS.labels(partner_name).time():
            response = get_http_client().request(
                method, url, timeout=get_config().partner_timeout_seconds, **options
            )
    except httpx.HTTPError as error:
        breaker.record_failure(get_current_time())
        logger.warning(
            "Partner call failed", extra={"partner": partner_name, "error": type(error).__name__}
        )
        raise PartnerUnavailableError(f"{partner_name} did not answer") from None
    finally:
        breaker.call_slots.release()
    breaker.record_success()
    return response
