from wafira.feature import Feature
from wafira.zakat.assessment import ZakatSettings
from wafira.zakat.payments import ZakatHandler
from wafira.zakat.routes import router

FEATURE = Feature(routers=[router], payment_handlers=[ZakatHandler()], settings=[ZakatSettings])
