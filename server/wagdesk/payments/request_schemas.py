"""The requests of an owner, loaded as the arguments of `quote_payment` and `create_payment`."""

from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from wagdesk.core.fields import REQUIRED_MESSAGE, DecimalString, Digits, UniqueList
from wagdesk.core.schemas import RequestSchema
from wagdesk.payments.models import PaymentMethod
from wagdesk.payments.orders import OrderSelection
from wagdesk.payments.tenders import ManualChoice, NewCardChoice, SavedCardChoice, TenderChoice
from wagdesk.staff.identification import StaffCredentialSchema


class PaymentQuoteInputSchema(RequestSchema):
    visit_ids = UniqueList(fields.UUID(), min_length=1)
    plan_id = fields.UUID()
    pet_ids = UniqueList(fields.UUID(), min_length=1)
    tip = DecimalString()

    @validates_schema
    def validate_selection(self, body: dict[str, Any], **kwargs: Any) -> None:
        if ("visit_ids" in body) == ("plan_id" in body):
            raise ValidationError("Choose either visits or a membership to pay for.", "visitIds")
        if ("plan_id" in body) != ("pet_ids" in body):
            raise ValidationError("Choose a membership and the pets that it is for.", "petIds")

    @post_load
    def build_arguments(self, body: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        selection = OrderSelection(body.get("visit_ids", ()), body.get("plan_id"), body.get("pet_ids", ()))
        return {"selection": selection, "tip": body.get("tip", Decimal(0))}


class NewCardInputSchema(RequestSchema):
    card_entry_id = fields.UUID(required=True)
    save_card = fields.Boolean(load_default=False)


class ManualPaymentInputSchema(StaffCredentialSchema):
    method = fields.String(
        required=True, validate=validate.OneOf([PaymentMethod.CASH.value, PaymentMethod.TERMINAL.value])
    )


class PaymentInputSchema(PaymentQuoteInputSchema):
    idempotency_key = fields.UUID(required=True)
    expected_total = DecimalString(required=True)
    saved_card_id = fields.UUID()
    new_card = fields.Nested(NewCardInputSchema)
    card_pin = Digits(4, 4)
    manual_payment = fields.Nested(ManualPaymentInputSchema)

    @validates_schema
    def validate_tender(self, body: dict[str, Any], **kwargs: Any) -> None:
        if len(body.keys() & {"saved_card_id", "new_card", "manual_payment"}) != 1:
            raise ValidationError("Choose one way to pay.", "savedCardId")
        needs_pin = "saved_card_id" in body or ("new_card" in body and body["new_card"]["save_card"])
        if needs_pin and "card_pin" not in body:
            raise ValidationError(REQUIRED_MESSAGE, "cardPin")

    @post_load
    def build_arguments(self, body: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return {
            **super().build_arguments(body),
            "idempotency_key": body["idempotency_key"],
            "expected_total": body["expected_total"],
            "tender_choice": build_tender_choice(body),
        }


def build_tender_choice(body: dict[str, Any]) -> TenderChoice:
    if new_card := body.get("new_card"):
        return NewCardChoice(new_card["card_entry_id"], body["card_pin"] if new_card["save_card"] else None)
    if manual := body.get("manual_payment"):
        return ManualChoice(PaymentMethod(manual["method"]), manual.get("pin"), manual.get("badge_token"))
    return SavedCardChoice(body["saved_card_id"], body["card_pin"])
