from datetime import timedelta

from wafira.feature import Feature
from wafira.hajj.payments import HajjClosingHandler, HajjDepositHandler
from wafira.hajj.routes import router
from wafira.hajj.runs import run_due_hajj_plans
from wafira.hajj.settings import HajjSettings
from wafira.jobs import Job

FEATURE = Feature(
    routers=[router],
    payment_handlers=[HajjDepositHandler(), HajjClosingHandler()],
    jobs=[Job(run_due_hajj_plans, timedelta(minutes=1))],
    settings=[HajjSettings],
)
