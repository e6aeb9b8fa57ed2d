"""Staff accounts and passwords are issued only on the server.

Whoever could issue them in the console could give both approvals of a recovery.
"""

import click
from flask.cli import AppGroup

from wafira.console.audit import record_audit_event
from wafira.console.models import StaffRole
from wafira.console.staff import (
    check_password_strength,
    create_staff_member,
    find_staff_member,
    set_staff_password,
)
from wafira.database import db
from wafira.text_input import parse_email

staff_commands = AppGroup("staff", help="Manage the accounts of the staff console.")


def parse_password(text: str) -> str:
    check_password_strength(text)
    return text


@staff_commands.command("create")
@click.option("--name", prompt=True)
@click.option("--email", prompt=True, type=parse_email, metavar="TEXT")
@click.option("--role", prompt=True, type=click.Choice([role.value for role in StaffRole]))
@click.password_option(type=parse_password, metavar="TEXT")
def run_create_command(name: str, email: str, role: str, password: str) -> None:
    """Create a staff account."""
    if find_staff_member(email):
        raise click.BadParameter(f"{email} already has an account", param_hint="--email")
    staff = create_staff_member(name.strip(), email, StaffRole(role), password)
    record_audit_event("staff_member.created", subject_id=staff.id, email=email, role=role)
    db.session.commit()
    click.echo(f"Created {role} {email}")


@staff_commands.command("set-password")
@click.option("--email", prompt=True, type=parse_email, metavar="TEXT")
@click.password_option(type=parse_password, metavar="TEXT")
def run_set_password_command(email: str, password: str) -> None:
    """Replace a forgotten password and end the account's session."""
    staff = find_staff_member(email)
    if staff is None:
        raise click.BadParameter(f"{email} has no account", param_hint="--email")
    set_staff_password(staff, password)
    record_audit_event("staff_member.password_set", subject_id=staff.id)
    db.session.commit()
    click.echo(f"Set the password of {email}")
