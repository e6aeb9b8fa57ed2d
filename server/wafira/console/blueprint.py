"""The /console blueprint: cookie settings, security headers, error pages and template helpers."""

import logging
from enum import Enum
from itertools import chain
from urllib.parse import urlencode, urlsplit

from flask import (
    Blueprint,
    Flask,
    Request,
    Response,
    abort,
    flash,
    redirect,
    render_template,
    request,
    url_for,
)
from flask.blueprints import BlueprintSetupState
from flask.sessions import SecureCookieSession, SecureCookieSessionInterface
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import generate_csrf
from werkzeug.exceptions import (
    HTTPException,
    InternalServerError,
    UnprocessableEntity,
    default_exceptions,
)

from wafira.api.schemas import is_storable_text
from wafira.console.formatting import Link, format_age, format_value, get_status_tone, humanize_name
from wafira.console.menu import build_menu
from wafira.console.page import load_pages
from wafira.console.queries import MAX_COUNT
from wafira.database import db
from wafira.errors import ApiError, NotFoundError
from wafira.money import format_rupiah

logger = logging.getLogger(__name__)

URL_PREFIX = "/console"
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "Cross-Origin-Resource-Policy": "same-origin",
}

blueprint = Blueprint(
    "console", __name__, url_prefix=URL_PREFIX, template_folder="templates", static_folder="static"
)


class ConsoleSessionInterface(SecureCookieSessionInterface):
    """Spares API requests the cost of a cookie that only the console uses."""

    def open_session(self, app: Flask, request: Request) -> SecureCookieSession | None:
        return super().open_session(app, request) if request.path.startswith(URL_PREFIX) else None


def build_page_url(**changed_arguments: object) -> str:
    """Return the current URL with other query arguments; None removes one."""
    arguments = {**request.args.to_dict(), **changed_arguments}
    query = urlencode({name: value for name, value in arguments.items() if value is not None})
    return f"{request.path}?{query}"


@blueprint.record_once
def configure_app(state: BlueprintSetupState) -> None:
    app = state.app
    assert isinstance(app, Flask)
    app.session_interface = ConsoleSessionInterface()
    app.config.update(
        SESSION_COOKIE_NAME="console_session",
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=app.extensions["config"].public_url.startswith("https:"),
    )
    app.jinja_env.filters.update(
        rupiah=format_rupiah,
        display=format_value,
        humanize=humanize_name,
        age=format_age,
        tone=get_status_tone,
    )
    app.jinja_env.tests["link"] = lambda value: isinstance(value, Link)
    app.jinja_env.tests["enum"] = lambda value: isinstance(value, Enum)
    app.jinja_env.globals.update(
        csrf_token=generate_csrf,
        build_menu=build_menu,
        build_page_url=build_page_url,
        MAX_COUNT=MAX_COUNT,
    )


@blueprint.before_request
def refuse_unstorable_text() -> None:
    texts = chain([request.path], *request.values.listvalues())
    if not all(map(is_storable_text, texts)):
        abort(400, "The request holds a character that cannot be stored.")


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    for name, value in SECURITY_HEADERS.items():
        response.headers.setdefault(name, value)
    return response


@blueprint.errorhandler(HTTPException)
def show_error_page(error: HTTPException) -> ResponseReturnValue:
    return render_template("console/error.html", error=error), error.code or 500


@blueprint.errorhandler(ApiError)
def show_refusal(error: ApiError) -> ResponseReturnValue:
    """Return a refused POST to the page that sent it, with the reason."""
    db.session.rollback()
    if request.method != "POST" or isinstance(error, NotFoundError):
        return show_error_page(
            default_exceptions.get(error.status, UnprocessableEntity)(error.message)
        )
    flash(error.message, "error")
    referrer_path = urlsplit(request.referrer or "").path
    is_console_path = referrer_path.startswith(f"{URL_PREFIX}/")
    return redirect(referrer_path if is_console_path else url_for("console.queue.show_queue"))


@blueprint.errorhandler(Exception)
def show_unexpected_error(error: Exception) -> ResponseReturnValue:
    logger.error("Unhandled exception", exc_info=error)
    return show_error_page(InternalServerError("The server failed to handle this request."))


for page in load_pages():
    blueprint.register_blueprint(page.blueprint)
