from datetime import timedelta

from wagdesk.core.jobs import register_periodic_task
from wagdesk.core.transactions import commit_transaction
from wagdesk.notifications.delivery import delete_expired_messages, deliver_due_messages


@register_periodic_task(timedelta(minutes=1))
def deliver_outbox() -> None:
    deliver_due_messages()


@register_periodic_task(timedelta(hours=1))
def clean_up_outbox() -> None:
    delete_expired_messages()
    commit_transaction()
