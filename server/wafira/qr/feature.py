from wafira.feature import Feature
from wafira.qr import refunds
from wafira.qr.handler import QrPaymentHandler
from wafira.qr.routes import router
from wafira.qr.schemas import QrRefundDetails
from wafira.qr.service import QrSettings

FEATURE = Feature(
    routers=[router],
    blueprints=[refunds.blueprint],
    payment_handlers=[QrPaymentHandler()],
    transaction_details=[QrRefundDetails],
    settings=[QrSettings],
)
