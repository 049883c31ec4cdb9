"""The Here now and Ready columns of the Today board: every open Visit, whichever day it began."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, bindparam, func, select

from wagdesk.catalog.models import Room
from wagdesk.core.database import db
from wagdesk.front_desk.models import ReadyNotice
from wagdesk.locations.models import Location
from wagdesk.pets.models import Pet, Species
from wagdesk.scheduling.models import Appointment, AppointmentAddOn, AppointmentSource
from wagdesk.staff.models import Staff
from wagdesk.visits.models import Visit
from wagdesk.visits.quotes import quote_visits

ResultRow = Row[*tuple[Any, ...]]

IS_OPEN_AT_LOCATION = and_(Visit.location_id == bindparam("location_id"), Visit.filter_open())
OPEN_VISITS_QUERY = (
    select(
        Visit.id,
        Visit.pet_id,
        Visit.checked_in_at,
        Visit.ready_at,
        Visit.service_name,
        Visit.service_price,
        Visit.plan_name,
        Visit.adjusted_price,
        (func.jsonb_array_length(Visit.answers) > 0).label("has_answers"),
        ReadyNotice.visit_id.is_not(None).label("owner_emailed"),
        Pet.name.label("pet_name"),
        Pet.species,
        Pet.photo_id,
        Appointment.end,
        Appointment.source,
        Staff.name.label("staff_name"),
        Room.name.label("room_name"),
    )
    .select_from(Visit)
    .join(Visit.pet)
    .outerjoin(Visit.appointment)
    .outerjoin(Appointment.staff)
    .outerjoin(Appointment.room)
    .outerjoin(ReadyNotice, ReadyNotice.visit_id == Visit.id)
    .where(IS_OPEN_AT_LOCATION)
    .order_by(Visit.ready_at, Visit.checked_in_at, Pet.name, Visit.id)
)

ADD_ONS_QUERY = (
    select(Visit.id.label("visit_id"), AppointmentAddOn.name, AppointmentAddOn.price, AppointmentAddOn.end)
    .join(AppointmentAddOn, AppointmentAddOn.appointment_id == Visit.appointment_id)
    .where(IS_OPEN_AT_LOCATION)
    .order_by(AppointmentAddOn.start, AppointmentAddOn.name)
)


@dataclass
class VisitCard:
    visit_id: UUID
    pet_id: UUID
    pet_name: str
    species: Species
    photo_id: UUID | None
    description: str
    is_walk_in: bool
    staff_name: str | None
    room_name: str | None
    checked_in_at: datetime
    booked_until: datetime | None
    has_answers: bool
    ready_at: datetime | None
    owner_emailed: bool
    # Calculated only for a Visit that is ready.
    amount_due: Decimal | None


def list_visit_cards(location: Location) -> list[VisitCard]:
    parameters = {"location_id": location.id}
    add_on_rows_by_visit = defaultdict(list)
    for add_on_row in db.session.execute(ADD_ONS_QUERY, parameters).all():
        add_on_rows_by_visit[add_on_row.visit_id].append(add_on_row)
    return [
        build_visit_card(location, row, add_on_rows_by_visit[row.id])
        for row in db.session.execute(OPEN_VISITS_QUERY, parameters).all()
    ]


def build_visit_card(location: Location, row: ResultRow, add_on_rows: list[ResultRow]) -> VisitCard:
    return VisitCard(
        visit_id=row.id,
        pet_id=row.pet_id,
        pet_name=row.pet_name,
        species=row.species,
        photo_id=row.photo_id,
        description=" + ".join([row.service_name or row.plan_name, *(add_on.name for add_on in add_on_rows)]),
        is_walk_in=row.source is AppointmentSource.WALK_IN,
        staff_name=row.staff_name,
        room_name=row.room_name,
        checked_in_at=row.checked_in_at,
        booked_until=max([row.end, *(add_on.end for add_on in add_on_rows)]),
        has_answers=row.has_answers,
        ready_at=row.ready_at,
        owner_emailed=row.owner_emailed,
        amount_due=calculate_amount_due(location, row, add_on_rows) if row.ready_at else None,
    )


def calculate_amount_due(location: Location, row: ResultRow, add_on_rows: list[ResultRow]) -> Decimal:
    """Quote a transient copy of the Visit, so that the board shows what check-out charges."""
    add_ons = [AppointmentAddOn(name=add_on.name, price=add_on.price) for add_on in add_on_rows]
    visit = Visit(
        pet=Pet(name=row.pet_name),
        appointment=Appointment(add_ons=add_ons),
        service_name=row.service_name,
        service_price=row.service_price,
        plan_name=row.plan_name,
        adjusted_price=row.adjusted_price,
    )
    return quote_visits(location, [visit]).total
