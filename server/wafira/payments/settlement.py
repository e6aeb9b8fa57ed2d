"""Resolving pending partner payments. A timeout alone never returns the funds."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.clock import get_current_time
from wafira.context import get_config
from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.errors import PartnerUnavailableError
from wafira.jobs import process_rows
from wafira.ledger.models import Transaction, TransactionStatus
from wafira.ledger.posting import reverse_entries
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import create_receipt_link, notify_customer
from wafira.partners.outcome import PartnerOutcome, PartnerStatus
from wafira.payments.handlers import PartnerPaymentHandler, Payment, get_payment_handler
from wafira.payments.models import Quote

logger = logging.getLogger(__name__)

MAX_CHECK_DELAY = timedelta(minutes=10)
NOT_FOUND_GRACE_PERIOD = timedelta(minutes=15)

FINAL_STATUSES = {
    PartnerStatus.SUCCEEDED: TransactionStatus.SUCCESS,
    PartnerStatus.REFUSED: TransactionStatus.FAILED,
    PartnerStatus.REFUNDED: TransactionStatus.REVERSED,
}


def get_first_check_time() -> datetime:
    """Allow for the two requests of a partner call: the access token and the payment."""
    return get_current_time() + 2 * timedelta(seconds=get_config().partner_timeout_seconds)


def load_payment(transaction: Transaction) -> tuple[PartnerPaymentHandler[Any], Payment[Any]]:
    handler = get_payment_handler(transaction.details["kind"])
    assert isinstance(handler, PartnerPaymentHandler)
    return handler, Payment(
        transaction_id=transaction.id,
        reference=transaction.reference,
        customer_id=transaction.customer_id,
        account_id=transaction.account_id,
        counterparty=transaction.counterparty,
        amount=transaction.amount,
        fee=transaction.fee,
        details=handler.details_model.model_validate(transaction.details),
    )


def call_partner(
    call: Callable[[Payment[Any]], PartnerOutcome], payment: Payment[Any]
) -> PartnerOutcome:
    db.session.commit()
    try:
        return call(payment)
    except PartnerUnavailableError as error:
        logger.warning(error.message, extra={"reference": payment.reference})
        return PartnerOutcome(PartnerStatus.UNKNOWN)


def notify_late_result(transaction: Transaction) -> None:
    total, payee = format_rupiah(transaction.total), transaction.counterparty
    if transaction.status is TransactionStatus.SUCCESS:
        title = LocalizedText(en="Payment successful", id="Pembayaran berhasil")
        body = LocalizedText(
            en=f"{total} to {payee} went through. Your receipt is ready.",
            id=f"{total} ke {payee} berhasil. Bukti transaksi sudah tersedia.",
        )
    else:
        title = LocalizedText(en="Money returned", id="Dana dikembalikan")
        body = LocalizedText(
            en=f"The payment to {payee} did not go through. {total} is back in your account.",
            id=f"Pembayaran ke {payee} tidak berhasil. {total} sudah kembali ke rekening Anda.",
        )
    notify_customer(
        transaction.customer_id,
        NotificationCategory.TRANSACTION,
        title=title,
        body=body,
        link=create_receipt_link(transaction.id),
    )


def settle_payment(transaction: Transaction, outcome: PartnerOutcome) -> None:
    """Apply a final outcome, unless another request or worker already has."""
    if outcome.status not in FINAL_STATUSES:
        return
    lock_customer(transaction.customer_id)
    db.session.refresh(transaction, with_for_update={"key_share": True})
    if transaction.status is not TransactionStatus.PENDING:
        return
    handler, payment = load_payment(transaction)
    for name, value in outcome.detail_changes.items():
        setattr(payment.details, name, value)
    transaction.status = FINAL_STATUSES[outcome.status]
    transaction.partner_reference = outcome.partner_reference
    transaction.next_check_at = None
    if transaction.status is TransactionStatus.SUCCESS:
        handler.complete_payment(payment)
    else:
        handler.undo_payment(payment)
        reverse_entries(transaction)
    transaction.details = payment.details.model_dump(mode="json")
    if transaction.check_count:
        notify_late_result(transaction)


def send_to_partner(transaction_id: UUID) -> None:
    transaction = db.session.get_one(Transaction, transaction_id)
    handler, payment = load_payment(transaction)
    settle_payment(transaction, call_partner(handler.send_payment, payment))
    db.session.commit()


def resolve_not_found(transaction: Transaction) -> PartnerOutcome:
    """Resend while the quote holds. Afterwards, give up once "not found" has lasted."""
    now = get_current_time()
    if now < db.session.get_one(Quote, transaction.quote_id).expires_at:
        handler, payment = load_payment(transaction)
        outcome = call_partner(handler.send_payment, payment)
        # The first request may have arrived meanwhile and caused this refusal; the query decides.
        if outcome.status is PartnerStatus.SUCCEEDED:
            return outcome
        return PartnerOutcome(PartnerStatus.UNKNOWN)
    transaction.not_found_since = transaction.not_found_since or now
    has_lasted = now - transaction.not_found_since >= NOT_FOUND_GRACE_PERIOD
    return PartnerOutcome(PartnerStatus.REFUNDED if has_lasted else PartnerStatus.UNKNOWN)


def is_check_due() -> sa.ColumnElement[bool]:
    is_pending = Transaction.status == TransactionStatus.PENDING
    return is_pending & (Transaction.next_check_at <= get_current_time())


def check_pending_payment(transaction_id: UUID) -> None:
    transaction = db.session.scalar(
        sa.select(Transaction)
        .where(Transaction.id == transaction_id, is_check_due())
        .with_for_update(key_share=True, skip_locked=True)
    )
    if transaction is None:
        return
    backoff = min(timedelta(seconds=2 ** min(transaction.check_count, 10)), MAX_CHECK_DELAY)
    transaction.next_check_at = get_first_check_time() + backoff
    transaction.check_count += 1
    handler, payment = load_payment(transaction)
    outcome = call_partner(handler.query_payment, payment)
    if outcome.status is PartnerStatus.NOT_FOUND:
        outcome = resolve_not_found(transaction)
    else:
        transaction.not_found_since = None
    # Releases the row, since the customer lock must be taken before it.
    db.session.commit()
    settle_payment(transaction, outcome)


def check_pending_payments() -> None:
    process_rows(
        Transaction.id, is_check_due(), check_pending_payment, due_column=Transaction.created_at
    )
