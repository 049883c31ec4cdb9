"""Walk-in availability across all services, for the Walk-in screen and Home."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from wagdesk.catalog.models import MembershipPlan, MembershipQuestion, Service
from wagdesk.catalog.operations import list_services, select_catalog_records
from wagdesk.core.database import db
from wagdesk.core.local_time import get_now
from wagdesk.locations.models import Location
from wagdesk.memberships.coverage import find_covering_membership, list_valid_memberships
from wagdesk.owners.models import Owner
from wagdesk.pets.missing_details import get_missing_fields
from wagdesk.pets.models import PetField
from wagdesk.pets.operations import get_owner_pet
from wagdesk.scheduling.day_schedule import UNSPECIFIED_PET_ID, DaySchedule
from wagdesk.scheduling.schedule_loading import load_on_duty_schedule
from wagdesk.scheduling.slot_search import UnavailabilityReason, find_earliest_slot
from wagdesk.scheduling.views import Unavailability
from wagdesk.visits.add_on_menu import AddOnOption, build_offered_option
from wagdesk.visits.walk_in_search import WalkInRequest, WalkInSlot, build_unavailability, build_walk_in_slot
from wagdesk.visits.walk_ins import list_open_service_ids

# When the services are unavailable for different reasons, Home reports the first of these that applies.
REASON_PRIORITY = (
    UnavailabilityReason.CLOSED,
    UnavailabilityReason.FULLY_BOOKED,
    UnavailabilityReason.NO_STAFF,
    UnavailabilityReason.CLOSING_SOON,
    UnavailabilityReason.NO_ROOM,
)


@dataclass(frozen=True)
class WalkInOption:
    """Exactly one of `slot` and `unavailability` is set."""

    service: Service
    slot: WalkInSlot | None
    unavailability: Unavailability | None
    add_ons: list[AddOnOption]
    already_checked_in: bool
    missing_fields: list[PetField]
    covering_plan: MembershipPlan | None
    questions: list[MembershipQuestion]


@dataclass(frozen=True)
class NextOpening:
    """Both fields are None if the location has no services."""

    start: datetime | None
    unavailability: Unavailability | None


def list_walk_in_options(owner: Owner, pet_id: UUID | None = None) -> list[WalkInOption]:
    location = owner.location
    now = get_now()
    pet = get_owner_pet(owner, pet_id) if pet_id else None
    memberships = list_valid_memberships([pet.id], location.today) if pet else []
    open_service_ids = list_open_service_ids(pet) if pet else []
    schedule = load_on_duty_schedule(location)

    def build_option(service: Service) -> WalkInOption:
        request = WalkInRequest(service, pet_id=pet_id or UNSPECIFIED_PET_ID)
        membership = find_covering_membership(memberships, request.pet_id, service.id)
        slot = find_earliest_slot(schedule, *request.build_requirements(), now)
        return WalkInOption(
            service=service,
            slot=build_walk_in_slot(location, schedule, request, slot, membership) if slot else None,
            unavailability=None if slot else build_unavailability(schedule, request, now),
            add_ons=list_add_on_offers(location, schedule, request, now),
            already_checked_in=service.id in open_service_ids,
            missing_fields=get_missing_fields(pet, service.required_pet_fields, location.today)
            if pet
            else [],
            covering_plan=membership.plan if membership else None,
            questions=membership.plan.questions if membership else [],
        )

    return [build_option(service) for service in list_services(location)]


def list_add_on_offers(
    location: Location, schedule: DaySchedule, request: WalkInRequest, now: datetime
) -> list[AddOnOption]:
    """Return each add-on of the service, available if some slot today fits the service and that add-on."""
    offers = []
    for add_on in request.service.add_ons:
        slot = find_earliest_slot(schedule, *replace(request, add_ons=[add_on]).build_requirements(), now)
        offers.append(build_offered_option(location, add_on, slot))
    return offers


def get_next_opening(location: Location) -> NextOpening:
    now = get_now()
    schedule = load_on_duty_schedule(location)
    services = db.session.scalars(select_catalog_records(Service, location))
    requests = [WalkInRequest(service) for service in services]
    slots = [find_earliest_slot(schedule, *request.build_requirements(), now) for request in requests]
    if starts := [slot.service.start for slot in slots if slot]:
        return NextOpening(min(starts), None)
    causes = [build_unavailability(schedule, request, now) for request in requests]
    return NextOpening(None, min(causes, key=lambda cause: REASON_PRIORITY.index(cause.reason), default=None))
