"""Delivery of stored SMS and e-mail."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.clock import get_current_time
from wafira.database import db
from wafira.jobs import enqueue_after_commit, process_rows
from wafira.notifications.models import Channel, OutboundMessage
from wafira.partners.mail import send_email
from wafira.partners.sms import send_sms

RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)


def send_message(channel: Channel, recipient: str, subject: str, text: str) -> None:
    if channel is Channel.SMS:
        send_sms(recipient, f"Wafira: {text}")
    else:
        send_email(recipient, subject, text)


def queue_message(
    channel: Channel, recipient: str, subject: str, text: str, notification_id: UUID | None = None
) -> None:
    message = OutboundMessage(
        notification_id=notification_id,
        channel=channel,
        recipient=recipient,
        subject=subject,
        text=text,
    )
    db.session.add(message)
    db.session.flush()
    enqueue_after_commit(deliver_message, message.id)


def is_message_due() -> sa.ColumnElement[bool]:
    return OutboundMessage.sent_at.is_(None) & (
        OutboundMessage.next_attempt_at <= get_current_time()
    )


def deliver_message(message_id: UUID) -> None:
    message = db.session.scalar(
        sa.select(OutboundMessage)
        .where(OutboundMessage.id == message_id, is_message_due())
        .with_for_update(skip_locked=True)
    )
    if message is None:
        return
    message.attempt_count += 1
    delay = min(RETRY_DELAY * message.attempt_count, MAX_RETRY_DELAY)
    message.next_attempt_at = get_current_time() + delay
    db.session.commit()
    send_message(message.channel, message.recipient, message.subject, message.text)
    # The text can hold a freeze link's token.
    message.sent_at, message.text = get_current_time(), ""


def deliver_due_messages() -> None:
    process_rows(
        OutboundMessage.id,
        is_message_due(),
        deliver_message,
        due_column=OutboundMessage.next_attempt_at,
    )
