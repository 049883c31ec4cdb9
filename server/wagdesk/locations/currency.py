"""Changing a location's currency, which is possible until money has been taken in it."""

from typing import Any

from sqlalchemy import Select, exists, select
from sqlalchemy.orm.attributes import flag_modified

from wagdesk.catalog.models import AddOn, MembershipPlan, Service
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import get_day_bounds
from wagdesk.core.money import round_money
from wagdesk.locations.models import Location
from wagdesk.payments.models import Payment, PaymentStatus
from wagdesk.scheduling.models import Appointment, AppointmentAddOn, AppointmentStatus
from wagdesk.visits.models import Visit, VisitStatus

PricedRecord = Service | AddOn | MembershipPlan | AppointmentAddOn


def get_currency_fixed_reason(location: Location) -> str | None:
    """Return why the currency cannot change now, or None if it can."""
    has_payment = exists().where(Payment.location_id == location.id, Payment.status != PaymentStatus.FAILED)
    if db.session.scalar(select(has_payment)):
        return "The currency can't change after the first payment."
    has_open_visit = exists().where(Visit.location_id == location.id, Visit.status == VisitStatus.OPEN)
    if db.session.scalar(select(has_open_visit)):
        return "The currency can't change while a pet is checked in."
    return None


def change_currency(location: Location, currency: str) -> None:
    """Keep every price's value and give it the scale of `currency`. The caller holds the schedule lock."""
    if fixed_reason := get_currency_fixed_reason(location):
        raise ConflictError("currency_fixed", fixed_reason)
    for record in list_priced_records(location):
        scaled_price = round_money(record.price, currency)
        if scaled_price != record.price:
            raise ConflictError(
                "price_not_representable",
                f"{record.name} costs {record.price}, which can't be charged in {currency}. "
                "Change that price first.",
            )
        record.price = scaled_price
        # The two prices compare equal, so SQLAlchemy would not write the new scale by itself.
        flag_modified(record, "price")
    location.currency = currency


def list_priced_records(location: Location) -> list[PricedRecord]:
    """Return the records whose price can still be charged."""
    start_of_day, _ = get_day_bounds(location.today, location.timezone)
    booked_add_ons = (
        select(AppointmentAddOn)
        .join(AppointmentAddOn.appointment)
        .where(
            Appointment.location_id == location.id,
            Appointment.start >= start_of_day,
            Appointment.status == AppointmentStatus.SCHEDULED,
        )
    )
    catalog_queries: list[Select[Any]] = [
        select(model).where(model.location_id == location.id, ~model.archived)
        for model in (Service, AddOn, MembershipPlan)
    ]
    return [record for query in [*catalog_queries, booked_add_ons] for record in db.session.scalars(query)]
