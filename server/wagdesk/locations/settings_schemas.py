from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from wagdesk.core.fields import BoundedInteger, DecimalString, Digits, Text
from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.locations.models import OpeningHours
from wagdesk.locations.schemas import LocationSchema, validate_country, validate_currency, validate_timezone

validate_clock_time = validate.Regexp(
    r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$", error="Enter a time like 09:30."
)


def validate_unique_weekdays(opening_hours: list[OpeningHours]) -> None:
    if len({hours["weekday"] for hours in opening_hours}) != len(opening_hours):
        raise ValidationError("Each day can have only one opening and closing time.")


class OpeningHoursInputSchema(RequestSchema):
    weekday = BoundedInteger(1, 7, required=True)
    open_time = Text(required=True, validate=validate_clock_time)
    close_time = Text(required=True, validate=validate_clock_time)

    @validates_schema
    def validate_interval(self, hours: OpeningHours, **kwargs: Any) -> None:
        if hours["close_time"] <= hours["open_time"]:
            raise ValidationError("Closing time must be after opening time.", "closeTime")


class LocationChangesSchema(RequestSchema):
    name = Text()
    timezone = Text(validate=validate_timezone)
    country = Text(2, validate=validate_country)
    currency = Text(3, validate=validate_currency)
    tax_rate = DecimalString(Decimal(100))
    tips_enabled = fields.Boolean()
    opening_hours = fields.List(
        fields.Nested(OpeningHoursInputSchema), validate=[validate_unique_weekdays, validate.Length(max=7)]
    )
    waiver_text = Text(10_000, multiline=True)
    idle_timeout_sec = BoundedInteger(20, 3600)
    admin_pin = Digits(4, 6)


class LocationSettingsSchema(LocationSchema):
    currency_fixed = fields.Boolean()
    currency_fixed_reason = fields.String(allow_none=True)


class SetupChecklistSchema(ResponseSchema):
    has_opening_hours = fields.Boolean()
    has_rooms = fields.Boolean()
    has_staff = fields.Boolean()
    has_services = fields.Boolean()
    complete = fields.Boolean()
