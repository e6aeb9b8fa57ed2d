"""Reminders before a pawn's due date, and the sale notice after it. All go by SMS and e-mail."""

from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.clock import get_business_date
from wafira.customers.records import lock_record
from wafira.database import db
from wafira.financing.events import publish_financing_change
from wafira.financing.models import Pawn
from wafira.financing.pawn_rules import get_first_sale_date, get_next_notice_date
from wafira.financing.pawns.service import calculate_debt
from wafira.formatting import format_date, format_grams
from wafira.jobs import process_rows
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory, OutboundMessage
from wafira.notifications.service import AppLink, notify_customer


def notify_about_pawn(
    pawn: Pawn, category: NotificationCategory, title: LocalizedText, body: LocalizedText
) -> UUID:
    link = AppLink(screen="Pawn", params={"pawnId": str(pawn.id)})
    publish_financing_change(pawn.customer_id)
    return notify_customer(
        pawn.customer_id, category, title=title, body=body, link=link, is_urgent=True
    )


def send_due_reminder(pawn: Pawn) -> None:
    grams, due_date = format_grams(pawn.grams), format_date(pawn.due_date)
    debt = format_rupiah(calculate_debt(pawn).total)
    notify_about_pawn(
        pawn,
        NotificationCategory.REMINDER,
        LocalizedText(en="Your gold pawn is due soon", id="Gadai emas segera jatuh tempo"),
        LocalizedText(
            en=(
                f"Your pawn of {grams} is due on {due_date}. Redeem it for {debt} today, or "
                "renew it in the app."
            ),
            id=(
                f"Gadai {grams} jatuh tempo pada {due_date}. Tebus hari ini dengan {debt}, atau "
                "perpanjang di aplikasi."
            ),
        ),
    )


def send_sale_notice(pawn: Pawn) -> None:
    grams, sale_date = format_grams(pawn.grams), format_date(get_first_sale_date(pawn.due_date))
    pawn.sale_notice_id = notify_about_pawn(
        pawn,
        NotificationCategory.REMINDER,
        LocalizedText(en="Notice before your gold is sold", id="Pemberitahuan sebelum emas dijual"),
        LocalizedText(
            en=(
                f"Your pawn of {grams} is overdue. Unless you redeem or renew it, from "
                f"{sale_date} we may sell enough gold to cover the debt. The rest returns to you."
            ),
            id=(
                f"Gadai {grams} sudah lewat jatuh tempo. Jika tidak ditebus atau diperpanjang, "
                f"mulai {sale_date} emas dapat kami jual sebatas utang. Sisanya kembali kepada "
                "Anda."
            ),
        ),
    )


def send_pawn_notice(pawn_id: UUID) -> None:
    pawn = lock_record(Pawn, pawn_id)
    today = get_business_date()
    if pawn.next_notice_date is None or pawn.next_notice_date > today:
        return
    if today > pawn.due_date:
        send_sale_notice(pawn)
        pawn.next_notice_date = None
    else:
        send_due_reminder(pawn)
        pawn.next_notice_date = get_next_notice_date(pawn.due_date, today)


def send_pawn_notices() -> None:
    process_rows(
        Pawn.id,
        Pawn.next_notice_date <= get_business_date(),
        send_pawn_notice,
        due_column=Pawn.next_notice_date,
    )


def find_sale_notice_time(pawn: Pawn) -> datetime | None:
    """Return when a gateway first accepted the sale notice, by SMS or e-mail."""
    if pawn.sale_notice_id is None:
        return None
    return db.session.scalar(
        sa.select(sa.func.min(OutboundMessage.sent_at)).where(
            OutboundMessage.notification_id == pawn.sale_notice_id
        )
    )
