from marshmallow import fields

from wagdesk.catalog.tags import Tag
from wagdesk.core.fields import Digits, Text, UniqueList
from wagdesk.core.schemas import NamedRecordSchema, RequestSchema


class StaffInputSchema(RequestSchema):
    location_id = fields.UUID()
    name = Text(required=True)
    pin = Digits(4, 6, required=True)
    skill_tags = UniqueList(Tag(), load_default=list)
    active = fields.Boolean(load_default=True)


class StaffChangesSchema(RequestSchema):
    location_id = fields.UUID()
    name = Text()
    pin = Digits(4, 6)
    skill_tags = UniqueList(Tag())
    active = fields.Boolean()


class StaffSchema(NamedRecordSchema):
    location_id = fields.UUID()
    badge_token = fields.String()
    skill_tags = fields.List(fields.String())
    active = fields.Boolean()
    clocked_in_since = fields.DateTime(allow_none=True)


class StaffBadgeSchema(NamedRecordSchema):
    badge_token = fields.String()
    image_uri = fields.String()
