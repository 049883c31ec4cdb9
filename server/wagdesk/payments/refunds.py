"""Refunds. Each change to a payment's refunds first locks the payment's row."""

from contextlib import suppress
from decimal import Decimal
from uuid import UUID

from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.money import format_money, validate_amount
from wagdesk.core.records import insert_record, lock_record
from wagdesk.payments.gateway import GatewayResult, RefundRequest
from wagdesk.payments.gateway_access import GatewayUnavailableError, call_gateway, fetch_result, get_gateway
from wagdesk.payments.models import Payment, PaymentStatus, Refund
from wagdesk.payments.operations import IdempotencyKeyReusedError
from wagdesk.payments.receipts import queue_refund_notice
from wagdesk.payments.tips import update_tip_shares


def refund_payment(
    payment: Payment, idempotency_key: UUID, reason: str, amount: Decimal | None = None
) -> Refund:
    """Refund `amount`, or all that is left without one. A repeated `idempotency_key` returns that refund."""
    lock_record(payment)
    for refund in payment.refunds:
        if refund.idempotency_key == idempotency_key:
            return replay_refund(refund, amount)

    amount = validate_refund_amount(payment, amount)
    refund = insert_record(
        Refund(
            location_id=payment.location_id,
            payment=payment,
            idempotency_key=idempotency_key,
            amount=amount,
            reason=reason,
        )
    )
    if payment.provider_intent_id is None:
        complete_refund(refund)
        return refund

    gateway = get_gateway()
    request = RefundRequest(refund.id, amount, payment.currency, payment.provider_intent_id)
    with suppress(GatewayUnavailableError):
        settle_refund(refund, call_gateway(gateway.create_refund, request))
    return refund


def replay_refund(refund: Refund, amount: Decimal | None) -> Refund:
    if amount not in {None, refund.amount}:
        raise IdempotencyKeyReusedError
    reconcile_refund(refund)
    return refund


def validate_refund_amount(payment: Payment, amount: Decimal | None) -> Decimal:
    if payment.status is not PaymentStatus.SUCCEEDED:
        raise ConflictError("payment_not_succeeded", "Only a payment that went through can be refunded.")
    refundable_amount = payment.refundable_amount
    if not refundable_amount:
        raise ConflictError("refund_exceeds_payment", "This payment has already been refunded in full.")
    if amount is None:
        return refundable_amount
    if amount > refundable_amount:
        message = f"You can refund up to {format_money(refundable_amount, payment.currency)}."
        raise ConflictError("refund_exceeds_payment", message)
    return validate_amount(amount, payment.currency, "amount")


def reconcile_refund(refund: Refund) -> None:
    """Ask the gateway what became of `refund`, if it is pending, and apply the answer."""
    if refund.status is PaymentStatus.PENDING:
        with suppress(GatewayUnavailableError):
            settle_refund(refund, fetch_result(get_gateway().find_refund, refund))


def settle_refund(refund: Refund, result: GatewayResult) -> None:
    if result.status is PaymentStatus.PENDING:
        return
    lock_record(refund.payment)
    db.session.refresh(refund)
    if refund.status is not PaymentStatus.PENDING:
        return
    refund.provider_refund_id = result.ref
    if result.status is PaymentStatus.SUCCEEDED:
        complete_refund(refund)
    else:
        refund.status = PaymentStatus.FAILED


def complete_refund(refund: Refund) -> None:
    refund.status = PaymentStatus.SUCCEEDED
    update_tip_shares(refund.payment)
    queue_refund_notice(refund)
