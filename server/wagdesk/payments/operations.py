"""Starting a payment: at most one per idempotency key, and one live payment per Visit or purchase."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from wagdesk.auth.models import Device
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.money import format_money
from wagdesk.core.records import translate_constraint_errors
from wagdesk.owners.models import Owner
from wagdesk.payments.card_entries import consume_card_entry
from wagdesk.payments.models import Payment, PaymentClaim, PaymentPurpose, StoredLineItem
from wagdesk.payments.orders import Order, OrderSelection, lock_order, validate_tip
from wagdesk.payments.settlement import charge_card, complete_payment, reconcile_payment
from wagdesk.payments.tenders import Tender, TenderChoice, authorize_tender
from wagdesk.visits.locking import PaymentInProgressError
from wagdesk.visits.quotes import LineItem


class IdempotencyKeyReusedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("idempotency_key_reused", "The details have changed. Please go back and try again.")


def create_payment(
    device: Device,
    owner: Owner,
    idempotency_key: UUID,
    selection: OrderSelection,
    expected_total: Decimal,
    tip: Decimal,
    tender_choice: TenderChoice,
) -> Payment:
    """Pay for `selection`. A repeated `idempotency_key` returns that attempt, reconciled if it is pending."""
    if payment := find_payment(owner, idempotency_key):
        return replay_payment(payment, selection)
    tender = authorize_tender(device, owner, tender_choice)

    lock_idempotency_key(idempotency_key)
    if payment := find_payment(owner, idempotency_key):
        return replay_payment(payment, selection)

    order = lock_order(owner, selection)
    tip = validate_tip(order, tip, owner.location.currency)
    validate_total(order.quote.total, expected_total, tip, owner.location.currency)
    payment = build_payment(owner, idempotency_key, order, tip, tender)
    with translate_constraint_errors({"uq_payment_claims_pet_id_plan_id": PaymentInProgressError()}):
        db.session.add(payment)
    if tender.card_entry:
        consume_card_entry(tender.card_entry)

    if tender.card:
        charge_card(payment, tender.card)
    else:
        complete_payment(payment)
    return payment


def lock_idempotency_key(idempotency_key: UUID) -> None:
    """Make a simultaneous resend wait and then replay, instead of being refused as a second payment."""
    lock_id = func.hashtextextended(f"payment:{idempotency_key}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_id)))


def find_payment(owner: Owner, idempotency_key: UUID) -> Payment | None:
    return db.session.scalar(
        select(Payment).where(Payment.owner_id == owner.id, Payment.idempotency_key == idempotency_key)
    )


def replay_payment(payment: Payment, selection: OrderSelection) -> Payment:
    # Reporting an earlier success for other Visits or pets would show them as paid.
    paid_ids = {UUID(line_item["visit_id"] or line_item["pet_id"]) for line_item in payment.line_items}
    if payment.plan_id != selection.plan_id or paid_ids != {*selection.visit_ids, *selection.pet_ids}:
        raise IdempotencyKeyReusedError
    reconcile_payment(payment)
    return payment


def validate_total(total: Decimal, expected_total: Decimal, tip: Decimal, currency: str) -> None:
    if total != expected_total:
        message = f"Your total has changed to {format_money(total, currency)}. You weren't charged."
        raise ConflictError("total_changed", message, total=str(total))
    if total + tip == 0:
        raise ConflictError("nothing_due", "There's nothing to pay.")


def build_payment(owner: Owner, idempotency_key: UUID, order: Order, tip: Decimal, tender: Tender) -> Payment:
    payment = Payment(
        location_id=owner.location_id,
        owner_id=owner.id,
        idempotency_key=idempotency_key,
        method=tender.method,
        line_items=[serialize_line_item(line_item) for line_item in order.quote.line_items],
        subtotal=order.quote.subtotal,
        tax=order.quote.tax,
        tip=tip,
        amount=order.quote.total + tip,
        currency=owner.location.currency,
        confirmed_by=tender.confirmed_by,
        tip_staff_ids=[staff.id for staff in order.tip_recipients],
        new_card_pin_hash=tender.new_card_pin_hash,
    )
    if tender.card:
        payment.provider_card_ref = tender.card.ref
        payment.card_brand = tender.card.brand
        payment.last_four = tender.card.last_four
    if order.plan:
        payment.purpose = PaymentPurpose.MEMBERSHIP
        payment.plan = order.plan
        payment.plan_period_days = order.plan.period_days
        payment.claims = [PaymentClaim(pet_id=pet.id, plan_id=order.plan.id) for pet in order.pets]
    else:
        payment.purpose = PaymentPurpose.CHECKOUT
        payment.claims = [PaymentClaim(pet_id=visit.pet_id, visit_id=visit.id) for visit in order.visits]
    return payment


def serialize_line_item(line_item: LineItem) -> StoredLineItem:
    return StoredLineItem(
        kind=line_item.kind,
        description=line_item.description,
        amount=str(line_item.amount),
        pet_id=str(line_item.pet_id),
        pet_name=line_item.pet_name,
        visit_id=str(line_item.visit_id) if line_item.visit_id else None,
    )
