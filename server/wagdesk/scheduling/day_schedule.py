"""The immutable values that the scheduling rules work on. Nothing here reads the database or the clock."""

from collections.abc import Callable, Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

# The `pet_id` of a search that is made before a pet is chosen.
UNSPECIFIED_PET_ID = UUID(int=0)


@dataclass(frozen=True)
class Interval:
    """The half-open interval `[start, end)`, so that back-to-back intervals do not overlap."""

    start: datetime
    end: datetime

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end


@dataclass(frozen=True)
class Resource:
    """A staff member, whose `tags` are skill tags, or a room, whose only tag is its room type."""

    id: UUID
    name: str
    tags: Collection[str]
    capacity: int = 1


@dataclass(frozen=True)
class Requirement:
    """What the service or add-on `catalog_id` needs for one pet."""

    catalog_id: UUID
    pet_id: UUID
    duration: timedelta
    skill_tag: str | None
    room_type: str | None
    required_staff_id: UUID | None = None
    preferred_staff_id: UUID | None = None


@dataclass(frozen=True)
class Assignment(Interval):
    """The staff member and room of the service or add-on `catalog_id`."""

    catalog_id: UUID
    pet_id: UUID
    staff_id: UUID | None
    room_id: UUID | None
    appointment_id: UUID | None = None
    # A completed assignment occupies nothing, but counts towards the time assigned that day.
    completed: bool = False


@dataclass(frozen=True)
class Slot:
    """The assignments of one appointment."""

    service: Assignment
    add_ons: tuple[Assignment, ...] = ()

    @property
    def ready_at(self) -> datetime:
        return max(assignment.end for assignment in (self.service, *self.add_ons))

    def append_add_on(self, assignment: Assignment) -> Self:
        return replace(self, add_ons=(*self.add_ons, assignment))


@dataclass(frozen=True)
class DaySchedule:
    """One local day of a location. `opening_hours` is None when it is closed."""

    opening_hours: Interval | None
    staff: Sequence[Resource]
    rooms: Sequence[Resource]
    # A participant is the pet, the staff member or the room of an assignment.
    assignments_by_participant: Mapping[UUID, tuple[Assignment, ...]] = field(default_factory=dict)

    def is_open_during(self, interval: Interval) -> bool:
        return self.opening_hours is not None and self.opening_hours.contains(interval)

    def find_resource(self, resource_id: UUID | None) -> Resource | None:
        return next((resource for resource in (*self.staff, *self.rooms) if resource.id == resource_id), None)

    def list_overlapping_assignments(self, participant_id: UUID, interval: Interval) -> list[Assignment]:
        assignments = self.assignments_by_participant.get(participant_id, ())
        return [other for other in assignments if not other.completed and other.overlaps(interval)]

    def sum_assigned_time(self, participant_id: UUID) -> timedelta:
        assignments = self.assignments_by_participant.get(participant_id, ())
        return sum((assignment.end - assignment.start for assignment in assignments), timedelta())

    def add_assignments(self, assignments: Iterable[Assignment]) -> Self:
        index = dict(self.assignments_by_participant)
        for assignment in assignments:
            for participant_id in (assignment.pet_id, assignment.staff_id, assignment.room_id):
                if participant_id is not None:
                    index[participant_id] = (*index.get(participant_id, ()), assignment)
        return replace(self, assignments_by_participant=index)

    def remove_assignments(self, predicate: Callable[[Assignment], bool]) -> Self:
        index = {
            participant_id: tuple(assignment for assignment in assignments if not predicate(assignment))
            for participant_id, assignments in self.assignments_by_participant.items()
        }
        return replace(self, assignments_by_participant=index)

    def remove_assignment(self, assignment: Assignment) -> Self:
        return self.remove_assignments(lambda other: other == assignment)
