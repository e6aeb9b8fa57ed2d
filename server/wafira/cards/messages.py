"""The card's notifications."""

from wafira.api.schemas import LocalizedText
from wafira.cards.models import Card
from wafira.formatting import format_date
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink, notify_customer
from wafira.partners.card_issuer import IssuerTransaction

CARD_LINK = AppLink(screen="CardDashboard")


def notify_security_change(card: Card, title: LocalizedText) -> None:
    digits = card.masked_number[-4:]
    body = LocalizedText(
        en=f"{title.en} (ending in {digits}). If this was not you, freeze the card now.",
        id=f"{title.id} (berakhiran {digits}). Jika ini bukan Anda, segera bekukan kartu.",
    )
    notify_customer(
        card.customer_id, NotificationCategory.SECURITY, title=title, body=body, link=CARD_LINK
    )


def notify_card_issued(card: Card) -> None:
    digits = card.masked_number[-4:]
    notify_customer(
        card.customer_id,
        NotificationCategory.APPLICATION,
        title=LocalizedText(en="Your card is ready", id="Kartu Anda sudah terbit"),
        body=LocalizedText(
            en=f"Activate the card ending in {digits} once it arrives.",
            id=f"Aktifkan kartu berakhiran {digits} setelah Anda menerimanya.",
        ),
        link=CARD_LINK,
    )


def notify_card_transaction(card: Card, transaction: IssuerTransaction) -> None:
    amount, merchant = format_rupiah(transaction.amount.rupiah), transaction.description
    if transaction.kind == "purchase":
        title = LocalizedText(en="Card purchase", id="Transaksi kartu")
        body = LocalizedText(
            en=f"{amount} at {merchant}. Not you? Freeze the card now.",
            id=f"{amount} di {merchant}. Bukan Anda? Segera bekukan kartu.",
        )
    elif transaction.kind == "refund":
        title = LocalizedText(en="Card refund", id="Pengembalian dana kartu")
        body = LocalizedText(
            en=f"{merchant} returned {amount} to your card.",
            id=f"{merchant} mengembalikan {amount} ke kartu Anda.",
        )
    else:
        return
    notify_customer(
        card.customer_id, NotificationCategory.TRANSACTION, title=title, body=body, link=CARD_LINK
    )


def notify_bill(card: Card, title: LocalizedText) -> None:
    bill, minimum = format_rupiah(card.bill_amount), format_rupiah(card.min_payment)
    due_date = format_date(card.due_date)
    body = LocalizedText(
        en=f"{bill} is due on {due_date}. The minimum payment is {minimum}.",
        id=f"{bill} jatuh tempo pada {due_date}. Pembayaran minimum {minimum}.",
    )
    notify_customer(
        card.customer_id, NotificationCategory.REMINDER, title=title, body=body, link=CARD_LINK
    )
