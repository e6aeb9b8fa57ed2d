from wafira.feature import Feature
from wafira.operations.routes import router

FEATURE = Feature(routers=[router])
