import logging
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import select

from wagdesk.core.database import db
from wagdesk.core.jobs import register_periodic_task
from wagdesk.core.transactions import commit_transaction, rollback_transaction
from wagdesk.payments import card_entries
from wagdesk.payments.models import IS_PENDING, Payment, Refund
from wagdesk.payments.refunds import reconcile_refund
from wagdesk.payments.settlement import reconcile_payment

logger = logging.getLogger(__name__)

PendingRecordT = TypeVar("PendingRecordT", Payment, Refund)


@register_periodic_task(timedelta(minutes=1))
def reconcile_pending_payments() -> None:
    reconcile_pending_records(Payment, reconcile_payment)


@register_periodic_task(timedelta(minutes=1))
def reconcile_pending_refunds() -> None:
    reconcile_pending_records(Refund, reconcile_refund)


@register_periodic_task(timedelta(hours=1))
def delete_expired_card_entries() -> None:
    card_entries.delete_expired_card_entries()
    commit_transaction()


def reconcile_pending_records(
    model: type[PendingRecordT], reconcile: Callable[[PendingRecordT], None]
) -> None:
    for record_id in db.session.scalars(select(model.id).where(IS_PENDING).order_by(model.created_at)).all():
        try:
            reconcile(db.session.get_one(model, record_id))
            commit_transaction()
        except Exception:
            # One record that cannot be settled must not hold up those behind it.
            logger.exception("Reconciliation of %s %s failed", model.__name__, record_id)
            rollback_transaction()
