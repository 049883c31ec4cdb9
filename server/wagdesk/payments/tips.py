"""Who receives a tip, and each person's share of it."""

from collections.abc import Sequence
from decimal import Decimal

from babel.numbers import get_currency_precision
from sqlalchemy import func, select

from wagdesk.core.database import db
from wagdesk.payments.models import Payment, TipShare
from wagdesk.staff.models import Staff
from wagdesk.visits.models import Visit


def list_tip_recipients(visits: Sequence[Visit]) -> list[Staff]:
    """Return the staff of the Visits' services and add-ons, each once, by name."""
    appointments = [visit.appointment for visit in visits if visit.appointment]
    service_staff = {appointment.staff for appointment in appointments if appointment.staff}
    add_on_staff = {add_on.staff for appointment in appointments for add_on in appointment.add_ons}
    return sorted(service_staff | add_on_staff, key=lambda staff: (staff.name, staff.id))


def split_evenly(amount: Decimal, share_count: int, currency: str) -> list[Decimal]:
    """Split `amount` into shares that differ by at most the currency's smallest unit, larger ones first."""
    precision = get_currency_precision(currency)
    units_per_share, remainder = divmod(int(amount.scaleb(precision)), share_count)
    share_units = [units_per_share + (1 if index < remainder else 0) for index in range(share_count)]
    return [Decimal(units).scaleb(-precision) for units in share_units]


def update_tip_shares(payment: Payment) -> None:
    """Add the rows that bring each recipient's total to an even share of the unrefunded tip.

    Refunds come out of the bill first and reach the tip only when nothing else is left.
    """
    if not payment.tip:
        return
    remaining_tip = min(payment.tip, payment.amount - payment.refunded_amount)
    shares = split_evenly(remaining_tip, len(payment.tip_staff_ids), payment.currency)
    rows = db.session.execute(
        select(TipShare.staff_id, func.sum(TipShare.amount).label("amount"))
        .where(TipShare.payment_id == payment.id)
        .group_by(TipShare.staff_id)
    )
    recorded_amounts = {row.staff_id: row.amount for row in rows}
    for staff_id, share in zip(payment.tip_staff_ids, shares, strict=True):
        if difference := share - recorded_amounts.get(staff_id, 0):
            db.session.add(
                TipShare(
                    location_id=payment.location_id, payment=payment, staff_id=staff_id, amount=difference
                )
            )
