"""What the demo salon needs anew at each start: daytime, staff on duty and appointments around now."""

from contextlib import suppress
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import and_, exists, or_, select

from wagdesk.audit.operations import MANAGER
from wagdesk.catalog.operations import list_services
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import get_now
from wagdesk.core.records import insert_record
from wagdesk.locations.models import Location
from wagdesk.pets.models import Pet
from wagdesk.scheduling.assignment import round_up_time
from wagdesk.scheduling.bookings import book_appointment
from wagdesk.scheduling.models import Appointment, AppointmentStatus
from wagdesk.scheduling.slot_search import SLOT_STEP
from wagdesk.staff.models import ClockMethod, Staff, TimeEntry
from wagdesk.visits.check_in import check_in_at_desk

# It is always daytime in at least one of these.
DEMO_TIMEZONES = ("America/New_York", "America/Los_Angeles", "Europe/London", "Australia/Sydney")
DAYTIME_HOURS = range(6, 19)
SHIFT_DURATION = timedelta(hours=8)

# pet, service, minutes from the next quarter hour, already checked in
APPOINTMENTS = [
    ("Biscuit", "Full groom", 0, False),
    ("Pepper", "Bath & brush", -15, True),
    ("Waffles", "Full groom", -15, True),
    ("Juniper", "Bath & brush", 60, False),
    ("Olive", "Full groom", 180, False),
    ("Clover", "Nail trim", 240, False),
]


def is_daytime(timezone: str) -> bool:
    return get_now().astimezone(ZoneInfo(timezone)).hour in DAYTIME_HOURS


def find_daytime_timezone() -> str:
    return next(timezone for timezone in DEMO_TIMEZONES if is_daytime(timezone))


def refresh_demo_day(location: Location) -> None:
    if location.timezone in DEMO_TIMEZONES and not is_daytime(location.timezone):
        location.timezone = find_daytime_timezone()
    for staff in db.session.scalars(select(Staff).where(Staff.location_id == location.id, Staff.active)):
        start_shift(staff)
    book_missing_appointments(location)


def start_shift(staff: Staff) -> None:
    """Clock `staff` in, unless they have a recent entry. An older entry that is still open is closed."""
    clock_in = get_now() - timedelta(hours=1)
    latest_entry = db.session.scalar(
        select(TimeEntry).where(TimeEntry.staff_id == staff.id).order_by(TimeEntry.clock_in.desc()).limit(1)
    )
    if latest_entry:
        latest_end = latest_entry.clock_out or latest_entry.clock_in + SHIFT_DURATION
        if latest_end > clock_in:
            return
        latest_entry.clock_out = latest_end
    insert_record(
        TimeEntry(location_id=staff.location_id, staff=staff, clock_in=clock_in, method=ClockMethod.PIN)
    )


def book_missing_appointments(location: Location) -> None:
    services = {service.name: service for service in list_services(location)}
    pet_query = select(Pet).where(Pet.location_id == location.id, ~Pet.archived).order_by(Pet.created_at)
    for pet_name, service_name, offset_min, is_checked_in in APPOINTMENTS:
        pet = db.session.scalar(pet_query.where(Pet.name == pet_name))
        if pet is None or service_name not in services or has_current_appointment(pet):
            continue
        start = round_up_time(get_now(), SLOT_STEP) + timedelta(minutes=offset_min)
        # A booking that was entered by hand may hold the time; it stays.
        with suppress(ConflictError):
            appointment = book_appointment(location, MANAGER, pet.id, services[service_name].id, start)
            if is_checked_in:
                check_in_at_desk(location, MANAGER, appointment.id)


def has_current_appointment(pet: Pet) -> bool:
    is_current = or_(
        Appointment.status == AppointmentStatus.CHECKED_IN,
        and_(Appointment.status == AppointmentStatus.SCHEDULED, Appointment.end > get_now()),
    )
    return db.session.scalars(select(exists().where(Appointment.pet_id == pet.id, is_current))).one()
