from typing import Any
from uuid import UUID

from wagdesk.auth.access import (
    Scope,
    get_current_device,
    get_current_location,
    get_current_owner,
    require_scope,
)
from wagdesk.core.api import Blueprint
from wagdesk.owners import operations
from wagdesk.owners.schemas import (
    OwnerLookupQuerySchema,
    OwnerMatchSchema,
    OwnerMissingDetailsSchema,
    OwnerPassInputSchema,
    OwnerProfileSchema,
    OwnerRegistrationSchema,
    OwnerSessionSchema,
    OwnerVerificationSchema,
)

blueprint = Blueprint("owners", __name__)


@blueprint.get("/owners")
@require_scope(Scope.DEVICE)
@blueprint.arguments(OwnerLookupQuerySchema, location="query")
@blueprint.response(200, OwnerMatchSchema(many=True))
def find_owners(query: dict[str, Any]) -> list[operations.OwnerMatch]:
    """Find owners by exact phone number or e-mail address."""
    return operations.find_owners(get_current_location(), **query)


@blueprint.post("/owners/<uuid:owner_id>/verify")
@require_scope(Scope.DEVICE)
@blueprint.arguments(OwnerVerificationSchema)
@blueprint.response(200, OwnerSessionSchema)
def verify_owner(body: dict[str, Any], owner_id: UUID) -> operations.OwnerSession:
    return operations.verify_owner(get_current_device(), owner_id, **body)


@blueprint.post("/owners")
@require_scope(Scope.DEVICE)
@blueprint.arguments(OwnerRegistrationSchema)
@blueprint.response(201, OwnerSessionSchema)
def register_owner(body: dict[str, Any]) -> operations.OwnerSession:
    return operations.register_owner(get_current_device(), body)


@blueprint.post("/owners/verify-pass")
@require_scope(Scope.DEVICE)
@blueprint.arguments(OwnerPassInputSchema)
@blueprint.response(200, OwnerSessionSchema)
def verify_owner_pass(body: dict[str, Any]) -> operations.OwnerSession:
    """Exchange a scanned pass for an owner session."""
    return operations.verify_owner_pass(get_current_device(), **body)


@blueprint.post("/owners/<uuid:owner_id>/missing-details")
@require_scope(Scope.OWNER)
@blueprint.arguments(OwnerMissingDetailsSchema)
@blueprint.response(200, OwnerProfileSchema)
def supply_missing_owner_details(body: dict[str, Any], owner_id: UUID) -> operations.OwnerProfile:
    return operations.supply_missing_details(get_current_owner(owner_id), body)
