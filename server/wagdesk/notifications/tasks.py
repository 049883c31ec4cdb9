from datetime import timedelta

from wagdesk.core.jobs import register_periodic_task
from wagdesk.notifications.delivery import deliver_due_messages


@register_periodic_task(timedelta(minutes=1))
def deliver_outbox() -> None:
    deliver_due_messages()
