from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from wagdesk.core.fields import CalendarDate, Text, Timestamp
from wagdesk.core.schemas import NamedRecordSchema, RequestSchema, ResponseSchema
from wagdesk.scheduling.schemas import AppointmentSchema, AssignmentSchema, UnavailabilitySchema


class BookingSchema(AppointmentSchema):
    owner_id = fields.UUID(attribute="pet.owner_id")
    owner_name = fields.String(attribute="pet.owner.full_name")


class BookingDayQuerySchema(RequestSchema):
    day = CalendarDate(data_key="date")


class StaffColumnSchema(NamedRecordSchema):
    skill_tags = fields.List(fields.String())
    active = fields.Boolean()
    clocked_in = fields.Boolean()


class DayLayoutSchema(ResponseSchema):
    date = fields.Date()
    opens_at = fields.DateTime(allow_none=True)
    closes_at = fields.DateTime(allow_none=True)
    staff = fields.List(fields.Nested(StaffColumnSchema))


class FreeTimesQuerySchema(RequestSchema):
    service_id = fields.UUID(required=True)
    day = CalendarDate(data_key="date", required=True)
    staff_id = fields.UUID()
    pet_id = fields.UUID()
    appointment_id = fields.UUID()


class FreeTimesSchema(ResponseSchema):
    slots = fields.List(fields.Nested(AssignmentSchema))
    unavailability = fields.Nested(UnavailabilitySchema, allow_none=True)


class BookingMoveSchema(RequestSchema):
    start = Timestamp(required=True)
    staff_id = fields.UUID(allow_none=True)


class BookingInputSchema(BookingMoveSchema):
    pet_id = fields.UUID(required=True)
    service_id = fields.UUID(required=True)


class BookingCancellationSchema(RequestSchema):
    reason = Text(200, allow_none=True)


class ReassignmentSchema(RequestSchema):
    staff_id = fields.UUID()
    room_id = fields.UUID()

    @validates_schema
    def validate_not_empty(self, body: dict[str, Any], **kwargs: Any) -> None:
        if not body:
            raise ValidationError("Choose a staff member or a room.", "staffId")


class ResourceOptionSchema(NamedRecordSchema):
    available = fields.Boolean()


class StaffOptionSchema(ResourceOptionSchema):
    clocked_in = fields.Boolean()


class ReassignmentOptionsSchema(ResponseSchema):
    staff = fields.List(fields.Nested(StaffOptionSchema))
    rooms = fields.List(fields.Nested(ResourceOptionSchema))
