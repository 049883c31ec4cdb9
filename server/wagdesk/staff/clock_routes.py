from typing import Any, cast

from wagdesk.auth.access import (
    Scope,
    get_current_device,
    get_current_location,
    get_current_session,
    get_current_staff,
    require_scope,
)
from wagdesk.core.api import Blueprint
from wagdesk.staff import clock, replay
from wagdesk.staff.clock_schemas import (
    ClockEventInputSchema,
    ClockReplaySchema,
    ClockStatusSchema,
    StaffSessionSchema,
    TimeEntrySchema,
)
from wagdesk.staff.identification import StaffCredentialSchema
from wagdesk.staff.models import ClockMethod, TimeEntry

blueprint = Blueprint("staff_clock", __name__)


@blueprint.post("/staff/identify")
@require_scope(Scope.DEVICE)
@blueprint.arguments(StaffCredentialSchema)
@blueprint.response(200, StaffSessionSchema)
def identify_staff(body: dict[str, Any]) -> clock.StaffSession:
    return clock.open_staff_session(get_current_device(), **body)


@blueprint.get("/staff/clock")
@require_scope(Scope.STAFF)
@blueprint.response(200, ClockStatusSchema)
def get_clock_status() -> clock.ClockStatus:
    return clock.get_clock_status(get_current_location(), get_current_staff())


@blueprint.post("/staff/clock")
@require_scope(Scope.STAFF)
@blueprint.arguments(ClockEventInputSchema)
@blueprint.response(200, TimeEntrySchema)
def record_clock_event(body: dict[str, Any]) -> TimeEntry:
    """Clock in or out, once per `eventId`. With a stale entry, either action needs `staleClockOut`."""
    method = cast(ClockMethod, get_current_session().staff_method)
    return clock.record_clock_event(get_current_device(), get_current_staff(), method, **body)


@blueprint.post("/staff/clock/replay")
@require_scope(Scope.DEVICE)
@blueprint.arguments(ClockReplaySchema)
@blueprint.response(204)
def replay_clock_events(body: dict[str, Any]) -> None:
    """Apply queued events in order. One that cannot apply is kept for review, with the same response."""
    replay.replay_events(get_current_device(), **body)
