from marshmallow import fields

from wagdesk.auth.models import DeviceRole
from wagdesk.core.schemas import ResponseSchema


class DeviceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    role = fields.Enum(DeviceRole, by_value=True)
    created_at = fields.DateTime()
    is_current = fields.Boolean()
