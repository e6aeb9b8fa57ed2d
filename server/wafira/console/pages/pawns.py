"""Overdue pawns and the sale of their gold."""

from uuid import UUID

import sqlalchemy as sa
from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from wafira.clock import get_business_date
from wafira.console.audit import record_audit_event
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage, MenuGroup
from wafira.console.queries import count_rows, fetch_requested_page, get_record_or_404
from wafira.customers.models import Customer
from wafira.customers.records import lock_record
from wafira.database import db
from wafira.financing.models import Pawn, PawnStatus
from wafira.financing.pawn_rules import get_first_sale_date
from wafira.financing.pawns.notices import find_sale_notice_time
from wafira.financing.pawns.sale import find_sale_refusal, price_sale, sell_pawned_gold
from wafira.financing.pawns.views import describe_pawn, summarize_pawn
from wafira.formatting import format_grams
from wafira.gold.prices import find_latest_gold_price


def select_overdue_pawns() -> sa.Select[Pawn]:
    return sa.select(Pawn).where(
        Pawn.status == PawnStatus.ACTIVE, Pawn.due_date < get_business_date()
    )


PAGE = ConsolePage("pawns", StaffRole.REVIEWER)
PAGE.add_menu_entry(
    MenuGroup.REVIEWS,
    "Overdue pawns",
    "list_overdue_pawns",
    lambda: count_rows(select_overdue_pawns(), Pawn.due_date),
)


@PAGE.get("/pawns")
def list_overdue_pawns() -> str:
    page = fetch_requested_page(select_overdue_pawns(), is_oldest_first=True, sort_key="due_date")
    customer_ids = [pawn.customer_id for pawn in page.items]
    customers = db.session.scalars(sa.select(Customer).where(Customer.id.in_(customer_ids)))
    names = {customer.id: customer.full_name for customer in customers}
    rows = [
        (names[pawn.customer_id], summarize_pawn(pawn), get_first_sale_date(pawn.due_date))
        for pawn in page.items
    ]
    return render_template("console/financing/overdue_pawns.html", page=page, rows=rows)


@PAGE.get("/pawns/<uuid:pawn_id>")
def show_pawn(pawn_id: UUID) -> str:
    pawn = get_record_or_404(Pawn, pawn_id)
    price = find_latest_gold_price()
    return render_template(
        "console/financing/pawn.html",
        pawn=describe_pawn(pawn),
        customer=db.session.get_one(Customer, pawn.customer_id),
        notice_sent_at=find_sale_notice_time(pawn),
        refusal=find_sale_refusal(pawn),
        sale=price_sale(pawn, price) if price and pawn.status is PawnStatus.ACTIVE else None,
    )


@PAGE.post("/pawns/<uuid:pawn_id>/sale")
def order_sale(pawn_id: UUID) -> ResponseReturnValue:
    pawn = lock_record(Pawn, pawn_id)
    sale = sell_pawned_gold(pawn)
    record_audit_event(
        "pawn.sold",
        subject_id=pawn.id,
        customer_id=pawn.customer_id,
        **sale.model_dump(by_alias=False, exclude={"kind", "pawn_id"}),
    )
    flash(f"Sold {format_grams(sale.sold_grams)}. The customer has been told.", "success")
    return redirect(url_for(".show_pawn", pawn_id=pawn_id))
