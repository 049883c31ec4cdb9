from typing import Any

from marshmallow import fields, validate

from wagdesk.catalog.schemas import MembershipQuestionSchema
from wagdesk.core.fields import MAX_LIST_LENGTH, Text
from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.pets.models import PetField
from wagdesk.pets.schemas import PetSummarySchema
from wagdesk.scheduling.schemas import AppointmentSchema
from wagdesk.visits.check_in_options import CheckInOptionKind
from wagdesk.visits.models import VisitStatus

MAX_ANSWER_LENGTH = 1000


class AnswerValue(fields.Field[Any]):
    """A boolean or bounded text. Blank text loads as None."""

    TEXT_FIELD = Text(MAX_ANSWER_LENGTH, multiline=True, allow_none=True)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": ["boolean", "string"], "maxLength": MAX_ANSWER_LENGTH}, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        return value if isinstance(value, bool) else self.TEXT_FIELD.deserialize(value)


class AnswerInputSchema(RequestSchema):
    question_id = fields.UUID(required=True)
    value = AnswerValue(required=True)


class CheckInInputSchema(RequestSchema):
    answers = fields.List(
        fields.Nested(AnswerInputSchema),
        load_default=list,
        validate=validate.Length(max=MAX_LIST_LENGTH, error="Send {max} answers or fewer."),
    )


class MembershipCheckInInputSchema(CheckInInputSchema):
    membership_id = fields.UUID(required=True)


class AnswerSchema(ResponseSchema):
    question_id = fields.UUID()
    prompt = fields.String()
    value = AnswerValue()


class VisitSchema(ResponseSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    pet_id = fields.UUID()
    appointment_id = fields.UUID(allow_none=True)
    membership_id = fields.UUID(allow_none=True)
    status = fields.Enum(VisitStatus, by_value=True)
    answers = fields.List(fields.Nested(AnswerSchema))
    checked_in_at = fields.DateTime()
    ready_at = fields.DateTime(allow_none=True)
    checked_out_at = fields.DateTime(allow_none=True)
    service_name = fields.String(allow_none=True)
    plan_name = fields.String(allow_none=True)
    estimated_ready_at = fields.DateTime(allow_none=True)
    pick_up_by = fields.DateTime(allow_none=True)
    service_in_progress = fields.Boolean()
    pet = fields.Nested(PetSummarySchema)
    appointment = fields.Nested(AppointmentSchema, allow_none=True)


class CheckInOptionSchema(ResponseSchema):
    id = fields.UUID(metadata={"description": "The id of the appointment, membership or Visit, by `kind`."})
    kind = fields.Enum(CheckInOptionKind, by_value=True)
    pet = fields.Nested(PetSummarySchema)
    eligible = fields.Boolean()
    reason = fields.String(allow_none=True)
    missing_fields = fields.List(fields.Enum(PetField, by_value=True))
    appointment = fields.Nested(AppointmentSchema, allow_none=True)
    plan_name = fields.String(allow_none=True)
    questions = fields.List(fields.Nested(MembershipQuestionSchema))
    has_add_ons = fields.Boolean()
    estimated_ready_at = fields.DateTime(allow_none=True)
