"""The search for free slots in a day, as pure functions."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from enum import StrEnum

from wagdesk.scheduling.assignment import assign_slot, list_matching_rooms, list_skilled_staff, round_up_time
from wagdesk.scheduling.day_schedule import DaySchedule, Interval, Requirement, Slot

# Every UTC offset in use is a multiple of this, so the steps fall on local quarter hours.
SLOT_STEP = timedelta(minutes=15)


class UnavailabilityReason(StrEnum):
    """Why the rest of a day has no slot."""

    CLOSED = "closed"
    CLOSING_SOON = "closing_soon"
    NO_STAFF = "no_staff"
    NO_ROOM = "no_room"
    FULLY_BOOKED = "fully_booked"


def find_earliest_slot(
    schedule: DaySchedule, service: Requirement, add_ons: Sequence[Requirement], now: datetime
) -> Slot | None:
    return next(iterate_slots(schedule, service, add_ons, now), None)


def iterate_slots(
    schedule: DaySchedule, service: Requirement, add_ons: Sequence[Requirement], now: datetime
) -> Iterator[Slot]:
    if find_missing_resource(schedule, [service, *add_ons]):
        return
    for start in iterate_starts(schedule, now):
        slot = assign_slot(schedule, service, add_ons, start, now)
        if isinstance(slot, Slot):
            yield slot


def iterate_starts(schedule: DaySchedule, earliest_start: datetime) -> Iterator[datetime]:
    """Yield the quarter hours from `earliest_start` on that lie within the opening hours."""
    if schedule.opening_hours is None:
        return
    start = round_up_time(max(earliest_start, schedule.opening_hours.start), SLOT_STEP)
    while start < schedule.opening_hours.end:
        yield start
        start += SLOT_STEP


def find_missing_resource(
    schedule: DaySchedule, requirements: Sequence[Requirement]
) -> UnavailabilityReason | None:
    """Return the kind of resource of which `schedule` has none for one of `requirements`."""
    for requirement in requirements:
        if requirement.room_type is not None and not list_matching_rooms(schedule, requirement):
            return UnavailabilityReason.NO_ROOM
        if requirement.skill_tag is not None and not list_skilled_staff(schedule, requirement):
            return UnavailabilityReason.NO_STAFF
    return None


def explain_unavailability(
    schedule: DaySchedule, service: Requirement, add_ons: Sequence[Requirement], now: datetime
) -> UnavailabilityReason:
    """Return why `find_earliest_slot` returned None for the same arguments."""
    if schedule.opening_hours is None or now >= schedule.opening_hours.end:
        return UnavailabilityReason.CLOSED
    missing_resource = find_missing_resource(schedule, [service, *add_ons])
    if missing_resource is UnavailabilityReason.NO_STAFF and now < schedule.opening_hours.start:
        return UnavailabilityReason.CLOSED
    if missing_resource:
        return missing_resource
    empty_schedule = replace(schedule, assignments_by_participant={})
    if find_earliest_slot(empty_schedule, service, add_ons, now) is None:
        return UnavailabilityReason.CLOSING_SOON
    return UnavailabilityReason.FULLY_BOOKED


def explain_add_on_unavailability(
    schedule: DaySchedule, slot: Slot, add_on: Requirement, now: datetime
) -> UnavailabilityReason:
    """Return why `assign_add_on` returned None for the same arguments."""
    if missing_resource := find_missing_resource(schedule, [add_on]):
        return missing_resource
    start = max(slot.ready_at, now)
    if not schedule.is_open_during(Interval(start, start + add_on.duration)):
        return UnavailabilityReason.CLOSING_SOON
    return UnavailabilityReason.FULLY_BOOKED
