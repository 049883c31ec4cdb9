from datetime import timedelta

from sqlalchemy import and_, select

from wagdesk.core.database import db
from wagdesk.core.jobs import register_periodic_task
from wagdesk.core.local_time import get_now
from wagdesk.core.transactions import commit_transaction
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule
from wagdesk.scheduling.models import Appointment, AppointmentStatus


@register_periodic_task(timedelta(minutes=1))
def mark_no_shows() -> None:
    is_missed = and_(Appointment.status == AppointmentStatus.SCHEDULED, Appointment.end <= get_now())
    location_ids = select(Appointment.location_id).where(is_missed)
    for location in db.session.scalars(select(Location).where(Location.id.in_(location_ids))).all():
        # Read again under the lock, because staff may be moving or checking in the same appointment.
        lock_schedule(location)
        query = select(Appointment).where(Appointment.location_id == location.id, is_missed)
        for appointment in db.session.scalars(query):
            appointment.status = AppointmentStatus.NO_SHOW
        commit_transaction()
