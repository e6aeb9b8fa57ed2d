from wtforms import BooleanField

from wafira.console.forms import ConsoleForm, create_enum_field
from wafira.console.models import StaffMember, StaffRole
from wafira.console.page import ConsolePage, MenuGroup
from wafira.console.records import Column, RecordPages
from wafira.console.sessions import end_staff_sessions, get_staff
from wafira.errors import InvalidRequestError

PAGE = ConsolePage("staff", StaffRole.ADMINISTRATOR)


class StaffAccessForm(ConsoleForm):
    """It has no e-mail or password, so that an administrator cannot sign in as someone else."""

    role = create_enum_field("Role", StaffRole)
    is_active = BooleanField("Can sign in", default=True)


def apply_access_change(staff: StaffMember) -> None:
    is_administrator = staff.is_active and staff.role is StaffRole.ADMINISTRATOR
    if staff.id == get_staff().id and not is_administrator:
        raise InvalidRequestError("Only another administrator can remove your own access.")
    if not staff.is_active:
        end_staff_sessions(staff.id)


RecordPages(
    model=StaffMember,
    form_class=StaffAccessForm,
    is_creatable=False,
    path="/staff",
    title="Staff",
    noun="staff member",
    description="Reviewers see the queue and customers. Administrators see everything. "
    "The server's operator adds accounts and resets passwords.",
    columns=[
        Column("Name", lambda staff: staff.full_name),
        Column("E-mail", lambda staff: staff.email),
        Column("Role", lambda staff: staff.role),
        Column("Can sign in", lambda staff: staff.is_active),
    ],
    order_by=[StaffMember.full_name],
    search_column=StaffMember.full_name,
    get_name=lambda staff: staff.full_name,
    before_save=apply_access_change,
).register(PAGE, MenuGroup.ADMINISTRATION)
