from marshmallow import ValidationError, fields, validate

from wagdesk.core.fields import DecimalString, Digits, Text
from wagdesk.core.local_time import get_now
from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.locations.regions import VALID_TIMEZONES, get_region_options


def validate_timezone(name: str) -> None:
    if name not in VALID_TIMEZONES:
        raise ValidationError("Choose a time zone from the list.")


def validate_currency(code: str) -> None:
    if all(currency.code != code for currency in get_region_options().currencies):
        raise ValidationError("Choose a currency from the list.")


def validate_country(code: str) -> None:
    if all(country.code != code for country in get_region_options().countries):
        raise ValidationError("Choose a country from the list.")


class LocationInputSchema(RequestSchema):
    name = Text(required=True)
    timezone = Text(required=True, validate=validate_timezone)
    currency = Text(3, required=True, validate=validate_currency)
    country = Text(2, required=True, validate=validate_country)
    admin_pin = Digits(4, 6, required=True)


class OpeningHoursSchema(ResponseSchema):
    weekday = fields.Integer()
    open_time = fields.String()
    close_time = fields.String()


class LocationSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    timezone = fields.String()
    currency = fields.String()
    country = fields.String()
    weight_unit = fields.String(validate=validate.OneOf(["lb", "kg"]))
    idle_timeout_sec = fields.Integer()
    opening_hours = fields.List(fields.Nested(OpeningHoursSchema))
    waiver_text = fields.String()
    tax_rate = DecimalString()
    tips_enabled = fields.Boolean()
    server_time = fields.DateTime(dump_default=get_now)


class CountrySchema(ResponseSchema):
    code = fields.String()
    name = fields.String()
    currency = fields.String()


class CurrencySchema(ResponseSchema):
    code = fields.String()
    name = fields.String()


class RegionOptionsSchema(ResponseSchema):
    countries = fields.List(fields.Nested(CountrySchema))
    currencies = fields.List(fields.Nested(CurrencySchema))
    timezones = fields.List(fields.String())


class HealthSchema(ResponseSchema):
    status = fields.String()
