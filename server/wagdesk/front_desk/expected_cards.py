"""The Expected column of the Today board."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from wagdesk.catalog.models import Room, Service
from wagdesk.core.database import db, inline_status
from wagdesk.core.local_time import get_day_bounds, get_local_date
from wagdesk.locations.models import Location
from wagdesk.pets.missing_details import get_missing_fields
from wagdesk.pets.models import Pet, Species
from wagdesk.scheduling.models import Appointment, AppointmentStatus
from wagdesk.staff.models import Staff

# The columns that make a result row a `PetDetails`.
PET_DETAIL_COLUMNS = (
    Pet.breed,
    Pet.sex,
    Pet.birth_date,
    Pet.weight_kg,
    Pet.rabies_expiry,
    Pet.vaccine_expiry,
    Pet.fixed,
    Pet.notes,
)

EXPECTED_QUERY = (
    select(
        Appointment.id,
        Appointment.start,
        Pet.name.label("pet_name"),
        Pet.species,
        Pet.photo_id,
        *PET_DETAIL_COLUMNS,
        Service.name.label("service_name"),
        Service.required_pet_fields,
        Staff.name.label("staff_name"),
        Room.name.label("room_name"),
    )
    .join(Appointment.pet)
    .join(Appointment.service)
    .outerjoin(Appointment.staff)
    .outerjoin(Appointment.room)
    .where(
        Appointment.location_id == bindparam("location_id"),
        Appointment.start >= bindparam("day_start"),
        Appointment.start < bindparam("day_end"),
        Appointment.status == inline_status(AppointmentStatus.SCHEDULED),
    )
    .order_by(Appointment.start, Pet.name, Appointment.id)
)


@dataclass
class ExpectedCard:
    appointment_id: UUID
    pet_name: str
    species: Species
    photo_id: UUID | None
    description: str
    start: datetime
    staff_name: str | None
    room_name: str | None
    late_min: int
    has_missing_details: bool


def list_expected_cards(location: Location, now: datetime) -> list[ExpectedCard]:
    today = get_local_date(now, location.timezone)
    day_start, day_end = get_day_bounds(today, location.timezone)
    parameters = {"location_id": location.id, "day_start": day_start, "day_end": day_end}
    return [
        ExpectedCard(
            appointment_id=row.id,
            pet_name=row.pet_name,
            species=row.species,
            photo_id=row.photo_id,
            description=row.service_name,
            start=row.start,
            staff_name=row.staff_name,
            room_name=row.room_name,
            late_min=max(0, (now - row.start) // timedelta(minutes=1)),
            has_missing_details=bool(get_missing_fields(row, row.required_pet_fields, today)),
        )
        for row in db.session.execute(EXPECTED_QUERY, parameters).all()
    ]
