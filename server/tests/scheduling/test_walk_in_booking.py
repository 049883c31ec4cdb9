import pytest

from tests.clients import create_owner_client
from tests.factories import MembershipQuestionFactory, OwnerFactory, PetFactory
from tests.scheduling.support import (
    build_walk_in_body,
    create_booking,
    create_covering_membership,
    format_local_time,
    get_refusal,
)
from tests.support import count_rows, get_error, parse_local_time
from wagdesk.scheduling.models import Appointment, AppointmentAddOn


@pytest.fixture
def book_walk_in(clock, device, owner, pet, service, groomer):
    """Confirm the slot at `start` in a session that is opened at the local time `now`."""

    def send_request(start="10:15", now="10:07", pet=pet, **fields):
        clock.move_to(parse_local_time(now))
        body = build_walk_in_body(pet, service, start, **fields)
        return create_owner_client(device, owner).post("/walkin", json=body)

    return send_request


def test_walk_in_at_10_07_is_checked_in_for_10_15(book_walk_in):
    response = book_walk_in()
    appointment = response.json["appointment"]
    assert (response.status_code, response.json["status"]) == (201, "open")
    assert (appointment["source"], appointment["status"]) == ("walkin", "checked_in")
    assert format_local_time(appointment["start"]) == "10:15"
    assert (appointment["staff"]["name"], appointment["room"]["name"]) == ("Dana Reyes", "Table 1")


def test_walk_in_stores_its_add_ons(book_walk_in, nail_trim):
    [add_on] = book_walk_in(add_ons=[nail_trim]).json["appointment"]["addOns"]
    assert (add_on["name"], add_on["price"], add_on["staff"]["name"]) == ("Nail trim", "15.00", "Dana Reyes")
    assert count_rows(AppointmentAddOn, AppointmentAddOn.start == parse_local_time("11:15")) == 1


def test_slot_stays_valid_for_two_minutes(book_walk_in):
    assert book_walk_in(now="10:17").status_code == 201


def test_expired_slot_offers_the_next_one(book_walk_in):
    response = book_walk_in(now="10:17:01")
    assert get_error(response) == (409, "slot_conflict")
    assert format_local_time(response.json["details"]["nextStart"]) == "10:30"


def test_taken_slot_offers_the_next_one(book_walk_in, owner):
    book_walk_in()
    response = book_walk_in(pet=PetFactory(owner=owner, name="Miso"))
    assert get_error(response) == (409, "slot_conflict")
    assert response.json["message"] == "That time is no longer free. The next opening is at 11:15 AM."


def test_taken_last_slot_reports_fully_booked(book_walk_in, location, groomer):
    create_booking(location, "10:15", "18:00", staff=groomer)
    assert get_refusal(book_walk_in()) == ("no_availability", "fully_booked")


@pytest.mark.parametrize("start", ["10:20", "17:30", "20:00"])
def test_start_that_is_never_offered_is_refused(book_walk_in, start):
    assert get_error(book_walk_in(start)) == (409, "slot_conflict")


@pytest.mark.parametrize("start", ["10:15", "11:15"])
def test_second_walk_in_for_the_same_pet_and_service_is_refused(book_walk_in, start):
    book_walk_in()
    assert get_error(book_walk_in(start)) == (409, "already_checked_in")


def test_walk_in_cannot_overlap_another_staffed_service_of_the_pet(
    book_walk_in, location, pet, second_groomer
):
    create_booking(location, "10:00", "10:45", pet=pet, staff=second_groomer)
    assert format_local_time(book_walk_in().json["details"]["nextStart"]) == "10:45"


def test_missing_details_store_nothing(book_walk_in, service):
    service.required_pet_fields = ["rabiesExpiry"]
    assert get_error(book_walk_in()) == (409, "missing_details")
    assert count_rows(Appointment) == 0


def test_covered_walk_in_requires_the_answers(book_walk_in, pet, service):
    MembershipQuestionFactory(plan=create_covering_membership(pet, service).plan)
    assert get_error(book_walk_in()) == (409, "answers_required")


def test_covered_walk_in_stores_the_answers(book_walk_in, pet, service):
    question = MembershipQuestionFactory(plan=create_covering_membership(pet, service).plan)
    visit = book_walk_in(answers=[{"questionId": question.id, "value": False}]).json
    assert [answer["value"] for answer in visit["answers"]] == [False]


def test_pet_of_another_owner_is_not_found(book_walk_in, location):
    assert book_walk_in(pet=PetFactory(owner=OwnerFactory(location=location))).status_code == 404
