"""The rules for which items of an inquiry may be paid together, and with which amounts."""

from collections.abc import Sequence

from wafira.bills.errors import BillNotOpenError, OlderBillUnpaidError
from wafira.bills.models import Biller, OrderKind
from wafira.bills.schemas import BillItem, BillMode, BillSelection, PaidBillItem
from wafira.errors import InvalidRequestError
from wafira.payments.errors import AmountAboveMaximumError, AmountBelowMinimumError


def list_required_item_ids(biller: Biller, item: BillItem, items: Sequence[BillItem]) -> list[str]:
    """Under the oldest-first rule, list the bills due before `item`. Undated bills are exempt."""
    if not biller.is_oldest_first or item.due_date is None:
        return []
    return [other.id for other in items if other.due_date and other.due_date < item.due_date]


def price_item(item: BillItem, requested_amount: int | None) -> PaidBillItem:
    amount = requested_amount or item.amount
    if amount < item.minimum_amount:
        raise AmountBelowMinimumError(amount, item.minimum_amount)
    if item.maximum_amount is not None and amount > item.maximum_amount:
        raise AmountAboveMaximumError(amount, item.maximum_amount)
    return PaidBillItem(
        id=item.id,
        name=item.name,
        period=item.period,
        # Components describe the whole bill, so they are left out when they do not sum to `amount`.
        components=item.components if amount == item.amount and not item.paid_amount else [],
        amount=amount,
        remaining_amount=item.amount - amount if item.mode is BillMode.PARTIAL else None,
    )


def price_selection(
    biller: Biller, items: Sequence[BillItem], selections: Sequence[BillSelection]
) -> list[PaidBillItem]:
    """Return the selected items in the inquiry's order, or raise the rule that they break."""
    amounts_by_id = {selection.id: selection.amount for selection in selections}
    if len(amounts_by_id) < len(selections):
        raise InvalidRequestError("items must not repeat an id", fields=["items"])
    if biller.order_kind is not OrderKind.BILLS and len(selections) > 1:
        raise InvalidRequestError("items must hold one item for a prepaid biller", fields=["items"])
    selected_items = [item for item in items if item.id in amounts_by_id]
    if len(selected_items) < len(selections):
        raise BillNotOpenError("items names an id that the inquiry does not list")
    paid_items = [price_item(item, amounts_by_id[item.id]) for item in selected_items]
    settled_ids = {item.id for item in paid_items if not item.remaining_amount}
    for item in selected_items:
        if not settled_ids.issuperset(list_required_item_ids(biller, item, items)):
            raise OlderBillUnpaidError(f"Bill {item.id} requires every older bill to be settled")
    return paid_items
