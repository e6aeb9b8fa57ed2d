"""A ceiling on every client's request rate. It is counted in memory, so it costs no query."""

import time
from collections import Counter
from collections.abc import Callable, Hashable
from datetime import timedelta

from wafira.clock import get_current_time
from wafira.errors import RateLimitedError

WINDOW_SECONDS = 60
MAX_REQUEST_COUNT = 3_000


class RequestThrottle:
    """Counts per process, by the key that `get_client_key` returns for a request."""

    def __init__(self, get_client_key: Callable[[], Hashable]) -> None:
        self.get_client_key = get_client_key
        self.window_ends_at = 0.0
        self.request_counts: Counter[Hashable] = Counter()

    def count_request(self) -> None:
        now = time.monotonic()
        if now >= self.window_ends_at:
            self.window_ends_at = now + WINDOW_SECONDS
            self.request_counts = Counter()
        client_key = self.get_client_key()
        self.request_counts[client_key] += 1
        if self.request_counts[client_key] > MAX_REQUEST_COUNT:
            raise RateLimitedError(
                f"More than {MAX_REQUEST_COUNT} requests in {WINDOW_SECONDS} seconds",
                retry_at=get_current_time() + timedelta(seconds=self.window_ends_at - now),
            )
