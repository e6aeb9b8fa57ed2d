from uuid import UUID

from flask import render_template, request
from flask.typing import ResponseReturnValue
from wtforms import HiddenField, SelectChoice, SelectMultipleField
from wtforms.validators import Length
from wtforms.widgets import CheckboxInput, ListWidget

from wafira.console.audit import record_audit_event
from wafira.console.forms import ConsoleForm, create_text_field
from wafira.console.identity_reviews import list_evidence_images, redirect_to_queue
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.queries import get_record_or_404
from wafira.customers.models import Customer
from wafira.customers.national_id import matches_birth_date
from wafira.onboarding import decisions
from wafira.onboarding.models import REVIEW_KIND, OnboardingApplication, OnboardingStep

PAGE = ConsolePage("onboarding", StaffRole.REVIEWER)
PAGE.add_review_kind(REVIEW_KIND, "New accounts", "show_application")

REJECTABLE_STEPS = [
    SelectChoice(OnboardingStep.ID_CARD, "ID card photo"),
    SelectChoice(OnboardingStep.SELFIE, "Selfies"),
    SelectChoice(OnboardingStep.PERSONAL_DATA, "Personal data"),
]


class RejectionForm(ConsoleForm):
    submission_number = HiddenField()
    steps = SelectMultipleField(
        "Items to redo",
        # DataRequired would make a browser require every checkbox.
        [Length(min=1, message="Choose at least one item.")],
        choices=REJECTABLE_STEPS,
        coerce=OnboardingStep,
        widget=ListWidget(prefix_label=False),
        option_widget=CheckboxInput(),
    )
    reason = create_text_field(
        "Reason", max_length=300, is_multiline=True, description="The applicant reads this."
    )


def get_submission_number() -> int:
    return request.form.get("submission_number", 0, type=int)


@PAGE.form("/onboarding/<uuid:subject_id>")
def show_application(subject_id: UUID) -> ResponseReturnValue:
    application = get_record_or_404(OnboardingApplication, subject_id)
    form = RejectionForm(submission_number=application.submission_count)
    if form.validate_on_submit():
        reason, steps = form.reason.data or "", form.steps.data or []
        decisions.reject_application(subject_id, get_submission_number(), reason, steps)
        record_audit_event(
            "onboarding.rejected",
            subject_id=subject_id,
            customer_id=subject_id,
            reason=reason,
            items=steps,
        )
        return redirect_to_queue(REVIEW_KIND, "Application rejected.")
    customer = get_record_or_404(Customer, subject_id)
    national_id, birth_date = customer.national_id, customer.birth_date
    return render_template(
        "console/onboarding.html",
        customer=customer,
        application=application,
        images=list_evidence_images(application),
        has_birth_date_mismatch=national_id
        and birth_date
        and not matches_birth_date(national_id, birth_date),
        national_id_holder=national_id and decisions.find_national_id_holder(customer),
        form=form,
    )


@PAGE.post("/onboarding/<uuid:subject_id>/approve")
def approve_application(subject_id: UUID) -> ResponseReturnValue:
    get_record_or_404(OnboardingApplication, subject_id)
    account = decisions.approve_application(subject_id, get_submission_number())
    record_audit_event(
        "onboarding.approved",
        subject_id=subject_id,
        customer_id=subject_id,
        account_number=account.number,
    )
    return redirect_to_queue(
        REVIEW_KIND, f"Application approved. Account {account.number} is open."
    )
