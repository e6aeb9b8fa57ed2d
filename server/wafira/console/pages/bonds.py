"""Sukuk series, and the allotment that the issuer announces after an offer."""

from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa
from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from wtforms import DateField
from wtforms.validators import InputRequired

from wafira.bonds.models import BondOfferStatus, BondOrder, BondOrderStatus, BondSeries
from wafira.console.audit import record_audit_event
from wafira.console.formatting import Link
from wafira.console.forms import ConsoleForm, DecimalNumberField, RupiahField, create_text_field
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage
from wafira.console.queries import get_record_or_404
from wafira.console.records import Column, RecordPages
from wafira.database import db
from wafira.errors import InvalidRequestError
from wafira.money import format_rupiah

PAGE = ConsolePage("bonds", StaffRole.ADMINISTRATOR)


class RateField(DecimalNumberField):
    """Typed as a percentage; its data is a fraction."""

    def parse_number(self, text: str) -> Decimal:
        percent = super().parse_number(text.removesuffix("%").strip())
        if percent != round(percent, 2):
            raise ValueError("Enter at most 2 decimals.")
        return percent / 100

    def format_number(self, number: Decimal) -> str:
        return super().format_number(number * 100)


class SeriesTermsForm(ConsoleForm):
    name = create_text_field("Name")
    coupon_rate = RateField("Coupon (% a year)", minimum=Decimal("0.001"), maximum=Decimal("0.3"))
    tax_rate = RateField("Tax on the coupon (%)", maximum=Decimal("0.5"), default=Decimal("0.1"))
    tenor_months = RupiahField("Tenor (months)", minimum=1, maximum=360)
    unit = RupiahField("Unit (Rp)", minimum=100_000, maximum=10**9, default=1_000_000)
    min_units = RupiahField("Minimum units per order", minimum=1, maximum=10**6, default=1)
    max_units = RupiahField("Maximum units per customer", minimum=1, maximum=10**6, default=5_000)
    offer_start = DateField("First day of the offer (WIB)", [InputRequired()])
    offer_end = DateField("Last day of the offer (WIB)", [InputRequired()])


class NewSeriesForm(SeriesTermsForm):
    code = create_text_field("Code", max_length=20, description="It cannot be changed later.")


class AllotmentForm(ConsoleForm):
    allotment_rate = RateField(
        "Share of each order allotted (%)",
        maximum=1,
        description="Rounded down to whole units; the rest is refunded. This cannot be undone.",
    )


def check_series(series: BondSeries) -> None:
    if series.offer_end < series.offer_start:
        raise InvalidRequestError("The offer ends before it starts.")
    if series.status is BondOfferStatus.CLOSED:
        raise InvalidRequestError("The offer must end today or later.")
    if series.max_units < series.min_units:
        raise InvalidRequestError("The maximum is below the minimum.")
    has_orders = db.session.scalar(
        sa.select(sa.exists().where(BondOrder.series_code == series.code))
    )
    if series.allotment_rate is not None or (series.id and has_orders):
        raise InvalidRequestError("A series with orders or an allotment keeps its terms.")


def describe_allotment(series: BondSeries) -> str | Link | None:
    if series.allotment_rate is not None:
        return f"{series.allotment_rate:.2%}"
    if series.status is BondOfferStatus.CLOSED:
        return Link("Allot", url_for(".allot_series", series_id=series.id))
    return None


RecordPages(
    model=BondSeries,
    form_class=NewSeriesForm,
    edit_form_class=SeriesTermsForm,
    path="/bond-series",
    title="Sukuk series",
    noun="bond series",
    description="Allot each series once its offer has closed. Coupons start after that.",
    columns=[
        Column("Code", lambda series: series.code),
        Column("Status", lambda series: series.status),
        Column("Coupon", lambda series: f"{series.coupon_rate:.2%}", is_numeric=True),
        Column("Months", lambda series: series.tenor_months, is_numeric=True),
        Column("Offer starts", lambda series: series.offer_start),
        Column("Offer ends", lambda series: series.offer_end),
        Column("Allotment", describe_allotment),
    ],
    order_by=[BondSeries.offer_end.desc()],
    search_column=BondSeries.code,
    before_save=check_series,
).register(PAGE)


def describe_demand(series: BondSeries) -> str:
    order_count, units = db.session.execute(
        sa.select(sa.func.count(), sa.func.coalesce(sa.func.sum(BondOrder.units), 0)).filter_by(
            series_code=series.code, status=BondOrderStatus.ORDERED
        )
    ).one()
    return (
        f"Orders: {order_count}. Units: {units}, worth {format_rupiah(int(units) * series.unit)}."
    )


@PAGE.form("/bond-series/<uuid:series_id>/allotment")
def allot_series(series_id: UUID) -> ResponseReturnValue:
    series, form = get_record_or_404(BondSeries, series_id), AllotmentForm()
    list_url = url_for(".list_bond_series")
    if form.validate_on_submit():
        db.session.refresh(series, with_for_update={"key_share": True})
        if series.status is not BondOfferStatus.CLOSED or series.allotment_rate is not None:
            raise InvalidRequestError("A series is allotted once, after its offer has closed.")
        series.allotment_rate = form.allotment_rate.data
        record_audit_event(
            "bond_series.allotted",
            subject_id=series.id,
            code=series.code,
            allotment_rate=series.allotment_rate,
        )
        flash(f"{series.code} allotted. Its orders are processed within minutes.", "success")
        return redirect(list_url)
    return render_template(
        "console/form.html",
        title=f"Allot {series.code}",
        description=describe_demand(series),
        form=form,
        submit_label="Allot",
        back_url=list_url,
    )
