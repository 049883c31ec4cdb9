"""Administration of rooms."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from wagdesk.catalog.bookings import format_start, list_room_bookings, require_no_bookings
from wagdesk.catalog.models import Room
from wagdesk.catalog.operations import get_catalog_record, select_catalog_records
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.occupancy import find_capacity_overflow
from wagdesk.core.records import insert_record, update_record
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_schedule, omit_location_id


def list_rooms(location: Location) -> list[Room]:
    return list(db.session.scalars(select_catalog_records(Room, location)))


def create_room(location: Location, details: Mapping[str, Any]) -> Room:
    return insert_record(Room(location_id=location.id, **omit_location_id(location, details)))


def update_room(location: Location, room_id: UUID, changes: Mapping[str, Any]) -> Room:
    lock_schedule(location)
    room = get_catalog_record(Room, location, room_id)
    if changes.get("room_type", room.room_type) != room.room_type:
        require_no_bookings(location, room.name, list_room_bookings(room))
    if changes.get("capacity", room.capacity) < room.capacity:
        require_bookings_fit(location, room, changes["capacity"])
    return update_record(room, omit_location_id(location, changes))


def archive_room(location: Location, room_id: UUID) -> None:
    lock_schedule(location)
    room = get_catalog_record(Room, location, room_id)
    require_no_bookings(location, room.name, list_room_bookings(room))
    room.archived = True


def require_bookings_fit(location: Location, room: Room, capacity: int) -> None:
    """Refuse a `capacity` that the room's upcoming bookings exceed at any instant."""
    intervals = [(booking.start, booking.end) for booking in list_room_bookings(room)]
    if instant := find_capacity_overflow(intervals, capacity):
        raise ConflictError(
            "record_in_use",
            f"{room.name} is booked for more pets than that on {format_start(location, instant)}. "
            "Move or cancel an appointment first.",
        )
