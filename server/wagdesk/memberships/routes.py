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
from wagdesk.memberships import operations, purchases
from wagdesk.memberships.models import Membership
from wagdesk.memberships.schemas import MembershipCancellationSchema, MembershipSchema, PurchaseOptionSchema

blueprint = Blueprint("memberships", __name__)


@blueprint.get("/owners/<uuid:owner_id>/memberships")
@require_scope(Scope.OWNER)
@blueprint.response(200, MembershipSchema(many=True))
def list_owner_memberships(owner_id: UUID) -> list[Membership]:
    return operations.list_owner_memberships(get_current_owner(owner_id))


@blueprint.get("/owners/<uuid:owner_id>/plans/<uuid:plan_id>/purchase-options")
@require_scope(Scope.OWNER)
@blueprint.response(200, PurchaseOptionSchema(many=True))
def list_purchase_options(owner_id: UUID, plan_id: UUID) -> list[purchases.PurchaseOption]:
    """List the owner's pets, each with whether it can get the plan and the details that it lacks for it."""
    return purchases.list_purchase_options(get_current_owner(owner_id), plan_id)


@blueprint.post("/admin/memberships/<uuid:membership_id>/cancel")
@require_scope(Scope.ADMIN)
@blueprint.arguments(MembershipCancellationSchema)
@blueprint.response(200, MembershipSchema)
def cancel_membership(body: dict[str, Any], membership_id: UUID) -> Membership:
    return operations.cancel_membership(get_current_location(), get_current_actor(), membership_id, **body)
