from wafira.feature import Feature
from wafira.worship.routes import router

FEATURE = Feature(routers=[router])
