from marshmallow import fields

from wagdesk.core.fields import DecimalString
from wagdesk.core.schemas import ResponseSchema
from wagdesk.visits.quotes import LineItemKind


class LineItemSchema(ResponseSchema):
    kind = fields.Enum(LineItemKind, by_value=True)
    description = fields.String()
    amount = DecimalString()
    pet_id = fields.UUID()
    pet_name = fields.String()
    visit_id = fields.UUID(allow_none=True)


class QuoteSchema(ResponseSchema):
    line_items = fields.List(fields.Nested(LineItemSchema))
    subtotal = DecimalString()
    tax = DecimalString()
    total = DecimalString()
