from wafira.feature import Feature
from wafira.inbox.routes import router

FEATURE = Feature(routers=[router])
