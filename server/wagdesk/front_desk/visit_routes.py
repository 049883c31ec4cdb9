from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_actor, get_current_location, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.core.records import get_record
from wagdesk.front_desk import card_details, visit_operations
from wagdesk.front_desk.visit_schemas import BoardCardDetailsSchema, PriceAdjustmentSchema
from wagdesk.visits.models import Visit

blueprint = Blueprint("board_cards", __name__)


@blueprint.get("/admin/dashboard/appointments/<uuid:appointment_id>")
@require_scope(Scope.DESK)
@blueprint.response(200, BoardCardDetailsSchema)
def get_appointment_card_details(appointment_id: UUID) -> card_details.CardDetails:
    return card_details.get_appointment_details(get_current_location(), appointment_id)


@blueprint.get("/admin/dashboard/visits/<uuid:visit_id>")
@require_scope(Scope.DESK)
@blueprint.response(200, BoardCardDetailsSchema)
def get_visit_card_details(visit_id: UUID) -> card_details.CardDetails:
    return card_details.get_visit_details(get_current_location(), visit_id)


@blueprint.put("/admin/visits/<uuid:visit_id>/price")
@require_scope(Scope.DESK)
@blueprint.arguments(PriceAdjustmentSchema)
@blueprint.response(204)
def adjust_visit_price(body: dict[str, Any], visit_id: UUID) -> None:
    """Set the price of the Visit's service. A null `price` removes the adjustment."""
    visit_operations.adjust_price(get_current_location(), get_current_actor(), get_visit(visit_id), **body)


@blueprint.put("/admin/visits/<uuid:visit_id>/ready")
@require_scope(Scope.DESK)
@blueprint.response(204)
def mark_visit_ready(visit_id: UUID) -> None:
    """Mark the pet ready for pick-up. The owner gets one mail per Visit."""
    visit_operations.mark_ready(get_current_location(), get_current_actor(), get_visit(visit_id))


@blueprint.delete("/admin/visits/<uuid:visit_id>/ready")
@require_scope(Scope.DESK)
@blueprint.response(204)
def unmark_visit_ready(visit_id: UUID) -> None:
    visit_operations.unmark_ready(get_current_actor(), get_visit(visit_id))


def get_visit(visit_id: UUID) -> Visit:
    return get_record(Visit, get_current_location().id, visit_id)
