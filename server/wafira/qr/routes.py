from wafira.api.router import Router
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.payments.schemas import QuoteResponse
from wafira.qr.schemas import QrDecodeRequest, QrMerchant, QrQuoteRequest
from wafira.qr.service import look_up_merchant, quote_qr_payment

router = Router("qr", authenticate_customer)


@router.post("/qr/decode")
def decode_qr_code(body: QrDecodeRequest) -> QrMerchant:
    """Decode a merchant's QRIS code and confirm it with the acquirer."""
    return look_up_merchant(body.payload)


@router.post("/qr/quotes")
def create_qr_quote(body: QrQuoteRequest) -> QuoteResponse:
    """Price a QRIS payment, with its tip or merchant fee."""
    return quote_qr_payment(get_customer_id(), body)
