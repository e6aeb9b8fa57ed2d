from wafira.documents.routes import router
from wafira.feature import Feature

FEATURE = Feature(routers=[router])
