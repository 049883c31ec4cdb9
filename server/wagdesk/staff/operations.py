"""Administration of staff members."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select

from wagdesk.auth.models import AccessSession
from wagdesk.catalog.bookings import UpcomingBooking, list_bookings, require_no_bookings
from wagdesk.core.database import db
from wagdesk.core.errors import InvalidFieldsError
from wagdesk.core.local_time import get_now
from wagdesk.core.qr_codes import generate_qr_token, render_qr_data_uri
from wagdesk.core.records import get_record, translate_constraint_errors, update_record
from wagdesk.core.views import RecordView
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule, omit_location_id
from wagdesk.scheduling.models import Appointment, AppointmentAddOn, AppointmentStatus
from wagdesk.staff.models import ClockMethod, Staff, TimeEntry
from wagdesk.staff.pins import hash_staff_pin
from wagdesk.staff.time_entries import find_open_entry


@dataclass(frozen=True)
class StaffView(RecordView[Staff]):
    clocked_in_since: datetime | None


@dataclass(frozen=True)
class StaffBadge(RecordView[Staff]):
    image_uri: str


def get_staff(location: Location, staff_id: UUID) -> Staff:
    return get_record(Staff, location.id, staff_id, ~Staff.archived)


def list_staff(location: Location) -> list[StaffView]:
    query = select(Staff).where(Staff.location_id == location.id, ~Staff.archived)
    return build_staff_views(
        location, db.session.scalars(query.order_by(func.lower(Staff.name), Staff.id)).all()
    )


def create_staff(location: Location, details: Mapping[str, Any]) -> StaffView:
    values = omit_location_id(location, details)
    pin = values.pop("pin")
    staff = Staff(location_id=location.id, **values)
    save_with_pin(staff, pin)
    return StaffView(staff, clocked_in_since=None)


def update_staff(location: Location, staff_id: UUID, changes: Mapping[str, Any]) -> StaffView:
    lock_schedule(location)
    staff = get_staff(location, staff_id)
    values = omit_location_id(location, changes)
    pin = values.pop("pin", None)
    update_record(staff, values)
    if pin is not None:
        save_with_pin(staff, pin)
        close_staff_sessions(staff, ClockMethod.PIN)
    if not staff.active:
        deactivate_staff(staff)
    return build_staff_views(location, [staff])[0]


def archive_staff(location: Location, staff_id: UUID) -> None:
    lock_schedule(location)
    staff = get_staff(location, staff_id)
    require_no_bookings(location, staff.name, list_staff_bookings(staff))
    deactivate_staff(staff)
    staff.archived = True


def get_badge(location: Location, staff_id: UUID) -> StaffBadge:
    return build_badge(get_staff(location, staff_id))


def regenerate_badge(location: Location, staff_id: UUID) -> StaffBadge:
    staff = update_record(get_staff(location, staff_id), {"badge_token": generate_qr_token()})
    close_staff_sessions(staff, ClockMethod.QR)
    return build_badge(staff)


def save_with_pin(staff: Staff, pin: str) -> None:
    with translate_constraint_errors(
        {"uq_staff_pin": InvalidFieldsError({"pin": "Someone else has this PIN."})}
    ):
        staff.pin_hash = hash_staff_pin(staff.location_id, pin)
        db.session.add(staff)


def deactivate_staff(staff: Staff) -> None:
    """An inactive person cannot clock out, so their current entry ends now and is marked for review."""
    staff.active = False
    close_staff_sessions(staff, ClockMethod.PIN, ClockMethod.QR)
    entry = find_open_entry(staff)
    if entry and not entry.stale:
        update_record(entry, {"clock_out": get_now(), "needs_review": True})


def close_staff_sessions(staff: Staff, *methods: ClockMethod) -> None:
    db.session.execute(
        delete(AccessSession).where(
            AccessSession.staff_id == staff.id, AccessSession.staff_method.in_(methods)
        )
    )


def list_staff_bookings(staff: Staff) -> list[UpcomingBooking]:
    statuses = (AppointmentStatus.SCHEDULED, AppointmentStatus.CHECKED_IN)
    return [
        *list_bookings(Appointment, staff.location_id, statuses, Appointment.staff_id == staff.id),
        *list_bookings(AppointmentAddOn, staff.location_id, statuses, AppointmentAddOn.staff_id == staff.id),
    ]


def build_badge(staff: Staff) -> StaffBadge:
    return StaffBadge(staff, render_qr_data_uri(staff.badge_token))


def build_staff_views(location: Location, staff_members: Sequence[Staff]) -> list[StaffView]:
    query = select(TimeEntry.staff_id, TimeEntry.clock_in).where(
        TimeEntry.location_id == location.id, TimeEntry.filter_on_duty(get_now())
    )
    clock_in_by_staff_id = dict(db.session.execute(query).all())
    return [StaffView(staff, clock_in_by_staff_id.get(staff.id)) for staff in staff_members]
