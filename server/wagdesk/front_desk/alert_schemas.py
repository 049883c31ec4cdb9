from marshmallow import fields

from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.front_desk.models import AlertTopic


class StaffAlertInputSchema(RequestSchema):
    topic = fields.Enum(AlertTopic, by_value=True, required=True)


class StaffAlertSchema(ResponseSchema):
    id = fields.UUID()
    device_name = fields.String()
    topic = fields.Enum(AlertTopic, by_value=True)
    created_at = fields.DateTime()
