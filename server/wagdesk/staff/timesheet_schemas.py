from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from wagdesk.core.fields import CalendarDate, DecimalString, Text, Timestamp
from wagdesk.core.schemas import NamedRecordSchema, RequestSchema, ResponseSchema
from wagdesk.staff.clock_schemas import TimeEntrySchema
from wagdesk.staff.models import ClockAction, ClockMethod, RejectionReason


class TimesheetQuerySchema(RequestSchema):
    start_date = CalendarDate()
    end_date = CalendarDate()


class TimeEntryChangesSchema(RequestSchema):
    clock_in = Timestamp()
    clock_out = Timestamp()
    reason = Text(200, required=True)

    @validates_schema
    def validate_time_given(self, body: dict[str, Any], **kwargs: Any) -> None:
        if "clock_in" not in body and "clock_out" not in body:
            raise ValidationError("Enter a start or an end time.", "clockIn")


class RejectedEventResolutionSchema(TimeEntryChangesSchema):
    staff_id = fields.UUID(required=True)


class TimeEntryInputSchema(TimeEntryChangesSchema):
    staff_id = fields.UUID(required=True)
    clock_in = Timestamp(required=True)


class TimeEntryCorrectionSchema(ResponseSchema):
    id = fields.UUID()
    previous_clock_in = fields.DateTime(allow_none=True)
    previous_clock_out = fields.DateTime(allow_none=True)
    reason = fields.String()
    created_at = fields.DateTime()


class TimesheetEntrySchema(TimeEntrySchema):
    staff = fields.Nested(NamedRecordSchema)
    stale = fields.Boolean()
    corrections = fields.List(fields.Nested(TimeEntryCorrectionSchema))


class RejectedClockEventSchema(ResponseSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    staff = fields.Nested(NamedRecordSchema, allow_none=True)
    device = fields.Nested(NamedRecordSchema)
    action = fields.Enum(ClockAction, by_value=True, allow_none=True)
    method = fields.Enum(ClockMethod, by_value=True, allow_none=True)
    occurred_at = fields.DateTime(allow_none=True)
    received_at = fields.DateTime(attribute="created_at")
    reason = fields.Enum(RejectionReason, by_value=True, attribute="rejection_reason")


class TimesheetTotalSchema(ResponseSchema):
    staff = fields.Nested(NamedRecordSchema)
    duration_min = fields.Integer()
    tips = DecimalString()
    has_open_entry = fields.Boolean()
    needs_review = fields.Boolean()


class TimesheetSchema(ResponseSchema):
    start_date = fields.Date()
    end_date = fields.Date()
    entries = fields.List(fields.Nested(TimesheetEntrySchema))
    totals = fields.List(fields.Nested(TimesheetTotalSchema))
    total_duration_min = fields.Integer()
    total_tips = DecimalString()
    review_entries = fields.List(fields.Nested(TimesheetEntrySchema))
    rejected_events = fields.List(fields.Nested(RejectedClockEventSchema))
