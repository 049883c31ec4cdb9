from marshmallow import fields

from wagdesk.auth.models import DeviceRole
from wagdesk.core.fields import Digits, Email, Text
from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.locations.schemas import LocationSchema


class CredentialsSchema(RequestSchema):
    email = Email(required=True)
    password = Text(200, required=True)


class SetupTokenSchema(ResponseSchema):
    token = fields.String()


class DeviceInputSchema(RequestSchema):
    location_id = fields.UUID(required=True)
    name = Text(required=True)
    role = fields.Enum(DeviceRole, by_value=True, load_default=DeviceRole.KIOSK)


class DeviceBindingSchema(ResponseSchema):
    id = fields.UUID()
    token = fields.String()
    role = fields.Enum(DeviceRole, by_value=True)
    location = fields.Nested(LocationSchema)


class AdminPinSchema(RequestSchema):
    pin = Digits(4, 6, required=True)


class AdminSessionSchema(ResponseSchema):
    session_token = fields.String()
