"""Validation of an owner's answers against a plan's questions."""

from collections.abc import Sequence
from typing import TypedDict
from uuid import UUID

from wagdesk.catalog.models import MembershipQuestion, QuestionKind
from wagdesk.core.errors import ConflictError, InvalidFieldsError
from wagdesk.core.records import get_record
from wagdesk.visits.models import StoredAnswer


class AnswerInput(TypedDict):
    """A `value` of None leaves the question unanswered."""

    question_id: UUID
    value: bool | str | None


def build_stored_answers(
    location_id: UUID, questions: Sequence[MembershipQuestion], answers: Sequence[AnswerInput]
) -> list[StoredAnswer]:
    """Return `answers` with their prompts in the order of `questions`, refusing invalid or missing ones."""
    validate_answers(location_id, questions, answers)
    values = {answer["question_id"]: answer["value"] for answer in answers if answer["value"] is not None}
    unanswered_ids = [
        question.id for question in questions if question.required and question.id not in values
    ]
    if unanswered_ids:
        raise ConflictError(
            "answers_required", "Please answer the required questions first.", question_ids=unanswered_ids
        )
    return [
        StoredAnswer(question_id=str(question.id), prompt=question.prompt, value=values[question.id])
        for question in questions
        if question.id in values
    ]


def validate_answers(
    location_id: UUID, questions: Sequence[MembershipQuestion], answers: Sequence[AnswerInput]
) -> None:
    remaining_questions = {question.id: question for question in questions}
    messages_by_field = {}
    for index, answer in enumerate(answers):
        question = remaining_questions.pop(answer["question_id"], None)
        if question is None:
            # An id that the location does not have is not found; any other was not asked or is repeated.
            get_record(MembershipQuestion, location_id, answer["question_id"])
            messages_by_field[f"answers.{index}.questionId"] = "Answer each of today's questions once."
        elif answer["value"] is not None and (message := find_value_error(question, answer["value"])):
            messages_by_field[f"answers.{index}.value"] = message
    if messages_by_field:
        raise InvalidFieldsError(messages_by_field)


def find_value_error(question: MembershipQuestion, value: bool | str) -> str | None:
    if question.kind is QuestionKind.YES_NO and not isinstance(value, bool):
        return "Choose Yes or No."
    if question.kind is QuestionKind.TEXT and not isinstance(value, str):
        return "Type your answer."
    if question.kind is QuestionKind.CHOICE and value not in question.options:
        return "Choose one of the options."
    return None
