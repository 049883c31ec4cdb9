import pytest

from tests.factories import AppointmentAddOnFactory, AppointmentFactory, StaffFactory
from tests.scheduling.support import create_booking, format_local_time
from tests.support import DEFAULT_DAY, parse_local_time, record_queries


def get_free_times(client, service, **query):
    query_string = {"serviceId": service.id, "date": DEFAULT_DAY, **query}
    return client.get("/admin/appointments/free-times", query_string=query_string).json


def list_free_starts(client, service, **query):
    return [format_local_time(slot["start"]) for slot in get_free_times(client, service, **query)["slots"]]


def test_list_has_the_appointments_of_the_local_day(desk_client, pet):
    for clock_time, day in [("23:45", "2027-01-11"), ("23:30", "2027-01-12"), ("00:00", "2027-01-12")]:
        AppointmentFactory(pet=pet, start=parse_local_time(clock_time, day))
    appointments = desk_client.get("/admin/appointments?date=2027-01-12").json
    assert [format_local_time(appointment["start"]) for appointment in appointments] == ["00:00", "23:30"]


def test_list_names_the_owner(desk_client, owner, appointment):
    [booking] = desk_client.get("/admin/appointments").json
    assert (booking["ownerId"], booking["ownerName"]) == (str(owner.id), "Sam Keller")


def test_list_omits_other_locations(desk_client):
    AppointmentFactory()
    assert desk_client.get("/admin/appointments").json == []


def test_list_query_count_does_not_depend_on_appointments(desk_client, location, appointment):
    with record_queries() as initial_statements:
        desk_client.get("/admin/appointments")
    for _ in range(3):
        AppointmentAddOnFactory(appointment=create_booking(location, "12:00", "13:00"))

    with record_queries() as statements:
        assert len(desk_client.get("/admin/appointments").json) == 4

    assert len(statements) == len(initial_statements)


def test_columns_are_the_active_or_booked_staff(admin_client, location, groomer):
    StaffFactory(location=location, name="Abe Stone", active=False)
    create_booking(
        location, "12:00", "13:00", staff=StaffFactory(location=location, name="Lee Park", active=False)
    )
    columns = admin_client.get("/admin/appointments/day-layout").json["staff"]
    assert [(staff["name"], staff["clockedIn"]) for staff in columns] == [
        ("Dana Reyes", True),
        ("Lee Park", False),
    ]


def test_layout_has_the_opening_hours(desk_client):
    layout = desk_client.get("/admin/appointments/day-layout?date=2027-01-12").json
    assert (layout["opensAt"], layout["closesAt"]) == (
        "2027-01-12T13:00:00+00:00",
        "2027-01-12T23:00:00+00:00",
    )


def test_free_times_skip_the_past_and_bookings(desk_client, location, service, groomer):
    create_booking(location, "11:15", "16:45", staff=groomer)
    assert list_free_starts(desk_client, service) == ["10:00", "10:15", "16:45", "17:00"]


def test_free_times_of_one_staff_member(desk_client, location, service, groomer, second_groomer):
    create_booking(location, "10:00", "17:00", staff=groomer)
    assert list_free_starts(desk_client, service, staffId=groomer.id) == ["17:00"]


def test_free_times_skip_the_appointments_of_the_pet(
    desk_client, location, pet, service, groomer, second_groomer
):
    create_booking(location, "10:00", "17:00", pet=pet, staff=groomer)
    assert list_free_starts(desk_client, service, petId=pet.id) == ["17:00"]


def test_free_times_of_a_move_release_its_time_and_fit_its_add_ons(
    desk_client, service, appointment, groomer
):
    AppointmentAddOnFactory(appointment=appointment, staff=groomer)
    starts = list_free_starts(desk_client, service, appointmentId=appointment.id)
    assert (starts[0], starts[-1]) == ("10:00", "16:45")


@pytest.mark.parametrize(
    ("day", "expected_message"),
    [("2027-01-10", "This day has passed."), ("2027-01-11", "This day is fully booked.")],
)
def test_day_without_free_times_has_a_reason(desk_client, location, service, groomer, day, expected_message):
    create_booking(location, "10:00", "18:00", staff=groomer)
    free_times = get_free_times(desk_client, service, date=day)
    assert (free_times["slots"], free_times["unavailability"]["message"]) == ([], expected_message)
