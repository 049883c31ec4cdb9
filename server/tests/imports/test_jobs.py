from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import insert

from tests.imports.support import ROW_PER_PET, build_owner_csv, create_import_url
from tests.support import count_rows, get_error, run_concurrently
from wagdesk.core.database import db
from wagdesk.imports import importer, jobs
from wagdesk.imports.models import OwnerImport
from wagdesk.imports.tasks import clean_up_imports, run_import_job
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet


@pytest.fixture
def queued_job_ids(monkeypatch):
    """Collect the jobs instead of running them, as a broker with no worker does."""
    job_ids = []
    monkeypatch.setattr(run_import_job, "delay", job_ids.append)
    return job_ids


def observe_progress(monkeypatch, callback):
    """Call `callback(percent)` after each progress update, with batches of two rows."""
    save_progress = jobs.save_progress

    def save_and_observe(job_id, percent):
        save_progress(job_id, percent)
        callback(percent)

    monkeypatch.setattr(importer, "BATCH_SIZE", 2)
    monkeypatch.setattr(jobs, "save_progress", save_and_observe)


def fail_after_first_insert(percent):
    if percent > importer.PARSING_PERCENT:
        raise ConnectionError


def register_listed_owner(location_id, trigger_percent, percent):
    values = {"location_id": location_id, "first_name": "Ada", "last_name": "", "phone": "+14152000000"}
    if percent == trigger_percent:
        with db.engine.begin() as connection:
            connection.execute(insert(Owner).values(values))


def test_progress_advances_while_the_job_runs(admin_client, monkeypatch):
    url = create_import_url(admin_client, build_owner_csv(6))
    polled_percents = []

    def poll_progress(percent):
        with ThreadPoolExecutor() as executor:
            polled_percents.append(executor.submit(admin_client.get, url).result().json["progressPercent"])

    observe_progress(monkeypatch, poll_progress)
    admin_client.post(f"{url}/confirm")

    assert polled_percents == [0, 23, 46, 70, 80, 90]


def test_failed_job_saves_nothing(admin_client, monkeypatch):
    url = create_import_url(admin_client, build_owner_csv(6))
    observe_progress(monkeypatch, fail_after_first_insert)

    admin_client.post(f"{url}/confirm")

    body = admin_client.get(url).json
    assert (body["status"], body["errorCode"], count_rows(Owner)) == ("import_failed", "interrupted", 0)


def test_failed_job_can_be_confirmed_again(admin_client, monkeypatch):
    url = create_import_url(admin_client, build_owner_csv(6))
    observe_progress(monkeypatch, fail_after_first_insert)
    admin_client.post(f"{url}/confirm")
    monkeypatch.undo()

    admin_client.post(f"{url}/confirm")

    body = admin_client.get(url).json
    assert (body["status"], body["errorCode"], count_rows(Owner)) == ("completed", None, 6)


def test_owner_who_registers_during_parsing_is_not_duplicated(admin_client, location, monkeypatch):
    url = create_import_url(admin_client, build_owner_csv(2))
    observe_progress(monkeypatch, partial(register_listed_owner, location.id, 0))

    admin_client.post(f"{url}/confirm")

    assert (admin_client.get(url).json["report"]["existingOwnerCount"], count_rows(Owner)) == (1, 2)


def test_owner_who_registers_after_matching_fails_the_job(admin_client, location, monkeypatch):
    url = create_import_url(admin_client, build_owner_csv(2))
    observe_progress(monkeypatch, partial(register_listed_owner, location.id, importer.PARSING_PERCENT))

    admin_client.post(f"{url}/confirm")

    assert (admin_client.get(url).json["status"], count_rows(Owner)) == ("import_failed", 1)


def test_concurrent_imports_add_a_pet_once(admin_client, owner):
    text = "Name,Phone,Pet name\nSam Keller,2015550123,Clover"
    urls = [create_import_url(admin_client, text) for _ in range(4)]

    run_concurrently(lambda index: admin_client.post(f"{urls[index]}/confirm"), len(urls))

    assert {admin_client.get(url).json["status"] for url in urls} == {"completed"}
    assert count_rows(Pet) == 1


@pytest.mark.parametrize(("minutes", "expected_status"), [(4, "importing"), (5, "import_failed")])
def test_job_fails_after_five_minutes_without_progress(
    admin_client, queued_job_ids, clock, minutes, expected_status
):
    url = create_import_url(admin_client, ROW_PER_PET)
    admin_client.post(f"{url}/confirm")

    clock.shift(timedelta(minutes=minutes))
    clean_up_imports()

    assert admin_client.get(url).json["status"] == expected_status


def test_job_that_was_marked_as_failed_commits_nothing(admin_client, clock, monkeypatch):
    url = create_import_url(admin_client, build_owner_csv(4))

    def stall_before_last_insert(percent):
        if percent > importer.PARSING_PERCENT:
            clock.shift(jobs.JOB_STALL_TIMEOUT)
            clean_up_imports()

    observe_progress(monkeypatch, stall_before_last_insert)
    admin_client.post(f"{url}/confirm")

    assert (admin_client.get(url).json["status"], count_rows(Owner)) == ("import_failed", 0)


def test_redelivered_task_keeps_the_first_report(admin_client, queued_job_ids):
    url = create_import_url(admin_client, ROW_PER_PET)
    admin_client.post(f"{url}/confirm")

    run_import_job(queued_job_ids[0])
    run_import_job(queued_job_ids[0])

    assert admin_client.get(url).json["report"]["newOwnerCount"] == 2


def test_running_import_cannot_be_discarded(admin_client, queued_job_ids):
    url = create_import_url(admin_client, ROW_PER_PET)
    admin_client.post(f"{url}/confirm")

    assert get_error(admin_client.delete(url)) == (409, "import_in_progress")


def test_file_is_deleted_when_the_import_completes(admin_client):
    admin_client.post(f"{create_import_url(admin_client, ROW_PER_PET)}/confirm")

    assert count_rows(OwnerImport, OwnerImport.content.is_(None)) == 1


@pytest.mark.parametrize(("minutes", "expected_count"), [(119, 1), (120, 0)])
def test_abandoned_upload_is_deleted_after_two_hours(admin_client, clock, minutes, expected_count):
    create_import_url(admin_client, ROW_PER_PET)

    clock.shift(timedelta(minutes=minutes))
    clean_up_imports()

    assert count_rows(OwnerImport) == expected_count
