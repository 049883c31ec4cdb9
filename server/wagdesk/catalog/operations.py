from collections.abc import Mapping
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from wagdesk.catalog.models import CatalogRecord, MembershipPlan, Service
from wagdesk.core.database import db
from wagdesk.core.money import validate_amount
from wagdesk.core.records import get_record
from wagdesk.locations.models import Location

CatalogRecordT = TypeVar("CatalogRecordT", bound=CatalogRecord)


def get_catalog_record(model: type[CatalogRecordT], location: Location, record_id: UUID) -> CatalogRecordT:
    """Return the location's record unless it is archived, or raise `NotFoundError`."""
    return get_record(model, location.id, record_id, ~model.archived)


def select_catalog_records(model: type[CatalogRecordT], location: Location) -> Select[CatalogRecordT]:
    return select(model).where(model.location_id == location.id, ~model.archived).order_by(model.created_at)


def list_services(location: Location) -> list[Service]:
    query = select_catalog_records(Service, location).options(selectinload(Service.add_ons))
    return list(db.session.scalars(query))


def list_plans(location: Location) -> list[MembershipPlan]:
    query = select_catalog_records(MembershipPlan, location).options(selectinload(MembershipPlan.questions))
    return list(db.session.scalars(query))


def normalize_price(location: Location, details: Mapping[str, Any]) -> Mapping[str, Any]:
    """Return `details` with its `price`, if it has one, at the scale of the location's currency."""
    if "price" not in details:
        return details
    return {**details, "price": validate_amount(details["price"], location.currency, "price")}
