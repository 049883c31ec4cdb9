"""The rules for one person's time entries.

Callers hold `lock_schedule`, which orders clock events against each other and against assignments.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError, InvalidFieldsError
from wagdesk.core.local_time import get_now
from wagdesk.core.records import insert_record, update_record
from wagdesk.staff.models import (
    MAX_ENTRY_DURATION,
    ClockAction,
    ClockMethod,
    RejectionReason,
    Staff,
    TimeEntry,
)

STAFF_ENTRIES_QUERY = select(TimeEntry).where(TimeEntry.staff_id == bindparam("staff_id"))
OPEN_ENTRY_QUERY = STAFF_ENTRIES_QUERY.where(TimeEntry.clock_out.is_(None))
# Stored entries are disjoint, so the one that starts last also ends last.
LAST_ENTRY_QUERY = STAFF_ENTRIES_QUERY.order_by(TimeEntry.clock_in.desc(), TimeEntry.clock_out.desc()).limit(
    1
)


class ClockRefusedError(ConflictError):
    def __init__(self, reason: RejectionReason, message: str) -> None:
        super().__init__(reason.value, message)
        self.reason = reason


def apply_clock_action(
    staff: Staff, action: ClockAction, method: ClockMethod, instant: datetime
) -> TimeEntry:
    """Open or close an entry at `instant`, or raise `ClockRefusedError` before any write."""
    open_entry = find_open_entry(staff)
    if open_entry and open_entry.is_stale_at(instant):
        raise ClockRefusedError(RejectionReason.STALE_ENTRY, "Tell us when your last shift ended first.")
    if action is ClockAction.IN:
        if open_entry:
            raise ClockRefusedError(RejectionReason.ALREADY_CLOCKED_IN, "You're already clocked in.")
        return start_entry(staff, method, instant)
    if open_entry is None:
        raise ClockRefusedError(RejectionReason.NOT_CLOCKED_IN, "You're not clocked in.")
    if instant < open_entry.clock_in:
        raise ClockRefusedError(RejectionReason.IMPLAUSIBLE_TIME, "A shift can't end before it starts.")
    return update_record(open_entry, {"clock_out": instant})


def start_entry(staff: Staff, method: ClockMethod, clock_in: datetime) -> TimeEntry:
    if find_overlapping_entry(staff, clock_in, clock_out=None):
        raise ClockRefusedError(RejectionReason.ENTRY_OVERLAP, "You already have a shift at that time.")
    return insert_record(
        TimeEntry(location_id=staff.location_id, staff=staff, clock_in=clock_in, method=method)
    )


def find_open_entry(staff: Staff) -> TimeEntry | None:
    return db.session.scalar(OPEN_ENTRY_QUERY, {"staff_id": staff.id})


def find_overlapping_entry(
    staff: Staff, clock_in: datetime, clock_out: datetime | None, ignored_entry_id: UUID | None = None
) -> TimeEntry | None:
    """Return an entry that overlaps `[clock_in, clock_out)`. A null `clock_out` is unbounded."""
    query = LAST_ENTRY_QUERY
    if ignored_entry_id:
        query = query.where(TimeEntry.id != ignored_entry_id)
    if clock_out:
        query = query.where(TimeEntry.clock_in < clock_out)
    entry = db.session.scalar(query, {"staff_id": staff.id})
    return entry if entry and (entry.clock_out is None or entry.clock_out > clock_in) else None


def validate_not_future(instant: datetime, field_name: str) -> None:
    if instant > get_now():
        raise InvalidFieldsError({field_name: "That time is in the future."})


def validate_clock_out(clock_in: datetime, clock_out: datetime, field_name: str) -> None:
    validate_not_future(clock_out, field_name)
    if clock_out < clock_in:
        raise InvalidFieldsError({field_name: "Choose a time after the shift started."})
    if clock_out - clock_in > MAX_ENTRY_DURATION:
        max_hours = MAX_ENTRY_DURATION // timedelta(hours=1)
        raise InvalidFieldsError({field_name: f"A shift can't be longer than {max_hours} hours."})
