import pytest

from tests.factories import MembershipPlanFactory, MembershipQuestionFactory
from tests.support import get_error, get_invalid_fields
from wagdesk.catalog.models import QuestionKind
from wagdesk.catalog.question_operations import MAX_QUESTIONS_PER_PLAN


@pytest.fixture
def plan(location):
    return MembershipPlanFactory(location=location)


@pytest.fixture
def create_question(admin_client, plan):
    body = {"planId": plan.id, "prompt": "Which meal?", "kind": "text"}
    return lambda **changes: admin_client.post("/admin/questions", json=body | changes)


@pytest.fixture
def reorder_questions(admin_client, plan):
    url = f"/admin/plans/{plan.id}/question-order"
    return lambda *questions: admin_client.put(
        url, json={"questionIds": [question.id for question in questions]}
    )


def test_choice_question_needs_options(create_question):
    assert get_invalid_fields(create_question(kind="choice")) == {"options"}


def test_question_cannot_become_a_choice_without_options(admin_client, plan):
    question = MembershipQuestionFactory(plan=plan)

    response = admin_client.patch(f"/admin/questions/{question.id}", json={"kind": "choice"})

    assert get_invalid_fields(response) == {"options"}


def test_question_that_stops_being_a_choice_loses_its_options(admin_client, plan):
    question = MembershipQuestionFactory(plan=plan, kind=QuestionKind.CHOICE, options=["Wet", "Dry"])

    assert admin_client.patch(f"/admin/questions/{question.id}", json={"kind": "text"}).json["options"] == []


def test_question_without_an_order_goes_last(create_question, plan):
    MembershipQuestionFactory(plan=plan, order=7)

    assert create_question().json["order"] == 8


def test_question_count_is_limited(create_question, plan):
    MembershipQuestionFactory.create_batch(MAX_QUESTIONS_PER_PLAN, plan=plan)

    assert get_error(create_question()) == (409, "too_many_questions")


def test_reordering_changes_the_order_of_the_plan(reorder_questions, plan):
    first, second, third = MembershipQuestionFactory.create_batch(3, plan=plan)

    reorder_questions(third, first, second)

    assert plan.questions == [third, first, second]


def test_reordering_needs_every_question(reorder_questions, plan):
    first, _ = MembershipQuestionFactory.create_batch(2, plan=plan)

    assert get_error(reorder_questions(first)) == (409, "questions_changed")


def test_reordering_refuses_a_question_of_another_plan(reorder_questions):
    assert get_error(reorder_questions(MembershipQuestionFactory())) == (404, "not_found")
