import pytest
from sqlalchemy import select

from tests.clients import create_device_client
from tests.factories import DeviceFactory
from tests.staff.support import (
    SUNDAY,
    TUESDAY,
    build_queued_event,
    create_shift,
    format_local_time,
    get_rejection_reasons,
    get_timesheet,
    post_clock_event,
    replay_events,
)
from tests.support import count_rows, get_invalid_fields, parse_local_time, run_concurrently
from wagdesk.staff.event_models import ClockEvent
from wagdesk.staff.models import TimeEntry

pytestmark = pytest.mark.usefixtures("staff")


def replay_unknown_pins(client, event_count):
    replay_events(
        client, *(build_queued_event("in", "07:00", SUNDAY, pin="0000") for _ in range(event_count))
    )


def test_queued_clock_in_reaches_the_timesheet_with_the_device_time(device_client, admin_client):
    replay_events(device_client, build_queued_event("in", "08:30"))

    [entry] = get_timesheet(admin_client)["entries"]
    assert (entry["clockIn"], entry["method"]) == (format_local_time("08:30"), "pin")


def test_simultaneous_replays_of_one_event_store_one_open_entry(device_client, admin_client):
    event = build_queued_event("in", "08:30")

    responses = run_concurrently(lambda _: replay_events(device_client, event))

    assert {response.status_code for response in responses} == {204}
    assert [entry["clockOut"] for entry in get_timesheet(admin_client)["entries"]] == [None]
    assert get_rejection_reasons(admin_client) == []


def test_event_repeated_in_one_batch_is_stored_once(device_client):
    event = build_queued_event("in", "08:30")

    assert replay_events(device_client, event, event).status_code == 204
    assert count_rows(ClockEvent) == 1


def test_event_that_already_applied_online_is_skipped(device_client, staff_client):
    event = build_queued_event("in", "10:00")
    post_clock_event(staff_client, "in", eventId=event["eventId"])

    assert replay_events(device_client, event).status_code == 204
    assert count_rows(ClockEvent) == 1


def test_wrong_pin_waits_for_review_and_the_shift_around_it_is_saved(device_client, admin_client):
    replay_events(
        device_client,
        build_queued_event("in", "08:00"),
        build_queued_event("in", "08:30", pin="0000"),
        build_queued_event("out", "09:30"),
    )

    assert [entry["durationMin"] for entry in get_timesheet(admin_client)["entries"]] == [90]
    assert get_rejection_reasons(admin_client) == ["unknown_pin"]


@pytest.mark.parametrize("pin", ["1234", "0000"])
def test_response_does_not_reveal_whether_the_pin_matched(device_client, pin):
    response = replay_events(device_client, build_queued_event("in", "08:00", pin=pin))

    assert (response.status_code, response.data) == (204, b"")


def test_rejected_event_stores_no_pin(device_client, database):
    replay_events(device_client, build_queued_event("in", "08:00", pin="864209"))

    assert "864209" not in database.execute(select(ClockEvent.__table__)).one()


def test_clock_out_dated_years_ago_leaves_the_entry_open(device_client, admin_client, staff):
    entry = create_shift(staff, "09:00")

    replay_events(device_client, build_queued_event("out", "09:30", "2000-01-01"))

    assert entry.clock_out is None
    assert get_rejection_reasons(admin_client) == ["implausible_time"]


@pytest.mark.parametrize(
    ("shift", "action", "expected_reason"),
    [
        (("08:00", None), "in", "already_clocked_in"),
        (("08:00", "09:30"), "in", "entry_overlap"),
        (("07:00", "08:00"), "out", "not_clocked_in"),
        (("09:30", None), "out", "implausible_time"),
        (("09:00", None, SUNDAY), "out", "stale_entry"),
    ],
)
def test_event_that_contradicts_the_entries_waits_for_review(
    device_client, admin_client, staff, shift, action, expected_reason
):
    create_shift(staff, *shift)

    replay_events(device_client, build_queued_event(action, "09:00"))

    assert get_rejection_reasons(admin_client) == [expected_reason]


@pytest.mark.parametrize(
    ("bad_event", "expected_reason"),
    [
        (build_queued_event("in", "10:06"), "implausible_time"),
        (build_queued_event("in", "09:59", "2026-12-28"), "implausible_time"),
        (build_queued_event("in", "08:00", occurredAt="0001-01-01T00:00:00+14:00"), "implausible_time"),
        (build_queued_event("in", "08:00", occurredAt="+275760-09-13T00:00:00Z"), "implausible_time"),
        (build_queued_event("in", "08:00", badgeToken="\x00\ud800" * 2000), "unknown_badge"),
        (build_queued_event("in", "08:00", pin="12"), "malformed_event"),
        (build_queued_event("in", "08:00", pin=None), "malformed_event"),
        (build_queued_event("in", "08:00", eventId="1"), "malformed_event"),
        (build_queued_event("pause", "08:00"), "malformed_event"),
        ("text", "malformed_event"),
        (None, "malformed_event"),
    ],
)
def test_bad_event_does_not_block_the_next(device_client, admin_client, bad_event, expected_reason):
    response = replay_events(device_client, bad_event, build_queued_event("in", "09:00"))

    assert response.status_code == 204
    assert count_rows(TimeEntry, TimeEntry.clock_in == parse_local_time("09:00")) == 1
    assert get_rejection_reasons(admin_client) == [expected_reason]


def test_time_of_a_slightly_fast_device_becomes_the_server_time(device_client, admin_client):
    replay_events(device_client, build_queued_event("in", "10:04"))

    assert get_timesheet(admin_client)["entries"][0]["clockIn"] == format_local_time("10:00")


def test_pin_applies_after_four_unknown_pins(device_client):
    replay_unknown_pins(device_client, 4)

    replay_events(device_client, build_queued_event("in", "09:00"))

    assert count_rows(TimeEntry) == 1


def test_pin_waits_for_review_after_five_unknown_pins(device_client, admin_client):
    replay_unknown_pins(device_client, 5)

    replay_events(device_client, build_queued_event("in", "09:00"))

    event = get_timesheet(admin_client)["rejectedEvents"][-1]
    assert (event["reason"], event["staff"]["name"]) == ("pin_limit_reached", "Dana Reyes")
    assert count_rows(TimeEntry) == 0


def test_pin_limit_applies_within_one_batch(device_client):
    replay_events(
        device_client, *(build_queued_event("in", "09:00", pin=str(pin)) for pin in range(1229, 1235))
    )

    assert (count_rows(ClockEvent), count_rows(TimeEntry)) == (6, 0)


def test_pin_limit_does_not_apply_to_badges(device_client, staff):
    replay_unknown_pins(device_client, 5)

    replay_events(device_client, build_queued_event("in", "09:00", badgeToken=staff.badge_token))

    assert count_rows(TimeEntry) == 1


def test_pin_limit_applies_to_one_device(location, device_client):
    replay_unknown_pins(device_client, 5)

    replay_events(create_device_client(DeviceFactory(location=location)), build_queued_event("in", "09:00"))

    assert count_rows(TimeEntry) == 1


def test_pin_limit_ends_at_local_midnight(device_client, clock):
    replay_unknown_pins(device_client, 5)
    clock.move_to(parse_local_time("00:00", TUESDAY))

    replay_events(device_client, build_queued_event("in", "00:00", TUESDAY))

    assert count_rows(TimeEntry) == 1


def test_batch_over_the_limit_is_refused_whole(device_client):
    response = replay_events(device_client, *(build_queued_event("in", "09:00") for _ in range(101)))

    assert get_invalid_fields(response) == {"events"}
    assert count_rows(ClockEvent) == 0
