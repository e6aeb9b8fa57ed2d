"""The customer's side of `notifications`, which cannot hold routes because `auth` imports it."""

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from wafira.api.paging import PageQuery, fetch_page
from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.clock import get_current_time
from wafira.customers.records import get_own_record
from wafira.database import db
from wafira.inbox.schemas import (
    NotificationPage,
    NotificationResponse,
    NotificationSettingRequest,
    NotificationSettings,
    UnreadNotificationCount,
)
from wafira.notifications.models import MutedCategory, Notification

router = Router("inbox", authenticate_customer)

MAX_UNREAD_COUNT = 100


def is_unread() -> sa.ColumnElement[bool]:
    return (Notification.customer_id == get_customer_id()) & Notification.read_at.is_(None)


@router.get("/notifications")
def list_notifications(query: PageQuery) -> NotificationPage:
    statement = sa.select(Notification).where(Notification.customer_id == get_customer_id())
    return NotificationPage.model_validate(fetch_page(statement, query))


@router.get("/notifications/unread-count")
def count_unread_notifications() -> UnreadNotificationCount:
    """Count up to 100."""
    unread_rows = sa.select(sa.literal(1)).where(is_unread()).limit(MAX_UNREAD_COUNT).subquery()
    statement = sa.select(sa.func.count()).select_from(unread_rows)
    return UnreadNotificationCount(unread_count=db.session.scalars(statement).one())


@router.post("/notifications/read")
def mark_all_notifications_read() -> None:
    db.session.execute(
        sa.update(Notification).where(is_unread()).values(read_at=get_current_time())
    )


@router.get("/notifications/<id>")
def get_notification(path: IdPath) -> NotificationResponse:
    return NotificationResponse.model_validate(
        get_own_record(Notification, get_customer_id(), path.id)
    )


@router.post("/notifications/<id>/read")
def mark_notification_read(path: IdPath) -> None:
    notification = get_own_record(Notification, get_customer_id(), path.id)
    notification.read_at = notification.read_at or get_current_time()


@router.get("/notification-settings")
def get_notification_settings() -> NotificationSettings:
    statement = sa.select(MutedCategory.category).filter_by(customer_id=get_customer_id())
    return NotificationSettings(muted_categories=sorted(db.session.scalars(statement)))


@router.put("/notification-settings")
def update_notification_setting(body: NotificationSettingRequest) -> NotificationSettings:
    key = {"customer_id": get_customer_id(), "category": body.category}
    if body.is_muted:
        db.session.execute(insert(MutedCategory).values(key).on_conflict_do_nothing())
    else:
        db.session.execute(sa.delete(MutedCategory).filter_by(**key))
    return get_notification_settings()
