"""A location's settings and the progress of its setup."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import exists, select
from werkzeug.security import generate_password_hash

from wagdesk.catalog.models import Room, Service
from wagdesk.core.database import db
from wagdesk.core.records import update_record
from wagdesk.core.views import RecordView
from wagdesk.locations.currency import change_currency, get_currency_fixed_reason
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_location
from wagdesk.staff.models import Staff


@dataclass(frozen=True)
class LocationSettings(RecordView[Location]):
    currency_fixed: bool
    currency_fixed_reason: str | None


@dataclass(frozen=True)
class SetupChecklist:
    has_opening_hours: bool
    has_rooms: bool
    has_staff: bool
    has_services: bool

    @property
    def complete(self) -> bool:
        return self.has_opening_hours and self.has_rooms and self.has_staff and self.has_services


def get_settings(location: Location) -> LocationSettings:
    fixed_reason = get_currency_fixed_reason(location)
    return LocationSettings(location, fixed_reason is not None, fixed_reason)


def update_settings(location: Location, changes: Mapping[str, Any]) -> LocationSettings:
    values = dict(changes)
    if "admin_pin" in values:
        values["admin_pin_hash"] = generate_password_hash(values.pop("admin_pin"))
    if "opening_hours" in values:
        values["opening_hours"] = sorted(values["opening_hours"], key=lambda hours: hours["weekday"])
        values["opening_hours_confirmed"] = True

    lock_location(location)
    currency = values.pop("currency", location.currency)
    if currency != location.currency:
        change_currency(location, currency)
    return get_settings(update_record(location, values))


def get_setup_checklist(location: Location) -> SetupChecklist:
    has_rooms, has_staff, has_services = db.session.execute(
        select(
            exists().where(Room.location_id == location.id, ~Room.archived),
            exists().where(Staff.location_id == location.id, ~Staff.archived, Staff.active),
            exists().where(Service.location_id == location.id, ~Service.archived),
        )
    ).one()
    return SetupChecklist(location.opening_hours_confirmed, has_rooms, has_staff, has_services)
