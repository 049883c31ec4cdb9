"""The timesheet as a CSV file for payroll: each person's shifts, then their total."""

from collections.abc import Iterator
from datetime import date, datetime
from zoneinfo import ZoneInfo

from wagdesk.core.csv_export import CsvExport, build_csv_export
from wagdesk.locations.models import Location
from wagdesk.staff.durations import convert_to_hours
from wagdesk.staff.models import ClockMethod, TimeEntry
from wagdesk.staff.timesheet import StaffTotal, Timesheet, get_timesheet

# Totals have their own columns, so that summing a column counts nothing twice.
COLUMNS = (
    "Staff",
    "Type",
    "Clock in",
    "Clock out",
    "Minutes",
    "Total hours",
    "Tips",
    "Method",
    "Status",
    "Notes",
)
METHOD_LABELS = {ClockMethod.QR: "Badge", ClockMethod.PIN: "PIN", ClockMethod.MANUAL: "Added by manager"}


def export_timesheet(
    location: Location, start_date: date | None = None, end_date: date | None = None
) -> CsvExport:
    timesheet = get_timesheet(location, start_date, end_date)
    rows = ([row.get(column) for column in COLUMNS] for row in build_rows(timesheet, location.timezone))
    return build_csv_export(f"timesheet-{timesheet.start_date}-to-{timesheet.end_date}.csv", COLUMNS, rows)


def build_rows(timesheet: Timesheet, timezone: str) -> Iterator[dict[str, object]]:
    for total in timesheet.totals:
        yield from (
            build_shift_row(entry, timezone) for entry in timesheet.entries if entry.staff is total.staff
        )
        yield build_total_row(total)


def build_shift_row(entry: TimeEntry, timezone: str) -> dict[str, object]:
    return {
        "Staff": entry.staff.name,
        "Type": "Shift",
        "Clock in": format_timestamp(entry.clock_in, timezone),
        "Clock out": format_timestamp(entry.clock_out, timezone) if entry.clock_out else None,
        "Minutes": entry.duration_min,
        "Method": METHOD_LABELS[entry.method],
        "Status": format_status(needs_review=entry.pending_review, is_open=entry.clock_out is None),
        "Notes": "; ".join(correction.reason for correction in entry.corrections),
    }


def build_total_row(total: StaffTotal) -> dict[str, object]:
    return {
        "Staff": total.staff.name,
        "Type": "Total",
        "Total hours": convert_to_hours(total.duration_min),
        "Tips": total.tips,
        "Status": format_status(needs_review=total.needs_review, is_open=total.has_open_entry),
    }


def format_timestamp(instant: datetime, timezone: str) -> str:
    return instant.astimezone(ZoneInfo(timezone)).strftime("%Y-%m-%d %H:%M")


def format_status(*, needs_review: bool, is_open: bool) -> str:
    if needs_review:
        return "Needs review"
    return "Still clocked in" if is_open else ""
