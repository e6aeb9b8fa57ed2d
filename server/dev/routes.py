"""The `/dev` routes that the control panel and the end-to-end tests call."""

from dataclasses import asdict
from datetime import timedelta
from typing import Any

import httpx
from flask import Blueprint, current_app, request
from pydantic.alias_generators import to_camel, to_snake

from dev.clock import AdjustableClock
from dev.customers import SampleCustomer, create_sample_customer
from dev.databases import clear_tables
from dev.feature import load_dev_features
from dev.seed import seed_catalog, seed_customers
from wafira.auth.sessions import start_session
from wafira.clock import get_current_time
from wafira.database import JsonObject, db
from wafira.jobs import publish_pending_tasks, run_job
from wafira.partners.http import reset_circuit_breakers

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


def call_simulator(method: str, path: str, body: JsonObject | None = None) -> Any:
    """Call one of the simulator's `/control` routes."""
    url = f"{current_app.config['SIMULATOR_URL']}/control{path}"
    return httpx.request(method, url, json=body, timeout=60).raise_for_status().json()


def get_clock() -> AdjustableClock:
    clock: AdjustableClock = current_app.extensions["clock"]
    return clock


def sign_in_customer(customer: SampleCustomer) -> JsonObject:
    access_token = start_session(customer.customer_id, "Preview") if customer.pin else None
    db.session.commit()
    fields = {to_camel(name): value for name, value in asdict(customer).items()}
    return {**fields, "birthDate": customer.birth_date.isoformat(), "accessToken": access_token}


@blueprint.post("/customers")
def create_customer() -> JsonObject:
    fields = {to_snake(name): value for name, value in request.get_json().items()}
    return sign_in_customer(create_sample_customer(**fields))


@blueprint.post("/seed")
def seed_test_logins() -> JsonObject:
    return sign_in_customer(seed_customers())


@blueprint.post("/reset")
def reset_state() -> JsonObject:
    get_clock().set_offset(timedelta())
    call_simulator("POST", "/reset")
    reset_circuit_breakers(current_app)
    clear_tables()
    seed_catalog()
    return get_time()


@blueprint.get("/clock")
def get_time() -> JsonObject:
    return {"now": get_current_time().isoformat()}


@blueprint.post("/clock/advance")
def advance_clock() -> JsonObject:
    """Move the clock forward by `seconds`, then run every job."""
    clock = get_clock()
    clock.set_offset(clock.read_offset() + timedelta(seconds=request.get_json()["seconds"]))
    for job in current_app.extensions["jobs"]:
        run_job(job)
    publish_pending_tasks()
    return get_time()


@blueprint.get("/panel")
def describe_panel() -> JsonObject:
    features = load_dev_features()
    sample_lists = (feature.list_samples() for feature in features if feature.list_samples)
    return {
        "samples": [asdict(sample) for samples in sample_lists for sample in samples],
        "actions": [asdict(action) for feature in features for action in feature.actions],
    }


@blueprint.route("/simulator/<path:path>", methods=["GET", "POST"])
def forward_to_simulator(path: str) -> Any:
    return call_simulator(request.method, f"/{path}", request.get_json(silent=True))
