import pytest

from tests.clients import create_admin_client
from tests.factories import DeviceFactory, StaffFactory, TimeEntryFactory
from tests.staff.support import (
    SUNDAY,
    build_queued_event,
    create_shift,
    format_local_time,
    get_rejection_reasons,
    get_timesheet,
    replay_events,
)
from tests.support import get_error, get_invalid_fields, parse_local_time

UNKNOWN_PIN_EVENT = build_queued_event("out", "09:00", pin="0000")


@pytest.fixture
def event_url(device_client, admin_client):
    replay_events(device_client, UNKNOWN_PIN_EVENT)
    [event] = get_timesheet(admin_client)["rejectedEvents"]
    return f"/admin/timesheet/rejected-events/{event['id']}"


def resolve_event(client, event_url, staff, **fields):
    body = {"staffId": staff.id, "clockOut": format_local_time("09:00"), "reason": "Mistyped PIN", **fields}
    return client.post(f"{event_url}/resolve", json=body)


def test_entry_to_review_is_listed_outside_the_range(admin_client, staff):
    stale_entry = create_shift(staff, "09:00", day=SUNDAY)

    [entry] = get_timesheet(admin_client)["reviewEntries"]

    assert (entry["id"], entry["stale"], entry["needsReview"]) == (str(stale_entry.id), True, True)


def test_review_count_covers_marked_entries_stale_entries_and_events(
    admin_client, location, staff, event_url
):
    create_shift(staff, "06:00", "07:00", day=SUNDAY, needs_review=True)
    create_shift(staff, "09:00", day=SUNDAY)
    create_shift(StaffFactory(location=location), "09:00")
    TimeEntryFactory(needs_review=True)

    assert admin_client.get("/admin/dashboard").json["needsReviewCount"] == 3


def test_approval_clears_the_review_mark(admin_client, staff):
    entry = create_shift(staff, "07:00", "09:00", needs_review=True)

    admin_client.post(f"/admin/timesheet/entries/{entry.id}/approve")

    assert get_timesheet(admin_client)["reviewEntries"] == []


def test_stale_entry_cannot_be_approved(admin_client, staff):
    entry = create_shift(staff, "09:00", day=SUNDAY)

    assert get_error(admin_client.post(f"/admin/timesheet/entries/{entry.id}/approve")) == (
        409,
        "stale_entry",
    )


def test_resolution_with_a_start_time_adds_an_entry(admin_client, staff, event_url):
    resolve_event(admin_client, event_url, staff, clockIn=format_local_time("07:00"))

    timesheet = get_timesheet(admin_client)
    assert (timesheet["totalDurationMin"], timesheet["rejectedEvents"]) == (120, [])


def test_resolution_without_a_start_time_closes_the_open_entry(admin_client, staff, event_url):
    entry = create_shift(staff, "07:00")

    resolve_event(admin_client, event_url, staff)

    assert entry.clock_out == parse_local_time("09:00")


def test_refused_resolution_keeps_the_event(admin_client, staff, event_url):
    assert get_invalid_fields(resolve_event(admin_client, event_url, staff)) == {"clockIn"}
    assert get_rejection_reasons(admin_client) == ["unknown_pin"]


def test_dismissed_event_stays_dismissed_after_another_replay(admin_client, device_client, event_url):
    admin_client.post(f"{event_url}/dismiss")

    replay_events(device_client, UNKNOWN_PIN_EVENT)

    assert get_rejection_reasons(admin_client) == []


def test_dismissed_event_cannot_be_resolved(admin_client, staff, event_url):
    admin_client.post(f"{event_url}/dismiss")

    assert resolve_event(admin_client, event_url, staff).status_code == 404


def test_event_is_invisible_to_another_location(event_url):
    other_client = create_admin_client(DeviceFactory())

    assert get_rejection_reasons(other_client) == []
    assert other_client.post(f"{event_url}/dismiss").status_code == 404
