from typing import Any

from wagdesk.auth import operations, sessions
from wagdesk.auth.access import Scope, get_current_device, get_current_session, require_scope
from wagdesk.auth.schemas import (
    AdminPinSchema,
    AdminSessionSchema,
    CredentialsSchema,
    DeviceBindingSchema,
    DeviceInputSchema,
    SetupTokenSchema,
)
from wagdesk.core.api import Blueprint

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/login")
@require_scope(Scope.PUBLIC)
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, SetupTokenSchema)
def log_in(body: dict[str, Any]) -> dict[str, str]:
    return {"token": operations.log_in(**body)}


@blueprint.post("/devices")
@require_scope(Scope.SETUP)
@blueprint.arguments(DeviceInputSchema)
@blueprint.response(201, DeviceBindingSchema)
def bind_device(body: dict[str, Any]) -> operations.DeviceBinding:
    return operations.bind_device(**body)


@blueprint.post("/admin/unlock")
@require_scope(Scope.DEVICE)
@blueprint.arguments(AdminPinSchema)
@blueprint.response(200, AdminSessionSchema)
def unlock_admin(body: dict[str, Any]) -> dict[str, str]:
    return {"session_token": operations.unlock_admin(get_current_device(), **body)}


@blueprint.post("/auth/session/extend")
@require_scope(Scope.ANY_SESSION)
@blueprint.response(204)
def extend_session() -> None:
    """Extend the session, as every authorized call does, for someone who is working without other calls."""


@blueprint.delete("/auth/session")
@require_scope(Scope.ANY_SESSION)
@blueprint.response(204)
def close_session() -> None:
    sessions.close_session(get_current_session())
