"""Loads a DaySchedule with three column-only queries, which are built once because every search runs them."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from wagdesk.catalog.models import Room
from wagdesk.core.database import NOW_PARAMETER, db
from wagdesk.core.local_time import get_day_bounds, get_now
from wagdesk.locations.models import Location
from wagdesk.scheduling.day_schedule import Assignment, DaySchedule, Interval, Resource
from wagdesk.scheduling.models import Appointment, AppointmentAddOn, AppointmentStatus
from wagdesk.staff.models import Staff, TimeEntry

# Bounds the index scan. An appointment spans midnight only if the location's time zone has changed.
MAX_APPOINTMENT_DURATION = timedelta(days=1)


def select_assignments(
    model: type[Appointment | AppointmentAddOn], catalog_id: InstrumentedAttribute[UUID]
) -> Select[*tuple[Any, ...]]:
    """Select one day's rows of `model`, with the columns in the order of the fields of Assignment."""
    return select(
        model.start,
        model.end,
        catalog_id,
        Appointment.pet_id,
        model.staff_id,
        model.room_id,
        Appointment.id,
        Appointment.status == AppointmentStatus.CHECKED_OUT,
    ).where(
        model.location_id == bindparam("location_id"),
        model.start >= bindparam("earliest_start"),
        model.start < bindparam("day_end"),
        model.end > bindparam("day_start"),
        Appointment.status != AppointmentStatus.CANCELLED,
        Appointment.status != AppointmentStatus.NO_SHOW,
    )


STAFF_QUERY = (
    select(Staff.id, Staff.name, Staff.skill_tags)
    .where(Staff.location_id == bindparam("location_id"), ~Staff.archived, Staff.active)
    .order_by(Staff.name)
)
ON_DUTY_STAFF_QUERY = STAFF_QUERY.where(
    exists().where(TimeEntry.staff_id == Staff.id, TimeEntry.filter_on_duty(NOW_PARAMETER))
)
ROOMS_QUERY = (
    select(Room.id, Room.name, Room.room_type, Room.capacity)
    .where(Room.location_id == bindparam("location_id"), ~Room.archived)
    .order_by(Room.name)
)
ASSIGNMENTS_QUERY = union_all(
    select_assignments(Appointment, Appointment.service_id),
    select_assignments(AppointmentAddOn, AppointmentAddOn.add_on_id).join(AppointmentAddOn.appointment),
)


def load_booking_schedule(location: Location, day: date) -> DaySchedule:
    """Return the schedule of `day` with every active staff member, clocked in or not."""
    return load_schedule(location, day, list_active_staff(location))


def load_on_duty_schedule(location: Location) -> DaySchedule:
    """Return today's schedule with only the staff who are clocked in."""
    return load_schedule(location, location.today, list_on_duty_staff(location))


def list_active_staff(location: Location) -> list[Resource]:
    return [Resource(*row) for row in db.session.execute(STAFF_QUERY, {"location_id": location.id})]


def list_on_duty_staff(location: Location) -> list[Resource]:
    rows = db.session.execute(ON_DUTY_STAFF_QUERY, {"location_id": location.id, "now": get_now()})
    return [Resource(*row) for row in rows]


def load_schedule(location: Location, day: date, staff: list[Resource]) -> DaySchedule:
    room_rows = db.session.execute(ROOMS_QUERY, {"location_id": location.id})
    rooms = [
        Resource(room_id, name, [room_type], capacity) for room_id, name, room_type, capacity in room_rows
    ]
    day_start, day_end = get_day_bounds(day, location.timezone)
    assignment_rows = db.session.execute(
        ASSIGNMENTS_QUERY,
        {
            "location_id": location.id,
            "earliest_start": day_start - MAX_APPOINTMENT_DURATION,
            "day_start": day_start,
            "day_end": day_end,
        },
    ).all()
    opening_interval = location.get_opening_interval(day)
    schedule = DaySchedule(Interval(*opening_interval) if opening_interval else None, staff, rooms)
    return schedule.add_assignments(Assignment(*row) for row in assignment_rows)
