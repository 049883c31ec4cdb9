"""The Today board. Every live update refetches it, so its queries are built once and select only columns."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, select

from wagdesk.core.database import NOW_PARAMETER, LocationRecord, db
from wagdesk.core.local_time import get_local_date, get_now
from wagdesk.front_desk.alerts import list_open_alerts
from wagdesk.front_desk.expected_cards import ExpectedCard, list_expected_cards
from wagdesk.front_desk.models import StaffAlert
from wagdesk.front_desk.visit_cards import VisitCard, list_visit_cards
from wagdesk.locations.models import Location
from wagdesk.payments.reports import calculate_net_amount
from wagdesk.staff.event_models import ClockEvent
from wagdesk.staff.models import TimeEntry


@dataclass(frozen=True)
class Dashboard:
    date: date
    pets_here_count: int
    staff_in_count: int
    taken_today: Decimal
    needs_review_count: int
    alerts: list[StaffAlert]
    expected: list[ExpectedCard]
    here: list[VisitCard]
    ready: list[VisitCard]


def select_count(model: type[LocationRecord], condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return (
        select(func.count()).where(model.location_id == bindparam("location_id"), condition).scalar_subquery()
    )


COUNTS_QUERY = select(
    select_count(StaffAlert, StaffAlert.dismissed_at.is_(None)),
    select_count(TimeEntry, TimeEntry.filter_on_duty(NOW_PARAMETER)),
    select_count(TimeEntry, TimeEntry.filter_pending_review(NOW_PARAMETER))
    + select_count(ClockEvent, ClockEvent.filter_pending_review()),
)


def build_dashboard(location: Location) -> Dashboard:
    now = get_now()
    today = get_local_date(now, location.timezone)
    parameters = {"location_id": location.id, "now": now}
    alert_count, staff_in_count, needs_review_count = db.session.execute(COUNTS_QUERY, parameters).one()
    visit_cards = list_visit_cards(location)
    return Dashboard(
        date=today,
        pets_here_count=len({card.pet_id for card in visit_cards}),
        staff_in_count=staff_in_count,
        taken_today=calculate_net_amount(location, today),
        needs_review_count=needs_review_count,
        alerts=list_open_alerts(location) if alert_count else [],
        expected=list_expected_cards(location, now),
        here=[card for card in visit_cards if card.ready_at is None],
        ready=[card for card in visit_cards if card.ready_at is not None],
    )
