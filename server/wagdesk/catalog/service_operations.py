"""Administration of services and their add-ons."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from wagdesk.catalog.bookings import list_add_on_bookings, list_service_bookings, require_no_bookings
from wagdesk.catalog.models import AddOn, MembershipPlan, Service
from wagdesk.catalog.operations import (
    get_catalog_record,
    list_services,
    normalize_price,
    select_catalog_records,
)
from wagdesk.catalog.resources import CatalogTags, ResourceWarning, get_available_tags, list_resource_warnings
from wagdesk.core.database import db
from wagdesk.core.records import insert_record, update_record
from wagdesk.core.views import RecordView
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_location


@dataclass(frozen=True)
class AddOnView(RecordView[AddOn]):
    warnings: list[ResourceWarning]


@dataclass(frozen=True)
class ServiceView(RecordView[Service]):
    warnings: list[ResourceWarning]
    add_ons: list[AddOnView]


def list_service_views(location: Location) -> list[ServiceView]:
    available_tags = get_available_tags(location)
    return [build_service_view(service, available_tags) for service in list_services(location)]


def create_service(location: Location, details: Mapping[str, Any]) -> ServiceView:
    lock_location(location)
    service = insert_record(Service(location_id=location.id, **normalize_price(location, details)))
    return build_service_view(service, get_available_tags(location))


def update_service(location: Location, service_id: UUID, changes: Mapping[str, Any]) -> ServiceView:
    """Apply `changes`. Existing appointments keep their time, staff member and room."""
    lock_location(location)
    service = get_catalog_record(Service, location, service_id)
    update_record(service, normalize_price(location, changes))
    return build_service_view(service, get_available_tags(location))


def archive_service(location: Location, service_id: UUID) -> None:
    """Archive the service with its add-ons, and remove it from the plans on sale."""
    lock_location(location)
    service = get_catalog_record(Service, location, service_id)
    require_no_bookings(location, service.name, list_service_bookings(service))
    service.archived = True
    for add_on in service.add_ons:
        add_on.archived = True
    for plan in db.session.scalars(select_catalog_records(MembershipPlan, location)):
        plan.covered_service_ids = [
            covered_id for covered_id in plan.covered_service_ids if covered_id != service.id
        ]


def list_add_on_views(location: Location) -> list[AddOnView]:
    return [add_on for service in list_service_views(location) for add_on in service.add_ons]


def create_add_on(location: Location, details: Mapping[str, Any]) -> AddOnView:
    lock_location(location)
    get_catalog_record(Service, location, details["service_id"])
    add_on = insert_record(AddOn(location_id=location.id, **normalize_price(location, details)))
    return build_add_on_view(add_on, get_available_tags(location))


def update_add_on(location: Location, add_on_id: UUID, changes: Mapping[str, Any]) -> AddOnView:
    lock_location(location)
    add_on = get_catalog_record(AddOn, location, add_on_id)
    if changes.get("service_id", add_on.service_id) != add_on.service_id:
        get_catalog_record(Service, location, changes["service_id"])
        require_no_bookings(location, add_on.name, list_add_on_bookings(add_on))
    update_record(add_on, normalize_price(location, changes))
    return build_add_on_view(add_on, get_available_tags(location))


def archive_add_on(location: Location, add_on_id: UUID) -> None:
    lock_location(location)
    add_on = get_catalog_record(AddOn, location, add_on_id)
    require_no_bookings(location, add_on.name, list_add_on_bookings(add_on))
    add_on.archived = True


def build_service_view(service: Service, available_tags: CatalogTags) -> ServiceView:
    add_ons = [build_add_on_view(add_on, available_tags) for add_on in service.add_ons]
    return ServiceView(service, list_resource_warnings(service, available_tags), add_ons)


def build_add_on_view(add_on: AddOn, available_tags: CatalogTags) -> AddOnView:
    return AddOnView(add_on, list_resource_warnings(add_on, available_tags))
