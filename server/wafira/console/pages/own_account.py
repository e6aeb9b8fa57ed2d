"""What every staff member can do for themselves."""

from datetime import timedelta

from flask import flash, redirect, render_template, session, url_for
from flask.typing import ResponseReturnValue
from wtforms import PasswordField, ValidationError
from wtforms.validators import EqualTo, InputRequired

from wafira.console.audit import record_audit_event
from wafira.console.forms import ConsoleForm
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.sessions import end_staff_sessions, get_staff, start_staff_session
from wafira.console.staff import MIN_PASSWORD_LENGTH, check_password_strength, set_staff_password
from wafira.database import db
from wafira.hashing import verify_secret
from wafira.rate_limits import RateLimit, enforce_rate_limit

PAGE = ConsolePage("own_account", StaffRole.REVIEWER)

PASSWORD_CHANGE_LIMIT = RateLimit("staff_password_change", 5, timedelta(minutes=15))


class ChangePasswordForm(ConsoleForm):
    current_password = PasswordField("Current password", [InputRequired()])
    new_password = PasswordField(
        "New password",
        [InputRequired()],
        description=f"At least {MIN_PASSWORD_LENGTH} characters, such as a few unrelated words.",
        render_kw={"autocomplete": "new-password"},
    )
    confirmation = PasswordField(
        "Repeat the new password", [EqualTo("new_password", "The passwords differ.")]
    )

    def validate_new_password(self, field: PasswordField) -> None:
        try:
            check_password_strength(field.data or "")
        except ValueError as error:
            raise ValidationError(str(error)) from None


@PAGE.form("/password")
def change_password() -> ResponseReturnValue:
    form, staff = ChangePasswordForm(), get_staff()
    if form.validate_on_submit():
        enforce_rate_limit(PASSWORD_CHANGE_LIMIT, staff.id)
        db.session.commit()
        if verify_secret(staff.id, form.data["current_password"], staff.password_hash):
            set_staff_password(staff, form.data["new_password"])
            start_staff_session(staff.id)
            record_audit_event("staff_member.password_changed", subject_id=staff.id)
            flash("Password changed.", "success")
            return redirect(url_for("console.queue.show_queue"))
        form.form_errors.append("The current password is incorrect.")
    return render_template("console/form.html", title="Change password", form=form)


@PAGE.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_staff_sessions(get_staff().id)
    session.clear()
    return redirect(url_for("console.sign_in.enter_password"))
