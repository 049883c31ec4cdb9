"""Changes to an appointment's staff member or room that keep the service's time."""

from dataclasses import dataclass, replace
from uuid import UUID

from wagdesk.audit.operations import Actor, record_change
from wagdesk.catalog.models import Room
from wagdesk.catalog.operations import get_catalog_record
from wagdesk.core.errors import InvalidFieldsError
from wagdesk.core.local_time import get_local_date, get_now
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule
from wagdesk.scheduling.assignment import (
    Conflict,
    assign_add_ons,
    choose_resource_id,
    is_resource_free,
    list_matching_rooms,
    list_skilled_staff,
)
from wagdesk.scheduling.conversion import (
    apply_slot,
    build_add_on_requirements,
    build_assignment,
    build_requirement,
)
from wagdesk.scheduling.day_schedule import DaySchedule, Slot
from wagdesk.scheduling.errors import SlotConflictError, require_status
from wagdesk.scheduling.models import Appointment, AppointmentAddOn, AppointmentStatus
from wagdesk.scheduling.queries import get_skilled_staff, load_appointment
from wagdesk.scheduling.schedule_loading import list_on_duty_staff, load_booking_schedule, load_schedule
from wagdesk.staff.models import Staff


@dataclass(frozen=True)
class ResourceOption:
    id: UUID
    name: str
    available: bool


@dataclass(frozen=True)
class StaffOption(ResourceOption):
    clocked_in: bool


@dataclass(frozen=True)
class ReassignmentOptions:
    staff: list[StaffOption]
    rooms: list[ResourceOption]


def reassign_absent_staff(location: Location, appointment: Appointment) -> None:
    """Move the service and add-ons of staff who are not clocked in to free staff who are, where possible.

    The caller holds the schedule lock.
    """
    on_duty_staff = list_on_duty_staff(location)
    on_duty_ids = {staff.id for staff in on_duty_staff}
    records: list[Appointment | AppointmentAddOn] = [appointment, *appointment.add_ons]
    unattended_records = [record for record in records if record.staff_id not in {None, *on_duty_ids}]
    if not unattended_records:
        return
    schedule = load_schedule(location, get_local_date(appointment.start, location.timezone), on_duty_staff)
    for record in unattended_records:
        schedule = transfer_to_free_staff(schedule, record)
    if appointment.add_ons and appointment.staff_id not in {None, *on_duty_ids}:
        transfer_and_reschedule_add_ons(schedule, appointment)
    load_appointment(location, appointment.id)


def transfer_and_reschedule_add_ons(schedule: DaySchedule, appointment: Appointment) -> None:
    """Give the service to someone who is busy only with its parallel add-ons, if they all fit elsewhere."""
    schedule = schedule.remove_assignments(lambda assignment: assignment.appointment_id == appointment.id)
    service = build_assignment(appointment)
    candidates = list_skilled_staff(schedule, build_requirement(appointment.service, appointment.pet_id))
    if staff_id := choose_resource_id(schedule, candidates, service):
        add_ons = build_add_on_requirements(appointment)
        slot = assign_add_ons(schedule, replace(service, staff_id=staff_id), add_ons, get_now())
        if isinstance(slot, Slot):
            apply_slot(appointment, slot)


def transfer_to_free_staff(
    schedule: DaySchedule, record: Appointment | AppointmentAddOn, required_staff_id: UUID | None = None
) -> DaySchedule:
    """Give `record` to a free, skilled staff member if there is one, and return the resulting schedule."""
    assignment = build_assignment(record)
    catalog_record = record.service if isinstance(record, Appointment) else record.add_on
    requirement = build_requirement(catalog_record, assignment.pet_id)
    candidates = list_skilled_staff(schedule, replace(requirement, required_staff_id=required_staff_id))
    schedule = schedule.remove_assignment(assignment)
    record.staff_id = choose_resource_id(schedule, candidates, assignment) or record.staff_id
    return schedule.add_assignments([build_assignment(record)])


def list_reassignment_options(location: Location, appointment_id: UUID) -> ReassignmentOptions:
    appointment = load_appointment(location, appointment_id)
    assignment = build_assignment(appointment)
    requirement = build_requirement(appointment.service, appointment.pet_id)
    schedule = load_other_assignments(location, appointment)
    on_duty_ids = {staff.id for staff in list_on_duty_staff(location)}
    staff_options = [
        StaffOption(
            staff.id, staff.name, is_resource_free(schedule, staff, assignment), staff.id in on_duty_ids
        )
        for staff in list_skilled_staff(schedule, requirement)
    ]
    room_options = [
        ResourceOption(room.id, room.name, is_resource_free(schedule, room, assignment))
        for room in list_matching_rooms(schedule, requirement)
    ]
    return ReassignmentOptions(staff_options, room_options)


def reassign_appointment(
    location: Location,
    actor: Actor,
    appointment_id: UUID,
    staff_id: UUID | None = None,
    room_id: UUID | None = None,
) -> Appointment:
    lock_schedule(location)
    appointment = load_appointment(location, appointment_id)
    require_status(appointment, AppointmentStatus.SCHEDULED, AppointmentStatus.CHECKED_IN)
    schedule = load_other_assignments(location, appointment)
    if staff_id is not None and staff_id != appointment.staff_id:
        staff = get_skilled_staff(location, staff_id, appointment.service)
        change_staff(schedule, appointment, staff)
        record_change(actor, appointment, f"Reassigned to {staff.name}")
    if room_id is not None and room_id != appointment.room_id:
        room = get_catalog_record(Room, location, room_id)
        change_room(schedule, appointment, room)
        record_change(actor, appointment, f"Moved to {room.name}")
    return load_appointment(location, appointment_id)


def change_staff(schedule: DaySchedule, appointment: Appointment, staff: Staff) -> None:
    """Give the service to `staff`, with those of the previous staff member's add-ons that `staff` can do."""
    previous_staff_id = appointment.staff_id
    schedule = transfer_to_free_staff(schedule, appointment, staff.id)
    if appointment.staff_id != staff.id:
        raise SlotConflictError(f"{staff.name} is busy at that time.", reason=Conflict.STAFF_BUSY)
    for add_on in appointment.add_ons:
        if add_on.staff_id == previous_staff_id:
            schedule = transfer_to_free_staff(schedule, add_on, staff.id)


def change_room(schedule: DaySchedule, appointment: Appointment, room: Room) -> None:
    resource = schedule.find_resource(room.id)
    if resource is None or room.room_type != appointment.service.room_type:
        raise InvalidFieldsError({"roomId": f"{room.name} isn't set up for {appointment.service.name}."})
    if not is_resource_free(schedule, resource, build_assignment(appointment)):
        raise SlotConflictError(f"{room.name} is full at that time.", reason=Conflict.ROOM_FULL)
    appointment.room_id = room.id


def load_other_assignments(location: Location, appointment: Appointment) -> DaySchedule:
    """Return the schedule of the appointment's day without the assignment of its service."""
    schedule = load_booking_schedule(location, get_local_date(appointment.start, location.timezone))
    return schedule.remove_assignment(build_assignment(appointment))
