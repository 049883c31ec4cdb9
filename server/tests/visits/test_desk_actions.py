import pytest

from tests.factories import (
    AppointmentFactory,
    MembershipFactory,
    MembershipQuestionFactory,
    MembershipVisitFactory,
    VisitFactory,
)
from tests.support import get_error, parse_local_time
from wagdesk.audit.operations import list_changes
from wagdesk.scheduling.models import AppointmentStatus


@pytest.fixture
def check_in(desk_client):
    return lambda appointment: desk_client.post(f"/admin/appointments/{appointment.id}/checkin")


@pytest.fixture
def check_out(desk_client):
    return lambda visit: desk_client.post(f"/admin/visits/{visit.id}/checkout")


@pytest.mark.parametrize("start", ["08:00", "17:00"])
def test_staff_check_in_outside_the_window(check_in, pet, start):
    visit = check_in(AppointmentFactory(pet=pet, start=parse_local_time(start))).json

    assert visit["appointment"]["status"] == "checked_in"


@pytest.mark.parametrize("day", ["2027-01-10", "2027-01-12"])
def test_appointment_of_another_day_is_refused(check_in, pet, day):
    response = check_in(AppointmentFactory(pet=pet, start=parse_local_time("10:00", day)))

    assert get_error(response) == (409, "outside_checkin_window")


def test_no_show_is_refused(check_in, pet):
    response = check_in(AppointmentFactory(pet=pet, status=AppointmentStatus.NO_SHOW))

    assert get_error(response) == (409, "outside_checkin_window")


def test_second_visit_for_one_service_is_refused(check_in, pet):
    response = check_in(AppointmentFactory(pet=pet, service=VisitFactory(pet=pet).appointment.service))

    assert get_error(response) == (409, "already_checked_in")


def test_missing_details_do_not_block_staff(check_in, pet):
    assert check_in(AppointmentFactory(pet=pet, service__required_pet_fields=["sex"])).status_code == 201


def test_visit_is_covered_without_answers(check_in, pet):
    appointment = AppointmentFactory(pet=pet)
    membership = MembershipFactory(pet=pet, plan__covered_service_ids=[appointment.service_id])
    MembershipQuestionFactory(plan=membership.plan)

    assert check_in(appointment).json["membershipId"] == str(membership.id)


def test_check_in_records_who_made_it(check_in, pet):
    [change] = list_changes([check_in(AppointmentFactory(pet=pet)).json["id"]])

    assert (change.actor_name, change.summary) == ("Noor Aziz", "Checked in at the desk")


def test_staff_close_a_visit_on_which_nothing_is_due(check_out, pet):
    visit = MembershipVisitFactory(pet=pet)

    assert check_out(visit).json["status"] == "closed"
    assert [change.actor_name for change in list_changes([visit.id])] == ["Noor Aziz"]


def test_staff_cannot_close_an_unpaid_visit(check_out, pet):
    assert get_error(check_out(VisitFactory(pet=pet))) == (409, "payment_required")


def test_appointment_of_another_location_is_not_found(check_in):
    assert check_in(AppointmentFactory()).status_code == 404


def test_visit_of_another_location_is_not_found(check_out):
    assert check_out(MembershipVisitFactory()).status_code == 404
