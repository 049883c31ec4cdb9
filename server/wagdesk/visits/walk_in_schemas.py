from typing import Any

from marshmallow import fields

from wagdesk.catalog.schemas import MembershipQuestionSchema, ServiceSchema
from wagdesk.core.fields import DecimalString, Timestamp, UniqueList
from wagdesk.core.schemas import NamedRecordSchema, RequestSchema, ResponseSchema
from wagdesk.pets.models import PetField
from wagdesk.scheduling.schemas import AssignmentSchema, UnavailabilitySchema
from wagdesk.visits.add_on_schemas import AddOnOfferSchema
from wagdesk.visits.schemas import CheckInInputSchema


class QueryList(UniqueList):
    """A query parameter that may be repeated, comma-separated or empty."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        items = [item for parameter in value for item in parameter.split(",") if item]
        return super()._deserialize(items, *args, **kwargs)


class WalkInOptionsQuerySchema(RequestSchema):
    pet_id = fields.UUID()


class WalkInSlotQuerySchema(WalkInOptionsQuerySchema):
    service_id = fields.UUID(required=True)
    add_on_ids = QueryList(fields.UUID(), load_default=list)


class WalkInInputSchema(CheckInInputSchema):
    pet_id = fields.UUID(required=True)
    service_id = fields.UUID(required=True)
    add_on_ids = UniqueList(fields.UUID(), load_default=list)
    start = Timestamp(required=True)


class WalkInAddOnSchema(AssignmentSchema):
    add_on_id = fields.UUID()
    name = fields.String()
    price = DecimalString()
    during_service = fields.Boolean()


class WalkInSlotSchema(AssignmentSchema):
    add_ons = fields.List(fields.Nested(WalkInAddOnSchema))
    estimated_ready_at = fields.DateTime()
    total = DecimalString()


class WalkInOptionSchema(ResponseSchema):
    service = fields.Nested(ServiceSchema)
    slot = fields.Nested(WalkInSlotSchema, allow_none=True)
    unavailability = fields.Nested(UnavailabilitySchema, allow_none=True)
    add_ons = fields.List(fields.Nested(AddOnOfferSchema))
    already_checked_in = fields.Boolean()
    missing_fields = fields.List(fields.Enum(PetField, by_value=True))
    covering_plan = fields.Nested(NamedRecordSchema, allow_none=True)
    questions = fields.List(fields.Nested(MembershipQuestionSchema))


class NextOpeningSchema(ResponseSchema):
    start = fields.DateTime(allow_none=True)
    unavailability = fields.Nested(UnavailabilitySchema, allow_none=True)
