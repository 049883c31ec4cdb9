from marshmallow import fields

from wagdesk.core.fields import DecimalString
from wagdesk.core.schemas import ResponseSchema
from wagdesk.front_desk.alert_schemas import StaffAlertSchema
from wagdesk.front_desk.assigned_pets import AssignedPetStatus
from wagdesk.pets.models import Species


class PetCardSchema(ResponseSchema):
    pet_name = fields.String()
    species = fields.Enum(Species, by_value=True)
    photo_id = fields.UUID(allow_none=True)
    description = fields.String()


class ExpectedCardSchema(PetCardSchema):
    appointment_id = fields.UUID()
    start = fields.DateTime()
    staff_name = fields.String(allow_none=True)
    room_name = fields.String(allow_none=True)
    late_min = fields.Integer()
    has_missing_details = fields.Boolean()


class HereCardSchema(PetCardSchema):
    visit_id = fields.UUID()
    is_walk_in = fields.Boolean()
    staff_name = fields.String(allow_none=True)
    room_name = fields.String(allow_none=True)
    checked_in_at = fields.DateTime()
    booked_until = fields.DateTime(allow_none=True)
    has_answers = fields.Boolean()


class ReadyCardSchema(PetCardSchema):
    visit_id = fields.UUID()
    ready_at = fields.DateTime()
    owner_emailed = fields.Boolean()
    amount_due = DecimalString()


class DashboardSchema(ResponseSchema):
    date = fields.Date()
    pets_here_count = fields.Integer()
    staff_in_count = fields.Integer()
    taken_today = DecimalString()
    needs_review_count = fields.Integer()
    alerts = fields.Nested(StaffAlertSchema, many=True)
    expected = fields.Nested(ExpectedCardSchema, many=True)
    here = fields.Nested(HereCardSchema, many=True)
    ready = fields.Nested(ReadyCardSchema, many=True)


class AssignedPetSchema(PetCardSchema):
    appointment_id = fields.UUID()
    visit_id = fields.UUID(allow_none=True)
    start = fields.DateTime()
    status = fields.Enum(AssignedPetStatus, by_value=True)
