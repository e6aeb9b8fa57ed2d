"""Staff accounts and their passwords."""

import click
import sqlalchemy as sa
from flask.cli import with_appcontext
from pydantic import TypeAdapter, ValidationError
from wtforms import PasswordField
from wtforms.validators import InputRequired, Length, Optional

from wafira.api.schemas import EmailAddress
from wafira.console.audit import record_audit_event
from wafira.console.models import StaffMember, StaffRole
from wafira.console.sessions import end_staff_sessions
from wafira.database import db, generate_id
from wafira.hashing import hash_secret

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200


def create_password_field(label: str, *, is_required: bool = True) -> PasswordField:
    return PasswordField(
        label,
        [
            InputRequired() if is_required else Optional(strip_whitespace=False),
            Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH),
        ],
        description=f"At least {MIN_PASSWORD_LENGTH} characters.",
        render_kw={"autocomplete": "new-password"},
    )


def find_staff_member(email: str) -> StaffMember | None:
    return db.session.scalar(sa.select(StaffMember).where(StaffMember.email == email.lower()))


def create_staff_member(full_name: str, email: str, role: StaffRole, password: str) -> StaffMember:
    staff = StaffMember(id=generate_id(), full_name=full_name, email=email.lower(), role=role)
    staff.password_hash = hash_secret(staff.id, password)
    db.session.add(staff)
    db.session.flush()
    return staff


def set_staff_password(staff: StaffMember, password: str) -> None:
    staff.password_hash = hash_secret(staff.id, password)
    end_staff_sessions(staff.id)


@click.command("create-administrator")
@click.option("--name", prompt=True)
@click.option("--email", prompt=True)
@click.password_option()
@with_appcontext
def create_administrator(name: str, email: str, password: str) -> None:
    """Create a console administrator, who can then add other staff at /console/staff."""
    try:
        email = TypeAdapter(EmailAddress).validate_python(email.strip())
    except ValidationError:
        raise click.BadParameter("must be an e-mail address", param_hint="--email") from None
    if find_staff_member(email):
        raise click.BadParameter(f"{email} already has an account", param_hint="--email")
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise click.BadParameter(
            f"must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters",
            param_hint="--password",
        )
    staff = create_staff_member(name.strip(), email, StaffRole.ADMINISTRATOR, password)
    record_audit_event("staff_member.created", subject_id=staff.id, email=email, role=staff.role)
    db.session.commit()
    click.echo(f"Created administrator {email}")
