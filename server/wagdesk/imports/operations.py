"""The steps of an import in Admin: upload, preview, confirm and discard."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.fields import FORBIDDEN_CHARACTERS
from wagdesk.core.records import get_record, insert_record, update_record
from wagdesk.core.transactions import run_after_commit
from wagdesk.imports.csv_table import read_table
from wagdesk.imports.jobs import process_upload
from wagdesk.imports.models import ImportStatus, OwnerImport
from wagdesk.imports.tasks import run_import_job
from wagdesk.locations.models import Location

# A longer file could outlast the app's request timeout, so `start_preview` previews it as a job.
MAX_INLINE_PREVIEW_ROWS = 2_000
MAX_FILE_NAME_LENGTH = 200
CONFIRMED_STATUSES = {ImportStatus.IMPORTING, ImportStatus.COMPLETED}


def create_import(location: Location, file_name: str, content: bytes) -> OwnerImport:
    owner_import = insert_record(
        OwnerImport(
            location_id=location.id,
            file_name=FORBIDDEN_CHARACTERS.sub("", file_name)[:MAX_FILE_NAME_LENGTH],
            content=content,
            row_count=read_table(content).row_count,
        )
    )
    if owner_import.row_count <= MAX_INLINE_PREVIEW_ROWS:
        update_record(owner_import, process_upload(owner_import))
    return owner_import


def get_import(location: Location, import_id: UUID) -> OwnerImport:
    return get_record(OwnerImport, location.id, import_id)


def start_preview(location: Location, import_id: UUID, option_changes: Mapping[str, Any]) -> OwnerImport:
    owner_import = lock_import(location, import_id)
    if owner_import.status in CONFIRMED_STATUSES:
        raise ConflictError("import_already_confirmed", "This file's import has already been started.")
    update_record(owner_import, {**option_changes, "report": None})
    return start_job(owner_import, ImportStatus.PREVIEWING)


def confirm_import(location: Location, import_id: UUID) -> OwnerImport:
    owner_import = lock_import(location, import_id)
    if owner_import.status in CONFIRMED_STATUSES:
        return owner_import
    if owner_import.status not in {ImportStatus.READY, ImportStatus.IMPORT_FAILED}:
        raise ConflictError("preview_required", "Check this file's preview before you import it.")
    return start_job(owner_import, ImportStatus.IMPORTING)


def discard_import(location: Location, import_id: UUID) -> None:
    owner_import = lock_import(location, import_id)
    if owner_import.status is ImportStatus.IMPORTING:
        raise ConflictError("import_in_progress", "This file is being imported. Please wait until it's done.")
    db.session.delete(owner_import)


def lock_import(location: Location, import_id: UUID) -> OwnerImport:
    """Lock the row before loading it, so that an import that is deleted meanwhile gives `NotFoundError`."""
    db.session.execute(
        select(OwnerImport.id).filter_by(id=import_id, location_id=location.id).with_for_update()
    )
    return get_import(location, import_id)


def start_job(owner_import: OwnerImport, status: ImportStatus) -> OwnerImport:
    job_id = uuid4()
    run_after_commit(lambda: run_import_job.delay(str(job_id)))
    return update_record(
        owner_import,
        {
            "status": status,
            "job_id": job_id,
            "progress_percent": 0,
            "error_code": None,
            "error_message": None,
        },
    )
