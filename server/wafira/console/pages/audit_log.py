from uuid import UUID

import sqlalchemy as sa
from flask import render_template, request

from wafira.console.models import AuditEvent, StaffMember, StaffRole
from wafira.console.page import ConsolePage, MenuGroup
from wafira.console.queries import fetch_requested_page
from wafira.database import db

PAGE = ConsolePage("audit_log", StaffRole.ADMINISTRATOR)
PAGE.add_menu_entry(MenuGroup.ADMINISTRATION, "Audit log", "show_audit_log")


@PAGE.get("/audit-log")
def show_audit_log() -> str:
    statement = sa.select(AuditEvent)
    for column in (AuditEvent.staff_id, AuditEvent.customer_id):
        if value := request.args.get(column.key, type=UUID):
            statement = statement.where(column == value)
    return render_template(
        "console/audit_log.html",
        page=fetch_requested_page(statement),
        staff_members=db.session.scalars(sa.select(StaffMember).order_by(StaffMember.full_name)),
    )
