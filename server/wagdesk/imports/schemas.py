from typing import Any

from flask_smorest.fields import Upload
from marshmallow import fields

from wagdesk.core.fields import DecimalString
from wagdesk.core.schemas import RequestSchema, ResponseSchema
from wagdesk.imports.models import ImportErrorCode, ImportStatus
from wagdesk.imports.notices import NoticeKind
from wagdesk.imports.options import DateOrder, WeightUnit
from wagdesk.pets.models import Species


class ImportUploadSchema(RequestSchema):
    file = Upload(required=True)


class ImportOptionsSchema(RequestSchema):
    date_order = fields.Enum(DateOrder, by_value=True, allow_none=True)
    weight_unit = fields.Enum(WeightUnit, by_value=True, allow_none=True)


class ImportColumnSchema(ResponseSchema):
    header = fields.String()
    used_as = fields.String()


class ImportSamplePetSchema(ResponseSchema):
    name = fields.String()
    species = fields.Enum(Species, by_value=True)
    breed = fields.String(allow_none=True)
    birth_date = fields.Date(allow_none=True)
    weight_kg = DecimalString(allow_none=True)
    rabies_expiry = fields.Date(allow_none=True)


class ImportSampleOwnerSchema(ResponseSchema):
    full_name = fields.String(attribute="owner.full_name")
    phone = fields.String(attribute="owner.phone")
    email = fields.String(attribute="owner.email", allow_none=True)
    is_new = fields.Boolean()
    new_pets = fields.List(fields.Nested(ImportSamplePetSchema))


class ImportSkippedRowSchema(ResponseSchema):
    line_number = fields.Integer()
    reason = fields.String()


class ImportNoticeExampleSchema(ResponseSchema):
    line_number = fields.Integer()
    detail = fields.String()


class ImportNoticeSchema(ResponseSchema):
    kind = fields.Enum(NoticeKind, by_value=True)
    message = fields.String()
    count = fields.Integer()
    examples = fields.List(fields.Nested(ImportNoticeExampleSchema))


class ImportReportSchema(ResponseSchema):
    used_columns = fields.List(fields.Nested(ImportColumnSchema))
    unused_columns = fields.List(fields.String())
    new_owner_count = fields.Integer()
    existing_owner_count = fields.Integer()
    new_pet_count = fields.Integer()
    existing_pet_count = fields.Integer()
    sample_owners = fields.List(fields.Nested(ImportSampleOwnerSchema))
    skipped_row_count = fields.Integer()
    skipped_rows = fields.List(fields.Nested(ImportSkippedRowSchema))
    notices = fields.List(fields.Nested(ImportNoticeSchema))


class OwnerImportSchema(ResponseSchema):
    id = fields.UUID()
    file_name = fields.String()
    row_count = fields.Integer()
    date_order = fields.Enum(DateOrder, by_value=True, allow_none=True)
    weight_unit = fields.Enum(WeightUnit, by_value=True, allow_none=True)
    status = fields.Enum(ImportStatus, by_value=True)
    progress_percent = fields.Integer()
    report = fields.Nested(ImportReportSchema, allow_none=True)
    error_code = fields.Enum(ImportErrorCode, by_value=True, allow_none=True)
    error_message = fields.String(allow_none=True)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        value = super().get_attribute(obj, attr, default)
        # The report is stored as JSON, and the nested schema dumps typed values.
        return ImportReportSchema().load(value) if attr == "report" and value else value
