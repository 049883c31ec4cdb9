from uuid import UUID

from wagdesk.auth import device_operations
from wagdesk.auth.access import Scope, get_current_device, get_current_location, require_scope
from wagdesk.auth.device_schemas import DeviceSchema
from wagdesk.core.api import Blueprint

blueprint = Blueprint("devices", __name__)


@blueprint.get("/admin/devices")
@require_scope(Scope.ADMIN)
@blueprint.response(200, DeviceSchema(many=True))
def list_devices() -> list[device_operations.DeviceView]:
    return device_operations.list_devices(get_current_device())


@blueprint.delete("/admin/devices/<uuid:device_id>")
@require_scope(Scope.ADMIN)
@blueprint.response(204)
def revoke_device(device_id: UUID) -> None:
    """Unbind a device, which may be the caller's own."""
    device_operations.revoke_device(get_current_location(), device_id)
