from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_owner, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.scheduling.models import AppointmentAddOn
from wagdesk.scheduling.schemas import AppointmentAddOnSchema
from wagdesk.visits import add_on_menu, add_ons
from wagdesk.visits.add_on_schemas import AddOnAssignmentInputSchema, AddOnMenuSchema

blueprint = Blueprint("appointment_add_ons", __name__)


@blueprint.get("/appointments/<uuid:appointment_id>/addons")
@require_scope(Scope.OWNER)
@blueprint.response(200, AddOnMenuSchema)
def get_add_on_menu(appointment_id: UUID) -> add_on_menu.AddOnMenu:
    return add_on_menu.get_add_on_menu(get_current_owner(), appointment_id)


@blueprint.post("/addons/assign")
@require_scope(Scope.OWNER)
@blueprint.arguments(AddOnAssignmentInputSchema)
@blueprint.response(201, AppointmentAddOnSchema)
def assign_add_on(body: dict[str, Any]) -> AppointmentAddOn:
    return add_ons.add_add_on(get_current_owner(), **body)


@blueprint.delete("/appointments/<uuid:appointment_id>/addons/<uuid:add_on_id>")
@require_scope(Scope.OWNER)
@blueprint.response(204)
def remove_add_on(appointment_id: UUID, add_on_id: UUID) -> None:
    add_ons.remove_add_on(get_current_owner(), appointment_id, add_on_id)
