from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_actor, get_current_location, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.scheduling import booking_schemas as schemas
from wagdesk.scheduling import booking_search, bookings, day_view, reassignment
from wagdesk.scheduling.models import Appointment

blueprint = Blueprint("scheduling", __name__)


@blueprint.get("/admin/appointments")
@require_scope(Scope.DESK)
@blueprint.arguments(schemas.BookingDayQuerySchema, location="query")
@blueprint.response(200, schemas.BookingSchema(many=True))
def list_day_appointments(query: dict[str, Any]) -> list[Appointment]:
    return day_view.list_day_appointments(get_current_location(), **query)


@blueprint.get("/admin/appointments/day-layout")
@require_scope(Scope.DESK)
@blueprint.arguments(schemas.BookingDayQuerySchema, location="query")
@blueprint.response(200, schemas.DayLayoutSchema)
def get_day_layout(query: dict[str, Any]) -> day_view.DayLayout:
    return day_view.get_day_layout(get_current_location(), **query)


@blueprint.get("/admin/appointments/free-times")
@require_scope(Scope.DESK)
@blueprint.arguments(schemas.FreeTimesQuerySchema, location="query")
@blueprint.response(200, schemas.FreeTimesSchema)
def list_free_times(query: dict[str, Any]) -> booking_search.FreeTimes:
    return booking_search.list_free_times(get_current_location(), **query)


@blueprint.post("/admin/appointments")
@require_scope(Scope.DESK)
@blueprint.arguments(schemas.BookingInputSchema)
@blueprint.response(201, schemas.BookingSchema)
def book_appointment(body: dict[str, Any]) -> Appointment:
    return bookings.book_appointment(get_current_location(), get_current_actor(), **body)


@blueprint.post("/admin/appointments/<uuid:appointment_id>/move")
@require_scope(Scope.DESK)
@blueprint.arguments(schemas.BookingMoveSchema)
@blueprint.response(200, schemas.BookingSchema)
def move_appointment(body: dict[str, Any], appointment_id: UUID) -> Appointment:
    return bookings.move_appointment(get_current_location(), get_current_actor(), appointment_id, **body)


@blueprint.post("/admin/appointments/<uuid:appointment_id>/cancel")
@require_scope(Scope.DESK)
@blueprint.arguments(schemas.BookingCancellationSchema, required=False)
@blueprint.response(200, schemas.BookingSchema)
def cancel_appointment(body: dict[str, Any], appointment_id: UUID) -> Appointment:
    return bookings.cancel_appointment(get_current_location(), get_current_actor(), appointment_id, **body)


@blueprint.get("/admin/appointments/<uuid:appointment_id>/reassignment-options")
@require_scope(Scope.DESK)
@blueprint.response(200, schemas.ReassignmentOptionsSchema)
def list_reassignment_options(appointment_id: UUID) -> reassignment.ReassignmentOptions:
    return reassignment.list_reassignment_options(get_current_location(), appointment_id)


@blueprint.post("/admin/appointments/<uuid:appointment_id>/reassign")
@require_scope(Scope.DESK)
@blueprint.arguments(schemas.ReassignmentSchema)
@blueprint.response(200, schemas.BookingSchema)
def reassign_appointment(body: dict[str, Any], appointment_id: UUID) -> Appointment:
    return reassignment.reassign_appointment(
        get_current_location(), get_current_actor(), appointment_id, **body
    )
