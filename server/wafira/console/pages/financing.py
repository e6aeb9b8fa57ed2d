"""Reviewing financing and pawn applications."""

from uuid import UUID

import sqlalchemy as sa
from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from wafira.console.audit import record_audit_event
from wafira.console.forms import ConsoleForm, create_text_field
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.queries import get_record_or_404
from wafira.customers.models import Customer
from wafira.database import db
from wafira.documents.models import KycDocument
from wafira.financing.applications.instalment_pricing import assess_income
from wafira.financing.applications.service import (
    approve_application,
    reject_application,
    start_application_review,
)
from wafira.financing.contracts.service import list_active_contracts
from wafira.financing.contracts.views import summarize_contract
from wafira.financing.models import (
    UNDECIDED_STATUSES,
    UNPAID_PAWN_STATUSES,
    FinancingApplication,
    InstalmentContract,
    Pawn,
)
from wafira.financing.pawns.views import summarize_pawn
from wafira.financing.terms import ORDER_ADAPTER, TERMS_ADAPTER, IncomeOrder, InstalmentTerms
from wafira.financing.transitions import REVIEW_KIND

PAGE = ConsolePage("financing", StaffRole.REVIEWER)
PAGE.add_review_kind(REVIEW_KIND, "Financing and pawns", "show_application")


class FinancingRejectionForm(ConsoleForm):
    reason = create_text_field(
        "Reason for rejection",
        max_length=500,
        is_multiline=True,
        description="The customer reads this.",
    )


def list_documents(application: FinancingApplication) -> list[tuple[str, str, bool]]:
    if application.income_document_id is None:
        return []
    document = db.session.get_one(KycDocument, application.income_document_id)
    url = url_for("console.documents.show_document", document_id=document.id)
    return [("Income document", url, document.content_type.startswith("image/"))]


def render_application(application: FinancingApplication, form: FinancingRejectionForm) -> str:
    customer_id = application.customer_id
    order = ORDER_ADAPTER.validate_python(application.order)
    terms = TERMS_ADAPTER.validate_python(application.terms)
    is_undecided = application.status in UNDECIDED_STATUSES
    pawns = db.session.scalars(
        sa.select(Pawn).where(
            Pawn.customer_id == customer_id, Pawn.status.in_(UNPAID_PAWN_STATUSES)
        )
    )
    return render_template(
        "console/financing/application.html",
        application=application,
        customer=db.session.get_one(Customer, customer_id),
        order=order,
        terms=terms,
        is_undecided=is_undecided,
        income_check=assess_income(customer_id, order, terms)
        if is_undecided and isinstance(order, IncomeOrder) and isinstance(terms, InstalmentTerms)
        else None,
        plan=application.collateral_ref
        and db.session.get(InstalmentContract, application.collateral_ref),
        obligations=[
            *map(summarize_contract, list_active_contracts(customer_id)),
            *map(summarize_pawn, pawns),
        ],
        documents=list_documents(application),
        form=form,
    )


def record_decision(action: str, application: FinancingApplication, **details: str) -> None:
    record_audit_event(
        f"financing.{action}",
        subject_id=application.id,
        customer_id=application.customer_id,
        **details,
    )


@PAGE.form("/financing/<uuid:subject_id>")
def show_application(subject_id: UUID) -> ResponseReturnValue:
    """The page's own form is the rejection."""
    application = get_record_or_404(FinancingApplication, subject_id)
    form = FinancingRejectionForm()
    if not form.validate_on_submit():
        return render_application(application, form)
    reason = str(form.reason.data)
    reject_application(subject_id, reason)
    record_decision("rejected", application, reason=reason)
    flash("Application rejected.", "success")
    return redirect(url_for("console.queue.show_queue"))


@PAGE.post("/financing/<uuid:subject_id>/start")
def start_review(subject_id: UUID) -> ResponseReturnValue:
    application = get_record_or_404(FinancingApplication, subject_id)
    start_application_review(subject_id)
    record_decision("review_started", application)
    return redirect(url_for(".show_application", subject_id=subject_id))


@PAGE.post("/financing/<uuid:subject_id>/approve")
def approve_financing(subject_id: UUID) -> ResponseReturnValue:
    application = get_record_or_404(FinancingApplication, subject_id)
    approve_application(subject_id)
    record_decision("approved", application)
    flash("Application approved. It is disbursed once the customer accepts the terms.", "success")
    return redirect(url_for("console.queue.show_queue"))
