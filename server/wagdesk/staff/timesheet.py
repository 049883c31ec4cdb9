"""Hours and tips over a range of days. An entry belongs to the local day on which it started."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload, selectinload

from wagdesk.core.database import db
from wagdesk.core.errors import InvalidFieldsError
from wagdesk.core.local_time import get_day_bounds, get_now
from wagdesk.core.money import round_money
from wagdesk.locations.models import Location
from wagdesk.payments.models import TipShare
from wagdesk.staff.event_models import ClockEvent
from wagdesk.staff.models import Staff, TimeEntry
from wagdesk.staff.review import MAX_LISTED_REVIEW_ITEMS, list_rejected_events

MAX_RANGE_DAYS = 93


@dataclass(frozen=True)
class StaffTotal:
    """`duration_min` covers closed entries only."""

    staff: Staff
    duration_min: int
    tips: Decimal
    has_open_entry: bool
    needs_review: bool


@dataclass(frozen=True)
class Timesheet:
    """`review_entries` and `rejected_events` ignore the range, so that a wrong date cannot hide one."""

    start_date: date
    end_date: date
    entries: Sequence[TimeEntry]
    totals: Sequence[StaffTotal]
    total_duration_min: int
    total_tips: Decimal
    review_entries: Sequence[TimeEntry]
    rejected_events: Sequence[ClockEvent]


def get_timesheet(
    location: Location, start_date: date | None = None, end_date: date | None = None
) -> Timesheet:
    """Both dates are inclusive. `end_date` defaults to today, and `start_date` to `end_date`."""
    end_date = end_date or location.today
    start_date = start_date or end_date
    validate_date_range(start_date, end_date)
    start, _ = get_day_bounds(start_date, location.timezone)
    _, end = get_day_bounds(end_date, location.timezone)

    query = build_entry_query(location)
    entries = db.session.scalars(query.where(TimeEntry.clock_in >= start, TimeEntry.clock_in < end)).all()
    review_query = query.where(TimeEntry.filter_pending_review(get_now())).limit(MAX_LISTED_REVIEW_ITEMS)
    totals = calculate_totals(entries, sum_tips_by_staff(location, start, end), location.currency)
    return Timesheet(
        start_date=start_date,
        end_date=end_date,
        entries=entries,
        totals=totals,
        total_duration_min=sum(total.duration_min for total in totals),
        total_tips=round_money(sum(total.tips for total in totals), location.currency),
        review_entries=db.session.scalars(review_query).all(),
        rejected_events=list_rejected_events(location),
    )


def validate_date_range(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        raise InvalidFieldsError({"endDate": "The last day can't be before the first."})
    if (end_date - start_date).days >= MAX_RANGE_DAYS:
        raise InvalidFieldsError({"endDate": f"Choose {MAX_RANGE_DAYS} days or fewer."})


def build_entry_query(location: Location) -> Select[TimeEntry]:
    return (
        select(TimeEntry)
        .where(TimeEntry.location_id == location.id)
        .options(joinedload(TimeEntry.staff), selectinload(TimeEntry.corrections))
        .order_by(TimeEntry.clock_in, TimeEntry.clock_out, TimeEntry.id)
    )


def sum_tips_by_staff(location: Location, start: datetime, end: datetime) -> dict[Staff, Decimal]:
    query = (
        select(Staff, func.sum(TipShare.amount))
        .join(TipShare, TipShare.staff_id == Staff.id)
        .where(TipShare.location_id == location.id, TipShare.created_at >= start, TipShare.created_at < end)
        .group_by(Staff.id)
    )
    return dict(db.session.execute(query).all())


def calculate_totals(
    entries: Sequence[TimeEntry], tips_by_staff: dict[Staff, Decimal], currency: str
) -> list[StaffTotal]:
    entries_by_staff: defaultdict[Staff, list[TimeEntry]] = defaultdict(list)
    for entry in entries:
        entries_by_staff[entry.staff].append(entry)
    return [
        StaffTotal(
            staff=staff,
            duration_min=sum(entry.duration_min or 0 for entry in entries_by_staff[staff]),
            tips=round_money(tips_by_staff.get(staff, 0), currency),
            has_open_entry=any(entry.clock_out is None for entry in entries_by_staff[staff]),
            needs_review=any(entry.pending_review for entry in entries_by_staff[staff]),
        )
        for staff in sorted(
            {*entries_by_staff, *tips_by_staff}, key=lambda staff: (staff.name.casefold(), staff.id)
        )
    ]
