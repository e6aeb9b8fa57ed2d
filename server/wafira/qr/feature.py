from wafira.feature import Feature
from wafira.qr.handler import QrPaymentHandler
from wafira.qr.routes import router
from wafira.qr.service import QrSettings

FEATURE = Feature(routers=[router], payment_handlers=[QrPaymentHandler()], settings=[QrSettings])
