"""The Staff Clock screen of a device that is online."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from wagdesk.auth.models import Device, SessionKind
from wagdesk.auth.sessions import open_session
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import get_day_bounds, get_now
from wagdesk.core.records import insert_record, update_record
from wagdesk.core.views import RecordView
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule
from wagdesk.staff.durations import count_minutes
from wagdesk.staff.event_models import ClockEvent
from wagdesk.staff.identification import identify_staff
from wagdesk.staff.models import MAX_ENTRY_DURATION, ClockAction, ClockMethod, Staff, TimeEntry
from wagdesk.staff.time_entries import apply_clock_action, find_open_entry, validate_clock_out


@dataclass(frozen=True)
class ClockStatus(RecordView[Staff]):
    clocked_in_since: datetime | None
    stale_entry: TimeEntry | None
    minutes_today: int
    minutes_this_week: int

    @property
    def clocked_in(self) -> bool:
        return self.clocked_in_since is not None


@dataclass(frozen=True)
class StaffSession:
    session_token: str
    staff: ClockStatus


def open_staff_session(
    device: Device, pin: str | None = None, badge_token: str | None = None
) -> StaffSession:
    staff = identify_staff(device, pin, badge_token)
    method = ClockMethod.QR if pin is None else ClockMethod.PIN
    session_token = open_session(device, SessionKind.STAFF, staff_id=staff.id, staff_method=method)
    return StaffSession(session_token, get_clock_status(device.location, staff))


def get_clock_status(location: Location, staff: Staff) -> ClockStatus:
    today = location.today
    day_start, _ = get_day_bounds(today, location.timezone)
    week_start, _ = get_day_bounds(today - timedelta(days=today.weekday()), location.timezone)
    entries = db.session.scalars(
        select(TimeEntry).where(
            TimeEntry.staff_id == staff.id, TimeEntry.clock_in >= week_start - MAX_ENTRY_DURATION
        )
    ).all()
    open_entry = find_open_entry(staff)
    return ClockStatus(
        staff,
        clocked_in_since=open_entry.clock_in if open_entry and not open_entry.stale else None,
        stale_entry=open_entry if open_entry and open_entry.stale else None,
        minutes_today=sum_minutes_since(entries, day_start),
        minutes_this_week=sum_minutes_since(entries, week_start),
    )


def sum_minutes_since(entries: Sequence[TimeEntry], start: datetime) -> int:
    """Sum the time worked from `start` until now. A stale entry has no known end, so it adds nothing."""
    return sum(
        max(0, count_minutes(max(entry.clock_in, start), entry.clock_out or get_now()))
        for entry in entries
        if not entry.stale
    )


def record_clock_event(
    device: Device,
    staff: Staff,
    method: ClockMethod,
    event_id: UUID,
    action: ClockAction,
    stale_clock_out: datetime | None = None,
) -> TimeEntry:
    """Apply `action` at the server's time, after closing the stale entry at `stale_clock_out` if given."""
    lock_schedule(device.location)
    if stored_event := find_clock_event(device.location_id, event_id):
        return get_resent_entry(stored_event, staff, action)

    now = get_now()
    entry = close_stale_entry(staff, stale_clock_out) if stale_clock_out else None
    if entry is None or action is ClockAction.IN:
        entry = apply_clock_action(staff, action, method, now)
    insert_record(
        ClockEvent(
            location_id=device.location_id,
            event_id=event_id,
            device_id=device.id,
            staff=staff,
            action=action,
            method=method,
            occurred_at=now,
            time_entry=entry,
        )
    )
    return entry


def find_clock_event(location_id: UUID, event_id: UUID) -> ClockEvent | None:
    return db.session.scalar(
        select(ClockEvent).where(ClockEvent.location_id == location_id, ClockEvent.event_id == event_id)
    )


def get_resent_entry(event: ClockEvent, staff: Staff, action: ClockAction) -> TimeEntry:
    if event.time_entry is None or event.time_entry.staff_id != staff.id or event.action is not action:
        raise ConflictError("duplicate_event", "We already have that one. Please start again.")
    return event.time_entry


def close_stale_entry(staff: Staff, clock_out: datetime) -> TimeEntry:
    entry = find_open_entry(staff)
    if entry is None or not entry.stale:
        raise ConflictError("no_stale_entry", "Your last shift doesn't need an end time. Please start again.")
    validate_clock_out(entry.clock_in, clock_out, "staleClockOut")
    return update_record(entry, {"clock_out": clock_out, "needs_review": True})
