"""Commands that `npm run dev` and the end-to-end tests start: `python -m dev NAME`."""

import json
import logging
import os
import threading
import warnings

import click
import httpx
import sqlalchemy as sa
from celery.exceptions import SecurityWarning
from flask_migrate import upgrade
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.clock import AdjustableClock
from dev.config import HOST, STATE_DIRECTORY, Ports, get_database_url
from dev.databases import create_database, drop_database
from dev.seed import seed_catalog, seed_customers
from dev.simulator.server import start_simulator
from wafira.customers.models import Customer
from wafira.database import db
from wafira.openapi import create_openapi_document


@click.group()
def main() -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)


@main.command("migrate")
def migrate_database() -> None:
    """Create the database if it is absent, and migrate it."""
    create_database(get_database_url())
    AdjustableClock(get_database_url()).create_table()
    with create_dev_app().app_context():
        upgrade()


@main.command("seed")
def seed_database() -> None:
    """Seed an empty database. The simulator must be running."""
    with create_dev_app().app_context():
        if not db.session.scalar(sa.select(sa.exists().select_from(Customer))):
            seed_catalog()
            seed_customers()


@main.command("drop")
def drop_dev_database() -> None:
    drop_database(get_database_url())


@main.command("api")
def run_api() -> None:
    make_server(HOST, Ports().api, create_dev_app(), threaded=True).serve_forever()


@main.command("worker")
def run_worker() -> None:
    # CI runs as root, about which Celery warns.
    warnings.filterwarnings("ignore", category=SecurityWarning)
    celery = create_dev_app().extensions["celery"]
    celery.worker_main(
        ["--quiet", "worker", "--pool=threads", "--concurrency=4", "--loglevel=ERROR"]
    )


@main.command("beat")
def run_beat() -> None:
    celery = create_dev_app().extensions["celery"]
    celery.start(["--quiet", "beat", f"--schedule={STATE_DIRECTORY / 'beat'}", "--loglevel=ERROR"])


@main.command("simulator")
def run_simulator() -> None:
    ports, clock = Ports(), AdjustableClock(get_database_url())
    start_simulator(
        clock,
        httpx.Client(base_url=f"http://{HOST}:{ports.api}"),
        http_port=ports.simulator,
        smtp_port=ports.smtp,
        hold_seconds=float(os.environ.get("DEV_PARTNER_HOLD_SECONDS", 12)),
        state_engine=clock.engine,
    )
    threading.Event().wait()


@main.command("openapi")
def print_openapi() -> None:
    click.echo(json.dumps(create_openapi_document(create_dev_app()), indent=2, sort_keys=True))


main()
