from wafira.feature import Feature
from wafira.profile.routes import router

FEATURE = Feature(routers=[router])
