import pytest

from tests.factories import AppointmentAddOnFactory, RoomFactory, StaffFactory
from tests.scheduling.support import create_booking, format_local_time, get_refusal, post_add_on
from tests.support import get_error, get_invalid_fields
from wagdesk.audit.operations import list_changes
from wagdesk.scheduling.models import AppointmentStatus
from wagdesk.scheduling.reassignment import reassign_absent_staff


@pytest.fixture
def absent_groomer(location):
    return StaffFactory(location=location, name="Abe Stone")


def reassign_appointment(client, appointment, **body):
    return client.post(f"/admin/appointments/{appointment.id}/reassign", json=body)


def test_absent_staff_member_is_replaced(location, appointment, groomer, absent_groomer):
    appointment.staff = absent_groomer
    add_on = AppointmentAddOnFactory(appointment=appointment, staff=absent_groomer)
    reassign_absent_staff(location, appointment)
    assert (appointment.staff, add_on.staff) == (groomer, groomer)


def test_absent_staff_member_stays_when_nobody_is_free(location, appointment, groomer, absent_groomer):
    appointment.staff = absent_groomer
    create_booking(location, "11:00", "12:00", staff=groomer)
    reassign_absent_staff(location, appointment)
    assert appointment.staff == absent_groomer


def test_replacement_does_their_parallel_add_on_after_the_service(
    owner_client, appointment, groomer, absent_groomer, teeth_brushing
):
    appointment.staff = absent_groomer
    post_add_on(owner_client, appointment, teeth_brushing)
    owner_client.post(f"/appointments/{appointment.id}/checkin")
    [add_on] = appointment.add_ons
    assert (appointment.staff, add_on.staff, format_local_time(add_on.start)) == (groomer, groomer, "11:20")


def test_absent_staff_member_stays_when_the_parallel_add_on_cannot_move(
    owner_client, location, appointment, groomer, absent_groomer, teeth_brushing
):
    appointment.staff = absent_groomer
    create_booking(location, "11:20", "12:00", staff=groomer)
    post_add_on(owner_client, appointment, teeth_brushing)
    owner_client.post(f"/appointments/{appointment.id}/checkin")
    [add_on] = appointment.add_ons
    assert (appointment.staff, format_local_time(add_on.start)) == (absent_groomer, "10:20")
    assert appointment.status is AppointmentStatus.CHECKED_IN


def test_clocked_in_staff_member_stays(location, appointment, groomer, second_groomer):
    create_booking(location, "08:00", "10:00", staff=groomer)
    reassign_absent_staff(location, appointment)
    assert appointment.staff == groomer


def test_staff_and_room_are_reassigned(desk_client, location, appointment, second_groomer):
    room = RoomFactory(location=location, name="Table 2")
    booking = reassign_appointment(desk_client, appointment, staffId=second_groomer.id, roomId=room.id).json
    assert (booking["staff"]["name"], booking["room"]["name"]) == ("Lee Park", "Table 2")


def test_reassignment_records_who_made_it(desk_client, appointment, second_groomer):
    reassign_appointment(desk_client, appointment, staffId=second_groomer.id)
    [change] = list_changes([appointment.id])
    assert (change.actor_name, change.summary) == ("Noor Aziz", "Reassigned to Lee Park")


def test_add_ons_of_the_previous_staff_member_follow(desk_client, appointment, groomer, second_groomer):
    AppointmentAddOnFactory(appointment=appointment, staff=groomer)
    [add_on] = reassign_appointment(desk_client, appointment, staffId=second_groomer.id).json["addOns"]
    assert add_on["staff"]["name"] == "Lee Park"


def test_busy_staff_member_is_refused(desk_client, location, appointment, second_groomer):
    create_booking(location, "11:00", "12:00", staff=second_groomer)
    response = reassign_appointment(desk_client, appointment, staffId=second_groomer.id)
    assert get_refusal(response) == ("slot_conflict", "staff_busy")


def test_full_room_refuses_the_whole_reassignment(
    desk_client, location, appointment, groomer, second_groomer
):
    room = create_booking(location, "11:00", "12:00", room=RoomFactory(location=location)).room
    response = reassign_appointment(desk_client, appointment, staffId=second_groomer.id, roomId=room.id)
    assert get_refusal(response) == ("slot_conflict", "room_full")
    assert appointment.staff == groomer


def test_room_of_another_type_is_refused(desk_client, location, appointment):
    tub = RoomFactory(location=location, room_type="tub")
    assert get_invalid_fields(reassign_appointment(desk_client, appointment, roomId=tub.id)) == {"roomId"}


def test_empty_reassignment_is_refused(desk_client, appointment):
    assert get_invalid_fields(reassign_appointment(desk_client, appointment)) == {"staffId"}


def test_checked_out_appointment_cannot_be_reassigned(desk_client, appointment, second_groomer):
    appointment.status = AppointmentStatus.CHECKED_OUT
    response = reassign_appointment(desk_client, appointment, staffId=second_groomer.id)
    assert get_error(response) == (409, "appointment_not_editable")


@pytest.mark.parametrize(("field", "factory"), [("staffId", StaffFactory), ("roomId", RoomFactory)])
def test_id_of_another_location_is_not_found(desk_client, appointment, field, factory):
    assert reassign_appointment(desk_client, appointment, **{field: factory().id}).status_code == 404


def test_options_list_skilled_staff_and_matching_rooms(
    desk_client, location, appointment, second_groomer, absent_groomer
):
    RoomFactory(location=location, name="Tub 1", room_type="tub")
    booked_room = RoomFactory(location=location, name="Table 2")
    create_booking(location, "11:00", "12:00", staff=second_groomer, room=booked_room)

    options = desk_client.get(f"/admin/appointments/{appointment.id}/reassignment-options").json

    assert [(staff["name"], staff["available"], staff["clockedIn"]) for staff in options["staff"]] == [
        ("Abe Stone", True, False),
        ("Dana Reyes", True, True),
        ("Lee Park", False, True),
    ]
    assert {room["name"]: room["available"] for room in options["rooms"]} == {
        "Table 1": True,
        "Table 2": False,
    }
