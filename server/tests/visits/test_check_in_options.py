from datetime import date

import pytest

from tests.clients import create_owner_client
from tests.factories import (
    AddOnFactory,
    AppointmentAddOnFactory,
    AppointmentFactory,
    MembershipFactory,
    MembershipQuestionFactory,
    MembershipVisitFactory,
    PetFactory,
    VisitFactory,
)
from tests.support import parse_local_time, record_queries
from wagdesk.scheduling.models import AppointmentStatus


@pytest.fixture
def list_options(device, owner):
    return lambda: create_owner_client(device, owner).get(f"/owners/{owner.id}/checkin-options").json


def summarize_options(options):
    return [(option["kind"], option["eligible"]) for option in options]


def test_due_appointment_says_which_steps_it_needs(list_options, pet):
    appointment = AppointmentFactory(pet=pet, service__required_pet_fields=["weightKg"])
    AddOnFactory(service=appointment.service)

    [option] = list_options()

    assert (option["id"], option["eligible"], option["reason"]) == (str(appointment.id), True, None)
    assert (option["missingFields"], option["questions"], option["hasAddOns"]) == (["weightKg"], [], True)
    assert option["estimatedReadyAt"] == parse_local_time("11:00").isoformat()


def test_member_pet_says_which_steps_it_needs(list_options, pet):
    membership = MembershipFactory(pet=pet, plan__required_pet_fields=["fixed"])
    question = MembershipQuestionFactory(plan=membership.plan)

    [option] = list_options()

    assert (option["id"], option["planName"]) == (str(membership.id), "Daycare Club")
    assert (option["missingFields"], option["questions"][0]["id"]) == (["fixed"], str(question.id))


def test_archived_add_ons_are_not_offered(list_options, pet):
    AddOnFactory(service=AppointmentFactory(pet=pet).service, archived=True)

    assert list_options()[0]["hasAddOns"] is False


def test_later_appointment_says_when_check_in_opens(list_options, pet):
    AppointmentFactory(pet=pet, start=parse_local_time("15:00"))

    assert list_options()[0]["reason"] == "Check-in opens at 2:30 PM. Need it sooner? Please see our staff."


def test_no_show_stays_listed(list_options, pet):
    AppointmentFactory(pet=pet, start=parse_local_time("08:00"), status=AppointmentStatus.NO_SHOW)

    assert summarize_options(list_options()) == [("appointment", False)]


def test_member_pet_with_a_due_appointment_has_one_row(list_options, pet):
    appointment = AppointmentFactory(pet=pet)
    membership = MembershipFactory(pet=pet, plan__covered_service_ids=[appointment.service_id])
    MembershipQuestionFactory(plan=membership.plan)

    [option] = list_options()

    assert (option["kind"], option["planName"], len(option["questions"])) == (
        "appointment",
        "Daycare Club",
        1,
    )


def test_member_pet_with_a_later_appointment_can_check_in_under_the_plan(list_options, pet):
    AppointmentFactory(pet=pet, start=parse_local_time("15:00"))
    MembershipFactory(pet=pet)

    assert summarize_options(list_options()) == [("membership", True), ("appointment", False)]


def test_pet_that_is_here_can_change_its_add_ons(list_options, pet):
    visit = VisitFactory(pet=pet)
    AddOnFactory(service=visit.appointment.service)

    [option] = list_options()

    assert (option["kind"], option["hasAddOns"]) == ("visit", True)
    assert option["appointment"]["id"] == str(visit.appointment_id)


def test_membership_in_use_is_not_offered_again(list_options, pet):
    MembershipVisitFactory(pet=pet)

    assert summarize_options(list_options()) == [("visit", False)]


def test_appointment_for_a_service_in_progress_is_not_eligible(list_options, pet):
    AppointmentFactory(pet=pet, service=VisitFactory(pet=pet).appointment.service)

    assert list_options()[0]["reason"] == "Biscuit is already checked in for Full groom."


def test_visit_of_one_pet_does_not_block_another(list_options, owner, pet):
    AppointmentFactory(pet=PetFactory(owner=owner), service=VisitFactory(pet=pet).appointment.service)

    assert summarize_options(list_options()) == [("appointment", True), ("visit", False)]


def test_records_that_are_not_current_have_no_row(list_options, pet):
    AppointmentFactory(pet=pet, status=AppointmentStatus.CANCELLED)
    AppointmentFactory(pet=pet, status=AppointmentStatus.CHECKED_OUT)
    AppointmentFactory(pet=pet, start=parse_local_time("23:00", "2027-01-10"))
    AppointmentFactory(pet=pet, start=parse_local_time("00:00", "2027-01-12"))
    MembershipFactory(pet=pet, starts_on=date(2026, 12, 11), ends_on=date(2027, 1, 10))

    assert list_options() == []


def test_window_that_opens_before_midnight_is_listed(list_options, clock, pet):
    AppointmentFactory(pet=pet, start=parse_local_time("00:10", "2027-01-12"))
    clock.move_to(parse_local_time("23:50"))

    assert summarize_options(list_options()) == [("appointment", True)]


@pytest.mark.parametrize("collection", ["checkin-options", "appointments", "visits", "memberships"])
def test_query_count_does_not_grow_with_the_household(owner_client, owner, collection):
    url = f"/owners/{owner.id}/{collection}"

    def count_queries_after_adding_pets(pet_count):
        for pet in PetFactory.create_batch(pet_count, owner=owner):
            AppointmentAddOnFactory(appointment=VisitFactory(pet=pet).appointment)
            AppointmentAddOnFactory(appointment=AppointmentFactory(pet=pet))
            MembershipQuestionFactory(plan=MembershipFactory(pet__owner=owner).plan)
        with record_queries() as statements:
            assert owner_client.get(url).status_code == 200
        return len(statements)

    assert count_queries_after_adding_pets(1) == count_queries_after_adding_pets(3)
