from wafira.clock import get_current_time, to_business_date
from wafira.context import get_config
from wafira.ledger.accounts import get_account
from wafira.ledger.models import TransactionType
from wafira.ledger.posting import INTERNAL_CLEARING, Posting
from wafira.partners import interbank
from wafira.partners.outcome import PartnerOutcome
from wafira.payments.handlers import PartnerPaymentHandler, Payment, PaymentEffect, PaymentHandler
from wafira.transfers.credits import INTERBANK_SETTLEMENT, Sender, create_credit, notify_recipient
from wafira.transfers.errors import SameAccountError
from wafira.transfers.limits import restore_daily_limit
from wafira.transfers.outgoing import record_outgoing_transfer
from wafira.transfers.recipients import get_sender_and_recipient
from wafira.transfers.schemas import InterbankTransferDetails, InternalTransferDetails


class InternalTransferHandler(PaymentHandler[InternalTransferDetails]):
    """Takes no lock on the recipient, so opposite transfers cannot deadlock."""

    details_model = InternalTransferDetails
    transaction_type = TransactionType.TRANSFER

    def apply_payment(self, payment: Payment[InternalTransferDetails]) -> PaymentEffect:
        details = payment.details
        payer, recipient = get_sender_and_recipient(payment.account_id, details.account_number)
        if recipient.account_id == payment.account_id:
            raise SameAccountError("accountId is the transfer's destination")
        sender = Sender(payer.name, get_config().bank_code, payer.account_number)
        credit = create_credit(recipient, sender, payment.amount, details.note, INTERNAL_CLEARING)
        # Lets the recipient match the credit with the sender's receipt.
        credit.partner_reference = payment.reference
        if not details.is_own_account:
            record_outgoing_transfer(payment, credit.created_at)
            notify_recipient(credit)
        return PaymentEffect(
            [Posting(INTERNAL_CLEARING, payment.amount)],
            related_transactions=[credit],
            is_own_account_move=details.is_own_account,
        )


class InterbankTransferHandler(PartnerPaymentHandler[InterbankTransferDetails]):
    details_model = InterbankTransferDetails
    transaction_type = TransactionType.TRANSFER

    def apply_payment(self, payment: Payment[InterbankTransferDetails]) -> PaymentEffect:
        account = get_account(payment.customer_id, payment.account_id)
        payment.details.source_account_number = account.number
        payment.details.sent_at = get_current_time()
        record_outgoing_transfer(payment, payment.details.sent_at)
        return PaymentEffect([Posting(INTERBANK_SETTLEMENT, payment.amount)])

    def send_payment(self, payment: Payment[InterbankTransferDetails]) -> PartnerOutcome:
        details = payment.details
        assert details.source_account_number
        assert details.sent_at
        return interbank.send_transfer(
            payment.reference,
            source_account_number=details.source_account_number,
            bank_code=details.bank_code,
            account_number=details.account_number,
            account_name=payment.counterparty,
            amount=payment.amount,
            note=details.note,
            sent_at=details.sent_at,
        )

    def query_payment(self, payment: Payment[InterbankTransferDetails]) -> PartnerOutcome:
        return interbank.query_transfer(payment.reference)

    def undo_payment(self, payment: Payment[InterbankTransferDetails]) -> None:
        assert payment.details.sent_at
        restore_daily_limit(
            payment.customer_id, to_business_date(payment.details.sent_at), payment.amount
        )
