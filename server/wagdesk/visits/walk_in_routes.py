from typing import Any

from wagdesk.auth.access import Scope, get_current_location, get_current_owner, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.visits import walk_in_options, walk_in_search, walk_ins
from wagdesk.visits import walk_in_schemas as schemas
from wagdesk.visits.models import Visit
from wagdesk.visits.schemas import VisitSchema

blueprint = Blueprint("walk_ins", __name__)


@blueprint.get("/walkin/next-opening")
@require_scope(Scope.DEVICE)
@blueprint.response(200, schemas.NextOpeningSchema)
def get_next_opening() -> walk_in_options.NextOpening:
    return walk_in_options.get_next_opening(get_current_location())


@blueprint.get("/walkin/options")
@require_scope(Scope.OWNER)
@blueprint.arguments(schemas.WalkInOptionsQuerySchema, location="query")
@blueprint.response(200, schemas.WalkInOptionSchema(many=True))
def list_walk_in_options(query: dict[str, Any]) -> list[walk_in_options.WalkInOption]:
    return walk_in_options.list_walk_in_options(get_current_owner(), **query)


@blueprint.get("/walkin/slot")
@require_scope(Scope.OWNER)
@blueprint.arguments(schemas.WalkInSlotQuerySchema, location="query")
@blueprint.response(200, schemas.WalkInSlotSchema)
def get_walk_in_slot(query: dict[str, Any]) -> walk_in_search.WalkInSlot:
    return walk_in_search.get_walk_in_slot(get_current_owner(), **query)


@blueprint.post("/walkin")
@require_scope(Scope.OWNER)
@blueprint.arguments(schemas.WalkInInputSchema)
@blueprint.response(201, VisitSchema)
def book_walk_in(body: dict[str, Any]) -> Visit:
    return walk_ins.book_walk_in(get_current_owner(), **body)
