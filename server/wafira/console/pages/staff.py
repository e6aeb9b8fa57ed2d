from typing import Any

from wtforms import BooleanField, EmailField
from wtforms.validators import DataRequired, Email, Length

from wafira.console.audit import record_audit_event
from wafira.console.forms import ConsoleForm, create_enum_field, create_text_field, strip_text
from wafira.console.models import StaffMember, StaffRole
from wafira.console.page import ConsolePage, MenuGroup
from wafira.console.records import Column, RecordPages
from wafira.console.sessions import end_staff_sessions, get_staff
from wafira.console.staff import create_password_field, set_staff_password
from wafira.database import generate_id
from wafira.errors import InvalidRequestError

PAGE = ConsolePage("staff", StaffRole.ADMINISTRATOR)


class StaffForm(ConsoleForm):
    full_name = create_text_field("Name")
    email = EmailField("E-mail", [DataRequired(), Length(max=254), Email()], filters=[strip_text])
    role = create_enum_field("Role", StaffRole)
    password = create_password_field("Password")
    is_active = BooleanField("Can sign in", default=True)

    def populate_obj(self, staff: Any) -> None:
        values = self.data
        staff.id = staff.id or generate_id()
        staff.full_name, staff.email = values["full_name"], values["email"].lower()
        staff.role, staff.is_active = values["role"], values["is_active"]
        if values["password"]:
            set_staff_password(staff, values["password"])
            record_audit_event("staff_member.password_set", subject_id=staff.id)


class EditStaffForm(StaffForm):
    password = create_password_field("New password (optional)", is_required=False)


def apply_access_change(staff: StaffMember) -> None:
    is_administrator = staff.is_active and staff.role is StaffRole.ADMINISTRATOR
    if staff.id == get_staff().id and not is_administrator:
        raise InvalidRequestError("Only another administrator can remove your own access.")
    if not staff.is_active:
        end_staff_sessions(staff.id)


RecordPages(
    model=StaffMember,
    form_class=StaffForm,
    edit_form_class=EditStaffForm,
    path="/staff",
    title="Staff",
    noun="staff member",
    description="Reviewers see the queue and customers. Administrators see everything.",
    columns=[
        Column("Name", lambda staff: staff.full_name),
        Column("E-mail", lambda staff: staff.email),
        Column("Role", lambda staff: staff.role),
        Column("Can sign in", lambda staff: staff.is_active),
    ],
    order_by=[StaffMember.full_name],
    search_column=StaffMember.full_name,
    before_save=apply_access_change,
).register(PAGE, MenuGroup.ADMINISTRATION)
