import pytest

from tests.clients import create_staff_client
from tests.factories import (
    AppointmentAddOnFactory,
    AppointmentFactory,
    MembershipVisitFactory,
    StaffFactory,
    VisitFactory,
)
from tests.support import parse_local_time
from wagdesk.core.local_time import get_now
from wagdesk.scheduling.models import AppointmentStatus


@pytest.fixture
def groomer(location):
    return StaffFactory(location=location)


@pytest.fixture
def groomer_client(device, groomer):
    return create_staff_client(device, groomer)


def test_pets_are_listed_by_start_with_their_status(groomer_client, groomer, pet):
    AppointmentFactory(pet=pet, staff=groomer, start=parse_local_time("13:00"))
    for start, ready_at in [("10:30", None), ("08:00", get_now()), ("09:00", None)]:
        VisitFactory(
            pet=pet, appointment__staff=groomer, appointment__start=parse_local_time(start), ready_at=ready_at
        )

    statuses = [card["status"] for card in groomer_client.get("/staff/pets").json]

    assert statuses == ["ready", "in_progress", "here", "expected"]


def test_add_on_assignment_lists_only_that_work(groomer_client, groomer, pet):
    AppointmentAddOnFactory(appointment=VisitFactory(pet=pet).appointment, staff=groomer)

    [card] = groomer_client.get("/staff/pets").json

    assert (card["description"], card["start"]) == ("Nail trim", parse_local_time("11:00").isoformat())


def test_other_staff_other_days_and_cancellations_are_excluded(groomer_client, groomer, location, pet):
    VisitFactory(pet=pet, appointment__staff=StaffFactory(location=location))
    AppointmentFactory(pet=pet, staff=groomer, start=parse_local_time("10:00", "2027-01-12"))
    AppointmentFactory(pet=pet, staff=groomer, status=AppointmentStatus.CANCELLED)

    assert groomer_client.get("/staff/pets").json == []


def test_staff_member_marks_an_assigned_pet_ready(groomer_client, groomer, pet, mailer):
    visit = VisitFactory(pet=pet, appointment__staff=groomer)

    groomer_client.put(f"/staff/visits/{visit.id}/ready")

    assert (visit.ready_at, len(mailer.messages)) == (get_now(), 1)


@pytest.mark.parametrize("visit_factory", [VisitFactory, MembershipVisitFactory])
def test_staff_member_cannot_mark_an_unassigned_pet_ready(groomer_client, pet, visit_factory):
    assert groomer_client.put(f"/staff/visits/{visit_factory(pet=pet).id}/ready").status_code == 404
