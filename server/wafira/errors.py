"""Refusals. Each subclass's `code` is in the OpenAPI file, and the app has a text for it."""

from datetime import date
from typing import ClassVar

ErrorDetail = str | int | date | list[str]


class ApiError(Exception):
    """`message` is technical English; keyword arguments become the response's `details`."""

    code: ClassVar[str]
    status: ClassVar[int] = 422

    def __init__(self, message: str, **details: ErrorDetail) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class InvalidRequestError(ApiError):
    code = "INVALID_REQUEST"
    status = 400


class UnauthenticatedError(ApiError):
    code = "UNAUTHENTICATED"
    status = 401


class NotFoundError(ApiError):
    code = "NOT_FOUND"
    status = 404


class RequestTooLargeError(ApiError):
    code = "REQUEST_TOO_LARGE"
    status = 413


class RateLimitedError(ApiError):
    code = "RATE_LIMITED"
    status = 429


class InternalError(ApiError):
    code = "INTERNAL_ERROR"
    status = 500


class PartnerUnavailableError(ApiError):
    code = "PARTNER_UNAVAILABLE"
    status = 424
