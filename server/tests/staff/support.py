from uuid import uuid4

from tests.factories import TimeEntryFactory
from tests.support import DEFAULT_DAY, parse_local_time

SUNDAY = "2027-01-10"
TUESDAY = "2027-01-12"


def format_local_time(clock_time, day=DEFAULT_DAY):
    return parse_local_time(clock_time, day).isoformat()


def create_shift(staff, start_time, end_time=None, day=DEFAULT_DAY, end_day=None, **attributes):
    clock_out = parse_local_time(end_time, end_day or day) if end_time else None
    return TimeEntryFactory(
        staff=staff, clock_in=parse_local_time(start_time, day), clock_out=clock_out, **attributes
    )


def post_clock_event(client, action, **fields):
    return client.post("/staff/clock", json={"eventId": uuid4(), "action": action, **fields})


def build_queued_event(action, clock_time, day=DEFAULT_DAY, **fields):
    """Build an event that carries the `staff` fixture's PIN unless `fields` has a badge token."""
    credential = {} if "badgeToken" in fields else {"pin": "1234"}
    occurred_at = format_local_time(clock_time, day)
    return {"eventId": uuid4(), "action": action, "occurredAt": occurred_at, **credential, **fields}


def replay_events(client, *events):
    return client.post("/staff/clock/replay", json={"events": events})


def get_timesheet(client, **query):
    return client.get("/admin/timesheet", query_string=query).json


def get_rejection_reasons(client):
    return [event["reason"] for event in get_timesheet(client)["rejectedEvents"]]
