"""Line items and totals. Every amount that an owner is shown or charged comes from here."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from wagdesk.catalog.models import MembershipPlan
from wagdesk.core.money import round_money
from wagdesk.locations.models import Location
from wagdesk.pets.models import Pet
from wagdesk.visits.models import Visit


class LineItemKind(StrEnum):
    SERVICE = "service"
    COVERAGE = "coverage"
    ADJUSTMENT = "adjustment"
    ADD_ON = "add_on"
    MEMBERSHIP = "membership"


@dataclass(frozen=True)
class LineItem:
    kind: LineItemKind
    description: str
    amount: Decimal
    pet_id: UUID
    pet_name: str
    visit_id: UUID | None = None


@dataclass(frozen=True)
class Quote:
    line_items: list[LineItem]
    subtotal: Decimal
    tax: Decimal
    total: Decimal


def calculate_quote(line_items: list[LineItem], tax_rate: Decimal, currency: str) -> Quote:
    """Total `line_items`, applying `tax_rate` (in percent) once to their sum."""
    subtotal = round_money(sum(line_item.amount for line_item in line_items), currency)
    tax = round_money(subtotal * tax_rate / 100, currency)
    return Quote(line_items, subtotal, tax, subtotal + tax)


def quote_visits(location: Location, visits: Sequence[Visit]) -> Quote:
    line_items = [line_item for visit in visits for line_item in build_line_items(visit, location.currency)]
    return calculate_quote(line_items, location.tax_rate, location.currency)


def quote_plan(location: Location, plan: MembershipPlan, pets: Sequence[Pet]) -> Quote:
    price = round_money(plan.price, location.currency)
    line_items = [LineItem(LineItemKind.MEMBERSHIP, plan.name, price, pet.id, pet.name) for pet in pets]
    return calculate_quote(line_items, location.tax_rate, location.currency)


def build_line_items(visit: Visit, currency: str) -> list[LineItem]:
    def build_line_item(kind: LineItemKind, description: str, amount: Decimal | int) -> LineItem:
        return LineItem(
            kind, description, round_money(amount, currency), visit.pet_id, visit.pet.name, visit.id
        )

    if visit.appointment is None or visit.service_name is None or visit.service_price is None:
        line_items = [build_line_item(LineItemKind.MEMBERSHIP, visit.plan_name or "Membership", 0)]
    else:
        line_items = [build_line_item(LineItemKind.SERVICE, visit.service_name, visit.service_price)]
        if visit.plan_name:
            description = f"Covered by {visit.plan_name}"
            line_items.append(build_line_item(LineItemKind.COVERAGE, description, -visit.service_price))

    if visit.adjusted_price is not None:
        difference = visit.adjusted_price - sum(line_item.amount for line_item in line_items)
        if difference:
            line_items.append(build_line_item(LineItemKind.ADJUSTMENT, "Price adjustment", difference))

    for add_on in visit.appointment.add_ons if visit.appointment else []:
        line_items.append(build_line_item(LineItemKind.ADD_ON, add_on.name, add_on.price))
    return line_items
