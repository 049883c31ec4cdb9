from typing import Any

from marshmallow import ValidationError, fields, post_load, pre_dump, validate, validates_schema

from wagdesk.core.fields import CalendarDate, DecimalString, Text
from wagdesk.core.schemas import NamedRecordSchema, PageQuerySchema, RequestSchema, ResponseSchema
from wagdesk.payments.models import PaymentMethod, PaymentStatus, StoredLineItem
from wagdesk.payments.reports import Period
from wagdesk.payments.schemas import PaymentSchema
from wagdesk.visits.quote_schemas import LineItemSchema
from wagdesk.visits.quotes import LineItemKind

MAX_PERIOD_DAYS = 366


class PaymentPeriodQuerySchema(RequestSchema):
    """Loads `date`, or `startDate` with `endDate`, as `period`."""

    date = CalendarDate()
    start_date = CalendarDate()
    end_date = CalendarDate()

    @validates_schema
    def validate_period(self, query: dict[str, Any], **kwargs: Any) -> None:
        if ("start_date" in query) != ("end_date" in query):
            raise ValidationError("Choose both a start date and an end date.", "endDate")
        if "start_date" not in query:
            return
        if "date" in query:
            raise ValidationError("Choose either one day or a date range.", "date")
        day_count = (query["end_date"] - query["start_date"]).days + 1
        if day_count < 1:
            raise ValidationError("The end date can't be before the start date.", "endDate")
        if day_count > MAX_PERIOD_DAYS:
            raise ValidationError(f"Choose {MAX_PERIOD_DAYS} days or fewer.", "endDate")

    @post_load
    def build_period(self, query: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        day = query.pop("date", None)
        start_date, end_date = query.pop("start_date", day), query.pop("end_date", day)
        return {**query, "period": Period(start_date, end_date) if start_date else None}


class PaymentListQuerySchema(PaymentPeriodQuerySchema, PageQuerySchema):
    owner_id = fields.UUID()


class RefundInputSchema(RequestSchema):
    idempotency_key = fields.UUID(required=True)
    amount = DecimalString(validate=validate.NoneOf([0], error="Enter an amount above zero."))
    reason = Text(500, required=True)


class RefundSchema(ResponseSchema):
    id = fields.UUID()
    payment_id = fields.UUID()
    status = fields.Enum(PaymentStatus, by_value=True)
    amount = DecimalString()
    reason = fields.String()
    created_at = fields.DateTime()


class PaidLineItemSchema(LineItemSchema):
    """Dumps a `StoredLineItem`, whose `kind` is plain text."""

    @pre_dump
    def parse_kind(self, line_item: StoredLineItem, **kwargs: Any) -> dict[str, Any]:
        return {**line_item, "kind": LineItemKind(line_item["kind"])}


class PaymentSummarySchema(PaymentSchema):
    owner_name = fields.String(attribute="owner.full_name")
    refunded_amount = DecimalString()


class PaymentDetailsSchema(PaymentSummarySchema):
    owner_email = fields.String(attribute="owner.email", allow_none=True)
    line_items = fields.List(fields.Nested(PaidLineItemSchema))
    confirmed_by = fields.Nested(NamedRecordSchema, allow_none=True)
    refundable_amount = DecimalString()
    refunds = fields.List(fields.Nested(RefundSchema))


class PaymentSumsSchema(ResponseSchema):
    payment_count = fields.Integer()
    amount = DecimalString()
    tax = DecimalString()
    tips = DecimalString()
    refunded_amount = DecimalString()
    net_amount = DecimalString()


class PaymentMethodTotalsSchema(PaymentSumsSchema):
    method = fields.Enum(PaymentMethod, by_value=True)


class PaymentTotalsSchema(PaymentSumsSchema):
    methods = fields.List(fields.Nested(PaymentMethodTotalsSchema))
