"""The earliest slot of one walk-in, or the reason why there is none."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from wagdesk.catalog.models import AddOn, Service
from wagdesk.core.errors import NotFoundError
from wagdesk.core.local_time import get_now
from wagdesk.core.money import round_money
from wagdesk.core.records import require_record, select_record
from wagdesk.locations.models import Location
from wagdesk.memberships.models import Membership
from wagdesk.owners.models import Owner
from wagdesk.pets.operations import get_owner_pet
from wagdesk.scheduling.conversion import build_requirement
from wagdesk.scheduling.day_schedule import UNSPECIFIED_PET_ID, DaySchedule, Requirement, Slot
from wagdesk.scheduling.errors import NoAvailabilityError
from wagdesk.scheduling.schedule_loading import load_on_duty_schedule
from wagdesk.scheduling.slot_search import UnavailabilityReason, explain_unavailability, find_earliest_slot
from wagdesk.scheduling.views import AssignmentView, Unavailability
from wagdesk.visits.estimates import estimate_total, find_current_coverage

UNAVAILABILITY_MESSAGES = {
    UnavailabilityReason.CLOSED: "We're closed right now.",
    UnavailabilityReason.CLOSING_SOON: "There isn't enough time left before we close today.",
    UnavailabilityReason.NO_STAFF: "Nobody who does this is clocked in right now.",
    UnavailabilityReason.NO_ROOM: "We don't have a room set up for this right now.",
    UnavailabilityReason.FULLY_BOOKED: "We're fully booked for the rest of today.",
}
SERVICE_QUERY = select_record(Service, ~Service.archived)


@dataclass(frozen=True)
class WalkInRequest:
    service: Service
    add_ons: Sequence[AddOn] = ()
    pet_id: UUID = UNSPECIFIED_PET_ID

    def build_requirements(self) -> tuple[Requirement, list[Requirement]]:
        add_ons = [build_requirement(add_on, self.pet_id) for add_on in self.add_ons]
        return build_requirement(self.service, self.pet_id), add_ons


@dataclass(frozen=True)
class WalkInAddOn(AssignmentView):
    add_on_id: UUID
    name: str
    price: Decimal
    during_service: bool


@dataclass(frozen=True)
class WalkInSlot(AssignmentView):
    add_ons: list[WalkInAddOn]
    estimated_ready_at: datetime
    total: Decimal


def get_walk_in_slot(
    owner: Owner, service_id: UUID, add_on_ids: Sequence[UUID], pet_id: UUID | None = None
) -> WalkInSlot:
    location = owner.location
    pet = get_owner_pet(owner, pet_id) if pet_id else None
    request = load_walk_in_request(location, service_id, add_on_ids, pet_id or UNSPECIFIED_PET_ID)
    schedule = load_on_duty_schedule(location)
    slot = require_earliest_slot(schedule, request, get_now())
    membership = find_current_coverage(location, pet, request.service) if pet else None
    return build_walk_in_slot(location, schedule, request, slot, membership)


def load_walk_in_request(
    location: Location, service_id: UUID, add_on_ids: Sequence[UUID], pet_id: UUID
) -> WalkInRequest:
    service = require_record(SERVICE_QUERY, location.id, service_id)
    if not add_on_ids:
        return WalkInRequest(service, [], pet_id)
    add_ons_by_id = {add_on.id: add_on for add_on in service.add_ons}
    if any(add_on_id not in add_ons_by_id for add_on_id in add_on_ids):
        raise NotFoundError
    return WalkInRequest(service, [add_ons_by_id[add_on_id] for add_on_id in add_on_ids], pet_id)


def require_earliest_slot(schedule: DaySchedule, request: WalkInRequest, now: datetime) -> Slot:
    slot = find_earliest_slot(schedule, *request.build_requirements(), now)
    if slot is None:
        unavailability = build_unavailability(schedule, request, now)
        raise NoAvailabilityError(unavailability.message, unavailability.reason)
    return slot


def build_unavailability(schedule: DaySchedule, request: WalkInRequest, now: datetime) -> Unavailability:
    reason = explain_unavailability(schedule, *request.build_requirements(), now)
    return Unavailability(reason, UNAVAILABILITY_MESSAGES[reason])


def build_walk_in_slot(
    location: Location,
    schedule: DaySchedule,
    request: WalkInRequest,
    slot: Slot,
    covering_membership: Membership | None,
) -> WalkInSlot:
    add_ons = [
        WalkInAddOn(
            schedule,
            assignment,
            add_on_id=add_on.id,
            name=add_on.name,
            price=round_money(add_on.price, location.currency),
            during_service=assignment.overlaps(slot.service),
        )
        for add_on, assignment in zip(request.add_ons, slot.add_ons, strict=True)
    ]
    total = estimate_total(location, request.service, request.add_ons, covering_membership)
    return WalkInSlot(schedule, slot.service, add_ons, slot.ready_at, total)
