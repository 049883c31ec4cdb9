from typing import Any
from uuid import UUID

from wagdesk.auth.access import (
    Scope,
    get_current_actor,
    get_current_device,
    get_current_location,
    require_scope,
)
from wagdesk.core.api import Blueprint
from wagdesk.front_desk import alerts
from wagdesk.front_desk.alert_schemas import StaffAlertInputSchema, StaffAlertSchema
from wagdesk.front_desk.models import StaffAlert

blueprint = Blueprint("alerts", __name__)


@blueprint.post("/alerts")
@require_scope(Scope.DEVICE)
@blueprint.arguments(StaffAlertInputSchema)
@blueprint.response(200, StaffAlertSchema)
def call_staff(body: dict[str, Any]) -> StaffAlert:
    """Show an alert on the Today board. A device has at most one open alert."""
    return alerts.open_alert(get_current_device(), **body)


@blueprint.delete("/admin/alerts/<uuid:alert_id>")
@require_scope(Scope.DESK)
@blueprint.response(204)
def dismiss_alert(alert_id: UUID) -> None:
    alerts.dismiss_alert(get_current_location(), get_current_actor(), alert_id)
