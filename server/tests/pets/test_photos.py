import base64
import io

import pytest
from PIL import Image

from tests.clients import create_admin_client, create_owner_client, create_staff_client
from tests.factories import DeviceFactory, OwnerFactory, StaffFactory
from tests.support import count_rows, get_error, get_invalid_fields, run_concurrently
from wagdesk.audit.operations import list_changes
from wagdesk.pets.photo_models import PetPhoto
from wagdesk.pets.photo_routes import MAX_PHOTO_BYTES


def create_jpeg():
    output = io.BytesIO()
    Image.new("RGB", (1024, 768), "orange").save(output, "JPEG")
    return output.getvalue()


def upload_photo(client, pet_id, kind="portrait", content=None):
    file = (io.BytesIO(content or create_jpeg()), "photo.jpg")
    return client.post(f"/pets/{pet_id}/photos", query_string={"kind": kind}, data={"file": file})


@pytest.fixture
def photo_id(owner_client, pet):
    return upload_photo(owner_client, pet.id).json["id"]


def test_portrait_becomes_the_photo_of_the_pet(pet, photo_id):
    assert str(pet.photo_id) == photo_id


def test_certificate_is_stored_beside_the_portrait(owner_client, pet, photo_id):
    upload_photo(owner_client, pet.id, "vaccine_certificate")

    photos = owner_client.get(f"/pets/{pet.id}/photos").json

    assert {photo["kind"]: photo["width"] for photo in photos} == {
        "portrait": 512,
        "vaccine_certificate": 1024,
    }
    assert str(pet.photo_id) == photo_id


def test_photo_is_served_as_a_jpeg_data_uri(owner_client, photo_id):
    prefix, content = owner_client.get(f"/photos/{photo_id}").json["dataUri"].split(",")

    assert prefix == "data:image/jpeg;base64"
    assert Image.open(io.BytesIO(base64.b64decode(content))).size == (512, 384)


def test_photo_response_forbids_caching(owner_client, photo_id):
    assert owner_client.get(f"/photos/{photo_id}").headers["Cache-Control"] == "no-store"


def test_replacing_a_photo_deletes_the_old_one(owner_client, pet, photo_id):
    replacement = upload_photo(owner_client, pet.id).json

    assert owner_client.get(f"/photos/{photo_id}").status_code == 404
    assert str(pet.photo_id) == replacement["id"]


def test_unreadable_replacement_keeps_the_old_photo(owner_client, pet, photo_id):
    response = upload_photo(owner_client, pet.id, content=b"not an image")

    assert get_invalid_fields(response) == {"file"}
    assert owner_client.get(f"/photos/{photo_id}").status_code == 200


def test_parallel_uploads_leave_one_portrait(owner_client, pet):
    pet_id = pet.id

    responses = run_concurrently(lambda index: upload_photo(owner_client, pet_id), request_count=8)

    assert {response.status_code for response in responses} == {201}
    assert count_rows(PetPhoto) == count_rows(PetPhoto, PetPhoto.id == pet.photo_id) == 1


def test_deleting_the_portrait_clears_it_from_the_pet(owner_client, pet, photo_id):
    assert owner_client.delete(f"/photos/{photo_id}").status_code == 204
    assert (pet.photo_id, count_rows(PetPhoto)) == (None, 0)


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(MAX_PHOTO_BYTES, 201), (MAX_PHOTO_BYTES + 1, 413), (2 * MAX_PHOTO_BYTES, 413)],
)
def test_upload_is_limited_to_ten_megabytes(owner_client, pet, byte_count, expected_status):
    response = upload_photo(owner_client, pet.id, content=create_jpeg().ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


def test_other_routes_keep_the_general_size_limit(desk_client, pet):
    response = desk_client.post(f"/admin/pets/{pet.id}/verify-vaccines", json={"rabiesExpiry": "x" * 500_000})

    assert response.status_code == 413


def test_upload_without_a_file_is_refused(owner_client, pet):
    assert get_invalid_fields(owner_client.post(f"/pets/{pet.id}/photos?kind=portrait")) == {"file"}


def test_another_owner_has_no_access(device, location, pet, photo_id):
    client = create_owner_client(device, OwnerFactory(location=location))

    responses = [
        client.get(f"/photos/{photo_id}"),
        client.delete(f"/photos/{photo_id}"),
        client.get(f"/pets/{pet.id}/photos"),
        upload_photo(client, pet.id),
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}


def test_another_location_has_no_access(photo_id):
    assert create_admin_client(DeviceFactory()).get(f"/photos/{photo_id}").status_code == 404


def test_device_token_alone_has_no_access(device_client, photo_id):
    assert device_client.get(f"/photos/{photo_id}").status_code == 401


def test_staff_on_a_kiosk_can_view_a_photo(device, location, photo_id):
    client = create_staff_client(device, StaffFactory(location=location))

    assert client.get(f"/photos/{photo_id}").status_code == 200


def test_deletion_by_staff_is_recorded(desk_client, pet, photo_id):
    desk_client.delete(f"/photos/{photo_id}")

    [change] = list_changes([pet.id])
    assert (change.actor_name, change.summary) == ("Noor Aziz", "Removed Biscuit's photo")
