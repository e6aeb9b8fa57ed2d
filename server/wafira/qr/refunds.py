"""The SNAP route by which the acquirer passes on a merchant's full or partial refund."""

import sqlalchemy as sa
from flask import Blueprint, Response
from pydantic import Field

from wafira.api.schemas import LocalizedText
from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.ledger.models import Direction, Transaction, TransactionStatus, TransactionType
from wafira.ledger.posting import Posting, TransactionDraft, record_transactions
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import create_receipt_link, notify_customer
from wafira.partners.outcome import PartnerOutcome, PartnerStatus
from wafira.partners.snap import SnapModel, SnapMoney, to_snap_money
from wafira.partners.snap_inbound import SnapRefusalError, create_snap_response, read_snap_request
from wafira.payments.settlement import settle_payment
from wafira.qr.handler import QRIS_SETTLEMENT
from wafira.qr.models import QrRefund
from wafira.qr.schemas import QrPaymentDetails, QrRefundDetails

blueprint = Blueprint("qr_refunds", __name__, url_prefix="/v1.0")


class RefundRequest(SnapModel):
    original_partner_reference_no: str = Field(min_length=1, max_length=64)
    partner_refund_no: str = Field(min_length=1, max_length=64)
    refund_amount: SnapMoney


def lock_refundable_payment(reference: str) -> Transaction:
    payment = db.session.scalar(
        sa.select(Transaction).where(
            Transaction.reference == reference,
            Transaction.type == TransactionType.QR,
            Transaction.direction == Direction.DEBIT,
        )
    )
    if payment is None:
        raise SnapRefusalError("4047801", "Transaction Not Found")
    lock_customer(payment.customer_id)
    db.session.refresh(payment)
    # A refund proves the payment succeeded. Left pending, a status query could reverse it too.
    settle_payment(payment, PartnerOutcome(PartnerStatus.SUCCEEDED))
    if payment.status is not TransactionStatus.SUCCESS:
        raise SnapRefusalError("4047800", "Invalid Transaction Status")
    return payment


def notify_refund(refund: TransactionDraft) -> None:
    amount = format_rupiah(refund.amount)
    notify_customer(
        refund.customer_id,
        NotificationCategory.TRANSACTION,
        title=LocalizedText(en="Refund received", id="Pengembalian dana diterima"),
        body=LocalizedText(
            en=f"{refund.counterparty} refunded {amount} to your account.",
            id=f"{refund.counterparty} mengembalikan {amount} ke rekening Anda.",
        ),
        link=create_receipt_link(refund.id),
    )


def record_refund(payment: Transaction, partner_reference: str, amount: int) -> TransactionDraft:
    """Credit the account that paid, even if it is frozen."""
    details = QrPaymentDetails.model_validate(payment.details)
    if not 0 < amount <= payment.amount - details.refunded_amount:
        raise SnapRefusalError("4047813", "Invalid Amount")
    details.refunded_amount += amount
    payment.details = details.model_dump(mode="json")
    refund = TransactionDraft(
        customer_id=payment.customer_id,
        account_id=payment.account_id,
        type=TransactionType.QR,
        direction=Direction.CREDIT,
        amount=amount,
        counterparty=payment.counterparty,
        details=QrRefundDetails(payment_reference=payment.reference, payment_amount=payment.amount),
        postings=[Posting(QRIS_SETTLEMENT, -amount)],
        related_transaction_id=payment.id,
        partner_reference=partner_reference,
    )
    db.session.add(
        QrRefund(
            payment_id=payment.id,
            partner_reference=partner_reference,
            transaction_id=refund.id,
            amount=amount,
        )
    )
    notify_refund(refund)
    record_transactions(refund)
    return refund


@blueprint.post("/qr/qr-mpm-refund")
def receive_refund() -> Response:
    body = read_snap_request("qris", "78", RefundRequest)
    amount = body.refund_amount.rupiah
    payment = lock_refundable_payment(body.original_partner_reference_no)
    if stored := db.session.get(QrRefund, (payment.id, body.partner_refund_no)):
        if stored.amount == amount:
            raise SnapRefusalError("4097801", "Duplicate partnerRefundNo")
        raise SnapRefusalError("4047818", "Inconsistent Request")
    refund = record_refund(payment, body.partner_refund_no, amount)
    db.session.commit()
    return create_snap_response(
        "2007800",
        refundNo=refund.reference,
        partnerRefundNo=body.partner_refund_no,
        refundAmount=to_snap_money(amount),
    )
