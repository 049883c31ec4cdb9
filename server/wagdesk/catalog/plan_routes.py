from typing import Any
from uuid import UUID

from wagdesk.auth.access import Scope, get_current_location, require_scope
from wagdesk.catalog import operations, plan_operations, question_operations
from wagdesk.catalog.admin_schemas import (
    PlanChangesSchema,
    PlanInputSchema,
    QuestionChangesSchema,
    QuestionInputSchema,
    QuestionOrderSchema,
)
from wagdesk.catalog.models import MembershipPlan, MembershipQuestion
from wagdesk.catalog.schemas import MembershipPlanSchema, MembershipQuestionSchema
from wagdesk.core.api import Blueprint

blueprint = Blueprint("catalog_plans", __name__)


@blueprint.get("/admin/plans")
@require_scope(Scope.ADMIN)
@blueprint.response(200, MembershipPlanSchema(many=True))
def list_admin_plans() -> list[MembershipPlan]:
    return operations.list_plans(get_current_location())


@blueprint.post("/admin/plans")
@require_scope(Scope.ADMIN)
@blueprint.arguments(PlanInputSchema)
@blueprint.response(201, MembershipPlanSchema)
def create_plan(body: dict[str, Any]) -> MembershipPlan:
    return plan_operations.create_plan(get_current_location(), body)


@blueprint.patch("/admin/plans/<uuid:plan_id>")
@require_scope(Scope.ADMIN)
@blueprint.arguments(PlanChangesSchema)
@blueprint.response(200, MembershipPlanSchema)
def update_plan(body: dict[str, Any], plan_id: UUID) -> MembershipPlan:
    return plan_operations.update_plan(get_current_location(), plan_id, body)


@blueprint.delete("/admin/plans/<uuid:plan_id>")
@require_scope(Scope.ADMIN)
@blueprint.response(204)
def archive_plan(plan_id: UUID) -> None:
    plan_operations.archive_plan(get_current_location(), plan_id)


@blueprint.get("/admin/questions")
@require_scope(Scope.ADMIN)
@blueprint.response(200, MembershipQuestionSchema(many=True))
def list_admin_questions() -> list[MembershipQuestion]:
    return question_operations.list_questions(get_current_location())


@blueprint.post("/admin/questions")
@require_scope(Scope.ADMIN)
@blueprint.arguments(QuestionInputSchema)
@blueprint.response(201, MembershipQuestionSchema)
def create_question(body: dict[str, Any]) -> MembershipQuestion:
    return question_operations.create_question(get_current_location(), body)


@blueprint.patch("/admin/questions/<uuid:question_id>")
@require_scope(Scope.ADMIN)
@blueprint.arguments(QuestionChangesSchema)
@blueprint.response(200, MembershipQuestionSchema)
def update_question(body: dict[str, Any], question_id: UUID) -> MembershipQuestion:
    return question_operations.update_question(get_current_location(), question_id, body)


@blueprint.delete("/admin/questions/<uuid:question_id>")
@require_scope(Scope.ADMIN)
@blueprint.response(204)
def archive_question(question_id: UUID) -> None:
    question_operations.archive_question(get_current_location(), question_id)


@blueprint.put("/admin/plans/<uuid:plan_id>/question-order")
@require_scope(Scope.ADMIN)
@blueprint.arguments(QuestionOrderSchema)
@blueprint.response(200, MembershipQuestionSchema(many=True))
def reorder_questions(body: dict[str, Any], plan_id: UUID) -> list[MembershipQuestion]:
    return question_operations.reorder_questions(get_current_location(), plan_id, **body)
