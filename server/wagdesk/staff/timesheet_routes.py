from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_location, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.core.csv_export import CsvExport, CsvExportSchema
from wagdesk.staff import corrections, review, timesheet, timesheet_export
from wagdesk.staff.models import TimeEntry
from wagdesk.staff.timesheet_schemas import (
    RejectedEventResolutionSchema,
    TimeEntryChangesSchema,
    TimeEntryInputSchema,
    TimesheetEntrySchema,
    TimesheetQuerySchema,
    TimesheetSchema,
)

blueprint = Blueprint("timesheet", __name__)


@blueprint.get("/admin/timesheet")
@require_scope(Scope.ADMIN)
@blueprint.arguments(TimesheetQuerySchema, location="query")
@blueprint.response(200, TimesheetSchema)
def get_timesheet(query: dict[str, Any]) -> timesheet.Timesheet:
    return timesheet.get_timesheet(get_current_location(), **query)


@blueprint.get("/admin/timesheet/export")
@require_scope(Scope.ADMIN)
@blueprint.arguments(TimesheetQuerySchema, location="query")
@blueprint.response(200, CsvExportSchema)
def export_timesheet(query: dict[str, Any]) -> CsvExport:
    return timesheet_export.export_timesheet(get_current_location(), **query)


@blueprint.post("/admin/timesheet/entries")
@require_scope(Scope.ADMIN)
@blueprint.arguments(TimeEntryInputSchema)
@blueprint.response(201, TimesheetEntrySchema)
def create_time_entry(body: dict[str, Any]) -> TimeEntry:
    return corrections.create_entry(get_current_location(), **body)


@blueprint.patch("/admin/timesheet/entries/<uuid:entry_id>")
@require_scope(Scope.ADMIN)
@blueprint.arguments(TimeEntryChangesSchema)
@blueprint.response(200, TimesheetEntrySchema)
def correct_time_entry(body: dict[str, Any], entry_id: UUID) -> TimeEntry:
    return corrections.correct_entry(get_current_location(), entry_id, **body)


@blueprint.post("/admin/timesheet/entries/<uuid:entry_id>/approve")
@require_scope(Scope.ADMIN)
@blueprint.response(200, TimesheetEntrySchema)
def approve_time_entry(entry_id: UUID) -> TimeEntry:
    return review.approve_entry(get_current_location(), entry_id)


@blueprint.post("/admin/timesheet/rejected-events/<uuid:rejected_event_id>/resolve")
@require_scope(Scope.ADMIN)
@blueprint.arguments(RejectedEventResolutionSchema)
@blueprint.response(200, TimesheetEntrySchema)
def resolve_rejected_event(body: dict[str, Any], rejected_event_id: UUID) -> TimeEntry:
    """Add the entry that the event stood for or, without `clockIn`, close the person's open entry."""
    return review.resolve_event(get_current_location(), rejected_event_id, **body)


@blueprint.post("/admin/timesheet/rejected-events/<uuid:rejected_event_id>/dismiss")
@require_scope(Scope.ADMIN)
@blueprint.response(204)
def dismiss_rejected_event(rejected_event_id: UUID) -> None:
    review.mark_event_reviewed(get_current_location(), rejected_event_id)
