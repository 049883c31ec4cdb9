import pytest

from tests.clients import create_admin_client
from tests.factories import DeviceFactory
from tests.imports.support import (
    ROW_PER_OWNER,
    ROW_PER_PET,
    build_owner_csv,
    build_pet_csv,
    create_import_url,
    list_pets,
    upload_text,
)
from tests.support import count_rows, get_error, get_invalid_fields, run_concurrently
from wagdesk.imports.csv_table import MAX_FILE_BYTES
from wagdesk.imports.models import OwnerImport
from wagdesk.notifications.models import OutboxMessage
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet


def test_upload_returns_a_preview_and_saves_no_owner(admin_client):
    response = upload_text(admin_client, ROW_PER_PET)

    report = response.json["report"]
    assert (response.status_code, response.json["status"], response.json["rowCount"]) == (201, "ready", 3)
    assert (report["newOwnerCount"], report["newPetCount"]) == (2, 3)
    assert count_rows(Owner) == 0


def test_preview_lists_used_and_unused_columns(admin_client):
    report = upload_text(admin_client, ROW_PER_OWNER).json["report"]

    assert {"header": "primary contact", "usedAs": "Phone"} in report["usedColumns"]
    assert report["unusedColumns"] == ["address", "notes", "status", "create date"]


def test_preview_shows_sample_owners_as_they_will_be_saved(admin_client):
    report = upload_text(admin_client, ROW_PER_PET).json["report"]

    assert report["sampleOwners"][1] == {
        "fullName": "Renée D'Arcy",
        "phone": "+12015550112",
        "email": None,
        "isNew": True,
        "newPets": [
            {
                "name": "Tofu",
                "species": "dog",
                "breed": "Spaniel, Cocker",
                "birthDate": "2018-08-21",
                "weightKg": "9.979",
                "rabiesExpiry": None,
            }
        ],
    }


def test_preview_caps_skipped_rows_and_counts_them_all(admin_client):
    report = upload_text(admin_client, "Name,Phone\n" + "Ada,12\n" * 600).json["report"]

    assert (len(report["skippedRows"]), report["skippedRowCount"]) == (500, 600)


def test_preview_caps_notice_examples_and_counts_them_all(admin_client):
    [notice] = upload_text(admin_client, build_owner_csv(25)).json["report"]["notices"]

    assert (notice["kind"], len(notice["examples"]), notice["count"]) == ("species_set_to_other", 10, 25)


def test_long_file_is_previewed_by_a_job(admin_client):
    url = create_import_url(admin_client, build_owner_csv(2_001))
    assert admin_client.get(url).json["status"] == "uploaded"

    admin_client.post(f"{url}/preview", json={})

    assert admin_client.get(url).json["report"]["newOwnerCount"] == 2_001


def test_ambiguous_file_names_the_option_that_it_needs(admin_client):
    body = upload_text(admin_client, build_pet_csv("Birthday", "01/02/2024")).json

    assert (body["status"], body["errorCode"]) == ("preview_failed", "date_order_required")


def test_import_uses_the_options_of_the_preview(admin_client):
    url = create_import_url(admin_client, build_pet_csv("Birthday", "01/02/2024"))

    admin_client.post(f"{url}/preview", json={"dateOrder": "dmy"})
    admin_client.post(f"{url}/preview", json={"weightUnit": "kg"})
    admin_client.post(f"{url}/confirm")

    assert str(list_pets()[0].birth_date) == "2024-02-01"


def test_confirm_needs_a_successful_preview(admin_client):
    url = create_import_url(admin_client, build_pet_csv("Weight", "20"))

    assert get_error(admin_client.post(f"{url}/confirm")) == (409, "preview_required")


def test_confirm_imports_the_file(admin_client):
    url = create_import_url(admin_client, ROW_PER_PET)

    assert admin_client.post(f"{url}/confirm").status_code == 202

    body = admin_client.get(url).json
    assert (body["status"], body["progressPercent"]) == ("completed", 100)
    assert (count_rows(Owner), count_rows(Pet)) == (2, 3)


def test_import_sends_no_mail(admin_client):
    admin_client.post(f"{create_import_url(admin_client, ROW_PER_PET)}/confirm")

    assert (count_rows(Owner), count_rows(OutboxMessage)) == (2, 0)


def test_concurrent_confirms_run_one_job(admin_client):
    url = create_import_url(admin_client, ROW_PER_PET)

    responses = run_concurrently(lambda index: admin_client.post(f"{url}/confirm"), 4)

    assert {response.status_code for response in responses} == {202}
    assert admin_client.get(url).json["report"]["newPetCount"] == count_rows(Pet) == 3


def test_completed_import_cannot_be_previewed_again(admin_client):
    url = create_import_url(admin_client, ROW_PER_PET)
    admin_client.post(f"{url}/confirm")

    assert get_error(admin_client.post(f"{url}/preview", json={})) == (409, "import_already_confirmed")


def test_discard_deletes_the_upload(admin_client):
    response = admin_client.delete(create_import_url(admin_client, ROW_PER_PET))

    assert (response.status_code, count_rows(OwnerImport)) == (204, 0)


def test_unreadable_file_is_refused_and_not_stored(admin_client):
    assert get_error(upload_text(admin_client, "Invoice,Total\n1,20")) == (422, "missing_columns")
    assert count_rows(OwnerImport) == 0


def test_upload_needs_a_file(admin_client):
    assert get_invalid_fields(admin_client.post("/admin/imports")) == {"file"}


def test_file_of_the_maximum_size_is_accepted(admin_client):
    text = "Name,Phone,Address\n" + f"Ada,2015550110,{'x' * 100_000}\n" * 210

    assert upload_text(admin_client, text[:MAX_FILE_BYTES]).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_larger_file_is_refused(admin_client, excess_bytes):
    response = upload_text(admin_client, "x" * (MAX_FILE_BYTES + excess_bytes))

    assert get_error(response) == (413, "file_too_large")


def test_other_routes_keep_the_default_size_limit(admin_client):
    url = create_import_url(admin_client, ROW_PER_PET)

    assert admin_client.post(f"{url}/preview", json={"dateOrder": "x" * 300_000}).status_code == 413


def test_desk_staff_cannot_upload(desk_client):
    assert get_error(upload_text(desk_client, ROW_PER_PET)) == (403, "forbidden")


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/preview"), ("POST", "/confirm")]
)
def test_import_of_another_location_is_not_found(admin_client, method, suffix):
    url = create_import_url(create_admin_client(DeviceFactory()), ROW_PER_PET)

    assert get_error(admin_client.open(url + suffix, method=method)) == (404, "not_found")
