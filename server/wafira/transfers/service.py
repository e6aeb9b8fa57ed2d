"""Pricing a transfer."""

from uuid import UUID

from wafira.context import get_config
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse
from wafira.transfers.errors import DailyLimitExceededError
from wafira.transfers.limits import TransferSettings, get_remaining_limit
from wafira.transfers.recipients import look_up_recipient
from wafira.transfers.schemas import (
    InterbankTransferDetails,
    InternalTransferDetails,
    TransferQuoteRequest,
)


def quote_transfer(customer_id: UUID, request: TransferQuoteRequest) -> QuoteResponse:
    settings = TransferSettings.load_current()
    recipient = look_up_recipient(customer_id, request, settings)
    if not recipient.is_own_account:
        remaining_amount = get_remaining_limit(customer_id, settings.daily_limit)
        if request.amount > remaining_amount:
            raise DailyLimitExceededError(request.amount, remaining_amount)
    fields = recipient.model_dump(
        include={"bank_code", "bank_name", "account_number"}, by_alias=False
    )
    details = (
        InternalTransferDetails(
            **fields, note=request.note, is_own_account=recipient.is_own_account
        )
        if recipient.bank_code == get_config().bank_code
        else InterbankTransferDetails(**fields, note=request.note)
    )
    return create_quote(
        customer_id,
        details,
        counterparty=recipient.name,
        payee_key=f"{recipient.bank_code}:{recipient.account_number}",
        amount=request.amount,
        fee=recipient.fee,
    )
