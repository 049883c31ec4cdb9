from uuid import UUID

from wagdesk.auth.access import (
    Scope,
    get_current_actor,
    get_current_location,
    get_current_staff,
    require_scope,
)
from wagdesk.core.api import Blueprint
from wagdesk.front_desk import assigned_pets, dashboard, visit_operations
from wagdesk.front_desk.dashboard_schemas import AssignedPetSchema, DashboardSchema

blueprint = Blueprint("dashboard", __name__)


@blueprint.get("/admin/dashboard")
@require_scope(Scope.DESK)
@blueprint.response(200, DashboardSchema)
def get_dashboard() -> dashboard.Dashboard:
    """Return the Today board."""
    return dashboard.build_dashboard(get_current_location())


@blueprint.get("/staff/pets")
@require_scope(Scope.STAFF)
@blueprint.response(200, AssignedPetSchema(many=True))
def list_assigned_pets() -> list[assigned_pets.AssignedPet]:
    """Return the part of the Today board that is assigned to the session's staff member."""
    return assigned_pets.list_assigned_pets(get_current_location(), get_current_staff())


@blueprint.put("/staff/visits/<uuid:visit_id>/ready")
@require_scope(Scope.STAFF)
@blueprint.response(204)
def mark_assigned_visit_ready(visit_id: UUID) -> None:
    visit = assigned_pets.get_assigned_visit(get_current_staff(), visit_id)
    visit_operations.mark_ready(get_current_location(), get_current_actor(), visit)
