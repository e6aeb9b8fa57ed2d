from datetime import timedelta

from wafira.feature import Feature
from wafira.jobs import Job
from wafira.payments.routes import router
from wafira.payments.settlement import check_pending_payments

FEATURE = Feature(routers=[router], jobs=[Job(check_pending_payments, timedelta(seconds=5))])
