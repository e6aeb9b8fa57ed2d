"""The development entry: the real application with an adjustable clock and the `/dev` routes."""

import os

from flask_openapi3 import OpenAPI  # type: ignore[attr-defined]

from dev import routes
from dev.clock import AdjustableClock
from dev.config import HOST, Ports, create_dev_config, get_database_url
from dev.feature import load_dev_features
from wafira.app import create_app

# End-to-end tests set this, since they hash many PINs and codes.
MINIMAL_HASH_COST = {"hash_memory_kibibytes": 8, "hash_iteration_count": 1}


def create_dev_app() -> OpenAPI:
    database_url, ports = get_database_url(), Ports()
    overrides = MINIMAL_HASH_COST if os.environ.get("DEV_MINIMAL_HASH_COST") else {}
    app = create_app(
        create_dev_config(database_url, ports, **overrides), AdjustableClock(database_url)
    )
    app.config["SIMULATOR_URL"] = f"http://{HOST}:{ports.simulator}"
    app.register_blueprint(routes.blueprint)
    for feature in load_dev_features():
        if feature.blueprint:
            app.register_blueprint(feature.blueprint, url_prefix="/dev")
    return app
