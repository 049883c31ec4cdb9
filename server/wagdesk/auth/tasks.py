from datetime import timedelta

from wagdesk.auth.lockouts import delete_expired_lockouts
from wagdesk.auth.sessions import delete_expired_sessions
from wagdesk.core.jobs import register_periodic_task
from wagdesk.core.transactions import commit_transaction


@register_periodic_task(timedelta(hours=1))
def delete_expired_access_records() -> None:
    delete_expired_sessions()
    delete_expired_lockouts()
    commit_transaction()
