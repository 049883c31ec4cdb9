"""An owner who was imported, or added by staff, has not accepted the waiver yet."""

import pytest

from tests.factories import AppointmentFactory, MembershipFactory, OwnerFactory, RoomFactory, ServiceFactory
from tests.scheduling.support import build_walk_in_body
from tests.support import count_rows, get_error
from wagdesk.scheduling.models import Appointment

WAIVER_REQUIRED = (409, "waiver_required")


@pytest.fixture
def owner(location):
    return OwnerFactory(location=location, waiver_accepted_at=None)


@pytest.fixture
def appointment(pet):
    return AppointmentFactory(pet=pet)


def test_appointment_check_in_is_refused(owner_client, appointment):
    assert get_error(owner_client.post(f"/appointments/{appointment.id}/checkin")) == WAIVER_REQUIRED


def test_membership_check_in_is_refused(owner_client, pet):
    response = owner_client.post("/visits", json={"membershipId": MembershipFactory(pet=pet).id})

    assert get_error(response) == WAIVER_REQUIRED


def test_walk_in_is_refused_and_not_booked(owner_client, location, pet):
    RoomFactory(location=location)
    service = ServiceFactory(location=location, skill_tag=None)

    response = owner_client.post("/walkin", json=build_walk_in_body(pet, service, "10:00"))

    assert (get_error(response), count_rows(Appointment)) == (WAIVER_REQUIRED, 0)


def test_check_in_succeeds_once_the_waiver_is_accepted(owner_client, owner, appointment):
    owner_client.post(f"/owners/{owner.id}/missing-details", json={"waiverAccepted": True})

    assert owner_client.post(f"/appointments/{appointment.id}/checkin").status_code == 201


def test_staff_can_check_in_without_the_waiver(desk_client, appointment):
    assert desk_client.post(f"/admin/appointments/{appointment.id}/checkin").status_code == 201
