from marshmallow import fields

from wagdesk.audit.schemas import AuditEntrySchema
from wagdesk.core.fields import DecimalString, Text
from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.pets.models import PetField
from wagdesk.pets.photo_schemas import PetPhotoSchema
from wagdesk.pets.schemas import PetSchema
from wagdesk.scheduling.schemas import AppointmentSchema
from wagdesk.visits.quote_schemas import QuoteSchema
from wagdesk.visits.schemas import VisitSchema


class PriceAdjustmentSchema(RequestSchema):
    price = DecimalString(required=True, allow_none=True)
    reason = Text(200, required=True)


class BoardOwnerSchema(ResponseSchema):
    id = fields.UUID()
    full_name = fields.String()
    phone = fields.String()
    email = fields.String(allow_none=True)
    emergency_contact = fields.String(allow_none=True)


class BoardVisitSchema(VisitSchema):
    service_price = DecimalString(allow_none=True)
    adjusted_price = DecimalString(allow_none=True)
    owner_emailed = fields.Boolean()
    quote = fields.Nested(QuoteSchema, allow_none=True)


class BoardCardDetailsSchema(ResponseSchema):
    pet = fields.Nested(PetSchema)
    photos = fields.List(fields.Nested(PetPhotoSchema))
    owner = fields.Nested(BoardOwnerSchema)
    appointment = fields.Nested(AppointmentSchema, allow_none=True)
    missing_fields = fields.List(fields.Enum(PetField, by_value=True))
    visit = fields.Nested(BoardVisitSchema, allow_none=True)
    changes = fields.List(fields.Nested(AuditEntrySchema))
