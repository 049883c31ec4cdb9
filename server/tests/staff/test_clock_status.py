from tests.staff.support import SUNDAY, TUESDAY, create_shift, format_local_time
from tests.support import get_error, parse_local_time


def identify_by_pin(client, pin="1234"):
    return client.post("/staff/identify", json={"pin": pin})


def test_identification_names_a_person_who_is_clocked_out(device_client, staff):
    assert identify_by_pin(device_client).json["staff"] == {
        "id": str(staff.id),
        "name": "Dana Reyes",
        "clockedIn": False,
        "clockedInSince": None,
        "staleEntry": None,
        "minutesToday": 0,
        "minutesThisWeek": 0,
    }


def test_wrong_pin_reports_the_attempts_left(device_client, staff):
    response = identify_by_pin(device_client, "0000")

    assert get_error(response) == (401, "invalid_credentials")
    assert response.json["details"] == {"attemptsLeft": 4}


def test_status_gives_the_start_of_the_open_entry(staff_client, staff):
    create_shift(staff, "08:02")

    status = staff_client.get("/staff/clock").json

    assert (status["clockedIn"], status["clockedInSince"]) == (True, format_local_time("08:02"))


def test_minutes_count_from_midnight_and_from_monday(device_client, staff, clock):
    create_shift(staff, "09:00", "17:00", day=SUNDAY)
    create_shift(staff, "09:00", "12:00")
    create_shift(staff, "08:02", day=TUESDAY)
    clock.move_to(parse_local_time("10:07", TUESDAY))

    status = identify_by_pin(device_client).json["staff"]

    assert (status["minutesToday"], status["minutesThisWeek"]) == (125, 305)


def test_overnight_shift_counts_from_midnight(device_client, staff):
    create_shift(staff, "22:00", day=SUNDAY)

    assert identify_by_pin(device_client).json["staff"]["minutesToday"] == 600


def test_scan_a_day_after_clock_in_reports_a_stale_entry(device_client, staff, clock):
    entry = create_shift(staff, "09:00")
    clock.move_to(parse_local_time("09:00", TUESDAY))

    status = identify_by_pin(device_client).json["staff"]

    assert (status["clockedIn"], status["minutesThisWeek"]) == (False, 0)
    assert status["staleEntry"] == {
        "id": str(entry.id),
        "clockIn": format_local_time("09:00"),
        "latestClockOut": format_local_time("09:00", TUESDAY),
    }


def test_entry_of_exactly_sixteen_hours_is_not_stale(device_client, staff):
    create_shift(staff, "18:00", day=SUNDAY)

    assert identify_by_pin(device_client).json["staff"]["staleEntry"] is None
