from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from werkzeug.security import generate_password_hash

from wagdesk.core.database import db
from wagdesk.core.errors import NotFoundError
from wagdesk.core.records import insert_record
from wagdesk.locations.models import Location

LOCK_QUERY = (
    select(Location.id).where(Location.id == bindparam("location_id")).with_for_update(key_share=True)
)


def list_locations() -> list[Location]:
    return list(db.session.scalars(select(Location).order_by(Location.name)))


def get_location(location_id: UUID) -> Location:
    location = db.session.get(Location, location_id)
    if location is None:
        raise NotFoundError
    return location


def omit_location_id(location: Location, details: Mapping[str, Any]) -> dict[str, Any]:
    """Return `details` without its optional `location_id`. One that names another location gives 404."""
    values = dict(details)
    if values.pop("location_id", location.id) != location.id:
        raise NotFoundError
    return values


def create_location(name: str, timezone: str, currency: str, country: str, admin_pin: str) -> Location:
    return insert_record(
        Location(
            name=name,
            timezone=timezone,
            currency=currency,
            country=country,
            admin_pin_hash=generate_password_hash(admin_pin),
        )
    )


def lock_schedule(location: Location) -> None:
    """Serialize the location's schedule writes until the transaction ends.

    Without it, two requests read the same free slot and both book it. Take this lock before
    reading what the write depends on, and before any row lock, so that locks have one order.
    """
    db.session.execute(LOCK_QUERY, {"location_id": location.id})


def lock_location(location: Location) -> None:
    """Take the schedule lock and reload `location`, whose currency may have changed during the wait."""
    lock_schedule(location)
    db.session.refresh(location)
