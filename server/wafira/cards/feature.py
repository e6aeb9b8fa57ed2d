from datetime import timedelta

from wafira.cards import events
from wafira.cards.bill_payments import CardPaymentHandler
from wafira.cards.reminders import send_card_reminders
from wafira.cards.routes import router
from wafira.cards.sync import sync_card, sync_due_cards
from wafira.feature import Feature
from wafira.jobs import Job

FEATURE = Feature(
    routers=[router],
    blueprints=[events.blueprint],
    payment_handlers=[CardPaymentHandler()],
    jobs=[Job(sync_due_cards, timedelta(seconds=10)), Job(send_card_reminders, timedelta(hours=1))],
    row_tasks=[sync_card],
)
