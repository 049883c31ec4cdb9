"""Refusals of schedule changes."""

from wagdesk.core.errors import ConflictError
from wagdesk.scheduling.models import Appointment, AppointmentStatus
from wagdesk.scheduling.slot_search import UnavailabilityReason

STATUS_DESCRIPTIONS = {
    AppointmentStatus.SCHEDULED: "hasn't been checked in",
    AppointmentStatus.CHECKED_IN: "is already checked in",
    AppointmentStatus.CHECKED_OUT: "is already checked out",
    AppointmentStatus.CANCELLED: "was cancelled",
    AppointmentStatus.NO_SHOW: "was missed",
}


class NoAvailabilityError(ConflictError):
    def __init__(self, message: str, reason: UnavailabilityReason) -> None:
        super().__init__("no_availability", message, reason=reason)


class SlotConflictError(ConflictError):
    def __init__(self, message: str, **details: object) -> None:
        super().__init__("slot_conflict", message, **details)


def require_status(appointment: Appointment, *allowed_statuses: AppointmentStatus) -> None:
    if appointment.status not in allowed_statuses:
        message = f"{appointment.pet.name}'s appointment {STATUS_DESCRIPTIONS[appointment.status]}."
        raise ConflictError("appointment_not_editable", message, status=appointment.status)
