from wafira.feature import Feature
from wafira.giving.routes import router
from wafira.giving.service import GivingHandler, GivingSettings

FEATURE = Feature(routers=[router], payment_handlers=[GivingHandler()], settings=[GivingSettings])
