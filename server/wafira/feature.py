"""What a domain adds to the application. Each domain's `feature.py` declares one."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Protocol

import click
from flask import Blueprint

from wafira.api.router import Router
from wafira.api.schemas import ApiModel
from wafira.jobs import Job, RowTask
from wafira.product_settings import ProductSettings


class RegisteredPaymentHandler(Protocol):
    @property
    def details_model(self) -> type[Any]: ...


@dataclass(frozen=True)
class Feature:
    routers: Sequence[Router] = ()
    # Routes outside the app's API: console pages, public pages and partners' calls.
    blueprints: Sequence[Blueprint] = ()
    payment_handlers: Sequence[RegisteredPaymentHandler] = ()
    # Details of transactions that no payment handler creates, such as an incoming transfer.
    transaction_details: Sequence[type[ApiModel]] = ()
    jobs: Sequence[Job] = ()
    row_tasks: Sequence[RowTask] = ()
    settings: Sequence[type[ProductSettings]] = ()
    commands: Sequence[click.Command] = ()
