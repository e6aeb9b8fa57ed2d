from datetime import timedelta

from wafira.bills.handlers import BillPaymentHandler, WalletTopUpHandler
from wafira.bills.reminders import send_bill_reminders
from wafira.bills.routes import router
from wafira.bills.service import delete_old_bill_inquiries
from wafira.feature import Feature
from wafira.jobs import Job

FEATURE = Feature(
    routers=[router],
    payment_handlers=[BillPaymentHandler(), WalletTopUpHandler()],
    jobs=[
        Job(send_bill_reminders, timedelta(minutes=10)),
        Job(delete_old_bill_inquiries, timedelta(hours=1)),
    ],
)
