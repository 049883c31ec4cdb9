from typing import Any

from marshmallow import ValidationError, fields, validate

from wagdesk.core.fields import Timestamp
from wagdesk.core.schemas import NamedRecordSchema, RequestSchema, ResponseSchema
from wagdesk.staff.identification import StaffCredentialSchema
from wagdesk.staff.models import ClockAction, ClockMethod
from wagdesk.staff.replay import QueuedEvent

MAX_REPLAYED_EVENTS = 100


class TimeEntrySchema(ResponseSchema):
    id = fields.UUID()
    staff_id = fields.UUID()
    clock_in = fields.DateTime()
    clock_out = fields.DateTime(allow_none=True)
    method = fields.Enum(ClockMethod, by_value=True)
    duration_min = fields.Integer(allow_none=True)
    needs_review = fields.Boolean(attribute="pending_review")


class StaleEntrySchema(ResponseSchema):
    """A forgotten clock-out. The real end time lies from `clockIn` to `latestClockOut`."""

    id = fields.UUID()
    clock_in = fields.DateTime()
    latest_clock_out = fields.DateTime()


class ClockStatusSchema(NamedRecordSchema):
    clocked_in = fields.Boolean()
    clocked_in_since = fields.DateTime(allow_none=True)
    stale_entry = fields.Nested(StaleEntrySchema, allow_none=True)
    minutes_today = fields.Integer()
    minutes_this_week = fields.Integer()


class StaffSessionSchema(ResponseSchema):
    session_token = fields.String()
    staff = fields.Nested(ClockStatusSchema)


class ClockActionSchema(RequestSchema):
    event_id = fields.UUID(required=True)
    action = fields.Enum(ClockAction, by_value=True, required=True)


class ClockEventInputSchema(ClockActionSchema):
    stale_clock_out = Timestamp()


class QueuedClockEventSchema(ClockActionSchema, StaffCredentialSchema):
    occurred_at = Timestamp(required=True)


class QueuedEventList(fields.List[Any]):
    """Drops the invalid values of an event, because refusing the request would block the device's queue."""

    def __init__(self) -> None:
        length = validate.Length(max=MAX_REPLAYED_EVENTS, error="Send {max} events or fewer.")
        super().__init__(fields.Nested(QueuedClockEventSchema), required=True, validate=length)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        if not isinstance(value, list):
            raise self.make_error("invalid")
        self._validate(value)
        return [QueuedEvent(**self.load_valid_values(item)) for item in value]

    def load_valid_values(self, item: object) -> Any:
        try:
            return self.inner.deserialize(item)
        except ValidationError as error:
            return error.valid_data or {}


class ClockReplaySchema(RequestSchema):
    events = QueuedEventList()
