"""List, create and edit pages for a catalogue table, with every change audited."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

import sqlalchemy as sa
from flask import abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from psycopg2.errors import UniqueViolation

from wafira.console.audit import describe_changes, record_audit_event
from wafira.console.forms import ConsoleForm
from wafira.console.page import ConsolePage, MenuGroup
from wafira.console.queries import PAGE_SIZE, get_search_text, match_words
from wafira.database import Base, db
from wafira.errors import ApiError

Record = TypeVar("Record", bound=Base)

MAX_PAGE_NUMBER = 100_000


@dataclass(frozen=True)
class Column(Generic[Record]):
    label: str
    get_value: Callable[[Record], object]
    is_numeric: bool = False


@dataclass(frozen=True, kw_only=True)
class RecordPages(Generic[Record]):
    """The form's field names are the model's attribute names. Records are never deleted."""

    model: type[Record]
    form_class: type[ConsoleForm]
    path: str
    title: str
    # Lower case and singular, such as "bond series". It also names the views and audit actions.
    noun: str
    # The first column links to the edit page.
    columns: Sequence[Column[Record]]
    order_by: Sequence[Any]
    search_column: sa.SQLColumnExpression[str] | None = None
    edit_form_class: type[ConsoleForm] | None = None
    is_creatable: bool = True
    # Titles the edit page, for a form that does not show which record it edits.
    get_name: Callable[[Record], str] | None = None
    # Runs on the populated record. An ApiError's message shows on the form; nothing is saved.
    before_save: Callable[[Record], None] | None = None
    description: str = ""

    @property
    def name(self) -> str:
        return self.noun.replace(" ", "_")

    def register(self, page: ConsolePage, group: MenuGroup = MenuGroup.PRODUCTS) -> None:
        """Add the views `list_<noun>`, `create_<noun>` and `edit_<noun>`, and a menu entry."""
        methods = ["GET", "POST"]
        page.route(self.path, endpoint=f"list_{self.name}")(self.list_records)
        if self.is_creatable:
            page.route(f"{self.path}/new", endpoint=f"create_{self.name}", methods=methods)(
                self.create_record
            )
        page.route(f"{self.path}/<record_id>", endpoint=f"edit_{self.name}", methods=methods)(
            self.edit_record
        )
        page.add_menu_entry(group, self.title, f"list_{self.name}")

    def get_record_id(self, record: Record) -> object:
        return sa.inspect(self.model).primary_key_from_instance(record)[0]

    def list_records(self) -> str:
        page_number = min(max(request.args.get("page", 1, type=int), 1), MAX_PAGE_NUMBER)
        statement = sa.select(self.model).order_by(
            *self.order_by, *sa.inspect(self.model).primary_key
        )
        if self.search_column is not None:
            statement = statement.where(match_words(self.search_column, get_search_text()))
        statement = statement.offset((page_number - 1) * PAGE_SIZE).limit(PAGE_SIZE + 1)
        records = db.session.scalars(statement).all()
        return render_template(
            "console/records.html",
            pages=self,
            records=records[:PAGE_SIZE],
            page_number=page_number,
            has_next_page=len(records) > PAGE_SIZE,
        )

    def create_record(self) -> ResponseReturnValue:
        return self.handle_form(self.form_class(), self.model(), is_new=True)

    def edit_record(self, record_id: str) -> ResponseReturnValue:
        try:
            primary_key = sa.inspect(self.model).primary_key[0].type.python_type(record_id)
        except ValueError:
            abort(404)
        lock = {"key_share": True, "of": self.model} if request.method == "POST" else None
        record = db.session.get(self.model, primary_key, with_for_update=lock) or abort(404)
        form = (self.edit_form_class or self.form_class)(obj=record)
        return self.handle_form(form, record, is_new=False)

    def handle_form(
        self, form: ConsoleForm, record: Record, *, is_new: bool
    ) -> ResponseReturnValue:
        list_url = url_for(f".list_{self.name}")
        if form.validate_on_submit():
            refusal = self.try_saving(form, record, is_new=is_new)
            if refusal is None:
                flash(f"{self.noun.capitalize()} saved.", "success")
                return redirect(list_url)
            db.session.rollback()
            form.form_errors.append(refusal)
        name = self.get_name(record) if self.get_name else self.noun
        title = f"New {self.noun}" if is_new else f"Edit {name}"
        return render_template("console/form.html", title=title, form=form, back_url=list_url)

    def try_saving(self, form: ConsoleForm, record: Record, *, is_new: bool) -> str | None:
        """Return the reason for a refusal, or None."""
        names = [name for name in form.data if hasattr(self.model, name)]
        old_values = {name: getattr(record, name) for name in names}
        try:
            form.populate_obj(record)
            if self.before_save:
                self.before_save(record)
            db.session.add(record)
            db.session.flush()
        except ApiError as error:
            return error.message
        except sa.exc.IntegrityError as error:
            if isinstance(error.orig, UniqueViolation):
                return f"Another {self.noun} already has these details."
            return f"These values are not allowed together for this {self.noun}."
        record_audit_event(
            f"{self.name}.{'created' if is_new else 'updated'}",
            subject_id=self.get_record_id(record),
            changes=describe_changes(old_values, {name: getattr(record, name) for name in names}),
        )
        return None
