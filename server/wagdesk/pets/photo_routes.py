from typing import Any
from uuid import UUID

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from wagdesk.audit.operations import Actor
from wagdesk.auth.access import (
    Scope,
    get_current_actor,
    get_current_location,
    get_current_session,
    require_scope,
)
from wagdesk.core.api import Blueprint
from wagdesk.core.config import MAX_REQUEST_BYTES
from wagdesk.owners.models import Owner
from wagdesk.pets import photo_operations
from wagdesk.pets.operations import PetView
from wagdesk.pets.photo_models import PetPhoto
from wagdesk.pets.photo_schemas import (
    PetPhotoContentSchema,
    PetPhotoQuerySchema,
    PetPhotoSchema,
    PetPhotoUploadSchema,
    VaccineVerificationSchema,
)
from wagdesk.pets.schemas import PetSchema

MAX_PHOTO_BYTES = 10 * 1024 * 1024

blueprint = Blueprint("photos", __name__)


@blueprint.before_request
def set_upload_limit() -> None:
    if request.endpoint == "photos.upload_pet_photo":
        # The general request limit is added for the multipart headers around the file.
        request.max_content_length = MAX_PHOTO_BYTES + MAX_REQUEST_BYTES


@blueprint.post("/pets/<uuid:pet_id>/photos")
@require_scope(Scope.ANY_SESSION)
@blueprint.arguments(PetPhotoQuerySchema, location="query")
@blueprint.arguments(PetPhotoUploadSchema, location="files")
@blueprint.response(201, PetPhotoSchema)
def upload_pet_photo(query: dict[str, Any], files: dict[str, Any], pet_id: UUID) -> PetPhoto:
    """Set or replace a pet's portrait or vaccine certificate: a JPEG, PNG or WebP file of up to 10 MB."""
    upload = files["file"].read()
    if len(upload) > MAX_PHOTO_BYTES:
        raise RequestEntityTooLarge
    return photo_operations.save_photo(get_current_location(), get_caller(), pet_id, query["kind"], upload)


@blueprint.get("/pets/<uuid:pet_id>/photos")
@require_scope(Scope.ANY_SESSION)
@blueprint.response(200, PetPhotoSchema(many=True))
def list_pet_photos(pet_id: UUID) -> list[PetPhoto]:
    pet = photo_operations.get_accessible_pet(get_current_location(), get_caller(), pet_id)
    return photo_operations.list_photos(pet)


@blueprint.get("/photos/<uuid:photo_id>")
@require_scope(Scope.ANY_SESSION)
@blueprint.response(200, PetPhotoContentSchema)
def get_pet_photo(photo_id: UUID) -> PetPhoto:
    """Return the image as a data URI, which the app shows without writing it to disk."""
    return photo_operations.get_photo(get_current_location(), get_caller(), photo_id)


@blueprint.delete("/photos/<uuid:photo_id>")
@require_scope(Scope.ANY_SESSION)
@blueprint.response(204)
def delete_pet_photo(photo_id: UUID) -> None:
    photo_operations.delete_photo(get_current_location(), get_caller(), photo_id)


@blueprint.post("/admin/pets/<uuid:pet_id>/verify-vaccines")
@require_scope(Scope.DESK)
@blueprint.arguments(VaccineVerificationSchema)
@blueprint.response(200, PetSchema)
def verify_pet_vaccines(body: dict[str, Any], pet_id: UUID) -> PetView:
    return photo_operations.verify_vaccines(get_current_location(), get_current_actor(), pet_id, **body)


def get_caller() -> Owner | Actor:
    return get_current_session().owner or get_current_actor()
