from wagdesk.auth.access import Scope, get_current_location, require_scope
from wagdesk.catalog import operations
from wagdesk.catalog.models import MembershipPlan, Service
from wagdesk.catalog.schemas import MembershipPlanSchema, ServiceSchema
from wagdesk.core.api import Blueprint

blueprint = Blueprint("catalog", __name__)


@blueprint.get("/services")
@require_scope(Scope.DEVICE)
@blueprint.response(200, ServiceSchema(many=True))
def list_services() -> list[Service]:
    return operations.list_services(get_current_location())


@blueprint.get("/plans")
@require_scope(Scope.DEVICE)
@blueprint.response(200, MembershipPlanSchema(many=True))
def list_plans() -> list[MembershipPlan]:
    return operations.list_plans(get_current_location())
