"""Tests run on real PostgreSQL and call the partner simulator over loopback."""

import re
from uuid import uuid4

import httpx
import pytest
from flask_migrate import upgrade

from dev.app import MINIMAL_HASH_COST
from dev.config import Ports, create_dev_config
from dev.customers import create_sample_customer
from dev.databases import clear_tables, create_database, drop_database, get_sibling_url
from dev.simulator.partners.messaging import Outbox
from dev.simulator.server import find_free_port, start_simulator
from tests.support.client import CustomerClient
from tests.support.clock import START_TIME, FakeClock
from tests.support.console import StaffClient
from wafira.app import create_app
from wafira.auth.sessions import start_session
from wafira.database import db
from wafira.jobs import publish_pending_tasks, run_job
from wafira.ledger.verification import find_mismatched_accounts, find_unbalanced_transactions
from wafira.partners.http import reset_circuit_breakers


@pytest.fixture(scope="session")
def session_clock():
    return FakeClock()


@pytest.fixture(scope="session")
def ports():
    return Ports(simulator=find_free_port(), smtp=find_free_port())


@pytest.fixture(scope="session")
def session_app(session_clock, ports, tmp_path_factory):
    database_url = get_sibling_url(f"wafira_test_{uuid4().hex[:12]}")
    create_database(database_url)
    config = create_dev_config(
        database_url,
        ports,
        broker_url="memory://",
        upload_directory=tmp_path_factory.mktemp("uploads"),
        **MINIMAL_HASH_COST,
    )
    try:
        app = create_app(config, session_clock)
        app.extensions["celery"].conf.task_always_eager = True
        with app.app_context():
            upgrade()
        yield app
    finally:
        drop_database(database_url)


@pytest.fixture(scope="session")
def running_simulator(session_app, session_clock, ports):
    bank_client = httpx.Client(transport=httpx.WSGITransport(session_app), base_url="http://bank")
    running_simulator = start_simulator(
        session_clock, bank_client, http_port=ports.simulator, smtp_port=ports.smtp, hold_seconds=0
    )
    yield running_simulator
    running_simulator.stop()


@pytest.fixture
def app(session_app, session_clock, running_simulator):
    """The production application on an empty database. The ledger must balance afterwards."""
    session_clock.now = START_TIME
    running_simulator.simulator.reset()
    reset_circuit_breakers(session_app)
    with session_app.app_context():
        clear_tables()
    yield session_app
    with session_app.app_context():
        assert find_unbalanced_transactions() == []
        assert find_mismatched_accounts() == []


@pytest.fixture
def clock(app, session_clock):
    return session_clock


@pytest.fixture
def simulator(app, running_simulator):
    return running_simulator.simulator


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def create_customer(app):
    def create(**fields):
        with app.app_context():
            sample = create_sample_customer(**fields)
            access_token = start_session(sample.customer_id, "Test phone") if sample.pin else None
            db.session.commit()
        return CustomerClient(app, sample, access_token)

    return create


@pytest.fixture
def customer(create_customer):
    return create_customer(balance=100_000)


@pytest.fixture
def administrator(app):
    return StaffClient(app, "administrator")


@pytest.fixture
def reviewer(app):
    return StaffClient(app, "reviewer", "Bayu Pratama")


@pytest.fixture
def run_jobs(app):
    """Run the jobs with the given function names, or every job."""

    def run(*names):
        jobs = {job.name: job for job in app.extensions["jobs"]}
        for name in names or jobs:
            with app.app_context():
                run_job(jobs[name])
                publish_pending_tasks()

    return run


@pytest.fixture
def list_messages(simulator):
    """List the texts sent to a phone number or e-mail address, oldest first."""
    return lambda recipient: [
        item.text for item in simulator.get_state(Outbox).messages if item.recipient == recipient
    ]


@pytest.fixture
def read_otp(list_messages):
    return lambda recipient: re.findall(r"\b\d{6}\b", " ".join(list_messages(recipient)))[-1]


@pytest.fixture
def change_email(customer, read_otp):
    """Replace `customer`'s e-mail address, which starts the security cap."""

    def change():
        email = "new@example.com"
        token = customer.post("/contact-changes", pin=customer.pin, email=email).json["token"]
        customer.post("/otp/verify", verificationToken=token, code=read_otp(email))
        customer.post("/contact-changes/complete", verificationToken=token)

    return change
