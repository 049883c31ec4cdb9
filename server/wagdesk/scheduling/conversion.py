"""Conversions between records and the values of the scheduling rules."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from wagdesk.catalog.models import AddOn, Service
from wagdesk.core.money import round_money
from wagdesk.locations.models import Location
from wagdesk.pets.models import Pet
from wagdesk.scheduling.day_schedule import Assignment, Requirement, Slot
from wagdesk.scheduling.models import Appointment, AppointmentAddOn, AppointmentSource


def build_requirement(catalog_record: Service | AddOn, pet_id: UUID) -> Requirement:
    return Requirement(
        catalog_id=catalog_record.id,
        pet_id=pet_id,
        duration=timedelta(minutes=catalog_record.duration_min),
        skill_tag=catalog_record.skill_tag,
        room_type=catalog_record.room_type,
    )


def build_add_on_requirements(appointment: Appointment) -> list[Requirement]:
    return [build_requirement(record.add_on, appointment.pet_id) for record in appointment.add_ons]


def build_assignment(record: Appointment | AppointmentAddOn) -> Assignment:
    if isinstance(record, Appointment):
        appointment, catalog_id = record, record.service_id
    else:
        appointment, catalog_id = record.appointment, record.add_on_id
    return Assignment(
        start=record.start,
        end=record.end,
        catalog_id=catalog_id,
        pet_id=appointment.pet_id,
        staff_id=record.staff_id,
        room_id=record.room_id,
        appointment_id=appointment.id,
    )


def build_slot(appointment: Appointment) -> Slot:
    return Slot(build_assignment(appointment), tuple(map(build_assignment, appointment.add_ons)))


def apply_assignment(record: Appointment | AppointmentAddOn, assignment: Assignment) -> None:
    record.start = assignment.start
    record.end = assignment.end
    record.staff_id = assignment.staff_id
    record.room_id = assignment.room_id


def apply_slot(appointment: Appointment, slot: Slot) -> None:
    """Store `slot`, whose add-ons are in the order of `appointment.add_ons`."""
    apply_assignment(appointment, slot.service)
    for record, assignment in zip(appointment.add_ons, slot.add_ons, strict=True):
        apply_assignment(record, assignment)


def build_appointment_add_on(location: Location, add_on: AddOn, assignment: Assignment) -> AppointmentAddOn:
    record = AppointmentAddOn(
        location_id=location.id,
        add_on_id=add_on.id,
        name=add_on.name,
        price=round_money(add_on.price, location.currency),
    )
    apply_assignment(record, assignment)
    return record


def build_appointment(
    location: Location,
    pet: Pet,
    service: Service,
    add_ons: Sequence[AddOn],
    slot: Slot,
    source: AppointmentSource,
) -> Appointment:
    """Return an unsaved appointment. `add_ons` are in the order of `slot.add_ons`."""
    appointment = Appointment(
        location_id=location.id,
        pet_id=pet.id,
        pet=pet,
        service_id=service.id,
        service=service,
        source=source,
        add_ons=[
            build_appointment_add_on(location, add_on, assignment)
            for add_on, assignment in zip(add_ons, slot.add_ons, strict=True)
        ],
    )
    apply_assignment(appointment, slot.service)
    return appointment
