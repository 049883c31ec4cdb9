from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_location, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.staff import operations
from wagdesk.staff.schemas import StaffBadgeSchema, StaffChangesSchema, StaffInputSchema, StaffSchema

blueprint = Blueprint("staff", __name__)


@blueprint.get("/admin/staff")
@require_scope(Scope.ADMIN)
@blueprint.response(200, StaffSchema(many=True))
def list_staff() -> list[operations.StaffView]:
    return operations.list_staff(get_current_location())


@blueprint.post("/admin/staff")
@require_scope(Scope.ADMIN)
@blueprint.arguments(StaffInputSchema)
@blueprint.response(201, StaffSchema)
def create_staff(body: dict[str, Any]) -> operations.StaffView:
    return operations.create_staff(get_current_location(), body)


@blueprint.patch("/admin/staff/<uuid:staff_id>")
@require_scope(Scope.ADMIN)
@blueprint.arguments(StaffChangesSchema)
@blueprint.response(200, StaffSchema)
def update_staff(body: dict[str, Any], staff_id: UUID) -> operations.StaffView:
    """Edit a staff member. `pin` resets their PIN, and `active: false` deactivates them."""
    return operations.update_staff(get_current_location(), staff_id, body)


@blueprint.delete("/admin/staff/<uuid:staff_id>")
@require_scope(Scope.ADMIN)
@blueprint.response(204)
def archive_staff(staff_id: UUID) -> None:
    operations.archive_staff(get_current_location(), staff_id)


@blueprint.get("/admin/staff/<uuid:staff_id>/badge")
@require_scope(Scope.ADMIN)
@blueprint.response(200, StaffBadgeSchema)
def get_staff_badge(staff_id: UUID) -> operations.StaffBadge:
    return operations.get_badge(get_current_location(), staff_id)


@blueprint.post("/admin/staff/<uuid:staff_id>/badge")
@require_scope(Scope.ADMIN)
@blueprint.response(200, StaffBadgeSchema)
def regenerate_staff_badge(staff_id: UUID) -> operations.StaffBadge:
    """Replace the badge. The old one, and the sessions that it opened, stop working at once."""
    return operations.regenerate_badge(get_current_location(), staff_id)
