from typing import Any
from uuid import UUID

from flask import request
from werkzeug.datastructures import FileStorage

from wagdesk.auth.access import Scope, get_current_location, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.core.config import MAX_REQUEST_BYTES
from wagdesk.imports import operations
from wagdesk.imports.csv_table import MAX_FILE_BYTES, FileTooLargeError
from wagdesk.imports.models import OwnerImport
from wagdesk.imports.schemas import ImportOptionsSchema, ImportUploadSchema, OwnerImportSchema

# The usual request limit is left over for the multipart boundaries and headers.
MAX_UPLOAD_BYTES = MAX_FILE_BYTES + MAX_REQUEST_BYTES

blueprint = Blueprint("imports", __name__)


@blueprint.before_request
def apply_upload_size_limit() -> None:
    if request.endpoint == f"{blueprint.name}.{upload_owner_import.__name__}":
        request.max_content_length = MAX_UPLOAD_BYTES
        if (request.content_length or 0) > MAX_UPLOAD_BYTES:
            raise FileTooLargeError


@blueprint.post("/admin/imports")
@require_scope(Scope.ADMIN)
@blueprint.arguments(ImportUploadSchema, location="files")
@blueprint.response(201, OwnerImportSchema)
def upload_owner_import(files: dict[str, FileStorage]) -> OwnerImport:
    """Upload a customer list as CSV.

    A file of up to 2,000 rows comes back previewed, as `ready` or `preview_failed`.
    A longer one comes back as `uploaded`, for the client to start its preview.
    """
    file = files["file"]
    return operations.create_import(get_current_location(), file.filename or "", file.read())


@blueprint.get("/admin/imports/<uuid:import_id>")
@require_scope(Scope.ADMIN)
@blueprint.response(200, OwnerImportSchema)
def get_owner_import(import_id: UUID) -> OwnerImport:
    """Get the progress and report. Poll while the status is `previewing` or `importing`."""
    return operations.get_import(get_current_location(), import_id)


@blueprint.post("/admin/imports/<uuid:import_id>/preview")
@require_scope(Scope.ADMIN)
@blueprint.arguments(ImportOptionsSchema)
@blueprint.response(202, OwnerImportSchema)
def preview_owner_import(body: dict[str, Any], import_id: UUID) -> OwnerImport:
    """Start a preview job. An option that is left out keeps its earlier value."""
    return operations.start_preview(get_current_location(), import_id, body)


@blueprint.post("/admin/imports/<uuid:import_id>/confirm")
@require_scope(Scope.ADMIN)
@blueprint.response(202, OwnerImportSchema)
def confirm_owner_import(import_id: UUID) -> OwnerImport:
    """Start the import job, or restart one that failed. A repeated call starts no second job."""
    return operations.confirm_import(get_current_location(), import_id)


@blueprint.delete("/admin/imports/<uuid:import_id>")
@require_scope(Scope.ADMIN)
@blueprint.response(204)
def discard_owner_import(import_id: UUID) -> None:
    """Delete the uploaded file and its report. Imported owners and pets stay."""
    operations.discard_import(get_current_location(), import_id)
