"""Events for the app. PostgreSQL delivers them on commit, and never after a rollback."""

import json
from uuid import UUID

import sqlalchemy as sa

from wafira.database import db

# Triggers send `transaction` and `notification` events on this channel too.
CHANNEL = "live_events"
EVERYONE_ROOM = "everyone"


def publish_event(room: UUID | str, name: str, **data: str) -> None:
    """Send to a room: a customer's id, a session's id or `EVERYONE_ROOM`."""
    payload = json.dumps({"room": str(room), "name": name, "data": data})
    db.session.execute(sa.select(sa.func.pg_notify(CHANNEL, payload)))


def publish_change(room: UUID | str, path_prefix: str) -> None:
    """Have the app refetch its GET requests whose path starts with `path_prefix`."""
    publish_event(room, "changed", pathPrefix=path_prefix)
