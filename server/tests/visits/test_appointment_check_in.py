from datetime import date

import pytest

from tests.factories import (
    AppointmentAddOnFactory,
    AppointmentFactory,
    MembershipFactory,
    MembershipQuestionFactory,
    MembershipVisitFactory,
    PetFactory,
    RoomFactory,
    StaffFactory,
    TimeEntryFactory,
    VisitFactory,
)
from tests.support import count_rows, get_error, parse_local_time
from wagdesk.scheduling.models import AppointmentStatus
from wagdesk.visits.models import Visit


@pytest.fixture
def check_in(owner_client):
    return lambda appointment, **request: owner_client.post(
        f"/appointments/{appointment.id}/checkin", **request
    )


def test_appointment_that_starts_in_20_minutes_is_checked_in(check_in, owner_client, pet):
    visit = check_in(AppointmentFactory(pet=pet, start=parse_local_time("10:20"))).json

    [appointment] = owner_client.get(f"/owners/{pet.owner_id}/appointments").json

    assert (visit["status"], appointment["status"]) == ("open", "checked_in")


@pytest.mark.parametrize("request_options", [{}, {"content_type": "application/json"}, {"json": {}}])
def test_body_is_optional(check_in, pet, request_options):
    assert check_in(AppointmentFactory(pet=pet), **request_options).status_code == 201


@pytest.mark.parametrize("start", ["10:30:00", "09:00:01"])
def test_window_runs_from_30_minutes_before_the_start_until_the_end(check_in, pet, start):
    assert check_in(AppointmentFactory(pet=pet, start=parse_local_time(start))).status_code == 201


@pytest.mark.parametrize("start", ["10:30:01", "09:00:00"])
def test_check_in_outside_the_window_is_refused(check_in, pet, start):
    response = check_in(AppointmentFactory(pet=pet, start=parse_local_time(start)))

    assert get_error(response) == (409, "outside_checkin_window")


def test_refusal_names_the_day_of_a_later_appointment(check_in, pet):
    response = check_in(AppointmentFactory(pet=pet, start=parse_local_time("10:00", "2027-01-12")))

    assert "9:30 AM on Jan 12, 2027" in response.json["message"]


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (AppointmentStatus.NO_SHOW, "outside_checkin_window"),
        (AppointmentStatus.CANCELLED, "appointment_cancelled"),
        (AppointmentStatus.CHECKED_IN, "already_checked_in"),
        (AppointmentStatus.CHECKED_OUT, "already_checked_in"),
    ],
)
def test_only_a_scheduled_appointment_is_checked_in(check_in, pet, status, expected_code):
    assert get_error(check_in(AppointmentFactory(pet=pet, status=status))) == (409, expected_code)


def test_expired_vaccine_that_the_service_requires_blocks_check_in(check_in, owner):
    pet = PetFactory(owner=owner, rabies_expiry=date(2027, 1, 10))

    response = check_in(AppointmentFactory(pet=pet, service__required_pet_fields=["rabiesExpiry"]))

    assert get_error(response) == (409, "missing_details")
    assert response.json["details"]["missingFields"] == ["rabiesExpiry"]
    assert count_rows(Visit) == 0


def test_covered_appointment_requires_the_answers_of_its_plan(check_in, pet):
    appointment = AppointmentFactory(pet=pet)
    membership = MembershipFactory(pet=pet, plan__covered_service_ids=[appointment.service_id])
    MembershipQuestionFactory(plan=membership.plan)

    assert get_error(check_in(appointment)) == (409, "answers_required")
    assert appointment.status is AppointmentStatus.SCHEDULED


def test_plan_that_does_not_cover_the_service_is_ignored(check_in, pet):
    MembershipQuestionFactory(plan=MembershipFactory(pet=pet).plan)

    assert check_in(AppointmentFactory(pet=pet)).json["membershipId"] is None


def test_membership_of_another_pet_covers_nothing(check_in, owner, pet):
    appointment = AppointmentFactory(pet=pet)
    MembershipFactory(pet=PetFactory(owner=owner), plan__covered_service_ids=[appointment.service_id])

    assert check_in(appointment).json["membershipId"] is None


def test_pet_cannot_be_here_twice_for_one_service(check_in, pet):
    visit = VisitFactory(pet=pet, appointment__start=parse_local_time("08:00"))

    response = check_in(AppointmentFactory(pet=pet, service=visit.appointment.service))

    assert get_error(response) == (409, "already_checked_in")


def test_pet_cannot_have_two_overlapping_staffed_services(check_in, pet):
    VisitFactory(pet=pet, appointment__start=parse_local_time("09:01"))

    assert get_error(check_in(AppointmentFactory(pet=pet))) == (409, "already_checked_in")


def test_pet_can_have_two_consecutive_staffed_services(check_in, pet):
    VisitFactory(pet=pet, appointment__start=parse_local_time("09:00"))

    assert check_in(AppointmentFactory(pet=pet)).status_code == 201


def test_pet_in_daycare_can_check_in_for_a_groom(check_in, pet):
    VisitFactory(pet=pet, appointment__service__skill_tag=None)
    MembershipVisitFactory(pet=pet)

    assert check_in(AppointmentFactory(pet=pet)).status_code == 201


def test_appointment_of_an_absent_groomer_moves_to_one_who_is_clocked_in(check_in, location, pet):
    appointment = AppointmentFactory(pet=pet, staff=StaffFactory(location=location))
    TimeEntryFactory(staff=StaffFactory(location=location, name="Lee Park"))

    assert check_in(appointment).json["appointment"]["staff"]["name"] == "Lee Park"


def test_visit_holds_what_the_confirmation_shows(check_in, location, pet):
    staff = StaffFactory(location=location)
    appointment = AppointmentFactory(pet=pet, staff=staff, room=RoomFactory(location=location))
    AppointmentAddOnFactory(appointment=appointment, staff=staff)

    visit = check_in(appointment).json

    assert visit["appointment"]["staff"]["name"] == "Dana Reyes"
    assert visit["appointment"]["room"]["name"] == "Table 1"
    assert visit["estimatedReadyAt"] == parse_local_time("11:15").isoformat()
    assert visit["pickUpBy"] == parse_local_time("18:00").isoformat()
