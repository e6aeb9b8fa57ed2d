"""Staff sign in with a password, then a code sent by e-mail."""

from datetime import timedelta
from uuid import UUID

from flask import flash, g, redirect, render_template, session, url_for
from flask.typing import ResponseReturnValue
from wtforms import EmailField, PasswordField, StringField
from wtforms.validators import DataRequired, InputRequired, Length

from wafira.auth.errors import OtpExpiredError, OtpIncorrectError, VerificationExpiredError
from wafira.auth.models import Verification
from wafira.auth.verifications import (
    lock_completed_verification,
    send_code,
    start_verification,
    verify_code,
)
from wafira.console.audit import record_audit_event
from wafira.console.formatting import format_value
from wafira.console.forms import ConsoleForm, strip_text
from wafira.console.models import StaffMember
from wafira.console.page import ConsolePage
from wafira.console.sessions import start_staff_session
from wafira.console.staff import MAX_PASSWORD_LENGTH, find_staff_member
from wafira.customers.models import Language
from wafira.database import db
from wafira.errors import RateLimitedError
from wafira.hashing import hash_secret, hash_token, verify_secret
from wafira.rate_limits import RateLimit, enforce_rate_limit, get_client_address

PAGE = ConsolePage("sign_in", role=None)

PURPOSE = "staff_sign_in"
TOKEN_KEY = "verification_token"
EMAIL_LIMIT = RateLimit("staff_sign_in_email", 10, timedelta(minutes=15))
CLIENT_ADDRESS_LIMIT = RateLimit("staff_sign_in_client_address", 100, timedelta(minutes=15))


class PasswordForm(ConsoleForm):
    email = EmailField(
        "E-mail",
        [DataRequired(), Length(max=254)],
        filters=[strip_text],
        render_kw={"autocomplete": "username", "autofocus": True},
    )
    password = PasswordField(
        "Password",
        [InputRequired(), Length(max=MAX_PASSWORD_LENGTH)],
        render_kw={"autocomplete": "current-password"},
    )


class CodeForm(ConsoleForm):
    code = StringField(
        "Code",
        [DataRequired(), Length(max=20)],
        render_kw={"autocomplete": "one-time-code", "inputmode": "numeric", "autofocus": True},
    )


def check_password(email: str, password: str) -> StaffMember | None:
    enforce_rate_limit(CLIENT_ADDRESS_LIMIT, get_client_address())
    enforce_rate_limit(EMAIL_LIMIT, email.lower())
    db.session.commit()
    staff = find_staff_member(email)
    if staff is None:
        # Costs as much as a check, so that the response time does not reveal who is staff.
        hash_secret(email, password)
        return None
    return (
        staff
        if verify_secret(staff.id, password, staff.password_hash) and staff.is_active
        else None
    )


def send_first_code(staff: StaffMember) -> None:
    verification = Verification(
        purpose=PURPOSE,
        language=Language.ENGLISH,
        email=staff.email,
        requires_email=True,
        context={"staff_id": str(staff.id), "password_digest": hash_token(staff.password_hash)},
    )
    session[TOKEN_KEY] = start_verification(verification).token


def complete_sign_in(token: str, code: str) -> None:
    verify_code(token, "".join(code.split()))
    verification = lock_completed_verification(token, PURPOSE)
    verification.is_consumed = True
    staff = db.session.get_one(StaffMember, UUID(verification.context["staff_id"]))
    if (
        not staff.is_active
        or hash_token(staff.password_hash) != verification.context["password_digest"]
    ):
        raise VerificationExpiredError("Staff member was deactivated or got a new password")
    start_staff_session(staff.id)
    g.staff = staff
    record_audit_event("staff_member.signed_in", subject_id=staff.id)


def describe_rate_limit(error: RateLimitedError) -> str:
    return f"Too many attempts. Try again after {format_value(error.details['retry_at'])}."


def restart_sign_in() -> ResponseReturnValue:
    db.session.rollback()
    flash("Your sign-in has expired. Start again.", "warning")
    return redirect(url_for(".enter_password"))


@PAGE.form("/sign-in")
def enter_password() -> ResponseReturnValue:
    form = PasswordForm()
    if form.validate_on_submit():
        try:
            if staff := check_password(form.data["email"], form.data["password"]):
                send_first_code(staff)
                return redirect(url_for(".enter_code"))
            form.form_errors.append("The e-mail or password is incorrect.")
        except RateLimitedError as error:
            db.session.rollback()
            form.form_errors.append(describe_rate_limit(error))
    return render_template("console/sign_in.html", form=form)


@PAGE.form("/sign-in/code")
def enter_code() -> ResponseReturnValue:
    if TOKEN_KEY not in session:
        return redirect(url_for(".enter_password"))
    form = CodeForm()
    if form.validate_on_submit():
        try:
            complete_sign_in(session[TOKEN_KEY], form.data["code"])
            return redirect(url_for("console.queue.show_queue"))
        except OtpIncorrectError as error:
            attempt_count = error.details["remaining_attempt_count"]
            form.form_errors.append(f"The code is incorrect. Attempts left: {attempt_count}.")
        except OtpExpiredError:
            form.form_errors.append("The code has expired. Send a new one.")
        except VerificationExpiredError:
            return restart_sign_in()
    return render_template("console/sign_in_code.html", form=form)


@PAGE.post("/sign-in/resend")
def resend_code() -> ResponseReturnValue:
    try:
        send_code(session.get(TOKEN_KEY, ""), None)
        flash("A new code is on its way.", "success")
    except RateLimitedError as error:
        db.session.rollback()
        flash(describe_rate_limit(error), "warning")
    except VerificationExpiredError:
        return restart_sign_in()
    return redirect(url_for(".enter_code"))
