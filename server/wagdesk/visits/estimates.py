"""The total that a service will cost, before a Visit has frozen its price."""

from collections.abc import Iterable
from decimal import Decimal

from wagdesk.catalog.models import AddOn, Service
from wagdesk.locations.models import Location
from wagdesk.memberships.coverage import find_covering_membership, list_valid_memberships
from wagdesk.memberships.models import Membership
from wagdesk.pets.models import Pet
from wagdesk.scheduling.day_schedule import UNSPECIFIED_PET_ID
from wagdesk.scheduling.models import AppointmentAddOn
from wagdesk.visits.quotes import LineItem, LineItemKind, calculate_quote


def find_current_coverage(location: Location, pet: Pet, service: Service) -> Membership | None:
    return find_covering_membership(list_valid_memberships([pet.id], location.today), pet.id, service.id)


def estimate_total(
    location: Location,
    service: Service,
    add_ons: Iterable[AddOn | AppointmentAddOn],
    covering_membership: Membership | None,
) -> Decimal:
    charges = [(LineItemKind.ADD_ON, add_on.name, add_on.price) for add_on in add_ons]
    if covering_membership is None:
        charges.append((LineItemKind.SERVICE, service.name, service.price))
    line_items = [LineItem(*charge, pet_id=UNSPECIFIED_PET_ID, pet_name="") for charge in charges]
    return calculate_quote(line_items, location.tax_rate, location.currency).total
