from datetime import datetime
from uuid import uuid4

import pytest

from tests.clients import create_staff_client
from tests.factories import AppointmentFactory, MembershipFactory, OwnerFactory, StaffFactory, VisitFactory
from tests.support import get_error, parse_local_time
from wagdesk.scheduling.models import AppointmentStatus


@pytest.fixture
def locked_owner(device_client, owner):
    for _ in range(3):
        device_client.post(f"/owners/{owner.id}/verify", json={"lastFour": "9999"})
    return owner


def test_details_have_unmasked_contacts(desk_client, owner):
    details = desk_client.get(f"/admin/owners/{owner.id}").json

    assert (details["phone"], details["email"]) == ("+12015550123", "sam@example.com")


def test_details_list_only_the_memberships_of_the_owner(desk_client, location, pet):
    membership = MembershipFactory(pet=pet)
    MembershipFactory(pet__owner__location=location)

    details = desk_client.get(f"/admin/owners/{pet.owner_id}").json

    assert [listed["id"] for listed in details["memberships"]] == [str(membership.id)]


def test_details_list_only_upcoming_appointments(desk_client, pet):
    appointment = AppointmentFactory(pet=pet, start=parse_local_time("09:00", "2027-02-01"))
    AppointmentFactory(pet=pet, start=parse_local_time("08:00"))
    AppointmentFactory(pet=pet, start=parse_local_time("15:00"), status=AppointmentStatus.CANCELLED)

    details = desk_client.get(f"/admin/owners/{pet.owner_id}").json

    assert [listed["id"] for listed in details["upcomingAppointments"]] == [str(appointment.id)]


def test_visit_history_starts_with_the_latest_visit_and_its_answers(desk_client, pet):
    answer = {"question_id": str(uuid4()), "prompt": "Fed today?", "value": False}
    VisitFactory(pet=pet, checked_in_at=parse_local_time("08:00"))
    VisitFactory(pet=pet, checked_in_at=parse_local_time("09:00"), answers=[answer])

    [visit] = desk_client.get(f"/admin/owners/{pet.owner_id}/visits?pageSize=1").json

    assert [(listed["prompt"], listed["value"]) for listed in visit["answers"]] == [("Fed today?", False)]


def test_details_say_when_a_lockout_ends(desk_client, locked_owner):
    details = desk_client.get(f"/admin/owners/{locked_owner.id}").json

    assert datetime.fromisoformat(details["lockedUntil"]) == parse_local_time("10:05")


def test_cleared_lockout_allows_verification(desk_client, device_client, locked_owner):
    desk_client.delete(f"/admin/owners/{locked_owner.id}/lockout")

    response = device_client.post(f"/owners/{locked_owner.id}/verify", json={"lastFour": "0123"})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("PATCH", ""),
        ("GET", "/visits"),
        ("GET", "/pass"),
        ("POST", "/pass"),
        ("DELETE", "/lockout"),
    ],
)
def test_owner_of_another_location_is_not_found(desk_client, method, path):
    response = desk_client.open(f"/admin/owners/{OwnerFactory().id}{path}", method=method, json={})

    assert get_error(response) == (404, "not_found")


def test_staff_session_on_a_kiosk_cannot_read_owners(device, location, owner):
    staff_client = create_staff_client(device, StaffFactory(location=location))

    assert get_error(staff_client.get(f"/admin/owners/{owner.id}")) == (403, "forbidden")
