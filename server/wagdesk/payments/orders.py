"""What one payment covers, either Visits or one plan for some pets, and its price."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from wagdesk.catalog.models import MembershipPlan
from wagdesk.core.database import db
from wagdesk.core.errors import InvalidFieldsError
from wagdesk.core.money import round_money, validate_amount
from wagdesk.locations.operations import lock_location
from wagdesk.memberships.purchases import validate_purchase
from wagdesk.owners.models import Owner
from wagdesk.payments.gateway_access import has_gateway
from wagdesk.payments.tips import list_tip_recipients
from wagdesk.pets.models import Pet
from wagdesk.staff.models import Staff
from wagdesk.visits.check_out import get_owner_visits
from wagdesk.visits.locking import lock_open_visit
from wagdesk.visits.models import Visit
from wagdesk.visits.quotes import Quote, quote_plan, quote_visits

TIP_PERCENTAGES = (15, 20)


@dataclass(frozen=True)
class OrderSelection:
    """Either `visit_ids`, or `plan_id` with `pet_ids`."""

    visit_ids: Sequence[UUID] = ()
    plan_id: UUID | None = None
    pet_ids: Sequence[UUID] = ()


@dataclass(frozen=True)
class Order:
    quote: Quote
    visits: Sequence[Visit] = ()
    plan: MembershipPlan | None = None
    pets: Sequence[Pet] = ()
    tip_recipients: Sequence[Staff] = ()


@dataclass(frozen=True)
class TipOption:
    percent: int
    tip: Decimal
    total_with_tip: Decimal


@dataclass(frozen=True)
class PaymentQuote(Quote):
    """A quote with what the Payment screen offers."""

    tip: Decimal
    total_with_tip: Decimal
    cards_offered: bool
    tips_offered: bool
    tip_recipient_names: list[str]
    tip_options: list[TipOption]


def load_order(owner: Owner, selection: OrderSelection) -> Order:
    location = owner.location
    if selection.plan_id is not None:
        plan, pets = validate_purchase(owner, selection.plan_id, selection.pet_ids)
        return Order(quote_plan(location, plan, pets), plan=plan, pets=pets)

    visits = get_owner_visits(owner, selection.visit_ids)
    visits.sort(key=lambda visit: (visit.pet.created_at, visit.pet.name, visit.checked_in_at))
    tip_recipients = list_tip_recipients(visits) if location.tips_enabled else []
    return Order(quote_visits(location, visits), visits=visits, tip_recipients=tip_recipients)


def lock_order(owner: Owner, selection: OrderSelection) -> Order:
    """Load the order with its Visits or pets locked, so that its total holds until the transaction ends."""
    if selection.plan_id is not None:
        # An open Visit keeps the currency from changing; a location's first purchase has only this lock.
        lock_location(owner.location)
    for visit in get_owner_visits(owner, selection.visit_ids):
        lock_open_visit(visit)
        if visit.appointment:
            # Its add-ons were loaded before the wait for the lock.
            db.session.expire(visit.appointment)
    return load_order(owner, selection)


def validate_tip(order: Order, tip: Decimal, currency: str) -> Decimal:
    """Return `tip` at the scale of `currency`, refusing one that nobody would receive."""
    if tip and not order.tip_recipients:
        raise InvalidFieldsError({"tip": "A tip can't be added to this payment."})
    return validate_amount(tip, currency, "tip")


def quote_payment(owner: Owner, selection: OrderSelection, tip: Decimal) -> PaymentQuote:
    order = load_order(owner, selection)
    currency = owner.location.currency
    tip = validate_tip(order, tip, currency)
    return PaymentQuote(
        **vars(order.quote),
        tip=tip,
        total_with_tip=order.quote.total + tip,
        cards_offered=has_gateway(),
        tips_offered=bool(order.tip_recipients),
        tip_recipient_names=[staff.name.partition(" ")[0] for staff in order.tip_recipients],
        tip_options=calculate_tip_options(order.quote, currency) if order.tip_recipients else [],
    )


def calculate_tip_options(quote: Quote, currency: str) -> list[TipOption]:
    """Return the suggested tips, as percentages of the subtotal before tax."""
    tips = {percent: round_money(quote.subtotal * percent / 100, currency) for percent in TIP_PERCENTAGES}
    return [TipOption(percent, tip, quote.total + tip) for percent, tip in tips.items()]
