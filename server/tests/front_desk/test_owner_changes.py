from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import MembershipFactory, OwnerFactory, PetFactory
from tests.support import get_error, get_invalid_fields


@pytest.fixture
def update_owner(desk_client, owner):
    return lambda **changes: desk_client.patch(f"/admin/owners/{owner.id}", json=changes)


@pytest.fixture
def get_history(desk_client, owner):
    def send_request():
        changes = desk_client.get(f"/admin/owners/{owner.id}").json["changes"]
        return [f"{change['actorName']}: {change['summary']}" for change in changes]

    return send_request


def test_owner_can_be_created_from_a_name_and_a_phone(desk_client):
    body = {"firstName": "Ada", "lastName": "Park", "phone": "(201) 555-0144"}

    details = desk_client.post("/admin/owners", json=body).json

    assert details["phone"] == "+12015550144"
    assert details["missingFields"] == ["email", "emergencyContact", "waiverAccepted"]


def test_changed_phone_is_found_at_lookup(update_owner, device_client, owner):
    update_owner(phone="201-555-0177")

    assert [match["id"] for match in device_client.get("/owners?phone=2015550177").json] == [str(owner.id)]


def test_history_keeps_the_actor_and_the_previous_value(update_owner, get_history):
    update_owner(firstName="Sam", phone="201-555-0177")

    assert get_history() == ["Noor Aziz: Changed the phone number from +12015550123 to +12015550177"]


def test_email_can_be_removed(update_owner):
    assert update_owner(email=None).json["missingFields"] == ["email"]


@pytest.mark.parametrize("waiver_accepted", [True, False])
def test_waiver_keeps_its_acceptance_time(update_owner, owner, clock, waiver_accepted):
    expected_time = owner.waiver_accepted_at
    clock.shift(timedelta(minutes=1))

    assert update_owner(waiverAccepted=waiver_accepted).status_code == 200
    assert owner.waiver_accepted_at == expected_time


@pytest.mark.parametrize(("field_name", "value"), [("phone", "+12015550177"), ("email", "ada@example.com")])
def test_contact_of_another_owner_is_refused(update_owner, location, field_name, value):
    OwnerFactory(location=location, **{field_name: value})

    assert get_error(update_owner(**{field_name: value})) == (409, f"duplicate_{field_name}")


def test_incomplete_phone_is_refused(update_owner):
    assert get_invalid_fields(update_owner(phone="555")) == {"phone"}


def test_added_pet_is_recorded(desk_client, owner, get_history):
    response = desk_client.post(f"/admin/owners/{owner.id}/pets", json={"name": "Miso", "species": "cat"})

    assert response.json["ownerId"] == str(owner.id)
    assert get_history() == ["Noor Aziz: Added Miso"]


def test_resent_pet_is_recorded_once(desk_client, owner, get_history):
    body = {"name": "Miso", "species": "cat", "idempotencyKey": str(uuid4())}
    desk_client.post(f"/admin/owners/{owner.id}/pets", json=body)

    desk_client.post(f"/admin/owners/{owner.id}/pets", json=body)

    assert get_history() == ["Noor Aziz: Added Miso"]


def test_pet_edit_records_the_changed_fields(desk_client, pet, get_history):
    desk_client.patch(f"/admin/owners/{pet.owner_id}/pets/{pet.id}", json={"name": "Biscuit", "breed": "Pug"})

    assert pet.breed == "Pug"
    assert get_history() == ["Noor Aziz: Changed details of Biscuit: breed"]


def test_archived_pet_stays_in_the_history(admin_client, pet, get_history):
    admin_client.delete(f"/admin/owners/{pet.owner_id}/pets/{pet.id}")

    assert pet.archived
    assert get_history() == ["Manager: Removed Biscuit"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_pet_of_another_owner_is_not_found(desk_client, location, owner, method):
    other_pet = PetFactory(owner__location=location)

    response = desk_client.open(f"/admin/owners/{owner.id}/pets/{other_pet.id}", method=method, json={})

    assert get_error(response) == (404, "not_found")


def test_cancelled_membership_is_in_the_history(admin_client, pet, get_history):
    membership = MembershipFactory(pet=pet)

    admin_client.post(f"/admin/memberships/{membership.id}/cancel", json={"reason": "Moved away"})

    assert get_history() == ["Manager: Cancelled Daycare Club for Biscuit"]
