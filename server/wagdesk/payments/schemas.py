"""What an owner sees of quotes, cards and payments."""

from marshmallow import fields

from wagdesk.core.fields import DecimalString
from wagdesk.core.schemas import ResponseSchema
from wagdesk.payments.card_entries import CardEntryStatus
from wagdesk.payments.models import PaymentMethod, PaymentPurpose, PaymentStatus
from wagdesk.visits.quote_schemas import QuoteSchema


class TipOptionSchema(ResponseSchema):
    percent = fields.Integer()
    tip = DecimalString()
    total_with_tip = DecimalString()


class PaymentQuoteSchema(QuoteSchema):
    tip = DecimalString()
    total_with_tip = DecimalString()
    cards_offered = fields.Boolean()
    tips_offered = fields.Boolean()
    tip_recipient_names = fields.List(fields.String())
    tip_options = fields.List(fields.Nested(TipOptionSchema))


class CardSummarySchema(ResponseSchema):
    brand = fields.String()
    last_four = fields.String()


class SavedCardSchema(CardSummarySchema):
    id = fields.UUID()


class CardEntrySchema(ResponseSchema):
    id = fields.UUID()
    url = fields.String()
    status = fields.Enum(CardEntryStatus, by_value=True)
    card = fields.Nested(CardSummarySchema, allow_none=True)
    expires_at = fields.DateTime()


class PaymentSchema(ResponseSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    receipt_number = fields.String()
    status = fields.Enum(PaymentStatus, by_value=True)
    failure_message = fields.String(allow_none=True)
    purpose = fields.Enum(PaymentPurpose, by_value=True)
    method = fields.Enum(PaymentMethod, by_value=True)
    method_label = fields.String()
    provider_intent_id = fields.String(allow_none=True)
    last_four = fields.String(allow_none=True)
    subtotal = DecimalString()
    tax = DecimalString()
    tip = DecimalString()
    amount = DecimalString()
    currency = fields.String()
    created_at = fields.DateTime()
