from marshmallow import fields

from wagdesk.catalog.models import QuestionKind
from wagdesk.core.fields import DecimalString
from wagdesk.core.schemas import ResponseSchema
from wagdesk.pets.models import PetField

PET_FIELD_NAME = fields.String(metadata={"enum": [field.value for field in PetField]})


class AddOnSchema(ResponseSchema):
    id = fields.UUID()
    service_id = fields.UUID()
    name = fields.String()
    price = DecimalString()
    duration_min = fields.Integer()
    skill_tag = fields.String()
    room_type = fields.String(allow_none=True)


class ServiceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    duration_min = fields.Integer()
    price = DecimalString()
    required_pet_fields = fields.List(PET_FIELD_NAME)
    room_type = fields.String()
    skill_tag = fields.String(allow_none=True)
    add_ons = fields.List(fields.Nested(AddOnSchema))


class MembershipQuestionSchema(ResponseSchema):
    id = fields.UUID()
    plan_id = fields.UUID()
    prompt = fields.String()
    kind = fields.Enum(QuestionKind, by_value=True)
    options = fields.List(fields.String())
    required = fields.Boolean()
    order = fields.Integer()


class MembershipPlanSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    price = DecimalString()
    period_days = fields.Integer()
    covered_service_ids = fields.List(fields.UUID())
    required_pet_fields = fields.List(PET_FIELD_NAME)
    questions = fields.List(fields.Nested(MembershipQuestionSchema))
