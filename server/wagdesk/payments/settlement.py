"""The transition of a pending payment to succeeded or failed."""

import logging
from contextlib import suppress

from wagdesk.core.database import db
from wagdesk.core.local_time import get_local_date
from wagdesk.core.records import lock_record
from wagdesk.payments.gateway import Card, ChargeRequest, GatewayResult
from wagdesk.payments.gateway_access import GatewayUnavailableError, call_gateway, fetch_result, get_gateway
from wagdesk.payments.models import Payment, PaymentStatus
from wagdesk.payments.receipts import queue_receipt
from wagdesk.payments.saved_cards import save_card
from wagdesk.payments.tips import update_tip_shares
from wagdesk.visits.check_out import close_visit
from wagdesk.visits.models import Visit
from wagdesk.visits.purchases import activate_memberships, cover_released_visits

logger = logging.getLogger(__name__)


def charge_card(payment: Payment, card: Card) -> None:
    """Commit `payment` as pending, then charge `card`. Without an answer the payment stays pending."""
    request = ChargeRequest(
        idempotency_key=payment.id,
        amount=payment.amount,
        currency=payment.currency,
        card_ref=card.ref,
        customer_ref=payment.owner.payment_customer_ref,
        save_card=payment.new_card_pin_hash is not None,
    )
    with suppress(GatewayUnavailableError):
        settle_payment(payment, call_gateway(get_gateway().create_charge, request))


def reconcile_payment(payment: Payment) -> None:
    """Ask the gateway what became of `payment`, if it is pending, and apply the answer."""
    if payment.status is PaymentStatus.PENDING:
        with suppress(GatewayUnavailableError):
            settle_payment(payment, fetch_result(get_gateway().find_charge, payment))


def settle_payment(payment: Payment, result: GatewayResult) -> None:
    if result.status is PaymentStatus.PENDING:
        return
    # The request, its resends and the periodic job can all get here at once; only the first applies `result`.
    lock_record(payment)
    if payment.status is not PaymentStatus.PENDING:
        if payment.status is not result.status:
            logger.error("Payment %s is %s but its charge is %s", payment.id, payment.status, result.status)
        return
    payment.provider_intent_id = result.ref
    if result.status is PaymentStatus.SUCCEEDED:
        save_new_card(payment)
        complete_payment(payment)
    else:
        payment.status = PaymentStatus.FAILED
        cover_released_visits(payment.owner.location, list_claimed_visits(payment))
        payment.claims.clear()
    payment.new_card_pin_hash = None
    db.session.flush()


def save_new_card(payment: Payment) -> None:
    if payment.new_card_pin_hash and payment.provider_card_ref and payment.card_brand and payment.last_four:
        card = Card(payment.provider_card_ref, payment.card_brand, payment.last_four)
        save_card(payment.owner, card, payment.new_card_pin_hash)


def complete_payment(payment: Payment) -> None:
    """Mark `payment` succeeded and, in the same transaction, deliver what it paid for."""
    payment.status = PaymentStatus.SUCCEEDED
    if payment.plan and payment.plan_period_days:
        location = payment.owner.location
        pets = [claim.pet for claim in payment.claims]
        starts_on = get_local_date(payment.created_at, location.timezone)
        activate_memberships(location, payment.plan, pets, starts_on, payment.plan_period_days)
        payment.claims.clear()
    else:
        for visit in list_claimed_visits(payment):
            lock_record(visit)
            close_visit(visit)
    update_tip_shares(payment)
    queue_receipt(payment)


def list_claimed_visits(payment: Payment) -> list[Visit]:
    """Return the Visits in id order, which is their lock order."""
    return sorted((claim.visit for claim in payment.claims if claim.visit), key=lambda visit: visit.id)
