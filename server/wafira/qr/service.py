"""Looking up and pricing a QRIS payment."""

from decimal import Decimal
from typing import ClassVar
from uuid import UUID

from pydantic import Field

from wafira.database import db
from wafira.errors import InvalidRequestError
from wafira.ledger.posting import generate_reference
from wafira.money import round_cost
from wafira.partners import qris
from wafira.payments.errors import AmountAboveMaximumError
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse
from wafira.product_settings import ProductSettings
from wafira.qr.decoder import TipMode, decode_qris
from wafira.qr.errors import UnsupportedQrCodeError, UnsupportedReason
from wafira.qr.schemas import QrMerchant, QrPaymentDetails, QrQuoteRequest

# By the HTTP status and case of the acquirer's response code.
ACQUIRER_REFUSALS = {
    (403, "00"): UnsupportedReason.EXPIRED,
    (404, "08"): UnsupportedReason.UNKNOWN_MERCHANT,
    (404, "14"): UnsupportedReason.ALREADY_PAID,
}


class QrSettings(ProductSettings):
    key: ClassVar[str] = "qr"
    title: ClassVar[str] = "QR payments"

    max_total: int = Field(default=10_000_000, gt=0, le=10**9, title="Limit per payment (Rp)")


def look_up_merchant(payload: str) -> QrMerchant:
    """Anyone can edit a code and recompute its CRC, so the acquirer's name and amounts win."""
    code = decode_qris(payload)
    max_total = QrSettings.load_current().max_total
    db.session.commit()
    reply = qris.request_decode(payload.strip(), generate_reference())
    if reason := ACQUIRER_REFUSALS.get((reply.http_status, reply.case)):
        raise UnsupportedQrCodeError(reason, f"Acquirer reports the code as {reason}")
    acquirer = reply.parse_as(qris.DecodeReply)
    acquirer_amount = acquirer.transaction_amount.rupiah if acquirer.transaction_amount else 0
    acquirer_fee = acquirer.fee_amount.rupiah if acquirer.fee_amount else 0
    amount = acquirer_amount or code.amount
    if amount and amount > max_total:
        raise UnsupportedQrCodeError(UnsupportedReason.OVER_LIMIT, f"amount exceeds {max_total}")
    return QrMerchant(
        merchant_name=acquirer.merchant_name,
        merchant_city=acquirer.merchant_location,
        merchant_pan=acquirer.merchant_infos[0].merchant_pan,
        acquirer_name=acquirer.merchant_infos[0].acquirer_name,
        nmid=code.nmid,
        terminal=code.terminal,
        is_dynamic=code.is_dynamic,
        amount=amount,
        tip_mode=code.tip_mode,
        fixed_fee=acquirer_fee or code.fixed_fee,
        fee_percentage=code.fee_percentage,
        max_total=max_total,
    )


def calculate_merchant_fee(merchant: QrMerchant, price: int) -> int:
    if merchant.fixed_fee:
        return merchant.fixed_fee
    return round_cost(price * Decimal(merchant.fee_percentage or 0) / 100)


def quote_qr_payment(customer_id: UUID, request: QrQuoteRequest) -> QuoteResponse:
    merchant = look_up_merchant(request.payload)
    price = merchant.amount or request.amount
    if price is None or request.amount not in (None, price):
        raise InvalidRequestError(
            "amount is required when the code has none, and must otherwise equal the code's",
            fields=["amount"],
        )
    if request.tip and merchant.tip_mode is not TipMode.PROMPT:
        raise InvalidRequestError(f"tip is not allowed in mode {merchant.tip_mode}", fields=["tip"])
    details = QrPaymentDetails(
        payload=request.payload.strip(),
        merchant=merchant,
        price=price,
        tip=request.tip or 0,
        merchant_fee=calculate_merchant_fee(merchant, price),
    )
    amount = details.price + details.tip + details.merchant_fee
    if amount > merchant.max_total:
        raise AmountAboveMaximumError(amount, merchant.max_total)
    return create_quote(
        customer_id,
        details,
        counterparty=merchant.merchant_name,
        payee_key=merchant.merchant_pan,
        amount=amount,
    )
