from marshmallow import fields

from wagdesk.core.schemas import NamedRecordSchema, ResponseSchema
from wagdesk.memberships.models import MembershipStatus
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
