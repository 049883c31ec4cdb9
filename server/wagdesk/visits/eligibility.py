"""Why an appointment cannot be checked in. The Check in list shows these errors; check-in raises them."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta

from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import format_date, format_time, get_day_bounds, get_local_date
from wagdesk.pets.models import Pet
from wagdesk.scheduling.models import Appointment, AppointmentStatus
from wagdesk.visits.models import Visit

CHECK_IN_LEAD_TIME = timedelta(minutes=30)


class AlreadyCheckedInError(ConflictError):
    def __init__(self, pet: Pet, purpose: str) -> None:
        super().__init__("already_checked_in", f"{pet.name} is already checked in for {purpose}.")


class OutsideWindowError(ConflictError):
    def __init__(self, message: str) -> None:
        super().__init__("outside_checkin_window", message)


def find_kiosk_error(appointment: Appointment, now: datetime, timezone: str) -> ConflictError | None:
    return find_status_error(appointment) or find_window_error(appointment, now, timezone)


def find_desk_error(appointment: Appointment, today: date, timezone: str) -> ConflictError | None:
    day_start, day_end = get_day_bounds(today, timezone)
    if appointment.end <= day_start or appointment.start >= day_end:
        return OutsideWindowError("This appointment isn't today. Book a new time to check in now.")
    return find_status_error(appointment)


def find_status_error(appointment: Appointment) -> ConflictError | None:
    match appointment.status:
        case AppointmentStatus.SCHEDULED:
            return None
        case AppointmentStatus.CHECKED_IN:
            return AlreadyCheckedInError(appointment.pet, appointment.service.name)
        case AppointmentStatus.CHECKED_OUT:
            return ConflictError("already_checked_in", "This appointment is already finished.")
        case AppointmentStatus.CANCELLED:
            return ConflictError("appointment_cancelled", "This appointment was cancelled.")
        case AppointmentStatus.NO_SHOW:
            return OutsideWindowError("This appointment was missed. Our staff can book a new time.")


def find_window_error(appointment: Appointment, now: datetime, timezone: str) -> ConflictError | None:
    """Return an error unless `now` is within `[start - CHECK_IN_LEAD_TIME, end)`."""
    if now >= appointment.end:
        return OutsideWindowError("This appointment's time has passed. Please see our staff.")
    opens_at = appointment.start - CHECK_IN_LEAD_TIME
    if now >= opens_at:
        return None
    opening_time = format_time(opens_at, timezone)
    opening_day = get_local_date(opens_at, timezone)
    if opening_day != get_local_date(now, timezone):
        opening_time += f" on {format_date(opening_day)}"
    return OutsideWindowError(f"Check-in opens at {opening_time}. Need it sooner? Please see our staff.")


def find_duplicate_error(appointment: Appointment, open_visits: Iterable[Visit]) -> ConflictError | None:
    """Return an error if the pet is already here for an appointment that excludes `appointment`."""
    for visit in open_visits:
        if visit.appointment and are_mutually_exclusive(visit.appointment, appointment):
            return AlreadyCheckedInError(appointment.pet, visit.appointment.service.name)
    return None


def are_mutually_exclusive(first: Appointment, second: Appointment) -> bool:
    """A pet cannot be checked in twice for one service, or for two staffed services that overlap."""
    if first.pet_id != second.pet_id:
        return False
    both_staffed = first.service.skill_tag is not None and second.service.skill_tag is not None
    overlapping = first.start < second.end and second.start < first.end
    return first.service_id == second.service_id or (both_staffed and overlapping)
