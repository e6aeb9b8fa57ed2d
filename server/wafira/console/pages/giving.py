"""Institutions, their campaigns, and what the bank owes each of them."""

from typing import Any
from uuid import UUID

import sqlalchemy as sa
from flask import flash, redirect, render_template, request
from flask.typing import ResponseReturnValue
from wtforms import BooleanField, DateField, SelectChoice, SelectField
from wtforms.validators import Optional

from wafira.console.audit import record_audit_event
from wafira.console.forms import (
    ConsoleForm,
    LocalizedTextField,
    RupiahField,
    create_enum_field,
    create_text_field,
)
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage, MenuGroup
from wafira.console.queries import fetch_requested_page, get_record_or_404
from wafira.console.records import Column, RecordPages
from wafira.database import db
from wafira.errors import InvalidRequestError
from wafira.giving.funds import record_payout
from wafira.giving.models import (
    Campaign,
    CampaignCause,
    CampaignKind,
    GivingFund,
    Institution,
    InstitutionBalance,
    InstitutionPayout,
)
from wafira.money import format_rupiah

PAGE = ConsolePage("giving", StaffRole.ADMINISTRATOR)


class InstitutionForm(ConsoleForm):
    name = create_text_field("Name")
    description = LocalizedTextField("Description", max_length=200, is_multiline=True)
    zakat_licence_number = create_text_field(
        "Zakat licence number",
        is_required=False,
        description="Printed on zakat receipts. Without it, no zakat is accepted.",
    )
    is_active = BooleanField("Accepts money", default=True)


class EditCampaignForm(ConsoleForm):
    """The institution and the kind are fixed, since money already given belongs to that fund."""

    title = LocalizedTextField("Title")
    description = LocalizedTextField("Description", max_length=1_000, is_multiline=True)
    cause = create_enum_field("Cause", CampaignCause)
    target = RupiahField("Target (Rp)", minimum=1)
    ends_on = DateField("Last day", [Optional()], description="Leave empty for no end.")
    is_active = BooleanField("Shown in the app", default=True)


class NewCampaignForm(EditCampaignForm):
    institution_id = SelectField("Institution", coerce=UUID)
    kind = create_enum_field("Kind", CampaignKind)

    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        institutions = db.session.scalars(
            sa.select(Institution).where(Institution.is_active).order_by(Institution.name)
        )
        self.institution_id.choices = [
            SelectChoice(str(item.id), item.name) for item in institutions
        ]


class PayoutForm(ConsoleForm):
    amount = RupiahField("Amount (Rp)", minimum=1)
    reference = create_text_field("Transfer reference")


RecordPages(
    model=Institution,
    form_class=InstitutionForm,
    path="/institutions",
    title="Institutions",
    noun="institution",
    description="Recipients of zakat, infaq and donations.",
    columns=[
        Column("Name", lambda item: item.name),
        Column("Zakat licence", lambda item: item.zakat_licence_number),
        Column("Accepts money", lambda item: item.is_active),
    ],
    order_by=[Institution.name],
    search_column=Institution.name,
).register(PAGE)

RecordPages(
    model=Campaign,
    form_class=NewCampaignForm,
    edit_form_class=EditCampaignForm,
    path="/campaigns",
    title="Campaigns",
    noun="campaign",
    columns=[
        Column("Title", lambda item: item.title),
        Column("Institution", lambda item: item.institution.name),
        Column("Kind", lambda item: item.kind),
        Column("Last day", lambda item: item.ends_on),
        Column("Shown", lambda item: item.is_active),
        Column("Collected", lambda item: format_rupiah(item.collected), is_numeric=True),
        Column("Target", lambda item: format_rupiah(item.target), is_numeric=True),
    ],
    order_by=[Campaign.created_at.desc()],
).register(PAGE)

PAGE.add_menu_entry(MenuGroup.PRODUCTS, "Institution balances", "list_balances")


@PAGE.get("/institution-balances")
def list_balances() -> str:
    balances = db.session.scalars(
        sa.select(InstitutionBalance)
        .join(Institution)
        .order_by(Institution.name, InstitutionBalance.fund)
    ).all()
    totals = {fund: sum(item.owed for item in balances if item.fund is fund) for fund in GivingFund}
    return render_template("console/giving/balances.html", balances=balances, totals=totals)


@PAGE.form("/institution-balances/<uuid:institution_id>")
def show_balance(institution_id: UUID) -> ResponseReturnValue:
    fund = request.args.get("fund", GivingFund.ZAKAT, type=GivingFund)
    balance = get_record_or_404(InstitutionBalance, (institution_id, fund))
    form = PayoutForm()
    if form.validate_on_submit():
        try:
            record_payout(balance, form.data["amount"], form.data["reference"])
            record_audit_event(
                "institution.payout_recorded", subject_id=institution_id, fund=fund, **form.data
            )
            flash("Payout recorded.", "success")
            return redirect(request.full_path)
        except InvalidRequestError as error:
            form.form_errors.append(error.message)
    payouts = sa.select(InstitutionPayout).filter_by(institution_id=institution_id, fund=fund)
    return render_template(
        "console/giving/balance.html",
        balance=balance,
        form=form,
        page=fetch_requested_page(payouts),
    )
