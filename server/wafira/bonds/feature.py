from datetime import timedelta

from wafira.bonds.jobs import allot_bond_orders, pay_bond_coupons
from wafira.bonds.orders import BondCancellationHandler, BondOrderHandler
from wafira.bonds.routes import router
from wafira.bonds.schemas import BondCouponDetails, BondRepaymentDetails
from wafira.feature import Feature
from wafira.jobs import Job

FEATURE = Feature(
    routers=[router],
    payment_handlers=[BondOrderHandler(), BondCancellationHandler()],
    transaction_details=[BondCouponDetails, BondRepaymentDetails],
    jobs=[
        Job(allot_bond_orders, timedelta(minutes=1)),
        Job(pay_bond_coupons, timedelta(minutes=15)),
    ],
)
