from datetime import timedelta

from wafira.feature import Feature
from wafira.financing.applications.acceptance import (
    DownPaymentHandler,
    FinancingDisbursementHandler,
    PawnDisbursementHandler,
)
from wafira.financing.applications.routes import router as applications_router
from wafira.financing.applications.schemas import DealerPaymentDetails
from wafira.financing.applications.service import expire_financing_approvals
from wafira.financing.contracts.collection import debit_due_instalments, send_instalment_notices
from wafira.financing.contracts.payments import EarlySettlementHandler, InstalmentPaymentHandler
from wafira.financing.contracts.routes import router as contracts_router
from wafira.financing.pawns.notices import send_pawn_notices
from wafira.financing.pawns.payments import PawnRenewalHandler, PawnRepaymentHandler
from wafira.financing.pawns.routes import router as pawns_router
from wafira.financing.pawns.schemas import PawnSaleDetails
from wafira.financing.settings import INSTALMENT_SETTINGS, AffordabilitySettings, PawnSettings
from wafira.jobs import Job

JOB_INTERVAL = timedelta(minutes=15)

FEATURE = Feature(
    routers=[applications_router, contracts_router, pawns_router],
    payment_handlers=[
        DownPaymentHandler(),
        FinancingDisbursementHandler(),
        PawnDisbursementHandler(),
        InstalmentPaymentHandler(),
        EarlySettlementHandler(),
        PawnRepaymentHandler(),
        PawnRenewalHandler(),
    ],
    transaction_details=[DealerPaymentDetails, PawnSaleDetails],
    jobs=[
        Job(expire_financing_approvals, JOB_INTERVAL),
        Job(debit_due_instalments, JOB_INTERVAL),
        Job(send_instalment_notices, JOB_INTERVAL),
        Job(send_pawn_notices, JOB_INTERVAL),
    ],
    settings=[PawnSettings, *INSTALMENT_SETTINGS.values(), AffordabilitySettings],
)
