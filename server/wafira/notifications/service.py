"""Notifications: stored in both languages in the caller's transaction, and pushed on commit."""

from uuid import UUID

import sqlalchemy as sa
from pydantic import Field

from wafira.api.schemas import ApiModel, LocalizedText
from wafira.clock import get_current_time
from wafira.customers.models import Customer
from wafira.database import Base, db, generate_id
from wafira.notifications.messages import queue_message
from wafira.notifications.models import Channel, MutedCategory, Notification, NotificationCategory
from wafira.prepared_statement import PreparedStatement

notifications = Base.metadata.tables[Notification.__tablename__]
muted_categories = MutedCategory.__table__

IS_MUTED = sa.exists().where(
    muted_categories.c.customer_id == sa.bindparam("recipient_id"),
    muted_categories.c.category == sa.bindparam("mutable_category"),
)
READ_AT = sa.case((IS_MUTED, sa.cast(sa.bindparam("now"), notifications.c.read_at.type)))
INSERT_NOTIFICATION = PreparedStatement(
    sa.insert(notifications).values(
        {column.name: sa.bindparam(column.name) for column in notifications.c}
        | {"read_at": READ_AT}
    )
)


class AppLink(ApiModel):
    """A screen of the app's root stack, with its parameters."""

    screen: str
    params: dict[str, str] = Field(default_factory=dict)


def create_receipt_link(transaction_id: UUID) -> AppLink:
    return AppLink(screen="Receipt", params={"transactionId": str(transaction_id)})


def queue_copies(
    notification_id: UUID, customer_id: UUID, title: LocalizedText, body: LocalizedText
) -> None:
    customer = db.session.get_one(Customer, customer_id)
    subject, text = getattr(title, customer.language), getattr(body, customer.language)
    queue_message(Channel.SMS, customer.phone, subject, text, notification_id)
    if customer.email:
        queue_message(Channel.EMAIL, customer.email, subject, text, notification_id)


def notify_customer(
    customer_id: UUID,
    category: NotificationCategory,
    *,
    title: LocalizedText,
    body: LocalizedText,
    link: AppLink | None = None,
    is_urgent: bool = False,
    copy_body: LocalizedText | None = None,
) -> UUID:
    """Return the notification's id.

    A security or urgent notification ignores muting, and also goes by SMS and e-mail.
    Those copies carry `copy_body` if given, for a secret that the inbox must not keep.
    """
    notification_id, now = generate_id(), get_current_time()
    is_mandatory = is_urgent or category is NotificationCategory.SECURITY
    # The `notifications_publish` trigger pushes an unread one.
    INSERT_NOTIFICATION.execute(
        id=notification_id,
        created_at=now,
        customer_id=customer_id,
        category=category,
        title=title.model_dump(),
        body=body.model_dump(),
        link=link.model_dump() if link else None,
        recipient_id=customer_id,
        mutable_category=None if is_mandatory else category,
        now=now,
    )
    if is_mandatory:
        queue_copies(notification_id, customer_id, title, copy_body or body)
    return notification_id
