"""Preview and import of an uploaded file as background jobs, and recovery from jobs that died."""

from collections.abc import Callable, Mapping
from dataclasses import replace
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, delete, select, update

from wagdesk.core.database import db
from wagdesk.core.local_time import get_now
from wagdesk.imports.csv_table import read_table
from wagdesk.imports.errors import ImportFileError
from wagdesk.imports.importer import import_table
from wagdesk.imports.models import ImportErrorCode, ImportStatus, OwnerImport
from wagdesk.imports.options import ImportOptions
from wagdesk.imports.schemas import ImportReportSchema

MAX_LISTED_SKIPPED_ROWS = 500
JOB_STALL_TIMEOUT = timedelta(minutes=5)
RETENTION_PERIOD = timedelta(hours=2)

FAILED_STATUS_BY_RUNNING_STATUS = {
    ImportStatus.PREVIEWING: ImportStatus.PREVIEW_FAILED,
    ImportStatus.IMPORTING: ImportStatus.IMPORT_FAILED,
}


class JobCancelledError(Exception):
    """The job's import was deleted, given to another job or marked as failed."""


def run_job(job_id: UUID) -> None:
    """Do the work of `job_id`. Its inserts and its final status belong to one transaction."""
    owner_import = db.session.scalar(select(OwnerImport).where(OwnerImport.job_id == job_id))
    if owner_import is None:
        raise JobCancelledError
    changes = process_upload(owner_import, partial(save_progress, job_id))
    update_job(db.session.connection(), job_id, {**changes, "job_id": None})


def process_upload(
    owner_import: OwnerImport, report_progress: Callable[[int], None] = lambda percent: None
) -> dict[str, Any]:
    """Import a confirmed upload or preview any other, and return the changes to `owner_import`."""
    dry_run = owner_import.status is not ImportStatus.IMPORTING
    table = read_table(owner_import.content or b"")
    options = ImportOptions(owner_import.date_order, owner_import.weight_unit)
    try:
        report = import_table(
            owner_import.location, table, options, dry_run=dry_run, report_progress=report_progress
        )
    except ImportFileError as error:
        return {
            "status": ImportStatus.PREVIEW_FAILED,
            "error_code": error.code,
            "error_message": error.message,
        }
    capped_report = replace(report, skipped_rows=report.skipped_rows[:MAX_LISTED_SKIPPED_ROWS])
    changes = {"progress_percent": 100, "report": ImportReportSchema().dump(capped_report)}
    if dry_run:
        return {**changes, "status": ImportStatus.READY}
    return {**changes, "status": ImportStatus.COMPLETED, "content": None}


def save_progress(job_id: UUID, percent: int) -> None:
    # A second connection makes progress visible while the import's transaction is still open.
    with db.engine.begin() as connection:
        update_job(connection, job_id, {"progress_percent": percent})


def update_job(connection: Connection, job_id: UUID, changes: Mapping[str, Any]) -> None:
    result = connection.execute(update(OwnerImport).where(OwnerImport.job_id == job_id).values(**changes))
    if result.rowcount == 0:
        raise JobCancelledError


def fail_job(job_id: UUID) -> None:
    fail_running_jobs(OwnerImport.job_id == job_id)


def fail_stalled_jobs() -> None:
    """Release the imports whose worker died or whose task was lost, so that they can be started again."""
    fail_running_jobs(OwnerImport.updated_at <= get_now() - JOB_STALL_TIMEOUT)


def fail_running_jobs(condition: ColumnElement[bool]) -> None:
    for running_status, failed_status in FAILED_STATUS_BY_RUNNING_STATUS.items():
        db.session.execute(
            update(OwnerImport)
            .where(condition, OwnerImport.status == running_status)
            .values(
                status=failed_status,
                job_id=None,
                progress_percent=0,
                error_code=ImportErrorCode.INTERRUPTED,
                error_message="This stopped before it finished, and nothing was imported. Please try again.",
            )
        )


def delete_expired_imports() -> None:
    """Delete abandoned files, and the reports of finished imports, which also hold personal data."""
    db.session.execute(delete(OwnerImport).where(OwnerImport.updated_at <= get_now() - RETENTION_PERIOD))
