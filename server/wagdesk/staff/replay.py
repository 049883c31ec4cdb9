"""Replay of the clock events that a device queued while it was offline."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, partial
from uuid import UUID, uuid4

from sqlalchemy import func, select

from wagdesk.auth.models import Device
from wagdesk.core.database import db
from wagdesk.core.local_time import get_day_bounds, get_now
from wagdesk.locations.operations import lock_schedule
from wagdesk.staff.event_models import ClockEvent
from wagdesk.staff.identification import find_staff_by_badge, find_staff_by_pin
from wagdesk.staff.models import ClockAction, ClockMethod, RejectionReason, Staff, TimeEntry
from wagdesk.staff.time_entries import ClockRefusedError, apply_clock_action

MAX_EVENT_AGE = timedelta(days=14)
MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_UNKNOWN_PINS_PER_DAY = 5


@dataclass(frozen=True)
class QueuedEvent:
    """An event as the device sent it. A value that was missing or invalid is None."""

    event_id: UUID | None = None
    action: ClockAction | None = None
    occurred_at: datetime | None = None
    pin: str | None = None
    badge_token: str | None = None

    @property
    def method(self) -> ClockMethod | None:
        if self.pin is not None:
            return ClockMethod.PIN
        return None if self.badge_token is None else ClockMethod.QR


def replay_events(device: Device, events: Sequence[QueuedEvent]) -> None:
    """Apply or reject each new event, in the order given."""
    lock_schedule(device.location)
    unknown_pin_count = count_unknown_pins_today(device)
    find_staff = cache(partial(find_credential_holder, device.location_id))
    records = []
    for event in filter_new_events(device.location_id, events):
        staff = find_staff(event.pin, event.badge_token)
        outcome = apply_event(staff, event, unknown_pin_count)
        records.append(build_clock_event(device, staff, event, outcome))
        if outcome is RejectionReason.UNKNOWN_PIN:
            unknown_pin_count += 1
    db.session.add_all(records)
    db.session.flush()


def filter_new_events(location_id: UUID, events: Sequence[QueuedEvent]) -> Iterator[QueuedEvent]:
    """Skip each event whose `event_id` is already stored or occurs earlier in `events`."""
    query = select(ClockEvent.event_id).where(
        ClockEvent.location_id == location_id,
        ClockEvent.event_id.in_([event.event_id for event in events if event.event_id]),
    )
    seen_event_ids = set(db.session.scalars(query))
    for event in events:
        if event.event_id not in seen_event_ids:
            yield event
        if event.event_id:
            seen_event_ids.add(event.event_id)


def build_clock_event(
    device: Device, staff: Staff | None, event: QueuedEvent, outcome: TimeEntry | RejectionReason
) -> ClockEvent:
    return ClockEvent(
        location_id=device.location_id,
        event_id=event.event_id or uuid4(),
        device_id=device.id,
        staff=staff,
        action=event.action,
        method=event.method,
        occurred_at=event.occurred_at,
        time_entry=outcome if isinstance(outcome, TimeEntry) else None,
        rejection_reason=outcome if isinstance(outcome, RejectionReason) else None,
    )


def find_credential_holder(location_id: UUID, pin: str | None, badge_token: str | None) -> Staff | None:
    if pin is not None:
        return find_staff_by_pin(location_id, pin)
    return find_staff_by_badge(location_id, badge_token or "")


def apply_event(
    staff: Staff | None, event: QueuedEvent, unknown_pin_count: int
) -> TimeEntry | RejectionReason:
    if event.event_id is None or event.action is None or event.method is None:
        return RejectionReason.MALFORMED_EVENT
    if staff is None:
        return (
            RejectionReason.UNKNOWN_PIN if event.method is ClockMethod.PIN else RejectionReason.UNKNOWN_BADGE
        )
    # Replay bypasses the pad's lockout, so it needs its own limit on guesses.
    if event.method is ClockMethod.PIN and unknown_pin_count >= MAX_UNKNOWN_PINS_PER_DAY:
        return RejectionReason.PIN_LIMIT_REACHED
    now = get_now()
    if event.occurred_at is None or not now - MAX_EVENT_AGE <= event.occurred_at <= now + MAX_CLOCK_SKEW:
        return RejectionReason.IMPLAUSIBLE_TIME
    try:
        return apply_clock_action(staff, event.action, event.method, min(event.occurred_at, now))
    except ClockRefusedError as error:
        return error.reason


def count_unknown_pins_today(device: Device) -> int:
    """Count by the time of receipt, because the device chooses `occurred_at`."""
    day_start, _ = get_day_bounds(device.location.today, device.location.timezone)
    query = select(func.count()).where(
        ClockEvent.device_id == device.id,
        ClockEvent.created_at >= day_start,
        ClockEvent.rejection_reason == RejectionReason.UNKNOWN_PIN,
    )
    return db.session.scalars(query).one()
