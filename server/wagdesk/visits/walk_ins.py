"""Confirmation of a walk-in, which books and checks in within one transaction."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from wagdesk.core.database import db
from wagdesk.core.local_time import format_time, get_now
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet
from wagdesk.pets.operations import get_owner_pet
from wagdesk.scheduling.assignment import assign_slot
from wagdesk.scheduling.conversion import build_appointment
from wagdesk.scheduling.day_schedule import Slot
from wagdesk.scheduling.errors import SlotConflictError
from wagdesk.scheduling.models import AppointmentSource
from wagdesk.scheduling.schedule_loading import load_on_duty_schedule
from wagdesk.scheduling.slot_search import iterate_starts
from wagdesk.visits.answers import AnswerInput
from wagdesk.visits.check_in import open_appointment_visit
from wagdesk.visits.eligibility import AlreadyCheckedInError
from wagdesk.visits.models import Visit
from wagdesk.visits.walk_in_search import WalkInRequest, load_walk_in_request, require_earliest_slot

# A slot that was shown can still be confirmed for this long after its start.
CONFIRMATION_GRACE_PERIOD = timedelta(minutes=2)

OPEN_SERVICE_IDS_QUERY = select(Visit.service_id).where(
    Visit.pet_id == bindparam("pet_id"), Visit.filter_open()
)


def book_walk_in(
    owner: Owner,
    pet_id: UUID,
    service_id: UUID,
    add_on_ids: Sequence[UUID],
    start: datetime,
    answers: Sequence[AnswerInput],
) -> Visit:
    location = owner.location
    lock_schedule(location)
    pet = get_owner_pet(owner, pet_id)
    request = load_walk_in_request(location, service_id, add_on_ids, pet_id)
    # Checked before the slot, so that a repeated confirmation is not offered a second one.
    if service_id in list_open_service_ids(pet):
        raise AlreadyCheckedInError(pet, request.service.name)
    slot = confirm_slot(location, request, start)
    appointment = build_appointment(
        location, pet, request.service, request.add_ons, slot, AppointmentSource.WALK_IN
    )
    return open_appointment_visit(location, appointment, answers)


def confirm_slot(location: Location, request: WalkInRequest, start: datetime) -> Slot:
    """Return the slot at `start`, or raise an error that offers the earliest one."""
    now = get_now()
    schedule = load_on_duty_schedule(location)
    if start in iterate_starts(schedule, now - CONFIRMATION_GRACE_PERIOD):
        slot = assign_slot(schedule, *request.build_requirements(), start, now)
        if isinstance(slot, Slot):
            return slot
    next_start = require_earliest_slot(schedule, request, now).service.start
    raise SlotConflictError(
        f"That time is no longer free. The next opening is at {format_time(next_start, location.timezone)}.",
        next_start=next_start.isoformat(),
    )


def list_open_service_ids(pet: Pet) -> list[UUID | None]:
    return list(db.session.scalars(OPEN_SERVICE_IDS_QUERY, {"pet_id": pet.id}))
