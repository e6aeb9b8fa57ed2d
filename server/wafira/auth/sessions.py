"""Revocable sessions. A token only names a session row, which every request checks."""

from datetime import timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import sqlalchemy as sa
from flask import g
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from wafira.api.bearer_token import get_bearer_token
from wafira.auth.errors import SessionEndedError
from wafira.auth.models import CustomerSession, SessionEndReason, SessionScope
from wafira.clock import get_current_time
from wafira.customers.models import Customer
from wafira.database import db
from wafira.errors import UnauthenticatedError
from wafira.live.events import publish_event
from wafira.prepared_statement import PreparedStatement

SESSION_LIFETIME = timedelta(days=90)
# Bounds the writes that keep a session alive.
LAST_USE_RESOLUTION = timedelta(hours=1)
SESSION_REVOKED_EVENT = "sessionRevoked"

sessions = CustomerSession.__table__
SELECT_SESSION = PreparedStatement(
    sa.select(
        sessions.c.customer_id, sessions.c.scope, sessions.c.last_used_at, sessions.c.end_reason
    ).where(sessions.c.id == sa.bindparam("session_id"))
)


class ActiveSession(NamedTuple):
    id: UUID
    customer_id: UUID
    scope: SessionScope


def end_sessions(
    customer_id: UUID, reason: SessionEndReason, *, kept_session_id: UUID | None = None
) -> None:
    ended_session_ids = db.session.scalars(
        sa.update(CustomerSession)
        .where(CustomerSession.customer_id == customer_id, CustomerSession.end_reason.is_(None))
        .where(CustomerSession.id != kept_session_id)
        .values(end_reason=reason)
        .returning(CustomerSession.id)
    ).all()
    for session_id in ended_session_ids:
        publish_event(session_id, SESSION_REVOKED_EVENT, reason=reason)


def start_session(
    customer_id: UUID, device_name: str, scope: SessionScope = SessionScope.BANKING
) -> str:
    """Return the token of the customer's only session. The caller holds the customer lock."""
    end_sessions(customer_id, SessionEndReason.OTHER_DEVICE)
    session = CustomerSession(customer_id=customer_id, scope=scope, device_name=device_name)
    db.session.add(session)
    db.session.flush()
    access_token: str = create_access_token(str(session.id), expires_delta=False)
    return access_token


def grant_banking_scope(customer_id: UUID) -> None:
    db.session.execute(
        sa.update(CustomerSession)
        .where(CustomerSession.customer_id == customer_id, CustomerSession.end_reason.is_(None))
        .values(scope=SessionScope.BANKING)
    )


@lru_cache(maxsize=20_000)
def read_session_id(token: str) -> UUID:
    """A token never expires, so its signature is checked once; its session is checked each time."""
    try:
        return UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException, ValueError):
        raise UnauthenticatedError("Bearer token is missing or invalid") from None


def authenticate_token(token: str) -> ActiveSession:
    session_id = read_session_id(token)
    row = SELECT_SESSION.execute(session_id=session_id).one_or_none()
    now = get_current_time()
    if row is None or now - row.last_used_at >= SESSION_LIFETIME:
        raise SessionEndedError("Session has expired", reason=SessionEndReason.EXPIRED)
    if row.end_reason:
        raise SessionEndedError("Session was revoked", reason=row.end_reason)
    if now - row.last_used_at >= LAST_USE_RESOLUTION:
        db.session.get_one(CustomerSession, session_id).last_used_at = now
        db.session.commit()
    return ActiveSession(session_id, row.customer_id, row.scope)


def authenticate_any_session() -> None:
    g.session = authenticate_token(get_bearer_token())


def authenticate_customer() -> None:
    authenticate_any_session()
    if get_session().scope is not SessionScope.BANKING:
        raise UnauthenticatedError("Token does not open banking routes")


def get_session() -> ActiveSession:
    session: ActiveSession = g.session
    return session


def get_customer_id() -> UUID:
    return get_session().customer_id


def get_customer() -> Customer:
    return db.session.get_one(Customer, get_customer_id())
