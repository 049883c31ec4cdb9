"""The upcoming bookings that depend on a catalog record. Callers hold the schedule lock."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from wagdesk.catalog.models import MAX_DURATION_MIN, AddOn, Room, Service
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import format_date, format_time, get_local_date, get_now
from wagdesk.locations.models import Location
from wagdesk.scheduling.models import Appointment, AppointmentAddOn, AppointmentStatus

# Keeps history out of the index scan: the longest service, and as long again for its add-ons.
MAX_APPOINTMENT_SPAN = timedelta(minutes=2 * MAX_DURATION_MIN)
# A checked-in appointment has its own copy of names and prices, but still occupies its room.
PRICE_LIST_STATUSES = (AppointmentStatus.SCHEDULED,)
ROOM_STATUSES = (AppointmentStatus.SCHEDULED, AppointmentStatus.CHECKED_IN)


@dataclass(frozen=True, order=True)
class UpcomingBooking:
    start: datetime
    end: datetime
    appointment_id: UUID


def list_service_bookings(service: Service) -> list[UpcomingBooking]:
    uses_service = Appointment.service_id == service.id
    return list_bookings(Appointment, service.location_id, PRICE_LIST_STATUSES, uses_service)


def list_add_on_bookings(add_on: AddOn) -> list[UpcomingBooking]:
    uses_add_on = AppointmentAddOn.add_on_id == add_on.id
    return list_bookings(AppointmentAddOn, add_on.location_id, PRICE_LIST_STATUSES, uses_add_on)


def list_room_bookings(room: Room) -> list[UpcomingBooking]:
    return [
        *list_bookings(Appointment, room.location_id, ROOM_STATUSES, Appointment.room_id == room.id),
        *list_bookings(
            AppointmentAddOn, room.location_id, ROOM_STATUSES, AppointmentAddOn.room_id == room.id
        ),
    ]


def list_bookings(
    model: type[Appointment] | type[AppointmentAddOn],
    location_id: UUID,
    statuses: Collection[AppointmentStatus],
    condition: ColumnElement[bool],
) -> list[UpcomingBooking]:
    """Return the intervals of `model` that match `condition` and have not ended."""
    now = get_now()
    query = select(model.start, model.end, Appointment.id).where(
        Appointment.location_id == location_id,
        Appointment.start > now - MAX_APPOINTMENT_SPAN,
        Appointment.status.in_(statuses),
        model.end > now,
        condition,
    )
    if model is AppointmentAddOn:
        query = query.join(AppointmentAddOn.appointment)
    return [UpcomingBooking(*row) for row in db.session.execute(query)]


def require_no_bookings(location: Location, record_name: str, bookings: Sequence[UpcomingBooking]) -> None:
    if not bookings:
        return
    appointment_count = len({booking.appointment_id for booking in bookings})
    first_start = format_start(location, min(bookings).start)
    if appointment_count == 1:
        reason = f"an appointment on {first_start}. Move or cancel it first."
    else:
        reason = f"{appointment_count} appointments, starting {first_start}. Move or cancel them first."
    raise ConflictError(
        "record_in_use", f"{record_name} is booked for {reason}", appointment_count=appointment_count
    )


def format_start(location: Location, start: datetime) -> str:
    day = get_local_date(start, location.timezone)
    return f"{format_date(day)} at {format_time(start, location.timezone)}"
