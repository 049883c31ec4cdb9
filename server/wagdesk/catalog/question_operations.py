"""Administration of the questions that a plan asks at check-in."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from wagdesk.catalog.models import MembershipPlan, MembershipQuestion, QuestionKind
from wagdesk.catalog.operations import get_catalog_record, list_plans
from wagdesk.core.errors import ConflictError, InvalidFieldsError, NotFoundError
from wagdesk.core.fields import MAX_LIST_LENGTH
from wagdesk.core.records import insert_record, update_record
from wagdesk.locations.models import Location
from wagdesk.locations.operations import lock_location

# One request has to hold all answers to a plan's questions, or their whole order.
MAX_QUESTIONS_PER_PLAN = MAX_LIST_LENGTH


def list_questions(location: Location) -> list[MembershipQuestion]:
    return [question for plan in list_plans(location) for question in plan.questions]


def create_question(location: Location, details: Mapping[str, Any]) -> MembershipQuestion:
    """Add a question, after the plan's others unless `details` has an `order`."""
    lock_location(location)
    plan = get_catalog_record(MembershipPlan, location, details["plan_id"])
    values = {"order": get_next_order(plan), **omit_nulls(details)}
    values["options"] = validate_options(details["kind"], details.get("options", []))
    return insert_record(MembershipQuestion(location_id=location.id, **values))


def update_question(location: Location, question_id: UUID, changes: Mapping[str, Any]) -> MembershipQuestion:
    lock_location(location)
    question = get_catalog_record(MembershipQuestion, location, question_id)
    values = omit_nulls(changes)
    if values.get("plan_id", question.plan_id) != question.plan_id:
        plan = get_catalog_record(MembershipPlan, location, values["plan_id"])
        values.setdefault("order", get_next_order(plan))
    kind = values.get("kind", question.kind)
    values["options"] = validate_options(kind, values.get("options", question.options))
    return update_record(question, values)


def archive_question(location: Location, question_id: UUID) -> None:
    get_catalog_record(MembershipQuestion, location, question_id).archived = True


def reorder_questions(
    location: Location, plan_id: UUID, question_ids: Sequence[UUID]
) -> list[MembershipQuestion]:
    """Give the plan's questions the order of `question_ids`, which must name each of them."""
    lock_location(location)
    plan = get_catalog_record(MembershipPlan, location, plan_id)
    questions_by_id = {question.id: question for question in plan.questions}
    if not set(question_ids).issubset(questions_by_id):
        raise NotFoundError
    if len(question_ids) != len(questions_by_id):
        raise ConflictError("questions_changed", "This plan's questions have changed. Please try again.")
    for order, question_id in enumerate(question_ids):
        questions_by_id[question_id].order = order
    return [questions_by_id[question_id] for question_id in question_ids]


def get_next_order(plan: MembershipPlan) -> int:
    """Return the `order` of one more question in `plan`, or refuse it if the plan is full."""
    if len(plan.questions) >= MAX_QUESTIONS_PER_PLAN:
        raise ConflictError("too_many_questions", f"A plan can ask up to {MAX_QUESTIONS_PER_PLAN} questions.")
    return plan.questions[-1].order + 1 if plan.questions else 0


def validate_options(kind: QuestionKind, options: list[str]) -> list[str]:
    """Return the options to store. Only a choice question has any."""
    if kind is not QuestionKind.CHOICE:
        return []
    if not options:
        raise InvalidFieldsError({"options": "Add the answers to choose from."})
    return options


def omit_nulls(values: Mapping[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if value is not None}
