"""Administration of membership plans."""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from wagdesk.catalog.models import MembershipPlan, Service
from wagdesk.catalog.operations import get_catalog_record, normalize_price, select_catalog_records
from wagdesk.core.database import db
from wagdesk.core.errors import NotFoundError
from wagdesk.core.records import insert_record, update_record
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_location


def create_plan(location: Location, details: Mapping[str, Any]) -> MembershipPlan:
    lock_location(location)
    require_services(location, details.get("covered_service_ids", []))
    return insert_record(MembershipPlan(location_id=location.id, **normalize_price(location, details)))


def update_plan(location: Location, plan_id: UUID, changes: Mapping[str, Any]) -> MembershipPlan:
    lock_location(location)
    plan = get_catalog_record(MembershipPlan, location, plan_id)
    require_services(location, changes.get("covered_service_ids", []))
    return update_record(plan, normalize_price(location, changes))


def archive_plan(location: Location, plan_id: UUID) -> None:
    """Take the plan off sale. Sold memberships keep its coverage and questions until they end."""
    get_catalog_record(MembershipPlan, location, plan_id).archived = True


def require_services(location: Location, service_ids: Collection[UUID]) -> None:
    existing_ids = db.session.scalars(select_catalog_records(Service, location).with_only_columns(Service.id))
    if not set(service_ids).issubset(existing_ids):
        raise NotFoundError("We couldn't find one of those services. It may have been removed.")
