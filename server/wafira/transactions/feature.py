from wafira.feature import Feature
from wafira.transactions.routes import router

FEATURE = Feature(routers=[router])
