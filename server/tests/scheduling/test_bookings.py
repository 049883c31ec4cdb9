import pytest

from tests.factories import PetFactory, ServiceFactory, StaffFactory
from tests.scheduling.support import create_booking, format_local_time, format_timestamp, get_refusal
from tests.support import count_rows, get_invalid_fields
from wagdesk.audit.operations import list_changes
from wagdesk.notifications.models import OutboxMessage


@pytest.fixture
def book_appointment(desk_client, pet, service):
    def send_request(start="14:00", **fields):
        body = {"petId": pet.id, "serviceId": service.id, "start": format_timestamp(start), **fields}
        return desk_client.post("/admin/appointments", json=body)

    return send_request


def test_booking_reserves_a_room_and_staff_who_are_not_clocked_in(book_appointment, location):
    StaffFactory(location=location)
    response = book_appointment()
    assert (response.status_code, response.json["status"], response.json["source"]) == (
        201,
        "scheduled",
        "booked",
    )
    assert (response.json["staff"]["name"], response.json["room"]["name"]) == ("Dana Reyes", "Table 1")


@pytest.mark.parametrize("start", ["09:01", "14:07"])
def test_any_start_is_accepted_until_the_appointment_has_ended(book_appointment, groomer, start):
    assert format_local_time(book_appointment(start).json["start"]) == start


def test_appointment_that_has_ended_is_refused(book_appointment, groomer):
    assert get_invalid_fields(book_appointment("09:00")) == {"start"}


def test_appointment_past_closing_is_refused(book_appointment, groomer):
    assert get_refusal(book_appointment("17:01")) == ("slot_conflict", "outside_opening_hours")


def test_requested_staff_member_is_reserved(book_appointment, groomer, second_groomer):
    assert book_appointment(staffId=second_groomer.id).json["staff"]["name"] == "Lee Park"


def test_busy_requested_staff_member_is_named(book_appointment, location, groomer, second_groomer):
    create_booking(location, "14:30", "15:30", staff=second_groomer)
    response = book_appointment(staffId=second_groomer.id)
    assert get_refusal(response) == ("slot_conflict", "staff_busy")
    assert response.json["message"] == "Lee Park is busy at that time."


@pytest.mark.parametrize("attributes", [{"skill_tags": []}, {"active": False}])
def test_requested_staff_member_must_be_active_and_skilled(book_appointment, location, attributes):
    staff = StaffFactory(location=location, **attributes)
    assert get_invalid_fields(book_appointment(staffId=staff.id)) == {"staffId"}


def test_full_room_is_refused(book_appointment, location, groomer, room):
    create_booking(location, "14:30", "15:30", room=room)
    assert get_refusal(book_appointment()) == ("slot_conflict", "room_full")


def test_busy_pet_is_refused(book_appointment, location, pet, groomer, second_groomer):
    create_booking(location, "14:30", "15:30", pet=pet, staff=second_groomer)
    assert get_refusal(book_appointment()) == ("slot_conflict", "pet_busy")


def test_service_without_skilled_staff_is_refused(book_appointment):
    assert get_refusal(book_appointment()) == ("no_availability", "no_staff")


@pytest.mark.parametrize(
    ("field", "factory"), [("petId", PetFactory), ("serviceId", ServiceFactory), ("staffId", StaffFactory)]
)
def test_id_of_another_location_is_not_found(book_appointment, groomer, field, factory):
    assert book_appointment(**{field: factory().id}).status_code == 404


def test_booking_mails_the_owner_with_the_qr_code(book_appointment, owner, groomer, mailer):
    book_appointment()
    [message] = mailer.messages
    assert (message.recipients, message.subject) == (["sam@example.com"], "Biscuit's appointment is booked")
    assert "Monday, Jan 11, 2027 at 2:00 PM\nFull groom with Dana Reyes" in message.body
    assert count_rows(OutboxMessage, OutboxMessage.qr_token == owner.owner_qr_token) == 1


def test_booking_mail_escapes_names(book_appointment, pet, service, groomer, mailer):
    pet.name = service.name = "<b>Rex</b>"
    book_appointment()
    assert "&lt;b&gt;Rex" in mailer.messages[0].html
    assert "<b>Rex" not in mailer.messages[0].html


def test_booking_records_who_made_it(book_appointment, groomer):
    [change] = list_changes([book_appointment().json["id"]])
    assert (change.actor_name, change.summary) == ("Noor Aziz", "Booked for Monday, Jan 11, 2027 at 2:00 PM")
