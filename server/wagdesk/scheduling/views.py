"""Results of the scheduling rules in the form that the response schemas dump."""

from dataclasses import dataclass
from typing import Any

from wagdesk.scheduling.day_schedule import Assignment, DaySchedule, Resource
from wagdesk.scheduling.slot_search import UnavailabilityReason


@dataclass(frozen=True)
class AssignmentView:
    """An unsaved assignment with its staff member and room. Other attributes are read from `assignment`."""

    schedule: DaySchedule
    assignment: Assignment

    @property
    def staff(self) -> Resource | None:
        return self.schedule.find_resource(self.assignment.staff_id)

    @property
    def room(self) -> Resource | None:
        return self.schedule.find_resource(self.assignment.room_id)

    def __getattr__(self, name: str) -> Any:
        return getattr(self.assignment, name)


@dataclass(frozen=True)
class Unavailability:
    reason: UnavailabilityReason
    message: str
