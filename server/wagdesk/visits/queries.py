"""Loading of Visits and appointments with everything that their schemas and quotes read."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.orm import joinedload

from wagdesk.catalog.models import MAX_DURATION_MIN
from wagdesk.core.database import db
from wagdesk.core.local_time import get_day_bounds, get_now
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet
from wagdesk.scheduling.models import Appointment, AppointmentStatus
from wagdesk.scheduling.queries import APPOINTMENT_LOAD_OPTIONS
from wagdesk.visits.eligibility import CHECK_IN_LEAD_TIME
from wagdesk.visits.models import Visit


def select_visits(*conditions: ColumnElement[bool]) -> Select[Visit]:
    return (
        select(Visit)
        .where(*conditions)
        .options(
            joinedload(Visit.pet, innerjoin=True),
            joinedload(Visit.appointment).options(*APPOINTMENT_LOAD_OPTIONS),
        )
    )


OPEN_VISITS_QUERY = select_visits(Visit.filter_open()).order_by(Visit.checked_in_at, Visit.id)
PET_VISITS_QUERY = OPEN_VISITS_QUERY.where(Visit.pet_id == bindparam("pet_id"))
# The location selects the index of open Visits, which does not grow with the owner's history.
OWNER_VISITS_QUERY = OPEN_VISITS_QUERY.where(
    Visit.location_id == bindparam("location_id"), Visit.owner_id == bindparam("owner_id")
)


def list_open_pet_visits(pet_id: UUID) -> list[Visit]:
    return list(db.session.scalars(PET_VISITS_QUERY, {"pet_id": pet_id}))


def list_owner_visits(owner: Owner) -> list[Visit]:
    parameters = {"location_id": owner.location_id, "owner_id": owner.id}
    return list(db.session.scalars(OWNER_VISITS_QUERY, parameters))


def list_owner_appointments(owner: Owner) -> list[Appointment]:
    """Return today's uncancelled appointments, and any whose check-in window is open across midnight."""
    day_start, day_end = get_day_bounds(owner.location.today, owner.location.timezone)
    query = select(Appointment).where(
        Appointment.pet_id.in_(select(Pet.id).where(Pet.owner_id == owner.id, ~Pet.archived)),
        Appointment.start > day_start - timedelta(minutes=MAX_DURATION_MIN),
        Appointment.end > day_start,
        Appointment.start < max(day_end, get_now() + CHECK_IN_LEAD_TIME),
        Appointment.status != AppointmentStatus.CANCELLED,
    )
    return list(
        db.session.scalars(
            query.options(*APPOINTMENT_LOAD_OPTIONS).order_by(Appointment.start, Appointment.id)
        )
    )
