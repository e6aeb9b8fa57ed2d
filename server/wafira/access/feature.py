from wafira.access import freeze_page
from wafira.access.routes import public_router, router
from wafira.feature import Feature

FEATURE = Feature(routers=[public_router, router], blueprints=[freeze_page.blueprint])
