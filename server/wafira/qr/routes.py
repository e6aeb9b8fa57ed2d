from wafira.api.router import Router
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.database import db
from wafira.partners.lookup_limit import enforce_lookup_limit
from wafira.payments.schemas import QuoteResponse
from wafira.qr.images import IMAGE_LIMIT, read_code_from_image
from wafira.qr.schemas import (
    QrDecodeRequest,
    QrImageContent,
    QrImageForm,
    QrMerchant,
    QrQuoteRequest,
)
from wafira.qr.service import look_up_merchant, quote_qr_payment
from wafira.rate_limits import enforce_rate_limit

router = Router("qr", authenticate_customer)


@router.post("/qr/decode")
def decode_qr_code(body: QrDecodeRequest) -> QrMerchant:
    """Decode a merchant's QRIS code and confirm it with the acquirer."""
    enforce_lookup_limit(get_customer_id())
    return look_up_merchant(body.payload)


@router.post("/qr/images")
def read_qr_image(form: QrImageForm) -> QrImageContent:
    """Return the text of the QR code in a JPEG, PNG or WebP image, which is not stored."""
    enforce_rate_limit(IMAGE_LIMIT, get_customer_id())
    db.session.commit()
    return QrImageContent(payload=read_code_from_image(form.file.read()))


@router.post("/qr/quotes")
def create_qr_quote(body: QrQuoteRequest) -> QuoteResponse:
    """Price a QRIS payment, with its tip or merchant fee."""
    enforce_lookup_limit(get_customer_id())
    return quote_qr_payment(get_customer_id(), body)
