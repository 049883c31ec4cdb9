from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from wagdesk.core.fields import Digits, Email, Text
from wagdesk.core.qr_codes import MAX_SCANNED_LENGTH
from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.owners.models import OwnerField


def validate_waiver(accepted: bool) -> None:
    if not accepted:
        raise ValidationError("Please accept the waiver to continue.")


class OwnerLookupQuerySchema(RequestSchema):
    phone = Text(32)
    email = Email()

    @validates_schema
    def validate_one_contact(self, query: dict[str, Any], **kwargs: Any) -> None:
        if len(query) != 1:
            raise ValidationError("Enter a phone number or an e-mail address.", "phone")


class OwnerMatchSchema(ResponseSchema):
    id = fields.UUID()
    masked_name = fields.String()


class OwnerVerificationSchema(RequestSchema):
    last_four = Digits(4, 4, required=True)


class OwnerPassInputSchema(RequestSchema):
    owner_qr_token = Text(MAX_SCANNED_LENGTH, required=True)


class OwnerRegistrationSchema(RequestSchema):
    first_name = Text(60, required=True)
    last_name = Text(60, required=True)
    phone = Text(32, required=True)
    email = Email(required=True)
    emergency_contact = Text(200, required=True)
    waiver_accepted = fields.Boolean(required=True, validate=validate_waiver)


class OwnerMissingDetailsSchema(RequestSchema):
    email = Email()
    emergency_contact = Text(200)
    waiver_accepted = fields.Boolean(validate=validate_waiver)


class OwnerProfileSchema(ResponseSchema):
    id = fields.UUID()
    first_name = fields.String()
    masked_name = fields.String()
    masked_phone = fields.String()
    masked_email = fields.String(allow_none=True)
    missing_fields = fields.List(fields.Enum(OwnerField, by_value=True))


class OwnerSessionSchema(ResponseSchema):
    session_token = fields.String()
    owner = fields.Nested(OwnerProfileSchema)
