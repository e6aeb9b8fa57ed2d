from datetime import timedelta

from wafira.deposits.lifecycle import advance_deposits
from wafira.deposits.orders import DepositPlacementHandler, DepositWithdrawalHandler
from wafira.deposits.profit import pay_deposit_profit_shares
from wafira.deposits.routes import router
from wafira.deposits.schemas import DepositPrincipalDetails, DepositProfitDetails
from wafira.deposits.settings import DepositSettings
from wafira.feature import Feature
from wafira.jobs import Job

FEATURE = Feature(
    routers=[router],
    payment_handlers=[DepositPlacementHandler(), DepositWithdrawalHandler()],
    transaction_details=[DepositPrincipalDetails, DepositProfitDetails],
    jobs=[
        Job(advance_deposits, timedelta(minutes=5)),
        Job(pay_deposit_profit_shares, timedelta(minutes=5)),
    ],
    settings=[DepositSettings],
)
