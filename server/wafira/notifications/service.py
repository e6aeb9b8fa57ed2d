"""Notifications: stored in both languages in the caller's transaction, and pushed on commit."""

from uuid import UUID

from pydantic import Field

from wafira.api.schemas import ApiModel, LocalizedText
from wafira.customers.models import Customer
from wafira.database import db
from wafira.live.events import publish_event
from wafira.notifications.messages import queue_message
from wafira.notifications.models import Channel, Notification, NotificationCategory


class AppLink(ApiModel):
    """A screen of the app's root stack, with its parameters."""

    screen: str
    params: dict[str, str] = Field(default_factory=dict)


def create_receipt_link(transaction_id: UUID) -> AppLink:
    return AppLink(screen="Receipt", params={"transactionId": str(transaction_id)})


def queue_copies(notification: Notification) -> None:
    customer = db.session.get_one(Customer, notification.customer_id)
    subject, text = notification.title[customer.language], notification.body[customer.language]
    queue_message(Channel.SMS, customer.phone, subject, text, notification.id)
    if customer.email:
        queue_message(Channel.EMAIL, customer.email, subject, text, notification.id)


def notify_customer(
    customer_id: UUID,
    category: NotificationCategory,
    *,
    title: LocalizedText,
    body: LocalizedText,
    link: AppLink | None = None,
    is_urgent: bool = False,
) -> UUID:
    """Return the notification's id. A security or urgent one also goes by SMS and e-mail."""
    notification = Notification(
        customer_id=customer_id,
        category=category,
        title=title.model_dump(),
        body=body.model_dump(),
        link=link.model_dump() if link else None,
    )
    db.session.add(notification)
    db.session.flush()
    publish_event(customer_id, "notification", id=str(notification.id))
    if is_urgent or category is NotificationCategory.SECURITY:
        queue_copies(notification)
    return notification.id
