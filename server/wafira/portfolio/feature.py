from datetime import timedelta

from wafira.feature import Feature
from wafira.jobs import Job
from wafira.portfolio.routes import router
from wafira.portfolio.snapshots import snapshot_portfolios

FEATURE = Feature(routers=[router], jobs=[Job(snapshot_portfolios, timedelta(hours=1))])
