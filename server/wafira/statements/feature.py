from wafira.feature import Feature
from wafira.statements.routes import router

FEATURE = Feature(routers=[router])
