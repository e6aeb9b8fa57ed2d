from datetime import timedelta

from wafira.feature import Feature
from wafira.funds.navs import refresh_fund_navs
from wafira.funds.orders import FundPurchaseHandler
from wafira.funds.routes import router
from wafira.funds.schemas import FundRedemptionDetails
from wafira.funds.settlement import settle_fund_orders
from wafira.jobs import Job

FEATURE = Feature(
    routers=[router],
    payment_handlers=[FundPurchaseHandler()],
    transaction_details=[FundRedemptionDetails],
    jobs=[
        Job(refresh_fund_navs, timedelta(minutes=15)),
        Job(settle_fund_orders, timedelta(minutes=5)),
    ],
)
