from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_location, require_scope
from wagdesk.catalog import resources, service_operations
from wagdesk.catalog.admin_schemas import (
    AddOnChangesSchema,
    AddOnInputSchema,
    AdminAddOnSchema,
    AdminServiceSchema,
    CatalogTagsSchema,
    ServiceChangesSchema,
    ServiceInputSchema,
)
from wagdesk.catalog.service_operations import AddOnView, ServiceView
from wagdesk.core.api import Blueprint

blueprint = Blueprint("catalog_services", __name__)


@blueprint.get("/admin/services")
@require_scope(Scope.ADMIN)
@blueprint.response(200, AdminServiceSchema(many=True))
def list_admin_services() -> list[ServiceView]:
    return service_operations.list_service_views(get_current_location())


@blueprint.post("/admin/services")
@require_scope(Scope.ADMIN)
@blueprint.arguments(ServiceInputSchema)
@blueprint.response(201, AdminServiceSchema)
def create_service(body: dict[str, Any]) -> ServiceView:
    return service_operations.create_service(get_current_location(), body)


@blueprint.patch("/admin/services/<uuid:service_id>")
@require_scope(Scope.ADMIN)
@blueprint.arguments(ServiceChangesSchema)
@blueprint.response(200, AdminServiceSchema)
def update_service(body: dict[str, Any], service_id: UUID) -> ServiceView:
    return service_operations.update_service(get_current_location(), service_id, body)


@blueprint.delete("/admin/services/<uuid:service_id>")
@require_scope(Scope.ADMIN)
@blueprint.response(204)
def archive_service(service_id: UUID) -> None:
    service_operations.archive_service(get_current_location(), service_id)


@blueprint.get("/admin/addons")
@require_scope(Scope.ADMIN)
@blueprint.response(200, AdminAddOnSchema(many=True))
def list_admin_add_ons() -> list[AddOnView]:
    return service_operations.list_add_on_views(get_current_location())


@blueprint.post("/admin/addons")
@require_scope(Scope.ADMIN)
@blueprint.arguments(AddOnInputSchema)
@blueprint.response(201, AdminAddOnSchema)
def create_add_on(body: dict[str, Any]) -> AddOnView:
    return service_operations.create_add_on(get_current_location(), body)


@blueprint.patch("/admin/addons/<uuid:add_on_id>")
@require_scope(Scope.ADMIN)
@blueprint.arguments(AddOnChangesSchema)
@blueprint.response(200, AdminAddOnSchema)
def update_add_on(body: dict[str, Any], add_on_id: UUID) -> AddOnView:
    return service_operations.update_add_on(get_current_location(), add_on_id, body)


@blueprint.delete("/admin/addons/<uuid:add_on_id>")
@require_scope(Scope.ADMIN)
@blueprint.response(204)
def archive_add_on(add_on_id: UUID) -> None:
    service_operations.archive_add_on(get_current_location(), add_on_id)


@blueprint.get("/admin/tags")
@require_scope(Scope.ADMIN)
@blueprint.response(200, CatalogTagsSchema)
def get_catalog_tags() -> resources.CatalogTags:
    """Return the skills and room types in use."""
    return resources.get_used_tags(get_current_location())
