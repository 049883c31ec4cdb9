"""Loading of Visits with everything that their schema and their quote read."""

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload, selectinload

from wagdesk.core.database import db
from wagdesk.scheduling.queries import APPOINTMENT_LOAD_OPTIONS
from wagdesk.visits.models import Visit, VisitStatus


def select_visits(*conditions: ColumnElement[bool]) -> Select[Visit]:
    return (
        select(Visit)
        .where(*conditions)
        .options(
            joinedload(Visit.pet, innerjoin=True),
            selectinload(Visit.appointment).options(*APPOINTMENT_LOAD_OPTIONS),
        )
    )


def list_open_visits(*conditions: ColumnElement[bool]) -> list[Visit]:
    query = select_visits(Visit.status == VisitStatus.OPEN, *conditions)
    return list(db.session.scalars(query.order_by(Visit.checked_in_at, Visit.id)))
