"""The row lock that every change to a Visit's total or status takes first."""

from sqlalchemy import exists, select

from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.records import lock_record
from wagdesk.payments.models import PaymentClaim
from wagdesk.visits.models import Visit, VisitStatus


class PaymentInProgressError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            "payment_in_progress", "A payment for this is still going through. Please wait a moment."
        )


def lock_open_visit(visit: Visit) -> None:
    """Lock and reload `visit`, refusing one that is closed or being paid.

    Without the lock, an add-on could be stored between a payment's quote and its charge and never be
    paid for. Callers lock several Visits in the order of their ids.
    """
    lock_record(visit)
    if visit.status is VisitStatus.CLOSED:
        raise ConflictError("visit_closed", f"{visit.pet.name} is already checked out.")
    if db.session.scalar(select(exists().where(PaymentClaim.visit_id == visit.id))):
        raise PaymentInProgressError
