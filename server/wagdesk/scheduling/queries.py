from sqlalchemy.orm import joinedload, selectinload

from wagdesk.scheduling.models import Appointment, AppointmentAddOn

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
