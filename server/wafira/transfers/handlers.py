from datetime import datetime
from typing import Any, NamedTuple

import sqlalchemy as sa

from wafira.clock import get_current_time, to_business_date
from wafira.context import get_config
from wafira.customers.models import Customer
from wafira.database import execute_core
from wafira.ledger.models import Account, TransactionType
from wafira.ledger.posting import INTERNAL_CLEARING, Posting
from wafira.partners import interbank
from wafira.partners.outcome import PartnerOutcome
from wafira.payments.handlers import PartnerPaymentHandler, Payment, PaymentEffect, PaymentHandler
from wafira.product_settings import ProductSettingsRecord
from wafira.transfers.credits import INTERBANK_SETTLEMENT, Sender, create_credit, notify_recipient
from wafira.transfers.errors import SameAccountError
from wafira.transfers.limits import TransferSettings, change_daily_total, consume_daily_limit
from wafira.transfers.recipients import (
    MARK_BENEFICIARY_PAID,
    create_beneficiary_key,
    get_account_holder,
)
from wafira.transfers.schemas import InterbankTransferDetails, InternalTransferDetails

accounts, customers = Account.__table__, Customer.__table__
settings = ProductSettingsRecord.__table__

SELECT_SENDER_AND_SETTINGS = (
    sa.select(
        customers.c.full_name,
        accounts.c.number,
        sa.select(settings.c["values"])
        .where(settings.c.key == TransferSettings.key)
        .scalar_subquery(),
    )
    .join_from(accounts, customers)
    .where(accounts.c.id == sa.bindparam("account_id"))
)


class TransferSource(NamedTuple):
    sender: Sender
    daily_limit: int


def load_transfer_source(payment: Payment[Any]) -> TransferSource:
    name, account_number, setting_values = execute_core(
        SELECT_SENDER_AND_SETTINGS, {"account_id": payment.account_id}
    ).one()
    return TransferSource(
        Sender(name, get_config().bank_code, account_number),
        TransferSettings.model_validate(setting_values or {}).daily_limit,
    )


def record_outgoing_transfer(
    payment: Payment[InternalTransferDetails] | Payment[InterbankTransferDetails],
    daily_limit: int,
    sent_at: datetime,
) -> None:
    consume_daily_limit(payment.customer_id, to_business_date(sent_at), payment.amount, daily_limit)
    key = create_beneficiary_key(
        payment.customer_id, payment.details.bank_code, payment.details.account_number
    )
    execute_core(MARK_BENEFICIARY_PAID, {**key, "last_paid_at": sent_at})


class InternalTransferHandler(PaymentHandler[InternalTransferDetails]):
    """Takes no lock on the recipient, so opposite transfers cannot deadlock."""

    details_model = InternalTransferDetails
    transaction_type = TransactionType.TRANSFER

    def apply_payment(self, payment: Payment[InternalTransferDetails]) -> PaymentEffect:
        details = payment.details
        holder = get_account_holder(details.account_number, payment.customer_id)
        if holder.account_id == payment.account_id:
            raise SameAccountError("accountId is the transfer's destination")
        source = load_transfer_source(payment)
        credit = create_credit(
            holder, source.sender, payment.amount, details.note, INTERNAL_CLEARING
        )
        # Lets the recipient match the credit with the sender's receipt.
        credit.partner_reference = payment.reference
        if not details.is_own_account:
            record_outgoing_transfer(payment, source.daily_limit, credit.created_at)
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
        source = load_transfer_source(payment)
        payment.details.source_account_number = source.sender.account_number
        payment.details.sent_at = get_current_time()
        record_outgoing_transfer(payment, source.daily_limit, payment.details.sent_at)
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
        change_daily_total(
            payment.customer_id, to_business_date(payment.details.sent_at), -payment.amount
        )
