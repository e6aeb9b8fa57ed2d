from typing import Literal

from flask_openapi3 import FileStorage  # type: ignore[attr-defined]
from pydantic import Field, field_validator

from wafira.api.schemas import ApiModel, NonNegativeRupiah, RequestModel, Rupiah
from wafira.documents.schemas import DocumentForm
from wafira.ledger.details import TransactionDetails
from wafira.qr.decoder import TipMode


class QrDecodeRequest(RequestModel):
    payload: str = Field(description="The scanned text; over 512 characters is unsupported")


class QrQuoteRequest(QrDecodeRequest):
    amount: Rupiah | None = Field(default=None, description="Required when the code has none")
    tip: NonNegativeRupiah | None = Field(default=None, description="Only for tip mode `prompt`")


class QrImageForm(RequestModel):
    file: FileStorage

    @field_validator("file")
    @classmethod
    def require_file_part(cls, value: object) -> object:
        return DocumentForm.require_file_part(value)


class QrImageContent(ApiModel):
    payload: str


class QrMerchant(ApiModel):
    merchant_name: str
    merchant_city: str
    merchant_pan: str
    acquirer_name: str
    nmid: str | None
    terminal: str | None
    is_dynamic: bool
    amount: int | None
    tip_mode: TipMode
    fixed_fee: int | None
    fee_percentage: str | None
    max_total: int


class QrPaymentDetails(TransactionDetails):
    """The transaction's amount is `price + tip + merchant_fee`; all of it goes to the merchant."""

    kind: Literal["qr_payment"] = "qr_payment"
    payload: str
    merchant: QrMerchant
    price: int
    tip: int
    merchant_fee: int
    refunded_amount: int = 0


class QrRefundDetails(TransactionDetails):
    """The transaction's `related_transaction_id` is the refunded payment."""

    kind: Literal["qr_refund"] = "qr_refund"
    payment_reference: str
    payment_amount: int
