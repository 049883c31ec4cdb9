"""What an owner sees of quotes, cards and payments."""

from typing import Any

from flask import url_for
from marshmallow import fields

from wagdesk.core.fields import DecimalString
from wagdesk.core.schemas import ResponseSchema
from wagdesk.payments.card_entries import CardEntryStatus, CardEntryView
from wagdesk.payments.models import Payment, PaymentMethod, PaymentPurpose, PaymentStatus
from wagdesk.payments.receipts import describe_method
from wagdesk.visits.quote_schemas import QuoteSchema

# OpenAPI cannot infer the type of a `fields.Function`.
STRING_TYPE: dict[str, Any] = {"type": "string"}


def build_card_page_url(card_entry: CardEntryView) -> str:
    return url_for("cards.get_card_page", page_token=card_entry.record.page_token, _external=True)


def describe_failure(payment: Payment) -> str | None:
    if payment.status is not PaymentStatus.FAILED:
        return None
    return "That card was declined." if payment.provider_intent_id else "That payment didn't go through."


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
    url = fields.Function(build_card_page_url, metadata=STRING_TYPE)
    status = fields.Enum(CardEntryStatus, by_value=True)
    card = fields.Nested(CardSummarySchema, allow_none=True)
    expires_at = fields.DateTime()


class PaymentSchema(ResponseSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    receipt_number = fields.String()
    status = fields.Enum(PaymentStatus, by_value=True)
    failure_message = fields.Function(
        describe_failure, allow_none=True, metadata={"type": ["string", "null"]}
    )
    purpose = fields.Enum(PaymentPurpose, by_value=True)
    method = fields.Enum(PaymentMethod, by_value=True)
    method_label = fields.Function(describe_method, metadata=STRING_TYPE)
    provider_intent_id = fields.String(allow_none=True)
    last_four = fields.String(allow_none=True)
    subtotal = DecimalString()
    tax = DecimalString()
    tip = DecimalString()
    amount = DecimalString()
    currency = fields.String()
    created_at = fields.DateTime()
