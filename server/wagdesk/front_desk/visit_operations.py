"""The changes that staff make to an open Visit."""

from decimal import Decimal

from sqlalchemy import exists, select

from wagdesk.audit.operations import Actor, record_change
from wagdesk.core.database import db
from wagdesk.core.local_time import format_time, get_now
from wagdesk.core.money import format_money, validate_amount
from wagdesk.core.records import insert_record
from wagdesk.front_desk.models import ReadyNotice
from wagdesk.locations.models import Location
from wagdesk.notifications.operations import queue_mail
from wagdesk.visits.locking import lock_open_visit
from wagdesk.visits.models import Visit


def adjust_price(location: Location, actor: Actor, visit: Visit, price: Decimal | None, reason: str) -> None:
    """Set what the owner pays for the service, add-ons and tax aside. None restores the usual price."""
    if price is None:
        summary = "Removed the price adjustment"
    else:
        price = validate_amount(price, location.currency, "price")
        summary = f"Changed the price to {format_money(price, location.currency)}"
    lock_open_visit(visit)
    if visit.adjusted_price != price:
        visit.adjusted_price = price
        record_change(actor, visit, summary, reason)


def mark_ready(location: Location, actor: Actor, visit: Visit) -> None:
    lock_open_visit(visit)
    if visit.ready_at is None:
        visit.ready_at = get_now()
        record_change(actor, visit, "Marked ready for pick-up")
        queue_ready_mail(location, visit)


def unmark_ready(actor: Actor, visit: Visit) -> None:
    lock_open_visit(visit)
    if visit.ready_at is not None:
        visit.ready_at = None
        record_change(actor, visit, "Marked not ready yet")


def queue_ready_mail(location: Location, visit: Visit) -> None:
    if visit.owner.email is None or has_ready_notice(visit):
        return
    insert_record(ReadyNotice(location_id=location.id, visit_id=visit.id))
    queue_mail(
        location,
        visit.owner,
        f"{visit.pet.name} is ready for pick-up",
        "ready",
        pet=visit.pet,
        closing_time=format_closing_time(location),
    )


def has_ready_notice(visit: Visit) -> bool:
    return db.session.scalars(select(exists().where(ReadyNotice.visit_id == visit.id))).one()


def format_closing_time(location: Location) -> str | None:
    """Return today's closing time, or None if it has passed or the location is closed today."""
    opening_interval = location.get_opening_interval(location.today)
    if opening_interval is None:
        return None
    _, closes_at = opening_interval
    return format_time(closes_at, location.timezone) if closes_at > get_now() else None
