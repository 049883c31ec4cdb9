"""Base classes of the request and response schemas."""

from typing import Any

from marshmallow import INCLUDE, Schema, fields, validate

from wagdesk.core.casing import to_camel_case
from wagdesk.core.fields import REQUIRED_MESSAGE

MAX_PAGE_SIZE = 200


class RequestSchema(Schema):
    """Loads camelCase keys as snake_case arguments and refuses unknown keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel_case(field_name)
        field_obj.error_messages.update(required=REQUIRED_MESSAGE, null=REQUIRED_MESSAGE)


class ResponseSchema(Schema):
    """Dumps camelCase keys. Every key is always present; one that can be null sets `allow_none`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel_case(field_name)
        field_obj.required = True


class PageQuerySchema(RequestSchema):
    page = fields.Integer(load_default=1, validate=validate.Range(1, 100_000))
    page_size = fields.Integer(load_default=50, validate=validate.Range(1, MAX_PAGE_SIZE))


class NamedRecordSchema(ResponseSchema):
    """A reference to a staff member, room, service or plan, with the name to show for it."""

    id = fields.UUID()
    name = fields.String()


class ApiErrorDetailsSchema(Schema):
    class Meta:
        unknown = INCLUDE

    messages_by_field = fields.Dict(keys=fields.String(), values=fields.String(), data_key="fields")
    attempts_left = fields.Integer(data_key="attemptsLeft")
    retry_after_sec = fields.Integer(data_key="retryAfterSec")
    missing_fields = fields.List(fields.String(), data_key="missingFields")
    reason = fields.String()
    next_start = fields.DateTime(data_key="nextStart", allow_none=True)
    total = fields.String()


class ApiErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    details = fields.Nested(ApiErrorDetailsSchema)
