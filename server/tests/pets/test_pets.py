from datetime import date
from uuid import uuid4

import pytest

from tests.factories import (
    AppointmentFactory,
    MembershipFactory,
    MembershipPlanFactory,
    PetFactory,
    ServiceFactory,
    VisitFactory,
)
from tests.support import get_error, get_invalid_fields, run_concurrently

PET_DETAILS = {
    "name": "Biscuit",
    "species": "dog",
    "breed": "Beagle",
    "sex": "male",
    "birthDate": "2020-03-01",
    "weightKg": "11.113",
    "fixed": False,
    "rabiesExpiry": "2028-06-30",
    "vaccineExpiry": "2027-12-15",
    "notes": "Nervous around dryers.\nLoves treats.",
}


@pytest.fixture
def create_pet(owner_client, owner):
    url = f"/owners/{owner.id}/pets"
    return lambda **details: owner_client.post(url, json={"name": "Biscuit", "species": "dog", **details})


def test_every_field_is_stored_unchanged(create_pet, owner_client, owner):
    create_pet(**PET_DETAILS)

    [stored_pet] = owner_client.get(f"/owners/{owner.id}/pets").json

    assert stored_pet.items() >= PET_DETAILS.items()


def test_repeated_idempotency_key_updates_the_first_pet(create_pet, owner_client, owner):
    idempotency_key = str(uuid4())
    create_pet(name="Biscit", idempotencyKey=idempotency_key)

    create_pet(name="Biscuit", idempotencyKey=idempotency_key)

    assert [pet["name"] for pet in owner_client.get(f"/owners/{owner.id}/pets").json] == ["Biscuit"]


def test_simultaneous_requests_with_one_idempotency_key_create_one_pet(create_pet):
    idempotency_key = str(uuid4())

    responses = run_concurrently(lambda _: create_pet(idempotencyKey=idempotency_key))

    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    ("species", "expected"), [("dog", ["rabiesExpiry"]), ("cat", ["rabiesExpiry"]), ("other", [])]
)
def test_badge_requires_rabies_expiry_of_dogs_and_cats(create_pet, species, expected):
    assert create_pet(species=species).json["missingFields"] == expected


def test_badge_uses_the_fields_of_active_services_and_plans(create_pet, location):
    ServiceFactory(location=location, required_pet_fields=["breed"])
    ServiceFactory(location=location, required_pet_fields=["sex"], archived=True)
    MembershipPlanFactory(location=location, required_pet_fields=["fixed"])

    assert create_pet(species="other").json["missingFields"] == ["breed", "fixed"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", ""),
        ("species", "dragon"),
        ("birthDate", "2027-01-12"),
        ("birthDate", "2020-02-30"),
        ("weightKg", "0"),
        ("weightKg", "-1"),
        ("weightKg", "NaN"),
        ("weightKg", "201"),
    ],
)
def test_invalid_field_is_named(create_pet, field, value):
    assert get_invalid_fields(create_pet(**{field: value})) == {field}


def test_update_changes_only_the_sent_fields(create_pet, owner_client):
    created_pet = create_pet(**PET_DETAILS).json

    updated_pet = owner_client.patch(f"/pets/{created_pet['id']}", json={"breed": None}).json

    assert updated_pet == created_pet | {"breed": None}


def test_changed_expiry_date_is_no_longer_verified(owner_client, owner):
    pet = PetFactory(owner=owner, rabies_expiry=date(2027, 6, 1), vaccines_verified_at=owner.created_at)

    response = owner_client.patch(f"/pets/{pet.id}", json={"rabiesExpiry": "2030-06-01"})

    assert response.json["vaccinesVerifiedAt"] is None


def test_delete_archives_the_pet(owner_client, owner, pet):
    owner_client.delete(f"/pets/{pet.id}")

    assert owner_client.get(f"/owners/{owner.id}/pets").json == []
    assert pet.archived


@pytest.mark.parametrize("dependent_factory", [VisitFactory, AppointmentFactory, MembershipFactory])
def test_pet_in_use_cannot_be_archived(owner_client, pet, dependent_factory):
    dependent_factory(pet=pet)

    assert get_error(owner_client.delete(f"/pets/{pet.id}")) == (409, "pet_in_use")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/owners/{owner_id}/pets"),
        ("POST", "/owners/{owner_id}/pets"),
        ("PATCH", "/pets/{pet_id}"),
        ("DELETE", "/pets/{pet_id}"),
    ],
)
def test_pets_of_another_owner_are_not_found(owner_client, location, method, path):
    other_pet = PetFactory(owner__location=location)
    url = path.format(owner_id=other_pet.owner_id, pet_id=other_pet.id)

    assert get_error(owner_client.open(url, method=method, json=PET_DETAILS)) == (404, "not_found")
