import csv
import io
from decimal import Decimal

import pytest

from tests.factories import StaffFactory, TimeEntryFactory, TipShareFactory
from tests.staff.support import SUNDAY, create_shift, get_timesheet
from tests.support import DEFAULT_DAY, get_invalid_fields, parse_local_time, record_queries
from wagdesk.core.csv_export import BYTE_ORDER_MARK


def get_totals(client, **query):
    totals = get_timesheet(client, **query)["totals"]
    return [(total["staff"]["name"], total["durationMin"], total["tips"]) for total in totals]


def get_export_rows(client):
    content = client.get("/admin/timesheet/export").json["content"]
    return list(csv.reader(io.StringIO(content.removeprefix(BYTE_ORDER_MARK))))


def count_timesheet_queries(client):
    with record_queries() as statements:
        get_timesheet(client)
    return len(statements)


def test_default_range_is_the_local_day(admin_client, staff):
    create_shift(staff, "23:00", "23:59", day=SUNDAY)
    expected_entry = create_shift(staff, "00:00", "04:00")

    assert [entry["id"] for entry in get_timesheet(admin_client)["entries"]] == [str(expected_entry.id)]


def test_totals_sum_the_closed_entries_of_each_person(admin_client, location, staff):
    create_shift(staff, "09:00", "17:00", day=SUNDAY)
    create_shift(staff, "07:00", "07:30")
    create_shift(staff, "09:00")
    create_shift(StaffFactory(location=location, name="Ari Lee"), "08:00", "09:00")

    totals = get_totals(admin_client, startDate=SUNDAY, endDate=DEFAULT_DAY)

    assert totals == [("Ari Lee", 60, "0.00"), ("Dana Reyes", 510, "0.00")]


def test_overnight_shift_belongs_to_the_day_it_started(admin_client, staff):
    create_shift(staff, "22:00", "06:00", day=SUNDAY, end_day=DEFAULT_DAY)

    assert get_timesheet(admin_client, startDate=SUNDAY, endDate=SUNDAY)["totalDurationMin"] == 480
    assert get_timesheet(admin_client)["totalDurationMin"] == 0


def test_duration_matches_the_times_shown(admin_client, staff):
    create_shift(staff, "08:02:50", "09:07:10")

    assert get_timesheet(admin_client)["totalDurationMin"] == 65


def test_tips_in_the_range_are_summed_net_of_refunds(admin_client, staff):
    TipShareFactory(staff=staff, amount=Decimal("10.00"))
    TipShareFactory(staff=staff, amount=Decimal("-2.50"))
    TipShareFactory(staff=staff, created_at=parse_local_time("23:59", SUNDAY))

    assert get_totals(admin_client) == [("Dana Reyes", 0, "7.50")]


def test_yen_tips_have_no_decimals(admin_client, location, staff):
    location.currency = "JPY"
    TipShareFactory(staff=staff, amount=Decimal(500))

    assert get_timesheet(admin_client)["totalTips"] == "500"


def test_other_locations_are_excluded(admin_client):
    TimeEntryFactory(needs_review=True)
    TipShareFactory()

    timesheet = get_timesheet(admin_client)

    assert (timesheet["entries"], timesheet["reviewEntries"], timesheet["totals"]) == ([], [], [])


@pytest.mark.parametrize("start_date", ["2027-01-12", "2026-10-10"], ids=["reversed", "94_days"])
def test_invalid_range_is_refused(admin_client, start_date):
    response = admin_client.get(f"/admin/timesheet?startDate={start_date}&endDate={DEFAULT_DAY}")

    assert get_invalid_fields(response) == {"endDate"}


def test_query_count_does_not_grow_with_the_entries(admin_client, location, staff):
    create_shift(staff, "07:00", "08:00")
    expected_count = count_timesheet_queries(admin_client)
    for colleague in StaffFactory.create_batch(4, location=location):
        create_shift(colleague, "07:00", "08:00")

    assert count_timesheet_queries(admin_client) == expected_count


def test_export_lists_local_shift_times_then_hours_and_tips(admin_client, staff):
    create_shift(staff, "07:00", "08:20")
    create_shift(staff, "09:00")
    TipShareFactory(staff=staff)

    assert [",".join(row) for row in get_export_rows(admin_client)] == [
        "Staff,Type,Clock in,Clock out,Minutes,Total hours,Tips,Method,Status,Notes",
        "Dana Reyes,Shift,2027-01-11 07:00,2027-01-11 08:20,80,,,PIN,,",
        "Dana Reyes,Shift,2027-01-11 09:00,,,,,PIN,Still clocked in,",
        "Dana Reyes,Total,,,,1.33,15.00,,Still clocked in,",
    ]


def test_export_keeps_a_formula_as_text(admin_client, location):
    create_shift(StaffFactory(location=location, name="=1+1"), "07:00", "08:00")

    assert [row[0] for row in get_export_rows(admin_client)] == ["Staff", "'=1+1", "'=1+1"]
