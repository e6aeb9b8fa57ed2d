"""The application factory."""

from collections.abc import Hashable, Sequence
from functools import partial
from pathlib import Path

from flask import Response, request
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from flask_openapi3 import Info, OpenAPI  # type: ignore[attr-defined]
from sqlalchemy.engine.interfaces import DBAPIConnection
from werkzeug.middleware.proxy_fix import ProxyFix

from wafira.api.bearer_token import get_bearer_token
from wafira.api.error_responses import ErrorResponse, raise_invalid_request, register_error_handlers
from wafira.api.throttle import RequestThrottle
from wafira.auth.sessions import read_session_id
from wafira.clock import Clock, get_current_time, read_system_clock
from wafira.config import Config
from wafira.database import db, to_sqlalchemy_url
from wafira.errors import UnauthenticatedError
from wafira.feature import Feature
from wafira.features import FEATURES
from wafira.jobs import create_celery
from wafira.logs import configure_logging
from wafira.partners import snap_inbound
from wafira.partners.mail import configure_mail
from wafira.payments.handlers import register_payment_handlers
from wafira.rate_limits import get_client_address

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"


def get_client_key() -> Hashable:
    """Only a signed token is a key, since a client can send a new unsigned one each time."""
    try:
        return read_session_id(get_bearer_token())
    except UnauthenticatedError:
        return get_client_address()


def add_response_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = "max-age=31536000; includeSubDomains"
    # The app corrects its countdowns by this, since a phone's clock can be wrong.
    response.headers["X-Server-Time"] = get_current_time().isoformat(timespec="milliseconds")
    return response


def configure_connection(config: Config, connection: DBAPIConnection, _: object) -> None:
    """Uses SET, since a connection pooler refuses these as start-up options."""
    connection.cursor().execute(
        "SET timezone = 'UTC'; SET statement_timeout = %s; SET lock_timeout = %s",
        (f"{config.statement_timeout_seconds}s", f"{config.lock_timeout_seconds}s"),
    )
    connection.commit()


def configure_database(app: OpenAPI, config: Config) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = to_sqlalchemy_url(config.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "hide_parameters": True,
        "max_overflow": 25,
        "pool_events": [(partial(configure_connection, config), "connect")],
        "connect_args": {"connect_timeout": 5},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)


def register_features(app: OpenAPI, config: Config, features: Sequence[Feature]) -> None:
    app.extensions["features"] = features
    for feature in features:
        for router in feature.routers:
            app.register_api(router.blueprint)
        for blueprint in feature.blueprints:
            app.register_blueprint(blueprint)
        for command in feature.commands:
            app.cli.add_command(command)
    register_payment_handlers(
        app, [handler for feature in features for handler in feature.payment_handlers]
    )
    create_celery(
        app,
        config.broker_url,
        jobs=[job for feature in features for job in feature.jobs],
        row_tasks=[task for feature in features for task in feature.row_tasks],
    )


def create_app(config: Config, clock: Clock = read_system_clock) -> OpenAPI:
    app = OpenAPI(
        "wafira",
        info=Info(title="Wafira API", version="0.1.0"),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_callback=raise_invalid_request,
        validation_error_model=ErrorResponse,
        doc_ui=False,
        static_folder=None,
    )
    app.extensions.update(config=config, clock=clock)
    app.secret_key = config.secret_key.get_secret_value()
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=config.trusted_proxy_count
    )
    configure_logging(app, config.log_level)
    configure_database(app, config)
    configure_mail(app, config.smtp)
    # Tokens travel in a header and are valid at once, so they need neither claim.
    app.config.update(JWT_COOKIE_CSRF_PROTECT=False, JWT_ENCODE_NBF=False)
    JWTManager(app)
    app.before_request(RequestThrottle(get_client_key).count_request)
    register_error_handlers(app)
    app.after_request(add_response_headers)
    app.register_blueprint(snap_inbound.blueprint)
    register_features(app, config, FEATURES)
    return app
