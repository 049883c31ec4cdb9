"""Closing of Visits."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam

from wagdesk.audit.operations import Actor, record_change
from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError, NotFoundError
from wagdesk.core.local_time import get_now
from wagdesk.core.money import format_money
from wagdesk.core.records import get_record
from wagdesk.locations.models import Location
from wagdesk.owners.models import Owner
from wagdesk.scheduling.models import AppointmentStatus
from wagdesk.visits.locking import lock_open_visit
from wagdesk.visits.models import Visit, VisitStatus
from wagdesk.visits.queries import select_visits
from wagdesk.visits.quotes import Quote, quote_visits

VISITS_BY_ID_QUERY = select_visits(
    Visit.id.in_(bindparam("visit_ids")), Visit.owner_id == bindparam("owner_id")
).order_by(Visit.id)


def get_owner_visits(owner: Owner, visit_ids: Collection[UUID]) -> list[Visit]:
    """Return the owner's Visits in id order, which is their lock order, or raise `NotFoundError`."""
    visits = list(
        db.session.scalars(VISITS_BY_ID_QUERY, {"visit_ids": list(visit_ids), "owner_id": owner.id})
    )
    if len(visits) != len(set(visit_ids)):
        raise NotFoundError
    return visits


def check_out_visit(owner: Owner, visit_id: UUID) -> Visit:
    [visit] = get_owner_visits(owner, [visit_id])
    close_without_payment(owner.location, visit)
    return visit


def check_out_at_desk(location: Location, actor: Actor, visit_id: UUID) -> Visit:
    visit = get_record(Visit, location.id, visit_id)
    close_without_payment(location, visit)
    record_change(actor, visit, "Checked out at the desk")
    return visit


def close_without_payment(location: Location, visit: Visit) -> None:
    lock_open_visit(visit)
    require_zero_total(quote_visits(location, [visit]), location.currency)
    close_visit(visit)


def require_zero_total(quote: Quote, currency: str) -> None:
    if quote.total > 0:
        message = f"There's {format_money(quote.total, currency)} to pay first."
        raise ConflictError("payment_required", message, total=str(quote.total))


def close_visit(visit: Visit) -> None:
    """Close `visit` and check its appointment out. The caller has made sure that nothing is due."""
    if visit.appointment:
        visit.appointment.status = AppointmentStatus.CHECKED_OUT
    visit.status = VisitStatus.CLOSED
    visit.checked_out_at = get_now()
    db.session.flush()
