from collections import Counter
from uuid import uuid4

import pytest

from tests.clients import create_staff_client
from tests.factories import StaffFactory
from tests.staff.support import SUNDAY, create_shift, format_local_time, post_clock_event
from tests.support import (
    DEFAULT_DAY,
    count_rows,
    get_error,
    get_invalid_fields,
    parse_local_time,
    run_concurrently,
)
from wagdesk.staff.models import TimeEntry


@pytest.fixture
def stale_entry(staff):
    return create_shift(staff, "09:00", day=SUNDAY)


def test_badge_clock_in_opens_an_entry(badge_client):
    entry = post_clock_event(badge_client, "in").json

    assert (entry["clockIn"], entry["clockOut"], entry["method"]) == (format_local_time("10:00"), None, "qr")


def test_clock_out_closes_the_open_entry(badge_client, clock):
    entry_id = post_clock_event(badge_client, "in").json["id"]
    clock.move_to(parse_local_time("10:05"))

    entry = post_clock_event(badge_client, "out").json

    assert (entry["id"], entry["clockOut"], entry["durationMin"]) == (entry_id, format_local_time("10:05"), 5)


def test_second_clock_in_is_refused(staff_client):
    post_clock_event(staff_client, "in")

    assert get_error(post_clock_event(staff_client, "in")) == (409, "already_clocked_in")


def test_clock_out_without_clock_in_is_refused(staff_client):
    assert get_error(post_clock_event(staff_client, "out")) == (409, "not_clocked_in")


def test_clock_in_resent_after_clock_out_opens_nothing(staff_client):
    event_id = uuid4()
    post_clock_event(staff_client, "in", eventId=event_id)
    closed_entry = post_clock_event(staff_client, "out").json

    assert post_clock_event(staff_client, "in", eventId=event_id).json == closed_entry
    assert count_rows(TimeEntry) == 1


def test_event_id_of_another_person_is_refused(location, device, staff_client):
    event_id = uuid4()
    post_clock_event(staff_client, "in", eventId=event_id)
    other_client = create_staff_client(device, StaffFactory(location=location))

    assert get_error(post_clock_event(other_client, "in", eventId=event_id)) == (409, "duplicate_event")


def test_simultaneous_clock_ins_store_one_entry(staff_client):
    responses = run_concurrently(lambda _: post_clock_event(staff_client, "in"))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 19}
    assert count_rows(TimeEntry) == 1


def test_shift_across_a_clock_change_has_its_elapsed_duration(device, staff, clock):
    clock.move_to(parse_local_time("22:00", "2027-11-06"))
    post_clock_event(create_staff_client(device, staff), "in")
    clock.move_to(parse_local_time("06:00", "2027-11-07"))

    entry = post_clock_event(create_staff_client(device, staff), "out").json

    assert entry["durationMin"] == 9 * 60
    assert count_rows(TimeEntry) == 1


@pytest.mark.parametrize("action", ["in", "out"])
def test_stale_entry_needs_its_real_end_time(staff_client, stale_entry, action):
    assert get_error(post_clock_event(staff_client, action)) == (409, "stale_entry")
    assert stale_entry.clock_out is None


def test_stale_entry_closes_at_the_stated_time_and_is_marked_for_review(staff_client, stale_entry):
    entry = post_clock_event(staff_client, "out", staleClockOut=format_local_time("17:00", SUNDAY)).json

    assert (entry["id"], entry["durationMin"], entry["needsReview"]) == (str(stale_entry.id), 480, True)


def test_one_request_closes_the_stale_entry_and_clocks_in(staff_client, stale_entry):
    entry = post_clock_event(staff_client, "in", staleClockOut=format_local_time("17:00", SUNDAY)).json

    assert (entry["clockIn"], entry["needsReview"]) == (format_local_time("10:00"), False)
    assert stale_entry.clock_out == parse_local_time("17:00", SUNDAY)


@pytest.mark.parametrize(
    ("clock_time", "day"),
    [("08:59", SUNDAY), ("09:01", DEFAULT_DAY), ("10:01", DEFAULT_DAY)],
    ids=["before_clock_in", "over_24_hours", "future"],
)
def test_impossible_end_time_is_refused(staff_client, stale_entry, clock_time, day):
    response = post_clock_event(staff_client, "out", staleClockOut=format_local_time(clock_time, day))

    assert get_invalid_fields(response) == {"staleClockOut"}


def test_current_entry_cannot_be_given_an_end_time(staff_client, staff):
    create_shift(staff, "08:00")

    response = post_clock_event(staff_client, "out", staleClockOut=format_local_time("09:00"))

    assert get_error(response) == (409, "no_stale_entry")
