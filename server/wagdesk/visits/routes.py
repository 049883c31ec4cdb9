from typing import Any
from uuid import UUID

from wagdesk.auth.access import (
    Scope,
    get_current_actor,
    get_current_location,
    get_current_owner,
    require_scope,
)
from wagdesk.core.api import Blueprint
from wagdesk.memberships.models import Membership
from wagdesk.memberships.schemas import MembershipPurchaseSchema, MembershipSchema
from wagdesk.scheduling.models import Appointment
from wagdesk.scheduling.schemas import AppointmentSchema
from wagdesk.visits import check_in, check_in_options, check_out, purchases, queries
from wagdesk.visits.models import Visit
from wagdesk.visits.schemas import (
    CheckInInputSchema,
    CheckInOptionSchema,
    MembershipCheckInInputSchema,
    VisitSchema,
)

blueprint = Blueprint("visits", __name__)


@blueprint.get("/owners/<uuid:owner_id>/checkin-options")
@require_scope(Scope.OWNER)
@blueprint.response(200, CheckInOptionSchema(many=True))
def list_check_in_options(owner_id: UUID) -> list[check_in_options.CheckInOption]:
    """List today's appointments, member pets and pets already here, the eligible rows first."""
    return check_in_options.list_check_in_options(get_current_owner(owner_id))


@blueprint.get("/owners/<uuid:owner_id>/appointments")
@require_scope(Scope.OWNER)
@blueprint.response(200, AppointmentSchema(many=True))
def list_owner_appointments(owner_id: UUID) -> list[Appointment]:
    """List today's appointments, except cancelled ones."""
    return queries.list_owner_appointments(get_current_owner(owner_id))


@blueprint.get("/owners/<uuid:owner_id>/visits")
@require_scope(Scope.OWNER)
@blueprint.response(200, VisitSchema(many=True))
def list_owner_visits(owner_id: UUID) -> list[Visit]:
    """List the open Visits."""
    return queries.list_owner_visits(get_current_owner(owner_id))


@blueprint.post("/appointments/<uuid:appointment_id>/checkin")
@require_scope(Scope.OWNER)
@blueprint.arguments(CheckInInputSchema, required=False)
@blueprint.response(201, VisitSchema)
def check_in_appointment(body: dict[str, Any], appointment_id: UUID) -> Visit:
    return check_in.check_in_appointment(get_current_owner(), appointment_id, **body)


@blueprint.post("/visits")
@require_scope(Scope.OWNER)
@blueprint.arguments(MembershipCheckInInputSchema)
@blueprint.response(201, VisitSchema)
def check_in_membership(body: dict[str, Any]) -> Visit:
    return check_in.check_in_membership(get_current_owner(), **body)


@blueprint.post("/visits/<uuid:visit_id>/checkout")
@require_scope(Scope.OWNER)
@blueprint.response(200, VisitSchema)
def check_out_visit(visit_id: UUID) -> Visit:
    """Close a Visit on which nothing is due."""
    return check_out.check_out_visit(get_current_owner(), visit_id)


@blueprint.post("/memberships")
@require_scope(Scope.OWNER)
@blueprint.arguments(MembershipPurchaseSchema)
@blueprint.response(201, MembershipSchema(many=True))
def create_free_memberships(body: dict[str, Any]) -> list[Membership]:
    """Give pets a plan on which nothing is due."""
    return purchases.create_free_memberships(get_current_owner(), **body)


@blueprint.post("/admin/appointments/<uuid:appointment_id>/checkin")
@require_scope(Scope.DESK)
@blueprint.response(201, VisitSchema)
def check_in_at_desk(appointment_id: UUID) -> Visit:
    """Check one of today's appointments in, whatever its window, missing details and questions."""
    return check_in.check_in_at_desk(get_current_location(), get_current_actor(), appointment_id)


@blueprint.post("/admin/visits/<uuid:visit_id>/checkout")
@require_scope(Scope.DESK)
@blueprint.response(200, VisitSchema)
def check_out_at_desk(visit_id: UUID) -> Visit:
    """Close any owner's Visit on which nothing is due."""
    return check_out.check_out_at_desk(get_current_location(), get_current_actor(), visit_id)
