from marshmallow import fields

from wagdesk.core.fields import DecimalString
from wagdesk.core.schemas import NamedRecordSchema, RequestSchema, ResponseSchema
from wagdesk.scheduling.schemas import AppointmentAddOnSchema, AppointmentSchema


class AddOnAssignmentInputSchema(RequestSchema):
    appointment_id = fields.UUID(required=True)
    add_on_id = fields.UUID(required=True)


class AddOnOfferSchema(NamedRecordSchema):
    price = DecimalString()
    duration_min = fields.Integer()
    available = fields.Boolean()
    during_service = fields.Boolean()


class AddOnOptionSchema(AddOnOfferSchema):
    assignment = fields.Nested(AppointmentAddOnSchema, allow_none=True)
    removable = fields.Boolean()


class AddOnMenuSchema(ResponseSchema):
    appointment = fields.Nested(AppointmentSchema)
    options = fields.List(fields.Nested(AddOnOptionSchema))
    total = DecimalString()
    estimated_ready_at = fields.DateTime()
