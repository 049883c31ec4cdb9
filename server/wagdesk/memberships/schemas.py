from marshmallow import fields

from wagdesk.core.fields import Text, UniqueList
from wagdesk.core.schemas import NamedRecordSchema, RequestSchema, ResponseSchema
from wagdesk.memberships.models import MembershipStatus
from wagdesk.pets.models import PetField
from wagdesk.pets.schemas import PetSummarySchema


class MembershipSchema(ResponseSchema):
    id = fields.UUID()
    plan_id = fields.UUID()
    pet_id = fields.UUID()
    starts_on = fields.Date()
    ends_on = fields.Date()
    status = fields.Enum(MembershipStatus, by_value=True, attribute="current_status")
    plan = fields.Nested(NamedRecordSchema)
    pet = fields.Nested(PetSummarySchema)


class MembershipPurchaseSchema(RequestSchema):
    plan_id = fields.UUID(required=True)
    pet_ids = UniqueList(fields.UUID(), min_length=1, required=True)


class MembershipCancellationSchema(RequestSchema):
    reason = Text(200, required=True)


class PurchaseOptionSchema(ResponseSchema):
    pet = fields.Nested(PetSummarySchema)
    eligible = fields.Boolean()
    valid_through = fields.Date(allow_none=True)
    missing_fields = fields.List(fields.Enum(PetField, by_value=True))
