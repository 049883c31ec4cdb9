"""Entries and rejected clock events that wait for a manager's decision."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError, InvalidFieldsError
from wagdesk.core.local_time import get_now
from wagdesk.core.records import get_record, update_record
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule
from wagdesk.staff.corrections import correct_entry, create_entry
from wagdesk.staff.event_models import ClockEvent
from wagdesk.staff.models import Staff, TimeEntry
from wagdesk.staff.time_entries import find_open_entry

MAX_LISTED_REVIEW_ITEMS = 200


def list_rejected_events(location: Location) -> list[ClockEvent]:
    query = (
        select(ClockEvent)
        .where(ClockEvent.location_id == location.id, ClockEvent.filter_pending_review())
        .options(joinedload(ClockEvent.staff), joinedload(ClockEvent.device))
        .order_by(ClockEvent.created_at, ClockEvent.occurred_at)
        .limit(MAX_LISTED_REVIEW_ITEMS)
    )
    return list(db.session.scalars(query))


def approve_entry(location: Location, entry_id: UUID) -> TimeEntry:
    entry = get_record(TimeEntry, location.id, entry_id)
    if entry.stale:
        raise ConflictError("stale_entry", "Enter when this shift ended first.")
    return update_record(entry, {"needs_review": False})


def resolve_event(
    location: Location,
    rejected_event_id: UUID,
    staff_id: UUID,
    reason: str,
    clock_in: datetime | None = None,
    clock_out: datetime | None = None,
) -> TimeEntry:
    """Add the entry that the event stood for or, without `clock_in`, close the person's open entry."""
    event = mark_event_reviewed(location, rejected_event_id)
    staff = get_record(Staff, location.id, staff_id)
    if clock_in:
        entry = create_entry(location, staff.id, reason, clock_in, clock_out)
    elif open_entry := find_open_entry(staff):
        entry = correct_entry(location, open_entry.id, reason, clock_out=clock_out)
    else:
        raise InvalidFieldsError({"clockIn": f"{staff.name} has no open shift. Enter when this one started."})
    update_record(event, {"time_entry": entry})
    return entry


def mark_event_reviewed(location: Location, rejected_event_id: UUID) -> ClockEvent:
    lock_schedule(location)
    event = get_record(ClockEvent, location.id, rejected_event_id, ClockEvent.filter_pending_review())
    return update_record(event, {"reviewed_at": get_now()})
