"""Turns every failure into `{code, message, details}` without echoing the request's values."""

import logging
from typing import Any, NoReturn

from flask import Flask, Response, request
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from werkzeug.exceptions import HTTPException

from wafira.api.schemas import ApiModel
from wafira.errors import (
    ApiError,
    InternalError,
    InvalidRequestError,
    NotFoundError,
    RequestTooLargeError,
)

logger = logging.getLogger(__name__)

MAX_JSON_BYTE_COUNT = 32 * 1024
MAX_UPLOAD_BYTE_COUNT = 11 * 1024 * 1024
MAX_JSON_CONTAINER_COUNT = 200
MAX_FORM_PART_COUNT = 10
MAX_FORM_FIELD_LENGTH = 200


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, Any]


def create_error_response(error: ApiError) -> Response:
    body = ErrorResponse(
        code=error.code,
        message=error.message,
        details={to_camel(name): value for name, value in error.details.items()},
    )
    return Response(body.model_dump_json(), error.status, mimetype="application/json")


def raise_invalid_request(error: ValidationError) -> NoReturn:
    problems = {
        ".".join(map(str, problem["loc"])) or "body": problem["msg"] for problem in error.errors()
    }
    message = "; ".join(f"{field}: {problem}" for field, problem in problems.items())
    raise InvalidRequestError(message, fields=list(problems)) from None


def handle_http_error(error: HTTPException) -> Response:
    error_classes: dict[int | None, type[ApiError]] = {
        404: NotFoundError,
        413: RequestTooLargeError,
    }
    response = create_error_response(error_classes.get(error.code, InvalidRequestError)(error.name))
    response.status_code = error.code or 400
    return response


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("Unhandled exception", exc_info=error)
    return create_error_response(InternalError("Unexpected server error"))


def limit_request_body() -> None:
    """Bound the size and, by counting brackets before parsing, the nesting depth."""
    request.max_content_length = MAX_JSON_BYTE_COUNT
    if request.is_json:
        body = request.get_data()
        if body.count(b"[") + body.count(b"{") > MAX_JSON_CONTAINER_COUNT:
            raise RequestTooLargeError(f"Body opens more than {MAX_JSON_CONTAINER_COUNT} brackets")


def limit_upload_body() -> None:
    """Allow a file. flask-openapi3 parses other fields as JSON, so their length bounds nesting."""
    if request.mimetype == "multipart/form-data":
        request.max_content_length = MAX_UPLOAD_BYTE_COUNT
        request.max_form_parts = MAX_FORM_PART_COUNT
    if any(len(value) > MAX_FORM_FIELD_LENGTH for _, value in request.form.items(multi=True)):
        raise RequestTooLargeError(f"A form field has over {MAX_FORM_FIELD_LENGTH} characters")


def register_error_handlers(app: Flask) -> None:
    app.before_request(limit_request_body)
    app.register_error_handler(ApiError, create_error_response)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(Exception, handle_unexpected_error)
