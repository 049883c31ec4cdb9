"""The Appointments screen: one day's appointments, in a column per staff member."""

from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import joinedload

from wagdesk.core.database import db
from wagdesk.core.local_time import get_day_bounds
from wagdesk.core.views import RecordView
from wagdesk.locations.models import Location
from wagdesk.pets.models import Pet
from wagdesk.scheduling.models import Appointment
from wagdesk.scheduling.queries import APPOINTMENT_LOAD_OPTIONS
from wagdesk.scheduling.schedule_loading import list_active_staff, list_on_duty_staff
from wagdesk.staff.models import Staff


@dataclass(frozen=True)
class StaffColumn(RecordView[Staff]):
    clocked_in: bool


@dataclass(frozen=True)
class DayLayout:
    date: date
    opens_at: datetime | None
    closes_at: datetime | None
    staff: list[StaffColumn]


def list_day_appointments(location: Location, day: date | None = None) -> list[Appointment]:
    """Return the appointments of every status that start on `day`, by default today."""
    query = (
        select(Appointment)
        .where(filter_by_day(location, day or location.today))
        .options(*APPOINTMENT_LOAD_OPTIONS, joinedload(Appointment.pet).joinedload(Pet.owner))
        .order_by(Appointment.start, Appointment.created_at, Appointment.id)
    )
    return list(db.session.scalars(query))


def get_day_layout(location: Location, day: date | None = None) -> DayLayout:
    """Return the hours of `day`, and the staff who are active or have an appointment on it."""
    day = day or location.today
    booked_ids = db.session.scalars(select(Appointment.staff_id).where(filter_by_day(location, day)))
    staff_ids = {*booked_ids, *(staff.id for staff in list_active_staff(location))} - {None}
    on_duty_ids = {staff.id for staff in list_on_duty_staff(location)}
    staff_records = db.session.scalars(select(Staff).where(Staff.id.in_(staff_ids)).order_by(Staff.name))
    columns = [StaffColumn(staff, staff.id in on_duty_ids) for staff in staff_records]
    opens_at, closes_at = location.get_opening_interval(day) or (None, None)
    return DayLayout(day, opens_at, closes_at, columns)


def filter_by_day(location: Location, day: date) -> ColumnElement[bool]:
    day_start, day_end = get_day_bounds(day, location.timezone)
    return and_(
        Appointment.location_id == location.id, Appointment.start >= day_start, Appointment.start < day_end
    )
