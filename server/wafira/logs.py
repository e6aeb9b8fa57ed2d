"""JSON logs. A request is logged by its route pattern, never by its URL, headers or body."""

import logging
import time
import uuid

from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger("wafira.requests")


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
    handler.setFormatter(JsonFormatter(["levelname", "name", "message"], timestamp=True))
    handler.addFilter(add_request_id)
    package_logger = logging.getLogger("wafira")
    package_logger.handlers = [handler]
    package_logger.setLevel(level)
    app.before_request(start_request_log)
    app.after_request(finish_request_log)
