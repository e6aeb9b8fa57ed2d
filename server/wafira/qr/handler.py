from wafira.ledger.models import TransactionType
from wafira.ledger.posting import Posting
from wafira.partners import qris
from wafira.partners.outcome import PartnerOutcome
from wafira.payments.handlers import PartnerPaymentHandler, Payment, PaymentEffect
from wafira.qr.schemas import QrPaymentDetails

QRIS_SETTLEMENT = "settlement:qris"


class QrPaymentHandler(PartnerPaymentHandler[QrPaymentDetails]):
    details_model = QrPaymentDetails
    transaction_type = TransactionType.QR

    def apply_payment(self, payment: Payment[QrPaymentDetails]) -> PaymentEffect:
        return PaymentEffect([Posting(QRIS_SETTLEMENT, payment.amount)])

    def send_payment(self, payment: Payment[QrPaymentDetails]) -> PartnerOutcome:
        details = payment.details
        return qris.send_payment(
            payment.reference,
            details.payload,
            details.merchant.merchant_pan,
            amount=details.price,
            fee=details.tip + details.merchant_fee,
        )

    def query_payment(self, payment: Payment[QrPaymentDetails]) -> PartnerOutcome:
        return qris.query_payment(payment.reference)
