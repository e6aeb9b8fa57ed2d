"""The simulator's in-memory state and failure modes."""

import time
from collections.abc import Callable
from dataclasses import dataclass, field
from enum import StrEnum
from threading import RLock
from typing import Any, TypeVar

import httpx
from flask import current_app

State = TypeVar("State")

PARTNER_NAMES = ("qris", "interbank", "billers", "card_issuer", "market_data", "sms_gateway")


class FailureMode(StrEnum):
    NONE = "none"
    # Every call.
    SLOW = "slow"
    SERVER_ERROR = "server_error"
    MALFORMED = "malformed"
    # Payment calls only.
    TIMEOUT_AFTER_ACCEPTING = "timeout_after_accepting"
    TIMEOUT_BEFORE_ACCEPTING = "timeout_before_accepting"
    REFUSAL = "refusal"


@dataclass
class Simulator:
    bank_client: httpx.Client
    # How long a timeout mode holds its request; a slow reply takes half of it.
    hold_seconds: float
    failure_modes: dict[str, FailureMode] = field(default_factory=dict)
    states: dict[Callable[[], Any], Any] = field(default_factory=dict)
    lock: RLock = field(default_factory=RLock)

    def get_state(self, state_class: Callable[[], State]) -> State:
        """Return the one instance of a partner's state class, which `reset` discards."""
        with self.lock:
            if state_class not in self.states:
                self.states[state_class] = state_class()
            state: State = self.states[state_class]
            return state

    def set_failure_mode(self, partner_name: str, mode: FailureMode) -> None:
        self.failure_modes[partner_name] = mode

    def reset(self) -> None:
        self.failure_modes.clear()
        self.states.clear()


def get_simulator() -> Simulator:
    simulator: Simulator = current_app.extensions["simulator"]
    return simulator


def get_failure_mode(partner_name: str) -> FailureMode:
    return get_simulator().failure_modes.get(partner_name, FailureMode.NONE)


def simulate_outage(partner_name: str) -> tuple[str, int] | None:
    """Return the reply of a failure mode that affects every call, or None to carry on."""
    mode = get_failure_mode(partner_name)
    if mode is FailureMode.SLOW:
        time.sleep(get_simulator().hold_seconds / 2)
    replies = {
        FailureMode.SERVER_ERROR: ('{"responseCode":"5000001"}', 500),
        FailureMode.MALFORMED: ("<html>Bad gateway", 200),
    }
    return replies.get(mode)
