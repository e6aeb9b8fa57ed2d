"""Stops calls to a partner that does not answer, so that they cannot occupy the API's workers."""

from datetime import datetime, timedelta
from threading import BoundedSemaphore, Lock

MAX_CONSECUTIVE_FAILURE_COUNT = 5
OPEN_DURATION = timedelta(seconds=30)
# Half of an API worker's threads.
MAX_CONCURRENT_CALL_COUNT = 4


class CircuitBreaker:
    """One partner's state in one process."""

    def __init__(self) -> None:
        self.call_slots = BoundedSemaphore(MAX_CONCURRENT_CALL_COUNT)
        self.lock = Lock()
        self.failure_count = 0
        self.opened_at: datetime | None = None

    def admit_call(self, now: datetime) -> bool:
        """While open, admit one trial call per `OPEN_DURATION`, or when the clock was set back."""
        with self.lock:
            if self.opened_at is None:
                return True
            if self.opened_at <= now < self.opened_at + OPEN_DURATION:
                return False
            self.opened_at = now
            return True

    def record_success(self) -> None:
        with self.lock:
            self.failure_count, self.opened_at = 0, None

    def record_failure(self, now: datetime) -> None:
        with self.lock:
            self.failure_count += 1
            if self.failure_count >= MAX_CONSECUTIVE_FAILURE_COUNT:
                self.opened_at = now
