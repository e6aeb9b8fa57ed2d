import json
from contextlib import closing

import psycopg2
import pytest

from wafira.api.schemas import LocalizedText
from wafira.database import db
from wafira.jobs import publish_pending_tasks
from wafira.live.events import CHANNEL
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink, notify_customer


@pytest.fixture
def send_notification(app, customer):
    def send(category=NotificationCategory.REMINDER, **options):
        with app.app_context():
            notification_id = notify_customer(
                customer.customer_id,
                category,
                title=LocalizedText(en="Title", id="Judul"),
                body=LocalizedText(en="Body", id="Isi"),
                **options,
            )
            db.session.commit()
            publish_pending_tasks()
        return str(notification_id)

    return send


@pytest.fixture
def list_live_events(app):
    """List the events that the live-update process would have received so far."""
    with closing(psycopg2.connect(app.extensions["config"].database_url)) as connection:
        connection.autocommit = True
        connection.cursor().execute(f"LISTEN {CHANNEL}")

        def list_events(name):
            connection.cursor().execute("SELECT 1")
            events = [json.loads(notify.payload) for notify in connection.notifies]
            return [(event["room"], event["data"]) for event in events if event["name"] == name]

        yield list_events


def get_unread_count(customer):
    return customer.get("/notifications/unread-count").json["unreadCount"]


def set_muted(customer, category, is_muted=True):
    return customer.put("/notification-settings", category=category, isMuted=is_muted)


def test_inbox_pages_newest_first(customer, send_notification, clock):
    older_id = send_notification()
    clock.advance(minutes=1)
    newer_id = send_notification(link=AppLink(screen="History"))

    first_page = customer.get("/notifications", limit=1).json
    second_page = customer.get("/notifications", limit=1, cursor=first_page["nextCursor"]).json

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == [
        newer_id,
        older_id,
    ]
    assert first_page["items"][0]["link"] == {"screen": "History", "params": {}}
    assert second_page["items"][0]["title"] == {"en": "Title", "id": "Judul"}


def test_notification_is_pushed_by_its_id(customer, send_notification, list_live_events):
    notification_id = send_notification()

    assert list_live_events("notification") == [
        (str(customer.customer_id), {"id": notification_id})
    ]


def test_reading_one_notification_lowers_the_unread_count(customer, send_notification):
    notification_id, _ = send_notification(), send_notification()

    customer.post(f"/notifications/{notification_id}/read")

    assert get_unread_count(customer) == 1


def test_marking_all_read_affects_only_the_caller(customer, create_customer, send_notification):
    send_notification()

    create_customer().post("/notifications/read")
    assert get_unread_count(customer) == 1
    customer.post("/notifications/read")
    assert get_unread_count(customer) == 0


def test_muted_notification_is_stored_as_read_and_not_pushed(
    customer, send_notification, list_live_events
):
    set_muted(customer, "reminder")

    notification_id = send_notification()

    assert customer.get(f"/notifications/{notification_id}").json["readAt"]
    assert list_live_events("notification") == []


def test_muting_affects_one_category_of_one_customer(customer, create_customer, send_notification):
    set_muted(customer, "transaction")
    set_muted(create_customer(), "reminder")

    send_notification(NotificationCategory.REMINDER)

    assert get_unread_count(customer) == 1


def test_unmuting_undoes_repeated_muting(customer):
    set_muted(customer, "reminder")
    assert set_muted(customer, "reminder").json == {"mutedCategories": ["reminder"]}

    assert set_muted(customer, "reminder", False).json == {"mutedCategories": []}


def test_urgent_notification_ignores_muting_and_goes_by_sms(
    customer, send_notification, list_messages
):
    set_muted(customer, "reminder")

    send_notification(is_urgent=True)

    assert get_unread_count(customer) == 1
    assert list_messages(customer.phone) == ["Wafira: Isi"]


def test_security_category_cannot_be_muted(customer):
    assert set_muted(customer, "security").json["code"] == "INVALID_REQUEST"


def test_another_customers_notification_is_not_found(create_customer, send_notification):
    path, other_customer = f"/notifications/{send_notification()}", create_customer()

    assert other_customer.get(path).status_code == 404
    assert other_customer.post(f"{path}/read").status_code == 404
    assert other_customer.get("/notifications").json["items"] == []
