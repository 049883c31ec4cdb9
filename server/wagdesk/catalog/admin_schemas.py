from typing import Any

from marshmallow import fields, validate

from wagdesk.catalog.models import MAX_DURATION_MIN, QuestionKind
from wagdesk.catalog.schemas import AddOnSchema, ServiceSchema
from wagdesk.catalog.tags import Tag
from wagdesk.core.fields import BoundedInteger, DecimalString, Text, UniqueList
from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.pets.models import PetField

MAX_PERIOD_DAYS = 3660
MAX_ROOM_CAPACITY = 1000
MAX_PROMPT_LENGTH = 300

PET_FIELD_CHOICE = fields.String(
    validate=validate.OneOf([field.value for field in PetField], error="Choose a detail from the list.")
)


class OptionalList(UniqueList):
    """A list that loads null as an empty list."""

    def __init__(self, item_field: fields.Field[Any]) -> None:
        super().__init__(item_field, allow_none=True)

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        return super().deserialize([] if value is None else value, *args, **kwargs)


class ServiceChangesSchema(RequestSchema):
    name = Text()
    duration_min = BoundedInteger(1, MAX_DURATION_MIN)
    price = DecimalString()
    required_pet_fields = OptionalList(PET_FIELD_CHOICE)
    room_type = Tag()
    skill_tag = Tag(allow_none=True)


class ServiceInputSchema(ServiceChangesSchema):
    name = Text(required=True)
    duration_min = BoundedInteger(1, MAX_DURATION_MIN, required=True)
    price = DecimalString(required=True)
    room_type = Tag(required=True)


class AddOnChangesSchema(RequestSchema):
    service_id = fields.UUID()
    name = Text()
    price = DecimalString()
    duration_min = BoundedInteger(1, MAX_DURATION_MIN)
    skill_tag = Tag()
    room_type = Tag(allow_none=True)


class AddOnInputSchema(AddOnChangesSchema):
    service_id = fields.UUID(required=True)
    name = Text(required=True)
    price = DecimalString(required=True)
    duration_min = BoundedInteger(1, MAX_DURATION_MIN, required=True)
    skill_tag = Tag(required=True)


class PlanChangesSchema(RequestSchema):
    name = Text()
    price = DecimalString()
    period_days = BoundedInteger(1, MAX_PERIOD_DAYS)
    covered_service_ids = OptionalList(fields.UUID())
    required_pet_fields = OptionalList(PET_FIELD_CHOICE)


class PlanInputSchema(PlanChangesSchema):
    name = Text(required=True)
    price = DecimalString(required=True)
    period_days = BoundedInteger(1, MAX_PERIOD_DAYS, required=True)


class QuestionChangesSchema(RequestSchema):
    plan_id = fields.UUID()
    prompt = Text(MAX_PROMPT_LENGTH)
    kind = fields.Enum(QuestionKind, by_value=True)
    options = OptionalList(Text())
    required = fields.Boolean(allow_none=True)
    order = BoundedInteger(0, 10_000, allow_none=True)


class QuestionInputSchema(QuestionChangesSchema):
    plan_id = fields.UUID(required=True)
    prompt = Text(MAX_PROMPT_LENGTH, required=True)
    kind = fields.Enum(QuestionKind, by_value=True, required=True)


class QuestionOrderSchema(RequestSchema):
    question_ids = UniqueList(fields.UUID(), required=True)


class RoomChangesSchema(RequestSchema):
    location_id = fields.UUID()
    name = Text()
    room_type = Tag()
    capacity = BoundedInteger(1, MAX_ROOM_CAPACITY)


class RoomInputSchema(RoomChangesSchema):
    name = Text(required=True)
    room_type = Tag(required=True)
    capacity = BoundedInteger(1, MAX_ROOM_CAPACITY, required=True)


class RoomSchema(ResponseSchema):
    id = fields.UUID()
    location_id = fields.UUID()
    name = fields.String()
    room_type = fields.String()
    capacity = fields.Integer()


class ResourceWarningSchema(ResponseSchema):
    code = fields.String(validate=validate.OneOf(["no_staff", "no_room"]))
    message = fields.String()


class AdminAddOnSchema(AddOnSchema):
    warnings = fields.List(fields.Nested(ResourceWarningSchema))


class AdminServiceSchema(ServiceSchema):
    add_ons = fields.List(fields.Nested(AdminAddOnSchema))
    warnings = fields.List(fields.Nested(ResourceWarningSchema))


class CatalogTagsSchema(ResponseSchema):
    skill_tags = fields.List(fields.String())
    room_types = fields.List(fields.String())
