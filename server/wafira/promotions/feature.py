from wafira.feature import Feature
from wafira.promotions.routes import router

FEATURE = Feature(routers=[router])
