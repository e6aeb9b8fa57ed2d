"""Staff sessions: revocable, with an idle and an absolute timeout."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa
from flask import abort, flash, g, redirect, session, url_for

from wafira.clock import get_current_time
from wafira.console.models import StaffMember, StaffSession
from wafira.database import db

IDLE_TIMEOUT = timedelta(minutes=30)
ABSOLUTE_TIMEOUT = timedelta(hours=12)
# Bounds the writes that keep a session alive.
LAST_USE_RESOLUTION = timedelta(minutes=1)
SESSION_KEY = "staff_session_id"


def end_staff_sessions(staff_id: UUID) -> None:
    db.session.execute(sa.delete(StaffSession).where(StaffSession.staff_id == staff_id))


def create_staff_session(staff_id: UUID) -> UUID:
    """Return the id of the staff member's only session."""
    end_staff_sessions(staff_id)
    staff_session = StaffSession(staff_id=staff_id, last_used_at=get_current_time())
    db.session.add(staff_session)
    db.session.flush()
    return staff_session.id


def start_staff_session(staff_id: UUID) -> None:
    session.clear()
    session[SESSION_KEY] = create_staff_session(staff_id)


def is_session_valid(staff_session: StaffSession) -> bool:
    now = get_current_time()
    return (
        staff_session.staff.is_active
        and now - staff_session.last_used_at < IDLE_TIMEOUT
        and now - staff_session.created_at < ABSOLUTE_TIMEOUT
    )


def authenticate_staff() -> None:
    session_id = session.get(SESSION_KEY)
    staff_session = db.session.get(StaffSession, session_id) if session_id else None
    if staff_session is None or not is_session_valid(staff_session):
        if session.pop(SESSION_KEY, None):
            flash("Your session has ended. Sign in again.", "warning")
        abort(redirect(url_for("console.sign_in.enter_password")))
    if get_current_time() - staff_session.last_used_at >= LAST_USE_RESOLUTION:
        db.session.execute(
            sa.update(StaffSession)
            .where(StaffSession.id == session_id)
            .values(last_used_at=get_current_time())
        )
        db.session.commit()
    g.staff = staff_session.staff


def get_staff() -> StaffMember:
    staff: StaffMember = g.staff
    return staff
