"""Auto-assignment of staff and rooms, as pure functions."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from wagdesk.core.occupancy import find_capacity_overflow
from wagdesk.scheduling.day_schedule import Assignment, DaySchedule, Interval, Requirement, Resource, Slot

EPOCH = datetime.fromtimestamp(0, UTC)


class Conflict(StrEnum):
    """Why a requirement cannot be assigned at a given start."""

    OUTSIDE_OPENING_HOURS = "outside_opening_hours"
    PET_BUSY = "pet_busy"
    STAFF_BUSY = "staff_busy"
    ROOM_FULL = "room_full"
    ADD_ON_UNAVAILABLE = "add_on_unavailable"


def assign_slot(
    schedule: DaySchedule,
    service: Requirement,
    add_ons: Sequence[Requirement],
    start: datetime,
    now: datetime,
) -> Slot | Conflict:
    """Assign `service` at `start`, then each of `add_ons` in order."""
    service_assignment = assign_resources(schedule, service, start)
    if isinstance(service_assignment, Conflict):
        return service_assignment
    return assign_add_ons(schedule, service_assignment, add_ons, now)


def assign_add_ons(
    schedule: DaySchedule, service: Assignment, add_ons: Sequence[Requirement], now: datetime
) -> Slot | Conflict:
    """Assign each of `add_ons` in order. `schedule` must not contain `service`."""
    slot = Slot(service)
    for add_on in add_ons:
        assignment = assign_add_on(schedule.add_assignments([slot.service, *slot.add_ons]), slot, add_on, now)
        if assignment is None:
            return Conflict.ADD_ON_UNAVAILABLE
        slot = slot.append_add_on(assignment)
    return slot


def assign_add_on(schedule: DaySchedule, slot: Slot, add_on: Requirement, now: datetime) -> Assignment | None:
    """Assign `add_on` during the service of `slot` if it needs no room, or else when `slot` ends.

    `schedule` must contain the assignments of `slot`.
    """
    earliest_start = round_up_time(now, timedelta(minutes=1))
    starts = [max(slot.ready_at, earliest_start)]
    if add_on.room_type is None:
        remaining_service = Interval(max(slot.service.start, earliest_start), slot.service.end)
        starts = list_parallel_starts(schedule, add_on, remaining_service) + starts
    for start in starts:
        assignment = assign_resources(schedule, add_on, start, parallel_service=slot.service)
        if isinstance(assignment, Assignment):
            return assignment
    return None


def advance_add_ons(schedule: DaySchedule, slot: Slot, add_ons: Sequence[Requirement], now: datetime) -> Slot:
    """Return `slot` with each add-on moved to an earlier start where it can be assigned one.

    `schedule` must contain the assignments of `slot`, whose add-ons are in order of start like `add_ons`.
    """
    advanced_slot = Slot(slot.service)
    for add_on, current in zip(add_ons, slot.add_ons, strict=True):
        schedule = schedule.remove_assignment(current)
        candidate = assign_add_on(schedule, advanced_slot, add_on, now)
        assignment = candidate if candidate and candidate.start < current.start else current
        schedule = schedule.add_assignments([assignment])
        advanced_slot = advanced_slot.append_add_on(assignment)
    return advanced_slot


def list_parallel_starts(schedule: DaySchedule, add_on: Requirement, window: Interval) -> list[datetime]:
    """Return the start of `window` and each instant in it at which the pet or skilled staff become free."""
    starts = {window.start}
    for participant_id in (add_on.pet_id, *(staff.id for staff in list_skilled_staff(schedule, add_on))):
        starts.update(other.end for other in schedule.list_overlapping_assignments(participant_id, window))
    return sorted(start for start in starts if start < window.end)


def assign_resources(
    schedule: DaySchedule,
    requirement: Requirement,
    start: datetime,
    parallel_service: Assignment | None = None,
) -> Assignment | Conflict:
    """Choose the staff member and room for `requirement`, which may overlap the pet's `parallel_service`."""
    interval = Interval(start, start + requirement.duration)
    if not schedule.is_open_during(interval):
        return Conflict.OUTSIDE_OPENING_HOURS
    if is_pet_busy(schedule, requirement, interval, parallel_service):
        return Conflict.PET_BUSY
    skilled_staff = list_skilled_staff(schedule, requirement)
    staff_id = choose_resource_id(schedule, skilled_staff, interval, requirement.preferred_staff_id)
    if requirement.skill_tag is not None and staff_id is None:
        return Conflict.STAFF_BUSY
    room_id = choose_resource_id(schedule, list_matching_rooms(schedule, requirement), interval)
    if requirement.room_type is not None and room_id is None:
        return Conflict.ROOM_FULL
    return Assignment(start, interval.end, requirement.catalog_id, requirement.pet_id, staff_id, room_id)


def list_skilled_staff(schedule: DaySchedule, requirement: Requirement) -> list[Resource]:
    skilled_staff = [staff for staff in schedule.staff if requirement.skill_tag in staff.tags]
    if requirement.required_staff_id is None:
        return skilled_staff
    return [staff for staff in skilled_staff if staff.id == requirement.required_staff_id]


def list_matching_rooms(schedule: DaySchedule, requirement: Requirement) -> list[Resource]:
    return [room for room in schedule.rooms if requirement.room_type in room.tags]


def choose_resource_id(
    schedule: DaySchedule,
    candidates: Iterable[Resource],
    interval: Interval,
    preferred_id: UUID | None = None,
) -> UUID | None:
    """Return `preferred_id` if it is free, or else the free candidate with the least time assigned."""
    free_resources = [resource for resource in candidates if is_resource_free(schedule, resource, interval)]
    if not free_resources:
        return None
    if any(resource.id == preferred_id for resource in free_resources):
        return preferred_id
    return min(
        free_resources,
        key=lambda resource: (schedule.sum_assigned_time(resource.id), resource.name.casefold(), resource.id),
    ).id


def is_resource_free(schedule: DaySchedule, resource: Resource, interval: Interval) -> bool:
    """Return whether `resource` has fewer than `capacity` assignments at every instant of `interval`."""
    assignments = schedule.list_overlapping_assignments(resource.id, interval)
    if len(assignments) < resource.capacity:
        return True
    intervals = [(other.start, other.end) for other in assignments]
    return find_capacity_overflow(intervals, resource.capacity - 1) is None


def is_pet_busy(
    schedule: DaySchedule, requirement: Requirement, interval: Interval, parallel_service: Assignment | None
) -> bool:
    """Return whether `requirement` would give its pet two staffed services, or one service twice, at once."""
    is_staffed = requirement.skill_tag is not None
    return any(
        other.catalog_id == requirement.catalog_id or (is_staffed and other.staff_id is not None)
        for other in schedule.list_overlapping_assignments(requirement.pet_id, interval)
        if other != parallel_service
    )


def round_up_time(instant: datetime, step: timedelta) -> datetime:
    return instant + (EPOCH - instant) % step
