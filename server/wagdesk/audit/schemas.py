from marshmallow import fields

from wagdesk.core.schemas import ResponseSchema


class AuditEntrySchema(ResponseSchema):
    id = fields.UUID()
    actor_name = fields.String()
    summary = fields.String()
    reason = fields.String(allow_none=True)
    created_at = fields.DateTime()
