import re

import sqlalchemy as sa
from flask import abort, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage, list_review_kinds
from wafira.console.queries import fetch_requested_page, get_search_text, is_searchable, match_words
from wafira.customers.models import Customer
from wafira.database import db
from wafira.reviews.models import Review, ReviewStatus

PAGE = ConsolePage("queue", StaffRole.REVIEWER)


def normalize_search_text(search_text: str) -> str:
    """Join a number typed in groups, and drop a phone number's prefix, which is stored as +62."""
    if re.fullmatch(r"\+?[0-9 .()-]+", search_text):
        return re.sub(r"[^0-9]", "", search_text).removeprefix("0")
    return search_text


@PAGE.route("/", strict_slashes=False)
def show_start_page() -> ResponseReturnValue:
    return redirect(url_for(".show_queue"))


@PAGE.get("/queue")
def show_queue(kind: str | None = None) -> str:
    review_kinds = {item.kind: item for item in list_review_kinds()}
    statement = sa.select(Review).where(Review.status == ReviewStatus.OPEN)
    if kind:
        if kind not in review_kinds:
            abort(404)
        statement = statement.where(Review.kind == kind)
    search_text = normalize_search_text(get_search_text())
    if is_searchable(search_text):
        statement = statement.where(match_words(Review.search_text, search_text))
    page = fetch_requested_page(statement, is_oldest_first=True)
    customer_ids = [review.customer_id for review in page.items]
    customers = db.session.scalars(sa.select(Customer).where(Customer.id.in_(customer_ids)))
    return render_template(
        "console/queue.html",
        title=review_kinds[kind].label if kind else "All reviews",
        page=page,
        review_kinds=review_kinds,
        customers={customer.id: customer for customer in customers},
        is_search_too_short=bool(search_text) and not is_searchable(search_text),
    )


PAGE.blueprint.add_url_rule("/queue/<kind>", "show_queue")
