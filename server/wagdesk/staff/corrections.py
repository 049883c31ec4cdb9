"""A manager's changes to time entries."""

from datetime import datetime
from uuid import UUID

from wagdesk.core.errors import ConflictError, InvalidFieldsError
from wagdesk.core.local_time import format_date, format_time, get_local_date, get_now
from wagdesk.core.records import get_record, insert_record, update_record
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule
from wagdesk.staff.models import MAX_SHIFT_DURATION, ClockMethod, Staff, TimeEntry, TimeEntryCorrection
from wagdesk.staff.time_entries import find_overlapping_entry, validate_clock_out, validate_not_future


def create_entry(
    location: Location, staff_id: UUID, reason: str, clock_in: datetime, clock_out: datetime | None = None
) -> TimeEntry:
    """Add a missed entry. Archived staff are accepted, because their last shifts must still be paid."""
    lock_schedule(location)
    staff = get_record(Staff, location.id, staff_id)
    validate_entry_times(staff, clock_in, clock_out)
    refuse_overlap(location, staff, clock_in, clock_out)
    return insert_record(
        TimeEntry(
            location_id=location.id,
            staff=staff,
            clock_in=clock_in,
            clock_out=clock_out,
            method=ClockMethod.MANUAL,
            corrections=[TimeEntryCorrection(location_id=location.id, reason=reason)],
        )
    )


def correct_entry(
    location: Location,
    entry_id: UUID,
    reason: str,
    clock_in: datetime | None = None,
    clock_out: datetime | None = None,
) -> TimeEntry:
    """Replace the given times, keep the previous ones, and clear the entry's review mark."""
    lock_schedule(location)
    entry = get_record(TimeEntry, location.id, entry_id)
    clock_in = clock_in or entry.clock_in
    clock_out = clock_out or entry.clock_out
    validate_entry_times(entry.staff, clock_in, clock_out)
    refuse_overlap(location, entry.staff, clock_in, clock_out, entry.id)
    entry.corrections.append(
        TimeEntryCorrection(
            location_id=location.id,
            previous_clock_in=entry.clock_in,
            previous_clock_out=entry.clock_out,
            reason=reason,
        )
    )
    return update_record(entry, {"clock_in": clock_in, "clock_out": clock_out, "needs_review": False})


def validate_entry_times(staff: Staff, clock_in: datetime, clock_out: datetime | None) -> None:
    validate_not_future(clock_in, "clockIn")
    if clock_out:
        validate_clock_out(clock_in, clock_out, "clockOut")
    elif not staff.active or get_now() - clock_in > MAX_SHIFT_DURATION:
        raise InvalidFieldsError({"clockOut": "Enter when this shift ended."})


def refuse_overlap(
    location: Location,
    staff: Staff,
    clock_in: datetime,
    clock_out: datetime | None,
    ignored_entry_id: UUID | None = None,
) -> None:
    if entry := find_overlapping_entry(staff, clock_in, clock_out, ignored_entry_id):
        start_time = format_time(entry.clock_in, location.timezone)
        start_date = format_date(get_local_date(entry.clock_in, location.timezone))
        message = f"That overlaps the shift {staff.name} started at {start_time} on {start_date}."
        raise ConflictError("entry_overlap", message)
