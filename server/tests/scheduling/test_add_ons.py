from datetime import timedelta

import pytest

from tests.factories import (
    AddOnFactory,
    AppointmentAddOnFactory,
    AppointmentFactory,
    StaffFactory,
    VisitFactory,
)
from tests.scheduling.support import (
    create_booking,
    format_local_time,
    get_refusal,
    post_add_on,
    set_opening_hours,
)
from tests.support import count_rows, get_error, parse_local_time
from tests.visits.support import add_pending_payment
from wagdesk.core.local_time import get_now
from wagdesk.scheduling.models import AppointmentAddOn, AppointmentStatus


@pytest.fixture
def finished_visit(pet, service, groomer):
    """An open Visit whose service ended at 09:30."""
    return VisitFactory(pet=pet, appointment__service=service, appointment__start=parse_local_time("08:30"))


def delete_add_on(client, appointment, add_on):
    return client.delete(f"/appointments/{appointment.id}/addons/{add_on.id}")


def test_add_on_is_assigned_staff_and_room_after_the_service(owner_client, appointment, nail_trim):
    response = post_add_on(owner_client, appointment, nail_trim)
    assert response.status_code == 201
    assert (response.json["staff"]["name"], response.json["room"]["name"]) == ("Dana Reyes", "Table 1")
    assert format_local_time(response.json["start"]) == "11:20"


def test_add_on_is_not_saved_when_nobody_is_clocked_in(owner_client, location, pet, service, nail_trim):
    appointment = AppointmentFactory(pet=pet, service=service, staff=StaffFactory(location=location))
    assert get_refusal(post_add_on(owner_client, appointment, nail_trim)) == ("no_availability", "no_staff")
    assert count_rows(AppointmentAddOn) == 0


def test_add_on_is_refused_when_the_room_is_booked(owner_client, location, appointment, room, nail_trim):
    create_booking(location, "11:30", "12:30", room=room)
    assert get_refusal(post_add_on(owner_client, appointment, nail_trim)) == (
        "no_availability",
        "fully_booked",
    )


def test_add_on_must_end_by_closing(owner_client, location, appointment, nail_trim):
    set_opening_hours(location, "08:00", "11:30")
    assert get_refusal(post_add_on(owner_client, appointment, nail_trim)) == (
        "no_availability",
        "closing_soon",
    )


def test_add_on_is_refused_for_a_later_day(owner_client, pet, service, groomer, nail_trim):
    appointment = AppointmentFactory(pet=pet, service=service, start=get_now() + timedelta(days=1))
    assert get_error(post_add_on(owner_client, appointment, nail_trim)) == (409, "no_availability")


def test_repeated_request_returns_the_stored_add_on(owner_client, appointment, nail_trim):
    first_response = post_add_on(owner_client, appointment, nail_trim)
    assert post_add_on(owner_client, appointment, nail_trim).json == first_response.json
    assert count_rows(AppointmentAddOn) == 1


def test_add_on_after_the_service_has_ended_starts_now(owner_client, finished_visit, nail_trim):
    response = post_add_on(owner_client, finished_visit.appointment, nail_trim)
    assert format_local_time(response.json["start"]) == "10:00"


def test_add_on_of_a_visit_from_an_earlier_day_occupies_staff(owner_client, pet, service, groomer, nail_trim):
    visit = VisitFactory(
        pet=pet, appointment__service=service, appointment__start=get_now() - timedelta(days=3)
    )
    post_add_on(owner_client, visit.appointment, nail_trim)
    assert format_local_time(owner_client.get("/walkin/next-opening").json["start"]) == "10:15"


@pytest.mark.parametrize("send_request", [post_add_on, delete_add_on])
def test_add_ons_cannot_change_during_a_payment(owner_client, pet, finished_visit, nail_trim, send_request):
    add_pending_payment(pet, visit=finished_visit)
    response = send_request(owner_client, finished_visit.appointment, nail_trim)
    assert get_error(response) == (409, "payment_in_progress")


def test_add_on_clears_the_ready_mark(owner_client, finished_visit, nail_trim):
    finished_visit.ready_at = get_now()
    post_add_on(owner_client, finished_visit.appointment, nail_trim)
    assert finished_visit.ready_at is None


@pytest.mark.parametrize(
    "status", [AppointmentStatus.CHECKED_OUT, AppointmentStatus.CANCELLED, AppointmentStatus.NO_SHOW]
)
def test_inactive_appointment_takes_no_add_on(owner_client, appointment, nail_trim, status):
    appointment.status = status
    assert get_error(post_add_on(owner_client, appointment, nail_trim)) == (409, "appointment_not_editable")


def test_add_on_of_another_service_is_not_found(owner_client, location, appointment):
    assert post_add_on(owner_client, appointment, AddOnFactory(service__location=location)).status_code == 404


def test_appointment_of_another_owner_is_not_found(owner_client, location, service, groomer, nail_trim):
    booking = create_booking(location, "10:00", "11:00", service=service)
    assert post_add_on(owner_client, booking, nail_trim).status_code == 404


def test_removal_moves_later_add_ons_up(owner_client, appointment, nail_trim, teeth_brushing):
    post_add_on(owner_client, appointment, nail_trim)
    post_add_on(owner_client, appointment, teeth_brushing)

    assert delete_add_on(owner_client, appointment, nail_trim).status_code == 204

    [remaining] = appointment.add_ons
    assert (remaining.name, format_local_time(remaining.start)) == ("Teeth brushing", "11:20")


def test_later_add_on_keeps_its_time_when_it_cannot_move_up(
    owner_client, location, appointment, room, nail_trim, teeth_brushing
):
    post_add_on(owner_client, appointment, teeth_brushing)
    post_add_on(owner_client, appointment, nail_trim)
    create_booking(location, "11:20", "11:30", room=room)

    delete_add_on(owner_client, appointment, teeth_brushing)

    assert [format_local_time(add_on.start) for add_on in appointment.add_ons] == ["11:30"]


def test_started_add_on_is_removable_within_five_minutes_of_being_added(owner_client, finished_visit):
    record = AppointmentAddOnFactory(
        appointment=finished_visit.appointment, created_at=parse_local_time("09:55")
    )
    assert delete_add_on(owner_client, record.appointment, record.add_on).status_code == 204


def test_started_add_on_is_not_removable_later(owner_client, finished_visit):
    record = AppointmentAddOnFactory(
        appointment=finished_visit.appointment, created_at=parse_local_time("09:54")
    )
    assert get_error(delete_add_on(owner_client, record.appointment, record.add_on)) == (
        409,
        "add_on_started",
    )


def test_removing_an_add_on_that_was_not_added_is_not_found(owner_client, appointment, nail_trim):
    assert delete_add_on(owner_client, appointment, nail_trim).status_code == 404
