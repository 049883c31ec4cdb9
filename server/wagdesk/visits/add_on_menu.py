"""What the Add-ons screen shows for one appointment."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from wagdesk.catalog.models import AddOn
from wagdesk.core.local_time import get_now
from wagdesk.core.money import round_money
from wagdesk.locations.models import Location
from wagdesk.owners.models import Owner
from wagdesk.scheduling.assignment import assign_add_on
from wagdesk.scheduling.conversion import build_requirement, build_slot
from wagdesk.scheduling.day_schedule import Slot
from wagdesk.scheduling.models import Appointment, AppointmentAddOn
from wagdesk.scheduling.schedule_loading import load_on_duty_schedule
from wagdesk.visits.add_ons import is_removable, load_editable_appointment
from wagdesk.visits.estimates import estimate_total, find_current_coverage
from wagdesk.visits.quotes import quote_visits


@dataclass(frozen=True)
class AddOnOption:
    id: UUID
    name: str
    price: Decimal
    duration_min: int
    available: bool
    during_service: bool
    assignment: AppointmentAddOn | None = None
    removable: bool = False


@dataclass(frozen=True)
class AddOnMenu:
    appointment: Appointment
    options: list[AddOnOption]
    total: Decimal
    estimated_ready_at: datetime


def get_add_on_menu(owner: Owner, appointment_id: UUID) -> AddOnMenu:
    location = owner.location
    appointment, visit = load_editable_appointment(owner, appointment_id)
    if visit:
        total = quote_visits(location, [visit]).total
    else:
        membership = find_current_coverage(location, appointment.pet, appointment.service)
        total = estimate_total(location, appointment.service, appointment.add_ons, membership)
    return AddOnMenu(appointment, list_options(location, appointment), total, appointment.estimated_ready_at)


def list_options(location: Location, appointment: Appointment) -> list[AddOnOption]:
    """Return the service's add-ons in catalog order, then any that were archived after being added."""
    now = get_now()
    schedule = load_on_duty_schedule(location)
    slot = build_slot(appointment)
    options = {}
    for add_on in appointment.service.add_ons:
        assignment = assign_add_on(schedule, slot, build_requirement(add_on, appointment.pet_id), now)
        extended_slot = slot.append_add_on(assignment) if assignment else None
        options[add_on.id] = build_offered_option(location, add_on, extended_slot)
    for record in appointment.add_ons:
        options[record.add_on_id] = build_added_option(record, now)
    return list(options.values())


def build_offered_option(location: Location, add_on: AddOn, slot: Slot | None) -> AddOnOption:
    """Describe `add_on`, which is the last add-on of `slot`, or unavailable if `slot` is None."""
    return AddOnOption(
        id=add_on.id,
        name=add_on.name,
        price=round_money(add_on.price, location.currency),
        duration_min=add_on.duration_min,
        available=slot is not None,
        during_service=slot is not None and slot.add_ons[-1].overlaps(slot.service),
    )


def build_added_option(record: AppointmentAddOn, now: datetime) -> AddOnOption:
    return AddOnOption(
        id=record.add_on_id,
        name=record.name,
        price=record.price,
        duration_min=(record.end - record.start) // timedelta(minutes=1),
        available=True,
        during_service=record.start < record.appointment.end,
        assignment=record,
        removable=is_removable(record, now),
    )
