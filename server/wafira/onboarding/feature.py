from wafira.feature import Feature
from wafira.onboarding.routes import public_router, router

FEATURE = Feature(routers=[public_router, router])
