import pytest

from tests.factories import AppointmentAddOnFactory, AppointmentFactory
from tests.scheduling.support import create_booking, format_local_time, format_timestamp, get_refusal
from tests.support import DEFAULT_DAY, get_error
from wagdesk.audit.operations import list_changes
from wagdesk.scheduling.models import AppointmentStatus
from wagdesk.scheduling.tasks import mark_no_shows


def move_appointment(client, appointment, start, day=DEFAULT_DAY):
    return client.post(
        f"/admin/appointments/{appointment.id}/move", json={"start": format_timestamp(start, day)}
    )


def cancel_appointment(client, appointment, **body):
    return client.post(f"/admin/appointments/{appointment.id}/cancel", json=body)


def test_move_may_overlap_the_previous_time(desk_client, appointment):
    assert format_local_time(move_appointment(desk_client, appointment, "10:45").json["end"]) == "11:45"


def test_move_keeps_a_free_staff_member(desk_client, location, appointment, groomer, second_groomer):
    create_booking(location, "08:00", "10:00", staff=groomer)
    assert move_appointment(desk_client, appointment, "14:00").json["staff"]["name"] == "Dana Reyes"


def test_move_replaces_a_busy_staff_member(desk_client, location, appointment, groomer, second_groomer):
    create_booking(location, "14:00", "15:00", staff=groomer)
    assert move_appointment(desk_client, appointment, "14:00").json["staff"]["name"] == "Lee Park"


def test_add_ons_move_along(desk_client, appointment, groomer):
    AppointmentAddOnFactory(appointment=appointment, staff=groomer)
    [add_on] = move_appointment(desk_client, appointment, "14:00", "2027-01-12").json["addOns"]
    assert add_on["start"] == format_timestamp("15:00", "2027-01-12")


def test_move_is_refused_when_an_add_on_does_not_fit(desk_client, appointment, groomer):
    AppointmentAddOnFactory(appointment=appointment, staff=groomer)
    response = move_appointment(desk_client, appointment, "17:00")
    assert get_refusal(response) == ("slot_conflict", "add_on_unavailable")
    assert format_local_time(appointment.start) == "10:20"


def test_move_rebooks_a_no_show(desk_client, appointment):
    appointment.status = AppointmentStatus.NO_SHOW
    assert move_appointment(desk_client, appointment, "14:00").json["status"] == "scheduled"


def test_no_show_of_an_archived_pet_is_not_rebooked(desk_client, appointment, pet):
    appointment.status = AppointmentStatus.NO_SHOW
    pet.archived = True
    assert get_error(move_appointment(desk_client, appointment, "14:00")) == (409, "appointment_not_editable")


def test_checked_in_appointment_cannot_be_moved(desk_client, appointment):
    appointment.status = AppointmentStatus.CHECKED_IN
    assert get_error(move_appointment(desk_client, appointment, "14:00")) == (409, "appointment_not_editable")


def test_move_mails_both_times(desk_client, appointment, mailer):
    move_appointment(desk_client, appointment, "14:00")
    [message] = mailer.messages
    assert "at 10:20 AM has moved to:\n\nMonday, Jan 11, 2027 at 2:00 PM" in message.body


def test_repeated_move_mails_once(desk_client, appointment, mailer):
    move_appointment(desk_client, appointment, "14:00")
    assert move_appointment(desk_client, appointment, "14:00").status_code == 200
    assert len(mailer.messages) == 1


def test_cancellation_records_who_and_why(desk_client, appointment):
    assert cancel_appointment(desk_client, appointment, reason="Owner called").json["status"] == "cancelled"
    [change] = list_changes([appointment.id])
    assert (change.actor_name, change.summary, change.reason) == ("Noor Aziz", "Cancelled", "Owner called")


def test_cancellation_mails_the_owner(desk_client, appointment, mailer):
    cancel_appointment(desk_client, appointment)
    assert [message.subject for message in mailer.messages] == ["Biscuit's appointment is cancelled"]


def test_checked_in_appointment_cannot_be_cancelled(desk_client, appointment):
    appointment.status = AppointmentStatus.CHECKED_IN
    assert get_error(cancel_appointment(desk_client, appointment)) == (409, "appointment_not_editable")


def test_appointment_of_another_location_is_not_found(desk_client):
    assert cancel_appointment(desk_client, AppointmentFactory()).status_code == 404


@pytest.mark.parametrize(
    ("end", "status", "expected_status"),
    [
        ("10:00", AppointmentStatus.SCHEDULED, AppointmentStatus.NO_SHOW),
        ("10:01", AppointmentStatus.SCHEDULED, AppointmentStatus.SCHEDULED),
        ("10:00", AppointmentStatus.CHECKED_IN, AppointmentStatus.CHECKED_IN),
    ],
)
def test_only_ended_scheduled_appointments_become_no_shows(database, location, end, status, expected_status):
    appointment = create_booking(location, "09:00", end, status=status)
    mark_no_shows()
    database.refresh(appointment)
    assert appointment.status is expected_status
