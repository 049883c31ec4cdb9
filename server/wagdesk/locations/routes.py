from typing import Any

from sqlalchemy import select

from wagdesk.auth.access import Scope, get_current_location, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.core.database import db
from wagdesk.locations import operations, regions
from wagdesk.locations.models import Location
from wagdesk.locations.schemas import HealthSchema, LocationInputSchema, LocationSchema, RegionOptionsSchema

blueprint = Blueprint("locations", __name__)


@blueprint.get("/health")
@require_scope(Scope.PUBLIC)
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Succeed when the database answers."""
    db.session.execute(select(1))
    return {"status": "ok"}


@blueprint.get("/regions")
@require_scope(Scope.PUBLIC)
@blueprint.response(200, RegionOptionsSchema)
def get_region_options() -> regions.RegionOptions:
    return regions.get_region_options()


@blueprint.get("/locations")
@require_scope(Scope.SETUP)
@blueprint.response(200, LocationSchema(many=True))
def list_locations() -> list[Location]:
    return operations.list_locations()


@blueprint.post("/locations")
@require_scope(Scope.SETUP)
@blueprint.arguments(LocationInputSchema)
@blueprint.response(201, LocationSchema)
def create_location(body: dict[str, Any]) -> Location:
    return operations.create_location(**body)


@blueprint.get("/location")
@require_scope(Scope.DEVICE)
@blueprint.response(200, LocationSchema)
def get_location() -> Location:
    """Return the location that the device is bound to."""
    return get_current_location()
