"""The pets whose service or add-on is assigned to one staff member."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from wagdesk.core.database import db
from wagdesk.core.errors import NotFoundError
from wagdesk.core.local_time import get_now
from wagdesk.core.records import get_record
from wagdesk.locations.models import Location
from wagdesk.pets.models import Species
from wagdesk.scheduling.day_view import filter_by_day
from wagdesk.scheduling.models import Appointment, AppointmentStatus
from wagdesk.staff.models import Staff
from wagdesk.visits.models import Visit, VisitStatus


class AssignedPetStatus(StrEnum):
    EXPECTED = "expected"
    HERE = "here"  # Checked in, before the start of the staff member's work.
    IN_PROGRESS = "in_progress"
    READY = "ready"


@dataclass(frozen=True)
class AssignedTask:
    name: str
    start: datetime


@dataclass(frozen=True)
class AssignedPet:
    appointment_id: UUID
    visit_id: UUID | None
    pet_name: str
    species: Species
    photo_id: UUID | None
    description: str
    start: datetime
    status: AssignedPetStatus


def list_assigned_pets(location: Location, staff: Staff) -> list[AssignedPet]:
    """Return the staff member's pets that are expected today or are here, in the order of the work."""
    assigned_pets = [
        AssignedPet(
            appointment_id=appointment.id,
            visit_id=visit.id if visit else None,
            pet_name=appointment.pet.name,
            species=appointment.pet.species,
            photo_id=appointment.pet.photo_id,
            description=" + ".join(task.name for task in tasks),
            start=tasks[0].start,
            status=get_status(visit, tasks[0].start),
        )
        for appointment, visit in list_current_appointments(location)
        if (tasks := list_assigned_tasks(appointment, staff))
    ]
    return sorted(assigned_pets, key=lambda assigned_pet: (assigned_pet.start, assigned_pet.pet_name))


def get_assigned_visit(staff: Staff, visit_id: UUID) -> Visit:
    visit = get_record(Visit, staff.location_id, visit_id)
    if visit.appointment is None or not list_assigned_tasks(visit.appointment, staff):
        raise NotFoundError
    return visit


def list_current_appointments(location: Location) -> list[tuple[Appointment, Visit | None]]:
    """Return today's scheduled appointments, and those of any day that have an open Visit."""
    query = (
        select(Appointment, Visit)
        .outerjoin(Visit, Visit.appointment_id == Appointment.id)
        .options(
            joinedload(Appointment.pet), joinedload(Appointment.service), selectinload(Appointment.add_ons)
        )
    )
    scheduled_query = query.where(
        filter_by_day(location, location.today), Appointment.status == AppointmentStatus.SCHEDULED
    )
    checked_in_query = query.where(Visit.location_id == location.id, Visit.status == VisitStatus.OPEN)
    return [*db.session.execute(checked_in_query), *db.session.execute(scheduled_query)]


def list_assigned_tasks(appointment: Appointment, staff: Staff) -> list[AssignedTask]:
    tasks = [
        AssignedTask(add_on.name, add_on.start)
        for add_on in appointment.add_ons
        if add_on.staff_id == staff.id
    ]
    if appointment.staff_id == staff.id:
        tasks.insert(0, AssignedTask(appointment.service.name, appointment.start))
    return tasks


def get_status(visit: Visit | None, start: datetime) -> AssignedPetStatus:
    if visit is None:
        return AssignedPetStatus.EXPECTED
    if visit.ready_at is not None:
        return AssignedPetStatus.READY
    return AssignedPetStatus.IN_PROGRESS if start <= get_now() else AssignedPetStatus.HERE
