import re
from uuid import uuid4

import sqlalchemy as sa

from wafira.console.models import AuditEvent, StaffRole
from wafira.console.sessions import SESSION_KEY, create_staff_session
from wafira.console.staff import create_staff_member
from wafira.database import db

STAFF_PASSWORD = "correct horse battery"


class ConsoleClient:
    """A browser with cookies. It sends the CSRF token and follows redirects."""

    def __init__(self, app):
        self.client = app.test_client()

    def get(self, path, **query):
        return self.client.get(path, query_string=query or None, follow_redirects=True)

    def fetch_csrf_token(self):
        return re.search(r'name="csrf_token" value="(.+?)"', self.get("/console/sign-in").text)[1]

    def post(self, path, **fields):
        """Leave out a checkbox to clear it; pass a list for a field with several values."""
        data = {"csrf_token": self.fetch_csrf_token(), **fields}
        return self.client.post(path, data=data, follow_redirects=True)


class StaffClient(ConsoleClient):
    """A new staff member who is signed in. The session ends after 30 idle minutes."""

    def __init__(self, app, role="administrator", full_name="Dewi Lestari"):
        super().__init__(app)
        self.email = f"staff.{uuid4().hex[:8]}@example.com"
        with app.app_context():
            self.staff_id = create_staff_member(
                full_name, self.email, StaffRole(role), STAFF_PASSWORD
            ).id
            session_id = create_staff_session(self.staff_id)
            db.session.commit()
        with self.client.session_transaction("/console/") as session:
            session[SESSION_KEY] = session_id


def list_audit_events(app, action=None):
    """List events, oldest first."""
    with app.app_context():
        events = db.session.scalars(sa.select(AuditEvent).order_by(AuditEvent.id)).all()
    return [event for event in events if action in {None, event.action}]
