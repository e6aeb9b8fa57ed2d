"""Typed route declarations over flask-openapi3.

A view names its inputs `path`, `query`, `header`, `body` or `form`, each a `RequestModel`, and
returns an `ApiModel`, `None` (204) or a Flask `Response`. The request's transaction commits when
the view returns and rolls back when it raises.
"""

from collections.abc import Callable
from functools import wraps
from typing import Any, TypeVar, get_type_hints

from flask import Response, request
from flask_openapi3 import APIBlueprint  # type: ignore[attr-defined]
from pydantic import BaseModel

from wafira.api.error_responses import ErrorResponse, limit_upload_body
from wafira.database import db
from wafira.jobs import publish_pending_tasks

View = TypeVar("View", bound=Callable[..., BaseModel | Response | None])

# Raises an ApiError to refuse the request. It runs before the input is validated.
Authenticator = Callable[[], None]


def allow_anyone() -> None:
    """The authenticator of a public route."""


def create_response(result: BaseModel | Response | None) -> Response:
    if result is None:
        return Response(status=204)
    if isinstance(result, Response):
        return result
    return Response(result.model_dump_json(), mimetype="application/json")


def describe_responses(view: Callable[..., object]) -> dict[int | str, Any]:
    return_type = get_type_hints(view)["return"]
    refusals: dict[int | str, Any] = {"4XX": ErrorResponse}
    if return_type is type(None):
        return {204: None, **refusals}
    if return_type is Response:
        return {200: {"description": "A file", "content": {"*/*": {}}}, **refusals}
    return {200: return_type, **refusals}


class Router:
    """A group of routes that share one authenticator."""

    def __init__(self, name: str, authenticate: Authenticator) -> None:
        self.authenticate = authenticate
        self.blueprint = APIBlueprint(
            name, __name__, abp_security=[] if authenticate is allow_anyone else [{"bearer": []}]
        )
        self.upload_endpoints: set[str] = set()
        self.blueprint.before_request(authenticate)
        self.blueprint.before_request(self.limit_upload)

    def limit_upload(self) -> None:
        if request.endpoint in self.upload_endpoints:
            limit_upload_body()

    def get(self, rule: str) -> Callable[[View], View]:
        return self.create_decorator(self.blueprint.get, rule)

    def post(self, rule: str) -> Callable[[View], View]:
        return self.create_decorator(self.blueprint.post, rule)

    def put(self, rule: str) -> Callable[[View], View]:
        return self.create_decorator(self.blueprint.put, rule)

    def delete(self, rule: str) -> Callable[[View], View]:
        return self.create_decorator(self.blueprint.delete, rule)

    def create_decorator(self, add_route: Callable[..., Any], rule: str) -> Callable[[View], View]:
        def register_view(view: View) -> View:
            if "form" in get_type_hints(view):
                self.upload_endpoints.add(f"{self.blueprint.name}.{view.__name__}")

            @wraps(view)
            def run_view(**inputs: BaseModel) -> Response:
                response = create_response(view(**inputs))
                db.session.commit()
                publish_pending_tasks()
                return response

            add_route(rule, operation_id=view.__name__, responses=describe_responses(view))(
                run_view
            )
            return view

        return register_view
