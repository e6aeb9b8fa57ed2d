"""The side menu of the signed-in staff member."""

from collections.abc import Iterator
from dataclasses import dataclass

import sqlalchemy as sa
from flask import request, url_for

from wafira.console.page import MenuGroup, list_review_kinds, load_pages
from wafira.console.queries import count_rows
from wafira.console.sessions import get_staff
from wafira.reviews.models import Review, ReviewStatus


@dataclass(frozen=True)
class MenuItem:
    group: MenuGroup
    label: str
    url: str
    count: int | None


def count_open_reviews(kind: str | None) -> int:
    statement = sa.select(Review.id).where(Review.status == ReviewStatus.OPEN)
    if kind:
        statement = statement.where(Review.kind == kind)
    return count_rows(statement, Review.created_at)


def list_menu_items() -> Iterator[MenuItem]:
    labels = {None: "All reviews"} | {item.kind: item.label for item in list_review_kinds()}
    for kind, label in labels.items():
        url = url_for("console.queue.show_queue", kind=kind)
        yield MenuItem(MenuGroup.REVIEWS, label, url, count_open_reviews(kind))
    for page in load_pages():
        if page.role and get_staff().has_role(page.role):
            for entry in page.menu_entries:
                count = entry.get_count() if entry.get_count else None
                yield MenuItem(entry.group, entry.label, url_for(entry.endpoint), count)


def find_current_url(items: list[MenuItem]) -> str | None:
    for review_kind in list_review_kinds():
        if review_kind.endpoint == request.endpoint:
            return url_for("console.queue.show_queue", kind=review_kind.kind)
    parent_urls = [item.url for item in items if f"{request.path}/".startswith(f"{item.url}/")]
    return max(parent_urls, key=len, default=None)


def build_menu() -> tuple[dict[MenuGroup, list[MenuItem]], str | None]:
    """Return the items by group, and the URL of the item to highlight."""
    items = list(list_menu_items())
    groups = {group: [item for item in items if item.group is group] for group in MenuGroup}
    return groups, find_current_url(items)
