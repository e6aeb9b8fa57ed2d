"""What a module of `console/pages` declares as its `PAGE`."""

import pkgutil
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import cache, wraps
from importlib import import_module
from pathlib import Path
from typing import Any, TypeVar

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError, validate_csrf
from wtforms import ValidationError

from wafira.console.models import StaffRole
from wafira.console.sessions import authenticate_staff, get_staff
from wafira.database import db
from wafira.jobs import publish_pending_tasks

View = TypeVar("View", bound=Callable[..., ResponseReturnValue])


class MenuGroup(StrEnum):
    """Sections of the side menu, in order."""

    REVIEWS = "Reviews"
    CUSTOMERS = "Customers"
    PRODUCTS = "Products"
    ADMINISTRATION = "Administration"


@dataclass(frozen=True)
class MenuEntry:
    group: MenuGroup
    label: str
    endpoint: str
    # Runs for every page shown, so it must be bounded: use `count_rows`.
    get_count: Callable[[], int] | None


@dataclass(frozen=True)
class ReviewKind:
    kind: str
    label: str
    endpoint: str


def check_csrf_token() -> None:
    if request.method == "POST":
        try:
            validate_csrf(request.form.get("csrf_token"))
        except ValidationError:
            raise CSRFError("This form has expired. Go back, reload it and try again.") from None


class ConsolePage:
    """Routes under /console for staff with `role`; with `role=None`, for anyone.

    The request's transaction commits when a view returns and rolls back when it raises.
    """

    def __init__(self, name: str, role: StaffRole | None) -> None:
        self.role = role
        self.menu_entries: list[MenuEntry] = []
        self.review_kinds: list[ReviewKind] = []
        self.blueprint = Blueprint(name, __name__)
        self.blueprint.before_request(self.authorize_request)

    def authorize_request(self) -> None:
        if self.role:
            authenticate_staff()
            if not get_staff().has_role(self.role):
                abort(403, f"This page needs the {self.role} role.")
        check_csrf_token()

    def get(self, rule: str) -> Callable[[View], View]:
        return self.route(rule, methods=["GET"])

    def post(self, rule: str) -> Callable[[View], View]:
        return self.route(rule, methods=["POST"])

    def form(self, rule: str) -> Callable[[View], View]:
        """Declare a view that shows a form on GET and handles it on POST."""
        return self.route(rule, methods=["GET", "POST"])

    def route(self, rule: str, **options: Any) -> Callable[[View], View]:
        def register_view(view: View) -> View:
            @wraps(view)
            def run_view(**arguments: object) -> ResponseReturnValue:
                response = view(**arguments)
                db.session.commit()
                publish_pending_tasks()
                return response

            self.blueprint.route(rule, **options)(run_view)
            return view

        return register_view

    def get_endpoint(self, view_name: str) -> str:
        return f"console.{self.blueprint.name}.{view_name}"

    def add_menu_entry(
        self,
        group: MenuGroup,
        label: str,
        view_name: str,
        get_count: Callable[[], int] | None = None,
    ) -> None:
        self.menu_entries.append(MenuEntry(group, label, self.get_endpoint(view_name), get_count))

    def add_review_kind(self, kind: str, label: str, view_name: str) -> None:
        """Link the queue's reviews of `kind` to a view that takes `subject_id`."""
        self.review_kinds.append(ReviewKind(kind, label, self.get_endpoint(view_name)))


@cache
def load_pages() -> list[ConsolePage]:
    modules = pkgutil.iter_modules([str(Path(__file__).parent / "pages")])
    return [import_module(f"wafira.console.pages.{module.name}").PAGE for module in modules]


def list_review_kinds() -> list[ReviewKind]:
    return [kind for page in load_pages() for kind in page.review_kinds]
