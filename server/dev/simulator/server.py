"""The one fake of the outside world. Each module of `partners/` lists its `BLUEPRINTS`."""

import pkgutil
import socket
from dataclasses import dataclass
from importlib import import_module
from threading import Thread

import httpx
import sqlalchemy as sa
from aiosmtpd.controller import Controller
from flask import Blueprint, Flask, request
from werkzeug.serving import BaseWSGIServer, make_server

from dev.config import HOST
from dev.simulator import partners
from dev.simulator.core import (
    PARTNER_NAMES,
    FailureMode,
    Simulator,
    get_failure_mode,
    get_simulator,
)
from dev.simulator.partners.messaging import MailHandler
from dev.simulator.persistence import persist_states
from wafira.clock import Clock
from wafira.database import JsonObject

control = Blueprint("control", __name__, url_prefix="/control")


@control.get("/failure-modes")
def list_failure_modes() -> JsonObject:
    return {
        "modes": list(FailureMode),
        "partners": {name: get_failure_mode(name) for name in PARTNER_NAMES},
    }


@control.post("/failure-modes")
def set_failure_mode() -> JsonObject:
    body = request.get_json()
    get_simulator().set_failure_mode(body["partner"], FailureMode(body["mode"]))
    return list_failure_modes()


@control.post("/reset")
def reset_simulator() -> JsonObject:
    get_simulator().reset()
    return {}


@dataclass
class RunningSimulator:
    simulator: Simulator
    app: Flask
    http_server: BaseWSGIServer
    smtp_server: Controller

    def stop(self) -> None:
        self.http_server.shutdown()
        self.smtp_server.stop()


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        port: int = server.getsockname()[1]
        return port


def start_simulator(
    clock: Clock,
    bank_client: httpx.Client,
    *,
    http_port: int,
    smtp_port: int,
    hold_seconds: float,
    state_engine: sa.Engine | None = None,
) -> RunningSimulator:
    simulator = Simulator(bank_client, hold_seconds)
    app = Flask(__name__)
    app.extensions.update(simulator=simulator, clock=clock)
    app.register_blueprint(control)
    for module in pkgutil.iter_modules(partners.__path__):
        for blueprint in import_module(f"{partners.__name__}.{module.name}").BLUEPRINTS:
            app.register_blueprint(blueprint)
    if state_engine:
        persist_states(app, simulator, state_engine)
    smtp_server = Controller(
        MailHandler(simulator), hostname=HOST, port=smtp_port, ready_timeout=60
    )
    smtp_server.start()
    http_server = make_server(HOST, http_port, app, threaded=True)
    Thread(target=http_server.serve_forever, daemon=True).start()
    return RunningSimulator(simulator, app, http_server, smtp_server)
