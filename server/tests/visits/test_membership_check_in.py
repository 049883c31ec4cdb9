from datetime import date

import pytest

from tests.clients import create_owner_client
from tests.factories import MembershipFactory, MembershipQuestionFactory
from tests.support import count_rows, get_error, get_invalid_fields, parse_local_time
from wagdesk.catalog.models import QuestionKind
from wagdesk.memberships.models import MembershipStatus
from wagdesk.visits.models import Visit


@pytest.fixture
def membership(pet):
    return MembershipFactory(pet=pet, starts_on=date(2027, 1, 1))


@pytest.fixture
def question(membership):
    return MembershipQuestionFactory(plan=membership.plan)


@pytest.fixture
def check_in(owner_client, membership):
    def send_answers(*answers):
        answer_inputs = [{"questionId": question_id, "value": value} for question_id, value in answers]
        return owner_client.post("/visits", json={"membershipId": membership.id, "answers": answer_inputs})

    return send_answers


def test_unanswered_required_question_blocks_check_in(check_in, question):
    response = check_in()

    assert get_error(response) == (409, "answers_required")
    assert response.json["details"]["questionIds"] == [str(question.id)]
    assert count_rows(Visit) == 0


@pytest.mark.parametrize("value", [True, False])
def test_yes_and_no_both_answer_a_required_question(check_in, question, value):
    visit = check_in((question.id, value)).json

    assert visit["status"] == "open"
    assert visit["answers"] == [{"questionId": str(question.id), "prompt": question.prompt, "value": value}]


@pytest.mark.parametrize("attributes", [{"required": False}, {"archived": True}])
def test_optional_and_archived_questions_need_no_answer(check_in, membership, attributes):
    MembershipQuestionFactory(plan=membership.plan, **attributes)

    assert check_in().status_code == 201


def test_blank_text_does_not_answer_a_required_question(check_in, question):
    question.kind = QuestionKind.TEXT

    assert get_error(check_in((question.id, " \n"))) == (409, "answers_required")


@pytest.mark.parametrize(
    ("kind", "value"),
    [
        (QuestionKind.YES_NO, "yes"),
        (QuestionKind.YES_NO, 1),
        (QuestionKind.YES_NO, None),
        (QuestionKind.TEXT, True),
        (QuestionKind.TEXT, ["Kibble"]),
        (QuestionKind.TEXT, "Kib\x00ble"),
        pytest.param(QuestionKind.TEXT, "x" * 1001, id="text-too-long"),
        (QuestionKind.CHOICE, "Medium dogs"),
        (QuestionKind.CHOICE, True),
    ],
)
def test_answer_that_does_not_fit_its_question_is_refused(check_in, membership, kind, value):
    question = MembershipQuestionFactory(plan=membership.plan, kind=kind, options=["Small dogs", "Big dogs"])

    assert get_invalid_fields(check_in((question.id, value))) == {"answers.0.value"}


def test_answer_to_a_question_of_another_plan_is_refused(check_in, location):
    question = MembershipQuestionFactory(plan__location=location)

    assert get_invalid_fields(check_in((question.id, True))) == {"answers.0.questionId"}


def test_second_answer_to_one_question_is_refused(check_in, question):
    response = check_in((question.id, True), (question.id, False))

    assert get_invalid_fields(response) == {"answers.1.questionId"}


def test_answers_are_stored_in_question_order(check_in, membership):
    plan = membership.plan
    second = MembershipQuestionFactory(plan=plan, order=2, kind=QuestionKind.TEXT)
    first = MembershipQuestionFactory(plan=plan, order=1, kind=QuestionKind.CHOICE, options=["Big dogs"])

    visit = check_in((second.id, "Kibble at noon"), (first.id, "Big dogs")).json

    assert [answer["value"] for answer in visit["answers"]] == ["Big dogs", "Kibble at noon"]


def test_answer_keeps_the_prompt_as_it_was_worded(check_in, owner_client, owner, question):
    check_in((question.id, True))
    question.prompt = "Has your pet skipped a meal?"

    [visit] = owner_client.get(f"/owners/{owner.id}/visits").json

    assert visit["answers"][0]["prompt"] == "Has your pet eaten today?"


def test_details_that_the_plan_requires_block_check_in(check_in, membership):
    membership.plan.required_pet_fields = ["fixed"]

    assert get_error(check_in()) == (409, "missing_details")


def test_membership_is_valid_through_its_last_local_day(clock, location, device, owner, membership):
    location.timezone = "America/Los_Angeles"
    membership.ends_on = date(2027, 1, 31)
    clock.move_to(parse_local_time("17:30", "2027-01-31", location.timezone))

    response = create_owner_client(device, owner).post("/visits", json={"membershipId": membership.id})

    assert response.status_code == 201


def test_ended_membership_is_refused_before_the_expiry_job_runs(check_in, membership):
    membership.ends_on = date(2027, 1, 10)

    assert get_error(check_in()) == (409, "membership_inactive")


def test_cancelled_membership_is_refused(check_in, membership):
    membership.status = MembershipStatus.CANCELLED

    assert get_error(check_in()) == (409, "membership_inactive")


def test_membership_of_an_archived_plan_runs_to_its_end(check_in, membership):
    membership.plan.archived = True

    assert check_in().status_code == 201


def test_pet_can_check_in_again_after_checking_out(check_in, owner_client):
    owner_client.post(f"/visits/{check_in().json['id']}/checkout")

    assert check_in().status_code == 201
