"""Staff accounts and their passwords."""

import sqlalchemy as sa

from wafira.console.models import StaffMember, StaffRole
from wafira.console.sessions import end_staff_sessions
from wafira.database import db, generate_id
from wafira.hashing import hash_secret

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200
# zxcvbn refuses a longer input.
MAX_SCORED_LENGTH = 72
# On zxcvbn's scale of 0 to 4: an estimate of 10^8 guesses or more.
MIN_PASSWORD_SCORE = 3


def check_password_strength(password: str) -> None:
    """Raise ValueError with a message for the staff member."""
    # Importing zxcvbn loads its word lists, which only a password change needs in memory.
    from zxcvbn import zxcvbn

    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise ValueError(f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.")
    if zxcvbn(password[:MAX_SCORED_LENGTH], ["wafira"])["score"] < MIN_PASSWORD_SCORE:
        raise ValueError("This password is common or easy to guess. Use a few unrelated words.")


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
