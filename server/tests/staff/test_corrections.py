from collections import Counter

import pytest

from tests.factories import StaffFactory, TimeEntryFactory
from tests.staff.support import SUNDAY, create_shift, format_local_time
from tests.support import get_error, get_invalid_fields, run_concurrently


def post_entry(client, staff_id, start_time, end_time=None):
    body = {"staffId": staff_id, "clockIn": format_local_time(start_time), "reason": "Forgot badge"}
    if end_time:
        body["clockOut"] = format_local_time(end_time)
    return client.post("/admin/timesheet/entries", json=body)


def patch_entry(client, entry, **changes):
    return client.patch(f"/admin/timesheet/entries/{entry.id}", json={"reason": "Left early", **changes})


@pytest.fixture
def entry(staff):
    return create_shift(staff, "07:00", "09:00")


def test_correction_keeps_the_previous_times_and_the_reason(admin_client, entry):
    corrected_entry = patch_entry(admin_client, entry, clockOut=format_local_time("08:30")).json

    [correction] = corrected_entry["corrections"]
    assert corrected_entry["durationMin"] == 90
    assert correction["previousClockIn"] == format_local_time("07:00")
    assert correction["previousClockOut"] == format_local_time("09:00")
    assert correction["reason"] == "Left early"


def test_correction_clears_the_review_mark(admin_client, staff):
    entry = create_shift(staff, "07:00", "09:00", needs_review=True)

    assert patch_entry(admin_client, entry, clockOut=format_local_time("08:30")).json["needsReview"] is False


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({}, "clockIn"),
        ({"clockOut": format_local_time("08:00"), "reason": " "}, "reason"),
        ({"clockIn": format_local_time("10:01")}, "clockIn"),
        ({"clockOut": format_local_time("10:01")}, "clockOut"),
        ({"clockOut": format_local_time("06:59")}, "clockOut"),
        ({"clockIn": format_local_time("08:59", SUNDAY)}, "clockOut"),
    ],
)
def test_invalid_correction_names_its_field(admin_client, entry, changes, expected_field):
    assert get_invalid_fields(patch_entry(admin_client, entry, **changes)) == {expected_field}


def test_correction_cannot_overlap_the_open_entry(admin_client, staff, entry):
    create_shift(staff, "09:30")

    response = patch_entry(admin_client, entry, clockOut=format_local_time("09:31"))

    assert get_error(response) == (409, "entry_overlap")
    assert (
        response.json["message"] == "That overlaps the shift Dana Reyes started at 9:30 AM on Jan 11, 2027."
    )


def test_correction_of_a_stale_entry_needs_an_end_time(admin_client, staff):
    stale_entry = create_shift(staff, "09:00", day=SUNDAY)

    response = patch_entry(admin_client, stale_entry, clockIn=format_local_time("08:00", SUNDAY))

    assert get_invalid_fields(response) == {"clockOut"}


def test_missed_entry_is_stored_as_manual_with_its_reason(admin_client, staff):
    entry = post_entry(admin_client, staff.id, "07:00", "09:00").json

    assert (entry["method"], entry["durationMin"]) == ("manual", 120)
    assert [correction["reason"] for correction in entry["corrections"]] == ["Forgot badge"]


def test_missed_entry_without_an_end_clocks_the_person_in(admin_client, staff_client, staff):
    post_entry(admin_client, staff.id, "08:00")

    assert staff_client.get("/staff/clock").json["clockedInSince"] == format_local_time("08:00")


@pytest.mark.parametrize(
    "times", [("06:00", "07:01"), ("08:59", "09:30"), ("07:30", "08:00"), ("06:00", "09:30"), ("06:00", None)]
)
def test_missed_entry_cannot_overlap_another(admin_client, staff, entry, times):
    assert get_error(post_entry(admin_client, staff.id, *times)) == (409, "entry_overlap")


@pytest.mark.parametrize("times", [("06:00", "07:00"), ("09:00", "09:30")])
def test_missed_entry_can_be_adjacent_to_another(admin_client, staff, entry, times):
    assert post_entry(admin_client, staff.id, *times).status_code == 201


def test_simultaneous_additions_store_one_entry(admin_client, staff):
    staff_id = staff.id

    responses = run_concurrently(lambda _: post_entry(admin_client, staff_id, "07:00", "09:00"))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}


def test_entry_of_another_location_is_not_found(admin_client):
    assert (
        patch_entry(admin_client, TimeEntryFactory(), clockOut=format_local_time("09:30")).status_code == 404
    )


def test_staff_of_another_location_is_not_found(admin_client):
    assert post_entry(admin_client, StaffFactory().id, "07:00", "09:00").status_code == 404
