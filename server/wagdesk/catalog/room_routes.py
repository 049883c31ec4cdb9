from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_location, require_scope
from wagdesk.catalog import room_operations
from wagdesk.catalog.admin_schemas import RoomChangesSchema, RoomInputSchema, RoomSchema
from wagdesk.catalog.models import Room
from wagdesk.core.api import Blueprint

blueprint = Blueprint("catalog_rooms", __name__)


@blueprint.get("/admin/rooms")
@require_scope(Scope.ADMIN)
@blueprint.response(200, RoomSchema(many=True))
def list_rooms() -> list[Room]:
    return room_operations.list_rooms(get_current_location())


@blueprint.post("/admin/rooms")
@require_scope(Scope.ADMIN)
@blueprint.arguments(RoomInputSchema)
@blueprint.response(201, RoomSchema)
def create_room(body: dict[str, Any]) -> Room:
    return room_operations.create_room(get_current_location(), body)


@blueprint.patch("/admin/rooms/<uuid:room_id>")
@require_scope(Scope.ADMIN)
@blueprint.arguments(RoomChangesSchema)
@blueprint.response(200, RoomSchema)
def update_room(body: dict[str, Any], room_id: UUID) -> Room:
    return room_operations.update_room(get_current_location(), room_id, body)


@blueprint.delete("/admin/rooms/<uuid:room_id>")
@require_scope(Scope.ADMIN)
@blueprint.response(204)
def archive_room(room_id: UUID) -> None:
    room_operations.archive_room(get_current_location(), room_id)
