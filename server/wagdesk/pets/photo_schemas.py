from flask_smorest.fields import Upload
from marshmallow import fields

from wagdesk.core.fields import CalendarDate
from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.pets.photo_models import PhotoKind


class PetPhotoQuerySchema(RequestSchema):
    kind = fields.Enum(PhotoKind, by_value=True, required=True)


class PetPhotoUploadSchema(RequestSchema):
    file = Upload(required=True)


class PetPhotoSchema(ResponseSchema):
    id = fields.UUID()
    pet_id = fields.UUID()
    kind = fields.Enum(PhotoKind, by_value=True)
    width = fields.Integer()
    height = fields.Integer()
    created_at = fields.DateTime()


class PetPhotoContentSchema(PetPhotoSchema):
    data_uri = fields.String()


class VaccineVerificationSchema(RequestSchema):
    """The dates that staff compared with the certificate."""

    rabies_expiry = CalendarDate(required=True, allow_none=True)
    vaccine_expiry = CalendarDate(required=True, allow_none=True)
