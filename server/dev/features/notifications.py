from flask import Blueprint

from dev.feature import DevFeature, PanelAction
from wafira.api.schemas import LocalizedText
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.database import JsonObject, db
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink, notify_customer

blueprint = Blueprint("dev_notifications", __name__)
blueprint.before_request(authenticate_customer)


@blueprint.post("/notifications")
def send_sample_notification() -> JsonObject:
    notification_id = notify_customer(
        get_customer_id(),
        NotificationCategory.REMINDER,
        title=LocalizedText(en="Your month in review", id="Ringkasan bulan ini"),
        body=LocalizedText(
            en="See where your money went in your transaction history.",
            id="Lihat pemasukan dan pengeluaran Anda di riwayat transaksi.",
        ),
        link=AppLink(screen="History"),
    )
    db.session.commit()
    return {"id": notification_id}


DEV_FEATURE = DevFeature(
    blueprint=blueprint, actions=[PanelAction("Send a push", "/notifications")]
)
