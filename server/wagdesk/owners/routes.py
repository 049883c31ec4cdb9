from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_device, get_current_location, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.owners import operations
from wagdesk.owners.schemas import (
    OwnerLookupQuerySchema,
    OwnerMatchSchema,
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
    return operations.register_owner(get_current_device(), **body)
