from wafira.feature import Feature
from wafira.support.routes import router

FEATURE = Feature(routers=[router])
