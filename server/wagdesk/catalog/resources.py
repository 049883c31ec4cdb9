"""The skills and room types that a location has, and those that its services ask for."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, func, select, union

from wagdesk.catalog.models import AddOn, Room, Service
from wagdesk.core.database import db
from wagdesk.locations.models import Location
from wagdesk.staff.models import Staff


@dataclass(frozen=True)
class CatalogTags:
    skill_tags: list[str]
    room_types: list[str]


@dataclass(frozen=True)
class ResourceWarning:
    code: str
    message: str


def get_available_tags(location: Location) -> CatalogTags:
    """Return the skills of the active staff and the types of the rooms."""
    skill_tags = select_staff_skills(location).where(Staff.active)
    room_types = select(Room.room_type).where(Room.location_id == location.id, ~Room.archived)
    return CatalogTags(list(db.session.scalars(skill_tags)), list(db.session.scalars(room_types)))


def get_used_tags(location: Location) -> CatalogTags:
    """Return every tag of a staff member, room, service or add-on, sorted and without repeats."""
    skill_queries = [
        select(model.skill_tag).where(model.location_id == location.id, ~model.archived)
        for model in (Service, AddOn)
    ]
    room_queries = [
        select(model.room_type).where(model.location_id == location.id, ~model.archived)
        for model in (Room, Service, AddOn)
    ]
    skill_tags = db.session.scalars(union(select_staff_skills(location), *skill_queries))
    room_types = db.session.scalars(union(*room_queries))
    return CatalogTags(sorted(tag for tag in skill_tags if tag), sorted(tag for tag in room_types if tag))


def select_staff_skills(location: Location) -> Select[Any]:
    return select(func.unnest(Staff.skill_tags)).where(Staff.location_id == location.id, ~Staff.archived)


def list_resource_warnings(record: Service | AddOn, available_tags: CatalogTags) -> list[ResourceWarning]:
    """Return the reasons why `record` can never be assigned."""
    warnings = []
    if record.skill_tag and record.skill_tag not in available_tags.skill_tags:
        message = f"No active staff member has the skill “{record.skill_tag}”."
        warnings.append(ResourceWarning("no_staff", message))
    if record.room_type and record.room_type not in available_tags.room_types:
        warnings.append(ResourceWarning("no_room", f"There is no room of the type “{record.room_type}”."))
    return warnings
