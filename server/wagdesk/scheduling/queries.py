from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from wagdesk.catalog.models import Service
from wagdesk.core.database import db
from wagdesk.core.errors import InvalidFieldsError, NotFoundError
from wagdesk.locations.models import Location
from wagdesk.scheduling.models import Appointment, AppointmentAddOn
from wagdesk.staff.models import Staff
from wagdesk.staff.operations import get_staff

# Loads everything that AppointmentSchema dumps.
APPOINTMENT_LOAD_OPTIONS = (
    joinedload(Appointment.pet),
    joinedload(Appointment.service),
    joinedload(Appointment.staff),
    joinedload(Appointment.room),
    selectinload(Appointment.add_ons).options(
        joinedload(AppointmentAddOn.staff), joinedload(AppointmentAddOn.room)
    ),
)


def load_appointment(location: Location, appointment_id: UUID) -> Appointment:
    """Return the location's appointment, or raise `NotFoundError`.

    An appointment that is already in the session is reloaded, so that `staff` and `room` follow changed ids.
    """
    appointment = db.session.scalar(
        select(Appointment)
        .where(Appointment.id == appointment_id, Appointment.location_id == location.id)
        .options(*APPOINTMENT_LOAD_OPTIONS)
        .options(selectinload(Appointment.add_ons).joinedload(AppointmentAddOn.add_on))
        .execution_options(populate_existing=True)
    )
    if appointment is None:
        raise NotFoundError
    return appointment


def get_skilled_staff(location: Location, staff_id: UUID, service: Service) -> Staff:
    """Return the location's staff member, refusing one who is inactive or lacks the skill of `service`."""
    staff = get_staff(location, staff_id)
    if not staff.active:
        raise InvalidFieldsError({"staffId": f"{staff.name} is no longer active."})
    if service.skill_tag not in staff.skill_tags:
        raise InvalidFieldsError({"staffId": f"{staff.name} doesn't do {service.name}."})
    return staff
