from datetime import timedelta
from decimal import Decimal

import pytest

from tests.clients import create_owner_client
from tests.factories import (
    AddOnFactory,
    AppointmentAddOnFactory,
    OwnerFactory,
    PetFactory,
    RoomFactory,
    ServiceFactory,
    StaffFactory,
    TimeEntryFactory,
)
from tests.scheduling.support import (
    create_booking,
    create_covering_membership,
    create_on_duty_staff,
    format_local_time,
    get_refusal,
    set_opening_hours,
)
from tests.support import DEFAULT_DAY, get_invalid_fields, parse_local_time, record_queries
from wagdesk.core.local_time import get_now
from wagdesk.scheduling.models import AppointmentStatus


@pytest.fixture
def get_slot(clock, device, owner, service):
    """Request the slot of `service` in a session that is opened at the given local time."""

    def send_request(clock_time="10:00", day=DEFAULT_DAY, **query):
        clock.move_to(parse_local_time(clock_time, day))
        client = create_owner_client(device, owner)
        return client.get("/walkin/slot", query_string={"serviceId": service.id, **query})

    return send_request


def test_slot_at_10_07_starts_at_10_15_with_staff_and_room(get_slot, groomer):
    slot = get_slot("10:07").json
    assert (format_local_time(slot["start"]), format_local_time(slot["end"])) == ("10:15", "11:15")
    assert (slot["staff"]["name"], slot["room"]["name"]) == ("Dana Reyes", "Table 1")


def test_slot_may_end_exactly_at_closing(get_slot, location, service, groomer):
    set_opening_hours(location, "08:00", "17:00")
    service.duration_min = 45
    assert format_local_time(get_slot("16:15").json["start"]) == "16:15"


def test_slot_may_not_end_after_closing(get_slot, location, service, groomer):
    set_opening_hours(location, "08:00", "17:00")
    service.duration_min = 45
    assert get_refusal(get_slot("16:16")) == ("no_availability", "closing_soon")


def test_add_ons_must_end_by_closing(get_slot, groomer, nail_trim):
    assert get_refusal(get_slot("17:00", addOnIds=nail_trim.id)) == ("no_availability", "closing_soon")


def test_slot_may_end_at_midnight(get_slot, location, groomer):
    set_opening_hours(location, "08:00", "24:00")
    assert format_local_time(get_slot("22:50").json["start"]) == "23:00"


def test_opening_time_follows_the_clock_change(get_slot, clock, location):
    set_opening_hours(location, "09:00", "17:00")
    clock.move_to(parse_local_time("08:30", "2027-03-14"))
    create_on_duty_staff(location, "Dana Reyes")
    assert get_slot("08:30", "2027-03-14").json["start"] == "2027-03-14T13:00:00+00:00"


def test_closed_weekday_is_reported_as_closed(get_slot, location, groomer):
    location.opening_hours = []
    assert get_refusal(get_slot()) == ("no_availability", "closed")


@pytest.mark.parametrize("clock_time", ["05:00", "18:00"])
def test_unstaffed_time_outside_opening_hours_is_reported_as_closed(get_slot, clock_time):
    assert get_refusal(get_slot(clock_time)) == ("no_availability", "closed")


def test_busy_day_is_reported_as_fully_booked(get_slot, location, groomer):
    create_booking(location, "10:00", "17:30", staff=groomer)
    assert get_refusal(get_slot()) == ("no_availability", "fully_booked")


def test_clocked_out_staff_get_no_walk_in(get_slot, location):
    TimeEntryFactory(staff=StaffFactory(location=location), clock_out=get_now())
    assert get_refusal(get_slot()) == ("no_availability", "no_staff")


def test_staff_with_stale_time_entry_get_no_walk_in(get_slot, location):
    TimeEntryFactory(staff=StaffFactory(location=location), clock_in=get_now() - timedelta(hours=17))
    assert get_refusal(get_slot()) == ("no_availability", "no_staff")


def test_inactive_staff_get_no_walk_in(get_slot, groomer):
    groomer.active = False
    assert get_refusal(get_slot()) == ("no_availability", "no_staff")


def test_archived_room_gets_no_walk_in(get_slot, groomer, room):
    room.archived = True
    assert get_refusal(get_slot()) == ("no_availability", "no_room")


@pytest.mark.parametrize(
    ("status", "expected_start"),
    [
        (AppointmentStatus.SCHEDULED, "11:15"),
        (AppointmentStatus.CHECKED_IN, "11:15"),
        (AppointmentStatus.CHECKED_OUT, "10:00"),
        (AppointmentStatus.CANCELLED, "10:00"),
        (AppointmentStatus.NO_SHOW, "10:00"),
    ],
)
def test_only_active_appointments_and_their_add_ons_occupy_staff(
    get_slot, location, groomer, status, expected_start
):
    booking = create_booking(location, "10:00", "11:00", staff=groomer, status=status)
    AppointmentAddOnFactory(appointment=booking, staff=groomer)
    assert format_local_time(get_slot().json["start"]) == expected_start


def test_checked_out_appointment_counts_towards_assigned_minutes(get_slot, location, groomer, second_groomer):
    create_booking(location, "08:00", "09:00", staff=groomer, status=AppointmentStatus.CHECKED_OUT)
    assert get_slot().json["staff"]["name"] == "Lee Park"


@pytest.mark.parametrize("encode_ids", [",".join, list])
def test_add_on_ids_are_comma_separated_or_repeated(get_slot, groomer, nail_trim, teeth_brushing, encode_ids):
    slot = get_slot(addOnIds=encode_ids([str(nail_trim.id), str(teeth_brushing.id)])).json
    assert [add_on["name"] for add_on in slot["addOns"]] == ["Nail trim", "Teeth brushing"]
    assert (format_local_time(slot["estimatedReadyAt"]), slot["total"]) == ("11:25", "105.00")


def test_add_on_ids_may_be_empty(get_slot, groomer):
    assert get_slot(addOnIds="").json["addOns"] == []


def test_malformed_add_on_id_is_refused(get_slot):
    assert get_invalid_fields(get_slot(addOnIds="nail-trim")) == {"addOnIds.0"}


def test_add_on_of_another_service_is_not_found(get_slot, location, groomer):
    assert get_slot(addOnIds=AddOnFactory(service__location=location).id).status_code == 404


def test_service_of_another_location_is_not_found(get_slot):
    assert get_slot(serviceId=ServiceFactory().id).status_code == 404


def test_pet_of_another_owner_is_not_found(get_slot, location):
    assert get_slot(petId=PetFactory(owner=OwnerFactory(location=location)).id).status_code == 404


def test_total_of_covered_service_is_the_taxed_add_ons(get_slot, location, pet, service, groomer, nail_trim):
    location.tax_rate = Decimal(8)
    create_covering_membership(pet, service)
    assert get_slot(petId=pet.id, addOnIds=nail_trim.id).json["total"] == "16.20"


def test_query_count_does_not_depend_on_slots_staff_or_bookings(owner_client, location, service, groomer):
    url = f"/walkin/slot?serviceId={service.id}"
    with record_queries() as empty_day_statements:
        owner_client.get(url)
    for staff in [groomer, *(create_on_duty_staff(location, f"Groomer {index}") for index in range(5))]:
        booking = create_booking(location, "10:00", "16:00", staff=staff, room=RoomFactory(location=location))
        AppointmentAddOnFactory(appointment=booking, staff=staff)

    with record_queries() as busy_day_statements:
        response = owner_client.get(url)

    assert format_local_time(response.json["start"]) == "16:15"
    assert len(busy_day_statements) == len(empty_day_statements)
