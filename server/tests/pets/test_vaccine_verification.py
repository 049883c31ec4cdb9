from datetime import date

import pytest

from tests.factories import PetFactory
from tests.support import get_error
from tests.visits.support import send_during_transaction
from wagdesk.audit.operations import MANAGER, list_changes
from wagdesk.pets import photo_operations


@pytest.fixture
def vaccinated_pet(owner):
    return PetFactory(owner=owner, rabies_expiry=date(2028, 3, 1))


def verify_vaccines(client, pet, rabies_expiry="2028-03-01"):
    body = {"rabiesExpiry": rabies_expiry, "vaccineExpiry": None}
    return client.post(f"/admin/pets/{pet.id}/verify-vaccines", json=body)


def test_verification_stores_the_time_and_the_actor(desk_client, vaccinated_pet):
    response = verify_vaccines(desk_client, vaccinated_pet)

    assert response.json["vaccinesVerifiedAt"] == "2027-01-11T15:00:00+00:00"
    assert [change.actor_name for change in list_changes([vaccinated_pet.id])] == ["Noor Aziz"]


def test_dates_that_changed_since_they_were_shown_stay_unverified(desk_client, vaccinated_pet):
    response = verify_vaccines(desk_client, vaccinated_pet, rabies_expiry="2027-03-01")

    assert get_error(response) == (409, "vaccine_dates_changed")
    assert vaccinated_pet.vaccines_verified_at is None


def test_date_changed_during_a_verification_is_not_verified(owner_client, location, vaccinated_pet):
    url = f"/pets/{vaccinated_pet.id}"
    photo_operations.verify_vaccines(location, MANAGER, vaccinated_pet.id, date(2028, 3, 1), None)

    send_during_transaction(lambda: owner_client.patch(url, json={"rabiesExpiry": "2030-03-01"}))

    assert (vaccinated_pet.rabies_expiry, vaccinated_pet.vaccines_verified_at) == (date(2030, 3, 1), None)


def test_pet_without_dates_cannot_be_verified(desk_client, pet):
    assert get_error(verify_vaccines(desk_client, pet, rabies_expiry=None)) == (409, "no_vaccine_dates")


def test_owner_cannot_verify(owner_client, vaccinated_pet):
    assert verify_vaccines(owner_client, vaccinated_pet).status_code == 403
