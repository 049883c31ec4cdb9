from decimal import Decimal
from uuid import uuid4

from marshmallow import ValidationError, fields

from wagdesk.core.fields import CalendarDate, DecimalString, Text
from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.pets.models import PetField, Sex, Species

MAX_WEIGHT_KG = Decimal(200)


def validate_weight(weight_kg: Decimal) -> None:
    if weight_kg == 0:
        raise ValidationError("Enter a weight above zero.")


class PetChangesSchema(RequestSchema):
    name = Text(60)
    species = fields.Enum(Species, by_value=True)
    breed = Text(allow_none=True)
    sex = fields.Enum(Sex, by_value=True, allow_none=True)
    birth_date = CalendarDate(allow_none=True)
    weight_kg = DecimalString(MAX_WEIGHT_KG, allow_none=True, validate=validate_weight)
    fixed = fields.Boolean(allow_none=True)
    rabies_expiry = CalendarDate(allow_none=True)
    vaccine_expiry = CalendarDate(allow_none=True)
    notes = Text(2000, multiline=True, allow_none=True)


class PetInputSchema(PetChangesSchema):
    name = Text(60, required=True)
    species = fields.Enum(Species, by_value=True, required=True)
    idempotency_key = fields.UUID(load_default=uuid4)


class PetSummarySchema(ResponseSchema):
    """What a card in another feature's list shows of a pet."""

    id = fields.UUID()
    name = fields.String()
    species = fields.Enum(Species, by_value=True)
    photo_id = fields.UUID(allow_none=True)


class PetSchema(PetSummarySchema):
    owner_id = fields.UUID()
    breed = fields.String(allow_none=True)
    sex = fields.Enum(Sex, by_value=True, allow_none=True)
    birth_date = fields.Date(allow_none=True)
    weight_kg = DecimalString(allow_none=True)
    fixed = fields.Boolean(allow_none=True)
    rabies_expiry = fields.Date(allow_none=True)
    vaccine_expiry = fields.Date(allow_none=True)
    vaccines_verified_at = fields.DateTime(allow_none=True)
    notes = fields.String(allow_none=True)
    archived = fields.Boolean()
    missing_fields = fields.List(fields.Enum(PetField, by_value=True))


class BreedSuggestionsSchema(ResponseSchema):
    dog = fields.List(fields.String())
    cat = fields.List(fields.String())
    other = fields.List(fields.String())
