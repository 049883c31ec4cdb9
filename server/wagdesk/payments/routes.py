from typing import Any

from wagdesk.auth.access import Scope, get_current_device, get_current_owner, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.payments import operations, orders
from wagdesk.payments.models import Payment
from wagdesk.payments.request_schemas import PaymentInputSchema, PaymentQuoteInputSchema
from wagdesk.payments.schemas import PaymentQuoteSchema, PaymentSchema

blueprint = Blueprint("payments", __name__)


@blueprint.post("/payments/quote")
@require_scope(Scope.OWNER)
@blueprint.arguments(PaymentQuoteInputSchema)
@blueprint.response(200, PaymentQuoteSchema)
def quote_payment(body: dict[str, Any]) -> orders.PaymentQuote:
    """Price Visits or a membership purchase. `total` is before the tip."""
    return orders.quote_payment(get_current_owner(), **body)


@blueprint.post("/payments")
@require_scope(Scope.OWNER)
@blueprint.arguments(PaymentInputSchema)
@blueprint.response(201, PaymentSchema)
def create_payment(body: dict[str, Any]) -> Payment:
    """Pay for Visits or a membership.

    Resend the same `idempotencyKey` after a timeout or while `status` is `pending`. After `failed`, use a
    new key.
    """
    return operations.create_payment(get_current_device(), get_current_owner(), **body)
