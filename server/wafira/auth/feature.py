from datetime import timedelta

from wafira.auth.otp import deliver_due_otps, deliver_otp
from wafira.auth.routes import public_router, session_router
from wafira.feature import Feature
from wafira.jobs import Job

FEATURE = Feature(
    routers=[public_router, session_router],
    jobs=[Job(deliver_due_otps, timedelta(seconds=10))],
    row_tasks=[deliver_otp],
)
