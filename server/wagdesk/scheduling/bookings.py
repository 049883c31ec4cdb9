"""Appointments that staff book, move and cancel."""

from datetime import datetime
from uuid import UUID

from wagdesk.audit.operations import Actor, record_change
from wagdesk.catalog.models import Service
from wagdesk.catalog.operations import get_catalog_record
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import format_date, format_time, get_local_date
from wagdesk.core.records import get_record, insert_record
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule
from wagdesk.notifications.operations import queue_mail
from wagdesk.pets.models import Pet
from wagdesk.scheduling.booking_search import BookingRequest, require_free_slot
from wagdesk.scheduling.conversion import apply_slot, build_appointment
from wagdesk.scheduling.errors import require_status
from wagdesk.scheduling.models import Appointment, AppointmentSource, AppointmentStatus
from wagdesk.scheduling.queries import get_skilled_staff, load_appointment


def book_appointment(
    location: Location,
    actor: Actor,
    pet_id: UUID,
    service_id: UUID,
    start: datetime,
    staff_id: UUID | None = None,
) -> Appointment:
    lock_schedule(location)
    pet = get_record(Pet, location.id, pet_id, ~Pet.archived)
    service = get_catalog_record(Service, location, service_id)
    staff = get_skilled_staff(location, staff_id, service) if staff_id else None
    slot = require_free_slot(location, BookingRequest(service, pet, staff), start)
    record = insert_record(build_appointment(location, pet, service, [], slot, AppointmentSource.BOOKED))

    appointment = load_appointment(location, record.id)
    record_change(actor, appointment, f"Booked for {format_start(location, appointment)}")
    queue_booking_mail(location, appointment, "is booked", "booking_confirmed")
    return appointment


def move_appointment(
    location: Location, actor: Actor, appointment_id: UUID, start: datetime, staff_id: UUID | None = None
) -> Appointment:
    """Move or rebook an appointment and its add-ons. Without `staff_id`, its staff member stays if free."""
    lock_schedule(location)
    appointment = load_appointment(location, appointment_id)
    require_status(appointment, AppointmentStatus.SCHEDULED, AppointmentStatus.NO_SHOW)
    is_unchanged = start == appointment.start and staff_id in {None, appointment.staff_id}
    if is_unchanged and appointment.status is AppointmentStatus.SCHEDULED:
        return appointment
    pet, service = appointment.pet, appointment.service
    if pet.archived or service.archived:
        archived_name = pet.name if pet.archived else service.name
        raise ConflictError(
            "appointment_not_editable", f"{archived_name} was removed, so this can't be rebooked."
        )
    staff = get_skilled_staff(location, staff_id, service) if staff_id else None
    slot = require_free_slot(location, BookingRequest(service, pet, staff, appointment), start)

    previous_start = format_start(location, appointment)
    appointment.status = AppointmentStatus.SCHEDULED
    apply_slot(appointment, slot)

    appointment = load_appointment(location, appointment_id)
    record_change(actor, appointment, f"Moved from {previous_start} to {format_start(location, appointment)}")
    queue_booking_mail(location, appointment, "has moved", "booking_moved", previous_start=previous_start)
    return appointment


def cancel_appointment(
    location: Location, actor: Actor, appointment_id: UUID, reason: str | None = None
) -> Appointment:
    lock_schedule(location)
    appointment = load_appointment(location, appointment_id)
    require_status(appointment, AppointmentStatus.SCHEDULED)
    appointment.status = AppointmentStatus.CANCELLED
    record_change(actor, appointment, "Cancelled", reason)
    queue_booking_mail(location, appointment, "is cancelled", "booking_cancelled")
    return appointment


def queue_booking_mail(
    location: Location, appointment: Appointment, outcome: str, template_name: str, **template_context: str
) -> None:
    """Mail the owner, with a subject that ends in `outcome`."""
    queue_mail(
        location,
        appointment.pet.owner,
        f"{appointment.pet.name}'s appointment {outcome}",
        template_name,
        include_qr_code=appointment.status is AppointmentStatus.SCHEDULED,
        appointment=appointment,
        start=format_start(location, appointment),
        **template_context,
    )


def format_start(location: Location, appointment: Appointment) -> str:
    """Format the appointment's start as in "Monday, Jan 11, 2027 at 2:30 PM"."""
    day = get_local_date(appointment.start, location.timezone)
    return f"{day:%A}, {format_date(day)} at {format_time(appointment.start, location.timezone)}"
