"""JSON logs. A request is logged by its route pattern, never by its URL, headers or body."""

import logging
import time
import traceback
import uuid
from typing import Any

import psycopg2
from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

from wafira.errors import ApiError

logger = logging.getLogger("wafira.requests")


class RedactingFormatter(JsonFormatter):
    """Leaves exceptions' messages out, since a database or validation error can quote a value."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        error: BaseException | None = exc_info[1]
        sections = []
        while error:
            stack = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{describe_error(error)}\n{stack}")
            error = error.__cause__
        return "Caused by ".join(sections)


def describe_error(error: BaseException) -> str:
    name = type(error).__name__
    if isinstance(error, ApiError):
        return f"{name}: {error.message}"
    if isinstance(error, psycopg2.Error) and error.diag.constraint_name:
        return f"{name}: {error.diag.constraint_name}"
    return name


def add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context():
        record.request_id = g.get("request_id")
    return True


def start_request_log() -> None:
    g.request_id = uuid.uuid4().hex
    g.request_started_at = time.perf_counter()


def finish_request_log(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    logger.info(
        "request",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_started_at) * 1000, 1),
        },
    )
    return response


def configure_logging(app: Flask, level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(["levelname", "name", "message"], timestamp=True))
    handler.addFilter(add_request_id)
    package_logger = logging.getLogger("wafira")
    package_logger.handlers = [handler]
    package_logger.setLevel(level)
    app.before_request(start_request_log)
    app.after_request(finish_request_log)
