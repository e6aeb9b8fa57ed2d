"""What a domain adds to development. Each module of `dev/features` declares one `DEV_FEATURE`."""

import pkgutil
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from importlib import import_module
from pathlib import Path

from flask import Blueprint

from dev.customers import SampleCustomer


@dataclass(frozen=True)
class Sample:
    """A value that the control panel lists. The fake camera scans those of the group "QR codes"."""

    group: str
    label: str
    value: str


@dataclass(frozen=True)
class PanelAction:
    """A control-panel button. It posts to `path` with the signed-in customer's bearer token."""

    label: str
    path: str


@dataclass(frozen=True)
class DevFeature:
    # Reference data that every journey needs, such as billers or funds. Runs on each reset.
    seed_catalog: Callable[[], None] | None = None
    # A believable past for the main test login.
    seed_history: Callable[[SampleCustomer], None] | None = None
    blueprint: Blueprint | None = None
    list_samples: Callable[[], Sequence[Sample]] | None = None
    actions: Sequence[PanelAction] = ()


def load_dev_features() -> list[DevFeature]:
    modules = pkgutil.iter_modules([str(Path(__file__).parent / "features")])
    return [import_module(f"dev.features.{module.name}").DEV_FEATURE for module in modules]
