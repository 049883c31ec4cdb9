import pytest

from tests.factories import AppointmentFactory, MembershipFactory, MembershipVisitFactory, PetFactory

COLLECTIONS = ["checkin-options", "appointments", "visits", "memberships"]


@pytest.fixture
def other_pet(location):
    return PetFactory(owner__location=location)


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_list_of_another_owner_is_not_found(owner_client, other_pet, collection):
    assert owner_client.get(f"/owners/{other_pet.owner_id}/{collection}").status_code == 404


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_own_list_omits_the_records_of_another_owner(owner_client, owner, other_pet, collection):
    AppointmentFactory(pet=other_pet)
    MembershipVisitFactory(pet=other_pet)

    assert owner_client.get(f"/owners/{owner.id}/{collection}").json == []


def test_appointment_of_another_owner_cannot_be_checked_in(owner_client, other_pet):
    appointment = AppointmentFactory(pet=other_pet)

    assert owner_client.post(f"/appointments/{appointment.id}/checkin").status_code == 404


def test_membership_of_another_owner_cannot_be_used(owner_client, other_pet):
    membership = MembershipFactory(pet=other_pet)

    assert owner_client.post("/visits", json={"membershipId": membership.id}).status_code == 404


def test_visit_of_another_owner_cannot_be_closed(owner_client, other_pet):
    visit = MembershipVisitFactory(pet=other_pet)

    assert owner_client.post(f"/visits/{visit.id}/checkout").status_code == 404


def test_owner_cannot_use_the_desk_check_in(owner_client, pet):
    appointment = AppointmentFactory(pet=pet)

    assert owner_client.post(f"/admin/appointments/{appointment.id}/checkin").status_code == 403
