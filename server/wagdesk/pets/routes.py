from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_owner, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.pets import operations
from wagdesk.pets.breeds import BREEDS_BY_SPECIES
from wagdesk.pets.models import Species
from wagdesk.pets.schemas import BreedSuggestionsSchema, PetChangesSchema, PetInputSchema, PetSchema

blueprint = Blueprint("pets", __name__)


@blueprint.get("/breeds")
@require_scope(Scope.DEVICE)
@blueprint.response(200, BreedSuggestionsSchema)
def get_breed_suggestions() -> dict[Species, list[str]]:
    return BREEDS_BY_SPECIES


@blueprint.get("/owners/<uuid:owner_id>/pets")
@require_scope(Scope.OWNER)
@blueprint.response(200, PetSchema(many=True))
def list_pets(owner_id: UUID) -> list[operations.PetView]:
    return operations.list_pets(get_current_owner(owner_id))


@blueprint.post("/owners/<uuid:owner_id>/pets")
@require_scope(Scope.OWNER)
@blueprint.arguments(PetInputSchema)
@blueprint.response(201, PetSchema)
def create_pet(body: dict[str, Any], owner_id: UUID) -> operations.PetView:
    return operations.create_pet(get_current_owner(owner_id), **body)


@blueprint.patch("/pets/<uuid:pet_id>")
@require_scope(Scope.OWNER)
@blueprint.arguments(PetChangesSchema)
@blueprint.response(200, PetSchema)
def update_pet(body: dict[str, Any], pet_id: UUID) -> operations.PetView:
    return operations.update_pet(get_current_owner(), pet_id, body)


@blueprint.delete("/pets/<uuid:pet_id>")
@require_scope(Scope.OWNER)
@blueprint.response(204)
def archive_pet(pet_id: UUID) -> None:
    operations.archive_pet(get_current_owner(), pet_id)
