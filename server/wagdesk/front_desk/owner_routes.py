from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_actor, get_current_location, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.core.records import get_record
from wagdesk.core.schemas import PageQuerySchema
from wagdesk.front_desk import owner_details, owner_operations, owner_search
from wagdesk.front_desk.owner_schemas import (
    OwnerChangesSchema,
    OwnerDetailsSchema,
    OwnerInputSchema,
    OwnerPassSchema,
    OwnerSearchQuerySchema,
    OwnerSearchResultSchema,
)
from wagdesk.owners.models import Owner
from wagdesk.pets.operations import PetView
from wagdesk.pets.schemas import PetChangesSchema, PetInputSchema, PetSchema
from wagdesk.visits.models import Visit
from wagdesk.visits.schemas import VisitSchema

blueprint = Blueprint("desk_owners", __name__)


def get_location_owner(owner_id: UUID) -> Owner:
    return get_record(Owner, get_current_location().id, owner_id)


@blueprint.get("/admin/owners")
@require_scope(Scope.DESK)
@blueprint.arguments(OwnerSearchQuerySchema, location="query")
@blueprint.response(200, OwnerSearchResultSchema(many=True))
def search_owners(query: dict[str, Any]) -> list[owner_search.OwnerSearchResult]:
    """Search by the start of a name, pet name or e-mail address, or by any part of a phone number."""
    return owner_search.search_owners(get_current_location(), **query)


@blueprint.post("/admin/owners")
@require_scope(Scope.DESK)
@blueprint.arguments(OwnerInputSchema)
@blueprint.response(201, OwnerDetailsSchema)
def create_owner(body: dict[str, Any]) -> owner_details.OwnerDetails:
    return owner_operations.create_owner(get_current_actor(), get_current_location(), body)


@blueprint.get("/admin/owners/<uuid:owner_id>")
@require_scope(Scope.DESK)
@blueprint.response(200, OwnerDetailsSchema)
def get_owner_details(owner_id: UUID) -> owner_details.OwnerDetails:
    return owner_details.build_owner_details(get_location_owner(owner_id))


@blueprint.patch("/admin/owners/<uuid:owner_id>")
@require_scope(Scope.DESK)
@blueprint.arguments(OwnerChangesSchema)
@blueprint.response(200, OwnerDetailsSchema)
def update_owner(body: dict[str, Any], owner_id: UUID) -> owner_details.OwnerDetails:
    return owner_operations.update_owner(get_current_actor(), get_location_owner(owner_id), body)


@blueprint.get("/admin/owners/<uuid:owner_id>/visits")
@require_scope(Scope.DESK)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, VisitSchema(many=True))
def list_visit_history(query: dict[str, Any], owner_id: UUID) -> list[Visit]:
    return owner_details.list_visit_history(get_location_owner(owner_id), **query)


@blueprint.delete("/admin/owners/<uuid:owner_id>/lockout")
@require_scope(Scope.DESK)
@blueprint.response(204)
def clear_owner_lockout(owner_id: UUID) -> None:
    owner_operations.clear_lockout(get_current_actor(), get_location_owner(owner_id))


@blueprint.get("/admin/owners/<uuid:owner_id>/pass")
@require_scope(Scope.DESK)
@blueprint.response(200, OwnerPassSchema)
def get_owner_pass(owner_id: UUID) -> owner_operations.OwnerPass:
    return owner_operations.render_pass(get_location_owner(owner_id))


@blueprint.post("/admin/owners/<uuid:owner_id>/pass")
@require_scope(Scope.DESK)
@blueprint.response(200, OwnerPassSchema)
def reissue_owner_pass(owner_id: UUID) -> owner_operations.OwnerPass:
    """Replace the pass, and mail the new one if the owner has an e-mail address."""
    return owner_operations.reissue_pass(get_current_actor(), get_location_owner(owner_id))


@blueprint.post("/admin/owners/<uuid:owner_id>/pets")
@require_scope(Scope.DESK)
@blueprint.arguments(PetInputSchema)
@blueprint.response(201, PetSchema)
def create_owner_pet(body: dict[str, Any], owner_id: UUID) -> PetView:
    return owner_operations.create_pet(get_current_actor(), get_location_owner(owner_id), **body)


@blueprint.patch("/admin/owners/<uuid:owner_id>/pets/<uuid:pet_id>")
@require_scope(Scope.DESK)
@blueprint.arguments(PetChangesSchema)
@blueprint.response(200, PetSchema)
def update_owner_pet(body: dict[str, Any], owner_id: UUID, pet_id: UUID) -> PetView:
    return owner_operations.update_pet(get_current_actor(), get_location_owner(owner_id), pet_id, body)


@blueprint.delete("/admin/owners/<uuid:owner_id>/pets/<uuid:pet_id>")
@require_scope(Scope.DESK)
@blueprint.response(204)
def archive_owner_pet(owner_id: UUID, pet_id: UUID) -> None:
    owner_operations.archive_pet(get_current_actor(), get_location_owner(owner_id), pet_id)
