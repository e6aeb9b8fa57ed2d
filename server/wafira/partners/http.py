"""The HTTP client that every partner call uses."""

import logging
from functools import cache
from typing import Any

import httpx

from wafira.context import get_config
from wafira.errors import PartnerUnavailableError

logger = logging.getLogger(__name__)


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client()


def send_request(partner_name: str, method: str, url: str, **options: Any) -> httpx.Response:
    """Raise PartnerUnavailableError when no reply arrives; the partner may still have acted."""
    try:
        return get_http_client().request(
            method, url, timeout=get_config().partner_timeout_seconds, **options
        )
    except httpx.HTTPError as error:
        logger.warning(
            "Partner call failed", extra={"partner": partner_name, "error": type(error).__name__}
        )
        raise PartnerUnavailableError(f"{partner_name} did not answer") from None
