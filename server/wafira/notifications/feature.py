from datetime import timedelta

from wafira.feature import Feature
from wafira.jobs import Job
from wafira.notifications.messages import deliver_due_messages, deliver_message

FEATURE = Feature(
    jobs=[Job(deliver_due_messages, timedelta(seconds=30))], row_tasks=[deliver_message]
)
