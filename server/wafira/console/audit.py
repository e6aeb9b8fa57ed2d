"""The append-only record of what staff decided, changed and viewed."""

from collections.abc import Mapping
from uuid import UUID

from flask import g
from pydantic_core import to_jsonable_python

from wafira.console.models import AuditEvent
from wafira.database import db


def record_audit_event(
    action: str, *, subject_id: object = None, customer_id: UUID | None = None, **details: object
) -> None:
    """Record `action`, such as "account.frozen", by the signed-in staff member.

    The event joins the caller's transaction, so it is stored exactly when the action is.
    """
    db.session.add(
        AuditEvent(
            staff_id=g.staff.id if "staff" in g else None,
            action=action,
            subject_id=None if subject_id is None else str(subject_id),
            customer_id=customer_id,
            details=to_jsonable_python(details),
        )
    )


def describe_changes(
    old_values: Mapping[str, object], new_values: Mapping[str, object]
) -> dict[str, dict[str, object]]:
    return {
        name: {"from": old_values.get(name), "to": value}
        for name, value in new_values.items()
        if old_values.get(name) != value
    }
