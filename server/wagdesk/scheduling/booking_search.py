"""The times at which staff can book a service or to which they can move an appointment."""

from dataclasses import dataclass, replace
from datetime import date, datetime
from uuid import UUID

from wagdesk.catalog.models import Service
from wagdesk.catalog.operations import get_catalog_record
from wagdesk.core.errors import ConflictError, InvalidFieldsError
from wagdesk.core.local_time import get_local_date, get_now
from wagdesk.core.records import get_record
from wagdesk.locations.models import Location
from wagdesk.pets.models import Pet
from wagdesk.scheduling.assignment import Conflict, assign_slot
from wagdesk.scheduling.conversion import build_add_on_requirements, build_requirement
from wagdesk.scheduling.day_schedule import UNSPECIFIED_PET_ID, DaySchedule, Requirement, Slot
from wagdesk.scheduling.errors import NoAvailabilityError, SlotConflictError
from wagdesk.scheduling.models import Appointment
from wagdesk.scheduling.queries import get_skilled_staff, load_appointment
from wagdesk.scheduling.schedule_loading import load_booking_schedule
from wagdesk.scheduling.slot_search import (
    UnavailabilityReason,
    explain_unavailability,
    find_missing_resource,
    iterate_slots,
)
from wagdesk.scheduling.views import AssignmentView, Unavailability
from wagdesk.staff.models import Staff

UNAVAILABILITY_MESSAGES = {
    UnavailabilityReason.CLOSED: "The salon is closed then.",
    UnavailabilityReason.CLOSING_SOON: "There isn't enough time for this before closing.",
    UnavailabilityReason.NO_STAFF: "Nobody on the staff has the skill for this.",
    UnavailabilityReason.NO_ROOM: "There's no room of the type that this needs.",
    UnavailabilityReason.FULLY_BOOKED: "This day is fully booked.",
}


@dataclass(frozen=True)
class BookingRequest:
    service: Service
    pet: Pet | None
    staff: Staff | None
    moved_appointment: Appointment | None = None

    def build_requirements(self) -> tuple[Requirement, list[Requirement]]:
        """Return the requirement of the service, and those of the add-ons that move with it."""
        pet_id = self.pet.id if self.pet else UNSPECIFIED_PET_ID
        service = replace(
            build_requirement(self.service, pet_id),
            required_staff_id=self.staff.id if self.staff else None,
            preferred_staff_id=self.moved_appointment.staff_id if self.moved_appointment else None,
        )
        return service, build_add_on_requirements(self.moved_appointment) if self.moved_appointment else []


@dataclass(frozen=True)
class FreeTimes:
    slots: list[AssignmentView]
    unavailability: Unavailability | None


def list_free_times(
    location: Location,
    service_id: UUID,
    day: date,
    staff_id: UUID | None = None,
    pet_id: UUID | None = None,
    appointment_id: UUID | None = None,
) -> FreeTimes:
    """Return the free quarter hours of `day`. The appointment `appointment_id` is the one being moved."""
    service = get_catalog_record(Service, location, service_id)
    staff = get_skilled_staff(location, staff_id, service) if staff_id else None
    pet = get_record(Pet, location.id, pet_id, ~Pet.archived) if pet_id else None
    appointment = load_appointment(location, appointment_id) if appointment_id else None
    request = BookingRequest(service, appointment.pet if appointment else pet, staff, appointment)
    if day < location.today:
        return FreeTimes([], Unavailability(UnavailabilityReason.CLOSED, "This day has passed."))

    now = get_now()
    schedule = load_request_schedule(location, request, day)
    requirements = request.build_requirements()
    slots = [AssignmentView(schedule, slot.service) for slot in iterate_slots(schedule, *requirements, now)]
    if slots:
        return FreeTimes(slots, None)
    reason = explain_unavailability(schedule, *requirements, now)
    return FreeTimes([], Unavailability(reason, UNAVAILABILITY_MESSAGES[reason]))


def require_free_slot(location: Location, request: BookingRequest, start: datetime) -> Slot:
    """Return the slot at `start`, or raise the reason why it is not free."""
    now = get_now()
    service, add_ons = request.build_requirements()
    if start + service.duration <= now:
        raise InvalidFieldsError({"start": "That time has already passed."})
    schedule = load_request_schedule(location, request, get_local_date(start, location.timezone))
    if reason := find_missing_resource(schedule, [service]):
        raise NoAvailabilityError(UNAVAILABILITY_MESSAGES[reason], reason)
    slot = assign_slot(schedule, service, add_ons, start, now)
    if isinstance(slot, Conflict):
        raise build_conflict_error(request, slot)
    return slot


def load_request_schedule(location: Location, request: BookingRequest, day: date) -> DaySchedule:
    schedule = load_booking_schedule(location, day)
    if request.moved_appointment is None:
        return schedule
    moved_id = request.moved_appointment.id
    return schedule.remove_assignments(lambda assignment: assignment.appointment_id == moved_id)


def build_conflict_error(request: BookingRequest, conflict: Conflict) -> ConflictError:
    pet_name = request.pet.name if request.pet else "This pet"
    staff_name = request.staff.name if request.staff else f"Everyone who does {request.service.name}"
    messages = {
        Conflict.OUTSIDE_OPENING_HOURS: "The appointment has to start and end within opening hours.",
        Conflict.PET_BUSY: f"{pet_name} has another appointment at that time.",
        Conflict.STAFF_BUSY: f"{staff_name} is busy at that time.",
        Conflict.ROOM_FULL: f"Every room for {request.service.name} is full at that time.",
        Conflict.ADD_ON_UNAVAILABLE: "The appointment's add-ons don't fit at that time.",
    }
    return SlotConflictError(messages[conflict], reason=conflict)
