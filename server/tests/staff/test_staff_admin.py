from collections import Counter

import pytest

from tests.factories import AppointmentAddOnFactory, AppointmentFactory, LocationFactory, StaffFactory
from tests.staff.support import SUNDAY, TUESDAY, create_shift, format_local_time, get_timesheet
from tests.support import get_error, get_invalid_fields, parse_local_time, run_concurrently
from wagdesk.scheduling.models import AppointmentStatus


def post_staff(client, **fields):
    return client.post("/admin/staff", json={"name": "Ari Lee", "pin": "0042", **fields})


def patch_staff(client, staff, **changes):
    return client.patch(f"/admin/staff/{staff.id}", json=changes)


def is_pin_accepted(client, pin):
    return client.post("/staff/identify", json={"pin": pin}).status_code == 200


def test_new_staff_member_is_identified_by_their_pin(admin_client, device_client):
    post_staff(admin_client)

    assert is_pin_accepted(device_client, "0042")


def test_record_has_the_badge_token_and_no_pin(admin_client):
    assert set(post_staff(admin_client).json) == {
        "id",
        "locationId",
        "name",
        "badgeToken",
        "skillTags",
        "active",
        "clockedInSince",
    }


def test_new_staff_member_may_name_their_own_location(admin_client, location):
    assert post_staff(admin_client, locationId=location.id).json["locationId"] == str(location.id)


def test_staff_member_cannot_be_added_to_another_location(admin_client):
    assert post_staff(admin_client, locationId=LocationFactory().id).status_code == 404


def test_staff_member_cannot_move_to_another_location(admin_client, staff):
    assert patch_staff(admin_client, staff, locationId=LocationFactory().id).status_code == 404


def test_skill_tags_are_normalized(admin_client):
    assert post_staff(admin_client, skillTags=["Nails ", "nails"]).json["skillTags"] == ["nails"]


def test_list_shows_who_is_clocked_in_at_this_location(admin_client, location, staff):
    create_shift(staff, "08:00")
    StaffFactory(location=location, name="Ari Lee")
    StaffFactory()

    members = [(member["name"], member["clockedInSince"]) for member in admin_client.get("/admin/staff").json]

    assert members == [("Ari Lee", None), ("Dana Reyes", format_local_time("08:00"))]


@pytest.mark.parametrize("path", ["/admin/staff", "/admin/timesheet"])
def test_desk_session_cannot_read_badges_or_hours(desk_client, path):
    assert desk_client.get(path).status_code == 403


@pytest.mark.parametrize("pin", ["1234", "123", "1234567", "12a4"])
def test_duplicate_or_malformed_pin_is_a_field_error(admin_client, staff, pin):
    assert get_invalid_fields(post_staff(admin_client, pin=pin)) == {"pin"}


def test_pin_cannot_be_reset_to_that_of_a_colleague(admin_client, location, staff):
    assert get_invalid_fields(patch_staff(admin_client, StaffFactory(location=location), pin="1234")) == {
        "pin"
    }


def test_pin_can_repeat_at_another_location(admin_client):
    StaffFactory(pin="0042")

    assert post_staff(admin_client).status_code == 201


def test_simultaneous_creations_assign_a_pin_once(admin_client):
    responses = run_concurrently(lambda _: post_staff(admin_client))

    assert Counter(response.status_code for response in responses) == {201: 1, 422: 19}


def test_pin_reset_replaces_the_old_pin(admin_client, device_client, staff):
    patch_staff(admin_client, staff, pin="567890")

    assert is_pin_accepted(device_client, "567890")
    assert not is_pin_accepted(device_client, "1234")


def test_pin_reset_closes_the_sessions_of_the_old_pin(admin_client, staff_client, staff):
    patch_staff(admin_client, staff, pin="567890")

    assert get_error(staff_client.get("/staff/clock")) == (401, "session_expired")


def test_renaming_keeps_the_other_fields(admin_client, device_client, staff):
    record = patch_staff(admin_client, staff, name="Dana Cole").json

    assert (record["name"], record["skillTags"]) == ("Dana Cole", ["grooming"])
    assert is_pin_accepted(device_client, "1234")


def test_deactivation_disables_the_pin(admin_client, device_client, staff):
    patch_staff(admin_client, staff, active=False)

    assert not is_pin_accepted(device_client, "1234")


def test_deactivation_closes_the_open_entry_for_review(admin_client, staff):
    entry = create_shift(staff, "08:00")

    patch_staff(admin_client, staff, active=False)

    assert (entry.clock_out, entry.needs_review) == (parse_local_time("10:00"), True)


def test_deactivation_gives_a_stale_entry_no_end_time(admin_client, staff):
    entry = create_shift(staff, "08:00", day=SUNDAY)

    patch_staff(admin_client, staff, active=False)

    assert (staff.active, entry.clock_out) == (False, None)


def test_archived_person_leaves_the_list_and_stays_in_the_timesheet(admin_client, staff):
    create_shift(staff, "07:00", "09:00")

    admin_client.delete(f"/admin/staff/{staff.id}")

    assert admin_client.get("/admin/staff").json == []
    assert get_timesheet(admin_client)["entries"][0]["staff"]["name"] == "Dana Reyes"


def test_pin_of_an_archived_person_can_be_reused(admin_client, staff):
    admin_client.delete(f"/admin/staff/{staff.id}")

    assert post_staff(admin_client, pin="1234").status_code == 201


def test_upcoming_appointment_prevents_archiving(admin_client, staff, pet):
    AppointmentFactory(pet=pet, staff=staff, start=parse_local_time("14:00", TUESDAY))

    response = admin_client.delete(f"/admin/staff/{staff.id}")

    assert get_error(response) == (409, "record_in_use")
    assert "Jan 12, 2027 at 2:00 PM" in response.json["message"]


def test_upcoming_add_on_prevents_archiving(admin_client, staff, pet):
    AppointmentAddOnFactory(appointment__pet=pet, staff=staff)

    assert get_error(admin_client.delete(f"/admin/staff/{staff.id}")) == (409, "record_in_use")


def test_past_and_cancelled_appointments_allow_archiving(admin_client, staff, pet):
    AppointmentFactory(pet=pet, staff=staff, start=parse_local_time("08:00"))
    AppointmentFactory(pet=pet, staff=staff, status=AppointmentStatus.CANCELLED)

    assert admin_client.delete(f"/admin/staff/{staff.id}").status_code == 204


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_staff_of_another_location_is_not_found(admin_client, method):
    assert admin_client.open(f"/admin/staff/{StaffFactory().id}", method=method, json={}).status_code == 404
