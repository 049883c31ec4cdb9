from marshmallow import fields

from wagdesk.core.fields import DecimalString
from wagdesk.core.schemas import NamedRecordSchema, ResponseSchema
from wagdesk.pets.schemas import PetSummarySchema
from wagdesk.scheduling.models import AppointmentSource, AppointmentStatus
from wagdesk.scheduling.slot_search import UnavailabilityReason


class AssignmentSchema(ResponseSchema):
    """Who does a service or add-on, where and when."""

    start = fields.DateTime()
    end = fields.DateTime()
    staff_id = fields.UUID(allow_none=True)
    room_id = fields.UUID(allow_none=True)
    staff = fields.Nested(NamedRecordSchema, allow_none=True)
    room = fields.Nested(NamedRecordSchema, allow_none=True)


class AppointmentAddOnSchema(AssignmentSchema):
    id = fields.UUID()
    appointment_id = fields.UUID()
    add_on_id = fields.UUID()
    name = fields.String()
    price = DecimalString()
    staff_id = fields.UUID()
    staff = fields.Nested(NamedRecordSchema)


class AppointmentSchema(AssignmentSchema):
    id = fields.UUID()
    pet_id = fields.UUID()
    service_id = fields.UUID()
    source = fields.Enum(AppointmentSource, by_value=True)
    status = fields.Enum(AppointmentStatus, by_value=True)
    pet = fields.Nested(PetSummarySchema)
    service = fields.Nested(NamedRecordSchema)
    add_ons = fields.List(fields.Nested(AppointmentAddOnSchema))
    estimated_ready_at = fields.DateTime()


class UnavailabilitySchema(ResponseSchema):
    reason = fields.Enum(UnavailabilityReason, by_value=True)
    message = fields.String()
