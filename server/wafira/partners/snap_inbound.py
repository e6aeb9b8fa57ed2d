"""SNAP routes that partners call: their access token, and the check of each request's signature."""

import hmac
import re
from datetime import datetime, timedelta
from typing import TypeVar

from flask import Blueprint, Response, current_app, jsonify, request
from itsdangerous import BadSignature, URLSafeSerializer
from pydantic import ValidationError

from wafira.api.bearer_token import get_bearer_token
from wafira.clock import get_current_time
from wafira.context import get_config
from wafira.partners.snap import SnapModel
from wafira.partners.snap_signatures import sign_service_request, verify_token_request

TOKEN_SERVICE_CODE = "73"
TOKEN_LIFETIME = timedelta(minutes=15)
MAX_CLOCK_SKEW = timedelta(minutes=5)
JSON_STRING_OR_WHITESPACE = re.compile(rb'("(?:[^"\\]|\\.)*")|\s+')

Model = TypeVar("Model", bound=SnapModel)

blueprint = Blueprint("snap", __name__)


class SnapRefusalError(Exception):
    def __init__(self, response_code: str, message: str) -> None:
        super().__init__(message)
        self.response_code = response_code


def create_snap_response(
    response_code: str, message: str = "Successful", **fields: object
) -> Response:
    response = jsonify(responseCode=response_code, responseMessage=message, **fields)
    response.status_code = int(response_code[:3])
    return response


@blueprint.app_errorhandler(SnapRefusalError)
def handle_snap_refusal(error: SnapRefusalError) -> Response:
    return create_snap_response(error.response_code, str(error))


def get_token_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="snap-access-token")


def is_recent_timestamp(timestamp: str) -> bool:
    try:
        return abs(datetime.fromisoformat(timestamp) - get_current_time()) <= MAX_CLOCK_SKEW
    except (ValueError, TypeError):
        return False


@blueprint.post("/v1.0/access-token/b2b")
def issue_access_token() -> Response:
    client_id = request.headers.get("X-CLIENT-KEY", "")
    timestamp = request.headers.get("X-TIMESTAMP", "")
    signature = request.headers.get("X-SIGNATURE", "")
    caller = get_config().snap_callers.get(client_id)
    if not (
        caller
        and is_recent_timestamp(timestamp)
        and verify_token_request(caller.public_key, client_id, timestamp, signature)
    ):
        raise SnapRefusalError(f"401{TOKEN_SERVICE_CODE}00", "Unauthorized")
    expires_at = (get_current_time() + TOKEN_LIFETIME).timestamp()
    return create_snap_response(
        f"200{TOKEN_SERVICE_CODE}00",
        accessToken=get_token_serializer().dumps([client_id, expires_at]),
        tokenType="Bearer",
        expiresIn=str(TOKEN_LIFETIME.seconds),
    )


def read_snap_request(client_id: str, service_code: str, model: type[Model]) -> Model:
    """Return the body of a request that the caller `client_id` has signed."""
    access_token = get_bearer_token()
    try:
        token_client_id, expires_at = get_token_serializer().loads(access_token)
    except BadSignature:
        raise SnapRefusalError(f"401{service_code}01", "Invalid Token (B2B)") from None
    if token_client_id != client_id or get_current_time().timestamp() >= expires_at:
        raise SnapRefusalError(f"401{service_code}01", "Invalid Token (B2B)")
    timestamp = request.headers.get("X-TIMESTAMP", "")
    body = JSON_STRING_OR_WHITESPACE.sub(lambda match: match[1] or b"", request.get_data())
    client_secret = get_config().snap_callers[client_id].client_secret.get_secret_value()
    expected = sign_service_request(client_secret, request.path, access_token, body, timestamp)
    signature = request.headers.get("X-SIGNATURE", "")
    if not (
        is_recent_timestamp(timestamp)
        and hmac.compare_digest(expected.encode(), signature.encode())
    ):
        raise SnapRefusalError(f"401{service_code}00", "Unauthorized. Signature")
    if b"\\u0000" in body:
        raise SnapRefusalError(f"400{service_code}01", "Invalid Field Format")
    try:
        return model.model_validate_json(body)
    except ValidationError:
        raise SnapRefusalError(f"400{service_code}01", "Invalid Field Format") from None
