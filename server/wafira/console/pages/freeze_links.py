from uuid import UUID

from flask import render_template
from flask.typing import ResponseReturnValue

from wafira.access.models import FREEZE_REVIEW_KIND, FreezeLink
from wafira.console.audit import record_audit_event
from wafira.console.forms import ConsoleForm, create_text_field
from wafira.console.identity_reviews import redirect_to_queue
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.queries import get_record_or_404
from wafira.customers.models import Customer
from wafira.reviews.service import close_review

PAGE = ConsolePage("freeze_links", StaffRole.REVIEWER)
PAGE.add_review_kind(FREEZE_REVIEW_KIND, "Frozen by link", "show_freeze_link")


class ResolutionForm(ConsoleForm):
    resolution = create_text_field("What was found and done", max_length=300, is_multiline=True)


@PAGE.form("/freeze-links/<uuid:subject_id>")
def show_freeze_link(subject_id: UUID) -> ResponseReturnValue:
    link = get_record_or_404(FreezeLink, subject_id)
    form = ResolutionForm(obj=link)
    if form.validate_on_submit():
        link.resolution = form.resolution.data
        close_review(FREEZE_REVIEW_KIND, link.id)
        record_audit_event(
            "freeze_link.resolved",
            subject_id=link.id,
            customer_id=link.customer_id,
            resolution=link.resolution,
        )
        return redirect_to_queue(FREEZE_REVIEW_KIND, "Case closed.")
    customer = get_record_or_404(Customer, link.customer_id)
    return render_template("console/freeze_link.html", link=link, customer=customer, form=form)
