"""The state of the gold price feed, and accepting a jump that was real."""

from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from wafira.console.audit import record_audit_event
from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage, MenuGroup
from wafira.errors import InvalidRequestError
from wafira.gold.prices import (
    find_last_received_price,
    find_latest_gold_price,
    find_pause_reason,
    store_gold_price,
)

PAGE = ConsolePage("gold", StaffRole.ADMINISTRATOR)


def count_paused_feeds() -> int:
    price = find_last_received_price()
    return int(price is not None and find_pause_reason(price) is not None)


PAGE.add_menu_entry(MenuGroup.PRODUCTS, "Gold price", "show_price", get_count=count_paused_feeds)


@PAGE.get("/gold-price")
def show_price() -> str:
    received = find_last_received_price()
    return render_template(
        "console/gold_price.html",
        price=find_latest_gold_price(),
        received=received,
        pause_reason=received and find_pause_reason(received),
    )


@PAGE.post("/gold-price/accept")
def accept_price() -> ResponseReturnValue:
    """The form names the price that staff saw, so that a newer jump is not accepted unseen."""
    price, seen_price = find_last_received_price(), request.form.get("sell_per_gram", type=int)
    if price is None or price.is_plausible or price.sell_per_gram != seen_price:
        raise InvalidRequestError("The feed has changed. Check the price again.")
    store_gold_price(price.at, price.sell_per_gram)
    record_audit_event("gold_price.accepted", sell_per_gram=price.sell_per_gram)
    flash("Price accepted.", "success")
    return redirect(url_for(".show_price"))
