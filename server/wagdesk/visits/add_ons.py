"""Adding and removing an appointment's add-ons, before and after check-in."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from wagdesk.catalog.models import AddOn
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError, NotFoundError
from wagdesk.core.local_time import get_now
from wagdesk.core.records import get_record
from wagdesk.locations.operations import lock_schedule
from wagdesk.owners.models import Owner
from wagdesk.scheduling.assignment import advance_add_ons, assign_add_on
from wagdesk.scheduling.conversion import (
    apply_slot,
    build_add_on_requirements,
    build_appointment_add_on,
    build_requirement,
    build_slot,
)
from wagdesk.scheduling.errors import NoAvailabilityError, require_status
from wagdesk.scheduling.models import Appointment, AppointmentAddOn, AppointmentStatus
from wagdesk.scheduling.queries import load_appointment
from wagdesk.scheduling.schedule_loading import load_on_duty_schedule
from wagdesk.scheduling.slot_search import explain_add_on_unavailability
from wagdesk.visits.locking import lock_open_visit
from wagdesk.visits.models import Visit

REMOVAL_GRACE_PERIOD = timedelta(minutes=5)


def add_add_on(owner: Owner, appointment_id: UUID, add_on_id: UUID) -> AppointmentAddOn:
    """Assign and store the add-on. A repeated request returns the stored one."""
    location = owner.location
    appointment, visit = lock_appointment(owner, appointment_id)
    if existing_record := find_added_add_on(appointment, add_on_id):
        return existing_record
    add_on = get_record(
        AddOn, location.id, add_on_id, AddOn.service_id == appointment.service_id, ~AddOn.archived
    )

    now = get_now()
    schedule = load_on_duty_schedule(location)
    slot = build_slot(appointment)
    requirement = build_requirement(add_on, appointment.pet_id)
    assignment = assign_add_on(schedule, slot, requirement, now)
    if assignment is None:
        reason = explain_add_on_unavailability(schedule, slot, requirement, now)
        raise NoAvailabilityError(f"Sorry, there's no availability for {add_on.name} right now.", reason)

    record = build_appointment_add_on(location, add_on, assignment)
    appointment.add_ons.append(record)
    if visit:
        # The pet has work ahead again, so it is no longer ready for pick-up.
        visit.ready_at = None
    db.session.flush()
    return record


def remove_add_on(owner: Owner, appointment_id: UUID, add_on_id: UUID) -> None:
    appointment, _ = lock_appointment(owner, appointment_id)
    record = find_added_add_on(appointment, add_on_id)
    if record is None:
        raise NotFoundError
    now = get_now()
    if not is_removable(record, now):
        raise ConflictError("add_on_started", f"{record.name} has already started, so we can't remove it.")
    appointment.add_ons.remove(record)
    db.session.flush()

    schedule = load_on_duty_schedule(owner.location)
    requirements = build_add_on_requirements(appointment)
    apply_slot(appointment, advance_add_ons(schedule, build_slot(appointment), requirements, now))


def is_removable(record: AppointmentAddOn, now: datetime) -> bool:
    return now < record.start or now <= record.created_at + REMOVAL_GRACE_PERIOD


def find_added_add_on(appointment: Appointment, add_on_id: UUID) -> AppointmentAddOn | None:
    return next((record for record in appointment.add_ons if record.add_on_id == add_on_id), None)


def lock_appointment(owner: Owner, appointment_id: UUID) -> tuple[Appointment, Visit | None]:
    lock_schedule(owner.location)
    appointment, visit = load_editable_appointment(owner, appointment_id)
    if visit:
        lock_open_visit(visit)
    return appointment, visit


def load_editable_appointment(owner: Owner, appointment_id: UUID) -> tuple[Appointment, Visit | None]:
    """Return the owner's scheduled or checked-in appointment, with its Visit if it has one."""
    appointment = load_appointment(owner.location, appointment_id)
    if appointment.pet.owner_id != owner.id:
        raise NotFoundError
    require_status(appointment, AppointmentStatus.SCHEDULED, AppointmentStatus.CHECKED_IN)
    return appointment, db.session.scalar(select(Visit).where(Visit.appointment_id == appointment.id))
