from typing import Any

from wagdesk.auth.access import Scope, get_current_location, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.locations import settings
from wagdesk.locations.settings_schemas import (
    LocationChangesSchema,
    LocationSettingsSchema,
    SetupChecklistSchema,
)

blueprint = Blueprint("location_settings", __name__)


@blueprint.get("/admin/location")
@require_scope(Scope.ADMIN)
@blueprint.response(200, LocationSettingsSchema)
def get_location_settings() -> settings.LocationSettings:
    return settings.get_settings(get_current_location())


@blueprint.patch("/admin/location")
@require_scope(Scope.ADMIN)
@blueprint.arguments(LocationChangesSchema)
@blueprint.response(200, LocationSettingsSchema)
def update_location_settings(body: dict[str, Any]) -> settings.LocationSettings:
    return settings.update_settings(get_current_location(), body)


@blueprint.get("/admin/setup-checklist")
@require_scope(Scope.ADMIN)
@blueprint.response(200, SetupChecklistSchema)
def get_setup_checklist() -> settings.SetupChecklist:
    return settings.get_setup_checklist(get_current_location())
