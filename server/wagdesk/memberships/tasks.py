from datetime import timedelta

from wagdesk.core.jobs import register_periodic_task
from wagdesk.core.transactions import commit_transaction
from wagdesk.locations.operations import list_locations
from wagdesk.memberships import operations


@register_periodic_task(timedelta(minutes=15))
def expire_memberships() -> None:
    for location in list_locations():
        operations.expire_memberships(location)
    commit_transaction()
